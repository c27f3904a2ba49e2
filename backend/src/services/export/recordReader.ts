import type { Expression } from 'kysely';

import { readCursorBatches } from '../../db/cursorBatches';
import type { Database, DatabaseTransaction } from '../../db/database';

const BATCH_SIZE = 500;

/** Yields one kind of a user's records, in batches. */
export type RecordReader<Item> = (
  snapshot: DatabaseTransaction,
  userId: string,
) => AsyncIterable<Item[]>;

export const createRecordReader = <Row, Item>(
  buildQuery: (userId: string, db: Database) => Expression<Row>,
  mapRow: (row: Row) => Item,
): RecordReader<Item> =>
  async function* readRecords(snapshot, userId) {
    const query = buildQuery(userId, snapshot);
    for await (const rows of readCursorBatches(snapshot, query, BATCH_SIZE)) {
      yield rows.map(mapRow);
    }
  };
