import { albumIdParamsSchema } from '@fullspin/contract/ids';
import {
  listenLaterItemSchema,
  saveListenLaterSchema,
} from '@fullspin/contract/listenLater';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import {
  listListenLaterItems,
  removeListenLaterItem,
  saveListenLaterItem,
} from '../../services/listenLater';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerListenLaterRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/listen-later',
    {
      schema: {
        summary: 'List my Listen Later albums, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(listenLaterItemSchema) },
      },
    },
    ({ caller, query }) => listListenLaterItems(db, caller.userId, query),
  );

  server.put(
    '/listen-later/:albumId',
    {
      schema: {
        summary: 'Save an album to Listen Later, or change its note',
        params: albumIdParamsSchema,
        body: saveListenLaterSchema.nullish(),
        response: { 200: listenLaterItemSchema },
      },
    },
    ({ caller, params, body }) =>
      saveListenLaterItem(db, caller.userId, params.albumId, body ?? {}),
  );

  server.delete(
    '/listen-later/:albumId',
    {
      schema: {
        summary: 'Remove an album from Listen Later',
        params: albumIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await removeListenLaterItem(db, caller.userId, params.albumId);
      reply.code(204);
    },
  );
};
