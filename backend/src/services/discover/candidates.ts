import type { Genre } from '@fullspin/contract/genres';
import { type RawBuilder, sql } from 'kysely';

import { isAlbumListed, selectFolloweeIds } from '../visibility';

export const RECOMMENDATION_LIMIT = sql.lit(30);
const FRIEND_MIN_STARS = sql.lit(4);
/** Bounds the scan for a rare genre. Past it, the catalogue's popularity supplies the candidates. */
const MOST_RATED_SCAN_LIMIT = sql.lit(5000);

/**
 * True if the album is in `genres` and the viewer has not logged, rated, saved or dismissed it.
 * As a scalar subquery it runs row by row, so a sorted scan stops at its limit.
 */
const isRecommendable = (
  viewerId: string,
  genres: Genre[],
  albumIdColumn: string,
): RawBuilder<boolean> => sql`(
  select genre = any(${genres}) and ${isAlbumListed(viewerId)} and not exists (
    select from ratings where user_id = ${viewerId} and album_id = albums.id
    union all
    select from logs where user_id = ${viewerId} and album_id = albums.id
    union all
    select from listen_later_items where user_id = ${viewerId} and album_id = albums.id
    union all
    select from dismissals where user_id = ${viewerId} and album_id = albums.id
  )
  from albums where id = ${sql.ref(albumIdColumn)} and genre is not null
)`;

/** Selects `album_id` and how many followees rated that album 4 or more. */
const selectFriendRatingCounts = (viewerId: string): RawBuilder<unknown> => sql`
  select album_id, count(*)::int as friend_rating_count
  from (
    select unnest(array(
      select album_id from ratings
      where user_id = followees.followee_id and stars >= ${FRIEND_MIN_STARS}
    )) as album_id
    from ${selectFolloweeIds(viewerId)} as followees
  ) as friend_ratings
  group by album_id`;

/** Selects the `album_id` of the most popular albums: by rating count, then by the catalogue's popularity. */
const selectPopularAlbumIds = (
  viewerId: string,
  genres: Genre[],
): RawBuilder<unknown> => sql`
  select album_id from (
    (
      select album_id from (
        select album_id, rating_magnitude from album_totals
        order by rating_magnitude desc limit ${MOST_RATED_SCAN_LIMIT}
      ) as most_rated
      where ${isRecommendable(viewerId, genres, 'most_rated.album_id')}
      order by rating_magnitude desc fetch first ${RECOMMENDATION_LIMIT} rows with ties
    )
    union
    select id from unnest(${genres}::text[]) as favourites (genre), lateral (
      select id from albums as catalogue
      where catalogue.genre = favourites.genre and ${isRecommendable(viewerId, genres, 'catalogue.id')}
      order by popularity desc, id limit ${RECOMMENDATION_LIMIT}
    ) as best_known
  ) as popular
  order by
    coalesce((select rating_count from album_totals where album_id = popular.album_id), 0) desc,
    (select popularity from albums where id = popular.album_id) desc,
    album_id
  limit ${RECOMMENDATION_LIMIT}`;

/**
 * A subquery of every album that can be among the viewer's recommendations. A friend's
 * rating scores 2 and averages differ by less than 4, so an album whose count is two or
 * more below the 30th highest count cannot be among them and is not loaded.
 */
export const selectCandidates = (
  viewerId: string,
  genres: Genre[],
): RawBuilder<{ album_id: string; friend_rating_count: number }> => sql`(
  with counts as materialized (${selectFriendRatingCounts(viewerId)}),
  cutoff as (
    select min(friend_rating_count) - 1 as min_count from (
      select friend_rating_count
      from (select * from counts order by friend_rating_count desc) as sorted
      where ${isRecommendable(viewerId, genres, 'sorted.album_id')}
      order by friend_rating_count desc limit ${RECOMMENDATION_LIMIT}
    ) as highest
  )
  select album_id, max(friend_rating_count) as friend_rating_count from (
    select album_id, friend_rating_count from counts
    where friend_rating_count >= (select min_count from cutoff)
      and ${isRecommendable(viewerId, genres, 'counts.album_id')}
    union all
    select album_id, 0 from (${selectPopularAlbumIds(viewerId, genres)}) as popular
  ) as sources
  group by album_id
)`;
