import type { Page } from '@fullspin/contract/pages';
import { isStorableText } from '@fullspin/contract/text';
import { z } from 'zod';

import { AppError } from './errors';

export type CursorValues = (string | number | null)[];

// PostgreSQL has no year 0, which the ISO formats allow.
const hasValidYear = (text: string): boolean => !text.startsWith('0000');
export const cursorDateSchema = z.iso.date().refine(hasValidYear);
export const cursorTimestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasValidYear);
export const cursorBigintSchema = z.string().regex(/^\d{1,18}$/);
export const cursorTextSchema = z.string().refine(isStorableText);

/** Follows every (date, id) or (timestamp, id) sort key, so a descending list starts below it. */
export const LATEST_SORT_KEY = ['infinity', '0'] as const;

const encodeCursor = (values: CursorValues): string =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

/** Returns the sort key in `cursor`, validated by `schema`, or undefined for the first page. */
export const decodeCursor = <Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.infer<Schema> | undefined => {
  if (!cursor) {
    return undefined;
  }
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new AppError(
      'invalid_cursor',
      'cursor must be a nextCursor value from the same query',
    );
  }
};

/** Builds a page from `rows`, which the query fetched with `limit + 1`. */
export const buildPage = <Row, Item>(
  rows: Row[],
  limit: number,
  mapRow: (row: Row) => Item,
  getSortKey: (row: Row) => CursorValues,
): Page<Item> => {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => mapRow(row)),
    nextCursor:
      lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
};
