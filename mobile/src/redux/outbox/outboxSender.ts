import { type Action, createAction, isAnyOf } from '@reduxjs/toolkit';

import { type ApiError, isUnreachableError } from '../../api/apiError';
import { getBackoffDelayMs } from '../../utils/backoff';
import { refetchTags } from '../api/refetchTags';
import { selectIsChatConnected } from '../chat/chatSlice';
import { deliverMessage } from '../chat/deliverMessage';
import { accountSwitched } from '../rootReducer';
import { sendRequest } from '../sendRequest';
import type { Listener, RootState, StartListening } from '../types';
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

/** After this many internal errors in a row a write is rejected, so that it cannot block the queue. */
const MAX_INTERNAL_ERROR_COUNT = 5;

/** A long flush refetches at this interval, before the outbox drops the synced writes that screens apply. */
const MAX_WRITE_COUNT_PER_REFETCH = 50;

export const syncRequested = createAction('outbox/syncRequested');

const isSyncTrigger = isAnyOf(syncRequested, writeQueued, writeRetried);

/** Messages wait for the socket without holding up the writes that go over HTTP. */
const selectNextWrite = (state: RootState): Write | undefined =>
  selectQueuedWrites(state).find(
    ({ status, operation }) =>
      status === 'pending' &&
      (operation.type !== 'sendMessage' || selectIsChatConnected(state)),
  );

/** `unknown` is a failure on the device, such as a locked keychain during a token refresh. */
const isInternalError = ({ code }: ApiError): boolean =>
  code === 'internal_error' || code === 'unknown';

const isTransientError = (
  error: ApiError,
  internalErrorCount: number,
): boolean =>
  isUnreachableError(error) ||
  error.status === 401 ||
  error.code === 'rate_limited' ||
  (isInternalError(error) && internalErrorCount < MAX_INTERNAL_ERROR_COUNT);

/** Returns the error, or undefined on success. A deletion that finds nothing has succeeded. */
const sendOperation = async (
  listener: Listener,
  operation: Operation,
): Promise<ApiError | undefined> => {
  if (operation.type === 'sendMessage') {
    return deliverMessage(listener, operation.message);
  }
  const request = getOperationRequest(operation);
  const { error } = await sendRequest(
    listener.extra.apiClient,
    listener.dispatch,
    request,
  );
  return request.method === 'DELETE' && error?.code === 'not_found'
    ? undefined
    : error;
};

const waitBeforeRetry = (
  listener: Listener,
  { retryAfterSeconds }: ApiError,
  retryIndex: number,
): Promise<unknown> =>
  // A rate limit applies to one account, and no new write or reconnection lifts it.
  retryAfterSeconds
    ? listener.condition(accountSwitched.match, retryAfterSeconds * 1000)
    : listener.condition(isSyncTrigger, getBackoffDelayMs(retryIndex));

/** Sends pending writes one at a time, in order, retrying transient failures with backoff. */
const flushOutbox = async (
  trigger: Action,
  listener: Listener,
): Promise<void> => {
  const { dispatch, getState } = listener;
  const syncedOperations: Operation[] = [];
  let retryIndex = 0;
  let internalErrorCount = 0;

  // Unsubscribing keeps a second instance of this loop from starting.
  listener.unsubscribe();
  try {
    // The control that queued a write responds first. Other triggers can come in the background, where Android pauses timers.
    if (writeQueued.match(trigger)) {
      await listener.delay(0);
    }
    for (
      let write = selectNextWrite(getState());
      write;
      write = selectNextWrite(getState())
    ) {
      const error = await sendOperation(listener, write.operation);
      internalErrorCount =
        error && isInternalError(error) ? internalErrorCount + 1 : 0;
      const shouldRetry =
        error !== undefined && isTransientError(error, internalErrorCount);
      if (error) {
        dispatch(
          writeFailed({ writeId: write.id, error, isFinal: !shouldRetry }),
        );
      } else {
        dispatch(writeSynced(write.id));
        syncedOperations.push(write.operation);
      }

      if (
        shouldRetry ||
        !selectNextWrite(getState()) ||
        syncedOperations.length === MAX_WRITE_COUNT_PER_REFETCH
      ) {
        void dispatch(
          refetchTags(syncedOperations.splice(0).flatMap(getOperationTags)),
        );
      }
      if (shouldRetry) {
        await waitBeforeRetry(listener, error, retryIndex++);
      } else {
        retryIndex = 0;
        internalErrorCount = 0;
      }
    }
  } finally {
    listener.subscribe();
  }
};

export const startOutboxSender = (startListening: StartListening): void => {
  startListening({
    matcher: isSyncTrigger,
    effect: flushOutbox,
  });
};
