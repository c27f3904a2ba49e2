import type {
  MarkReadInput,
  Message,
  SendMessageInput,
  Thread,
} from '@fullspin/contract/chat';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { sql } from 'kysely';
import { z } from 'zod';

import { buildPage, decodeCursor } from '../../core/cursors';
import { AppError } from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import type { AppContext } from '../context';
import { sendNotification } from '../notifications/sendNotification';
import { publishEvent } from '../realtime';
import { mapMessageRow } from '../rows/messageRow';
import { isNotHidden } from '../visibility';
import { getThread } from './threads';

const messageCursorSchema = z.tuple([z.int32()]);

/** Pages a thread's messages, newest first. */
export const listMessages = async (
  db: Database,
  userId: string,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> => {
  await getThread(db, userId, threadId);
  let query = db
    .selectFrom('messages')
    .selectAll()
    .where('thread_id', '=', threadId)
    .where(isNotHidden(userId, 'messages'))
    .orderBy('sequence_number', 'desc')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, messageCursorSchema);
  if (sortKey) {
    query = query.where('sequence_number', '<', sortKey[0]);
  }
  return buildPage(await query.execute(), limit, mapMessageRow, row => [
    row.sequence_number,
  ]);
};

const createIdConflictError = (): AppError =>
  new AppError('conflict', 'id is already in use');

const findSentMessage = async (
  db: Database,
  userId: string,
  messageId: string,
): Promise<Message | undefined> => {
  const row = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (row && row.sender_id !== userId) {
    throw createIdConflictError();
  }
  return row && mapMessageRow(row);
};

const insertMessage = async (
  transaction: DatabaseTransaction,
  userId: string,
  thread: Thread,
  { id, body }: SendMessageInput,
): Promise<Message> => {
  if (thread.isFrozen) {
    throw new AppError('thread_frozen', 'The thread accepts no new messages');
  }
  // The row lock makes sequence numbers follow the commit order.
  const counters = await transaction
    .updateTable('threads')
    .set({
      message_count: sql`message_count + 1`,
      last_message_at: sql`clock_timestamp()`,
    })
    .where('id', '=', thread.id)
    .returning([
      'message_count as sequence_number',
      'last_message_at as created_at',
    ])
    .$narrowType<{ created_at: string }>()
    .executeTakeFirstOrThrow();
  return mapMessageRow(
    await transaction
      .insertInto('messages')
      .values({
        id,
        body,
        thread_id: thread.id,
        sender_id: userId,
        ...counters,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(createIdConflictError),
  );
};

/** Stores and delivers a message. A repeated `input.id` is acknowledged to the sender only. */
export const sendMessage = async (
  context: AppContext,
  userId: string,
  input: SendMessageInput,
): Promise<Message> => {
  const { message, recipientIds } = await runUserTransaction(
    context.db,
    userId,
    async transaction => {
      const thread = await getThread(transaction, userId, input.threadId);
      const sentMessage = await findSentMessage(transaction, userId, input.id);
      const delivery = sentMessage
        ? { message: sentMessage, recipientIds: [] }
        : {
            message: await insertMessage(transaction, userId, thread, input),
            recipientIds: [thread.user.id],
          };
      await publishEvent(transaction, {
        type: 'frame',
        userIds: [userId, ...delivery.recipientIds],
        frame: { type: 'message.new', message: delivery.message },
      });
      return delivery;
    },
  );
  for (const recipientId of recipientIds) {
    await sendNotification(context, {
      type: 'message',
      actorId: userId,
      recipientId,
      threadId: message.threadId,
    });
  }
  return message;
};

export const markMessagesRead = async (
  db: Database,
  userId: string,
  { threadId, sequenceNumber }: MarkReadInput,
): Promise<void> => {
  const thread = await getThread(db, userId, threadId);
  const { numUpdatedRows } = await db
    .updateTable('messages')
    .set({ read_at: sql`now()` })
    .where('thread_id', '=', threadId)
    .where('sender_id', '<>', userId)
    .where('read_at', 'is', null)
    .where(
      'sequence_number',
      '<=',
      sequenceNumber ?? thread.lastMessage?.sequenceNumber ?? 0,
    )
    .executeTakeFirst();
  if (numUpdatedRows > 0) {
    await publishEvent(db, {
      type: 'frame',
      userIds: thread.isFrozen ? [userId] : [userId, thread.user.id],
      frame: {
        type: 'message.read',
        threadId,
        sequenceNumber,
        readerId: userId,
      },
    });
  }
};
