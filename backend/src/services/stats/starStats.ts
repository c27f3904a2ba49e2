import type { DiaryStats } from '@fullspin/contract/diaryStats';
import { STAR_VALUES } from '@fullspin/contract/stars';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { isLogInYear } from '../diary/yearFilter';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { selectPeriodAlbums } from './periodAlbums';

const HIGHEST_RATED_COUNT = 9;
const ALBUM_RANK = sql`best_stars desc, listen_count desc, given_at desc, album_id`;

/** Counts the starred logs of `year` or, for all time, the current ratings. */
export const getStarHistogram = async (
  db: Database,
  userId: string,
  year: number | undefined,
): Promise<number[]> => {
  const { rows } = await sql<{ stars: number | null; count: number }>`
    select stars, count(*)::int from ${sql.table(year === undefined ? 'ratings' : 'logs')}
    where user_id = ${userId} and ${isLogInYear(year)}
    group by stars
  `.execute(db);
  return STAR_VALUES.map(
    stars => rows.find(row => row.stars === stars)?.count ?? 0,
  );
};

export const listHighestRated = async (
  db: Database,
  userId: string,
  year: number | undefined,
): Promise<DiaryStats['highestRated']> => {
  const topAlbums = sql<{ album_id: string; best_stars: number }>`(
    select * from ${selectPeriodAlbums(userId, year)} as period_albums
    where best_stars is not null
    order by ${ALBUM_RANK} limit ${sql.lit(HIGHEST_RATED_COUNT)}
  )`;
  const rows = await db
    .selectFrom(topAlbums.as('top_albums'))
    .innerJoin('albums', 'albums.id', 'top_albums.album_id')
    .select([...ALBUM_COLUMNS, 'best_stars'])
    .orderBy(ALBUM_RANK)
    .execute();
  return rows.map(row => ({ album: mapAlbumRow(row), stars: row.best_stars }));
};
