import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { finishImport } from '../../src/services/catalogueImport/importPipeline';
import { createTestApi } from '../support/testApi';
import { importCsv, runScript } from './importSupport';

const ALBUM_COUNT = 8000;
const MAX_ROWS_READ_PER_ALBUM = 50;

const api = await createTestApi();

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

// This count leaves out autovacuum's runs.
const getAnalyzeCount = () =>
  selectNumber(
    sql`select analyze_count from pg_stat_user_tables where relname = 'artists'`,
  );

test('plans that are cached on an empty catalogue do not scan it as it grows', async () => {
  // The command's connections report their last statistics after it exits.
  await expect
    .poll(() =>
      selectNumber(
        sql`select n_tup_ins from pg_stat_user_tables where relname = 'album_external_ids'`,
      ),
    )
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
