import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api/apiClient';
import type { ChatSocket } from '../api/chatSocket';
import type { Device } from '../device/types';
import type { StateStorage } from './persistence/stateStorage';
import type { RootState } from './rootReducer';

export type { RootState };

/** The extra argument of every thunk and listener. */
export interface Services {
  apiClient: ApiClient;
  chatSocket: ChatSocket;
  device: Device;
  stateStorage: StateStorage;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type Listener = ListenerEffectAPI<RootState, AppDispatch, Services>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;
