import type { Database } from '../../db/database';
import { assertRowCount } from './reading/tableLimits';
import type { HistoryRecord, IndexedRecord } from './types';

/** A batch is one transaction, during which the user's other writes wait. */
export const BATCH_SIZE = 500;

/** Stores `records` in batches, calling `onRecord` for each, and returns their count. */
export const saveRecordBatches = async (
  db: Database,
  importId: string,
  records: AsyncIterable<HistoryRecord>,
  onRecord: (record: HistoryRecord) => void,
): Promise<number> => {
  const pendingRecords: IndexedRecord[] = [];
  let rowCount = 0;
  const savePendingRecords = (): Promise<unknown> =>
    db
      .insertInto('import_batches')
      .values({
        import_id: importId,
        batch_index: Math.ceil(rowCount / BATCH_SIZE) - 1,
        records: JSON.stringify(pendingRecords.splice(0)),
      })
      .execute();

  for await (const record of records) {
    onRecord(record);
    pendingRecords.push({ ...record, rowIndex: rowCount });
    rowCount += 1;
    assertRowCount(rowCount);
    if (pendingRecords.length === BATCH_SIZE) {
      await savePendingRecords();
    }
  }
  if (pendingRecords.length > 0) {
    await savePendingRecords();
  }
  return rowCount;
};

export async function* readRecordBatches(
  db: Database,
  importId: string,
): AsyncGenerator<IndexedRecord[], void> {
  for (let batchIndex = 0; ; batchIndex += 1) {
    const batch = await db
      .selectFrom('import_batches')
      .select('records')
      .where('import_id', '=', importId)
      .where('batch_index', '=', batchIndex)
      .executeTakeFirst();
    if (!batch) {
      return;
    }
    yield batch.records as IndexedRecord[];
  }
}

/** Deletes and returns the first remaining batch. */
export const takeRecordBatch = async (
  db: Database,
  importId: string,
): Promise<IndexedRecord[] | undefined> => {
  const batch = await db
    .deleteFrom('import_batches')
    .where('import_id', '=', importId)
    .where('batch_index', '=', query =>
      query
        .selectFrom('import_batches')
        .select('batch_index')
        .where('import_id', '=', importId)
        .orderBy('batch_index')
        .limit(1),
    )
    .returning('records')
    .executeTakeFirst();
  return batch?.records as IndexedRecord[] | undefined;
};
