import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from '../api/apiClient';
import { type ApiError, isUnreachableError, toApiError } from '../api/apiError';
import {
  connectionChanged,
  slowReadDetected,
  slowReadSettled,
} from './connection';
import { accountStatusReceived } from './session';

const SLOW_READ_THRESHOLD_MS = 3000;

export type RequestResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

/** Counts a read as slow from the threshold until the returned function is called. */
const startSlowReadTimer = (dispatch: Dispatch): (() => void) => {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    dispatch(slowReadDetected());
  }, SLOW_READ_THRESHOLD_MS);
  return () => {
    clearTimeout(timer);
    if (isSlow) {
      dispatch(slowReadSettled());
    }
  };
};

/** Sends a request, and records what its outcome shows about the connection and the account. */
export const sendRequest = async <Data>(
  apiClient: ApiClient,
  dispatch: Dispatch,
  config: AxiosRequestConfig,
): Promise<RequestResult<Data>> => {
  const isRead = config.method === undefined;
  const stopTimer = isRead ? startSlowReadTimer(dispatch) : undefined;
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
    stopTimer?.();
  }
};
