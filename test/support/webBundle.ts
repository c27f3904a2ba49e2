import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { transform } from 'esbuild';
import { globSync } from 'tinyglobby';

import { resolveRepositoryPath } from '../../dev/paths';

const SOURCE_PATTERNS = [
  '{contract/src,mobile/src,dev/browser,dev/metro}/**',
  'mobile/*.{js,json,tsx}',
  'package-lock.json',
  'test/support/webBundle.ts',
  '!**/*.tsbuildinfo',
];

// Every test parses the bundle again. MINIFY_BUNDLE=0 keeps function names for stack traces.
const IS_MINIFIED = process.env.MINIFY_BUNDLE !== '0';

export const BUNDLE_DIRECTORY = resolveRepositoryPath(
  IS_MINIFIED ? '.cache/web' : '.cache/web-unminified',
);

const hashSources = () => {
  const hash = createHash('sha256');
  const cwd = resolveRepositoryPath();
  for (const file of globSync(SOURCE_PATTERNS, { cwd }).sort()) {
    hash.update(file).update(readFileSync(path.join(cwd, file)));
  }
  return hash.digest('hex');
};

const buildBundle = async () => {
  // Imported on demand, because loading Metro is slow and workers never need it.
  const { mergeConfig, runBuild } = await import('metro');
  const { BROWSER_ENTRY, loadMetroConfig } =
    await import('../../dev/metro/config');
  const config = mergeConfig(await loadMetroConfig(), {
    maxWorkers: 2,
    transformer: { publicPath: '/assets/mobile' },
  });
  const { code, assets } = await runBuild(config, {
    entry: resolveRepositoryPath(`${BROWSER_ENTRY}.ts`),
    platform: 'web',
    dev: false,
    minify: false,
    assets: true,
  });
  // esbuild minifies the whole bundle many times faster than Metro's Terser does.
  const output = await transform(code, { minify: IS_MINIFIED });
  return { code: output.code, assets };
};

/** Writes the production-mode bundle to BUNDLE_DIRECTORY, unless its sources are unchanged. */
export const updateWebBundle = async () => {
  const stampPath = path.join(BUNDLE_DIRECTORY, `${hashSources()}.stamp`);
  if (existsSync(stampPath)) {
    return;
  }
  const { code, assets } = await buildBundle();
  await rm(BUNDLE_DIRECTORY, { recursive: true, force: true });
  await mkdir(path.join(BUNDLE_DIRECTORY, 'assets'), { recursive: true });
  await writeFile(path.join(BUNDLE_DIRECTORY, 'index.js'), code);
  for (const file of assets.flatMap(asset => asset.files)) {
    const relativePath = path.relative(resolveRepositoryPath(), file);
    await cp(file, path.join(BUNDLE_DIRECTORY, 'assets', relativePath));
  }
  await writeFile(stampPath, '');
};
