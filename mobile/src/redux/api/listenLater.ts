import { LIMITS } from '@fullspin/contract/limits';
import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import type { Page } from '@fullspin/contract/pages';

import { baseApi } from './baseApi';

export const listenLaterApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Loads every page, because bookmarks, search, sorting and filters run on the device. */
    getListenLater: build.query<ListenLaterItem[], void>({
      queryFn: async (_arg, _api, options, baseQuery) => {
        const items: ListenLaterItem[] = [];
        let cursor: string | null = null;
        do {
          const { data, error } = await baseQuery({
            url: '/listen-later',
            params: { cursor, limit: LIMITS.pageMaxSize },
          });
          if (error) {
            return { error };
          }
          const page = data as Page<ListenLaterItem>;
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: items, meta: options };
      },
      extraOptions: { offlineCache: 'pinned' },
      providesTags: ['ListenLater'],
    }),
  }),
});

export const { getListenLater } = listenLaterApi.endpoints;
