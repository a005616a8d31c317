import { difference, uniq } from 'es-toolkit';
import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';

import { dependencies, expo } from '../../package.json';
import { getGeneratedPath, readGeneratedFile } from './generatedFiles';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const RESOURCES = 'android/app/src/main/res';
const APP_MANIFEST = getGeneratedPath('android/app/src/main/AndroidManifest.xml');

/** Gradle merges these into the app's manifest. */
const LIBRARY_MANIFESTS = [
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ...readdirSync(getGeneratedPath('modules')).map((name) => `modules/${name}`),
]
  .map((directory) => getGeneratedPath(`${directory}/android/src/main/AndroidManifest.xml`))
  .filter(existsSync);

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(APP_MANIFEST));
}

async function listMergedPermissions(): Promise<string[]> {
  // `readAndroidManifestAsync` rejects the empty manifests of some libraries.
  const manifests = (await Promise.all(
    [APP_MANIFEST, ...LIBRARY_MANIFESTS].map((path) => XML.readXMLAsync({ path })),
  )) as AndroidConfig.Manifest.AndroidManifest[];
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removedEntries = entries.filter(({ $ }) => $['tools:node'] === 'remove');
  const names = difference(
    entries.map(({ $ }) => $['android:name']),
    removedEntries.map(({ $ }) => $['android:name']),
  );
  return uniq(names.map((name) => name.replace('android.permission.', ''))).sort();
}

void test('requests only the Android permissions in use', async () => {
  assert.deepEqual(await listMergedPermissions(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_MEDIA_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'VIBRATE',
  ]);
});

void test('disables Android backup', async () => {
  assert.equal((await readApplication()).$['android:allowBackup'], 'false');
});

void test('points the manifest at the data extraction rules', async () => {
  const { $ } = await readApplication();
  assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

for (const section of ['cloud-backup', 'device-transfer']) {
  void test(`excludes the directory of the database from ${section}`, () => {
    const rules = readGeneratedFile(`${RESOURCES}/xml/data_extraction_rules.xml`);
    assert.match(rules, new RegExp(`<${section}>.*<exclude domain="file" .*</${section}>`, 's'));
  });
}

void test("removes ML Kit's metrics transport", async () => {
  const { service = [] } = await readApplication();
  const transport = service.find(({ $ }) =>
    $['android:name'].endsWith('TransportBackendDiscovery'),
  );
  assert.equal(transport?.$['tools:node'], 'remove');
});

void test('leaves the barcode scanner out of the Android build', () => {
  const properties = readGeneratedFile('android/gradle.properties');
  assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
});

void test('builds expo-camera from source, since its prebuilt artifact has the scanner', () => {
  assert.deepEqual(expo.autolinking.android.buildFromSource, ['expo-camera']);
});

void test("removes the request to download Google Play's code scanner", async () => {
  const { 'meta-data': items = [] } = await readApplication();
  const request = items.find(({ $ }) => $['android:name'].endsWith('mlkit.vision.DEPENDENCIES'));
  assert.deepEqual(request?.$, {
    'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
    'tools:node': 'remove',
  });
});

void test('requires API 30, the first with a system confirmation for deletion', () => {
  assert.match(readGeneratedFile('android/gradle.properties'), /^android\.minSdkVersion=30$/m);
});

void test('names the Android app in Chinese', () => {
  assert.match(readGeneratedFile(`${RESOURCES}/values-b+zh+Hans/strings.xml`), /app_name">"留光"/);
});

void test('has an adaptive icon with a monochrome layer', () => {
  assert.match(readGeneratedFile(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome /);
});
