import type { Page } from '@fullspin/contract/pages';
import { useMemo } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalWrites } from '../../hooks/useLocalWrites';
import {
  type PagedResource,
  usePagedResource,
} from '../../hooks/usePagedResource';
import { reviewsApi, type ReviewSort } from '../../redux/api/reviews';
import {
  type LocalReview,
  projectReviews,
} from '../../redux/outbox/albumProjections';
import type { Operation } from '../../redux/outbox/operations';
import { selectProfile } from '../../redux/session';

const canChangeReview = (operation: Operation): boolean =>
  'log' in operation || 'review' in operation;

/** An album's reviews, with the user's unsynced additions, edits and deletions. */
export const useAlbumReviews = (
  albumId: string,
  sort: ReviewSort,
): PagedResource<Page<LocalReview>> => {
  const author = useAppSelector(selectProfile);
  const resource = usePagedResource(reviewsApi.endpoints.getAlbumReviews, {
    albumId,
    sort,
  });
  const { data } = resource;
  const localWrites = useLocalWrites(resource, canChangeReview);
  return {
    ...resource,
    data: useMemo(
      () =>
        data && author
          ? projectReviews(data, localWrites, { albumId, author })
          : data,
      [albumId, author, data, localWrites],
    ),
  };
};
