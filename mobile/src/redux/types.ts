import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api/apiClient';
import type { Device } from '../device/types';
import type { StateStorage } from './persistence/stateStorage';
import type { RootState } from './rootReducer';

export type { RootState };

/** The extra argument of every thunk and listener. */
export interface Services {
  apiClient: ApiClient;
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
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;
