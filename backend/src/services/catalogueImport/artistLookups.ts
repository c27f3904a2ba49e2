import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { StoredArtist } from '../catalogue/catalogueRows';
import { type AlbumKeys, isNamesakeOf } from '../catalogue/namesakes';
import { type ArtistRecord, getExternalIdKey } from './catalogueRecord';
import type { FoundRow } from './identityIndex';
import {
  isUnlinked,
  runLookups,
  selectFoundRows,
  WEIGHTS,
} from './identityLookups';
import type { BatchEntry } from './sourceBatches';

/** It sorts an artist whom an album identifies after the namesakes that other records can match. */
const IDENTIFIED_WEIGHT = sql.lit<number>(-1);

interface AlbumLookup extends AlbumKeys {
  entry_index: number;
  release_date: string | null;
}

const ALBUM_LOOKUP_COLUMNS = {
  entry_index: 'integer',
  artist_key: 'text',
  title_key: 'text',
  release_date: 'text',
} as const;

const buildAlbumLookup = (
  { draft }: BatchEntry,
  index: number,
): AlbumLookup => ({
  entry_index: index,
  artist_key: draft.artist_key,
  title_key: draft.title_key,
  release_date: draft.release_date,
});

/** True if the row of `albums` has the names of the row `lookup`, and no other year. */
const IS_SAME_ALBUM = sql`
  ${isNamesakeOf('lookup')} and (left(release_date, 4) = left(lookup.release_date, 4)) is not false
`;

export type FoundArtist = FoundRow<StoredArtist>;

export interface ArtistLookup {
  name_key: string;
  /** The source of the artist's external id, if there is one. */
  source: string | null;
}

export interface ArtistNamesakes extends ArtistLookup {
  /** The number of artists with `name_key`. */
  artist_count: number;
  /** Those of them to which `source` has given no id, heaviest first. */
  unlinked_ids: string[];
}

export const findArtistRows = (
  db: Database,
  ids: string[],
): Promise<FoundArtist[]> =>
  runLookups(
    db,
    ids.map(id => ({ id })),
    { id: 'bigint' },
    lookupRows => sql<FoundArtist>`
      select artist.* from ${lookupRows} as lookup, lateral ${selectFoundRows('artist', sql`id = lookup.id`)} as artist
    `,
  );

/** Returns one row for each of `lookups` whose name an artist has. */
export const findArtistNamesakes = (
  db: Database,
  lookups: ArtistLookup[],
): Promise<ArtistNamesakes[]> =>
  runLookups(
    db,
    lookups,
    { name_key: 'text', source: 'text' },
    lookupRows => sql<ArtistNamesakes>`
      select * from ${lookupRows} as lookup,
      lateral (
        select count(*)::int as artist_count, coalesce(
          array_agg(id order by ${WEIGHTS.artist} desc, id)
            filter (where ${isUnlinked('artist', 'artists', sql.ref('lookup.source'))}),
          '{}'
        ) as unlinked_ids
        from artists where name_key = lookup.name_key having count(*) > 0
      ) as namesakes
    `,
  );

/**
 * Returns, for each of `entries` and its lookup, an unlinked namesake who has one of the artist's albums in
 * `entries`. A stored album counts only if its own source gave its artist an id, and so did not guess by name.
 */
export const findAlbumArtists = async (
  db: Database,
  entries: BatchEntry[],
  lookups: ArtistLookup[],
): Promise<(FoundArtist | undefined)[]> => {
  const rows = await runLookups(
    db,
    entries
      .map(buildAlbumLookup)
      .map((lookup, index) => Object.assign(lookup, lookups[index]!))
      .filter(lookup => lookup.source !== null),
    { ...ALBUM_LOOKUP_COLUMNS, name_key: 'text', source: 'text' },
    lookupRows => sql<FoundArtist & { entry_index: number }>`
      select entry_index, namesake.* from ${lookupRows} as lookup,
      lateral (
        select artist.* from (
          select artist_id as album_artist_id, source as album_source from albums
          where ${IS_SAME_ALBUM} offset 0
        ) as album,
        lateral ${selectFoundRows('artist', sql`id = album_artist_id`, IDENTIFIED_WEIGHT)} as artist
        where artist.name_key = lookup.name_key
          and link_sources ? album_source and not link_sources ? lookup.source
        order by album_artist_id limit 1
      ) as namesake
    `,
  );
  const idKeys = entries.map(
    ({ artist: { externalId } }) => externalId && getExternalIdKey(externalId),
  );
  const artistsByKey = new Map(rows.map(row => [idKeys[row.entry_index], row]));
  return idKeys.map(idKey => artistsByKey.get(idKey));
};

/**
 * Returns the stored album's artist for each of `entries` whose own artist has neither an id nor a namesake,
 * as in a joint credit. The album keeps its artist, so a new one would have no album.
 */
export const findArtistsByCredit = async (
  db: Database,
  entries: BatchEntry[],
): Promise<{ record: ArtistRecord; id: string }[]> => {
  const unidentifiedEntries = entries.filter(entry => !entry.artist.externalId);
  const rows = await runLookups(
    db,
    unidentifiedEntries.map(buildAlbumLookup),
    ALBUM_LOOKUP_COLUMNS,
    lookupRows => sql<{ entry_index: number; artist_id: string }>`
      select entry_index, artist_id from ${lookupRows} as lookup,
      lateral (select artist_id from albums where ${IS_SAME_ALBUM} limit 1) as album
      where (select true from artists where name_key = lookup.artist_key limit 1) is null
    `,
  );
  return rows.map(row => ({
    record: unidentifiedEntries[row.entry_index]!.artist,
    id: row.artist_id,
  }));
};
