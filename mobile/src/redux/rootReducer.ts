import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { chatSlice } from './chat/chatSlice';
import { messageDraftsSlice } from './chat/messageDrafts';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { likesSlice } from './likes';
import { offlineCacheSlice } from './offlineCache';
import { outboxSlice } from './outbox/outboxSlice';
import { storageHealthSlice } from './persistence/storageHealth';
import { preferencesSlice } from './preferences';
import { recentSearchesSlice } from './recentSearches';
import { sessionSlice } from './session';

const combinedReducer = combineSlices(
  baseApi,
  chatSlice,
  connectionSlice,
  draftsSlice,
  likesSlice,
  messageDraftsSlice,
  offlineCacheSlice,
  outboxSlice,
  preferencesSlice,
  recentSearchesSlice,
  sessionSlice,
  storageHealthSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Slices that are stored once per device. */
export const DEVICE_SLICE_NAMES = ['session', 'preferences'] as const;

/** Slices that are stored once per account and never evicted. */
export const ACCOUNT_SLICE_NAMES = [
  'drafts',
  'messageDrafts',
  'recentSearches',
  'outbox',
] as const;

/** Replaces all account state with the payload: a session and that account's stored slices. */
export const accountSwitched =
  createAction<Partial<RootState>>('accountSwitched');

export const rootReducer = (
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState =>
  combinedReducer(
    accountSwitched.match(action)
      ? {
          api: state?.api,
          connection: state?.connection,
          preferences: state?.preferences,
          ...action.payload,
        }
      : state,
    action,
  );
