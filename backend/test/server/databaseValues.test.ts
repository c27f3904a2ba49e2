import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { bindRows } from '../../src/db/bindRows';
import { precompileQuery } from '../../src/db/precompiledQuery';
import { createTestApi } from '../support/testApi';

const { db } = await createTestApi();

test.each([
  ['2025-03-01 09:30:00Z', '2025-03-01T09:30:00.000Z'],
  ['2025-03-01 09:30:00.1Z', '2025-03-01T09:30:00.100Z'],
  ['2025-03-01 09:30:00.123999Z', '2025-03-01T09:30:00.123Z'],
  ['2025-03-01 23:30:00-08', '2025-03-02T07:30:00.000Z'],
  ['0999-01-01 00:00:00Z', '0999-01-01T00:00:00.000Z'],
])('the timestamp %s is read as %s', async (input, expected) => {
  const { rows } = await sql`select ${input}::timestamptz as value`.execute(db);

  expect(rows).toEqual([{ value: expected }]);
});

test.each([
  ['no rows', []],
  ['a single empty string', ['']],
  ['nulls among empty strings', [null, '', 'null', null]],
  ['line breaks and quotes', ['\n', 'a\r\nb\n', '\r', `\\N'"{,}`, '風街']],
])('bindRows preserves %s', async (_name, values) => {
  const expectedRows = values.map((value, index) => ({ index, value }));

  const { rows } = await bindRows(expectedRows, {
    index: 'integer',
    value: 'text',
  }).execute(db);

  expect(rows).toEqual(expectedRows);
});

test('concurrent calls of a precompiled query bind their own values', async () => {
  const loadRows = precompileQuery(
    (_db, { text }) => sql`select ${text} || ${'-'} || ${text} as value`,
  );

  const results = await Promise.all([
    loadRows(db, { text: 'a' }),
    loadRows(db, { text: "b'" }),
  ]);

  expect(results).toEqual([[{ value: 'a-a' }], [{ value: "b'-b'" }]]);
});
