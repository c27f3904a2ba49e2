import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { refreshSearchRanks } from '../search/searchRanks';
import {
  type CatalogueRecord,
  isSkippedRow,
  type SkippedRow,
  type SourceRow,
} from './catalogueRecord';
import { importBatch, type ImportedRow } from './importBatch';

const BATCH_SIZE = 1000;

export interface ImportListener {
  onSkippedRow(row: SkippedRow): void;
  /** Called after each batch commits. */
  onImportedRows(rows: ImportedRow[]): Promise<void>;
}

/** Imports `rows` in batches of one transaction each. The next batch is read while one is written. */
export const importRows = async (
  db: Database,
  rows: AsyncIterable<SourceRow>,
  listener: ImportListener,
): Promise<void> => {
  async function* readBatches(): AsyncGenerator<CatalogueRecord[], void> {
    const records: CatalogueRecord[] = [];
    for await (const row of rows) {
      if (isSkippedRow(row)) {
        listener.onSkippedRow(row);
      } else if (records.push(row) === BATCH_SIZE) {
        yield records.splice(0);
      }
    }
    yield records;
  }

  const writeBatch = async (records: CatalogueRecord[]): Promise<void> => {
    const results = await db
      .transaction()
      .execute(transaction => importBatch(transaction, records));
    results.filter(isSkippedRow).forEach(listener.onSkippedRow);
    await listener.onImportedRows(
      results.filter((row): row is ImportedRow => !isSkippedRow(row)),
    );
  };

  const batches = readBatches();
  let batch = await batches.next();
  while (!batch.done) {
    [batch] = await Promise.all([batches.next(), writeBatch(batch.value)]);
  }
};

/** Updates planner statistics and search ranks. Call it once, after the last file. */
export const finishImport = async (db: Database): Promise<void> => {
  await sql`analyze albums, artists, artist_aliases, album_search, artist_search, search_words`.execute(
    db,
  );
  await refreshSearchRanks(db);
};
