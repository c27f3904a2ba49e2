import { type Album, getReleaseDecade } from '@fullspin/contract/albums';
import type { Genre } from '@fullspin/contract/genres';
import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import {
  buildSearchText,
  createNameKey,
  getQueryWords,
} from '@fullspin/contract/searchText';
import { weakMapMemoize } from '@reduxjs/toolkit';

export const SORT_ORDERS = [
  'newest',
  'oldest',
  'artist',
  'releaseYear',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ItemFilters {
  query: string;
  genre: Genre | null;
  decade: number | null;
}

export const NO_FILTERS: ItemFilters = { query: '', genre: null, decade: null };

// Normalization is too slow to repeat for every item on each keystroke or comparison.
const getSearchText = weakMapMemoize(({ album, note }: ListenLaterItem) =>
  buildSearchText(album.artistName, album.title, note ?? ''),
);
const getArtistKey = weakMapMemoize((album: Album) =>
  createNameKey(album.artistName),
);

const compareStrings = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

// The empty string sorts an unknown date last.
const compareLatestReleaseFirst = (a: Album, b: Album): number =>
  compareStrings(b.releaseDate ?? '', a.releaseDate ?? '');

const COMPARATORS: Record<
  SortOrder,
  (a: ListenLaterItem, b: ListenLaterItem) => number
> = {
  newest: (a, b) => compareStrings(b.addedAt, a.addedAt),
  oldest: (a, b) => compareStrings(a.addedAt, b.addedAt),
  artist: (a, b) =>
    compareStrings(getArtistKey(a.album), getArtistKey(b.album)) ||
    compareLatestReleaseFirst(a.album, b.album),
  releaseYear: (a, b) => compareLatestReleaseFirst(a.album, b.album),
};

export const sortItems = (
  items: ListenLaterItem[],
  sortOrder: SortOrder,
): ListenLaterItem[] => [...items].sort(COMPARATORS[sortOrder]);

/** `query` matches the artist, the title and the note. */
export const filterItems = (
  items: ListenLaterItem[],
  { query, genre, decade }: ItemFilters,
): ListenLaterItem[] => {
  const queryWords = getQueryWords(query);
  return items.filter(
    item =>
      (genre === null || item.album.genre === genre) &&
      (decade === null ||
        getReleaseDecade(item.album.releaseDate) === decade) &&
      queryWords.every(word => getSearchText(item).includes(word)),
  );
};

/**
 * Appends a random album id from `items` to `pickedIds`. No id repeats until all
 * have been picked; the history then restarts with an id other than the last.
 */
export const appendRandomPick = (
  items: ListenLaterItem[],
  pickedIds: string[],
): string[] => {
  const albumIds = items.map(item => item.album.id);
  const drawId = (excludedIds: string[]): string | undefined => {
    const candidateIds = albumIds.filter(id => !excludedIds.includes(id));
    return candidateIds[Math.floor(Math.random() * candidateIds.length)];
  };

  const unpickedId = drawId(pickedIds);
  if (unpickedId) {
    return [...pickedIds, unpickedId];
  }
  const repeatedId = drawId(pickedIds.slice(-1));
  return repeatedId ? [repeatedId] : albumIds;
};
