import type { Message, Thread, UnreadCount } from '@fullspin/contract/chat';
import type { Page } from '@fullspin/contract/pages';

import { baseApi, CURSOR_PAGINATION } from './baseApi';

const MESSAGE_PAGE_SIZE = 50;

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getThreads: build.infiniteQuery<Page<Thread>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({
        url: '/threads',
        params: { cursor },
      }),
      providesTags: ['Threads'],
    }),
    getUnreadCount: build.query<UnreadCount, void>({
      query: () => ({ url: '/threads/unread' }),
      providesTags: ['Threads'],
    }),
    getThread: build.query<Thread, string>({
      query: threadId => ({ url: `/threads/${threadId}` }),
      providesTags: ['Threads'],
    }),
    getMessages: build.infiniteQuery<Page<Message>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: threadId, pageParam: cursor }) => ({
        url: `/threads/${threadId}/messages`,
        params: { cursor, limit: MESSAGE_PAGE_SIZE },
      }),
      providesTags: (_data, _error, id) => [{ type: 'Messages', id }],
    }),
    openThread: build.mutation<Thread, string>({
      query: userId => ({ method: 'POST', url: '/threads', data: { userId } }),
    }),
  }),
});

export const { useOpenThreadMutation } = chatApi;
