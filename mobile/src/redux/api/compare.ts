import type { Comparison, FollowedRating } from '@fullspin/contract/compare';
import type { Page } from '@fullspin/contract/pages';

import { getAlbumUrl } from './albums';
import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

export const compareApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getComparison: build.infiniteQuery<Comparison, string, Cursor>({
      ...definePagedQuery(userId => ({
        url: `/compare/${encodeURIComponent(userId)}`,
      })),
      providesTags: ['Ratings', 'Follows'],
    }),
    getFollowedRatings: build.infiniteQuery<
      Page<FollowedRating>,
      string,
      Cursor
    >({
      ...definePagedQuery(albumId => ({
        url: `${getAlbumUrl(albumId)}/followed-ratings`,
      })),
      providesTags: ['Follows'],
    }),
  }),
});
