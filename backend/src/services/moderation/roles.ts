import type { Profile } from '@fullspin/contract/profiles';

import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';

export const setUserRole = async (
  db: Database,
  handle: string,
  role: Profile['role'],
): Promise<void> => {
  await db
    .updateTable('profiles')
    .set({ role })
    .where('handle', '=', handle.toLowerCase())
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      createNotFoundError(`User with handle "${handle}"`),
    );
};
