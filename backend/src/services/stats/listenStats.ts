import type { DiaryStats } from '@fullspin/contract/diaryStats';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { isLogInYear } from '../diary/yearFilter';

type ListenStats = Pick<
  DiaryStats,
  'firstListenCount' | 'relistenCount' | 'listensByMonth' | 'listensByYear'
>;

interface ListenGroup {
  year: number;
  month: number;
  is_relisten: boolean;
  listen_count: number;
}

export const getListenStats = async (
  db: Database,
  userId: string,
  year: number | undefined,
): Promise<ListenStats> => {
  const { rows: groups } = await sql<ListenGroup>`
    select
      date_part('year', listened_on) as year,
      date_part('month', listened_on) as month,
      is_relisten,
      count(*)::int as listen_count
    from logs where user_id = ${userId} and ${isLogInYear(year)}
    group by year, month, is_relisten
  `.execute(db);
  const countListens = (isIncluded: (group: ListenGroup) => boolean): number =>
    groups
      .filter(isIncluded)
      .reduce((sum, group) => sum + group.listen_count, 0);
  const listenYears = [...new Set(groups.map(group => group.year))].sort(
    (a, b) => a - b,
  );

  return {
    firstListenCount: countListens(group => !group.is_relisten),
    relistenCount: countListens(group => group.is_relisten),
    listensByMonth: Array.from({ length: 12 }, (_, index) =>
      countListens(group => group.month === index + 1),
    ),
    listensByYear: listenYears.map(listenYear => ({
      year: listenYear,
      listenCount: countListens(group => group.year === listenYear),
    })),
  };
};
