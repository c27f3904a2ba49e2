// Bundles the catalogue import into a temporary directory and runs it. Under tsx, each of the command's
// two threads would have a loader thread, which together take about 40 MB and nearly double its start-up time.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build, stop } from 'esbuild';

const PACKAGE_SPECIFIER = /^[a-z]/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fullspin-import-'));
const removeOutput = () =>
  rmSync(outputDirectory, { recursive: true, force: true });
process.once('exit', removeOutput);
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    removeOutput();
    process.kill(process.pid, signal);
  });
}

writeFileSync(
  path.join(outputDirectory, 'package.json'),
  '{ "type": "module" }',
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    './src/commands/importCatalogue.ts',
    './src/commands/support/readerWorker.ts',
  ],
  outdir: outputDirectory,
  bundle: true,
  format: 'esm',
  platform: 'node',
  plugins: [
    {
      name: 'external-packages',
      // The output directory has no node_modules, so packages are imported by absolute URL.
      setup: ({ onResolve }) =>
        onResolve({ filter: PACKAGE_SPECIFIER }, ({ path: specifier }) => ({
          path: import.meta.resolve(specifier),
          external: true,
        })),
    },
  ],
});
await stop();
await import(pathToFileURL(path.join(outputDirectory, 'importCatalogue.js')));
