import { type RawBuilder, sql } from 'kysely';

import { acquireLock } from '../../db/advisoryLock';
import type { Database } from '../../db/database';
import { forEachRowBatch } from '../../db/rowBatches';
import {
  CATALOGUE_TIERS,
  LAST_TIER,
  mergePendingLists,
  runIndexTransaction,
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

/** `changesQuery` selects `id` and the new value of `columnName`. */
const updateEntries = (
  db: Database,
  tableName: SearchTableName,
  columnName: 'weight' | 'tier',
  changesQuery: RawBuilder<unknown>,
): Promise<void> => {
  const table = sql.table(tableName);
  const column = sql.ref(columnName);
  return forEachRowBatch(
    db,
    sql`${changesQuery} order by id`,
    UPDATE_BATCH_SIZE,
    changes =>
      runIndexTransaction(db, async transaction => {
        // An update locks its rows in any order, so it excludes the table's other writers.
        await acquireLock(transaction, tableName);
        await sql`
          update ${table} as entry set ${column} = changes.${column}
          from json_populate_recordset(null::${table}, ${JSON.stringify(changes)}) as changes
          where entry.id = changes.id
        `.execute(transaction);
      }),
  );
};

/** Ranks the earlier tiers with the last tier's rows that outweigh any of their rows, or have a weight while they have room. */
const selectTierChanges = (tableName: SearchTableName): RawBuilder<unknown> => {
  const table = sql.table(tableName);
  const lastTier = sql.lit(LAST_TIER);
  const minWeight = sql`(
    select case when count(*) < ${sql.lit(Math.max(...TIER_MAX_RANKS))} then 0 else min(weight) end
    from ${table} where tier < ${lastTier}
  )`;
  return sql`
    select id, tier from (
      select id, tier as old_tier, ${sql.lit(CATALOGUE_TIERS[0])} + width_bucket(
        row_number() over (order by weight desc, id) - 1,
        array[${sql.join(TIER_MAX_RANKS.map(sql.lit))}]::bigint[]
      ) as tier
      from ${table}
      where tier < ${lastTier} or (tier = ${lastTier} and weight > ${minWeight})
    ) as ranks
    where tier <> old_tier
  `;
};

const refreshTiers = (
  db: Database,
  tableName: SearchTableName,
): Promise<void> =>
  updateEntries(db, tableName, 'tier', selectTierChanges(tableName));

const sumWeights = (weight: RawBuilder<number>): RawBuilder<number> =>
  sql`least(sum(${weight}), ${sql.lit(MAX_WEIGHT)})::int`;

const raiseArtistWeights = (db: Database): Promise<void> =>
  updateEntries(
    db,
    'artist_search',
    'weight',
    sql`
      select id, totals.weight from artist_search join (
        select artist_id as id, ${sumWeights(sql`popularity`)} as weight
        from albums where popularity > 0 group by artist_id
      ) as totals using (id)
      where totals.weight > artist_search.weight
    `,
  );

const rankImportedTable = async (
  db: Database,
  tableName: SearchTableName,
): Promise<void> => {
  // The import's entries are merged while the tiers are computed, and the moved entries afterwards.
  await Promise.all([
    mergePendingLists(db, [tableName]),
    refreshTiers(db, tableName),
  ]);
  await mergePendingLists(db, [tableName]);
};

/** Applies the popularity that an import stored. It reads no ratings, so it only raises weights. */
export const rankImportedEntries = async (db: Database): Promise<void> => {
  await Promise.all([
    rankImportedTable(db, 'album_search'),
    raiseArtistWeights(db).then(() => rankImportedTable(db, 'artist_search')),
  ]);
};

/** Recomputes the weight and tier of every album and artist from popularity and ratings. */
export const refreshSearchRanks = async (db: Database): Promise<void> => {
  const ratedAlbums = sql`albums left join album_totals on album_totals.album_id = albums.id`;
  await updateEntries(
    db,
    'album_search',
    'weight',
    sql`
      select id, ${ALBUM_WEIGHT} as weight from ${ratedAlbums} join album_search using (id)
      where weight <> ${ALBUM_WEIGHT}
    `,
  );
  await updateEntries(
    db,
    'artist_search',
    'weight',
    sql`
      select id, totals.weight from artist_search join (
        select artist_id as id, ${sumWeights(ALBUM_WEIGHT)} as weight
        from ${ratedAlbums} group by artist_id
      ) as totals using (id)
      where totals.weight <> artist_search.weight
    `,
  );
  await refreshTiers(db, 'album_search');
  await refreshTiers(db, 'artist_search');
  await mergePendingLists(db);
};
