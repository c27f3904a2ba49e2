import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { StoredAlbum } from '../catalogue/catalogueRows';
import { isNamesakeOf } from '../catalogue/namesakes';
import {
  isUnlinked,
  LOOKUP_SOURCE,
  runLookups,
  WEIGHTS,
} from './identityLookups';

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
 * Finds, for each of `lookups` that has a source, the unlinked namesake who has the album at the
 * same index of `drafts`, in the same year. Returns the artist ids by index.
 */
export const findAlbumArtistIds = async (
  db: Database,
  lookups: ArtistLookup[],
  drafts: StoredAlbum[],
): Promise<Map<number, string>> => {
  const albumLookups = drafts.map(
    ({ artist_key, title_key, release_date }, index) => ({
      index,
      artist_key,
      title_key,
      release_date,
      ...lookups[index],
    }),
  );
  const { rows } = await sql<{ index: number; artist_id: string }>`
    select index, artist_id
    from json_to_recordset(${JSON.stringify(albumLookups)}) as lookup (
      index int, artist_key text, title_key text, release_date text, name_key text, source text
    ),
    lateral (
      select min(id) as artist_id from (
        select artist_id as id from albums
        where ${isNamesakeOf('lookup')} and left(release_date, 4) = left(lookup.release_date, 4)
        offset 0
      ) as artist
      where (select name_key from artists where id = artist.id) = lookup.name_key
        and ${isUnlinked('artist', 'artist', LOOKUP_SOURCE)}
    ) as namesake
    where source is not null and artist_id is not null
  `.execute(db);
  return new Map(rows.map(row => [row.index, row.artist_id]));
};
