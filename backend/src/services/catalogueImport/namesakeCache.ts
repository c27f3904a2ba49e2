import { LRUCache } from 'lru-cache';

import { groupBy } from '../../core/collections';
import type { Database } from '../../db/database';
import {
  type ArtistLookup,
  type ArtistNamesakes,
  findArtistNamesakes,
  findArtistRows,
  type FoundArtist,
} from './artistLookups';

const MIN_CACHED_ARTIST_COUNT = 5;
const MAX_CACHE_SIZE = 100_000;

const getLookupKey = ({ name_key, source }: ArtistLookup): string =>
  `${name_key} ${source ?? ''}`;

/** True if, since `namesakes` was loaded, `artist` was renamed or another import linked them. */
const isStale = (namesakes: ArtistNamesakes, artist: FoundArtist): boolean =>
  artist.name_key !== namesakes.name_key ||
  artist.link_sources.some(source => source === namesakes.source);

/** Keeps an import from reading all artists of a common name again for each further one. Its caller holds `lockArtists`. */
export interface NamesakeCache {
  /** Returns the artists that `lookups` can match: the heaviest unlinked namesakes, at most one per lookup. */
  findCandidates(lookups: ArtistLookup[]): Promise<FoundArtist[]>;
  /** Records that each of `lookups` resolved to the artist id at the same index. */
  recordMatches(lookups: ArtistLookup[], artistIds: string[]): void;
}

export const createNamesakeCache = (db: Database): NamesakeCache => {
  const namesakesByNameKey = new LRUCache<string, ArtistNamesakes>({
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: namesakes => namesakes.artist_count,
  });

  const getCachedNamesakes = (
    lookup: ArtistLookup,
  ): ArtistNamesakes | undefined => {
    const namesakes = namesakesByNameKey.get(lookup.name_key);
    return namesakes?.source === lookup.source ? namesakes : undefined;
  };

  const findNamesakes = async (
    lookups: ArtistLookup[],
  ): Promise<ArtistNamesakes[]> => {
    const cachedRows = lookups.flatMap(
      lookup => getCachedNamesakes(lookup) ?? [],
    );
    const loadedRows = await findArtistNamesakes(
      db,
      lookups.filter(lookup => !getCachedNamesakes(lookup)),
    );
    for (const row of loadedRows) {
      if (row.artist_count >= MIN_CACHED_ARTIST_COUNT) {
        namesakesByNameKey.set(row.name_key, row);
      }
    }
    return [...cachedRows, ...loadedRows];
  };

  const findCandidates = async (
    lookups: ArtistLookup[],
  ): Promise<FoundArtist[]> => {
    const lookupsByKey = groupBy(lookups, getLookupKey);
    const rows = await findNamesakes(
      Array.from(lookupsByKey.values(), equalLookups => equalLookups[0]!),
    );
    const listCandidateIds = (row: ArtistNamesakes): string[] =>
      row.unlinked_ids.slice(0, lookupsByKey.get(getLookupKey(row))!.length);
    const artists = await findArtistRows(db, rows.flatMap(listCandidateIds));
    const artistsById = new Map(artists.map(artist => [artist.id, artist]));
    const hasStaleRow = rows.some(row =>
      listCandidateIds(row).some(id => isStale(row, artistsById.get(id)!)),
    );
    if (hasStaleRow) {
      namesakesByNameKey.clear();
      return findCandidates(lookups);
    }
    return artists;
  };

  return {
    findCandidates,
    recordMatches: (lookups, artistIds) => {
      for (const [index, lookup] of lookups.entries()) {
        const namesakes = getCachedNamesakes(lookup);
        if (!namesakes) {
          // The artist may be new, and so missing from another source's entry.
          namesakesByNameKey.delete(lookup.name_key);
        } else if (lookup.source !== null) {
          namesakes.unlinked_ids = namesakes.unlinked_ids.filter(
            id => id !== artistIds[index],
          );
        }
      }
    },
  };
};
