import type { Message, Thread, UnreadCount } from '@fullspin/contract/chat';
import type { Page } from '@fullspin/contract/pages';

import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

const MESSAGE_PAGE_SIZE = 50;

const getThreadUrl = (threadId: string): string =>
  `/threads/${encodeURIComponent(threadId)}`;

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getThreads: build.infiniteQuery<Page<Thread>, void, Cursor>({
      ...definePagedQuery(() => ({ url: '/threads' })),
      providesTags: ['Threads'],
    }),
    getUnreadCount: build.query<UnreadCount, void>({
      query: () => ({ url: '/threads/unread' }),
      providesTags: ['Threads'],
    }),
    getThread: build.query<Thread, string>({
      query: threadId => ({ url: getThreadUrl(threadId) }),
      providesTags: ['Threads'],
    }),
    getMessages: build.infiniteQuery<Page<Message>, string, Cursor>({
      ...definePagedQuery(threadId => ({
        url: `${getThreadUrl(threadId)}/messages`,
        params: { limit: MESSAGE_PAGE_SIZE },
      })),
      providesTags: (_data, _error, id) => [{ type: 'Messages', id }],
    }),
    openThread: build.mutation<Thread, string>({
      query: userId => ({ method: 'POST', url: '/threads', data: { userId } }),
    }),
  }),
});

export const { useOpenThreadMutation } = chatApi;
