import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from '../../api/apiClient';
import type { ApiError } from '../../api/apiError';
import { sendRequest } from '../sendRequest';

export interface EndpointOptions {
  /** A response is saved for offline use by default. `none` skips it; `pinned` is evicted last. */
  offlineCache?: 'none' | 'pinned';
}

export type BaseQuery = BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ApiError,
  EndpointOptions,
  EndpointOptions
>;

// `meta` carries the endpoint's options to `offlineCacheMiddleware`.
const baseQuery: BaseQuery = async (config, { dispatch, extra }, options) => ({
  ...(await sendRequest(
    (extra as { apiClient: ApiClient }).apiClient,
    dispatch,
    config,
  )),
  meta: options,
});

export const getQueryKey = (endpointName: string, queryArg: unknown): string =>
  `${endpointName}(${JSON.stringify(queryArg)})`;

const TAG_TYPES = [
  'Album',
  'Blocks',
  'Catalogue',
  'Credentials',
  'Diary',
  'Discover',
  'Feed',
  'Follows',
  'Imports',
  'ListenLater',
  'Lists',
  'Logs',
  'Messages',
  'Ratings',
  'Reports',
  'Reviews',
  'Threads',
  'User',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

/** For a change that affects almost every screen, such as a block or a finished import. */
export const ALL_TAGS: TagType[] = [...TAG_TYPES];

/** Each resource injects its endpoints from its own file in this directory. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  serializeQueryArgs: ({ endpointName, queryArgs }) =>
    getQueryKey(endpointName, queryArgs),
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
