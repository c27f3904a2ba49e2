import { hash, randomBytes } from 'node:crypto';

import type { Tokens } from '@fullspin/contract/auth';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import type { AppContext } from '../context';
import { publishEvent } from '../realtime';

const REFRESH_TOKEN_TTL_MS = 30 * 24 * 60 * 60 * 1000;

const hashRefreshToken = (refreshToken: string): string =>
  hash('sha256', refreshToken, 'base64url');

const issueTokens = async (
  { db, tokenCodec }: Pick<AppContext, 'db' | 'tokenCodec'>,
  sessionId: string,
  parentTokenHash: string | null,
): Promise<Tokens> => {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refresh_tokens')
    .values({
      token_hash: hashRefreshToken(refreshToken),
      parent_token_hash: parentTokenHash,
      session_id: sessionId,
      expires_at: new Date(Date.now() + REFRESH_TOKEN_TTL_MS).toISOString(),
    })
    .execute();
  return { accessToken: tokenCodec.signAccessToken(sessionId), refreshToken };
};

export const createSession = (
  { db, tokenCodec }: AppContext,
  userId: string,
): Promise<Tokens> =>
  db.transaction().execute(async transaction => {
    const session = await transaction
      .insertInto('sessions')
      .values({ user_id: userId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueTokens({ db: transaction, tokenCodec }, session.id, null);
  });

const disconnectSessions = async (
  db: Database,
  sessions: { id: string; user_id: string }[],
): Promise<void> => {
  for (const session of sessions) {
    await publishEvent(db, {
      type: 'disconnect',
      userId: session.user_id,
      sessionId: session.id,
    });
  }
};

/** Ends the session that issued `refreshToken`. An unknown token is ignored. */
export const endSession = async (
  db: Database,
  refreshToken: string,
): Promise<void> => {
  const sessions = await db
    .deleteFrom('sessions')
    .using('refresh_tokens')
    .whereRef('refresh_tokens.session_id', '=', 'sessions.id')
    .where('token_hash', '=', hashRefreshToken(refreshToken))
    .returning(['id', 'user_id'])
    .execute();
  await disconnectSessions(db, sessions);
};

export const endOtherSessions = async (
  db: Database,
  userId: string,
  currentSessionId: string,
): Promise<void> => {
  const sessions = await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', '<>', currentSessionId)
    .returning(['id', 'user_id'])
    .execute();
  await disconnectSessions(db, sessions);
};

/**
 * Rotates `refreshToken`. The last used token stays valid until a successor is used,
 * so that a lost response can be retried. Any other token of the session ends it.
 */
export const refreshSession = async (
  { db, tokenCodec }: AppContext,
  refreshToken: string,
): Promise<Tokens> => {
  const tokenHash = hashRefreshToken(refreshToken);
  const tokens = await db.transaction().execute(async transaction => {
    const session = await transaction
      .selectFrom('sessions')
      .innerJoin('refresh_tokens', 'refresh_tokens.session_id', 'sessions.id')
      .select(['id', 'last_used_token_hash', 'parent_token_hash'])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', new Date().toISOString())
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) {
      return null;
    }
    const isRetry = session.last_used_token_hash === tokenHash;
    const isSuccessor =
      session.last_used_token_hash === session.parent_token_hash;
    if (!isRetry && !isSuccessor) {
      await endSession(transaction, refreshToken);
      return null;
    }
    await transaction
      .updateTable('sessions')
      .set({ last_used_token_hash: tokenHash })
      .where('id', '=', session.id)
      .execute();
    return issueTokens({ db: transaction, tokenCodec }, session.id, tokenHash);
  });
  if (!tokens) {
    throw new AppError(
      'invalid_refresh_token',
      'refreshToken is invalid, expired or already replaced',
    );
  }
  return tokens;
};
