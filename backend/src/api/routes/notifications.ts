import {
  deviceTokenSchema,
  notificationSettingsSchema,
} from '@fullspin/contract/notifications';

import {
  getNotificationSettings,
  registerDeviceToken,
  updateNotificationSettings,
} from '../../services/notifications/preferences';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerNotificationRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/notification-settings',
    {
      schema: {
        summary: 'Get my notification toggles',
        response: { 200: notificationSettingsSchema },
      },
    },
    ({ caller }) => getNotificationSettings(db, caller.userId),
  );

  server.patch(
    '/notification-settings',
    {
      schema: {
        summary: 'Change my notification toggles',
        body: notificationSettingsSchema.partial(),
        response: { 200: notificationSettingsSchema },
      },
    },
    ({ caller, body }) => updateNotificationSettings(db, caller.userId, body),
  );

  server.post(
    '/device-tokens',
    {
      schema: {
        summary: "Register this session's push token",
        body: deviceTokenSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, body }, reply) => {
      await registerDeviceToken(db, caller, body);
      reply.code(204);
    },
  );
};
