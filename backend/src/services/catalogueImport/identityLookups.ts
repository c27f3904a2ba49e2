import { type RawBuilder, sql } from 'kysely';

import { splitArray } from '../../core/collections';
import type { Database } from '../../db/database';
import type { Bindable } from '../../db/precompiledQuery';
import type { StoredAlbum, StoredArtist } from '../catalogue/catalogueRows';
import { type AlbumKeys, isNamesakeOf } from '../catalogue/namesakes';
import type { ExternalId } from './catalogueRecord';
import type { FoundRow } from './identityIndex';

const LOOKUP_CHUNK_SIZE = 250;
const LOOKUP_SOURCE = sql.ref<string>('lookup.source');

type Entity = 'album' | 'artist';

interface ArtistLookup extends Partial<ExternalId> {
  name_key: string;
  max_namesake_count: number;
}

const selectWeight = (entity: Entity): RawBuilder<number> =>
  sql.raw(
    `coalesce((select weight from ${entity}_search where id = ${entity}s.id), 0)`,
  );

/** True if `source` has given the row `alias` no id. */
export const isUnlinked = (
  entity: Entity,
  alias: string,
  source: Bindable<string>,
): RawBuilder<boolean> => sql`((
  select true from ${sql.table(`${entity}_external_ids`)}
  where ${sql.ref(`${entity}_id`)} = ${sql.ref(`${alias}.id`)} and source = ${source}
) is null)`;

/** Loads the rows that `selectIds` selects for each chunk of `lookups`. The chunks run in parallel. */
const findRows = async <Row>(
  db: Database,
  entity: Entity,
  lookups: object[],
  selectIds: (lookupsJson: string) => RawBuilder<unknown>,
): Promise<FoundRow<Row>[]> => {
  const links = sql.raw(
    `(select json_agg(link) from ${entity}_external_ids as link where ${entity}_id = ${entity}s.id)`,
  );
  const results = await Promise.all(
    splitArray(lookups, LOOKUP_CHUNK_SIZE).map(chunk =>
      sql<FoundRow<Row>>`
        select *, ${links} as links, ${selectWeight(entity)} as weight
        from ${sql.table(`${entity}s`)} where id = any(array(${selectIds(JSON.stringify(chunk))}))
      `.execute(db),
    ),
  );
  return results.flatMap(result => result.rows);
};

/** Finds the album with each external id, or else all its namesakes, unless the source has given each of them an id. */
export const findAlbumRows = (
  db: Database,
  lookups: (AlbumKeys & Partial<ExternalId>)[],
): Promise<FoundRow<StoredAlbum>[]> =>
  findRows(
    db,
    'album',
    lookups,
    lookupsJson => sql`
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
  );

/** Finds the artist with each external id, and the heaviest namesakes to which the source has given no id. */
export const findArtistRows = (
  db: Database,
  lookups: ArtistLookup[],
): Promise<FoundRow<StoredArtist>[]> =>
  findRows(
    db,
    'artist',
    lookups,
    lookupsJson => sql`
      select artist.id
      from json_to_recordset(${lookupsJson}) as lookup (
        source text, external_id text, name_key text, max_namesake_count int
      ),
      lateral (
        select artist_id as id from artist_external_ids
        where source = lookup.source and external_id = lookup.external_id
        union all
        (
          select id from artists where name_key = lookup.name_key and ${isUnlinked('artist', 'artists', LOOKUP_SOURCE)}
          order by ${selectWeight('artist')} desc, id limit lookup.max_namesake_count
        )
      ) as artist
    `,
  );
