import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.railticketdepartures';

const config: ExpoConfig = {
  name: 'Departures',
  slug: 'rail-ticket-departures',
  scheme: 'railticketdepartures',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single', name: 'Rail Ticket Departures', lang: 'en' },
  plugins: [['expo-router', { sitemap: false, asyncRoutes: { web: true, default: false } }]],
};

export default config;
