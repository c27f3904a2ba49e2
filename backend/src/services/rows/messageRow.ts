import type { Message } from '@fullspin/contract/chat';
import type { Selectable } from 'kysely';

import type { Tables } from '../../db/tables';

export const mapMessageRow = (
  row: Selectable<Tables['messages']>,
): Message => ({
  id: row.id,
  threadId: row.thread_id,
  sequenceNumber: row.sequence_number,
  senderId: row.sender_id,
  body: row.body,
  visibility: row.visibility,
  createdAt: row.created_at,
  readAt: row.read_at,
});
