import { sql } from 'kysely';

import type { Database } from '../../db/database';
import {
  mergePendingLists,
  saveSearchEntries,
  type SearchEntry,
  type SearchIndexer,
  type SearchTableName,
} from './searchIndex';

const QUEUE_ROWS_PER_TRANSACTION = 4;

/** Queues `entries` in the transaction `db`, so that an import can index them on another connection. */
export const queueSearchEntries: SearchIndexer = async (
  db,
  tableName,
  entries,
) => {
  await sql`
    insert into search_queue (table_name, entries) values (${tableName}, ${JSON.stringify(entries)})
  `.execute(db);
};

/** Indexes the oldest rows of the queue, and returns their count. */
const indexOldestEntries = (db: Database): Promise<number> =>
  db.transaction().execute(async transaction => {
    // A longer pending list is merged less often, and each merge rewrites much of its index.
    // A commit that a crash loses leaves its rows in the queue.
    await sql`
      set local gin_pending_list_limit = '16MB';
      set local work_mem = '32MB';
      set local synchronous_commit = off
    `.execute(transaction);
    const { rows } = await sql<{
      table_name: SearchTableName;
      entries: SearchEntry[];
    }>`
      delete from search_queue where id = any(array(
        select id from search_queue order by id limit ${QUEUE_ROWS_PER_TRANSACTION} for update
      ))
      returning table_name, entries
    `.execute(transaction);
    for (const row of rows) {
      await saveSearchEntries(transaction, row.table_name, row.entries);
    }
    return rows.length;
  });

export const indexQueuedEntries = async (db: Database): Promise<void> => {
  let rowCount: number;
  do {
    rowCount = await indexOldestEntries(db);
  } while (rowCount === QUEUE_ROWS_PER_TRANSACTION);
};

/** Does the indexing that an interrupted import left undone. */
export const completeIndexing = async (db: Database): Promise<void> => {
  await indexQueuedEntries(db);
  await mergePendingLists(db);
};
