import { existsSync, readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';

import { resolveRepositoryPath } from '../../dev/paths';
import { listLinkedPackages } from './autolinking';

const APP_DIRECTORY = resolveRepositoryPath('mobile/android/app');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});
const readManifest = manifestPath =>
  parser.parse(readFileSync(manifestPath)).manifest;

const manifest = readManifest(`${APP_DIRECTORY}/src/main/AndroidManifest.xml`);
const removedPermissions = manifest['uses-permission']
  .filter(permission => permission.node === 'remove')
  .map(permission => permission.name);

test('the manifest removes the advertising identifier permission', () => {
  expect(removedPermissions).toContain(
    'com.google.android.gms.permission.AD_ID',
  );
});

test('the app and its linked packages request only the permissions in use', async () => {
  const libraryManifests = (await listLinkedPackages('android'))
    .map(name =>
      resolveRepositoryPath(
        'node_modules',
        name,
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(existsSync)
    .map(readManifest);

  const permissions = [manifest, ...libraryManifests]
    .flatMap(source => source['uses-permission'] ?? [])
    .map(permission => permission.name)
    .filter(name => !removedPermissions.includes(name));

  expect(new Set(permissions)).toEqual(
    new Set([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('only debug builds allow cleartext traffic', () => {
  const debugManifest = readManifest(
    `${APP_DIRECTORY}/src/debug/AndroidManifest.xml`,
  );

  expect(manifest.application.usesCleartextTraffic).toBe('false');
  expect(debugManifest.application.usesCleartextTraffic).toBe('true');
});

test('app data is excluded from backups', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('the activity opens fullspin:// links', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: 'fullspin' } }),
  );
});

test('the release signing configuration is the only one assigned', () => {
  const buildScript = readFileSync(`${APP_DIRECTORY}/build.gradle`, 'utf8');

  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});
