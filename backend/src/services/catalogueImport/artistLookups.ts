import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { isNamesakeOf } from '../catalogue/namesakes';
import { type ExternalId, getExternalIdKey } from './catalogueRecord';
import {
  isUnlinked,
  LOOKUP_SOURCE,
  runLookups,
  WEIGHTS,
} from './identityLookups';
import type { BatchEntry } from './sourceBatches';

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

/** Returns one row for each of `lookups` whose name an artist has. */
export const findArtistNamesakes = (
  db: Database,
  lookups: ArtistLookup[],
): Promise<ArtistNamesakes[]> =>
  runLookups(
    db,
    lookups,
    lookupsJson => sql`
      select * from json_to_recordset(${lookupsJson}) as lookup (name_key text, source text),
      lateral (
        select count(*)::int as artist_count, coalesce(
          array_agg(id order by ${WEIGHTS.artist} desc, id)
            filter (where ${isUnlinked('artist', 'artists', LOOKUP_SOURCE)}),
          '{}'
        ) as unlinked_ids
        from artists where name_key = lookup.name_key having count(*) > 0
      ) as namesakes
    `,
  );

/**
 * Returns, for each of `entries` and its lookup, the id of an unlinked namesake who has one of the artist's albums
 * in `entries`. A stored album counts only if its own source gave its artist an id, and so did not guess by name.
 */
export const findAlbumArtistIds = async (
  db: Database,
  entries: BatchEntry[],
  lookups: ArtistLookup[],
): Promise<(string | undefined)[]> => {
  const albumLookups = entries.map(({ artist, draft }, index) => ({
    artist_key: draft.artist_key,
    title_key: draft.title_key,
    release_date: draft.release_date,
    name_key: lookups[index]!.name_key,
    ...artist.externalId,
  }));
  const { rows } = await sql<ExternalId & { artist_id: string }>`
    select source, external_id, artist_id
    from json_to_recordset(${JSON.stringify(albumLookups)}) as lookup (
      artist_key text, title_key text, release_date text, name_key text, source text, external_id text
    ),
    lateral (
      select min(id) as artist_id from (
        select artist_id as id, source as album_source from albums
        where ${isNamesakeOf('lookup')} and (left(release_date, 4) = left(lookup.release_date, 4)) is not false
        offset 0
      ) as artist
      where ${isUnlinked('artist', 'artist', LOOKUP_SOURCE)}
        and not ${isUnlinked('artist', 'artist', sql.ref('album_source'))}
        and (select name_key from artists where id = artist.id) = lookup.name_key
    ) as namesake
    where source is not null and artist_id is not null
  `.execute(db);
  const idsByKey = new Map(
    rows.map(row => [getExternalIdKey(row), row.artist_id]),
  );
  return entries.map(({ artist: { externalId } }) =>
    externalId ? idsByKey.get(getExternalIdKey(externalId)) : undefined,
  );
};
