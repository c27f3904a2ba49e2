import {
  type List,
  LIST_PATHS,
  type ListSummary,
  type ListType,
  type SaveRankingInput,
  type SaveTierListInput,
} from '@fullspin/contract/lists';
import type { Page } from '@fullspin/contract/pages';

import type { AppDispatch } from '../types';
import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';
import { getUserUrl } from './users';

export type SaveListInput = SaveTierListInput | SaveRankingInput;

const SUMMARIES_TAG = { type: 'Lists', id: 'summaries' } as const;

type ListKey = Pick<List, 'type' | 'id'>;

const getListUrl = ({ type, id }: ListKey): string =>
  `${LIST_PATHS[type]}/${encodeURIComponent(id)}`;

export const listsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUserLists: build.infiniteQuery<
      Page<ListSummary>,
      { userId: string; type: ListType },
      Cursor
    >({
      ...definePagedQuery(({ userId, type }) => ({
        url: `${getUserUrl(userId)}${LIST_PATHS[type]}`,
      })),
      providesTags: [SUMMARIES_TAG],
    }),
    getList: build.query<List, ListKey>({
      query: key => ({ url: getListUrl(key) }),
      providesTags: ['Lists'],
    }),
    saveList: build.mutation<List, SaveListInput>({
      query: data => ({
        method: 'POST',
        url: 'tiers' in data ? LIST_PATHS.tierlist : LIST_PATHS.ranking,
        data,
      }),
      onQueryStarted: (_input, lifecycle) => cacheSavedList(lifecycle),
      invalidatesTags: ['Lists'],
    }),
    setListState: build.mutation<List, ListKey & Pick<List, 'state'>>({
      query: ({ state, ...key }) => ({
        method: 'PATCH',
        url: getListUrl(key),
        data: { state },
      }),
      onQueryStarted: (_input, lifecycle) => cacheSavedList(lifecycle),
      invalidatesTags: ['Lists'],
    }),
    deleteList: build.mutation<void, ListKey>({
      query: key => ({ method: 'DELETE', url: getListUrl(key) }),
      invalidatesTags: [SUMMARIES_TAG],
    }),
  }),
});

/** Shows a saved list before its refetch, so that the editor never reopens on the previous version. */
const cacheSavedList = ({
  dispatch,
  queryFulfilled,
}: {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: List }>;
}): Promise<void> =>
  queryFulfilled.then(
    ({ data }) => {
      const key = { type: data.type, id: data.id };
      dispatch(listsApi.util.updateQueryData('getList', key, () => data));
    },
    // The caller of the mutation shows the error.
    () => {},
  );

export const {
  useSaveListMutation,
  useSetListStateMutation,
  useDeleteListMutation,
} = listsApi;
