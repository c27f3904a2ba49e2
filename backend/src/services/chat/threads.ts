import type { Thread, UnreadCount } from '@fullspin/contract/chat';
import { uuidSchema } from '@fullspin/contract/ids';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { type Nullable, type Selectable, sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorTimestampSchema,
  decodeCursor,
} from '../../core/cursors';
import { AppError, createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { mapMessageRow } from '../rows/messageRow';
import { mapUserRow, USER_COLUMNS, type UserRow } from '../rows/userRow';
import { isBlocked, isNotHidden, isProfileVisible } from '../visibility';

const threadCursorSchema = z.tuple([cursorTimestampSchema, uuidSchema]);

type MessageRow = Selectable<Tables['messages']>;
type ThreadRow = UserRow &
  Nullable<MessageRow> & {
    own_thread_id: string;
    unread_count: number;
    is_frozen: boolean;
  };

/** Selects the user's threads, with the other member as `profiles`. A block leaves a thread readable. */
const selectOwnThreads = (db: Database, userId: string) =>
  db
    .selectFrom('threads')
    .innerJoin('profiles', join =>
      join.on(
        'profiles.id',
        '=',
        sql<string>`case when first_user_id = ${userId} then second_user_id else first_user_id end`,
      ),
    )
    .where(eb => eb.or({ first_user_id: userId, second_user_id: userId }))
    .where('profiles.status', '<>', 'deleting');

const countUnreadMessages = (userId: string) => sql<number>`(
  select count(*)::int from messages
  where thread_id = threads.id and read_at is null and sender_id <> ${userId} and ${isNotHidden(userId, 'messages')}
)`;

const selectThreadRows = (db: Database, userId: string) =>
  selectOwnThreads(db, userId)
    .leftJoinLateral(
      eb =>
        eb
          .selectFrom('messages')
          .selectAll('messages')
          .whereRef('thread_id', '=', 'threads.id')
          .where(isNotHidden(userId, 'messages'))
          .orderBy('sequence_number', 'desc')
          .limit(sql.lit(1))
          .as('last_message'),
      join => join.onTrue(),
    )
    .selectAll('last_message')
    .select([
      ...USER_COLUMNS,
      'threads.id as own_thread_id',
      'threads.last_message_at',
      countUnreadMessages(userId).as('unread_count'),
      isBlocked(userId, 'profiles.id').as('is_frozen'),
    ]);

const hasMessage = (row: ThreadRow): row is ThreadRow & MessageRow =>
  row.id !== null;

const mapThreadRow = (row: ThreadRow): Thread => ({
  id: row.own_thread_id,
  user: mapUserRow(row),
  lastMessage: hasMessage(row) ? mapMessageRow(row) : null,
  unreadCount: row.unread_count,
  isFrozen: row.is_frozen,
});

/** Throws `not_found` unless `userId` is a member of the thread. */
export const getThread = async (
  db: Database,
  userId: string,
  threadId: string,
): Promise<Thread> =>
  mapThreadRow(
    await selectThreadRows(db, userId)
      .where('threads.id', '=', threadId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Thread')),
  );

/** Pages the threads that have a message, most recent first. */
export const listThreads = async (
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Thread>> => {
  let query = selectThreadRows(db, userId)
    .where('last_message_at', 'is not', null)
    .orderBy('last_message_at', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, threadCursorSchema);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(last_message_at, threads.id) < (${sql.join(sortKey)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => mapThreadRow(row),
    row => [row.last_message_at, row.own_thread_id],
  );
};

export const getUnreadCount = (
  db: Database,
  userId: string,
): Promise<UnreadCount> =>
  selectOwnThreads(db, userId)
    .select(
      sql<number>`coalesce(sum(${countUnreadMessages(userId)}), 0)::int`.as(
        'unreadCount',
      ),
    )
    .executeTakeFirstOrThrow();

/** Returns the pair's thread. Creating one requires an active follow in either direction. */
export const findOrCreateThread = async (
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<Thread> => {
  await db
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', otherUserId)
    .where(isProfileVisible(userId))
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
  await sql`
    insert into threads (first_user_id, second_user_id)
    select least(follower_id, followee_id), greatest(follower_id, followee_id)
    from follows
    where state = 'active'
      and (follower_id, followee_id) in ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))
    on conflict do nothing
  `.execute(db);
  return mapThreadRow(
    await selectThreadRows(db, userId)
      .where('profiles.id', '=', otherUserId)
      .executeTakeFirstOrThrow(
        () =>
          new AppError(
            'follow_required',
            'A new thread requires an active follow between the caller and userId',
          ),
      ),
  );
};
