import { type RawBuilder, sql } from 'kysely';

/** The first year of the release decade of the row of `albums`; null if the date is unknown. */
export const RELEASE_DECADE = sql<
  number | null
>`(left(albums.release_date, 3)::int * 10)`;

/** Returns a non-null sort key for `albums.release_date` that puts unknown dates last in `direction`. */
export const getReleaseSortKey = (
  direction: 'asc' | 'desc',
): RawBuilder<string> =>
  sql`coalesce(albums.release_date, ${sql.lit(direction === 'asc' ? '~' : '')})`;
