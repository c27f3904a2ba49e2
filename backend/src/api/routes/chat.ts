import { createValidationError } from '../../core/errors';
import { startHeartbeat } from '../chat/heartbeat';
import { serveSocket } from '../chat/serveSocket';
import { createSocketHub } from '../chat/socketHub';
import type { RouteRegistrar } from '../types';

export const registerChatRoutes: RouteRegistrar = (server, context) => {
  const { consumeWriteLimit } = server;
  const hub = createSocketHub(context.databaseUrl);
  server.addHook('onClose', hub.close);

  // The first frame carries the access token, which keeps it out of URLs and their logs.
  server.route({
    method: 'GET',
    url: '/chat',
    config: { access: 'public' },
    schema: { summary: 'Open the chat WebSocket' },
    handler: () => {
      throw createValidationError({ upgrade: 'header must be "websocket"' });
    },
    wsHandler: socket => {
      startHeartbeat(socket);
      return serveSocket({ context, hub, consumeWriteLimit }, socket);
    },
  });
};
