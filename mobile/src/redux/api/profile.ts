import type { UploadedAvatar } from '@fullspin/contract/media';
import type {
  CreateProfileInput,
  Profile,
  UpdateProfileInput,
} from '@fullspin/contract/profiles';

import type { PickedFile } from '../../device/types';
import { createUploadRequest } from '../../api/uploadRequest';
import { baseApi } from './baseApi';

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile | null, void>({
      query: () => ({ url: '/profile' }),
      extraOptions: { offlineCache: 'none' },
    }),
    createProfile: build.mutation<Profile, CreateProfileInput>({
      query: data => ({ method: 'POST', url: '/profile', data }),
    }),
    updateProfile: build.mutation<Profile, UpdateProfileInput>({
      query: data => ({ method: 'PATCH', url: '/profile', data }),
      invalidatesTags: ['User', 'Reviews', 'Follows', 'Discover'],
    }),
    uploadAvatar: build.mutation<UploadedAvatar, PickedFile>({
      query: file => createUploadRequest('/media', file),
    }),
  }),
});

export const {
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useUploadAvatarMutation,
} = profileApi;
