import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

/** What Expo's plugins would write into the two native projects. */
function generate(env) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    },
  );
  const { extra, _internal } = JSON.parse(output);
  return {
    extra,
    ios: _internal.modResults.ios,
    android: _internal.modResults.android.manifest.manifest,
  };
}

/** Gradle adds the permissions that each library declares, unless the app removes them. */
function mergedPermissions(manifest) {
  const ofLibraries = Object.keys(dependencies)
    .map((name) =>
      join(__dirname, '../../../node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
  const merged = new Set(ofLibraries);
  for (const { $: entry } of manifest['uses-permission']) {
    merged[entry['tools:node'] === 'remove' ? 'delete' : 'add'](entry['android:name']);
  }
  return [...merged].map((name) => name.replace('android.permission.', '')).sort();
}

let plain;
beforeAll(() => {
  plain = generate({});
});

test('iOS asks for while-in-use location, and has no entitlement or background mode', () => {
  const { infoPlist, entitlements } = plain.ios;
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    // The development launcher's. Its own build step takes it out of a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(entitlements).toEqual({});
});

test('Android gets no permission that the app does not need, and no system backup', () => {
  expect(mergedPermissions(plain.android)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(plain.android.application[0].$['android:allowBackup']).toBe('false');
});

test('Field case 23: exact alarms are declared', () => {
  expect(mergedPermissions(plain.android)).toContain('SCHEDULE_EXACT_ALARM');
});

test('a Maps key is a build setting, and turns Google’s map on', () => {
  const keyed = generate({
    GOOGLE_MAPS_IOS_KEY: 'for-ios',
    GOOGLE_MAPS_ANDROID_KEY: 'for-android',
  });
  expect(plain.extra.googleMaps).toEqual({ ios: false, android: false });
  expect(keyed.extra.googleMaps).toEqual({ ios: true, android: true });
  expect(keyed.ios.infoPlist.GMSApiKey).toBe('for-ios');
  expect(keyed.android.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'for-android' },
  });
});
