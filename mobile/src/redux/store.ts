import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';

import { createApiClient } from '../api/apiClient';
import { createChatSocket } from '../api/chatSocket';
import type { Device } from '../device/types';
import { baseApi } from './api/baseApi';
import { startChatListeners } from './chat/chatListeners';
import { frameReceived, socketClosed } from './chat/chatSlice';
import { startConnectionMonitor } from './connectionMonitor';
import { startImportMonitor } from './importMonitor';
import { startLanguageListener } from './languageListener';
import { offlineCacheMiddleware } from './offlineCacheMiddleware';
import { startOutboxSender } from './outbox/outboxSender';
import { startPersistence } from './persistence/persistenceListener';
import { openStateStorage } from './persistence/stateStorage';
import { rootReducer } from './rootReducer';
import { startSessionListeners } from './sessionListeners';
import { expireSession, restoreSession } from './sessionThunks';
import type { AppDispatch, RootState, Services } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store from stored state. If storage cannot be read it rejects, and overwrites nothing. */
export const createStore = async (
  device: Device,
  storage: AsyncStorage = createAsyncStorage('fullspin'),
): Promise<AppStore> => {
  const stateStorage = await openStateStorage(storage);
  const deviceState = await stateStorage.loadDeviceState();
  const accountState = await stateStorage.loadAccountState(
    deviceState.session?.profile?.id ?? null,
  );

  const apiClient = createApiClient(device, () =>
    store.dispatch(expireSession()),
  );
  const chatSocket = createChatSocket(device.apiUrl, apiClient, {
    onFrame: frame => store.dispatch(frameReceived(frame)),
    onClose: () => store.dispatch(socketClosed()),
  });
  const services: Services = { apiClient, chatSocket, device, stateStorage };
  const { middleware: listenerMiddleware, startListening } =
    createListenerMiddleware<RootState, AppDispatch, Services>({
      extra: services,
    });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: { ...deviceState, ...accountState },
    middleware: getDefaultMiddleware =>
      // The two checks walk the whole state on each action, which is too slow for a large cache.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(baseApi.middleware, offlineCacheMiddleware),
    // By default, low-priority actions notify subscribers in the next frame, which delays a tap's response.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
  });

  startPersistence(startListening);
  startLanguageListener(startListening, store.getState());
  startOutboxSender(startListening);
  startChatListeners(startListening);
  startSessionListeners(startListening);
  startImportMonitor(startListening);
  await store.dispatch(restoreSession());
  startConnectionMonitor(startListening, store.dispatch, services);
  return store;
};
