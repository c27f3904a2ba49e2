import { getReleaseYear } from '@fullspin/contract/albums';

import type { StoredAlbum } from '../catalogue/catalogueRows';
import { getNamesakeKey } from '../catalogue/namesakes';
import {
  type ExternalId,
  MUSICBRAINZ_SOURCE,
  SkippedRowError,
} from './catalogueRecord';
import type { IdentityIndex } from './identityIndex';

const hasSameYear = (first: StoredAlbum, second: StoredAlbum): boolean =>
  getReleaseYear(first.release_date) === getReleaseYear(second.release_date);

/** Refuses to turn an album, with its ratings, into another one because a file renumbered its rows. */
const assertSameAlbum = (album: StoredAlbum, draft: StoredAlbum): void => {
  const agreements = [
    album.artist_key === draft.artist_key,
    album.title_key === draft.title_key,
    hasSameYear(album, draft) || !album.release_date || !draft.release_date,
  ];
  if (
    draft.source !== MUSICBRAINZ_SOURCE &&
    agreements.filter(Boolean).length < 2
  ) {
    throw new SkippedRowError(
      `id belongs to "${album.title}" by ${album.artist_name}; pass a new --source if this file numbers albums differently`,
    );
  }
};

/**
 * Returns the album that `draft` describes: the one with its external id, else with its artist,
 * title and year. An unknown year on either side matches only if no other year competes for it.
 */
export const findMatchingAlbum = (
  index: IdentityIndex<StoredAlbum>,
  draft: StoredAlbum,
  externalId: ExternalId | null,
  batchNamesakes: StoredAlbum[],
): StoredAlbum | undefined => {
  const linkedAlbum = index.findByExternalId(externalId);
  if (linkedAlbum) {
    assertSameAlbum(linkedAlbum, draft);
    return linkedAlbum;
  }
  const namesakeKey = getNamesakeKey(draft);
  const candidates = index.listNamesakes(namesakeKey, externalId);
  const sameYearAlbum = candidates.find(album => hasSameYear(album, draft));
  if (sameYearAlbum || candidates.length === 0) {
    return sameYearAlbum;
  }
  const knownYears = new Set(
    [...index.listNamesakes(namesakeKey, null), ...batchNamesakes]
      .map(album => getReleaseYear(album.release_date))
      .filter(year => year !== null),
  );
  if (candidates.length === 1 && knownYears.size === 1) {
    return candidates[0];
  }
  if (!externalId && !draft.release_date) {
    throw new SkippedRowError(
      'several albums have this artist and title; give release_date or id',
    );
  }
  return undefined;
};
