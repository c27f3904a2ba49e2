import { RECOMMENDATION_MAX_COUNT } from '@fullspin/contract/discover';
import type { Genre } from '@fullspin/contract/genres';
import { type RawBuilder, sql } from 'kysely';

import { selectFriendIds } from '../follows/friendIds';
import { isAlbumListed } from '../visibility';

export const RECOMMENDATION_LIMIT = sql.lit(RECOMMENDATION_MAX_COUNT);
const FRIEND_MIN_STARS = sql.lit(4);
/** Bounds the scan for a rare genre. Past it, the catalogue's popularity supplies the candidates. */
const MOST_RATED_SCAN_LIMIT = sql.lit(5000);

const FRIEND_RATING_WEIGHT = sql.lit(2);
const MAX_AVERAGE = sql.lit(5);

/** Requires `friend_rating_count` and the columns of `album_totals`. */
export const RECOMMENDATION_SCORE = sql`(
  friend_rating_count * ${FRIEND_RATING_WEIGHT} + coalesce(rating_sum::numeric / nullif(rating_count, 0), 0)
)`;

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
 * A subquery of the albums that can be among the viewer's recommendations. `leaders` are the
 * 30 with the most friend ratings. An album with fewer is loaded only if a perfect average
 * would let it reach the 30th best score.
 */
export const selectCandidates = (
  viewerId: string,
  genres: Genre[],
): RawBuilder<{ album_id: string; friend_rating_count: number }> => sql`(
  with counts as (
    select album_id, count(*)::int as friend_rating_count from ratings
    where user_id = any(${selectFriendIds(viewerId)}) and stars >= ${FRIEND_MIN_STARS}
    group by album_id
  ), leaders as (
    select * from (select * from counts order by friend_rating_count desc, album_id) as sorted
    where ${isRecommendable(viewerId, genres, 'sorted.album_id')}
    order by friend_rating_count desc fetch first ${RECOMMENDATION_LIMIT} rows with ties
  ), cutoff as (
    select (select ${RECOMMENDATION_SCORE} from album_totals where album_id = leaders.album_id) as score
    from leaders order by score desc offset ${RECOMMENDATION_LIMIT} - 1 limit 1
  )
  select album_id, max(friend_rating_count) as friend_rating_count from (
    select * from leaders
    union all
    select * from counts
    where friend_rating_count < (select min(friend_rating_count) from leaders)
      and friend_rating_count * ${FRIEND_RATING_WEIGHT} + ${MAX_AVERAGE} >= (select score from cutoff)
      and ${isRecommendable(viewerId, genres, 'counts.album_id')}
    union all
    select album_id, 0 from (${selectPopularAlbumIds(viewerId, genres)}) as popular
  ) as sources
  group by album_id
)`;
