import type { Page } from '@fullspin/contract/pages';
import type {
  AlbumReview,
  AlbumReviewsQuery,
} from '@fullspin/contract/reviews';

import { getAlbumUrl } from './albums';
import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

export type ReviewSort = AlbumReviewsQuery['sort'];

export const reviewsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAlbumReviews: build.infiniteQuery<
      Page<AlbumReview>,
      { albumId: string; sort: ReviewSort },
      Cursor
    >({
      ...definePagedQuery(({ albumId, sort }) => ({
        url: `${getAlbumUrl(albumId)}/reviews`,
        params: { sort },
      })),
      providesTags: (_pages, _error, { albumId }) => [
        { type: 'Reviews', id: albumId },
      ],
    }),
  }),
});
