import {
  ACCOUNT_PURGE_DELAY_DAYS,
  isDeletionConfirmed,
} from '@fullspin/contract/account';
import { getAvatarStorageKey } from '@fullspin/contract/media';
import { sql } from 'kysely';

import { AppError } from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import { enqueueJob } from '../../db/jobQueue';
import { runUserTransaction } from '../../db/userTransaction';
import type { AppContext } from '../context';
import { saveRatingChanges } from '../ratings/ratingChanges';
import { publishEvent } from '../realtime';

export const ACCOUNT_DELETION_JOB = 'process_account_deletions';

/** Marks the account as deleting, which hides its content, and signs it out on every device. */
export const requestAccountDeletion = (
  db: Database,
  userId: string,
  confirmation: string,
): Promise<void> =>
  runUserTransaction(db, userId, async transaction => {
    const { handle } = await transaction
      .updateTable('profiles')
      .set({
        status: 'deleting',
        deletion_requested_at: new Date().toISOString(),
      })
      .where('id', '=', userId)
      .returning('handle')
      .executeTakeFirstOrThrow();
    if (!isDeletionConfirmed(confirmation, handle)) {
      throw new AppError(
        'confirmation_mismatch',
        "confirmation must equal the account's handle",
      );
    }
    // Sessions remain without refresh tokens, so that a live access token gets `account_deleting`.
    await transaction
      .deleteFrom('refresh_tokens')
      .where(
        'session_id',
        'in',
        transaction
          .selectFrom('sessions')
          .select('id')
          .where('user_id', '=', userId),
      )
      .execute();
    await transaction
      .deleteFrom('device_tokens')
      .where('user_id', '=', userId)
      .execute();
    await publishEvent(transaction, { type: 'disconnect', userId });
    await enqueueJob(transaction, ACCOUNT_DELETION_JOB, 'all');
  });

/** Removes the user's likes and ratings together with their share of other people's totals. */
const removeFromTotals = async (
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> => {
  await sql`
    with removed as (
      delete from review_likes where user_id = ${userId} returning review_id
    ), locked as (
      select id from reviews where id in (select review_id from removed) order by id for no key update
    )
    update reviews set like_count = like_count - 1 where id in (select id from locked)
  `.execute(transaction);
  const ratings = await transaction
    .selectFrom('ratings')
    .select('album_id')
    .where('user_id', '=', userId)
    .execute();
  await saveRatingChanges(
    transaction,
    ratings.map(row => ({ userId, albumId: row.album_id, rating: null })),
  );
};

/** An avatar is served without authentication, so only deleting its file hides it. */
const deleteAvatarFiles = async (
  { db, mediaStorage }: AppContext,
  userId: string,
): Promise<void> => {
  const avatars = await db
    .selectFrom('avatars')
    .select('key')
    .where('user_id', '=', userId)
    .execute();
  for (const { key } of avatars) {
    await mediaStorage.deleteFile(getAvatarStorageKey(key));
  }
};

/** Deletes the account row, from which the user's other rows cascade. */
const purgeAccount = async (db: Database, userId: string): Promise<void> => {
  await db
    .deleteFrom('sign_in_codes')
    .where(
      'email',
      'in',
      db.selectFrom('accounts').select('email').where('id', '=', userId),
    )
    .execute();
  await db.deleteFrom('accounts').where('id', '=', userId).execute();
};

/** Advances every pending deletion. One account's failure does not hold up the others. */
export const processAccountDeletions = async (
  context: AppContext,
): Promise<void> => {
  const deletions = await context.db
    .selectFrom('profiles')
    .select([
      'id',
      sql<boolean>`deletion_requested_at < now() - make_interval(days => ${ACCOUNT_PURGE_DELAY_DAYS})`.as(
        'is_due',
      ),
    ])
    .where('status', '=', sql.lit('deleting' as const))
    .orderBy('deletion_requested_at', 'desc')
    .execute();
  for (const { id, is_due: isDue } of deletions) {
    try {
      await runUserTransaction(context.db, id, transaction =>
        removeFromTotals(transaction, id),
      );
      await deleteAvatarFiles(context, id);
      if (isDue) {
        await purgeAccount(context.db, id);
      }
    } catch (error) {
      context.logger.error(
        { err: error },
        'Account deletion failed; the next run retries it',
      );
    }
  }
};
