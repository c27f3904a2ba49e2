import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { forEachRowBatch } from '../../db/rowBatches';
import {
  CATALOGUE_TIERS,
  lockSearchIndex,
  MEMBER_ADDED_TIER,
  type SearchTableName,
  TIER_MAX_RANKS,
} from './searchIndex';

const POPULARITY_PER_RATING = 25;
const MAX_WEIGHT = 2_000_000_000;
const UPDATE_BATCH_SIZE = 2000;

/** The search weight of the row of `albums`. The query must left-join `album_totals`. */
export const ALBUM_WEIGHT = sql<number>`
  albums.popularity + ${sql.lit(POPULARITY_PER_RATING)} * coalesce(album_totals.rating_count, 0)
`;

const refreshTable = async (
  db: Database,
  tableName: SearchTableName,
  weightsQuery: RawBuilder<unknown>,
): Promise<void> => {
  const table = sql.table(tableName);
  const changesQuery = sql`
    select id, weight, tier from (
      select id, weights.weight, entry.weight as old_weight, entry.tier as old_tier,
        width_bucket(
          row_number() over (order by weights.weight desc, id) - 1,
          array[${sql.join(TIER_MAX_RANKS.map(sql.lit))}]::bigint[]
        ) as tier
      from ${table} as entry join (${weightsQuery}) as weights using (id)
      where entry.tier <> ${sql.lit(MEMBER_ADDED_TIER)}
    ) as ranks
    where (weight, tier) <> (old_weight, old_tier)
    order by id
  `;
  await forEachRowBatch(db, changesQuery, UPDATE_BATCH_SIZE, changes =>
    db.transaction().execute(async transaction => {
      await lockSearchIndex(transaction);
      await sql`
        update ${table} as entry set weight = changes.weight, tier = changes.tier
        from json_populate_recordset(null::${table}, ${JSON.stringify(changes)}) as changes
        where entry.id = changes.id
      `.execute(transaction);
    }),
  );
  // Every search scans an index's pending list sequentially.
  const indexNames = CATALOGUE_TIERS.map(tier => `${tableName}_tier_${tier}`);
  await sql`select gin_clean_pending_list(unnest(${indexNames}::regclass[]))`.execute(
    db,
  );
};

/** Recomputes the weight and tier of every catalogue album and artist from popularity and ratings. */
export const refreshSearchRanks = async (db: Database): Promise<void> => {
  const ratedAlbums = sql`albums left join album_totals on album_totals.album_id = albums.id`;
  await refreshTable(
    db,
    'album_search',
    sql`select id, ${ALBUM_WEIGHT} as weight from ${ratedAlbums}`,
  );
  await refreshTable(
    db,
    'artist_search',
    sql`
      select artist_id as id, least(sum(${ALBUM_WEIGHT}), ${sql.lit(MAX_WEIGHT)})::int as weight
      from ${ratedAlbums} group by artist_id
    `,
  );
};
