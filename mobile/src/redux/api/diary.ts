import type { DiarySummary } from '@fullspin/contract/diary';
import type { DiaryStats } from '@fullspin/contract/diaryStats';
import type { Genre } from '@fullspin/contract/genres';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import type {
  RatedAlbum,
  RatingSort,
  RatingsSummary,
} from '@fullspin/contract/ratedAlbums';
import type { AxiosRequestConfig } from 'axios';

import { baseApi, CURSOR_PAGINATION, type TagType } from './baseApi';

const PAGE_SIZE = 60;

export interface ListenFilter {
  year: number | null;
  /** Empty for no search. */
  q: string;
}

export interface RatingFilter {
  sort: RatingSort;
  stars: number | null;
  genre: Genre | null;
  decade: number | null;
}

interface LongListDefinition {
  infiniteQueryOptions: typeof CURSOR_PAGINATION;
  keepUnusedDataFor: number;
  query(arg: {
    queryArg: object;
    pageParam: string | null;
  }): AxiosRequestConfig;
  providesTags(result?: { pages: unknown[] }): TagType[];
}

/**
 * A refetch reloads every loaded page. So once the list has a second page it ignores
 * `syncTag`, and synced writes reach it through its projection alone.
 */
const defineLongList = (url: string, syncTag: TagType): LongListDefinition => ({
  infiniteQueryOptions: CURSOR_PAGINATION,
  keepUnusedDataFor: 0,
  query: ({ queryArg: filter, pageParam: cursor }) => ({
    url,
    params: { ...filter, cursor, limit: PAGE_SIZE },
  }),
  providesTags: result =>
    result && result.pages.length > 1 ? ['Diary'] : ['Diary', syncTag],
});

export const diaryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDiary: build.infiniteQuery<Page<Log>, ListenFilter, string | null>({
      ...defineLongList('/diary', 'Logs'),
      extraOptions: { offlineCache: 'pinned' },
    }),
    searchDiary: build.infiniteQuery<Page<Log>, ListenFilter, string | null>({
      ...defineLongList('/diary', 'Logs'),
      extraOptions: { offlineCache: 'none' },
    }),
    getDiarySummary: build.query<DiarySummary, void>({
      query: () => ({ url: '/diary/summary' }),
      providesTags: ['Logs'],
      extraOptions: { offlineCache: 'pinned' },
    }),
    getDiaryStats: build.query<DiaryStats, number | null>({
      query: year => ({ url: '/diary/stats', params: { year } }),
      providesTags: ['Logs', 'Ratings'],
    }),
    getRatings: build.infiniteQuery<
      Page<RatedAlbum>,
      RatingFilter,
      string | null
    >(defineLongList('/ratings', 'Ratings')),
    getRatingsSummary: build.query<RatingsSummary, void>({
      query: () => ({ url: '/ratings/summary' }),
      providesTags: ['Ratings'],
    }),
  }),
});
