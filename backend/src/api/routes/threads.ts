import {
  createThreadSchema,
  messageSchema,
  threadSchema,
  unreadCountSchema,
} from '@fullspin/contract/chat';
import { uuidParamsSchema } from '@fullspin/contract/ids';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import { listMessages } from '../../services/chat/messages';
import {
  findOrCreateThread,
  getThread,
  getUnreadCount,
  listThreads,
} from '../../services/chat/threads';
import type { RouteRegistrar } from '../types';

export const registerThreadRoutes: RouteRegistrar = (server, { db }) => {
  server.post(
    '/threads',
    {
      schema: {
        summary: 'Find or create my thread with a member',
        body: createThreadSchema,
        response: { 200: threadSchema },
      },
    },
    ({ caller, body }) => findOrCreateThread(db, caller.userId, body.userId),
  );

  server.get(
    '/threads',
    {
      schema: {
        summary: 'List my threads',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(threadSchema) },
      },
    },
    ({ caller, query }) => listThreads(db, caller.userId, query),
  );

  server.get(
    '/threads/unread',
    {
      schema: {
        summary: 'Count my unread messages',
        response: { 200: unreadCountSchema },
      },
    },
    ({ caller }) => getUnreadCount(db, caller.userId),
  );

  server.get(
    '/threads/:id',
    {
      schema: {
        summary: 'Get a thread',
        params: uuidParamsSchema,
        response: { 200: threadSchema },
      },
    },
    ({ caller, params }) => getThread(db, caller.userId, params.id),
  );

  server.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: "List a thread's messages, newest first",
        params: uuidParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(messageSchema) },
      },
    },
    ({ caller, params, query }) =>
      listMessages(db, caller.userId, params.id, query),
  );
};
