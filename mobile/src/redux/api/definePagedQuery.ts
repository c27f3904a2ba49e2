import type { Page } from '@fullspin/contract/pages';
import type { AxiosRequestConfig } from 'axios';

/** Null for the first page. */
export type Cursor = string | null;

export interface PagedQuery<Arg> {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam(lastPage: Page<unknown>): Cursor;
  };
  query(page: { queryArg: Arg; pageParam: Cursor }): AxiosRequestConfig;
}

/** Returns the options of an endpoint that returns a `Page`. It adds `cursor` to the request's `params`. */
export const definePagedQuery = <Arg>(
  getRequest: (arg: Arg) => { url: string; params?: object },
): PagedQuery<Arg> => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
  },
  query: ({ queryArg, pageParam: cursor }) => {
    const { url, params } = getRequest(queryArg);
    return { url, params: { ...params, cursor } };
  },
});
