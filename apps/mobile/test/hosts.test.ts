import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE = join(__dirname, '../src');

/** The app's files that match, the phone's own included, which no browser test runs. */
const filesWith = (pattern) =>
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => pattern.test(readFileSync(join(SOURCE, file), 'utf8')));

test('the app names no host but the backend’s', () => {
  expect(filesWith(/\b(https?|wss?):\/\/\w/)).toEqual(['platform/serverAddress.ts']);
});

test('the only ways out of the app are the backend’s client and the checkout’s web view', () => {
  expect(filesWith(/\bfetch\(|XMLHttpRequest|WebSocket|sendBeacon|downloadFile|PushToken/)).toEqual(
    [],
  );
  expect(filesWith(/^import axios/m)).toEqual(['api/client.ts']);
  expect(filesWith(/'react-native-webview'/)).toEqual([
    'features/checkout/components/CheckoutPage.tsx',
  ]);
});
