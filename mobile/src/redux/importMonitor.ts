import { isAnyOf } from '@reduxjs/toolkit';

import { ALL_TAGS } from './api/baseApi';
import { importsApi } from './api/imports';
import { prefetchDiary } from './prefetchDiary';
import { selectUserId } from './session';
import type { StartListening } from './types';

const POLL_INTERVAL_MS = 500;
const POLL_RETRY_INTERVAL_MS = 5000;

const {
  confirmImport,
  getLatestImport,
  updateImportOptions,
  uploadHistoryFile,
} = importsApi.endpoints;

const isImportWriteResponse = isAnyOf(
  uploadHistoryFile.matchFulfilled,
  updateImportOptions.matchFulfilled,
  confirmImport.matchFulfilled,
);

/** Keeps the latest import current on any screen, and refreshes all server data when it ends. */
export const startImportMonitor = (startListening: StartListening): void => {
  startListening({
    matcher: isImportWriteResponse,
    effect: (action, { dispatch }) => {
      if (isImportWriteResponse(action)) {
        dispatch(
          importsApi.util.upsertQueryData(
            'getLatestImport',
            undefined,
            action.payload,
          ),
        );
      }
    },
  });

  startListening({
    predicate: action =>
      confirmImport.matchFulfilled(action) ||
      (getLatestImport.matchFulfilled(action) &&
        action.payload?.state === 'running'),
    effect: async (_action, listener) => {
      const userId = selectUserId(listener.getState());
      // Unsubscribed while polling, so that its own responses start no second loop.
      listener.unsubscribe();
      await listener.delay(POLL_INTERVAL_MS);
      while (selectUserId(listener.getState()) === userId) {
        const { data, isSuccess } = await listener.dispatch(
          getLatestImport.initiate(undefined, {
            forceRefetch: true,
            subscribe: false,
          }),
        );
        if (isSuccess && data?.state !== 'running') {
          listener.dispatch(importsApi.util.invalidateTags(ALL_TAGS));
          listener.dispatch(prefetchDiary());
          break;
        }
        await listener.delay(
          isSuccess ? POLL_INTERVAL_MS : POLL_RETRY_INTERVAL_MS,
        );
      }
      listener.subscribe();
    },
  });
};
