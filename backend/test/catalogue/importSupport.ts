import { execFile } from 'node:child_process';
import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readCsvRecords } from '../../src/services/catalogueImport/csvRecords';
import { importBatches } from '../../src/services/catalogueImport/importPipeline';
import { readMusicBrainzRecords } from '../../src/services/catalogueImport/musicBrainzRecords';
import { buildSourceBatches } from '../../src/services/catalogueImport/sourceBatches';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');

/** Returns, in line order, each row's outcome or the reason why it was skipped. */
const collectOutcomes = async (api, sourceRows) => {
  const outcomes = [];
  await importBatches(api.db, buildSourceBatches(sourceRows), {
    onSkippedRow: row => (outcomes[row.lineNumber] = row.reason),
    onImportedRows: rows =>
      rows.forEach(row => (outcomes[row.entry.lineNumber] = row.outcome)),
  });
  return outcomes.filter(Boolean);
};

const encodeLines = lines => [Buffer.from(lines.join('\n'))];

export const importCsv = (api, lines, source = 'albums.csv') =>
  collectOutcomes(
    api,
    readCsvRecords(encodeLines(lines), { source, onWarning: () => {} }),
  );

/** An entity that is a string is written as is. */
export const importMusicBrainz = (api, entities) => {
  const lines = entities.map(entity =>
    typeof entity === 'string' ? entity : JSON.stringify(entity),
  );
  return collectOutcomes(api, readMusicBrainzRecords(encodeLines(lines)));
};

/** Runs an npm script from a new directory that holds `files`. */
export const runScript = async (
  api,
  script,
  args,
  { files = {}, input = '' } = {},
) => {
  const cwd = await mkdtemp(path.join(api.mediaDirectory, 'input-'));
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(cwd, fileName), content);
  }
  const env = {
    ...process.env,
    DATABASE_URL: api.context.databaseUrl,
    MEDIA_DIR: api.mediaDirectory,
  };
  return new Promise(resolve => {
    execFile(
      'npm',
      ['--prefix', REPOSITORY_ROOT, '--silent', 'run', script, '--', ...args],
      { cwd, env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ).stdin.end(input);
  });
};
