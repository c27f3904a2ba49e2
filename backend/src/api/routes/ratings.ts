import { albumIdParamsSchema } from '@fullspin/contract/ids';
import { ratingSchema, setRatingSchema } from '@fullspin/contract/ratings';

import {
  deleteRating,
  setDirectRating,
} from '../../services/ratings/directRatings';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerRatingRoutes: RouteRegistrar = (server, { db }) => {
  server.put(
    '/ratings/:albumId',
    {
      schema: {
        summary: 'Rate an album without a log',
        params: albumIdParamsSchema,
        body: setRatingSchema,
        response: { 200: ratingSchema },
      },
    },
    ({ caller, params, body }) =>
      setDirectRating(db, caller.userId, params.albumId, body.stars),
  );

  server.delete(
    '/ratings/:albumId',
    {
      schema: {
        summary: 'Remove my rating',
        params: albumIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteRating(db, caller.userId, params.albumId);
      reply.code(204);
    },
  );
};
