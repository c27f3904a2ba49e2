import { createHmac } from 'node:crypto';

import { createSigner, createVerifier } from 'fast-jwt';

import { AppError } from './errors';

const ACCESS_TOKEN_TTL_MS = 15 * 60 * 1000;

export interface TokenCodec {
  signAccessToken(sessionId: string): string;
  /** Returns the session id. Throws `unauthenticated` if the token is invalid or expired. */
  verifyAccessToken(accessToken: string): string;
  /** Returns a keyed hash, so that a database dump does not reveal low-entropy values. */
  hashSecret(value: string): string;
}

export const createTokenCodec = (secret: string): TokenCodec => {
  const signJwt = createSigner({
    key: secret,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_TTL_MS,
  });
  const verifyJwt = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    cache: true,
  });
  return {
    signAccessToken: sessionId => signJwt({ sid: sessionId }),
    verifyAccessToken: accessToken => {
      try {
        return (verifyJwt(accessToken) as { sid: string }).sid;
      } catch {
        throw new AppError(
          'unauthenticated',
          'The access token is invalid or expired',
        );
      }
    },
    // The prefix keeps these hashes distinct from JWT signatures, which use the same key.
    hashSecret: value =>
      createHmac('sha256', secret).update(`hash:${value}`).digest('base64url'),
  };
};
