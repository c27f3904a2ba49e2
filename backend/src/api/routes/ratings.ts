import {
  albumIdParamsSchema,
  albumIdsQuerySchema,
} from '@fullspin/contract/ids';
import { createPageSchema } from '@fullspin/contract/pages';
import {
  ratedAlbumSchema,
  ratingsQuerySchema,
  ratingsSummarySchema,
} from '@fullspin/contract/ratedAlbums';
import { ratingSchema, setRatingSchema } from '@fullspin/contract/ratings';

import {
  deleteRating,
  setDirectRating,
} from '../../services/ratings/directRatings';
import {
  getRatingsSummary,
  listRatedAlbums,
} from '../../services/ratings/ratedAlbums';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerRatingRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/ratings',
    {
      schema: {
        summary: 'List the albums that I have rated',
        querystring: ratingsQuerySchema,
        response: { 200: createPageSchema(ratedAlbumSchema) },
      },
    },
    ({ caller, query }) => listRatedAlbums(db, caller.userId, query),
  );

  server.get(
    '/ratings/summary',
    {
      schema: {
        summary: 'Count my ratings by stars, genre and decade',
        querystring: albumIdsQuerySchema,
        response: { 200: ratingsSummarySchema },
      },
    },
    ({ caller, query }) => getRatingsSummary(db, caller.userId, query.albumIds),
  );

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
