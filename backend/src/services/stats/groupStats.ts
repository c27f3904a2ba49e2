import type { DiaryStats } from '@fullspin/contract/diaryStats';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { RELEASE_DECADE } from '../albums/releaseDates';
import { selectPeriodAlbums } from './periodAlbums';

const TOP_GROUP_COUNT = 8;
/** The lower-case credits of compilations, which are not ranked as artists. */
const COMPILATION_CREDITS = ['various', 'various artists'];

type GroupStats = Pick<
  DiaryStats,
  'totals' | 'topArtists' | 'topGenres' | 'decades'
>;

const SUMMED_TOTALS = sql`
  coalesce(sum("albumCount"), 0) as "albumCount",
  coalesce(sum("listenCount"), 0) as "listenCount",
  coalesce(sum("starSum"), 0) as "starSum",
  coalesce(sum("starredCount"), 0) as "starredCount"
`;

const toJsonRows = (query: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`to_json(array(select item from (${query}) as item))`;

/** Totals the period's albums by artist, genre and decade, reading each album once. */
export const getGroupStats = (
  db: Database,
  userId: string,
  year: number | undefined,
): Promise<GroupStats> => {
  const rank =
    year === undefined
      ? sql`"albumCount" desc, "listenCount" desc, "starSum" desc`
      : sql`"listenCount" desc, "albumCount" desc, "starSum" desc`;

  // The lateral join keeps the planner from scanning the whole catalogue for a large diary.
  const stats = sql<GroupStats>`(
    with entries as (
      select
        albums.artist_id, albums.genre, ${RELEASE_DECADE} as decade,
        1 as "albumCount", listen_count as "listenCount", star_sum as "starSum", starred_count as "starredCount"
      from ${selectPeriodAlbums(userId, year)} as period_albums,
        lateral (select * from albums where id = album_id limit 1) as albums
    ), genre_decades as (
      select genre, decade, ${SUMMED_TOTALS} from entries group by genre, decade
    ), top_artists as (
      select artist_id, ${SUMMED_TOTALS} from entries
      group by artist_id order by ${rank}, artist_id limit ${sql.lit(TOP_GROUP_COUNT + COMPILATION_CREDITS.length)}
    )
    select
      (select to_json(totals) from (select ${SUMMED_TOTALS} from genre_decades) as totals) as totals,
      ${toJsonRows(sql`
        select artists.id::text as "artistId", artists.name, top_artists.*
        from top_artists join artists on artists.id = artist_id
        where lower(artists.name) <> all(${COMPILATION_CREDITS})
        order by ${rank}, artist_id limit ${sql.lit(TOP_GROUP_COUNT)}
      `)} as "topArtists",
      ${toJsonRows(sql`
        select genre, ${SUMMED_TOTALS} from genre_decades where genre is not null
        group by genre order by ${rank}, genre limit ${sql.lit(TOP_GROUP_COUNT)}
      `)} as "topGenres",
      ${toJsonRows(sql`
        select decade, ${SUMMED_TOTALS} from genre_decades where decade is not null
        group by decade order by decade
      `)} as decades
  )`;
  return db.selectFrom(stats.as('stats')).selectAll().executeTakeFirstOrThrow();
};
