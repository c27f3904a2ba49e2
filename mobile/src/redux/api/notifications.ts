import type {
  DeviceToken,
  NotificationSettings,
} from '@fullspin/contract/notifications';

import { baseApi } from './baseApi';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => ({ url: '/notification-settings' }),
      extraOptions: { offlineCache: 'none' },
    }),
    updateNotificationSettings: build.mutation<
      NotificationSettings,
      Partial<NotificationSettings>
    >({
      query: data => ({ method: 'PATCH', url: '/notification-settings', data }),
      onQueryStarted: (changes, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            settings => {
              Object.assign(settings, changes);
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    registerDeviceToken: build.mutation<void, DeviceToken>({
      query: data => ({ method: 'POST', url: '/device-tokens', data }),
    }),
  }),
});

export const {
  useUpdateNotificationSettingsMutation,
  useRegisterDeviceTokenMutation,
} = notificationsApi;
