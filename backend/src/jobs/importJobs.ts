import type { JobDefinition } from './types';

export const IMPORT_JOBS: JobDefinition[] = [];
