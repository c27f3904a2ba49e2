import type { DiarySummary, ListenTotals } from '@fullspin/contract/diary';
import { sql } from 'kysely';

import { groupBy } from '../../core/collections';
import type { Database } from '../../db/database';
import { runSnapshotTransaction } from '../../db/snapshotTransaction';

interface MonthRow extends ListenTotals {
  month: string;
  albumIds: string[];
  latestLogId: string;
}

const sumMonths = (
  year: number,
  months: MonthRow[],
): DiarySummary['years'][number] => {
  const albumIds = months.flatMap(month => month.albumIds);
  return {
    year,
    albumIds,
    listenCount: albumIds.length,
    albumCount: new Set(albumIds).size,
    starSum: months.reduce((sum, month) => sum + month.starSum, 0),
    starredCount: months.reduce((sum, month) => sum + month.starredCount, 0),
  };
};

const loadTotals = async (
  db: Database,
  userId: string,
): Promise<DiarySummary> => {
  // One statement, so that `latestLogId` comes from the same snapshot as the counts.
  const { rows: months } = await sql<MonthRow>`
    select
      to_char(date_trunc('month', listened_on::timestamp), 'YYYY-MM') as month,
      count(*)::int as "listenCount",
      coalesce(sum(stars), 0)::int as "starSum",
      count(stars)::int as "starredCount",
      json_agg(album_id::text) as "albumIds",
      (select id from logs where user_id = ${userId} order by sequence_number desc limit 1) as "latestLogId"
    from logs
    where user_id = ${userId}
    group by date_trunc('month', listened_on::timestamp)
    order by month desc
  `.execute(db);
  const monthsByYear = groupBy(months, row => Number(row.month.slice(0, 4)));
  return {
    years: Array.from(monthsByYear, ([year, rows]) => sumMonths(year, rows)),
    months,
    latestLogId: months[0]?.latestLogId ?? null,
  };
};

const loadLogsByAlbumId = async (
  db: Database,
  userId: string,
  albumIds: string[],
): Promise<DiarySummary['logsByAlbumId']> => {
  const logs = await db
    .selectFrom('logs')
    .select(['id', 'album_id', 'listened_on as listenedOn', 'stars'])
    .where('user_id', '=', userId)
    .where(sql<boolean>`album_id = any(${albumIds}::bigint[])`)
    .execute();
  const logsByAlbumId = groupBy(logs, log => log.album_id);
  return Object.fromEntries(
    albumIds.map(albumId => [albumId, logsByAlbumId.get(albumId) ?? []]),
  );
};

/** With `albumIds`, also returns the logs that the totals count for those albums. */
export const getDiarySummary = (
  db: Database,
  userId: string,
  albumIds: string[] | undefined,
): Promise<DiarySummary> =>
  albumIds
    ? runSnapshotTransaction(db, async snapshot => ({
        ...(await loadTotals(snapshot, userId)),
        logsByAlbumId: await loadLogsByAlbumId(snapshot, userId, albumIds),
      }))
    : loadTotals(db, userId);
