import type { FastifyRequest } from 'fastify';

import { AppError } from '../../core/errors';
import {
  assertNotSuspended,
  assertOnboarded,
  type Caller,
  loadCaller,
} from '../../services/auth/callers';
import type { AppContext } from '../../services/context';
import { createWriteLimiter } from '../../services/rateLimits';
import type { ApiServer } from '../types';

/**
 * - `public`: the token is ignored.
 * - `optional`: guests are allowed, and a token, if present, must be valid.
 * - `account`: a token is required, and a profile is not.
 * - `member` (the default): a token and a profile are required.
 * - `moderator`: a member with the moderator role is required.
 */
export type AccessLevel =
  'public' | 'optional' | 'account' | 'member' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
    /** Permits this write for a suspended account. */
    allowSuspended?: boolean;
  }

  interface FastifyInstance {
    consumeWriteLimit(userId: string): Promise<void>;
  }

  interface FastifyRequest {
    /** Set on `account`, `member` and `moderator` routes. */
    caller: Caller;
    /** The caller's user id, or null for a guest. */
    viewerId: string | null;
  }
}

const readBearerToken = (request: FastifyRequest): string => {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new AppError(
      'unauthenticated',
      'The Authorization header must be "Bearer <accessToken>"',
    );
  }
  return token;
};

/** Enforces each route's `config.access` before the request body is read. */
export const registerAccessControl = (
  server: ApiServer,
  context: AppContext,
): void => {
  server.decorate('consumeWriteLimit', createWriteLimiter());
  server.decorateRequest('caller');
  server.decorateRequest('viewerId', null);

  server.addHook('onRequest', async request => {
    const { access = 'member', allowSuspended } = request.routeOptions.config;
    const isGuest = access === 'optional' && !request.headers.authorization;
    if (request.is404 || access === 'public' || isGuest) {
      return;
    }

    const caller = await loadCaller(
      context.db,
      context.tokenCodec.verifyAccessToken(readBearerToken(request)),
    );
    request.caller = caller;
    request.viewerId = caller.userId;

    if (access === 'member') {
      assertOnboarded(caller);
    }
    if (access === 'moderator') {
      assertNotSuspended(caller.status);
      if (caller.role !== 'moderator') {
        throw new AppError('forbidden', 'The moderator role is required');
      }
    }
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      if (!allowSuspended) {
        assertNotSuspended(caller.status);
      }
      await server.consumeWriteLimit(caller.userId);
    }
  });
};
