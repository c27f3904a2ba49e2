import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import type { UserProfile } from '@fullspin/contract/users';

import { baseApi, CURSOR_PAGINATION } from './baseApi';

/** A multiple of the column count, so that a page ends on a full row. */
const LOG_GRID_PAGE_SIZE = 30;

export const usersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUser: build.query<UserProfile, string>({
      query: userId => ({ url: `/users/${encodeURIComponent(userId)}` }),
      providesTags: ['User', 'Follows', 'Ratings'],
    }),
    getUserLogs: build.infiniteQuery<Page<Log>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/users/${encodeURIComponent(userId)}/logs`,
        params: { cursor: pageParam, limit: LOG_GRID_PAGE_SIZE },
      }),
      providesTags: ['Logs'],
    }),
  }),
});
