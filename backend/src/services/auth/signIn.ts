import type { SignInResult, VerifyInput } from '@fullspin/contract/auth';

import type { Database } from '../../db/database';
import type { AppContext } from '../context';
import { findProfile } from '../profiles/ownProfile';
import { assertNotDeleting } from './callers';
import { verifyCredential } from './credentials';
import { createSession } from './sessions';

/** Returns the user id of `email`. */
export const findOrCreateAccount = async (
  db: Database,
  email: string,
): Promise<string> => {
  const account = await db
    .insertInto('accounts')
    .values({ email })
    // The no-op update makes `returning` yield an existing row too.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
};

export const signInUser = async (
  context: AppContext,
  input: VerifyInput,
): Promise<SignInResult> => {
  await verifyCredential(context, input.email, input);
  const userId = await findOrCreateAccount(context.db, input.email);
  const profile = await findProfile(context.db, userId);
  assertNotDeleting(profile?.status);
  return { ...(await createSession(context, userId)), profile };
};
