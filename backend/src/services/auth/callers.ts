import type { Profile } from '@fullspin/contract/profiles';

import { AppError } from '../../core/errors';
import { precompileBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/database';
import type { Bindables } from '../../db/precompiledQuery';

/** The authenticated sender of a request. `role` and `status` are null before onboarding. */
export interface Caller {
  userId: string;
  sessionId: string;
  role: Profile['role'] | null;
  status: Profile['status'] | null;
}

export const assertNotDeleting = (
  status: Caller['status'] | undefined,
): void => {
  if (status === 'deleting') {
    throw new AppError('account_deleting', 'The account is being deleted', {
      status,
    });
  }
};

export const assertNotSuspended = (status: Caller['status']): void => {
  if (status === 'suspended') {
    throw new AppError(
      'account_suspended',
      'The account is suspended and read-only',
      { status },
    );
  }
};

export const assertOnboarded = (caller: Caller): void => {
  if (caller.status === null) {
    throw new AppError(
      'profile_required',
      'Create a profile with POST /profile first',
    );
  }
};

const loadCallerRows = precompileBatchedQuery(
  { valueTypes: { sessionId: 'uuid' } },
  (db, { sessionId }: Bindables<{ sessionId: string }>) =>
    db
      .selectFrom('sessions')
      .leftJoin('profiles', 'profiles.id', 'sessions.user_id')
      .select([
        'sessions.id as sessionId',
        'sessions.user_id as userId',
        'role',
        'status',
      ])
      .where('sessions.id', '=', sessionId),
);

/** Reads the session on every call, so that sign-out and suspension apply immediately. */
export const loadCaller = async (
  db: Database,
  sessionId: string,
): Promise<Caller> => {
  const [caller] = await loadCallerRows(db, { sessionId });
  if (!caller) {
    throw new AppError('unauthenticated', 'The session has ended');
  }
  assertNotDeleting(caller.status);
  return caller;
};
