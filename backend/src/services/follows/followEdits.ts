import type { Follow } from '@fullspin/contract/follows';

import { createNotFoundError, createValidationError } from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import { runPairTransaction } from '../../db/pairTransaction';
import type { AppContext } from '../context';
import { sendNotification } from '../notifications/sendNotification';
import { selectFollowState } from '../rows/followListUserRow';
import { isProfileVisible } from '../visibility';

const insertFollow = async (
  transaction: DatabaseTransaction,
  followerId: string,
  followeeId: string,
): Promise<Follow & { isNew: boolean }> => {
  const followee = await transaction
    .selectFrom('profiles')
    .select(['is_private', selectFollowState(followerId)])
    .where('id', '=', followeeId)
    .where(isProfileVisible(followerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
  if (followee.follow_state !== 'none') {
    return { state: followee.follow_state, isNew: false };
  }

  const state = followee.is_private ? 'pending' : 'active';
  await transaction
    .insertInto('follows')
    .values({ follower_id: followerId, followee_id: followeeId, state })
    .execute();
  await transaction
    .insertInto('activities')
    .values({ actor_id: followerId, followee_id: followeeId })
    .execute();
  return { state, isNew: true };
};

/** Follows a public account or requests a private one. Repeating it changes nothing. */
export const followUser = async (
  context: AppContext,
  followerId: string,
  followeeId: string,
): Promise<Follow> => {
  if (followerId === followeeId) {
    throw createValidationError({ userId: 'must not be your own id' });
  }
  const { state, isNew } = await runPairTransaction(
    context.db,
    [followerId, followeeId],
    transaction => insertFollow(transaction, followerId, followeeId),
  );
  if (isNew) {
    await sendNotification(context, {
      type: state === 'pending' ? 'followRequest' : 'follower',
      actorId: followerId,
      recipientId: followeeId,
    });
  }
  return { state };
};

/** Approves a request. It throws `not_found` if the request was withdrawn. */
export const acceptFollowRequest = async (
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> => {
  await db
    .updateTable('follows')
    .set({ state: 'active' })
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .returning('state')
    .executeTakeFirstOrThrow(() => createNotFoundError('Follow request'));
};

/** Deletes a follow or a request, if there is one. Either of its two users may do so. */
export const deleteFollow = async (
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> => {
  await db
    .deleteFrom('follows')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .execute();
};
