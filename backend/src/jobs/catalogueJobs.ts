import type { JobDefinition } from './types';

export const CATALOGUE_JOBS: JobDefinition[] = [];
