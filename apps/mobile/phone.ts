import { execSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const localAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

const serverUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  (localAddress && `http://${localAddress}:${process.env.PORT ?? 3000}`);

if (!serverUrl) {
  console.error('This machine is on no network. Set EXPO_PUBLIC_API_URL to the server’s address.');
  process.exit(1);
}

console.log(`The phone will call ${serverUrl}. Start that server with: HOST=0.0.0.0 npm start`);
execSync('expo start --dev-client', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: serverUrl, EXPO_NO_TELEMETRY: '1' },
});
