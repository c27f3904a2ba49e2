import { randomUUID } from 'node:crypto';

import type { Notification } from '@fullspin/contract/notifications';
import { sql } from 'kysely';

import type { AppContext } from '../context';
import { publishEvent } from '../realtime';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';
import { isProfileVisible } from '../visibility';

type OmitEnvelope<Variant> = Variant extends Notification
  ? Omit<Variant, 'id' | 'actor'>
  : never;

export type NotificationRequest = OmitEnvelope<Notification> & {
  actorId: string;
  recipientId: string;
};

const deliverNotification = async (
  { db, pushSender }: AppContext,
  { actorId, recipientId, ...details }: NotificationRequest,
): Promise<void> => {
  const actorRow = await db
    .selectFrom(['profiles', 'profiles as recipient'])
    .select(USER_COLUMNS)
    .where('profiles.id', '=', actorId)
    .where('recipient.id', '=', recipientId)
    .where(
      sql<boolean>`${details.type} <> all(recipient.muted_notification_types)`,
    )
    .where(isProfileVisible(recipientId))
    .executeTakeFirst();
  if (!actorRow) {
    return;
  }

  const notification = {
    ...details,
    id: randomUUID(),
    actor: mapUserRow(actorRow),
  };
  await publishEvent(db, {
    type: 'frame',
    userIds: [recipientId],
    frame: { type: 'notification', notification },
  });
  if (!pushSender) {
    return;
  }
  const devices = await db
    .selectFrom('device_tokens')
    .select(['token', 'platform'])
    .where('user_id', '=', recipientId)
    .execute();
  if (devices.length > 0) {
    await pushSender.sendPush(devices, notification);
  }
};

/**
 * Notifies `recipientId` by socket and push unless that type is muted.
 * Call it after the commit. It never rejects, because the write has succeeded.
 */
export const sendNotification = async (
  context: AppContext,
  request: NotificationRequest,
): Promise<void> => {
  if (request.actorId === request.recipientId) {
    return;
  }
  try {
    await deliverNotification(context, request);
  } catch (error) {
    context.logger.warn({ err: error }, 'Notification delivery failed');
  }
};
