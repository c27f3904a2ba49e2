import { type RawBuilder, sql } from 'kysely';

import { splitArray } from '../../core/collections';
import { bindRows, type ColumnTypes } from '../../db/bindRows';
import type { Database } from '../../db/database';
import type { Bindable } from '../../db/precompiledQuery';
import { ALBUM_WEIGHT } from '../search/searchRanks';
import type { ExternalId } from './catalogueRecord';

const LOOKUP_CHUNK_SIZE = 500;
export const EXTERNAL_ID_COLUMNS = {
  source: 'text',
  external_id: 'text',
} as const;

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
export const runLookups = async <Lookup extends object, Row>(
  db: Database,
  lookups: Lookup[],
  columnTypes: ColumnTypes<NoInfer<Lookup>>,
  buildQuery: (lookupRows: RawBuilder<unknown>) => RawBuilder<Row>,
): Promise<Row[]> => {
  const results = await Promise.all(
    splitArray(lookups, LOOKUP_CHUNK_SIZE).map(chunk =>
      buildQuery(bindRows(chunk, columnTypes)).execute(db),
    ),
  );
  return results.flatMap(result => result.rows);
};

/** Runs `runLookups` on the external id of each of `records` that has one, with its `record_index`. */
export const runIdLookups = <Row>(
  db: Database,
  records: { externalId: ExternalId | null }[],
  buildQuery: (lookupRows: RawBuilder<unknown>) => RawBuilder<Row>,
): Promise<Row[]> =>
  runLookups(
    db,
    records
      .map(({ externalId }, index) => ({
        record_index: index,
        source: externalId?.source,
        external_id: externalId?.external_id,
      }))
      .filter(lookup => lookup.source !== undefined),
    { record_index: 'integer', ...EXTERNAL_ID_COLUMNS },
    buildQuery,
  );

/** Returns a subquery of `FoundRow`s. `offset 0` keeps it from being flattened, so that it is one index look-up. */
export const selectFoundRows = (
  entity: Entity,
  condition: RawBuilder<unknown>,
  weight: RawBuilder<number> = WEIGHTS[entity],
): RawBuilder<unknown> => {
  const linkSources = sql.raw(
    `to_jsonb(array(select source from ${entity}_external_ids where ${entity}_id = ${entity}s.id))`,
  );
  return sql`(
    select *, ${linkSources} as link_sources, ${weight} as weight
    from ${sql.table(`${entity}s`)} where ${condition} offset 0
  )`;
};
