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
export const LOOKUP_SOURCE = sql.ref<string>('lookup.source');

type Entity = 'album' | 'artist';

export const WEIGHTS: Record<Entity, RawBuilder<number>> = {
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
export const runLookups = async <Row>(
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
  if (ids.length === 0) {
    return [];
  }
  const idsQuery = sql`select unnest(${ids}::bigint[])`;
  const { rows } = await selectRows<StoredArtist>('artist', idsQuery).execute(
    db,
  );
  return rows;
};
