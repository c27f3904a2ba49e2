import { readFile } from 'node:fs/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { resolveRepositoryPath } from '../paths';
import { assertPortsFree } from '../ports';
import { startLauncher } from './launcherProcess';

const START_TIMEOUT_MS = 300_000;

let launcher;
const getUrl = (portSetting, path) =>
  `http://127.0.0.1:${launcher.settings[portSetting]}${path}`;
const fetchText = async (portSetting, path) => {
  const response = await fetch(getUrl(portSetting, path), {
    headers: { accept: 'text/html' },
  });
  expect(response.status).toBe(200);
  return response.text();
};

beforeAll(async () => {
  launcher = await startLauncher();
  expect(launcher.exitCode, launcher.stderr).toBeNull();
}, START_TIMEOUT_MS);

afterAll(() => launcher.stop());

test("every printed test login signs in through the app's origin", async () => {
  const [, password] = /with the password (\S+)/.exec(launcher.stdout);

  for (const email of launcher.stdout.match(/\w+@example\.com/g)) {
    const response = await fetch(getUrl('WEB_PORT', '/api/auth/verify'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password }),
    });
    expect(response.status).toBe(200);
  }
});

// `shallow` limits a bundle to its entry module. Other tests build the whole graphs.
test('an app path serves the page, whose script is the browser entry', async () => {
  const html = await fetchText('WEB_PORT', '/album/12');
  const [, scriptPath] = /<script src="([^"]+)"/.exec(html);

  expect(await fetchText('WEB_PORT', `${scriptPath}&shallow=true`)).toContain(
    'dev/browser/index.ts',
  );
});

test.each([
  ['ios', 'mobile/ios/Fullspin/AppDelegate.swift', /forBundleRoot: "(.+)"/],
  [
    'android',
    'node_modules/expo/android/src/main/java/expo/modules/ExpoReactHostFactory.kt',
    /jsMainModulePath: String = "(.+)"/,
  ],
])(
  'Metro answers the bundle address of the %s debug build',
  async (platform, sourcePath, pattern) => {
    const [, bundleRoot] = pattern.exec(
      await readFile(resolveRepositoryPath(sourcePath), 'utf8'),
    );

    const bundle = await fetchText(
      'RCT_METRO_PORT',
      `/${bundleRoot}.bundle?platform=${platform}&dev=true&shallow=true`,
    );

    expect(bundle).toContain('createPhoneDevice');
    expect(bundle).toContain(`http://localhost:${launcher.settings.PORT}`);
  },
);

test('Metro answers the status check of debug builds', async () => {
  expect(await fetchText('RCT_METRO_PORT', '/status')).toBe(
    'packager-status:running',
  );
});

test('SIGINT frees every port', async () => {
  const { PORT, WEB_PORT, RCT_METRO_PORT } = launcher.settings;

  await launcher.stop();

  await expect(
    assertPortsFree({ PORT, WEB_PORT, RCT_METRO_PORT }),
  ).resolves.toBeUndefined();
});
