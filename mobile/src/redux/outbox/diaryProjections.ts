import type {
  CountedLog,
  DiarySummary,
  PeriodTotals,
} from '@fullspin/contract/diary';

import { getListenMonth, getListenYear } from '../../utils/diaryRows';
import { sumBy } from '../../utils/sumBy';
import type { Operation } from './operations';
import type { Write } from './outboxSlice';

type YearTotals = DiarySummary['years'][number];

export interface DiaryTotals {
  allTime: PeriodTotals;
  /** Latest first. */
  years: YearTotals[];
  listenCountsByMonth: Map<string, number>;
}

const EMPTY_TOTALS: PeriodTotals = {
  listenCount: 0,
  albumCount: 0,
  starSum: 0,
  starredCount: 0,
};

interface LogDelta {
  albumId: string;
  log: CountedLog;
  sign: 1 | -1;
}

/** Writes are sent in order, so the summary counts every write up to the one that created its latest log. */
const omitCountedWrites = (summary: DiarySummary, writes: Write[]): Write[] =>
  writes.slice(
    writes.findIndex(
      ({ operation }) =>
        operation.type === 'createLog' &&
        operation.log.id === summary.latestLogId,
    ) + 1,
  );

/** Returns the version of the log that `operation` replaced when it was queued. */
const getPreviousLog = (operation: Operation): CountedLog | undefined => {
  switch (operation.type) {
    case 'updateLog':
      return operation.previousLog;
    case 'deleteLog':
      return operation.log;
    default:
      return undefined;
  }
};

/** Each write subtracts the version of its log that the totals count, and adds the new version. */
const getLogDeltas = (summary: DiarySummary, writes: Write[]): LogDelta[] => {
  const { logsByAlbumId = {} } = summary;
  const countedLogsById = new Map(
    Object.values(logsByAlbumId)
      .flat()
      .map(log => [log.id, log]),
  );
  const deltas: LogDelta[] = [];
  for (const { operation } of omitCountedWrites(summary, writes)) {
    if (!('log' in operation)) {
      continue;
    }
    const { log } = operation;
    const albumId = log.album.id;
    const countedLog =
      albumId in logsByAlbumId
        ? countedLogsById.get(log.id)
        : getPreviousLog(operation);
    if (countedLog) {
      deltas.push({ albumId, log: countedLog, sign: -1 });
    }
    if (operation.type === 'deleteLog') {
      countedLogsById.delete(log.id);
    } else {
      countedLogsById.set(log.id, log);
      deltas.push({ albumId, log, sign: 1 });
    }
  }
  return deltas;
};

const applyLogDelta = (
  totals: YearTotals,
  { albumId, log, sign }: LogDelta,
): void => {
  if (sign === 1) {
    totals.albumIds.push(albumId);
  } else {
    totals.albumIds.splice(totals.albumIds.indexOf(albumId), 1);
  }
  totals.listenCount += sign;
  totals.albumCount = new Set(totals.albumIds).size;
  if (log.stars !== null) {
    totals.starSum += sign * log.stars;
    totals.starredCount += sign;
  }
};

export const projectDiaryTotals = (
  summary: DiarySummary,
  writes: Write[],
): DiaryTotals => {
  const totalsByYear = new Map(
    summary.years.map(totals => [
      totals.year,
      { ...totals, albumIds: [...totals.albumIds] },
    ]),
  );
  const listenCountsByMonth = new Map(
    summary.months.map(({ month, listenCount }) => [month, listenCount]),
  );

  for (const delta of getLogDeltas(summary, writes)) {
    const { albumId, log, sign } = delta;
    const year = getListenYear(log);
    const month = getListenMonth(log);
    const totals: YearTotals = totalsByYear.get(year) ?? {
      ...EMPTY_TOTALS,
      year,
      albumIds: [],
    };
    const isAlreadyRemoved = sign === -1 && !totals.albumIds.includes(albumId);
    if (!isAlreadyRemoved) {
      applyLogDelta(totals, delta);
      totalsByYear.set(year, totals);
      listenCountsByMonth.set(
        month,
        (listenCountsByMonth.get(month) ?? 0) + sign,
      );
    }
  }

  const years = [...totalsByYear.values()]
    .filter(({ listenCount }) => listenCount > 0)
    .sort((a, b) => b.year - a.year);
  return {
    years,
    listenCountsByMonth,
    allTime: {
      listenCount: sumBy(years, ({ listenCount }) => listenCount),
      albumCount: new Set(years.flatMap(({ albumIds }) => albumIds)).size,
      starSum: sumBy(years, ({ starSum }) => starSum),
      starredCount: sumBy(years, ({ starredCount }) => starredCount),
    },
  };
};
