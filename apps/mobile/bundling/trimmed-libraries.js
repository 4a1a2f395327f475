const { mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');
const neverRun = require('./never-run');
const ownFiles = require('./own-files');

const FOLDER = join(__dirname, '../.cache/trimmed');
const WEB_INDEX = 'react-native-web/dist/index';
const ICON_NAMES =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

const source = ownFiles.map((file) => readFileSync(file, 'utf8')).join('\n');

/** The names that the app imports from a library. */
function imported(library) {
  const lists = source.matchAll(new RegExp(`import {([^}]*)} from '${library}'`, 'g'));
  const names = [...lists].flatMap(([, list]) => list.match(/(?<=(^|,)\s*)(?!type )\w+/g) ?? []);
  return `export { ${[...new Set(names)]} } from '${library}'`;
}

/** Each `z.name` in use. Whole, `z` holds messages in 60 languages and a JSON Schema reader. */
function zodMembers() {
  const used = new Set(source.match(/(?<=\bz\s*\.)\w+/g));
  const members = Object.keys(require('zod')).filter((name) => used.has(name));
  return `import * as all from 'zod'; export const z = { ${members.map((name) => `${name}: all.${name}`)} }`;
}

/** Each icon whose name is a string somewhere, filled and in outline. */
function iconNames() {
  const used = new Set(source.match(/(?<=['"])[\w-]+(?=['"])/g));
  const icons = Object.entries(require(ICON_NAMES)).filter(
    ([name]) => used.has(name) || used.has(name.replace(/-outline$/, '')),
  );
  return `module.exports = ${JSON.stringify(Object.fromEntries(icons))}`;
}

/** React Native's index runs each part on first use. Its web twin's runs them all at once. */
function webIndex() {
  const index = readFileSync(require.resolve(WEB_INDEX), 'utf8');
  const parts = [...index.matchAll(/default as (\w+) } from '\.(.+)'/g)]
    .filter(([, , path]) => !neverRun('react-native-web', `.${path}`, 'web'))
    .map(
      ([, name, path]) =>
        `get ${name}() { return require('react-native-web/dist${path}').default }`,
    );
  return `module.exports = { __esModule: true, ${parts} }`;
}

const BY_IMPORT = [
  '@tanstack/react-query',
  'bwip-js/generic',
  'date-fns/format',
  'react-i18next',
  'zustand/middleware',
];

const PARTS = [
  ...BY_IMPORT.map((library) => [library, imported(library)]),
  // The form's resolver takes these two.
  ['react-hook-form', `${imported('react-hook-form')}; export { get, set } from 'react-hook-form'`],
  ['zod', zodMembers()],
  [ICON_NAMES, iconNames()],
  [WEB_INDEX, webIndex()],
];

/** bwip-js loads two fonts as it starts, for the text under a barcode. A ticket's has none. */
const BARCODE_FONTS = /[\w$]+\.loadFont\("OCR-[AB]",[^)]*\)/g;

function trim(name, contents) {
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    format: 'cjs',
    minify: true,
    external: ['i18next', 'react', 'react-native-web', 'use-sync-external-store'],
    write: false,
  });
  const file = join(FOLDER, `${name.replace(/\W/g, '-')}.js`);
  // A build and a test run may start together, so neither may see half a file.
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${file}.${process.pid}`, outputFiles[0].text.replace(BARCODE_FONTS, '0'));
  renameSync(`${file}.${process.pid}`, file);
  return file;
}

/**
 * Metro keeps all of a library. These are copies with only the parts that the source names, each
 * under the name that imports it, for release builds and Jest to load in the library's place.
 */
module.exports = new Map(PARTS.map(([name, contents]) => [name, trim(name, contents)]))
  // The copies `require` it and the app imports it, which would load two builds of it.
  .set('i18next', require.resolve('i18next'));
