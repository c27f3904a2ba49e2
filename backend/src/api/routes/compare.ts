import {
  comparisonSchema,
  followedRatingSchema,
} from '@fullspin/contract/compare';
import {
  catalogueIdParamsSchema,
  userIdParamsSchema,
} from '@fullspin/contract/ids';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import { compareRatings } from '../../services/compare/comparison';
import { listFollowedRatings } from '../../services/compare/followedRatings';
import type { RouteRegistrar } from '../types';

export const registerCompareRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/compare/:userId',
    {
      schema: {
        summary: "Compare my ratings with another user's",
        params: userIdParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: comparisonSchema },
      },
    },
    ({ caller, params, query }) =>
      compareRatings(db, caller.userId, params.userId, query),
  );

  server.get(
    '/catalogue/albums/:id/followed-ratings',
    {
      schema: {
        summary: 'List the ratings of an album by the users I follow',
        params: catalogueIdParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(followedRatingSchema) },
      },
    },
    ({ caller, params, query }) =>
      listFollowedRatings(db, caller.userId, params.id, query),
  );
};
