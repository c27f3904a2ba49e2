import type { SignInResult, Tokens } from '@fullspin/contract/auth';
import type { Profile } from '@fullspin/contract/profiles';

import { baseApi } from './api/baseApi';
import { profileApi } from './api/profile';
import { syncRequested } from './outbox/outboxSender';
import { accountSwitched } from './rootReducer';
import {
  selectProfile,
  selectSessionStatus,
  selectUserId,
  type SessionState,
} from './session';
import type { AppThunk } from './types';

const switchAccount =
  (session: SessionState, tokens?: Tokens | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { apiClient, stateStorage }) => {
    const accountState = await stateStorage.loadAccountState(
      session.profile?.id ?? null,
    );
    // No await from here on: the tokens and the outbox must belong to the same account at all times.
    if (tokens !== undefined) {
      apiClient.setTokens(tokens);
    }
    dispatch(accountSwitched({ ...accountState, session }));
    dispatch(baseApi.util.resetApiState());
    dispatch(syncRequested());
  };

export const startSession =
  ({ profile, ...tokens }: SignInResult): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    await device.tokenStore.save(tokens);
    await dispatch(switchAccount({ status: 'signedIn', profile }, tokens));
  };

export const completeOnboarding = (profile: Profile): AppThunk<Promise<void>> =>
  switchAccount({ status: 'signedIn', profile });

/** Returns to Welcome. The account's cache, drafts and outbox stay stored for its next sign-in. */
export const expireSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    await device.tokenStore.clear();
    await dispatch(switchAccount({ status: 'expired', profile: null }, null));
  };

/** Ends the session and deletes all that the device stores for the account. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { apiClient, device, stateStorage }) => {
    const userId = selectUserId(getState());
    const refreshToken = apiClient.getTokens()?.refreshToken;
    await device.tokenStore.clear();
    await dispatch(switchAccount({ status: 'signedOut', profile: null }, null));
    // Signing out works offline. The server then ends the session when its refresh token expires.
    apiClient
      .request({
        method: 'POST',
        url: '/auth/sign-out',
        data: { refreshToken },
      })
      .catch(() => {});
    if (userId) {
      await stateStorage.deleteAccountState(userId);
    }
  };

export const refreshProfile = (): AppThunk => (dispatch, getState) => {
  if (selectProfile(getState())) {
    dispatch(
      profileApi.util.prefetch('getProfile', undefined, { force: true }),
    );
  }
};

/** Resumes the stored session. It needs the network only if tokens are stored without a session. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { apiClient, device }) => {
    const tokens = await device.tokenStore.load();
    if (!tokens) {
      if (selectSessionStatus(getState()) === 'signedIn') {
        await dispatch(expireSession());
      }
      return;
    }

    apiClient.setTokens(tokens);
    if (selectSessionStatus(getState()) === 'signedIn') {
      dispatch(refreshProfile());
      dispatch(syncRequested());
      return;
    }
    try {
      const profile = await apiClient.request<Profile | null>({
        url: '/profile',
      });
      await dispatch(switchAccount({ status: 'signedIn', profile }));
    } catch {
      // The iOS keychain outlives an uninstall. Tokens that cannot be verified lead to Welcome.
      apiClient.setTokens(null);
    }
  };
