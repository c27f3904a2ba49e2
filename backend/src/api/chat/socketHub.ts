import type { WebSocket } from '@fastify/websocket';

import type { Caller } from '../../services/auth/callers';
import {
  type EventSubscription,
  type RealtimeEvent,
  subscribeToEvents,
} from '../../services/realtime';
import { sendFrame } from './frames';

export const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012 };

/** Routes the events of all API instances to the sockets of this one. */
export interface SocketHub {
  /** Resolves once `socket` will receive every later event for the caller. */
  addSocket(socket: WebSocket, caller: Caller): Promise<void>;
  close(): Promise<void>;
}

export const createSocketHub = (databaseUrl: string): SocketHub => {
  /** Session ids by socket, by user id. */
  const socketsByUserId = new Map<string, Map<WebSocket, string>>();
  let subscription: Promise<EventSubscription> | undefined;

  const handleEvent = (event: RealtimeEvent): void => {
    if (event.type === 'frame') {
      for (const userId of event.userIds) {
        socketsByUserId
          .get(userId)
          ?.forEach((_sessionId, socket) => sendFrame(socket, event.frame));
      }
      return;
    }
    socketsByUserId.get(event.userId)?.forEach((sessionId, socket) => {
      if (!event.sessionId || event.sessionId === sessionId) {
        socket.close(CLOSE_CODES.policyViolation);
      }
    });
  };

  // Events are lost without a subscription. Clients then reconnect and catch up over HTTP.
  const handleSubscriptionLoss = (): void => {
    subscription = undefined;
    for (const sockets of socketsByUserId.values()) {
      sockets.forEach((_sessionId, socket) =>
        socket.close(CLOSE_CODES.serviceRestart),
      );
    }
  };

  return {
    addSocket: async (socket, { userId, sessionId }) => {
      subscription ??= subscribeToEvents(
        databaseUrl,
        handleEvent,
        handleSubscriptionLoss,
      ).catch((error: unknown) => {
        subscription = undefined;
        throw error;
      });
      await subscription;
      if (socket.readyState !== socket.OPEN) {
        return;
      }
      const sockets =
        socketsByUserId.get(userId) ?? new Map<WebSocket, string>();
      socketsByUserId.set(userId, sockets.set(socket, sessionId));
      socket.once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) {
          socketsByUserId.delete(userId);
        }
      });
    },
    close: async () => (await subscription)?.end(),
  };
};
