const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

/**
 * Metro keeps all of a module, and bwip-js is one module of 110 symbologies. This writes a copy
 * with the three that tickets use, a tenth of the size, for Metro and Jest to load in its place.
 */
const file = join(__dirname, '.cache/bwip-js/trimmed.js');

const { outputFiles } = buildSync({
  stdin: {
    contents: "export { azteccode, pdf417, qrcode } from 'bwip-js/generic'",
    resolveDir: __dirname,
  },
  bundle: true,
  format: 'cjs',
  minify: true,
  write: false,
});

// A build and a test run may start together, so neither may see half a file.
mkdirSync(dirname(file), { recursive: true });
writeFileSync(`${file}.${process.pid}`, outputFiles[0].contents);
renameSync(`${file}.${process.pid}`, file);

module.exports = { name: 'bwip-js/generic', file };
