import {
  type SkipToken,
  skipToken,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';

import { type BaseQuery, getQueryKey } from '../redux/api/baseApi';
import { type CachedResult, useCachedResult } from './useCachedResult';

interface QueryEndpoint<Arg, Data> {
  name: string;
  Types: { QueryArg: Arg; ResultType: Data };
  useQuery: NoInfer<TypedUseQuery<Data, Arg, BaseQuery>>;
}

interface RefetchOptions {
  refetchOnMount?: boolean;
  refetchOnFocus?: boolean;
}

export interface Resource<Data> extends CachedResult<Data> {
  refetch(): Promise<unknown>;
}

/** Reads a query endpoint: cached data at once, then fresh data on mount, foreground and reconnection. */
export const useResource = <Arg, Data>(
  endpoint: QueryEndpoint<Arg, Data>,
  arg: NoInfer<Arg> | SkipToken,
  { refetchOnMount = true, refetchOnFocus = true }: RefetchOptions = {},
): Resource<Data> => {
  const { refetch, ...result } = endpoint.useQuery(arg, {
    refetchOnMountOrArgChange: refetchOnMount,
    refetchOnFocus,
    refetchOnReconnect: true,
    // Without the request's status, a refetch that changes nothing renders nothing.
    selectFromResult: ({ currentData, error, isError }) => ({
      currentData,
      error,
      isError,
    }),
  });
  const isSkipped = arg === skipToken;
  return {
    ...useCachedResult<Data>(
      isSkipped ? '' : getQueryKey(endpoint.name, arg),
      result,
    ),
    refetch: useCallback(
      async () => (isSkipped ? undefined : refetch()),
      [isSkipped, refetch],
    ),
  };
};
