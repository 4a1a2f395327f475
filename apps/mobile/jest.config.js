const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const barcodeEncoder = require('./bundling/barcode-encoder');

/** Each file in test/device stands in for one native module. */
const device = readdirSync(join(__dirname, 'test/device')).map(
  (file) => `<rootDir>/test/device/${file}`,
);

/** Packages whose files Node cannot load as they are. */
const UNBUILT = ['@?react-native', '@?expo', '@gorhom', 'standard-navigation', 'pretendard-std'];

/** These test what Expo's tools produce, for both platforms, and need no jest-expo. */
const BUILD_TESTS = '<rootDir>/test/release-build/';

module.exports = {
  testTimeout: 360_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    ...['ios', 'android'].map((platform) => ({
      preset: `jest-expo/${platform}`,
      displayName: platform,
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [BUILD_TESTS],
      setupFiles: device,
      transformIgnorePatterns: [
        `/node_modules/(?!${UNBUILT.join('|')})`,
        '/@react-native/babel-preset/',
        '/\\.cache/barcode-encoder',
      ],
      moduleNameMapper: {
        [`^${barcodeEncoder.moduleName}$`]: barcodeEncoder.filePath,
        '^@/(.*)$': '<rootDir>/src/$1',
        // Node has no XMLHttpRequest, so calls go over axios's HTTP adapter.
        '^axios$': require.resolve('axios'),
      },
    })),
    {
      displayName: 'build',
      testMatch: [`${BUILD_TESTS}*.test.ts`],
      transform: require('@rail/config/jest-node').transform,
    },
  ],
};
