import type { ListenLaterItem } from '@fullspin/contract/listenLater';

import { baseApi } from './baseApi';
import { fetchAllPages } from './fetchAllPages';

export const { getListenLater } = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Loads every page, because bookmarks, search, sorting and filters run on the device. */
    getListenLater: build.query<ListenLaterItem[], void>({
      queryFn: async (_arg, _api, options, baseQuery) => ({
        ...(await fetchAllPages<ListenLaterItem>(baseQuery, '/listen-later')),
        meta: options,
      }),
      extraOptions: { offlineCache: 'pinned' },
      providesTags: ['ListenLater'],
    }),
  }),
}).endpoints;
