import type { Log } from '@fullspin/contract/logs';

export const getListenYear = (log: Pick<Log, 'listenedOn'>): number =>
  Number(log.listenedOn.slice(0, 4));

/** Returns `YYYY-MM`. */
export const getListenMonth = (log: Pick<Log, 'listenedOn'>): string =>
  log.listenedOn.slice(0, 7);

interface DiaryRows<DiaryLog> {
  /** A string is the header of a `YYYY-MM` month. */
  rows: (string | DiaryLog)[];
  headerIndices: number[];
}

/** Inserts a header before each month of `logs`, which are sorted by date. */
export const buildDiaryRows = <DiaryLog extends Log>(
  logs: DiaryLog[],
): DiaryRows<DiaryLog> => {
  const rows: (string | DiaryLog)[] = [];
  const headerIndices: number[] = [];
  let currentMonth = '';
  for (const log of logs) {
    const month = getListenMonth(log);
    if (month !== currentMonth) {
      currentMonth = month;
      headerIndices.push(rows.length);
      rows.push(month);
    }
    rows.push(log);
  }
  return { rows, headerIndices };
};
