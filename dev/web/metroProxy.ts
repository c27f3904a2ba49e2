import httpProxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';

import { BROWSER_ENTRY } from '../metro/config';

const METRO_PATHS = [
  `/${BROWSER_ENTRY}.bundle`,
  `/${BROWSER_ENTRY}.map`,
  '/assets',
  '/hot',
  '/message',
];

/** Forwards the paths that Metro's browser runtime requests from the page's own origin. */
export const registerMetroProxy = (
  server: FastifyInstance,
  metroUrl: string,
): void => {
  for (const prefix of METRO_PATHS) {
    server.register(httpProxy, {
      upstream: metroUrl,
      prefix,
      rewritePrefix: prefix,
      websocket: true,
    });
  }
};
