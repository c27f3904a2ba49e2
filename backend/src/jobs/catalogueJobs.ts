import { refreshAlbumCounts } from '../services/artists/artistDetails';
import { completeIndexing } from '../services/search/searchQueue';
import { refreshSearchRanks } from '../services/search/searchRanks';
import type { JobDefinition } from './types';

export const CATALOGUE_JOBS: JobDefinition[] = [
  {
    name: 'index_queued_search_entries',
    schedule: '*/5 * * * *',
    run: ({ db }) => completeIndexing(db),
  },
  {
    name: 'refresh_search_ranks',
    schedule: '40 * * * *',
    run: ({ db }) => refreshSearchRanks(db),
  },
  {
    // An interrupted catalogue import has not refreshed the counts itself.
    name: 'refresh_album_counts',
    schedule: '50 * * * *',
    run: ({ db }) => refreshAlbumCounts(db),
  },
];
