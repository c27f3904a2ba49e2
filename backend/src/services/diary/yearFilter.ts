import { type RawBuilder, sql } from 'kysely';

/** True if the row of `logs` is in `year`, or always if `year` is undefined. */
export const isLogInYear = (year: number | undefined): RawBuilder<boolean> =>
  year === undefined
    ? sql`true`
    : sql`logs.listened_on between ${`${year}-01-01`} and ${`${year}-12-31`}`;
