import {
  discoverQuerySchema,
  recommendationSchema,
} from '@fullspin/contract/discover';
import { albumIdParamsSchema } from '@fullspin/contract/ids';
import { createPageSchema } from '@fullspin/contract/pages';

import { dismissAlbum } from '../../services/discover/dismissals';
import { listRecommendations } from '../../services/discover/recommendations';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerDiscoverRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/discover',
    {
      schema: {
        summary: 'List up to 30 recommended albums',
        querystring: discoverQuerySchema,
        response: { 200: createPageSchema(recommendationSchema) },
      },
    },
    ({ caller, query }) => listRecommendations(db, caller.userId, query),
  );

  server.put(
    '/dismissals/:albumId',
    {
      schema: {
        summary: 'Stop recommending an album',
        params: albumIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await dismissAlbum(db, caller.userId, params.albumId);
      reply.code(204);
    },
  );
};
