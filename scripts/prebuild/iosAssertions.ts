import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { version } from '../../package.json';
import { readGeneratedFile } from './generatedFiles';

const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key, and its build phase strips it from release builds. */
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

const infoPlist = plist.parse(readGeneratedFile('ios/Keeplight/Info.plist'));
const privacyManifest = plist.parse(readGeneratedFile('ios/Keeplight/PrivacyInfo.xcprivacy'));

void test('requests only the iOS permissions in use', () => {
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PERMISSION_KEY,
  );
  assert.deepEqual(keys.sort(), PERMISSION_KEYS);
});

for (const [locale, appName] of Object.entries({ en: 'Keeplight', 'zh-Hans': '留光' })) {
  const strings = readGeneratedFile(`ios/Keeplight/Supporting/${locale}.lproj/InfoPlist.strings`);

  void test(`names the iOS app in ${locale}`, () => {
    assert.match(strings, new RegExp(`^CFBundleDisplayName = "${appName}";$`, 'm'));
  });

  void test(`explains every permission in ${locale}`, () => {
    for (const key of PERMISSION_KEYS) {
      assert.match(strings, new RegExp(`^${key} = "${appName}.+";$`, 'm'));
    }
  });
}

void test('declares no tracking in the privacy manifest', () => {
  assert.equal(privacyManifest.NSPrivacyTracking, false);
});

void test('declares no collected data in the privacy manifest', () => {
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
});

void test('declares no background modes', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

void test('leaves the barcode scanner out of the iOS build', () => {
  const properties = JSON.parse(readGeneratedFile('ios/Podfile.properties.json'));
  assert.equal(properties['expo.camera.barcode-scanner-enabled'], 'false');
});

void test('follows the system appearance', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

void test('takes the version from package.json', () => {
  assert.equal(infoPlist.CFBundleShortVersionString, version);
});
