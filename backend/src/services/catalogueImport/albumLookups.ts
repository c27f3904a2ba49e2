import { sql } from 'kysely';

import { groupBy } from '../../core/collections';
import type { Database } from '../../db/database';
import { lookUpRow } from '../../db/lookUpRow';
import type { StoredAlbum } from '../catalogue/catalogueRows';
import {
  type AlbumKeys,
  getNamesakeKey,
  isNamesakeOf,
} from '../catalogue/namesakes';
import {
  createIdentityIndex,
  type FoundRow,
  type IdentityIndex,
} from './identityIndex';
import { runIdLookups, runLookups, selectFoundRows } from './identityLookups';
import type { BatchEntry } from './sourceBatches';

type FoundAlbum = FoundRow<StoredAlbum>;
type LinkedAlbum = FoundAlbum & { record_index: number };

interface NamesakeLookup extends AlbumKeys {
  /** Albums to which this source has given an id are left out. */
  source: string | null;
  /** The years of the dated albums to load, space-separated, or null for all years. */
  years: string | null;
}

/** Returns the album that has the external id of each of `entries`, if one does. */
const findLinkedAlbums = (
  db: Database,
  entries: BatchEntry[],
): Promise<LinkedAlbum[]> =>
  runIdLookups(
    db,
    entries,
    lookupRows => sql<LinkedAlbum>`
      select record_index, album.* from ${lookupRows} as lookup,
      lateral ${lookUpRow('album_external_ids', sql`array[source, external_id] = array[lookup.source, lookup.external_id]`)},
      lateral ${selectFoundRows('album', sql`id = album_external_ids.album_id`)} as album
    `,
  );

const findNamesakes = (
  db: Database,
  lookups: NamesakeLookup[],
): Promise<FoundAlbum[]> => {
  const condition = sql`${isNamesakeOf('lookup')} and (
    lookup.years is null or release_date is null
    or left(release_date, 4) = any(string_to_array(lookup.years, ' '))
  )`;
  return runLookups(
    db,
    lookups,
    { artist_key: 'text', title_key: 'text', source: 'text', years: 'text' },
    lookupRows => sql<FoundAlbum>`
      select album.* from ${lookupRows} as lookup, lateral ${selectFoundRows('album', condition)} as album
      where (link_sources ? lookup.source) is not true
    `,
  );
};

const listUndatedKeys = (albums: StoredAlbum[]): Set<string> =>
  new Set(albums.filter(album => !album.release_date).map(getNamesakeKey));

/** Returns the albums that `findMatchingAlbum` needs in order to match `entries` by artist, title and year. */
const findCandidates = async (
  db: Database,
  entries: BatchEntry[],
): Promise<FoundAlbum[]> => {
  const undatedEntryKeys = listUndatedKeys(entries.map(entry => entry.draft));
  const lookupsByKey = new Map<string, NamesakeLookup>();
  for (const { draft, externalId } of entries) {
    const namesakeKey = getNamesakeKey(draft);
    const lookupKey = `${namesakeKey} ${externalId?.source ?? ''}`;
    const otherYears = lookupsByKey.get(lookupKey)?.years ?? '';
    lookupsByKey.set(lookupKey, {
      artist_key: draft.artist_key,
      title_key: draft.title_key,
      source: externalId?.source ?? null,
      years: undatedEntryKeys.has(namesakeKey)
        ? null
        : `${otherYears} ${draft.release_date!.slice(0, 4)}`,
    });
  }
  const candidates = await findNamesakes(db, [...lookupsByKey.values()]);

  // Whether an unknown year matches depends on the years of all namesakes, linked ones too.
  const undatedCandidateKeys = listUndatedKeys(candidates);
  const unfilteredLookups = [...groupBy(candidates, getNamesakeKey)]
    .filter(
      ([key]) => undatedEntryKeys.has(key) || undatedCandidateKeys.has(key),
    )
    .map(([, albums]) => ({ ...albums[0]!, source: null, years: null }));
  return [...candidates, ...(await findNamesakes(db, unfilteredLookups))];
};

/** Loads the stored albums that `entries` can match: by external id, or else by name. */
export const loadAlbumIndex = async (
  db: Database,
  entries: BatchEntry[],
): Promise<IdentityIndex<StoredAlbum>> => {
  const linkedAlbums = await findLinkedAlbums(db, entries);
  const linkedIndexes = new Set(linkedAlbums.map(album => album.record_index));
  const candidates = await findCandidates(
    db,
    entries.filter((_entry, index) => !linkedIndexes.has(index)),
  );
  return createIdentityIndex<StoredAlbum>(
    [...linkedAlbums, ...candidates],
    linkedAlbums.map(({ record_index, id }) => ({
      externalId: entries[record_index]!.externalId!,
      id,
    })),
    getNamesakeKey,
  );
};
