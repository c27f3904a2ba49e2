import type { DiaryStats } from '@fullspin/contract/diaryStats';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { RELEASE_DECADE } from '../albums/releaseDates';
import { ALBUM_COLUMNS, type AlbumRow, mapAlbumRow } from '../rows/albumRow';
import { isLogInYear } from './yearFilter';

const TOP_GROUP_COUNT = 8;
const HIGHEST_RATED_COUNT = 9;

type ListenStats = Pick<
  DiaryStats,
  'relistenCount' | 'listensByMonth' | 'listensByYear' | 'histogram'
>;

interface AlbumStats extends Pick<
  DiaryStats,
  'totals' | 'topArtists' | 'topGenres' | 'decades'
> {
  highestRated: (AlbumRow & { stars: number })[];
}

const PERIOD_TOTALS = sql`
  count(*) as "albumCount",
  coalesce(sum(listen_count), 0) as "listenCount",
  coalesce(sum(star_sum), 0) as "starSum",
  coalesce(sum(starred_count), 0) as "starredCount"
`;

const toJsonRows = (query: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`to_json(array(select item from (${query}) as item))`;

/** Selects one row per log of the period. For all time, the stars are on one further row per rating. */
const selectEntries = (
  userId: string,
  year: number | undefined,
): RawBuilder<unknown> =>
  year === undefined
    ? sql`
        select album_id, 0 as listen_count, stars::int, given_at from ratings where user_id = ${userId}
        union all
        select album_id, 1, null, null from logs where user_id = ${userId}`
    : sql`
        select album_id, 1 as listen_count, stars::int, stars_given_at as given_at
        from logs where user_id = ${userId} and ${isLogInYear(year)}`;

const selectListenStats = (
  userId: string,
  year: number | undefined,
): RawBuilder<ListenStats> => sql`(
  with months as (
    select
      date_trunc('month', listened_on::timestamp) as month,
      count(*)::int as listen_count,
      count(*) filter (where is_relisten)::int as relisten_count
    from logs where user_id = ${userId} and ${isLogInYear(year)}
    group by 1
  ), star_counts as materialized (
    select stars, count(*) as entry_count from (${selectEntries(userId, year)}) as entries group by stars
  )
  select
    (select coalesce(sum(relisten_count), 0)::int from months) as "relistenCount",
    array(
      select coalesce(sum(listen_count), 0)::int
      from generate_series(1, 12) as month_number
      left join months on date_part('month', month) = month_number
      group by month_number order by month_number
    ) as "listensByMonth",
    ${toJsonRows(sql`
      select date_part('year', month) as year, sum(listen_count) as "listenCount"
      from months group by 1 order by 1
    `)} as "listensByYear",
    array(
      select coalesce(entry_count, 0)::int
      from generate_series(1, 5) as stars left join star_counts using (stars)
      order by stars
    ) as histogram
)`;

const selectAlbumStats = (
  db: Database,
  userId: string,
  year: number | undefined,
): RawBuilder<AlbumStats> => {
  const groupRank =
    year === undefined
      ? sql`"albumCount" desc, "listenCount" desc, "starSum" desc`
      : sql`"listenCount" desc, "albumCount" desc, "starSum" desc`;
  const albumRank = sql`stars desc, listen_count desc, given_at desc, album_id`;
  const albumRows = db.selectFrom('albums').select(ALBUM_COLUMNS);

  // Ids are cast to text, because a JSON number cannot hold every bigint.
  return sql`(
    with period_albums as (
      select totals.*, albums.artist_id, albums.genre, ${RELEASE_DECADE} as decade
      from (
        select
          album_id,
          sum(listen_count)::int as listen_count,
          sum(stars)::int as star_sum,
          count(stars)::int as starred_count,
          max(stars) as stars,
          max(given_at) as given_at
        from (${selectEntries(userId, year)}) as entries group by album_id
      ) as totals
      join albums on albums.id = totals.album_id
    )
    select
      (select to_json(totals) from (select ${PERIOD_TOTALS} from period_albums) as totals) as totals,
      ${toJsonRows(sql`
        select artists.id::text as "artistId", artists.name, top_artists.*
        from (
          select artist_id, ${PERIOD_TOTALS} from period_albums
          group by artist_id order by ${groupRank}, artist_id limit ${sql.lit(TOP_GROUP_COUNT)}
        ) as top_artists
        join artists on artists.id = artist_id
        order by ${groupRank}, artist_id
      `)} as "topArtists",
      ${toJsonRows(sql`
        select genre, ${PERIOD_TOTALS} from period_albums where genre is not null
        group by genre order by ${groupRank}, genre limit ${sql.lit(TOP_GROUP_COUNT)}
      `)} as "topGenres",
      ${toJsonRows(sql`
        select decade, ${PERIOD_TOTALS} from period_albums where decade is not null
        group by decade order by decade
      `)} as decades,
      to_json(array(
        select to_jsonb(album_rows) || jsonb_build_object(
          'album_id', album_id::text, 'artist_id', album_rows.artist_id::text, 'stars', stars
        )
        from (
          select * from period_albums where stars is not null
          order by ${albumRank} limit ${sql.lit(HIGHEST_RATED_COUNT)}
        ) as top_albums
        join ${albumRows} as album_rows using (album_id)
        order by ${albumRank}
      )) as "highestRated"
  )`;
};

/** Returns the stats of `year`, or of all time if it is undefined. */
export const getDiaryStats = async (
  db: Database,
  userId: string,
  year: number | undefined,
): Promise<DiaryStats> => {
  const stats = await db
    .selectFrom([
      selectListenStats(userId, year).as('listen_stats'),
      selectAlbumStats(db, userId, year).as('album_stats'),
    ])
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    ...stats,
    highestRated: stats.highestRated.map(row => ({
      album: mapAlbumRow(row),
      stars: row.stars,
    })),
  };
};
