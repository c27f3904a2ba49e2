import {
  followListUserSchema,
  followSchema,
  targetUserSchema,
} from '@fullspin/contract/follows';
import { userIdParamsSchema } from '@fullspin/contract/ids';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import {
  acceptFollowRequest,
  deleteFollow,
  followUser,
} from '../../services/follows/followEdits';
import { listFollowRequests } from '../../services/follows/followLists';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerFollowRoutes: RouteRegistrar = (server, context) => {
  const { db } = context;

  server.post(
    '/follows',
    {
      schema: {
        summary: 'Follow a user, or request to follow a private one',
        body: targetUserSchema,
        response: { 200: followSchema },
      },
    },
    ({ caller, body }) => followUser(context, caller.userId, body.userId),
  );

  server.delete(
    '/follows/:userId',
    {
      schema: {
        summary: 'Unfollow a user, or withdraw my request',
        params: userIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteFollow(db, caller.userId, params.userId);
      reply.code(204);
    },
  );

  server.delete(
    '/followers/:userId',
    {
      schema: {
        summary: 'Remove a follower, or decline their request',
        params: userIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteFollow(db, params.userId, caller.userId);
      reply.code(204);
    },
  );

  server.get(
    '/follow-requests',
    {
      schema: {
        summary: 'List the requests to follow me',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(followListUserSchema) },
      },
    },
    ({ caller, query }) => listFollowRequests(db, caller.userId, query),
  );

  server.post(
    '/follow-requests/:userId/accept',
    {
      schema: {
        summary: 'Accept a request to follow me',
        params: userIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await acceptFollowRequest(db, params.userId, caller.userId);
      reply.code(204);
    },
  );
};
