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
  /** Call it after the linked rows are saved and have ids. */
  saveLinks(): Promise<void>;
}

interface IdentityQuery<Row> {
  entity: 'album' | 'artist';
  externalIds: (ExternalId | null)[];
  namesakeIdsQuery: RawBuilder<unknown>;
  getNameKey(row: Row): string;
}

export const loadIdentityIndex = async <Row extends { id: string }>(
  db: Database,
  { entity, externalIds, namesakeIdsQuery, getNameKey }: IdentityQuery<Row>,
): Promise<IdentityIndex<Row>> => {
  const linkTable = sql.table(`${entity}_external_ids`);
  const idColumnName = `${entity}_id`;
  const idColumn = sql.ref(idColumnName);
  const { rows } = await sql<Row & { links: ExternalId[] | null }>`
    select *, (select json_agg(link) from ${linkTable} as link where ${idColumn} = entity.id) as links
    from ${sql.table(`${entity}s`)} as entity
    where id = any(array(
      ${namesakeIdsQuery}
      union all
      select (select ${idColumn} from ${linkTable} where source = ids.source and external_id = ids.external_id)
      from json_populate_recordset(null::${linkTable}, ${JSON.stringify(externalIds.filter(Boolean))}) as ids
    ))
    order by (select weight from ${sql.table(`${entity}_search`)} where id = entity.id) desc, id
  `.execute(db);

  const rowsByNameKey = new Map<string, Row[]>();
  const rowsByExternalId = new Map<string, Row>();
  const sourcesByRow = new Map<Row, string[]>();
  const newLinks = new Map<string, [ExternalId, Row]>();
  const addRow = (row: Row): void =>
    addToGroup(rowsByNameKey, getNameKey(row), row);
  const indexLink = (externalId: ExternalId, row: Row): void => {
    rowsByExternalId.set(getExternalIdKey(externalId), row);
    addToGroup(sourcesByRow, row, externalId.source);
  };
  for (const row of rows) {
    addRow(row);
    row.links?.forEach(link => indexLink(link, row));
  }

  return {
    addRow,
    findByExternalId: externalId =>
      externalId
        ? rowsByExternalId.get(getExternalIdKey(externalId))
        : undefined,
    listNamesakes: (nameKey, externalId) =>
      (rowsByNameKey.get(nameKey) ?? []).filter(
        row =>
          !(externalId && sourcesByRow.get(row)?.includes(externalId.source)),
      ),
    linkExternalId: (externalId, row) => {
      indexLink(externalId, row);
      newLinks.set(getExternalIdKey(externalId), [externalId, row]);
    },
    saveLinks: async () => {
      const links = Array.from(newLinks.values(), ([externalId, row]) => ({
        ...externalId,
        [idColumnName]: row.id,
      }));
      await sql`
        insert into ${linkTable}
        select * from json_populate_recordset(null::${linkTable}, ${JSON.stringify(links)})
        on conflict (external_id, source) do update set ${idColumn} = excluded.${idColumn}
      `.execute(db);
    },
  };
};
