import type { Profile } from '@fullspin/contract/profiles';
import DataLoader from 'dataloader';
import { sql } from 'kysely';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import { type Bindables, precompileQuery } from '../../db/precompiledQuery';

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

const loadCallers = precompileQuery(
  (db, { sessionIds }: Bindables<{ sessionIds: readonly string[] }>) =>
    db
      .selectFrom('sessions')
      .leftJoin('profiles', 'profiles.id', 'sessions.user_id')
      .select([
        'sessions.id as sessionId',
        'sessions.user_id as userId',
        'role',
        'status',
      ])
      .where(sql<boolean>`sessions.id = any(${sessionIds})`),
);

export type CallerLoader = (sessionId: string) => Promise<Caller>;

/**
 * Creates a loader that reads the session on every call, so that sign-out and suspension apply
 * immediately. The calls of one event loop iteration share a query, which starts after all of them.
 */
export const createCallerLoader = (db: Database): CallerLoader => {
  const loader = new DataLoader<string, Caller>(
    async sessionIds => {
      const callers = await loadCallers(db, { sessionIds });
      return sessionIds.map(
        sessionId =>
          callers.find(caller => caller.sessionId === sessionId) ??
          new AppError('unauthenticated', 'The session has ended'),
      );
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 },
  );
  return async sessionId => {
    const caller = await loader.load(sessionId);
    assertNotDeleting(caller.status);
    return caller;
  };
};
