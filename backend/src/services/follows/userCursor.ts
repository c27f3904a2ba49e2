import { uuidSchema } from '@fullspin/contract/ids';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { cursorTimestampSchema, decodeCursor } from '../../core/cursors';

const userCursorSchema = z.tuple([cursorTimestampSchema, uuidSchema]);

/** The keyset condition of a list of users sorted by a timestamp and then by id, both descending. */
export const isAfterUserCursor = (
  cursor: string | undefined,
  timestampColumn: string,
  userIdColumn: string,
): RawBuilder<boolean> => {
  const sortKey = decodeCursor(cursor, userCursorSchema);
  return sortKey
    ? sql`(${sql.ref(timestampColumn)}, ${sql.ref(userIdColumn)}) < (${sql.join(sortKey)})`
    : sql`true`;
};
