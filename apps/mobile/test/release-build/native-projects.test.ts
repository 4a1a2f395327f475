import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import brand from '../../brand.json';
import { dependencies } from '../../package.json';

const APP = join(__dirname, '../..');

function expo(args, cwd, env) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  });
}

const scratch = mkdtempSync(join(tmpdir(), 'rail-prebuild-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

/** Generates both native projects in a scratch folder, and reads what they declare. */
async function prebuild(env, brandChanges) {
  const folder = mkdtempSync(join(scratch, 'app-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
    cpSync(join(APP, name), join(folder, name), { recursive: true });
  const ownBrand = { ...brand, ...brandChanges };
  writeFileSync(join(folder, 'brand.json'), JSON.stringify(ownBrand));
  symlinkSync(join(APP, '../../node_modules'), join(folder, 'node_modules'));
  expo(['prebuild', '--no-install'], folder, env);

  const iosFile = (name) => readFileSync(join(folder, 'ios', ownBrand.name, name), 'utf8');
  const androidXml = (name) =>
    XML.readXMLAsync({ path: join(folder, 'android/app/src/main', name) });
  const { manifest } = await androidXml('AndroidManifest.xml');
  const resource = (attribute) =>
    androidXml(`res/${manifest.application[0].$[attribute].slice(1)}.xml`);
  return {
    ios: {
      infoPlist: plist.parse(iosFile('Info.plist')),
      entitlements: plist.parse(iosFile(`${ownBrand.name}.entitlements`)),
      privacy: plist.parse(iosFile('PrivacyInfo.xcprivacy')),
      appDelegate: iosFile('AppDelegate.swift'),
    },
    android: manifest,
    gradle: readFileSync(join(folder, 'android/app/build.gradle'), 'utf8'),
    backupRules: {
      ...(await resource('android:fullBackupContent')),
      ...(await resource('android:dataExtractionRules'))['data-extraction-rules'],
    },
    extra: JSON.parse(expo(['config', '--json'], folder, env)).extra,
  };
}

/** Gradle adds the permissions that each library declares, unless the app removes them. */
function mergedPermissions(manifest) {
  const ofLibraries = Object.keys(dependencies)
    .map((name) => join(APP, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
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
beforeAll(async () => {
  plain = await prebuild({});
});

test('iOS asks for while-in-use location, may pass a Focus mode, and has no background mode', () => {
  const { infoPlist, entitlements } = plain.ios;
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    // The development launcher's. Its own build step takes it out of a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  expect(infoPlist.NSMotionUsageDescription).toContain('never reads');
});

test('iOS starts through the scene life cycle', () => {
  const { UISceneConfigurations } = plain.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  expect(plain.ios.appDelegate).not.toContain('UIWindow(frame:');
});

test('the privacy manifest declares what the backend stores, and no tracking', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = plain.ios.privacy;
  expect(NSPrivacyTracking).toBe(false);
  expect(NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType)).toEqual(
    ['EmailAddress', 'UserID', 'PurchaseHistory'].map(
      (type) => `NSPrivacyCollectedDataType${type}`,
    ),
  );
});

test('the system backs up AsyncStorage, and on Android nothing else', () => {
  expect(plain.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(plain.android.application[0].$['android:allowBackup']).toBe('true');
  const include = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal'].map((path) => ({
    $: { domain: 'database', path },
  }));
  expect(plain.backupRules).toEqual({
    'full-backup-content': { include },
    'cloud-backup': [{ include }],
    'device-transfer': [{ include }],
  });
});

test('Android gets no permission that the app does not need', () => {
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
});

test('Field case 23: exact alarms are declared', () => {
  expect(mergedPermissions(plain.android)).toContain('SCHEDULE_EXACT_ALARM');
});

test('a deployer’s name, identifiers and Maps keys reach both projects', async () => {
  const keyed = await prebuild(
    { GOOGLE_MAPS_IOS_KEY: 'for-ios', GOOGLE_MAPS_ANDROID_KEY: 'for-android' },
    {
      name: 'Lakeline',
      scheme: 'lakeline',
      iosBundleId: 'com.example.lake',
      androidPackage: 'com.example.line',
    },
  );
  expect(keyed.ios.infoPlist.CFBundleDisplayName).toBe('Lakeline');
  expect(keyed.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'lakeline',
    'com.example.lake',
  ]);
  expect(keyed.gradle).toContain("applicationId 'com.example.line'");
  expect(plain.extra.googleMaps).toEqual({ ios: false, android: false });
  expect(keyed.extra.googleMaps).toEqual({ ios: true, android: true });
  expect(keyed.ios.infoPlist.GMSApiKey).toBe('for-ios');
  expect(keyed.android.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'for-android' },
  });
});

test.each([
  ['ios', {}],
  ['android', { EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000' }],
])('a release bundle for %s fails without an HTTPS address', (platform, env) => {
  const args = ['export', '--platform', platform, '--output-dir', '.cache/refused-export'];
  expect(() => expo(args, APP, env)).toThrow('needs EXPO_PUBLIC_API_URL');
});
