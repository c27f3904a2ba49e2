import type { Page, PageQuery } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';

import { buildPage } from '../../core/cursors';
import { createNotFoundError, createValidationError } from '../../core/errors';
import type { Database } from '../../db/database';
import { runPairTransaction } from '../../db/pairTransaction';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';
import { isProfileVisible } from '../visibility';
import { deleteFollow } from './followEdits';
import { isAfterUserCursor } from './userCursor';

/**
 * Blocks `blockedId` and removes the follows in both directions. A user who is
 * already blocked may block back, so that the other side cannot lift the block alone.
 */
export const blockUser = async (
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> => {
  if (blockerId === blockedId) {
    throw createValidationError({ userId: 'must not be your own id' });
  }
  await runPairTransaction(db, [blockerId, blockedId], async transaction => {
    await transaction
      .selectFrom('profiles')
      .select('id')
      .where('id', '=', blockedId)
      .where(isProfileVisible(null))
      .executeTakeFirstOrThrow(() => createNotFoundError('User'));
    await transaction
      .insertInto('blocks')
      .values({ blocker_id: blockerId, blocked_id: blockedId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await deleteFollow(transaction, blockerId, blockedId);
    await deleteFollow(transaction, blockedId, blockerId);
  });
};

export const unblockUser = async (
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> => {
  await db
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
};

/** Pages the users whom `blockerId` blocked, showing only what a guest may see of them. */
export const listBlockedUsers = async (
  db: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<User>> => {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocked_id')
    .select([...USER_COLUMNS, 'blocks.created_at'])
    .where('blocker_id', '=', blockerId)
    .where(isProfileVisible(null))
    .where(isAfterUserCursor(cursor, 'blocks.created_at', 'blocked_id'))
    .orderBy('blocks.created_at', 'desc')
    .orderBy('blocked_id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, mapUserRow, row => [
    row.created_at,
    row.user_id,
  ]);
};
