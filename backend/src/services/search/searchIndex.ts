import { sql } from 'kysely';

import { acquireSharedLock, selectLock } from '../../db/advisoryLock';
import { bindRows } from '../../db/bindRows';
import type { Database, DatabaseTransaction } from '../../db/database';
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
  /** Text that adds only tokens, because another entry adds its words to the dictionary. */
  inheritedText?: string;
  popularity: number;
  isMemberAdded: boolean;
}

/**
 * The id stands in for the rank until the next rank refresh, which breaks ties by id. Past the popular
 * tiers, an entry with no weight starts in the last tier, to which the refresh would probably move it.
 */
export const getInitialTier = (id: number, weight: number): number => {
  const tier =
    CATALOGUE_TIERS[0] + TIER_MAX_RANKS.filter(maxRank => id > maxRank).length;
  return tier > POPULAR_MAX_TIER && weight === 0 ? LAST_TIER : tier;
};

/** Runs a bulk write to the search tables. A crash can lose its commit, so a later run must redo the work. */
export const runIndexTransaction = <Result>(
  db: Database,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async transaction => {
    // A longer pending list is merged less often, and each merge rewrites much of its index.
    await sql`
      set local gin_pending_list_limit = '16MB';
      set local work_mem = '32MB';
      set local synchronous_commit = off
    `.execute(transaction);
    return callback(transaction);
  });

/** Moves new entries into the GIN indexes proper. Until then, every search scans them sequentially. */
export const mergePendingLists = async (
  db: Database,
  tableNames: readonly SearchTableName[] = SEARCH_TABLE_NAMES,
): Promise<void> => {
  const indexNames = tableNames.flatMap(tableName =>
    CATALOGUE_TIERS.map(tier => `"${tableName}_tier_${tier}"`),
  );
  await Promise.all(
    indexNames.map(indexName =>
      sql`select gin_clean_pending_list(${indexName})`.execute(db),
    ),
  );
};

/**
 * Adds the words of `entries` to the dictionary. A series of calls that ends at its first failure
 * can share `seenWords`, so that each word is sent once.
 */
export const saveDictionaryWords = async (
  db: Database,
  entries: SearchEntry[],
  seenWords: Set<string> = new Set(),
): Promise<void> => {
  const words: string[] = [];
  for (const { searchText } of entries) {
    for (const word of searchText.split(' ')) {
      if (!seenWords.has(word) && DICTIONARY_WORD.test(word)) {
        seenWords.add(word);
        words.push(word);
      }
    }
  }
  // The lock prevents a deadlock. Sorting the words does not, because a transaction can add words twice.
  // PostgreSQL evaluates the lock's uncorrelated subquery once, before the first row, which saves a transaction.
  await sql`
    insert into search_words
    select * from (select string_to_table(${words.join(' ')}, ' ') collate "C" as word order by 1) as input
    where (${selectLock('search_words')}) is not null
      and (select true from search_words where word = input.word) is null
    on conflict do nothing
  `.execute(db);
};

const SEARCH_COLUMNS = {
  id: 'bigint',
  weight: 'integer',
  tier: 'integer',
  tokens: 'tsvector',
} as const;

const buildSearchRow = (
  entry: SearchEntry,
): Record<keyof typeof SEARCH_COLUMNS, string | number> => ({
  id: entry.id,
  weight: entry.popularity,
  tier: entry.isMemberAdded
    ? MEMBER_ADDED_TIER
    : getInitialTier(Number(entry.id), entry.popularity),
  tokens: buildTokenVector(`${entry.searchText} ${entry.inheritedText ?? ''}`),
});

/** `entries` must have distinct ids. An entry that is already indexed keeps its earlier tokens and its catalogue tier. */
export const saveTokens = async (
  db: Database,
  tableName: SearchTableName,
  entries: SearchEntry[],
): Promise<void> => {
  const rows = bindRows(entries.map(buildSearchRow), SEARCH_COLUMNS);
  const table = sql.table(tableName);
  const mergedTier = sql`(case entry.tier when ${sql.lit(MEMBER_ADDED_TIER)} then excluded.tier else entry.tier end)`;
  // Writers that lock rows in id order cannot deadlock, so one can insert while another merges a pending list.
  await acquireSharedLock(db, tableName);
  await sql`
    insert into ${table} as entry
    select * from ${rows} as input order by id
    on conflict (id) do update set
      weight = greatest(entry.weight, excluded.weight),
      tier = ${mergedTier},
      tokens = entry.tokens || excluded.tokens
    where excluded.weight > entry.weight or ${mergedTier} <> entry.tier
      or length(entry.tokens || excluded.tokens) > length(entry.tokens)
  `.execute(db);
};

export const saveSearchEntries = async (
  db: Database,
  tableName: SearchTableName,
  entries: SearchEntry[],
): Promise<void> => {
  await saveDictionaryWords(db, entries);
  await saveTokens(db, tableName, entries);
};
