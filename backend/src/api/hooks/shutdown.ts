import type { ApiServer } from '../types';

const DRAIN_INTERVAL_MS = 500;

/**
 * Lets `server.close()` finish once the requests in progress have. It would otherwise wait for their
 * keep-alive connections to time out, and for WebSocket peers that never answer the close frame.
 */
export const registerConnectionDraining = (server: ApiServer): void => {
  let timer: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    timer = setInterval(() => {
      server.server.closeIdleConnections();
      server.websocketServer.clients.forEach(socket => socket.terminate());
    }, DRAIN_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
};
