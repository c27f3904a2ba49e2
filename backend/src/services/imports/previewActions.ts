import { isDeepStrictEqual } from 'node:util';

import type {
  HistoryImport,
  ImportOptionChanges,
} from '@fullspin/contract/imports';
import type { Updateable } from 'kysely';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../db/jobQueue';
import type { ImportTables } from '../../db/tables/imports';
import { getImport } from './importQueries';
import { IMPORT_STEP_JOB } from './importSteps';
import { buildPreview } from './preview';

/** Returns the import, or throws a conflict if it has left the preview state. */
const getPreviewImport = async (
  db: Database,
  userId: string,
  importId: string,
): Promise<HistoryImport> => {
  const historyImport = await getImport(db, userId, importId);
  const { state } = historyImport;
  if (state !== 'preview') {
    throw new AppError('conflict', `state must be preview, but is ${state}`);
  }
  return historyImport;
};

/** Changes nothing if a concurrent request has started the import. */
const updatePreviewRow = (
  db: Database,
  importId: string,
  columns: Updateable<ImportTables['imports']>,
): Promise<unknown> =>
  db
    .updateTable('imports')
    .set(columns)
    .where('id', '=', importId)
    .where('state', '=', 'preview')
    .execute();

const saveOptions = async (
  db: Database,
  historyImport: HistoryImport,
  changes: ImportOptionChanges,
): Promise<void> => {
  const { id, format } = historyImport;
  const options = { ...historyImport.options, ...changes };
  if (isDeepStrictEqual(options, historyImport.options)) {
    return;
  }
  const { preview, namesakeKeys } = await buildPreview(db, id, format, options);
  await updatePreviewRow(db, id, {
    options,
    preview,
    namesake_keys: namesakeKeys,
  });
};

/** Stores the answers to the preview's questions, and returns the preview that they give. */
export const updateImportOptions = async (
  db: Database,
  userId: string,
  importId: string,
  changes: ImportOptionChanges,
): Promise<HistoryImport> => {
  const historyImport = await getPreviewImport(db, userId, importId);
  await saveOptions(db, historyImport, changes);
  return getImport(db, userId, importId);
};

/** Starts the import. Repeating it returns the import and changes nothing. */
export const confirmImport = async (
  db: Database,
  userId: string,
  importId: string,
  changes: ImportOptionChanges,
): Promise<HistoryImport> => {
  const historyImport = await getImport(db, userId, importId);
  if (historyImport.state !== 'preview') {
    return historyImport;
  }
  await saveOptions(db, historyImport, changes);
  await db.transaction().execute(async transaction => {
    await updatePreviewRow(transaction, importId, { state: 'running' });
    await enqueueJob(transaction, IMPORT_STEP_JOB, importId);
  });
  return getImport(db, userId, importId);
};

/** Deletes the preview and the user's earlier ones, so that none of those becomes the latest import. */
export const discardPreview = async (
  db: Database,
  userId: string,
  importId: string,
): Promise<void> => {
  const historyImport = await getPreviewImport(db, userId, importId);
  await db
    .deleteFrom('imports')
    .where('user_id', '=', userId)
    .where('state', '=', 'preview')
    .where('created_at', '<=', historyImport.createdAt)
    .execute();
};
