import { type RawBuilder, sql } from 'kysely';

import { isLogInYear } from '../diary/yearFilter';

/** Selects one row per album logged in `year`. For all time: per album logged or rated, with its current rating. */
export const selectPeriodAlbums = (
  userId: string,
  year: number | undefined,
): RawBuilder<unknown> =>
  year === undefined
    ? sql`(
        select
          album_id,
          coalesce(listen_count, 0) as listen_count,
          stars::int as star_sum,
          (stars is not null)::int as starred_count,
          stars as best_stars,
          given_at
        from (select * from ratings where user_id = ${userId}) as rated
        full join (
          select album_id, count(*)::int as listen_count from logs where user_id = ${userId} group by album_id
        ) as logged using (album_id)
      )`
    : sql`(
        select
          album_id,
          count(*)::int as listen_count,
          sum(stars)::int as star_sum,
          count(stars)::int as starred_count,
          max(stars) as best_stars,
          max(stars_given_at) as given_at
        from logs where user_id = ${userId} and ${isLogInYear(year)}
        group by album_id
      )`;
