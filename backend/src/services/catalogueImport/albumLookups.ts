import { sql } from 'kysely';

import { groupBy } from '../../core/collections';
import type { Database } from '../../db/database';
import type { StoredAlbum } from '../catalogue/catalogueRows';
import {
  type AlbumKeys,
  getNamesakeKey,
  isNamesakeOf,
} from '../catalogue/namesakes';
import type { ExternalId } from './catalogueRecord';
import {
  createIdentityIndex,
  type FoundRow,
  type IdentityIndex,
} from './identityIndex';
import {
  EXTERNAL_ID_COLUMNS,
  runLookups,
  selectFoundRows,
} from './identityLookups';
import type { BatchEntry } from './sourceBatches';

type FoundAlbum = FoundRow<StoredAlbum>;
type LinkedAlbum = FoundAlbum & { id_index: number };

interface NamesakeLookup extends AlbumKeys {
  /** Albums to which this source has given an id are left out. */
  source: string | null;
  /** The release dates whose years match, space-separated. An undated album always matches. Null matches all. */
  dates: string | null;
}

/** Returns the album that has each of `externalIds`, with the index of that id. */
const findLinkedAlbums = (
  db: Database,
  externalIds: ExternalId[],
): Promise<LinkedAlbum[]> =>
  runLookups(
    db,
    externalIds.map(({ source, external_id }, index) => ({
      id_index: index,
      source,
      external_id,
    })),
    { id_index: 'integer', ...EXTERNAL_ID_COLUMNS },
    lookupRows => sql<LinkedAlbum>`
      select id_index, album.* from ${lookupRows} as lookup,
      lateral (
        select album_id as linked_id from album_external_ids
        where array[source, external_id] = array[lookup.source, lookup.external_id] limit 1
      ) as link,
      lateral ${selectFoundRows('album', sql`id = linked_id`)} as album
    `,
  );

const findNamesakes = (
  db: Database,
  lookups: NamesakeLookup[],
): Promise<FoundAlbum[]> => {
  const condition = sql`${isNamesakeOf('lookup')} and (strpos(dates, left(release_date, 4)) > 0) is not false`;
  return runLookups(
    db,
    lookups,
    { artist_key: 'text', title_key: 'text', source: 'text', dates: 'text' },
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
    const otherDates = lookupsByKey.get(lookupKey)?.dates ?? '';
    lookupsByKey.set(lookupKey, {
      artist_key: draft.artist_key,
      title_key: draft.title_key,
      source: externalId?.source ?? null,
      dates: undatedEntryKeys.has(namesakeKey)
        ? null
        : `${otherDates} ${draft.release_date}`,
    });
  }
  const candidates = await findNamesakes(db, [...lookupsByKey.values()]);

  // Whether an unknown year matches depends on the years of all namesakes, linked ones too.
  const undatedCandidateKeys = listUndatedKeys(candidates);
  const unfilteredLookups = [...groupBy(candidates, getNamesakeKey)]
    .filter(
      ([key]) => undatedEntryKeys.has(key) || undatedCandidateKeys.has(key),
    )
    .map(([, albums]) => ({ ...albums[0]!, source: null, dates: null }));
  return [...candidates, ...(await findNamesakes(db, unfilteredLookups))];
};

/** Loads the stored albums that `entries` can match: by external id, or else by name. */
export const loadAlbumIndex = async (
  db: Database,
  entries: BatchEntry[],
): Promise<IdentityIndex<StoredAlbum>> => {
  const externalIds = entries
    .map(entry => entry.externalId)
    .filter(externalId => externalId !== null);
  const linkedAlbums = await findLinkedAlbums(db, externalIds);
  const linkedIds = new Map(
    linkedAlbums.map(album => [externalIds[album.id_index]!, album.id]),
  );
  const candidates = await findCandidates(
    db,
    entries.filter(
      ({ externalId }) => !externalId || !linkedIds.has(externalId),
    ),
  );
  return createIdentityIndex<StoredAlbum>(
    [...linkedAlbums, ...candidates],
    linkedIds,
    getNamesakeKey,
  );
};
