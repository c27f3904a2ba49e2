import { buildSearchText } from '@fullspin/contract/searchText';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../db/database';
import { getImportedId } from '../derivedIds';
import type { MatchedRow, SourceReview } from '../types';
import type { SavedLog } from './logWrites';

interface IncomingReview extends SourceReview {
  rowIndex: number;
  albumId: string;
  logId: string | null;
}

const listIncomingReviews = (
  { rowIndex, albumId, entry }: MatchedRow,
  savedLog: SavedLog | undefined,
): IncomingReview[] => {
  const reviews: IncomingReview[] = (entry.undatedReviews ?? []).map(
    review => ({ ...review, rowIndex, albumId, logId: null }),
  );
  if (entry.log?.review && savedLog?.reviewBody === null) {
    reviews.push({
      ...entry.log.review,
      rowIndex,
      albumId: savedLog.albumId,
      logId: savedLog.id,
    });
  }
  return reviews;
};

/**
 * Inserts the reviews that the user lacks, and returns the indexes of their rows. The user has a
 * review if one has the same origin or, for an undated one, the same album and text.
 */
export const saveReviews = async (
  transaction: DatabaseTransaction,
  userId: string,
  rows: MatchedRow[],
  savedLogs: Map<number, SavedLog>,
): Promise<Set<number>> => {
  const reviews = rows
    .flatMap(row => listIncomingReviews(row, savedLogs.get(row.rowIndex)))
    .map(review => ({
      ...review,
      importedId: getImportedId(userId, review.id),
      searchText: buildSearchText(review.body),
    }));
  const inserted = await sql<{ id: string }>`
    insert into reviews (
      id, log_id, user_id, album_id, body, search_text, has_spoilers, visibility, created_at, edited_at
    )
    select "importedId", "logId", ${userId}, "albumId", body, "searchText", "hasSpoilers",
      visibility, "createdAt", "editedAt"
    from json_to_recordset(${JSON.stringify(reviews)}) as incoming (
      id uuid, "importedId" uuid, "logId" uuid, "albumId" bigint, body text, "searchText" text,
      "hasSpoilers" boolean, visibility text, "createdAt" timestamptz, "editedAt" timestamptz
    )
    where (select user_id from reviews where id = incoming.id) is distinct from ${userId}
      and ("logId" is not null or body <> all(array(
        select body from reviews where user_id = ${userId} and album_id = "albumId" and log_id is null
      )))
    on conflict (id) do nothing
    returning id
  `.execute(transaction);
  const insertedIds = new Set(inserted.rows.map(row => row.id));
  return new Set(
    reviews
      .filter(review => insertedIds.has(review.importedId))
      .map(review => review.rowIndex),
  );
};
