import { searchQuerySchema } from '@fullspin/contract/catalogue';
import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';

import { useDebouncedValue } from './useDebouncedValue';

export interface SearchQuery {
  /** The trimmed text, or undefined while it is too short to search. */
  query: string | undefined;
  /** The debounced argument for a search endpoint. */
  queryArg: string | SkipToken;
}

export const useSearchQuery = (text: string): SearchQuery => {
  const query = searchQuerySchema.shape.q.safeParse(text).data;
  const debouncedQuery = useDebouncedValue(query);
  return { query, queryArg: (query && debouncedQuery) ?? skipToken };
};
