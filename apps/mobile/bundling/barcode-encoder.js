const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const moduleName = 'bwip-js/generic';
const filePath = join(__dirname, '../.cache/barcode-encoder.js');

const { outputFiles } = buildSync({
  stdin: {
    contents: `export { azteccode, pdf417, qrcode } from '${moduleName}'`,
    resolveDir: __dirname,
  },
  bundle: true,
  format: 'cjs',
  minify: true,
  write: false,
});

// A build and a test run may start together, so neither may see half a file.
mkdirSync(dirname(filePath), { recursive: true });
writeFileSync(`${filePath}.${process.pid}`, outputFiles[0].text);
renameSync(`${filePath}.${process.pid}`, filePath);

/**
 * Metro does no tree shaking, and bwip-js has over a hundred symbologies. Development builds,
 * release builds and Jest all load this bundle of the three that tickets use.
 */
module.exports = { moduleName, filePath };
