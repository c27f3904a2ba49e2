import { isAnyOf } from '@reduxjs/toolkit';

import { profileApi } from './api/profile';
import { profileReceived, selectProfile } from './session';
import { signOut } from './sessionThunks';
import type { RootState, StartListening } from './types';

const isProfileResponse = isAnyOf(
  profileApi.endpoints.getProfile.matchFulfilled,
  profileApi.endpoints.updateProfile.matchFulfilled,
);

const isDeleting = (state: RootState): boolean =>
  selectProfile(state)?.status === 'deleting';

export const startSessionListeners = (startListening: StartListening): void => {
  startListening({
    matcher: isProfileResponse,
    effect: (action, { dispatch }) => {
      if (isProfileResponse(action) && action.payload) {
        dispatch(profileReceived(action.payload));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      isDeleting(state) && !isDeleting(previousState),
    effect: (_action, { dispatch }) => dispatch(signOut()),
  });
};
