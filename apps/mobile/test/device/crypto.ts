// Real AES-GCM and real random bytes: expo-crypto's own web module, on Node's WebCrypto.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  delete globalThis.expo.modules.ExpoCryptoAES;
  return jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web');
});

jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
