import type {
  SkipToken,
  TypedUseQueryState,
  TypedUseQuerySubscription,
} from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';

import type { BaseQuery } from '../redux/api/baseApi';
import { type CachedResult, useCachedResult } from './useCachedResult';

interface QueryEndpoint<Arg, Data> {
  name: string;
  Types: { QueryArg: Arg; ResultType: Data };
  useQueryState: NoInfer<TypedUseQueryState<Data, Arg, BaseQuery>>;
  useQuerySubscription: NoInfer<
    TypedUseQuerySubscription<Data, Arg, BaseQuery>
  >;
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
  const queryState = endpoint.useQueryState(arg, {
    // Without the request's status, a refetch that changes nothing renders nothing.
    selectFromResult: ({ currentData, error, isError }) => ({
      currentData,
      error,
      isError,
    }),
  });
  const { isSkipped, ...result } = useCachedResult<Data>(
    endpoint.name,
    arg,
    queryState,
  );
  const { refetch } = endpoint.useQuerySubscription(arg, {
    skip: isSkipped,
    refetchOnMountOrArgChange: refetchOnMount,
    refetchOnFocus,
    refetchOnReconnect: true,
  });
  return {
    ...result,
    refetch: useCallback(
      async () => (isSkipped ? undefined : refetch()),
      [isSkipped, refetch],
    ),
  };
};
