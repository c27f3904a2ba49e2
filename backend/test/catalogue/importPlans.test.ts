import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { finishImport } from '../../src/services/catalogueImport/importPipeline';
import { createTestApi } from '../support/testApi';
import { importCsv, runScript } from './importSupport';

const ALBUM_COUNT = 8000;
const MAX_ROWS_READ_PER_ALBUM = 50;

const api = await createTestApi();
// An automatic analysis would leave the import none to do.
await sql`
  alter table artists set (autovacuum_enabled = false);
  alter table albums set (autovacuum_enabled = false)
`.execute(api.db);

const lines = Array.from(
  { length: ALBUM_COUNT },
  (_value, id) => `${id},${id},Soloist ${id},Recital ${id}`,
);
const content = ['id,artist_id,artist,title', ...lines].join('\n');
await runScript(api, 'catalogue:import', ['first.csv', 'second.csv'], {
  files: { 'first.csv': content, 'second.csv': content },
});

const selectNumber = async query => {
  const { rows } = await sql`select (${query})::int as value`.execute(api.db);
  return rows[0].value;
};

const getStatistic = (tableName, columnName) =>
  selectNumber(
    sql`select ${sql.ref(columnName)} from pg_stat_user_tables where relname = ${tableName}`,
  );

const getAnalyzeCount = (tableName = 'artists') =>
  getStatistic(tableName, 'analyze_count');

test('plans that are cached on an empty catalogue do not scan it as it grows', async () => {
  // The command's connections report their last statistics after it exits.
  await expect
    .poll(() => getStatistic('album_external_ids', 'n_tup_ins'))
    .toBe(2 * ALBUM_COUNT);

  const readRowCount = await selectNumber(sql`
    (select sum(seq_tup_read) from pg_stat_user_tables) + (select sum(idx_tup_read) from pg_stat_user_indexes)
  `);

  expect(readRowCount).toBeLessThan(MAX_ROWS_READ_PER_ALBUM * ALBUM_COUNT);
});

test('an import analyzes a table that it filled', async () => {
  expect(await getAnalyzeCount()).toBe(1);
});

test('an import does not analyze a table that barely grew', async () => {
  await importCsv(api, ['artist,title', 'Latecomer,Encore']);

  await finishImport(api.db);

  expect(await getAnalyzeCount()).toBe(1);
});

test('an import analyzes a table whose growth a vacuum has recorded', async () => {
  const earlierCount = await getAnalyzeCount('albums');
  await sql`
    insert into albums (artist_id, artist_name, title, artist_key, title_key, search_text)
    select artist_id, artist_name, title, artist_key, title_key, search_text from albums;
    select pg_stat_force_next_flush()
  `.execute(api.db);
  await sql`vacuum albums`.execute(api.db);

  await finishImport(api.db);

  expect(await getAnalyzeCount('albums')).toBe(earlierCount + 1);
});
