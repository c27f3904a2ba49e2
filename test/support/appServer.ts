import path from 'node:path';

import fastifyStatic from '@fastify/static';

import { buildWebServer } from '../../dev/web/webServer';
import { BUNDLE_DIRECTORY } from './webBundle';

/** Serves the prebuilt bundle to one browser context, so that its WebSockets can be cut on their own. */
export const startAppServer = async apiUrl => {
  const server = buildWebServer(apiUrl);
  server.get('/dev/browser/index.bundle', (_request, reply) =>
    reply.sendFile('index.js', BUNDLE_DIRECTORY),
  );
  server.register(fastifyStatic, {
    root: path.join(BUNDLE_DIRECTORY, 'assets'),
    prefix: '/assets',
    decorateReply: false,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const sockets = [];
  let areSocketsBlocked = false;
  const setSocketsBlocked = isBlocked => {
    areSocketsBlocked = isBlocked;
    if (isBlocked) {
      sockets.splice(0).forEach(socket => socket.destroy());
    }
  };
  server.server.prependListener('upgrade', (_request, socket) =>
    areSocketsBlocked ? socket.destroy() : sockets.push(socket),
  );

  return {
    url,
    setSocketsBlocked,
    stop: () => {
      setSocketsBlocked(true);
      return server.close();
    },
  };
};
