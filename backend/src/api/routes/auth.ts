import {
  credentialsSchema,
  refreshTokenBodySchema,
  requestCodeSchema,
  setPasswordSchema,
  signInResultSchema,
  tokensSchema,
  verifySchema,
} from '@fullspin/contract/auth';
import type { FastifyRequest } from 'fastify';

import { sendSignInCode } from '../../services/auth/codes';
import {
  changePassword,
  getCredentials,
} from '../../services/auth/credentials';
import { endSession, refreshSession } from '../../services/auth/sessions';
import { signInUser } from '../../services/auth/signIn';
import { consumeSignInLimit } from '../../services/rateLimits';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerAuthRoutes: RouteRegistrar = (server, context) => {
  const limitClientAddress = (request: FastifyRequest): Promise<void> =>
    consumeSignInLimit(context, 'signInCall', request.ip);

  server.post(
    '/auth/code',
    {
      config: { access: 'public' },
      onRequest: limitClientAddress,
      schema: {
        summary: 'Mail a sign-in code',
        body: requestCodeSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ body }, reply) => {
      await sendSignInCode(context, body);
      reply.code(204);
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      onRequest: limitClientAddress,
      schema: {
        summary: 'Sign in with a code or a password',
        body: verifySchema,
        response: { 200: signInResultSchema },
      },
    },
    ({ body }) => signInUser(context, body),
  );

  server.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Rotate the tokens',
        body: refreshTokenBodySchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        summary: "End the refresh token's session",
        body: refreshTokenBodySchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ body }, reply) => {
      await endSession(context.db, body.refreshToken);
      reply.code(204);
    },
  );

  server.get(
    '/auth/credentials',
    {
      schema: {
        summary: 'Get my e-mail address and whether I have a password',
        response: { 200: credentialsSchema },
      },
    },
    ({ caller }) => getCredentials(context.db, caller.userId),
  );

  server.put(
    '/auth/password',
    {
      schema: {
        summary: 'Set or change my password',
        body: setPasswordSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, body }, reply) => {
      await changePassword(context, caller, body);
      reply.code(204);
    },
  );
};
