import { sql } from 'kysely';

/** Returns the albums whose stored totals differ from a recount of `ratings`. */
export const findTotalsMismatches = async db => {
  const { rows } = await sql`
    with stored as (
      select album_id, star.stars, star.rating_count
      from album_totals, unnest(array[star_1_count, star_2_count, star_3_count, star_4_count, star_5_count])
        with ordinality as star (rating_count, stars)
      where star.rating_count <> 0
    ), recounted as (
      select album_id, stars, count(*) as rating_count from ratings group by album_id, stars
    )
    select album_id, stars, stored.rating_count as stored_count, recounted.rating_count as recounted_count
    from stored full join recounted using (album_id, stars)
    where stored.rating_count is distinct from recounted.rating_count
  `.execute(db);
  return rows;
};
