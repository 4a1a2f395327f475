const { statSync } = require('node:fs');
const { join } = require('node:path');

const MAX_BYTES = 9_000_000;
const EXPORT = join(__dirname, '../.cache/native');

for (const [platform, { bundle }] of Object.entries(require(`${EXPORT}/metadata`).fileMetadata)) {
  const { size } = statSync(join(EXPORT, bundle));
  console.log(`The ${platform} bytecode is ${size} bytes, and must be under ${MAX_BYTES}.`);
  if (size >= MAX_BYTES) process.exitCode = 1;
}
