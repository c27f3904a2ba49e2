import { sql } from 'kysely';

import { acquireLock } from '../../db/advisoryLock';
import type { Database } from '../../db/database';
import { buildTokenVector } from './tokens';

export const SEARCH_TABLE_NAMES = ['album_search', 'artist_search'] as const;
export type SearchTableName = (typeof SEARCH_TABLE_NAMES)[number];

export const CATALOGUE_TIERS = [-1, 0, 1, 2] as const;
/** The last rank in each of `CATALOGUE_TIERS` but the last, which holds the rest. */
export const TIER_MAX_RANKS = [2000, 20_000, 200_000] as const;
export const POPULAR_MAX_TIER = 0;
export const LAST_TIER = 2;
export const MEMBER_ADDED_TIER = 3;

export const DICTIONARY_WORD = /^[\p{L}\p{N}]{2,30}$/u;

export interface SearchEntry {
  id: string;
  searchText: string;
  popularity: number;
  isMemberAdded: boolean;
}

/** The id stands in for the rank until the next rank refresh, which breaks ties by id. */
export const getInitialTier = (id: number): number =>
  CATALOGUE_TIERS[0] + TIER_MAX_RANKS.filter(maxRank => id > maxRank).length;

/** Serializes the writers of the search tables, which would otherwise deadlock on shared rows. */
export const lockSearchIndex = (db: Database): Promise<void> =>
  acquireLock(db, 'search_index');

/** Moves new entries into the GIN indexes proper. Until then, every search scans them sequentially. */
export const mergePendingLists = async (db: Database): Promise<void> => {
  const indexNames = SEARCH_TABLE_NAMES.flatMap(tableName =>
    CATALOGUE_TIERS.map(tier => `"${tableName}_tier_${tier}"`),
  );
  await sql`select gin_clean_pending_list(unnest(${indexNames}::regclass[]))`.execute(
    db,
  );
};

/** `entries` must have distinct ids. */
export type SearchIndexer = (
  db: Database,
  tableName: SearchTableName,
  entries: SearchEntry[],
) => Promise<void>;

/** An entry that is already indexed also keeps its earlier tokens. */
export const saveSearchEntries: SearchIndexer = async (
  db,
  tableName,
  entries,
) => {
  const rows = entries.map(entry => ({
    id: entry.id,
    weight: entry.popularity,
    tier: entry.isMemberAdded
      ? MEMBER_ADDED_TIER
      : getInitialTier(Number(entry.id)),
    tokens: buildTokenVector(entry.searchText),
  }));
  const words = [
    ...new Set(entries.flatMap(entry => entry.searchText.split(' '))),
  ].filter(word => DICTIONARY_WORD.test(word));
  const table = sql.table(tableName);
  await lockSearchIndex(db);
  await sql`
    with added_words as (
      insert into search_words select string_to_table(${words.join(' ')}, ' ') collate "C" order by 1
      on conflict do nothing
    )
    insert into ${table} as entry
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
    on conflict (id) do update set
      weight = greatest(entry.weight, excluded.weight),
      tier = least(entry.tier, excluded.tier),
      tokens = entry.tokens || excluded.tokens
  `.execute(db);
};
