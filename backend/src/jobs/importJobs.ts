import {
  IMPORT_STEP_JOB,
  resumeImports,
  runImportStep,
} from '../services/imports/importSteps';
import { deleteExpiredImports } from '../services/imports/retention';
import type { JobDefinition } from './types';

export const IMPORT_JOBS: JobDefinition[] = [
  { name: IMPORT_STEP_JOB, run: ({ db }, { id }) => runImportStep(db, id) },
  {
    name: 'resume_imports',
    schedule: '* * * * *',
    runsOnConnect: true,
    run: ({ db }) => resumeImports(db),
  },
  {
    name: 'delete_expired_imports',
    schedule: '30 * * * *',
    run: ({ db }) => deleteExpiredImports(db),
  },
];
