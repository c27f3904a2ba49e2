import { type Selectable, sql, type Updateable } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import { isDatabaseUnavailable } from '../../db/errors';
import { enqueueJob } from '../../db/jobQueue';
import type { ImportTables } from '../../db/tables/imports';
import { runUserTransaction } from '../../db/userTransaction';
import { markNamesakes } from './matching/fileNamesakes';
import { buildHistoryRow } from './reading/historyRows';
import { BATCH_SIZE, takeRecordBatch } from './recordBatches';
import { importBatch } from './writing/batchImport';
import { markRelistens } from './writing/logWrites';
import { importRatings } from './writing/ratingWrites';

export const IMPORT_STEP_JOB = 'run_import_step';
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

type StoredImport = Selectable<ImportTables['imports']>;
type ImportProgress = Updateable<ImportTables['imports']>;

const listNextAlbumIds = async (
  transaction: DatabaseTransaction,
  { id, last_rated_album_id }: StoredImport,
): Promise<string[]> => {
  const rows = await transaction
    .selectFrom('import_rows')
    .select('album_id')
    .where('import_id', '=', id)
    .where('album_id', '>', last_rated_album_id)
    .$narrowType<{ album_id: string }>()
    .orderBy('album_id')
    .limit(BATCH_SIZE)
    .execute();
  return [...new Set(rows.map(row => row.album_id))];
};

/** Imports the next batch of records or, after the last one, the next batch of ratings. */
const advanceImport = async (
  transaction: DatabaseTransaction,
  storedImport: StoredImport,
): Promise<ImportProgress> => {
  const { id, user_id: userId, file, options } = storedImport;
  const records = await takeRecordBatch(transaction, id);
  if (records) {
    const rows = records.map(record =>
      buildHistoryRow(record, file.format, options),
    );
    markNamesakes(rows, storedImport.namesake_keys);
    await importBatch(transaction, userId, id, rows);
    return {
      processed_row_count: storedImport.processed_row_count + rows.length,
    };
  }

  const albumIds = await listNextAlbumIds(transaction, storedImport);
  if (albumIds.length === 0) {
    return { state: 'done' };
  }
  // Only Fullspin's own files state which logs are relistens.
  if (file.format !== 'fullspin') {
    await markRelistens(transaction, userId, id, albumIds);
  }
  await importRatings(transaction, userId, id, albumIds);
  return { last_rated_album_id: albumIds.at(-1) };
};

const runLockedStep = async (
  transaction: DatabaseTransaction,
  importId: string,
): Promise<void> => {
  const storedImport = await transaction
    .selectFrom('imports')
    .innerJoin('profiles', 'profiles.id', 'imports.user_id')
    .selectAll('imports')
    .select('profiles.status as account_status')
    .where('imports.id', '=', importId)
    .where('imports.state', '=', 'running')
    .executeTakeFirst();
  if (!storedImport) {
    return;
  }
  const progress: ImportProgress =
    storedImport.account_status === 'active'
      ? await advanceImport(transaction, storedImport)
      : { state: 'failed' };
  await transaction
    .updateTable('imports')
    .set({ ...progress, failure_count: 0 })
    .where('id', '=', importId)
    .execute();
  if (!progress.state) {
    await enqueueJob(transaction, IMPORT_STEP_JOB, importId);
  }
};

const recordFailure = async (db: Database, importId: string): Promise<void> => {
  await sql`
    update imports set
      failure_count = failure_count + 1,
      state = case when failure_count + 1 < ${MAX_CONSECUTIVE_FAILURE_COUNT} then state else 'failed' end
    where id = ${importId} and state = 'running'
  `.execute(db);
};

/**
 * Runs one step of a running import. The step's writes, the progress and the job for
 * the next step commit together, so a step that is killed or run twice does no harm.
 */
export const runImportStep = async (
  db: Database,
  importId: string,
): Promise<void> => {
  const owner = await db
    .selectFrom('imports')
    .select('user_id')
    .where('id', '=', importId)
    .executeTakeFirst();
  if (!owner) {
    return;
  }
  try {
    await runUserTransaction(db, owner.user_id, transaction =>
      runLockedStep(transaction, importId),
    );
  } catch (error) {
    if (!isDatabaseUnavailable(error as Error)) {
      await recordFailure(db, importId);
    }
    throw error;
  }
};

/** Enqueues a step of every running import, because a killed worker's job stays locked for hours. */
export const resumeImports = async (db: Database): Promise<void> => {
  const runningImports = await db
    .selectFrom('imports')
    .select('id')
    .where('state', '=', sql.lit('running' as const))
    .execute();
  for (const { id } of runningImports) {
    await enqueueJob(db, IMPORT_STEP_JOB, id);
  }
};
