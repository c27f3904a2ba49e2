import type { Profile } from '@fullspin/contract/profiles';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `signedOut` and `expired` start at Welcome; `guest` has chosen to browse without an account. */
  status: 'signedOut' | 'expired' | 'guest' | 'signedIn';
  /** Null unless the user is signed in and has completed onboarding. */
  profile: Profile | null;
}

const initialState: SessionState = { status: 'signedOut', profile: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    guestModeChosen: state => {
      state.status = 'guest';
    },
    profileReceived: (state, { payload }: PayloadAction<Profile>) => {
      // A late response for a previous account is ignored.
      if (state.profile?.id === payload.id) {
        state.profile = payload;
      }
    },
    accountStatusReceived: (
      state,
      { payload }: PayloadAction<Profile['status']>,
    ) => {
      if (state.profile) {
        state.profile.status = payload;
      }
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectProfile: state => state.profile,
    selectIsMember: state => state.profile !== null,
    selectIsSuspended: state => state.profile?.status === 'suspended',
    selectUserId: state => state.profile?.id ?? null,
  },
});

export const { guestModeChosen, profileReceived, accountStatusReceived } =
  sessionSlice.actions;
export const {
  selectSessionStatus,
  selectProfile,
  selectIsMember,
  selectIsSuspended,
  selectUserId,
} = sessionSlice.selectors;
