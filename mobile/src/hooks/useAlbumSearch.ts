import type { AlbumResult } from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import { useMemo } from 'react';

import { catalogueApi } from '../redux/api/catalogue';
import { projectStars } from '../redux/outbox/projections';
import { useLocalWrites } from './useLocalWrites';
import { type PagedResource, usePagedResource } from './usePagedResource';
import { useSearchQuery } from './useSearchQuery';

export interface AlbumSearch extends PagedResource<Page<AlbumResult>> {
  /** Undefined while the text is too short to search. */
  query: string | undefined;
}

/** Searches albums as `text` is typed. The results' stars include unsynced ratings. */
export const useAlbumSearch = (text: string): AlbumSearch => {
  const { query, queryArg } = useSearchQuery(text);
  const resource = usePagedResource(
    catalogueApi.endpoints.searchAlbums,
    queryArg,
  );
  const { data } = resource;
  const localWrites = useLocalWrites(resource);
  const albums = useMemo(
    () =>
      data?.map(album => ({
        ...album,
        viewerStars: projectStars(album.id, album.viewerStars, localWrites),
      })),
    [data, localWrites],
  );
  return { ...resource, data: albums, query };
};
