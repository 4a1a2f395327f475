import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'app.railticketdepartures';
const TEAL = '#0F766E';

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Departures',
  slug: 'rail-ticket-departures',
  scheme: 'railticketdepartures',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A restored database would be of no use without its key, which never leaves the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: TEAL,
    },
    permissions: android('SCHEDULE_EXACT_ALARM'),
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      ...android('READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'WRITE_SETTINGS'),
      ...android('SYSTEM_ALERT_WINDOW', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'ACCESS_WIFI_STATE'),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: {
    output: 'single',
    name: 'Rail Ticket Departures',
    description: 'Live rail departures, and your tickets.',
    lang: 'en',
    favicon: './assets/favicon.png',
  },
  extra: {
    googleMaps: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
  plugins: [
    ['expo-router', { sitemap: false, asyncRoutes: { web: true, default: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#E6FFFB',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows where you are on the rail map. Your position is never stored or sent.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: TEAL }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
};

/** Reminders are local, but expo-notifications always asks for the push entitlement. */
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
