import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import imports from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'tools/e2e/**'];
const app = (...folders) => folders.map((folder) => `./apps/mobile/${folder}`);
const api = (...folders) => folders.map((folder) => `./apps/api/src/${folder}`);

/** The app's layers, from the top. Each imports only from itself and from those below it. */
const APP_LAYERS = [
  ['app'],
  ['src/shell'],
  ['src/features'],
  ['src/components'],
  ['src/api', 'src/storage', 'src/platform'],
  ['src/lib', 'src/theme', 'src/i18n'],
];

const FEATURES = readdirSync(new URL('../../apps/mobile/src/features', import.meta.url));

const PRIVATE_LIBRARY_FILES = {
  regex: '^(?!\\.|@/).+/(build|lib|src)/|^expo-router/(_|react-navigation)',
  message: 'Use the library’s public entry points.',
};
const FEATURE_INTERNALS = {
  regex: `^@/features/\\w+/|^(\\.\\./)+(${FEATURES.join('|')})/`,
  message: 'Import a feature through its index.ts, as @/features/NAME.',
};
const LAZY_MODULES = {
  regex: '/screen/|/(TripMapLayout|PlatformMap|drawBarcode)$',
  message: 'An index.ts exports no screen or lazy module, or the web would load it at launch.',
};

/** TypeScript, Jest and browsers have these, but Hermes, which runs the app on a phone, does not. */
const MISSING_IN_HERMES = {
  methods: [
    'toSorted',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ],
  statics: {
    Object: ['groupBy'],
    Map: ['groupBy'],
    Array: ['fromAsync'],
    Promise: ['try'],
    RegExp: ['escape'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  },
  globals: ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly'],
};
const message = 'Hermes lacks it.';

const restrictImports = (files, ...patterns) => ({
  files: [`apps/mobile/${files}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [PRIVATE_LIBRARY_FILES, ...patterns] }] },
});

/** Each `target` may not import from its `from`. */
const IMPORT_DIRECTIONS = [
  ...APP_LAYERS.slice(1).map((layer, above) => ({
    target: app(...layer),
    from: app(...APP_LAYERS.slice(0, above + 1).flat()),
  })),
  { target: app('app', 'src'), from: ['./apps/api', './apps/stand-in'] },
  { target: api('domain'), from: api('modules', 'operators', 'common') },
  { target: api('operators', 'common'), from: api('modules') },
  { target: './apps/api', from: ['./apps/stand-in', './apps/mobile'] },
  { target: './packages', from: './apps' },
];

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'apps/mobile/{android,ios}/'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { imports },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' }),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'imports/no-cycle': ['error', { ignoreExternal: true }],
      'imports/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in src/theme.',
        },
      ],
    },
  },
  restrictImports('**/*.{ts,tsx}'),
  // Like a route, the shell may name a screen.
  restrictImports('src/shell/**', { ...FEATURE_INTERNALS, regex: '^@/features/\\w+/(?!screen/)' }),
  restrictImports('src/features/**', FEATURE_INTERNALS),
  restrictImports('src/features/*/index.ts', FEATURE_INTERNALS, LAZY_MODULES),
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'packages/shared/src/**/*.ts'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_IN_HERMES.globals.map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.methods.map((property) => ({
          property,
          allowObjects: ['z'],
          message,
        })),
        ...Object.entries(MISSING_IN_HERMES.statics).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message })),
        ),
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
);
