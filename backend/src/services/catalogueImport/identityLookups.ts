import { type RawBuilder, sql } from 'kysely';

import { splitArray } from '../../core/collections';
import type { Database } from '../../db/database';
import type { Bindable } from '../../db/precompiledQuery';
import type { StoredAlbum, StoredArtist } from '../catalogue/catalogueRows';
import { type AlbumKeys, isNamesakeOf } from '../catalogue/namesakes';
import { ALBUM_WEIGHT } from '../search/searchRanks';
import type { ExternalId } from './catalogueRecord';
import type { FoundRow } from './identityIndex';

const LOOKUP_CHUNK_SIZE = 250;
const LOOKUP_SOURCE = sql.ref<string>('lookup.source');

type Entity = 'album' | 'artist';

const WEIGHTS: Record<Entity, RawBuilder<number>> = {
  album: sql`coalesce((select ${ALBUM_WEIGHT} from album_totals where album_id = albums.id), popularity)`,
  artist: sql`coalesce((select weight from artist_search where id = artists.id), 0)`,
};

/** True if `source` has given the row `alias` no id. */
export const isUnlinked = (
  entity: Entity,
  alias: string,
  source: Bindable<string>,
): RawBuilder<boolean> => sql`((
  select true from ${sql.table(`${entity}_external_ids`)}
  where ${sql.ref(`${entity}_id`)} = ${sql.ref(`${alias}.id`)} and source = ${source}
) is null)`;

/** Runs one query for each chunk of `lookups`, in parallel, and concatenates their rows. */
const runLookups = async <Row>(
  db: Database,
  lookups: unknown[],
  buildQuery: (lookupsJson: string) => RawBuilder<Row>,
): Promise<Row[]> => {
  const results = await Promise.all(
    splitArray(lookups, LOOKUP_CHUNK_SIZE).map(chunk =>
      buildQuery(JSON.stringify(chunk)).execute(db),
    ),
  );
  return results.flatMap(result => result.rows);
};

const selectRows = <Row>(
  entity: Entity,
  idsQuery: RawBuilder<unknown>,
): RawBuilder<FoundRow<Row>> => {
  const links = sql.raw(
    `(select json_agg(link) from ${entity}_external_ids as link where ${entity}_id = ${entity}s.id)`,
  );
  return sql`
    select *, ${links} as links, ${WEIGHTS[entity]} as weight
    from ${sql.table(`${entity}s`)} where id = any(array(${idsQuery}))
  `;
};

/** Finds the album with each external id, or else all its namesakes, unless the source has given each of them an id. */
export const findAlbumRows = (
  db: Database,
  lookups: (AlbumKeys & Partial<ExternalId>)[],
): Promise<FoundRow<StoredAlbum>[]> =>
  runLookups(db, lookups, lookupsJson =>
    selectRows(
      'album',
      sql`
        select unnest(coalesce(
          (
            select array[album_id] from album_external_ids
            where array[source, external_id] = array[lookup.source, lookup.external_id]
          ),
          (select array_agg(id) from albums where ${isNamesakeOf('lookup')} having bool_or(${isUnlinked('album', 'albums', LOOKUP_SOURCE)}))
        ))
        from json_to_recordset(${lookupsJson}) as lookup (
          source text, external_id text, artist_key text, title_key text
        )
      `,
    ),
  );

export const findArtistRows = async (
  db: Database,
  ids: string[],
): Promise<FoundRow<StoredArtist>[]> => {
  const idsQuery = sql`select unnest(${ids}::bigint[])`;
  const { rows } = await selectRows<StoredArtist>('artist', idsQuery).execute(
    db,
  );
  return rows;
};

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
