import {
  FOLLOW_DIRECTIONS,
  followListUserSchema,
} from '@fullspin/contract/follows';
import { uuidParamsSchema } from '@fullspin/contract/ids';
import { logSchema } from '@fullspin/contract/logs';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';
import { userProfileSchema } from '@fullspin/contract/users';

import { listFollows } from '../../services/follows/followLists';
import {
  getUserProfile,
  listUserLogs,
} from '../../services/profiles/userProfile';
import type { RouteRegistrar } from '../types';

export const registerUserRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/users/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: "Get a user's profile",
        params: uuidParamsSchema,
        response: { 200: userProfileSchema },
      },
    },
    ({ viewerId, params }) => getUserProfile(db, viewerId, params.id),
  );

  server.get(
    '/users/:id/logs',
    {
      config: { access: 'optional' },
      schema: {
        summary: "List a user's logs",
        params: uuidParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(logSchema) },
      },
    },
    ({ viewerId, params, query }) =>
      listUserLogs(db, viewerId, params.id, query),
  );

  for (const direction of FOLLOW_DIRECTIONS) {
    server.get(
      `/users/:id/${direction}`,
      {
        config: { access: 'optional' },
        schema: {
          summary: `Get a user's ${direction} list`,
          params: uuidParamsSchema,
          querystring: pageQuerySchema,
          response: { 200: createPageSchema(followListUserSchema) },
        },
      },
      ({ viewerId, params, query }) =>
        listFollows(db, viewerId, params.id, direction, query),
    );
  }
};
