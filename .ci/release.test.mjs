// Checks what a store build would contain. `npm run check:release` exports the bundles first.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';

const EXPORT_DIRECTORY = 'dist/export';
const ANDROID_SIZE_LIMIT_BYTES = 7_000_000;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

/** Gradle merges the manifest of each library into the app's. */
function getLibraryPermissions() {
  return Object.keys(readJson('package-lock.json').packages)
    .map((packageDirectory) => `./${packageDirectory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

describe('the exported bundles', () => {
  const { fileMetadata } = readJson(`${EXPORT_DIRECTORY}/metadata.json`);

  for (const platform of ['ios', 'android']) {
    it(`contain the app and no development code on ${platform}`, () => {
      const { sources } = readJson(`${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}.map`);

      const developmentSources = sources.filter((source) =>
        /^\/(dev|test|e2e|server|node_modules\/react-native-web)\//.test(source),
      );

      assert.ok(sources.includes('/src/start-app.tsx'));
      assert.deepEqual(developmentSources, []);
    });
  }

  it('are at most 7 MB of bytecode and assets on Android', (context) => {
    const { bundle, assets } = fileMetadata.android;
    const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);

    const totalBytes = [...filePaths].reduce(
      (sum, filePath) => sum + statSync(`${EXPORT_DIRECTORY}/${filePath}`).size,
      0,
    );

    context.diagnostic(`totalBytes: ${totalBytes}`);
    assert.ok(totalBytes <= ANDROID_SIZE_LIMIT_BYTES, `totalBytes is ${totalBytes}`);
  });
});

describe('the native configuration', () => {
  const cliArguments = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const { ios, android } = JSON.parse(execFileSync(process.execPath, cliArguments))._internal.modResults;
  const iosPermissionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  it('requests only the Android permissions that the app uses', () => {
    const declarations = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set(getLibraryPermissions());
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
      else permissions.add(declaration['android:name']);
    }

    assert.deepEqual([...permissions].map((name) => name.replace('android.permission.', '')).sort(), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('requests no location on iOS', () => {
    assert.deepEqual(
      iosPermissionKeys.filter((key) => key.includes('Location')),
      [],
    );
  });

  for (const language of ['th', 'en']) {
    it(`has a text in ${language} for each iOS permission`, () => {
      const texts = readJson(`assets/locales/${language}.json`).ios;

      assert.deepEqual(
        iosPermissionKeys.filter((key) => !texts[key]),
        [],
      );
    });
  }
});
