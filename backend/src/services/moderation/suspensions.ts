import type { Page, PageQuery } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';
import { sql } from 'kysely';
import { z } from 'zod';

import { buildPage, cursorTextSchema, decodeCursor } from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import { publishEvent } from '../realtime';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';

const cursorSchema = z.tuple([cursorTextSchema]);

/** Makes an active account read-only and closes its sockets. A pending deletion is left as it is. */
export const suspendUser = async (
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> => {
  await transaction
    .updateTable('profiles')
    .set({ status: 'suspended' })
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .execute();
  await publishEvent(transaction, { type: 'disconnect', userId });
};

/** Closes the user's sockets, because an open app reloads its status when it reconnects. */
export const endSuspension = (db: Database, userId: string): Promise<void> =>
  db.transaction().execute(async transaction => {
    await transaction
      .updateTable('profiles')
      .set({ status: 'active' })
      .where('id', '=', userId)
      .where('status', '=', 'suspended')
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('Suspension'));
    await publishEvent(transaction, { type: 'disconnect', userId });
  });

export const listSuspendedUsers = async (
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<User>> => {
  const [previousHandle] = decodeCursor(cursor, cursorSchema) ?? [''];
  const rows = await db
    .selectFrom('profiles')
    .select(USER_COLUMNS)
    // A literal lets a generic plan use the partial index.
    .where('status', '=', sql.lit('suspended'))
    .where('handle', '>', previousHandle)
    .orderBy('handle')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, mapUserRow, row => [row.handle]);
};
