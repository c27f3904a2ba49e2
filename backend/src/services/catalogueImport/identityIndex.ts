import { addToGroup } from '../../core/collections';
import { type ExternalId, getExternalIdKey } from './catalogueRecord';

/** The stored and new albums, or artists, that one batch of records can refer to. */
export interface IdentityIndex<Row> {
  findByExternalId(externalId: ExternalId | null): Row | undefined;
  /** Lists the rows with `nameKey`, except those to which the source of `externalId` gave another id. */
  listNamesakes(nameKey: string, externalId: ExternalId | null): Row[];
  addRow(row: Row): void;
  linkExternalId(externalId: ExternalId, row: Row): void;
}

/** A stored row, with its search weight and the sources that have given it an id. */
export type FoundRow<Row> = Row & {
  weight: number;
  link_sources: string[];
};

/** One of a batch's external ids, and the found row that has it. */
export interface StoredLink {
  externalId: ExternalId;
  id: string;
}

/** `foundRows` can repeat a row. Namesakes are listed heaviest first. */
export const createIdentityIndex = <Row extends { id: string }>(
  foundRows: FoundRow<Row>[],
  links: StoredLink[],
  getNameKey: (row: Row) => string,
): IdentityIndex<Row> => {
  const rowsById = new Map(foundRows.map(row => [row.id, row]));
  const rows = [...rowsById.values()].sort(
    (first, second) =>
      second.weight - first.weight || Number(first.id) - Number(second.id),
  );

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
    sourcesByRow.set(row, row.link_sources);
  }
  for (const { externalId, id } of links) {
    rowsByExternalId.set(getExternalIdKey(externalId), rowsById.get(id)!);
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
