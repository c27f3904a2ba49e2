import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from '../api/apiClient';
import { type ApiError, isUnreachableError, toApiError } from '../api/apiError';
import { connectionChanged } from './connection';
import { accountStatusReceived } from './session';

const SLOW_READ_THRESHOLD_MS = 3000;

export type RequestResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

/** Sends a request, and records what its outcome shows about the connection and the account. */
export const sendRequest = async <Data>(
  apiClient: ApiClient,
  dispatch: Dispatch,
  config: AxiosRequestConfig,
): Promise<RequestResult<Data>> => {
  const isRead = config.method === undefined;
  const slowTimer = isRead
    ? setTimeout(
        () => dispatch(connectionChanged('slow')),
        SLOW_READ_THRESHOLD_MS,
      )
    : undefined;
  try {
    const data = await apiClient.request<Data>(config);
    dispatch(connectionChanged('online'));
    return { data };
  } catch (cause) {
    const error = toApiError(cause);
    dispatch(
      connectionChanged(isUnreachableError(error) ? 'offline' : 'online'),
    );
    if (error.code === 'account_suspended') {
      dispatch(accountStatusReceived('suspended'));
    } else if (error.code === 'account_deleting') {
      dispatch(accountStatusReceived('deleting'));
    }
    return { error };
  } finally {
    clearTimeout(slowTimer);
  }
};
