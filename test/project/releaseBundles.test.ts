import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { resolveRepositoryPath } from '../../dev/paths';
import { runMobileTool, runProcess } from './commands';

const API_URL = 'https://api.fullspin.example';
const BUILD_TIMEOUT_MS = 900_000;
const BYTECODE_MAX_BYTES = 8_000_000;
const SHIPPED_SOURCE_PATTERN =
  /^\/(contract\/src\/|mobile\/(src\/|App\.tsx$|index\.ts$))/;
const HERMES_COMPILER_PATH = resolveRepositoryPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
// hermes-compiler ships no binary for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform === 'darwin' || process.arch === 'x64';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fullspin-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

/** Runs the command that Gradle and Xcode run for a release build. */
const buildReleaseBundle = (platform, bundlePath, apiUrl) =>
  runMobileTool(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      ...['--dev', 'false', '--minify', 'false'],
      // The two platforms already build side by side.
      '--max-workers=1',
      `--entry-file=${resolveRepositoryPath('mobile/index.ts')}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );

describe.concurrent.each(['android', 'ios'])(
  'the %s release bundle',
  platform => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);

    beforeAll(
      () => buildReleaseBundle(platform, bundlePath, API_URL),
      BUILD_TIMEOUT_MS,
    );

    test('holds no project file from outside the shipped sources', async () => {
      const { sources } = JSON.parse(
        await readFile(`${bundlePath}.map`, 'utf8'),
      );
      const projectSources = sources.filter(
        source => source.startsWith('/') && !source.includes('/node_modules/'),
      );

      expect(projectSources).toContain('/mobile/App.tsx');
      expect(
        projectSources.filter(source => !SHIPPED_SOURCE_PATTERN.test(source)),
      ).toEqual([]);
    });

    test('holds the API address', async () => {
      expect((await readFile(bundlePath)).includes(API_URL)).toBe(true);
    });

    test.runIf(HAS_HERMES_COMPILER)(
      'compiles to under 8 MB of Hermes bytecode',
      async () => {
        const bytecodePath = `${bundlePath}.hbc`;

        await runProcess(HERMES_COMPILER_PATH, [
          '-emit-binary',
          '-O',
          '-w',
          '-output-source-map',
          `-out=${bytecodePath}`,
          bundlePath,
        ]);

        expect((await stat(bytecodePath)).size).toBeLessThan(
          BYTECODE_MAX_BYTES,
        );
      },
      BUILD_TIMEOUT_MS,
    );
  },
);

test.each(['', 'http://api.fullspin.example'])(
  'a release bundle with the API address "%s" fails',
  async apiUrl => {
    await expect(
      buildReleaseBundle(
        'android',
        path.join(outputDirectory, 'refused.js'),
        apiUrl,
      ),
    ).rejects.toThrow('needs EXPO_PUBLIC_API_URL to be an https:// URL');
  },
  BUILD_TIMEOUT_MS,
);
