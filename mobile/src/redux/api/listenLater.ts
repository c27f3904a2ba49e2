import type { ListenLaterItem } from '@fullspin/contract/listenLater';

import { baseApi, getQueryKey } from './baseApi';
import { fetchAllPages } from './fetchAllPages';

export const { getListenLater } = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Loads every page, because bookmarks, search, sorting and filters run on the device. */
    getListenLater: build.query<ListenLaterItem[], void>({
      queryFn: (_arg, _api, _options, baseQuery) =>
        fetchAllPages<ListenLaterItem>(baseQuery, '/listen-later'),
      providesTags: ['ListenLater'],
    }),
  }),
}).endpoints;

export const LISTEN_LATER_QUERY_KEY = getQueryKey(
  getListenLater.name,
  undefined,
);
