import type { Page } from '@fullspin/contract/pages';
import type { RatedAlbum, RatingGroup } from '@fullspin/contract/ratedAlbums';
import { useMemo } from 'react';

import { useLocalWrites } from '../../hooks/useLocalWrites';
import {
  type PagedResource,
  usePagedResource,
} from '../../hooks/usePagedResource';
import { useResource } from '../../hooks/useResource';
import { diaryApi, type RatingFilter } from '../../redux/api/diary';
import {
  projectRatedAlbums,
  projectRatingGroups,
} from '../../redux/outbox/ratingProjections';
import { useRefetchAfterManyWrites } from './useRefetchAfterManyWrites';

interface RatedAlbums {
  resource: PagedResource<Page<RatedAlbum>>;
  ratings: RatedAlbum[];
  /** The groups of all ratings, whatever the filter. Undefined until they have loaded. */
  groups: RatingGroup[] | undefined;
}

/** The user's ratings that match `filter`, local writes included. */
export const useRatedAlbums = (filter: RatingFilter): RatedAlbums => {
  const list = usePagedResource(diaryApi.endpoints.getRatings, filter);
  const summary = useResource(diaryApi.endpoints.getRatingsSummary, undefined);
  useRefetchAfterManyWrites(list);

  const { data, hasNextPage } = list;
  const localWrites = useLocalWrites(list);
  const summaryWrites = useLocalWrites(summary);
  return {
    resource: {
      ...list,
      refetch: () => Promise.all([list.refetch(), summary.refetch()]),
    },
    ratings: useMemo(
      () => projectRatedAlbums(data ?? [], localWrites, filter, hasNextPage),
      [data, localWrites, filter, hasNextPage],
    ),
    groups: summary.data && projectRatingGroups(summary.data, summaryWrites),
  };
};
