const { statSync } = require('node:fs');
const { join } = require('node:path');

const MOST_BYTES = 6_000_000;
const EXPORT = join(__dirname, '../.cache/native');

for (const [platform, { bundle }] of Object.entries(require(`${EXPORT}/metadata`).fileMetadata)) {
  const { size } = statSync(join(EXPORT, bundle));
  console.log(`The ${platform} bytecode is ${size} bytes, and must be under ${MOST_BYTES}.`);
  if (size >= MOST_BYTES) process.exitCode = 1;
}
