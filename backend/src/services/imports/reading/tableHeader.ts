import {
  type ImportFormat,
  SCORE_SCALES,
  type ScoreScale,
} from '@fullspin/contract/imports';
import { createNameKey } from '@fullspin/contract/searchText';

import type { FieldName } from '../types';
import { TABLE_FORMATS } from './tableFormats';

const SEARCHED_COLUMN_COUNT = 200;
// What follows the name in "Artist(s)", "Score /10", "Rating out of 5" and "Rating 1-10".
const COLUMN_NAME_SUFFIX = /(\(|\/_?\d|_out_of_|_[01]_\d).*/;

export interface TableHeader {
  format: ImportFormat;
  columnNamesByField: Map<FieldName, string>;
  declaredScale?: ScoreScale;
}

// A name key drops symbols, which would equate "Album #" with "Album".
const getColumnKey = (columnName: string): string =>
  createNameKey(
    columnName.replace(COLUMN_NAME_SUFFIX, '').replace('#', 'number'),
  );

const getDeclaredScale = (scoreColumnName = ''): ScoreScale | undefined => {
  const lastNumber = Number(scoreColumnName.match(/\d+/g)?.at(-1));
  return /^(stars|estrellas)$/.test(scoreColumnName)
    ? 5
    : SCORE_SCALES.find(scale => scale === lastNumber);
};

/** Returns undefined unless `columnNames`, in snake case, include an artist and an album. */
export const parseTableHeader = (
  columnNames: string[],
): TableHeader | undefined => {
  const columnKeys = columnNames
    .slice(0, SEARCHED_COLUMN_COUNT)
    .map(getColumnKey);
  const findColumn = (name: string): string | undefined =>
    columnNames[columnKeys.indexOf(createNameKey(name))];

  for (const [format, definition] of Object.entries(TABLE_FORMATS)) {
    const columnNamesByField = new Map<FieldName, string>();
    for (const [fieldName, names] of Object.entries(definition.columnNames)) {
      const columnName = names.map(findColumn).find(Boolean);
      if (columnName) {
        columnNamesByField.set(fieldName as FieldName, columnName);
      }
    }
    if (
      definition.signature.every(findColumn) &&
      columnNamesByField.has('artist') &&
      columnNamesByField.has('title')
    ) {
      return {
        format: format as ImportFormat,
        columnNamesByField,
        declaredScale:
          getDeclaredScale(columnNamesByField.get('score')) ?? definition.scale,
      };
    }
  }
  return undefined;
};
