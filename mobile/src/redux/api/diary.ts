import type { DiarySummary } from '@fullspin/contract/diary';
import type { DiaryStats } from '@fullspin/contract/diaryStats';
import type { Genre } from '@fullspin/contract/genres';
import { LIMITS } from '@fullspin/contract/limits';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import type {
  RatedAlbum,
  RatingSort,
  RatingsSummary,
} from '@fullspin/contract/ratedAlbums';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';

import { getPendingAlbumIds } from '../outbox/localWrites';
import type { OutboxState } from '../outbox/outboxSlice';
import type { RequestResult } from '../sendRequest';
import { baseApi, type BaseQuery, type TagType } from './baseApi';
import { fetchAllPages } from './fetchAllPages';
import {
  type Cursor,
  definePagedQuery,
  type PagedQuery,
} from './definePagedQuery';

const PAGE_SIZE = 60;

/** The list is stored as one value, of about 1 MB at this count. */
const MAX_OFFLINE_RATING_COUNT = 5000;

export interface ListenFilter {
  year: number | null;
  /** Empty for no search. */
  q: string;
}

export const NO_LISTEN_FILTER: ListenFilter = { year: null, q: '' };

export interface RatingFilter {
  sort: RatingSort;
  stars: number | null;
  genre: Genre | null;
  decade: number | null;
}

export const INITIAL_RATING_FILTER: RatingFilter = {
  sort: 'lastRated',
  stars: null,
  genre: null,
  decade: null,
};

interface LongListDefinition extends PagedQuery<object> {
  keepUnusedDataFor: number;
  providesTags(result?: { pages: unknown[] }): TagType[];
}

/**
 * A refetch reloads every loaded page. So once the list has a second page it ignores
 * `syncTag`, and synced writes reach it through its projection alone.
 */
const defineLongList = (url: string, syncTag: TagType): LongListDefinition => ({
  ...definePagedQuery(filter => ({
    url,
    params: { ...filter, limit: PAGE_SIZE },
  })),
  keepUnusedDataFor: 0,
  providesTags: result =>
    result && result.pages.length > 1 ? ['Diary'] : ['Diary', syncTag],
});

/**
 * Returns the `queryFn` of a summary. The server may already count a pending write whose
 * response was lost, so the request asks what it counts for the albums of pending writes.
 */
const createSummaryQuery =
  <Summary>(url: string) =>
  async (
    _arg: void,
    { getState }: BaseQueryApi,
    _options: unknown,
    baseQuery: (config: AxiosRequestConfig) => ReturnType<BaseQuery>,
  ): Promise<RequestResult<Summary>> => {
    const { outbox } = getState() as { outbox: OutboxState };
    const albumIds = getPendingAlbumIds(outbox).slice(0, LIMITS.pageMaxSize);
    const params = albumIds.length > 0 ? { albumIds: albumIds.join(',') } : {};
    return (await baseQuery({ url, params })) as RequestResult<Summary>;
  };

export const diaryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDiary: build.infiniteQuery<Page<Log>, ListenFilter, Cursor>({
      ...defineLongList('/diary', 'Logs'),
      extraOptions: { offlineCache: 'pinned' },
    }),
    searchDiary: build.infiniteQuery<Page<Log>, ListenFilter, Cursor>({
      ...defineLongList('/diary', 'Logs'),
      extraOptions: { offlineCache: 'none' },
    }),
    getDiarySummary: build.query<DiarySummary, void>({
      queryFn: createSummaryQuery<DiarySummary>('/diary/summary'),
      providesTags: ['Logs'],
      extraOptions: { offlineCache: 'pinned' },
    }),
    getDiaryStats: build.query<DiaryStats, number | null>({
      query: year => ({ url: '/diary/stats', params: { year } }),
      providesTags: ['Logs', 'Ratings'],
    }),
    getRatings: build.infiniteQuery<Page<RatedAlbum>, RatingFilter, Cursor>(
      defineLongList('/ratings', 'Ratings'),
    ),
    /** Read from the offline cache only, by offline search and for the user's own stars. */
    getOfflineRatings: build.query<RatedAlbum[], void>({
      queryFn: async (_arg, _api, options, baseQuery) => ({
        ...(await fetchAllPages<RatedAlbum>(
          baseQuery,
          '/ratings',
          MAX_OFFLINE_RATING_COUNT,
        )),
        meta: options,
      }),
      extraOptions: { offlineCache: 'pinned' },
      keepUnusedDataFor: 0,
    }),
    getRatingsSummary: build.query<RatingsSummary, void>({
      queryFn: createSummaryQuery<RatingsSummary>('/ratings/summary'),
      providesTags: ['Ratings'],
    }),
  }),
});
