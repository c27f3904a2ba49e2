import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { JSON_SECTIONS } from '../../src/services/export/jsonSections';
import { createTestApi } from '../support/testApi';

/** The tables that are deliberately not in the JSON file, with the reason. */
const OMITTED_TABLES = {
  activities: 'Derived from logs, lists and follows',
  avatars: 'The current avatar is exported as a file',
  hidden_targets:
    'Moderation index; each exported record has its own visibility',
  import_batches: 'A temporary copy of a file that the user uploaded',
  import_matches: 'Bookkeeping; the entries themselves are exported',
  import_rows: 'Bookkeeping; the entries themselves are exported',
  refresh_tokens: 'Secret',
  sign_in_codes: 'Secret',
};

const api = await createTestApi();

/** A user table has a user or e-mail column, or references another user table. */
const listUserTables = async () => {
  const { rows } = await sql`
    with recursive user_tables (table_id) as (
      select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
      where relkind = 'r' and relnamespace = 'public'::regnamespace and attname in ('user_id', 'email')
      union
      select conrelid from pg_constraint join user_tables on confrelid = table_id
    )
    select table_id::regclass::text as name from user_tables
  `.execute(api.db);
  return rows.map(row => row.name);
};

test("every table with a user's rows is exported or deliberately omitted", async () => {
  const coveredTables = [
    ...JSON_SECTIONS.flatMap(section => section.tableNames),
    ...Object.keys(OMITTED_TABLES),
  ];

  expect(new Set(await listUserTables())).toEqual(new Set(coveredTables));
});

test("a new table is detected even if it only references a user's rows", async () => {
  await sql`create table log_tags (log_id uuid references logs)`.execute(
    api.db,
  );
  onTestFinished(() => sql`drop table log_tags`.execute(api.db));

  expect(await listUserTables()).toContain('log_tags');
});
