import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import amharic from '../config/am.json';
import english from '../config/en.json';
import { dependencies } from '../package.json';

/** Runs every config plugin, as `expo prebuild` does, without writing a native project. */
function readNativeConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      env: {
        ...process.env,
        ANDROID_MAPS_SDK_KEY: 'maps-key',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges each library's own manifest into the app's. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(__dirname, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(/(?<=android:name=")android\.permission\.\w+/g) ??
        [],
    );
}

const { android, ios } = readNativeConfig();

describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest;

  it('requests only the permissions that the app uses', () => {
    const entries = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([
      ...readLibraryPermissions(),
      ...entries.map((entry) => entry['android:name']),
    ]);
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      // expo-image-picker needs this one to take a photo on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has the Maps SDK key from the build settings', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});

describe('Info.plist', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  it('asks only for the camera, photos and while-in-use location', () => {
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)('explains %s in both languages', (key) => {
    expect(ios.infoPlist[key]).toBe(english.ios[key]);
    expect(amharic.ios[key]).toMatch(/^አደይ /);
  });

  it('runs in the background only for location', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
