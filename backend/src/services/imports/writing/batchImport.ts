import type { RowLabel } from '@fullspin/contract/imports';
import { type Insertable, sql } from 'kysely';

import type { DatabaseTransaction } from '../../../db/database';
import type { ImportTables } from '../../../db/tables/imports';
import { getImportedId } from '../derivedIds';
import { matchRows } from '../matching/matchRows';
import type { HistoryEntry, HistoryRow } from '../types';
import { saveListenLaterItems } from './listenLaterWrites';
import { saveLogs } from './logWrites';
import { saveReviews } from './reviewWrites';

type RowOutcome = Insertable<ImportTables['import_rows']>;

const createOutcome = (importId: string, row: RowLabel): RowOutcome => ({
  import_id: importId,
  row_index: row.rowIndex,
  line_number: row.lineNumber,
  artist_name: row.artistName,
  title: row.title,
  notices: [],
  added_entries: [],
});

const countReviewParts = ({ log, undatedReviews = [] }: HistoryEntry): number =>
  undatedReviews.length + (log?.review ? 1 : 0);

/**
 * Saves the logs, reviews and Listen Later items of `rows`, and records each row's outcome.
 * Ratings are only recorded, because a later batch can hold a later rating of the same album.
 */
export const importBatch = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  rows: HistoryRow[],
): Promise<void> => {
  const matchedRows = await matchRows(
    transaction,
    userId,
    rows.filter(row => 'entry' in row),
  );
  const savedLogs = await saveLogs(transaction, userId, importId, matchedRows);
  const reviewRowIndexes = await saveReviews(
    transaction,
    userId,
    matchedRows,
    savedLogs,
  );
  const listenLaterRowIndexes = await saveListenLaterItems(
    transaction,
    userId,
    matchedRows,
  );

  const outcomes = rows
    .filter(row => 'reason' in row)
    .map((row): RowOutcome => ({
      ...createOutcome(importId, row),
      reason: row.reason,
      refused_value: row.refusedValue,
    }));
  for (const row of matchedRows) {
    const { rating, ratedOn } = row.entry;
    const savedLog = savedLogs.get(row.rowIndex);
    const outcome: RowOutcome = {
      ...createOutcome(importId, row),
      album_id: row.albumId,
      log_id: savedLog?.id,
      rated_on: ratedOn,
      rating: rating && {
        ...rating,
        sourceLogId:
          rating.sourceLogId && getImportedId(userId, rating.sourceLogId),
      },
    };
    if (savedLog?.isNew) {
      outcome.added_entries.push('log');
    }
    if (reviewRowIndexes.has(row.rowIndex)) {
      outcome.added_entries.push('review');
    }
    if (listenLaterRowIndexes.has(row.rowIndex)) {
      outcome.added_entries.push('listen_later');
    }
    if (countReviewParts(row.entry) > 1) {
      outcome.notices.push('review_split');
    }
    outcomes.push(outcome);
  }
  await sql`
    insert into import_rows
    select * from json_populate_recordset(null::import_rows, ${JSON.stringify(outcomes)})
  `.execute(transaction);
};
