import { type Album, getReleaseDecade } from '@fullspin/contract/albums';
import type {
  RatedAlbum,
  RatingGroup,
  RatingSort,
  RatingsSummary,
} from '@fullspin/contract/ratedAlbums';
import { createNameKey } from '@fullspin/contract/searchText';

import type { RatingFilter } from '../api/diary';
import type { Write } from './outboxSlice';
import { getRatingChanges } from './projections';

const MAX_ID_LENGTH = 18;

interface Ordering {
  isDescending: boolean;
  getColumns(rating: RatedAlbum): (string | number)[];
}

/** The orders of `GET /ratings`. The album id is the last column of each. */
const ORDERINGS: Record<RatingSort, Ordering> = {
  lastRated: { isDescending: true, getColumns: ({ givenAt }) => [givenAt] },
  firstRated: { isDescending: false, getColumns: ({ givenAt }) => [givenAt] },
  mostStars: {
    isDescending: true,
    getColumns: ({ stars, givenAt }) => [stars, givenAt],
  },
  fewestStars: {
    isDescending: false,
    getColumns: ({ stars, givenAt }) => [stars, givenAt],
  },
  newestRelease: {
    isDescending: true,
    getColumns: ({ album }) => [album.releaseDate ?? ''],
  },
  oldestRelease: {
    isDescending: false,
    getColumns: ({ album }) => [album.releaseDate ?? '~'],
  },
  artist: {
    isDescending: false,
    getColumns: ({ album }) => [
      createNameKey(album.artistName),
      album.releaseDate ?? '~',
    ],
  },
};

/** A binary search, because name keys are too slow to compute for thousands of rows. */
const findInsertionIndex = (
  ratings: RatedAlbum[],
  newRating: RatedAlbum,
  { isDescending, getColumns }: Ordering,
): number => {
  const getSortKey = (rating: RatedAlbum): string =>
    [...getColumns(rating), rating.album.id.padStart(MAX_ID_LENGTH)].join(' ');
  const newKey = getSortKey(newRating);
  let start = 0;
  let end = ratings.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    const key = getSortKey(ratings[middle] as RatedAlbum);
    if (isDescending ? key > newKey : key < newKey) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
};

const createRatingGroup = (
  album: Album,
  stars: number,
  albumCount: number,
): RatingGroup => ({
  stars,
  genre: album.genre,
  decade: getReleaseDecade(album.releaseDate),
  albumCount,
});

export const matchesRatingFilter = (
  group: RatingGroup,
  { stars, genre, decade }: RatingFilter,
): boolean =>
  (stars === null || group.stars === stars) &&
  (genre === null || group.genre === genre) &&
  (decade === null || group.decade === decade);

/** Applies `writes` to the loaded part of the list that `filter` selects. */
export const projectRatedAlbums = (
  ratings: RatedAlbum[],
  writes: Write[],
  filter: RatingFilter,
  hasNextPage: boolean,
): RatedAlbum[] => {
  const ordering = ORDERINGS[filter.sort];
  const lastChangesByAlbumId = new Map(
    getRatingChanges(writes).map(change => [change.album.id, change]),
  );
  const projected = ratings.filter(
    ({ album }) => !lastChangesByAlbumId.has(album.id),
  );
  for (const { album, rating } of lastChangesByAlbumId.values()) {
    if (
      !rating ||
      !matchesRatingFilter(createRatingGroup(album, rating.stars, 1), filter)
    ) {
      continue;
    }
    const ratedAlbum = { album, stars: rating.stars, givenAt: rating.givenAt };
    // A rating that sorts after the loaded pages is inserted once its page has loaded.
    if (
      !hasNextPage ||
      findInsertionIndex(ratings, ratedAlbum, ordering) < ratings.length
    ) {
      const index = findInsertionIndex(projected, ratedAlbum, ordering);
      projected.splice(index, 0, ratedAlbum);
    }
  }
  return projected;
};

/** Appends a group per changed rating. A replaced rating has an `albumCount` of -1. */
export const projectRatingGroups = (
  summary: RatingsSummary,
  writes: Write[],
): RatingGroup[] => {
  const groups = [...summary.groups];
  const starsByAlbumId = { ...summary.starsByAlbumId };
  for (const { album, previousStars, rating } of getRatingChanges(writes)) {
    const countedStars =
      album.id in starsByAlbumId ? starsByAlbumId[album.id] : previousStars;
    if (countedStars) {
      groups.push(createRatingGroup(album, countedStars, -1));
    }
    if (rating) {
      groups.push(createRatingGroup(album, rating.stars, 1));
    }
    starsByAlbumId[album.id] = rating?.stars ?? null;
  }
  return groups;
};

/** Applies `writes` to the user's stars for the albums of `artistId`. */
export const projectArtistStars = (
  artistId: string,
  starsByAlbumId: Record<string, number>,
  writes: Write[],
): Record<string, number> => {
  const projected = { ...starsByAlbumId };
  for (const { album, rating } of getRatingChanges(writes)) {
    if (rating && album.artistId === artistId) {
      projected[album.id] = rating.stars;
    } else {
      delete projected[album.id];
    }
  }
  return projected;
};
