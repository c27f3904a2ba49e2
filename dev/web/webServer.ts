import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

import { resolveRepositoryPath } from '../paths';

const VENDOR_DIRECTORIES = {
  '/vendor/canvaskit': 'node_modules/canvaskit-wasm/bin/full',
  '/vendor/fonts': 'node_modules/@expo-google-fonts',
};

/**
 * Builds the browser's single origin: the page at every app path, and `apiUrl`
 * under /api, so the API needs no CORS. The caller adds the bundle's routes.
 */
export const buildWebServer = (apiUrl: string): FastifyInstance => {
  const server = Fastify({ forceCloseConnections: true });
  server.register(httpProxy, {
    upstream: apiUrl,
    prefix: '/api',
    websocket: true,
    // Only the app decides whether a request is repeated.
    retryMethods: [],
  });
  server.register(fastifyStatic, {
    root: resolveRepositoryPath('dev/browser/public'),
    wildcard: false,
  });
  for (const [prefix, directory] of Object.entries(VENDOR_DIRECTORIES)) {
    server.register(fastifyStatic, {
      root: resolveRepositoryPath(directory),
      prefix,
      decorateReply: false,
    });
  }
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
  return server;
};
