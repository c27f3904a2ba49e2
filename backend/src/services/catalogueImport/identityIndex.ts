import { type RawBuilder, sql } from 'kysely';

import { addToGroup, splitArray } from '../../core/collections';
import type { Database } from '../../db/database';
import { type ExternalId, getExternalIdKey } from './catalogueRecord';

const LOOKUP_CHUNK_SIZE = 350;

/** The stored and new albums, or artists, that one batch of records can refer to. */
export interface IdentityIndex<Row> {
  findByExternalId(externalId: ExternalId | null): Row | undefined;
  /** Lists the rows with `nameKey`, except those to which the source of `externalId` gave another id. */
  listNamesakes(nameKey: string, externalId: ExternalId | null): Row[];
  addRow(row: Row): void;
  linkExternalId(externalId: ExternalId, row: Row): void;
}

/** A record's external id, if any, and its name keys. */
interface Lookup extends Partial<ExternalId> {
  artist_key: string;
  title_key?: string;
}

interface IdentityQuery<Row> {
  entity: 'album' | 'artist';
  lookups: Lookup[];
  /** Compares the row `namesake` with `lookup`, whose external id belongs to the row `linked_id`. */
  isNamesake: RawBuilder<boolean>;
  getNameKey(row: Row): string;
}

type FoundRow<Row> = Row & { weight: number; links: ExternalId[] | null };

const findRows = async <Row>(
  db: Database,
  { entity, lookups, isNamesake }: IdentityQuery<Row>,
): Promise<FoundRow<Row>[]> => {
  const table = sql.table(`${entity}s`);
  const linkTable = sql.table(`${entity}_external_ids`);
  const idColumn = sql.ref(`${entity}_id`);
  // Namesakes are left out if the lookup's source has given every one of them an id.
  const { rows } = await sql<FoundRow<Row>>`
    select *, (select json_agg(link) from ${linkTable} as link where ${idColumn} = entity.id) as links,
      coalesce((select weight from ${sql.table(`${entity}_search`)} where id = entity.id), 0) as weight
    from ${table} as entity
    where id = any(array(
      select unnest(array_remove(linked_id || (
        select array_agg(id) from ${table} as namesake where ${isNamesake}
        having bool_or(
          (select true from ${linkTable} where ${idColumn} = namesake.id and source = lookup.source) is null
        )
      ), null))
      from (
        select *, (
          select ${idColumn} from ${linkTable} where source = ids.source and external_id = ids.external_id
        ) as linked_id
        from json_to_recordset(${JSON.stringify(lookups)}) as ids (
          source text, external_id text, artist_key text, title_key text
        )
        offset 0
      ) as lookup
    ))
  `.execute(db);
  return rows;
};

/** Runs chunks of the lookups in parallel, unless `db` is a transaction. Namesakes are listed heaviest first. */
export const loadIdentityIndex = async <Row extends { id: string }>(
  db: Database,
  query: IdentityQuery<Row>,
): Promise<IdentityIndex<Row>> => {
  const chunkRows = await Promise.all(
    splitArray(query.lookups, LOOKUP_CHUNK_SIZE).map(lookups =>
      findRows(db, { ...query, lookups }),
    ),
  );
  const rowsById = new Map(chunkRows.flat().map(row => [row.id, row]));
  const rows = [...rowsById.values()].sort(
    (first, second) =>
      second.weight - first.weight || Number(first.id) - Number(second.id),
  );

  const rowsByNameKey = new Map<string, Row[]>();
  const rowsByExternalId = new Map<string, Row>();
  const sourcesByRow = new Map<Row, string[]>();
  const addRow = (row: Row): void =>
    addToGroup(rowsByNameKey, query.getNameKey(row), row);
  const linkExternalId = (externalId: ExternalId, row: Row): void => {
    rowsByExternalId.set(getExternalIdKey(externalId), row);
    addToGroup(sourcesByRow, row, externalId.source);
  };
  for (const row of rows) {
    addRow(row);
    row.links?.forEach(link => linkExternalId(link, row));
  }

  return {
    addRow,
    linkExternalId,
    findByExternalId: externalId =>
      externalId
        ? rowsByExternalId.get(getExternalIdKey(externalId))
        : undefined,
    listNamesakes: (nameKey, externalId) =>
      (rowsByNameKey.get(nameKey) ?? []).filter(
        row =>
          !(externalId && sourcesByRow.get(row)?.includes(externalId.source)),
      ),
  };
};
