import type { DiarySummary, PeriodTotals } from '@fullspin/contract/diary';
import type { Log } from '@fullspin/contract/logs';

import { getListenMonth, getListenYear } from '../../utils/diaryRows';
import { sumBy } from '../../utils/sumBy';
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
  log: Log;
  sign: 1 | -1;
}

const getLogDeltas = ({ operation }: Write): LogDelta[] => {
  switch (operation.type) {
    case 'createLog':
      return [{ log: operation.log, sign: 1 }];
    case 'updateLog':
      return [
        { log: operation.previousLog, sign: -1 },
        { log: operation.log, sign: 1 },
      ];
    case 'deleteLog':
      return [{ log: operation.log, sign: -1 }];
    default:
      return [];
  }
};

/** Writes are sent in order, so the summary counts every write up to the one that created its latest log. */
const omitCountedWrites = (summary: DiarySummary, writes: Write[]): Write[] =>
  writes.slice(
    writes.findIndex(
      ({ operation }) =>
        operation.type === 'createLog' &&
        operation.log.id === summary.latestLogId,
    ) + 1,
  );

const applyLogDelta = (totals: YearTotals, { log, sign }: LogDelta): void => {
  if (sign === 1) {
    totals.albumIds.push(log.album.id);
  } else {
    totals.albumIds.splice(totals.albumIds.indexOf(log.album.id), 1);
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

  for (const delta of omitCountedWrites(summary, writes).flatMap(
    getLogDeltas,
  )) {
    const { log, sign } = delta;
    const year = getListenYear(log);
    const month = getListenMonth(log);
    const totals: YearTotals = totalsByYear.get(year) ?? {
      ...EMPTY_TOTALS,
      year,
      albumIds: [],
    };
    const isAlreadyRemoved =
      sign === -1 && !totals.albumIds.includes(log.album.id);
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
