import type { Page } from '@fullspin/contract/pages';
import type {
  SkipToken,
  TypedUseInfiniteQueryState,
  TypedUseInfiniteQuerySubscription,
} from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';

import type { BaseQuery } from '../redux/api/baseApi';
import type { Cursor } from '../redux/api/definePagedQuery';
import { useCachedResult } from './useCachedResult';
import type { Resource } from './useResource';

/** An automatic refetch reloads every loaded page in sequence, so it is disabled beyond this count. */
const MAX_AUTO_REFETCH_PAGE_COUNT = 5;

interface PagedEndpoint<Arg, PageData> {
  name: string;
  Types: { QueryArg: Arg; ResultType: PageData };
  useInfiniteQueryState: NoInfer<
    TypedUseInfiniteQueryState<PageData, Arg, Cursor, BaseQuery>
  >;
  useInfiniteQuerySubscription: NoInfer<
    TypedUseInfiniteQuerySubscription<PageData, Arg, Cursor, BaseQuery>
  >;
}

/** `data` holds the items of all loaded pages. `refetch` starts again from the first page. */
export interface PagedResource<PageData extends Page<unknown>> extends Resource<
  PageData['items']
> {
  /** For fields that a page has besides its items. */
  firstPage: PageData | undefined;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): void;
}

/** Reads an infinite-query endpoint, with the caching behaviour of `useResource`. */
export const usePagedResource = <Arg, PageData extends Page<unknown>>(
  endpoint: PagedEndpoint<Arg, PageData>,
  arg: NoInfer<Arg> | SkipToken,
): PagedResource<PageData> => {
  const queryState = endpoint.useInfiniteQueryState(arg);
  const { data, isSkipped, ...result } = useCachedResult<{ pages: PageData[] }>(
    endpoint.name,
    arg,
    queryState,
  );
  const pages = data?.pages;

  const isAutoRefetchEnabled =
    (pages?.length ?? 0) <= MAX_AUTO_REFETCH_PAGE_COUNT;
  const { refetch, fetchNextPage } = endpoint.useInfiniteQuerySubscription(
    arg,
    {
      skip: isSkipped,
      refetchOnMountOrArgChange: true,
      refetchOnFocus: isAutoRefetchEnabled,
      refetchOnReconnect: isAutoRefetchEnabled,
    },
  );

  return {
    ...result,
    data: useMemo(() => pages?.flatMap(page => page.items), [pages]),
    firstPage: pages?.[0],
    isFetching: queryState.isFetching,
    hasNextPage: Boolean(pages?.[pages.length - 1]?.nextCursor),
    fetchNextPage,
    refetch: useCallback(
      async () =>
        isSkipped ? undefined : refetch({ refetchCachedPages: false }),
      [isSkipped, refetch],
    ),
  };
};
