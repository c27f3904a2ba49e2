import {
  type DeviceToken,
  type NotificationSettings,
  NOTIFICATION_TYPES,
} from '@fullspin/contract/notifications';

import type { Database } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import type { Caller } from '../auth/callers';

export const getNotificationSettings = async (
  db: Database,
  userId: string,
): Promise<NotificationSettings> => {
  const { mutedTypes } = await db
    .selectFrom('profiles')
    .select('muted_notification_types as mutedTypes')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return Object.fromEntries(
    NOTIFICATION_TYPES.map(type => [type, !mutedTypes.includes(type)]),
  ) as NotificationSettings;
};

export const updateNotificationSettings = (
  db: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> =>
  runUserTransaction(db, userId, async transaction => {
    const settings = {
      ...(await getNotificationSettings(transaction, userId)),
      ...changes,
    };
    await transaction
      .updateTable('profiles')
      .set({
        muted_notification_types: NOTIFICATION_TYPES.filter(
          type => !settings[type],
        ),
      })
      .where('id', '=', userId)
      .execute();
    return settings;
  });

/** Binds `token` to the caller's session, replacing its earlier one. Sign-out then removes it by cascade. */
export const registerDeviceToken = (
  db: Database,
  { userId, sessionId }: Caller,
  { token, platform }: DeviceToken,
): Promise<void> =>
  runUserTransaction(db, userId, async transaction => {
    const columns = { user_id: userId, session_id: sessionId, platform };
    await transaction
      .deleteFrom('device_tokens')
      .where('session_id', '=', sessionId)
      .execute();
    await transaction
      .insertInto('device_tokens')
      .values({ token, ...columns })
      .onConflict(conflict => conflict.column('token').doUpdateSet(columns))
      .execute();
  });
