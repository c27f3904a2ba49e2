import { readFileSync } from 'node:fs';

import plist from 'plist';
import { expect, test } from 'vitest';

import { resolveRepositoryPath } from '../../dev/paths';

const readProjectFile = relativePath =>
  readFileSync(resolveRepositoryPath('mobile/ios', relativePath), 'utf8');

const info = plist.parse(readProjectFile('Fullspin/Info.plist'));
const privacy = plist.parse(readProjectFile('Fullspin/PrivacyInfo.xcprivacy'));

test('the privacy manifest declares no tracking', () => {
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
  expect(
    privacy.NSPrivacyCollectedDataTypes.filter(
      type => type.NSPrivacyCollectedDataTypeTracking,
    ),
  ).toEqual([]);
});

test('the privacy manifest declares the data that the server stores', () => {
  const typeNames = privacy.NSPrivacyCollectedDataTypes.map(type =>
    type.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
  );

  expect(typeNames.sort()).toEqual([
    'Contacts',
    'EmailAddress',
    'EmailsOrTextMessages',
    'Name',
    'OtherUserContent',
    'PhotosorVideos',
    'ProductInteraction',
    'UserID',
  ]);
});

test("data is collected only for the app's functions and its recommendations", () => {
  const purposes = privacy.NSPrivacyCollectedDataTypes.flatMap(
    type => type.NSPrivacyCollectedDataTypePurposes,
  );

  expect(new Set(purposes)).toEqual(
    new Set([
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      'NSPrivacyCollectedDataTypePurposeProductPersonalization',
    ]),
  );
});

test('the privacy manifest is a resource of the app', () => {
  expect(readProjectFile('Fullspin.xcodeproj/project.pbxproj')).toContain(
    '/* PrivacyInfo.xcprivacy in Resources */,',
  );
});

test('the photo library is the only permission with a purpose string', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Info.plist allows no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('the app opens fullspin:// links', () => {
  expect(info.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['fullspin'] }]);
});
