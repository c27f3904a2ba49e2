import type { Rating } from '@fullspin/contract/ratings';

export const RATING_COLUMNS = [
  'ratings.stars as rating_stars',
  'ratings.given_at',
  'ratings.source_log_id',
  'ratings.direct_stars',
  'ratings.direct_given_at',
] as const;

/** All columns are null if `ratings` was left-joined and has no match. */
export interface RatingRow {
  rating_stars: number | null;
  given_at: string | null;
  source_log_id: string | null;
  direct_stars: number | null;
  direct_given_at: string | null;
}

export const mapRatingRow = (row: RatingRow): Rating | null => {
  if (row.rating_stars === null || row.given_at === null) {
    return null;
  }
  return {
    stars: row.rating_stars,
    givenAt: row.given_at,
    sourceLogId: row.source_log_id,
    direct:
      row.direct_stars === null || row.direct_given_at === null
        ? null
        : { stars: row.direct_stars, givenAt: row.direct_given_at },
  };
};
