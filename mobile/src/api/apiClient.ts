import type { Tokens } from '@fullspin/contract/auth';
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  isAxiosError,
} from 'axios';

import type { Device } from '../device/types';
import { toApiError } from './apiError';
import { createHttp } from './http';

export interface ApiClient {
  request<Data>(config: AxiosRequestConfig): Promise<Data>;
  /** Starts a session, or ends it if `tokens` is null. Requests in flight keep their own session. */
  setTokens(tokens: Tokens | null): void;
  getTokens(): Tokens | null;
  /** Rotates the tokens. Concurrent callers share one request. */
  refreshTokens(): Promise<void>;
}

interface Session {
  http: AxiosInstance;
  tokens: Tokens;
  pendingRefresh?: Promise<void>;
}

const getAuthorization = ({ tokens }: Session): string =>
  `Bearer ${tokens.accessToken}`;

/** `onSessionExpired` is called only when the server rejects the refresh token. */
export const createApiClient = (
  { apiUrl, tokenStore }: Pick<Device, 'apiUrl' | 'tokenStore'>,
  onSessionExpired: () => void,
): ApiClient => {
  const guestHttp = createHttp(apiUrl);
  let currentSession: Session | null = null;

  const rotateTokens = async (session: Session): Promise<void> => {
    try {
      const { refreshToken } = session.tokens;
      const { data } = await guestHttp.post<Tokens>('/auth/refresh', {
        refreshToken,
      });
      // Stored before use: using the new refresh token invalidates the stored one.
      if (session === currentSession) {
        await tokenStore.save(data);
      }
      session.tokens = data;
    } catch (error) {
      if (
        toApiError(error).code === 'invalid_refresh_token' &&
        session === currentSession
      ) {
        onSessionExpired();
      }
      throw error;
    }
  };

  const refreshSession = (session: Session): Promise<void> => {
    session.pendingRefresh ??= rotateTokens(session).finally(() => {
      session.pendingRefresh = undefined;
    });
    return session.pendingRefresh;
  };

  const createSession = (tokens: Tokens): Session => {
    const session: Session = { http: createHttp(apiUrl), tokens };
    session.http.interceptors.request.use(config => {
      config.headers.Authorization = getAuthorization(session);
      return config;
    });
    session.http.interceptors.response.use(
      undefined,
      async (error: unknown) => {
        if (
          !isAxiosError(error) ||
          !error.config ||
          toApiError(error).code !== 'unauthenticated'
        ) {
          throw error;
        }
        // A different header means that another request has already refreshed the token.
        if (error.config.headers.Authorization === getAuthorization(session)) {
          await refreshSession(session);
        }
        error.config.headers.Authorization = getAuthorization(session);
        // `guestHttp` has no interceptor, so the request is retried only once.
        return guestHttp.request(error.config);
      },
    );
    return session;
  };

  return {
    request: async <Data>(config: AxiosRequestConfig) =>
      (await (currentSession?.http ?? guestHttp).request<Data>(config)).data,
    setTokens: tokens => {
      currentSession = tokens && createSession(tokens);
    },
    getTokens: () => currentSession?.tokens ?? null,
    refreshTokens: async () => {
      if (currentSession) {
        await refreshSession(currentSession);
      }
    },
  };
};
