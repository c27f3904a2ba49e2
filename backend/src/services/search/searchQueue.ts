import { sql } from 'kysely';

import type { Database } from '../../db/database';
import {
  saveSearchEntries,
  type SearchEntry,
  type SearchIndexer,
  type SearchTableName,
} from './searchIndex';

/** Queues `entries` in the transaction `db`, so that an import can index them on a second connection. */
export const queueSearchEntries: SearchIndexer = async (
  db,
  tableName,
  entries,
) => {
  await sql`
    insert into search_queue (table_name, entries) values (${tableName}, ${JSON.stringify(entries)})
  `.execute(db);
};

export const indexQueuedEntries = (db: Database): Promise<void> =>
  db.transaction().execute(async transaction => {
    const { rows } = await sql<{
      table_name: SearchTableName;
      entries: SearchEntry[];
    }>`
      delete from search_queue returning table_name, entries
    `.execute(transaction);
    for (const row of rows) {
      await saveSearchEntries(transaction, row.table_name, row.entries);
    }
  });
