import { albumDetailsSchema } from '@fullspin/contract/albumDetails';
import { catalogueIdParamsSchema } from '@fullspin/contract/ids';
import { logSchema } from '@fullspin/contract/logs';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';
import {
  albumReviewSchema,
  albumReviewsQuerySchema,
} from '@fullspin/contract/reviews';

import { getAlbumDetails } from '../../services/albums/albumDetails';
import { listOwnAlbumLogs } from '../../services/logs/logQueries';
import { listAlbumReviews } from '../../services/reviews/albumReviews';
import type { RouteRegistrar } from '../types';

export const registerAlbumRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/catalogue/albums/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Get an album with its rating totals',
        params: catalogueIdParamsSchema,
        response: { 200: albumDetailsSchema },
      },
    },
    ({ viewerId, params }) => getAlbumDetails(db, viewerId, params.id),
  );

  server.get(
    '/catalogue/albums/:id/reviews',
    {
      config: { access: 'optional' },
      schema: {
        summary: "List an album's reviews",
        params: catalogueIdParamsSchema,
        querystring: albumReviewsQuerySchema,
        response: { 200: createPageSchema(albumReviewSchema) },
      },
    },
    ({ viewerId, params, query }) =>
      listAlbumReviews(db, viewerId, params.id, query),
  );

  server.get(
    '/catalogue/albums/:id/logs',
    {
      schema: {
        summary: 'List my logs of an album',
        params: catalogueIdParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(logSchema) },
      },
    },
    ({ caller, params, query }) =>
      listOwnAlbumLogs(db, caller.userId, params.id, query),
  );
};
