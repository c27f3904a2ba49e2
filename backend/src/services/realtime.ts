import type { ServerFrame } from '@fullspin/contract/chat';
import { sql } from 'kysely';

import type { Database } from '../db/database';

export const REALTIME_CHANNEL = 'fullspin_realtime';

export type RealtimeEvent =
  | { type: 'frame'; userIds: string[]; frame: ServerFrame }
  /** Closes the user's sockets: those of `sessionId` if it is set, otherwise all. */
  | { type: 'disconnect'; userId: string; sessionId?: string };

/** Delivers `event` to every API instance. Inside a transaction, delivery follows the commit. */
export const publishEvent = async (
  db: Database,
  event: RealtimeEvent,
): Promise<void> => {
  await sql`select pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(event)})`.execute(
    db,
  );
};
