import { useCallback, useEffect, useState } from 'react';

import type { Resource } from './useResource';

export interface Pagination extends Pick<Resource<unknown>, 'error'> {
  isFetching?: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => void;
}

/** Returns a function that fetches the next page, after any refetch in progress has settled. */
export const useNextPageRequest = ({
  error,
  isFetching,
  hasNextPage = false,
  fetchNextPage,
}: Pagination): (() => void) => {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching && !error) {
      setIsRequested(false);
      fetchNextPage?.();
    }
  }, [isRequested, isFetching, error, fetchNextPage]);

  return useCallback(() => setIsRequested(hasNextPage), [hasNextPage]);
};
