import helmet from 'helmet';

import type { ApiServer } from '../types';

/** Uses helmet directly, because its Fastify plugin rebuilds the middleware for every request. */
export const registerSecurityHeaders = (server: ApiServer): void => {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
    },
    // These affect only HTML documents, and the API serves none.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xXssProtection: false,
  });
  server.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, error => done(error as Error)),
  );
};
