import { getQueryKey } from './api/baseApi';
import { diaryApi, INITIAL_RATING_FILTER, NO_LISTEN_FILTER } from './api/diary';
import type { AppThunk, RootState } from './types';

const PREFETCH_INTERVAL_MS = 24 * 60 * 60 * 1000;

const {
  getDiary,
  getDiarySummary,
  getOfflineRatings,
  getRatings,
  getRatingsSummary,
} = diaryApi.endpoints;

export const isDiaryPrefetchDue = ({ offlineCache }: RootState): boolean => {
  const response = offlineCache[getQueryKey(getOfflineRatings.name, undefined)];
  return !response || Date.now() - response.savedAt > PREFETCH_INTERVAL_MS;
};

/** Fills the offline cache with the Diary's first pages and the user's rated albums. */
export const prefetchDiary = (): AppThunk<void> => dispatch => {
  const options = { subscribe: false };
  void dispatch(getDiary.initiate(NO_LISTEN_FILTER, options));
  void dispatch(getDiarySummary.initiate(undefined, options));
  void dispatch(getRatings.initiate(INITIAL_RATING_FILTER, options));
  void dispatch(getRatingsSummary.initiate(undefined, options));
  void dispatch(getOfflineRatings.initiate(undefined, options));
};
