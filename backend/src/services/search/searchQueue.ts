import { sql } from 'kysely';

import type { Database } from '../../db/database';
import {
  mergePendingLists,
  runIndexTransaction,
  saveDictionaryWords,
  saveTokens,
  type SearchEntry,
  type SearchTableName,
} from './searchIndex';

const MAX_SEEN_WORD_COUNT = 250_000;

/** Queues `entries` in the transaction `db`, so that an import can index them on another connection. */
export const queueSearchEntries = async (
  db: Database,
  tableName: SearchTableName,
  entries: SearchEntry[],
): Promise<void> => {
  if (entries.length === 0) {
    return;
  }
  await sql`
    insert into search_queue (table_name, entries) values (${tableName}, ${JSON.stringify(entries)})
  `.execute(db);
};

/**
 * Returns a function that indexes the oldest row of the queue that no other transaction has taken,
 * and resolves to false if there is none. It must not be called again after a failure.
 */
export const createQueueIndexer = (db: Database): (() => Promise<boolean>) => {
  const seenWords = new Set<string>();
  return () =>
    runIndexTransaction(db, async transaction => {
      const {
        rows: [row],
      } = await sql<{
        table_name: SearchTableName;
        entries: SearchEntry[];
      }>`
      delete from search_queue where id = (
        select id from search_queue order by id limit 1 for update skip locked
      )
      returning table_name, entries
    `.execute(transaction);
      if (!row) {
        return false;
      }
      if (seenWords.size > MAX_SEEN_WORD_COUNT) {
        seenWords.clear();
      }
      // Outside `transaction`, the dictionary's lock is released at once, so that the tables are indexed in parallel.
      await saveDictionaryWords(db, row.entries, seenWords);
      await saveTokens(transaction, row.table_name, row.entries);
      return true;
    });
};

export const indexQueuedEntries = async (db: Database): Promise<void> => {
  const indexNextRow = createQueueIndexer(db);
  let hasIndexed: boolean;
  do {
    hasIndexed = await indexNextRow();
  } while (hasIndexed);
};

/** Does the indexing that an interrupted import left undone. */
export const completeIndexing = async (db: Database): Promise<void> => {
  await indexQueuedEntries(db);
  await mergePendingLists(db);
};
