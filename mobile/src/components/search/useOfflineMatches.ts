import type { Album } from '@fullspin/contract/albums';
import type { AlbumResult } from '@fullspin/contract/catalogue';
import { LIMITS } from '@fullspin/contract/limits';
import { buildSearchText, getQueryWords } from '@fullspin/contract/searchText';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectAlbumHistory } from '../../redux/albumHistory';
import { selectCachedAlbums } from '../../redux/cachedAlbums';

const getSearchText = weakMapMemoize((album: Album) =>
  buildSearchText(album.title, album.artistName),
);

/** The shortest names come first, as `query` covers most of them. */
const searchAlbums = (albums: Album[], query: string): Album[] => {
  const words = getQueryWords(query);
  return albums
    .filter(album => words.every(word => getSearchText(album).includes(word)))
    .sort((a, b) => getSearchText(a).length - getSearchText(b).length)
    .slice(0, LIMITS.pageDefaultSize);
};

/** The albums stored on the device that match `query`, with the user's stars. An undefined `query` matches none. */
export const useOfflineMatches = (query: string | undefined): AlbumResult[] => {
  const albums = useAppSelector(state =>
    query === undefined ? undefined : selectCachedAlbums(state),
  );
  const matches = useMemo(
    () => (albums && query ? searchAlbums(albums, query) : []),
    [albums, query],
  );
  const stars = useAppSelector(
    state =>
      matches.map(({ id }) => selectAlbumHistory(state, id).rating?.stars),
    shallowEqual,
  );
  return matches.map((album, index) => ({
    ...album,
    viewerStars: stars[index] ?? null,
  }));
};
