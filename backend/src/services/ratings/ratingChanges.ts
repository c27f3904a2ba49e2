import type { Rating } from '@fullspin/contract/ratings';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { type Bindables, precompileQuery } from '../../db/precompiledQuery';
import { mapRatingRow, RATING_COLUMNS } from '../rows/ratingRow';

export interface RatingChange {
  userId: string;
  albumId: string;
  /** Null removes the rating. */
  rating: Rating | null;
}

// All parts of the statement share one snapshot, so `old_stars` precedes the writes.
// It has subqueries instead of joins, which a generic plan could turn into table scans.
const writeRatings = precompileQuery(
  (_db, { rowsJson }: Bindables<{ rowsJson: string }>) => sql`
    with changes as (
      select * from json_populate_recordset(null::ratings, ${rowsJson})
    ), removed as (
      delete from ratings
      where user_id = any(array(select user_id from changes where stars is null))
        and album_id = any(array(select album_id from changes where stars is null))
        and ((user_id, album_id) in (select user_id, album_id from changes where stars is null)) is true
    ), saved as (
      insert into ratings select * from changes where stars is not null
      on conflict (user_id, album_id) do update set
        stars = excluded.stars,
        given_at = excluded.given_at,
        source_log_id = excluded.source_log_id,
        direct_stars = excluded.direct_stars,
        direct_given_at = excluded.direct_given_at
    ), star_changes as materialized (
      select album_id, coalesce(stars, 0) as new_stars, coalesce((
        select stars from ratings where user_id = changes.user_id and album_id = changes.album_id
      ), 0) as old_stars
      from changes
    )
    insert into album_totals (album_id, star_1_count, star_2_count, star_3_count, star_4_count, star_5_count)
    select album_id,
      sum((new_stars = 1)::int - (old_stars = 1)::int),
      sum((new_stars = 2)::int - (old_stars = 2)::int),
      sum((new_stars = 3)::int - (old_stars = 3)::int),
      sum((new_stars = 4)::int - (old_stars = 4)::int),
      sum((new_stars = 5)::int - (old_stars = 5)::int)
    from star_changes where new_stars <> old_stars group by album_id order by album_id
    on conflict (album_id) do update set
      star_1_count = album_totals.star_1_count + excluded.star_1_count,
      star_2_count = album_totals.star_2_count + excluded.star_2_count,
      star_3_count = album_totals.star_3_count + excluded.star_3_count,
      star_4_count = album_totals.star_4_count + excluded.star_4_count,
      star_5_count = album_totals.star_5_count + excluded.star_5_count
  `,
);

/**
 * The only writer of `ratings` and `album_totals`. `changes` has at most one entry per user and album.
 * Call it once, last, while holding each user's lock: totals are then locked briefly
 * and in album id order, which rules out deadlocks.
 */
export const saveRatingChanges = async (
  transaction: DatabaseTransaction,
  changes: RatingChange[],
): Promise<void> => {
  const rows = changes.map(({ userId, albumId, rating }) => ({
    user_id: userId,
    album_id: albumId,
    stars: rating?.stars,
    given_at: rating?.givenAt,
    source_log_id: rating?.sourceLogId,
    direct_stars: rating?.direct?.stars,
    direct_given_at: rating?.direct?.givenAt,
  }));
  await writeRatings(transaction, { rowsJson: JSON.stringify(rows) });
};

/** Replaces the user's rating of `albumId` with the result of `applyRule`. */
export const updateRating = async (
  transaction: DatabaseTransaction,
  userId: string,
  albumId: string,
  applyRule: (rating: Rating | null) => Rating | null,
): Promise<void> => {
  const row = await transaction
    .selectFrom('ratings')
    .select(RATING_COLUMNS)
    .where('user_id', '=', userId)
    .where('album_id', '=', albumId)
    .executeTakeFirst();
  const rating = applyRule(row ? mapRatingRow(row) : null);
  await saveRatingChanges(transaction, [{ userId, albumId, rating }]);
};
