const resolve = require('@react-native/jest-preset/jest/resolver');
const neverRun = require('./never-run');

/** Jest leaves out what a release build does, so a library that needs such a part fails a test. */
module.exports = (name, options) =>
  neverRun(options.basedir, name) ? require.resolve('./nothing') : resolve(name, options);
