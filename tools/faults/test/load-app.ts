import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { build } from 'esbuild';

const cipher = {
  newKey: async () => randomBytes(32),
  withKey: async (key) => ({
    async encrypt(plain, label) {
      const nonce = randomBytes(12);
      const aes = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(label));
      return new Uint8Array(
        Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]),
      );
    },
    async decrypt(sealed, label) {
      const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
      aes.setAAD(Buffer.from(label)).setAuthTag(sealed.subarray(-16));
      return Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]);
    },
  }),
};

/** The modules that need a phone, given its disk and keychain. */
const replacementsOn = ({ keyValueStorage, keychain, openDatabase }) => ({
  '@react-native-async-storage/async-storage': keyValueStorage,
  '@/platform/keychain': { keychain },
  '@/platform/database': { openDatabase },
  '@/platform/cipher': { cipher },
  'expo-crypto': {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  '@/platform/serverAddress': { SERVER_URL: 'http://127.0.0.1' },
  '@/platform/connectivity': { reportResponse() {}, reportNoResponse() {} },
  '@/storage/diagnostics': { recordRequest() {} },
  '@/storage/serverClock': { recordServerTime() {} },
  '@/api/queryClient': { queryClient: { invalidateQueries() {} } },
});

function resolveImport({ path }) {
  if (path === '@/features/tickets') return { path: join(__dirname, 'tickets-feature.ts') };
  const isLibrary = !/^(@\/|@rail\/|\.)/.test(path);
  return isLibrary || path in replacementsOn({}) ? { external: true } : undefined;
}

let runBundle;

/** Compiles the app once, so that each of the many launches only has to run it. */
export async function bundleApp() {
  const { outputFiles } = await build({
    entryPoints: ['./app-entry.ts'],
    absWorkingDir: __dirname,
    alias: { '@': join(__dirname, '../../../apps/mobile/src') },
    bundle: true,
    format: 'cjs',
    write: false,
    plugins: [
      { name: 'phone', setup: (bundler) => bundler.onResolve({ filter: /./ }, resolveImport) },
    ],
  });
  runBundle = new Function('module', 'require', outputFiles[0].text);
}

/** A copy of the app's code with nothing in memory yet. */
export function loadApp(hardware) {
  const [app, replacements] = [{}, replacementsOn(hardware)];
  runBundle(app, (name) => replacements[name] ?? require(name));
  return app.exports;
}
