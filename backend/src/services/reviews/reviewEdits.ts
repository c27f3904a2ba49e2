import type { Log } from '@fullspin/contract/logs';
import type {
  CreateReviewInput,
  Review,
  UpdateReviewInput,
} from '@fullspin/contract/reviews';
import { buildSearchText } from '@fullspin/contract/searchText';
import { sql } from 'kysely';

import { AppError, createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import { getOwnLog } from '../logs/logQueries';
import { mapReviewRow, REVIEW_COLUMNS } from '../rows/reviewRow';

interface ReviewFields {
  body: string;
  hasSpoilers?: boolean;
}

const insertReview = async (
  db: Database,
  userId: string,
  log: Log,
  { body, hasSpoilers = false }: ReviewFields,
): Promise<Review> =>
  mapReviewRow(
    await db
      .insertInto('reviews')
      .values({
        log_id: log.id,
        user_id: userId,
        album_id: log.album.id,
        body,
        search_text: buildSearchText(body),
        has_spoilers: hasSpoilers,
      })
      .returning(REVIEW_COLUMNS)
      .executeTakeFirstOrThrow(),
  );

/** Adds a review to an existing log. Repeating the same body returns the existing review. */
export const createReview = (
  db: Database,
  userId: string,
  input: CreateReviewInput,
): Promise<Review> =>
  runUserTransaction(db, userId, async transaction => {
    const log = await getOwnLog(transaction, userId, input.logId);
    if (log.review && log.review.body !== input.body) {
      throw new AppError(
        'conflict',
        'logId already has a review; use PATCH /reviews/:id',
      );
    }
    return log.review ?? insertReview(transaction, userId, log, input);
  });

/** Updates the review. `editedAt` changes only if the body does. */
export const updateReview = async (
  db: Database,
  userId: string,
  reviewId: string,
  { body, hasSpoilers }: UpdateReviewInput,
): Promise<Review> =>
  mapReviewRow(
    await db
      .updateTable('reviews')
      .set({
        body,
        search_text: body && buildSearchText(body),
        has_spoilers: hasSpoilers,
        edited_at: sql`case when body <> ${body ?? null} then now() else edited_at end`,
      })
      .where('id', '=', reviewId)
      .where('user_id', '=', userId)
      .returning(REVIEW_COLUMNS)
      .executeTakeFirstOrThrow(() => createNotFoundError('Review')),
  );

export const deleteReview = async (
  db: Database,
  userId: string,
  reviewId: string,
): Promise<void> => {
  await db
    .deleteFrom('reviews')
    .where('id', '=', reviewId)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Review'));
};

/** Creates, updates or, if `fields` is null, deletes the review of `log`. */
export const replaceLogReview = async (
  db: Database,
  userId: string,
  log: Log,
  fields: ReviewFields | null,
): Promise<void> => {
  if (log.review && fields) {
    await updateReview(db, userId, log.review.id, fields);
  } else if (log.review) {
    await deleteReview(db, userId, log.review.id);
  } else if (fields) {
    await insertReview(db, userId, log, fields);
  }
};
