import { targetUserSchema } from '@fullspin/contract/follows';
import { userIdParamsSchema } from '@fullspin/contract/ids';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';
import { userSchema } from '@fullspin/contract/profiles';

import {
  blockUser,
  listBlockedUsers,
  unblockUser,
} from '../../services/follows/blocks';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerBlockRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/blocks',
    {
      schema: {
        summary: 'List the users I have blocked',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(userSchema) },
      },
    },
    ({ caller, query }) => listBlockedUsers(db, caller.userId, query),
  );

  server.post(
    '/blocks',
    {
      config: { allowSuspended: true },
      schema: {
        summary: 'Block a user',
        body: targetUserSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, body }, reply) => {
      await blockUser(db, caller.userId, body.userId);
      reply.code(204);
    },
  );

  server.delete(
    '/blocks/:userId',
    {
      schema: {
        summary: 'Unblock a user',
        params: userIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await unblockUser(db, caller.userId, params.userId);
      reply.code(204);
    },
  );
};
