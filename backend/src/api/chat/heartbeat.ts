import type { WebSocket } from '@fastify/websocket';

const PING_INTERVAL_MS = 30_000;

/** Keeps `socket` open through proxies, and terminates it if a ping goes unanswered. */
export const startHeartbeat = (socket: WebSocket): void => {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
};
