const { join } = require('node:path');

/** Jest settings for every package that runs on Node. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.ts$': ['@swc/jest', require('./swc.json')] },
  // A worker thread runs outside Jest's transform, so tests start the built one.
  moduleNameMapper: { '^\\./(.+\\.worker\\.js)$': join(__dirname, '../../apps/api/dist/$1') },
};
