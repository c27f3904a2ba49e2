import {
  ACCOUNT_DELETION_JOB,
  processAccountDeletions,
} from '../services/account/deletion';
import { deleteExpiredCredentials } from '../services/auth/expiry';
import { deleteUnusedAvatars } from '../services/profiles/avatars';
import type { JobDefinition } from './types';

export const ACCOUNT_JOBS: JobDefinition[] = [
  {
    name: ACCOUNT_DELETION_JOB,
    schedule: '* * * * *',
    runsOnConnect: true,
    run: processAccountDeletions,
  },
  {
    name: 'delete_expired_credentials',
    schedule: '10 * * * *',
    run: ({ db }) => deleteExpiredCredentials(db),
  },
  {
    name: 'delete_unused_avatars',
    schedule: '20 * * * *',
    run: deleteUnusedAvatars,
  },
];
