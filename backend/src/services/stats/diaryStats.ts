import type { DiaryStats } from '@fullspin/contract/diaryStats';

import type { Database } from '../../db/database';
import { getGroupStats } from './groupStats';
import { getListenStats } from './listenStats';
import { getStarHistogram, listHighestRated } from './starStats';

/** Returns the stats of `year`, or of all time if it is undefined. */
export const getDiaryStats = async (
  db: Database,
  userId: string,
  year: number | undefined,
): Promise<DiaryStats> => {
  const [groupStats, listenStats, histogram, highestRated] = await Promise.all([
    getGroupStats(db, userId, year),
    getListenStats(db, userId, year),
    getStarHistogram(db, userId, year),
    listHighestRated(db, userId, year),
  ]);
  return { ...groupStats, ...listenStats, histogram, highestRated };
};
