import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { getBackoffDelayMs } from '../utils/backoff';
import { connectionChanged, selectConnectionStatus } from './connection';
import { syncRequested } from './outbox/outboxSender';
import { sendRequest } from './sendRequest';
import { refreshProfile } from './sessionThunks';
import type { AppDispatch, RootState, Services, StartListening } from './types';

const isOffline = (state: RootState): boolean =>
  selectConnectionStatus(state) === 'offline';

/** Polls the server while it is unreachable, and syncs on reconnection and on return to the foreground. */
export const startConnectionMonitor = (
  startListening: StartListening,
  dispatch: AppDispatch,
  { apiClient, device }: Services,
): void => {
  const checkServer = (): Promise<unknown> =>
    sendRequest(apiClient, dispatch, { url: '/health' });
  const syncAccount = (): void => {
    dispatch(syncRequested());
    dispatch(refreshProfile());
  };

  startListening({
    predicate: (_action, state, previousState) =>
      isOffline(state) && !isOffline(previousState),
    effect: async (_action, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      for (let retryIndex = 1; isOffline(getState()); retryIndex++) {
        await delay(getBackoffDelayMs(retryIndex));
        await checkServer();
      }
    },
  });

  device.connectivity.subscribe(isConnected =>
    isConnected ? checkServer() : dispatch(connectionChanged('offline')),
  );

  setupListeners(dispatch, (_dispatch, { onFocus, onOnline }) => {
    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncAccount();
        dispatch(onFocus());
      }
    });
    return startListening({
      predicate: (_action, state, previousState) =>
        !isOffline(state) && isOffline(previousState),
      effect: async (_action, { delay, subscribe, unsubscribe }) => {
        syncAccount();
        dispatch(onOnline());
        // Throttled: if one route fails while others succeed, the status flips on each refetch.
        unsubscribe();
        await delay(getBackoffDelayMs(0));
        subscribe();
      },
    });
  });
};
