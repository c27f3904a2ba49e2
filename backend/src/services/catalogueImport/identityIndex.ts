import { type RawBuilder, sql } from 'kysely';

import { addToGroup } from '../../core/collections';
import type { Database } from '../../db/database';
import { type ExternalId, getExternalIdKey } from './catalogueRecord';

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

export const loadIdentityIndex = async <Row extends { id: string }>(
  db: Database,
  { entity, lookups, isNamesake, getNameKey }: IdentityQuery<Row>,
): Promise<IdentityIndex<Row>> => {
  const table = sql.table(`${entity}s`);
  const linkTable = sql.table(`${entity}_external_ids`);
  const idColumn = sql.ref(`${entity}_id`);
  // Namesakes are left out if the lookup's source has given every one of them an id.
  const { rows } = await sql<Row & { links: ExternalId[] | null }>`
    select *, (select json_agg(link) from ${linkTable} as link where ${idColumn} = entity.id) as links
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
    order by (select weight from ${sql.table(`${entity}_search`)} where id = entity.id) desc, id
  `.execute(db);

  const rowsByNameKey = new Map<string, Row[]>();
  const rowsByExternalId = new Map<string, Row>();
  const sourcesByRow = new Map<Row, string[]>();
  const addRow = (row: Row): void =>
    addToGroup(rowsByNameKey, getNameKey(row), row);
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
