import { refreshSearchRanks } from '../services/search/searchRanks';
import type { JobDefinition } from './types';

export const CATALOGUE_JOBS: JobDefinition[] = [
  {
    name: 'refresh_search_ranks',
    schedule: '40 * * * *',
    run: ({ db }) => refreshSearchRanks(db),
  },
];
