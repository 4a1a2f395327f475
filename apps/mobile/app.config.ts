import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import brand from './brand.json';

const { colors, images } = brand;

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: brand.name,
  slug: 'rail-ticket-departures',
  scheme: brand.scheme,
  version: '0.3.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: images.icon,
  ios: {
    bundleIdentifier: brand.iosBundleId,
    icon: { light: images.icon, dark: images.darkIcon },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    // Lets a reminder through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['EmailAddress', 'UserID', 'PurchaseHistory'].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: brand.androidPackage,
    adaptiveIcon: {
      foregroundImage: images.adaptiveIcon,
      monochromeImage: images.adaptiveIcon,
      backgroundColor: colors.light.accent,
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
    name: brand.fullName,
    description: 'Live rail departures, and your tickets.',
    lang: 'en',
    favicon: images.favicon,
  },
  extra: {
    googleMaps: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
  plugins: [
    ['expo-router', { sitemap: false, asyncRoutes: { web: true, default: false } }],
    [
      'expo-splash-screen',
      {
        image: images.splash,
        imageWidth: 160,
        backgroundColor: colors.light.canvas,
        dark: { backgroundColor: colors.dark.canvas },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows where you are on the rail map. Your position is never stored or sent.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links CoreMotion, and the App Store refuses an upload without this text.
        motionUsagePermission:
          'This app never reads your motion activity. The library that finds your position on the map includes that ability.',
      },
    ],
    ['expo-notifications', { icon: images.notificationIcon, color: colors.light.accent }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/with-system-backup',
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
};

/** Reminders are local, but expo-notifications always asks for the push entitlement. */
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
