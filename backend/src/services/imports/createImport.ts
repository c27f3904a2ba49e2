import type { HistoryImport } from '@fullspin/contract/imports';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import { getImport } from './importQueries';
import { buildPreview } from './preview';
import { createExcerpt } from './reading/excerpts';
import {
  createFileSurvey,
  inferOptions,
  surveyFields,
} from './reading/fileSurvey';
import { openHistoryFile } from './reading/historyFile';
import { saveRecordBatches } from './recordBatches';
import { deleteExcessPreviews } from './retention';
import type { HistoryFile } from './types';

/** Stores the file's records and moves the import from `reading` to `preview`. */
const stageFile = async (
  db: Database,
  importId: string,
  file: HistoryFile,
): Promise<void> => {
  const { format, ignoredColumnNames, records } = file;
  const survey = createFileSurvey();
  const rowCount = await saveRecordBatches(db, importId, records, record => {
    if (record.type === 'table') {
      surveyFields(survey, record.fields);
    }
  });
  if (rowCount === 0) {
    throw new AppError('empty_file', 'file has no rows to import');
  }

  const { options, questions } = inferOptions(survey, file);
  const { preview, namesakeKeys, hasRefusedBareRows } = await buildPreview(
    db,
    importId,
    format,
    options,
  );
  if (hasRefusedBareRows) {
    questions.push('savesBareRowsForLater');
  }
  const { ambiguousDate } = survey;
  await db
    .updateTable('imports')
    .set({
      state: 'preview',
      file: { format, rowCount, ignoredColumnNames, questions, ambiguousDate },
      options,
      preview,
      namesake_keys: namesakeKeys,
    })
    .where('id', '=', importId)
    .execute();
};

/** Reads an uploaded file into a preview. It holds no transaction, because a large file takes seconds. */
export const createImport = async (
  db: Database,
  userId: string,
  fileName: string,
  content: Buffer,
): Promise<HistoryImport> => {
  const file = await openHistoryFile(content);
  const { id } = await db
    .insertInto('imports')
    .values({
      user_id: userId,
      state: 'reading',
      file_name: createExcerpt(fileName),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    await stageFile(db, id, file);
  } catch (error) {
    await db.deleteFrom('imports').where('id', '=', id).execute();
    throw error;
  }
  await deleteExcessPreviews(db, userId);
  return getImport(db, userId, id);
};
