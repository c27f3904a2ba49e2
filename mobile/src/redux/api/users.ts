import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import type { UserProfile } from '@fullspin/contract/users';

import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

/** A multiple of the column count, so that a page ends on a full row. */
const LOG_GRID_PAGE_SIZE = 30;

export const getUserUrl = (userId: string): string =>
  `/users/${encodeURIComponent(userId)}`;

export const usersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUser: build.query<UserProfile, string>({
      query: userId => ({ url: getUserUrl(userId) }),
      providesTags: ['User', 'Follows', 'Ratings'],
    }),
    getUserLogs: build.infiniteQuery<Page<Log>, string, Cursor>({
      ...definePagedQuery(userId => ({
        url: `${getUserUrl(userId)}/logs`,
        params: { limit: LOG_GRID_PAGE_SIZE },
      })),
      providesTags: ['Logs'],
    }),
  }),
});
