import { LIMITS } from '@fullspin/contract/limits';
import type { Page } from '@fullspin/contract/pages';
import type { AxiosRequestConfig } from 'axios';

import type { RequestResult } from '../sendRequest';
import type { BaseQuery } from './baseApi';

/** For a `queryFn` that needs a whole list. No further page is requested once `maxItemCount` is reached. */
export const fetchAllPages = async <Item>(
  baseQuery: (config: AxiosRequestConfig) => ReturnType<BaseQuery>,
  url: string,
  maxItemCount = Infinity,
): Promise<RequestResult<Item[]>> => {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data, error } = await baseQuery({
      url,
      params: { cursor, limit: LIMITS.pageMaxSize },
    });
    if (error) {
      return { error };
    }
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < maxItemCount);
  return { data: items };
};
