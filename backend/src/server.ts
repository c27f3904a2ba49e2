import { randomUUID } from 'node:crypto';

import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { LIMITS } from '@fullspin/contract/limits';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerAccessControl } from './api/hooks/access';
import { handleError } from './api/hooks/errors';
import { registerJsonBodyParser } from './api/hooks/jsonBody';
import { registerOpenApi } from './api/hooks/openapi';
import { registerSchemaCompilers } from './api/hooks/schemas';
import { registerSecurityHeaders } from './api/hooks/securityHeaders';
import { registerConnectionDraining } from './api/hooks/shutdown';
import { ROUTE_REGISTRARS } from './api/routes';
import type { ApiServer } from './api/types';
import { createNotFoundError } from './core/errors';
import type { AppContext } from './services/context';

/** Builds the API without listening. `trustedProxyCount` proxies may set X-Forwarded-For. */
export const buildServer = async (
  context: AppContext,
  trustedProxyCount: number = 0,
): Promise<ApiServer> => {
  const server = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyMaxBytes,
    trustProxy: (_address, hopIndex) => hopIndex < trustedProxyCount,
    frameworkErrors: handleError,
    // Fastify's own 503 is not in the error envelope, so a late request is served instead.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  registerSchemaCompilers(server);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) =>
    handleError(createNotFoundError('Route'), request, reply),
  );
  registerJsonBodyParser(server);
  registerConnectionDraining(server);

  registerSecurityHeaders(server);
  await server.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1024 },
  });
  await server.register(websocket, {
    options: { maxPayload: LIMITS.socketFrameMaxBytes },
    // On a protocol error, such as an oversized frame, ws has already sent the matching close code.
    errorHandler: error =>
      context.logger.debug({ err: error }, 'Socket protocol error'),
  });
  await registerOpenApi(server);
  registerAccessControl(server, context);

  for (const registerRoutes of ROUTE_REGISTRARS) {
    registerRoutes(server, context);
  }
  return server;
};
