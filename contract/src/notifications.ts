import { z } from 'zod';

import { userSchema } from './profiles';
import { createTextSchema } from './text';

const DEVICE_TOKEN_MAX_LENGTH = 512;

const baseNotificationSchema = z.object({
  /** Identical on the socket and in push, so that the app can deduplicate. */
  id: z.string(),
  actor: userSchema,
});

/** A notification carries no message or review text. */
export const notificationSchema = z.discriminatedUnion('type', [
  baseNotificationSchema.extend({
    type: z.literal('message'),
    threadId: z.string(),
  }),
  baseNotificationSchema.extend({ type: z.literal('follower') }),
  baseNotificationSchema.extend({ type: z.literal('followRequest') }),
  baseNotificationSchema.extend({
    type: z.literal('like'),
    albumId: z.string(),
  }),
]);
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification['type'];

export const notificationSettingsSchema = z.object({
  message: z.boolean(),
  follower: z.boolean(),
  followRequest: z.boolean(),
  like: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const NOTIFICATION_TYPES = notificationSettingsSchema.keyof().options;

export const deviceTokenSchema = z.object({
  token: createTextSchema(1, DEVICE_TOKEN_MAX_LENGTH),
  platform: z.string().regex(/^[a-z]{1,20}$/),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
