import {
  type List,
  LIST_PATHS,
  type ListSummary,
  type ListType,
  type Ranking,
  type SaveRankingInput,
  type SaveTierListInput,
  type TierList,
} from '@fullspin/contract/lists';
import type { Page } from '@fullspin/contract/pages';

import { baseApi, CURSOR_PAGINATION } from './baseApi';

export type SaveListArg =
  | ({ type: 'tierlist' } & SaveTierListInput)
  | ({ type: 'ranking' } & SaveRankingInput);

const SUMMARIES_TAG = { type: 'Lists', id: 'summaries' } as const;

export const listsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUserLists: build.infiniteQuery<
      Page<ListSummary>,
      { userId: string; type: ListType },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { userId, type }, pageParam }) => ({
        url: `/users/${encodeURIComponent(userId)}${LIST_PATHS[type]}`,
        params: { cursor: pageParam },
      }),
      providesTags: [SUMMARIES_TAG],
    }),
    getTierList: build.query<TierList, string>({
      query: id => ({
        url: `${LIST_PATHS.tierlist}/${encodeURIComponent(id)}`,
      }),
      providesTags: ['Lists'],
    }),
    getRanking: build.query<Ranking, string>({
      query: id => ({ url: `${LIST_PATHS.ranking}/${encodeURIComponent(id)}` }),
      providesTags: ['Lists'],
    }),
    saveList: build.mutation<List, SaveListArg>({
      query: ({ type, ...data }) => ({
        method: 'POST',
        url: LIST_PATHS[type],
        data,
      }),
      invalidatesTags: ['Lists'],
    }),
    setListState: build.mutation<List, Pick<List, 'type' | 'id' | 'state'>>({
      query: ({ type, id, state }) => ({
        method: 'PATCH',
        url: `${LIST_PATHS[type]}/${id}`,
        data: { state },
      }),
      invalidatesTags: ['Lists'],
    }),
    deleteList: build.mutation<void, Pick<List, 'type' | 'id'>>({
      query: ({ type, id }) => ({
        method: 'DELETE',
        url: `${LIST_PATHS[type]}/${id}`,
      }),
      invalidatesTags: [SUMMARIES_TAG],
    }),
  }),
});

export const {
  useSaveListMutation,
  useSetListStateMutation,
  useDeleteListMutation,
} = listsApi;
