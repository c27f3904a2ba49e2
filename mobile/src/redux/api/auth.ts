import type {
  Credentials,
  SetPasswordInput,
  SignInResult,
  VerifyInput,
} from '@fullspin/contract/auth';

import { i18n } from '../../locales/i18n';
import { baseApi } from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, string>({
      query: email => ({
        method: 'POST',
        url: '/auth/code',
        data: { email, language: i18n.language },
      }),
    }),
    verifyCredential: build.mutation<SignInResult, VerifyInput>({
      query: data => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    getCredentials: build.query<Credentials, void>({
      query: () => ({ url: '/auth/credentials' }),
      providesTags: ['Credentials'],
      extraOptions: { offlineCache: 'none' },
    }),
    setPassword: build.mutation<void, SetPasswordInput>({
      query: data => ({ method: 'PUT', url: '/auth/password', data }),
      invalidatesTags: ['Credentials'],
    }),
    deleteAccount: build.mutation<void, string>({
      query: confirmation => ({
        method: 'DELETE',
        url: '/account',
        data: { confirmation },
      }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCredentialMutation,
  useSetPasswordMutation,
  useDeleteAccountMutation,
} = authApi;
