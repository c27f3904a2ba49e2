import { albumSchema } from '@fullspin/contract/albums';
import {
  addAlbumSchema,
  albumResultSchema,
  artistResultSchema,
  searchQuerySchema,
} from '@fullspin/contract/catalogue';
import { createPageSchema } from '@fullspin/contract/pages';
import { userSchema } from '@fullspin/contract/profiles';
import { z } from 'zod';

import { addMemberAlbum } from '../../services/catalogue/memberAlbums';
import { searchAlbums } from '../../services/search/albumSearch';
import { searchArtists } from '../../services/search/artistSearch';
import { searchUsers } from '../../services/search/userSearch';
import type { RouteRegistrar } from '../types';

const SEARCH_BY_TYPE = {
  album: searchAlbums,
  artist: searchArtists,
  user: searchUsers,
};

export const registerCatalogueRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/catalogue/search',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Search albums, artists or users',
        querystring: searchQuerySchema,
        response: {
          200: createPageSchema(
            z.union([albumResultSchema, artistResultSchema, userSchema]),
          ),
        },
      },
    },
    ({ viewerId, query }) => SEARCH_BY_TYPE[query.type](db, viewerId, query),
  );

  server.post(
    '/catalogue/albums',
    {
      schema: {
        summary: 'Add an album that the catalogue lacks',
        body: addAlbumSchema,
        response: { 200: albumSchema },
      },
    },
    ({ caller, body }) => addMemberAlbum(db, caller.userId, body),
  );
};
