import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from './package.json';

await rm('dist', { recursive: true, force: true });
// The contract workspace is inlined, so that `dist` needs only this package's dependencies.
await build({
  entryPoints: [
    'src/main.ts',
    'src/commands/*.ts',
    'src/commands/support/readerWorker.ts',
  ],
  outdir: 'dist',
  outbase: 'src',
  bundle: true,
  external: Object.keys(manifest.dependencies),
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
});
