import type { Credentials, SetPasswordInput } from '@fullspin/contract/auth';
import { hash, verify } from '@node-rs/argon2';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import type { AppContext } from '../context';
import { consumeSignInLimit, refundSignInLimit } from '../rateLimits';
import type { Caller } from './callers';
import { redeemSignInCode } from './codes';
import { endOtherSessions } from './sessions';

const verifyPassword = async (
  context: AppContext,
  email: string,
  password: string,
): Promise<void> => {
  await consumeSignInLimit(context, 'wrongPassword', email);
  const account = await context.db
    .selectFrom('accounts')
    .select('password_hash')
    .where('email', '=', email)
    .executeTakeFirst();
  const passwordHash = account?.password_hash;
  if (!passwordHash) {
    // Equalizes the response time, which would otherwise reveal that the account exists.
    await hash(password);
  }
  if (!passwordHash || !(await verify(passwordHash, password.normalize()))) {
    throw new AppError('invalid_credentials', 'email or password is wrong');
  }
  await refundSignInLimit(context, 'wrongPassword', email);
};

/** Throws unless `code`, or `password` if there is no code, is valid for `email`. */
export const verifyCredential = (
  context: AppContext,
  email: string,
  { code, password = '' }: { code?: string; password?: string },
): Promise<void> =>
  code === undefined
    ? verifyPassword(context, email, password)
    : redeemSignInCode(context, email, code);

export const getCredentials = async (
  db: Database,
  userId: string,
): Promise<Credentials> => {
  const account = await db
    .selectFrom('accounts')
    .select(['email', 'password_hash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { email: account.email, hasPassword: account.password_hash !== null };
};

export const storePassword = async (
  db: Database,
  userId: string,
  password: string,
): Promise<void> => {
  await db
    .updateTable('accounts')
    .set({ password_hash: await hash(password.normalize()) })
    .where('id', '=', userId)
    .execute();
};

/** Sets the caller's password after reauthentication, and ends their other sessions. */
export const changePassword = async (
  context: AppContext,
  { userId, sessionId }: Caller,
  { code, currentPassword, newPassword }: SetPasswordInput,
): Promise<void> => {
  const { email } = await getCredentials(context.db, userId);
  try {
    await verifyCredential(context, email, { code, password: currentPassword });
  } catch (error) {
    // A 401 would make the client refresh its token and repeat the failed attempt.
    if (
      error instanceof AppError &&
      ['invalid_code', 'invalid_credentials'].includes(error.code)
    ) {
      throw new AppError(
        'reauthentication_failed',
        'code or currentPassword is wrong',
      );
    }
    throw error;
  }
  await context.db.transaction().execute(async transaction => {
    await storePassword(transaction, userId, newPassword);
    await endOtherSessions(transaction, userId, sessionId);
  });
};
