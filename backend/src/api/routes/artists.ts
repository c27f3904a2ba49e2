import { albumSchema } from '@fullspin/contract/albums';
import { artistDetailsSchema } from '@fullspin/contract/artists';
import { catalogueIdParamsSchema } from '@fullspin/contract/ids';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import { getArtistDetails } from '../../services/artists/artistDetails';
import { listArtistAlbums } from '../../services/artists/discography';
import type { RouteRegistrar } from '../types';

export const registerArtistRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/catalogue/artists/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Get an artist with my stars for their albums',
        params: catalogueIdParamsSchema,
        response: { 200: artistDetailsSchema },
      },
    },
    ({ viewerId, params }) => getArtistDetails(db, viewerId, params.id),
  );

  server.get(
    '/catalogue/artists/:id/albums',
    {
      config: { access: 'optional' },
      schema: {
        summary: "List an artist's albums by release date",
        params: catalogueIdParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(albumSchema) },
      },
    },
    ({ viewerId, params, query }) =>
      listArtistAlbums(db, viewerId, params.id, query),
  );
};
