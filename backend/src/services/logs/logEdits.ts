import type { Log, UpdateLogInput } from '@fullspin/contract/logs';
import {
  applyLogDeletion,
  applyLogStars,
  applyLogStarsRemoval,
  type LogStars,
} from '@fullspin/contract/ratings';

import { createNotFoundError } from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import { updateRating } from '../ratings/ratingChanges';
import { replaceLogReview } from '../reviews/reviewEdits';
import { getOwnLog } from './logQueries';

const listOtherLogs = (
  db: Database,
  userId: string,
  albumId: string,
  logId: string,
): Promise<LogStars[]> =>
  db
    .selectFrom('logs')
    .select(['id', 'stars', 'stars_given_at as starsGivenAt'])
    .where('user_id', '=', userId)
    .where('album_id', '=', albumId)
    .where('id', '<>', logId)
    .orderBy('sequence_number', 'desc')
    .execute();

const changeLogStars = async (
  transaction: DatabaseTransaction,
  userId: string,
  { id, album }: Log,
  stars: number | null,
): Promise<void> => {
  const givenAt = new Date().toISOString();
  await transaction
    .updateTable('logs')
    .set({ stars, stars_given_at: stars === null ? null : givenAt })
    .where('id', '=', id)
    .execute();
  const otherLogs = await listOtherLogs(transaction, userId, album.id, id);
  await updateRating(transaction, userId, album.id, rating =>
    stars === null
      ? applyLogStarsRemoval(rating, id, otherLogs)
      : applyLogStars(rating, id, { stars, givenAt }),
  );
};

export const updateLog = (
  db: Database,
  userId: string,
  logId: string,
  input: UpdateLogInput,
): Promise<Log> =>
  runUserTransaction(db, userId, async transaction => {
    const log = await getOwnLog(transaction, userId, logId);
    await transaction
      .updateTable('logs')
      .set({
        listened_on: input.listenedOn ?? log.listenedOn,
        is_relisten: input.isRelisten ?? log.isRelisten,
      })
      .where('id', '=', logId)
      .execute();
    if (input.review !== undefined) {
      await replaceLogReview(transaction, userId, log, input.review);
    }
    if (input.stars !== undefined && input.stars !== log.stars) {
      await changeLogStars(transaction, userId, log, input.stars);
    }
    return getOwnLog(transaction, userId, logId);
  });

/** Deletes the log. Its review and its activity are removed by cascade. */
export const deleteLog = (
  db: Database,
  userId: string,
  logId: string,
): Promise<void> =>
  runUserTransaction(db, userId, async transaction => {
    const { albumId } = await transaction
      .deleteFrom('logs')
      .where('id', '=', logId)
      .where('user_id', '=', userId)
      .returning('album_id as albumId')
      .executeTakeFirstOrThrow(() => createNotFoundError('Log'));
    const otherLogs = await listOtherLogs(transaction, userId, albumId, logId);
    await updateRating(transaction, userId, albumId, rating =>
      applyLogDeletion(rating, logId, otherLogs),
    );
  });
