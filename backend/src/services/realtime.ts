import type { ServerFrame } from '@fullspin/contract/chat';
import { sql } from 'kysely';
import pg from 'pg';

import { CONNECTION_OPTIONS, type Database } from '../db/database';

const REALTIME_CHANNEL = 'fullspin_realtime';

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

export interface EventSubscription {
  end(): Promise<void>;
}

/** Receives events on a dedicated connection. It does not reconnect: `onEnd` reports its loss. */
export const subscribeToEvents = async (
  databaseUrl: string,
  onEvent: (event: RealtimeEvent) => void,
  onEnd: () => void,
): Promise<EventSubscription> => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    ...CONNECTION_OPTIONS,
  });
  client.on('error', () => client.end());
  client.on('notification', ({ payload = '' }) =>
    onEvent(JSON.parse(payload) as RealtimeEvent),
  );
  await client.connect();
  await client.query(`listen ${REALTIME_CHANNEL}`);
  client.once('end', onEnd);
  return client;
};
