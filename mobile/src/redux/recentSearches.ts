import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_SEARCH_COUNT = 10;

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: [] as string[],
  reducers: {
    searchUsed: (queries, { payload: query }: PayloadAction<string>) =>
      [
        query,
        ...queries.filter(other => other.toLowerCase() !== query.toLowerCase()),
      ].slice(0, MAX_SEARCH_COUNT),
    recentSearchesCleared: () => [],
  },
  selectors: { selectRecentSearches: queries => queries },
});

export const { searchUsed, recentSearchesCleared } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
