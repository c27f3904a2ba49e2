import type { Recommendation } from '@fullspin/contract/discover';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalWrites } from '../../hooks/useLocalWrites';
import { type Resource, useResource } from '../../hooks/useResource';
import { discoverApi, useDismissAlbumMutation } from '../../redux/api/discover';
import type { Write } from '../../redux/outbox/outboxSlice';
import { projectStars } from '../../redux/outbox/projections';

interface Recommendations {
  resource: Resource<unknown>;
  items: Recommendation[] | undefined;
  dismissAlbum(albumId: string): Promise<void>;
}

const isLoggedOrRated = (albumId: string, writes: Write[]): boolean =>
  projectStars(albumId, null, writes) !== null ||
  writes.some(
    ({ operation }) =>
      operation.type === 'createLog' && operation.log.album.id === albumId,
  );

/** A dismissed, logged or rated album leaves at once. A saved one stays until the next load, so the bookmark can be undone. */
export const useRecommendations = (isEnabled: boolean): Recommendations => {
  const showError = useErrorToast();
  const [requestDismissal] = useDismissAlbumMutation();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const resource = useResource(
    discoverApi.endpoints.getRecommendations,
    isEnabled ? undefined : skipToken,
  );
  const { data } = resource;
  const localWrites = useLocalWrites(resource);

  const items = useMemo(
    () =>
      data?.items.filter(
        ({ album }) =>
          !dismissedIds.includes(album.id) &&
          !isLoggedOrRated(album.id, localWrites),
      ),
    [data, dismissedIds, localWrites],
  );

  const dismissAlbum = async (albumId: string): Promise<void> => {
    setDismissedIds(ids => [...ids, albumId]);
    const { error } = await requestDismissal(albumId);
    if (error) {
      setDismissedIds(ids => ids.filter(id => id !== albumId));
      showError(error);
    }
  };

  return { resource, items, dismissAlbum };
};
