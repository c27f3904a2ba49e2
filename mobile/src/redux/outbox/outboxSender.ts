import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { type ApiError, isUnreachableError } from '../../api/apiError';
import { getBackoffDelayMs } from '../../utils/backoff';
import { baseApi } from '../api/baseApi';
import { sendRequest } from '../sendRequest';
import type {
  AppDispatch,
  RootState,
  Services,
  StartListening,
} from '../types';
import {
  getOperationRequest,
  getOperationTags,
  type Operation,
} from './operations';
import {
  selectQueuedWrites,
  type Write,
  writeFailed,
  writeQueued,
  writeRetried,
  writeSynced,
} from './outboxSlice';

/** After this many 500 responses in a row a write is rejected, so that it cannot block the queue. */
const MAX_INTERNAL_ERROR_COUNT = 5;

export const syncRequested = createAction('outbox/syncRequested');

const isSyncTrigger = isAnyOf(syncRequested, writeQueued, writeRetried);

const selectNextWrite = (state: RootState): Write | undefined =>
  selectQueuedWrites(state).find(({ status }) => status === 'pending');

const isTransientError = (
  error: ApiError,
  internalErrorCount: number,
): boolean =>
  isUnreachableError(error) ||
  error.status === 401 ||
  error.code === 'rate_limited' ||
  (error.code === 'internal_error' &&
    internalErrorCount < MAX_INTERNAL_ERROR_COUNT);

/** Returns the error, or undefined on success. A deletion that finds nothing has succeeded. */
const sendOperation = async (
  { apiClient }: Services,
  dispatch: AppDispatch,
  operation: Operation,
): Promise<ApiError | undefined> => {
  const request = getOperationRequest(operation);
  const { error } = await sendRequest(apiClient, dispatch, request);
  return request.method === 'DELETE' && error?.code === 'not_found'
    ? undefined
    : error;
};

/** Sends pending writes one at a time, in order, retrying transient failures with backoff. */
export const startOutboxSender = (startListening: StartListening): void => {
  startListening({
    matcher: isSyncTrigger,
    effect: async (_action, listener) => {
      const { dispatch, extra, getState } = listener;
      let retryIndex = 0;
      let internalErrorCount = 0;

      // Unsubscribing keeps a second instance of this loop from starting.
      listener.unsubscribe();
      for (
        let write = selectNextWrite(getState());
        write;
        write = selectNextWrite(getState())
      ) {
        const error = await sendOperation(extra, dispatch, write.operation);
        internalErrorCount =
          error?.code === 'internal_error' ? internalErrorCount + 1 : 0;

        if (error && isTransientError(error, internalErrorCount)) {
          dispatch(writeFailed({ writeId: write.id, error, isFinal: false }));
          await (error.retryAfterSeconds
            ? listener.delay(error.retryAfterSeconds * 1000)
            : listener.condition(
                isSyncTrigger,
                getBackoffDelayMs(retryIndex++),
              ));
          continue;
        }

        retryIndex = 0;
        internalErrorCount = 0;
        if (error) {
          dispatch(writeFailed({ writeId: write.id, error, isFinal: true }));
        } else {
          dispatch(writeSynced(write.id));
          dispatch(
            baseApi.util.invalidateTags(getOperationTags(write.operation)),
          );
        }
      }
      listener.subscribe();
    },
  });
};
