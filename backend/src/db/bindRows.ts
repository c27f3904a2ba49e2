import { randomBytes } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

const BOUNDARY_BYTE_COUNT = 6;

export type ColumnTypes<Row> = {
  [Name in keyof Row]?: 'bigint' | 'boolean' | 'integer' | 'text' | 'tsvector';
};

/**
 * Returns a subquery that yields the `columnTypes` of `rows`, in order. Each column is bound as
 * one delimited string, which PostgreSQL reads faster than JSON or an array literal.
 */
export const bindRows = <Row extends object>(
  rows: Row[],
  columnTypes: ColumnTypes<NoInfer<Row>>,
): RawBuilder<unknown> => {
  // As in a multipart body, the boundary is random so that no value contains it.
  const boundary = randomBytes(BOUNDARY_BYTE_COUNT).toString('base64');
  const delimiter = `\n${boundary}`;
  const nullText = `\r${boundary}`;
  const columns = (Object.keys(columnTypes) as (keyof Row & string)[]).map(
    name => {
      const values = rows.map(row => row[name] ?? nullText);
      // Without the leading row, a single empty string would be read as no rows.
      const text = [nullText, ...values].join(delimiter);
      return sql`
        unnest(string_to_array(${text}, ${delimiter}, ${nullText}))::${sql.raw(columnTypes[name]!)} as ${sql.ref(name)}
      `;
    },
  );
  return sql`(select ${sql.join(columns)} offset 1)`;
};
