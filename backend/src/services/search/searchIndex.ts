import { sql } from 'kysely';

import { acquireLock } from '../../db/advisoryLock';
import type { Database } from '../../db/database';
import { buildTokenVector } from './tokens';

export type SearchTableName = 'album_search' | 'artist_search';

/** The last rank in tier 0 and in tier 1. Tier 2 holds the rest of the catalogue. */
export const TIER_MAX_RANKS = [20_000, 200_000] as const;
export const CATALOGUE_TIERS = [0, 1, 2] as const;
export const MEMBER_ADDED_TIER = 3;

export const DICTIONARY_WORD = /^[\p{L}\p{N}]{2,30}$/u;

export interface SearchEntry {
  id: string;
  searchText: string;
  popularity: number;
  isMemberAdded: boolean;
}

/** The id stands in for the rank until the next rank refresh, which breaks ties by id. */
const getInitialTier = ({ id, isMemberAdded }: SearchEntry): number =>
  isMemberAdded
    ? MEMBER_ADDED_TIER
    : TIER_MAX_RANKS.filter(maxRank => Number(id) > maxRank).length;

/** Serializes the writers of the search tables, which would otherwise deadlock on shared rows. */
export const lockSearchIndex = (db: Database): Promise<void> =>
  acquireLock(db, 'search_index');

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
    tier: getInitialTier(entry),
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
