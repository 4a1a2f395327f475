const { execFileSync } = require('node:child_process');
const { statSync } = require('node:fs');
const { join } = require('node:path');

const MAX_BYTES = 9_000_000;
const EXPORT = join(__dirname, '../.cache/native');
const HERMESC = join(
  require.resolve('hermes-compiler/package.json'),
  '../hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

for (const [platform, { bundle }] of Object.entries(require(`${EXPORT}/metadata`).fileMetadata)) {
  const bytecode = join(EXPORT, `${platform}.hbc`);
  // As a release build compiles it: optimized, with the debug data in a source map.
  execFileSync(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecode,
    join(EXPORT, bundle),
  ]);
  const { size } = statSync(bytecode);
  console.log(`The ${platform} bytecode is ${size} bytes, and must be under ${MAX_BYTES}.`);
  if (size >= MAX_BYTES) process.exitCode = 1;
}
