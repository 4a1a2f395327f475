import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import imports from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'tools/e2e/**'];
const app = (...folders) => folders.map((folder) => `./apps/mobile/${folder}`);
const api = (...folders) => folders.map((folder) => `./apps/api/src/${folder}`);

/** Each `target` may not import from its `from`. */
const IMPORT_DIRECTIONS = [
  { target: app('src'), from: app('app') },
  { target: app('src/components', 'src/services'), from: app('src/features') },
  { target: app('src/services'), from: app('src/components') },
  {
    target: app('src/theme', 'src/i18n'),
    from: app('src/features', 'src/components', 'src/services'),
  },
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
  { files: TESTS, languageOptions: { globals: globals.jest } },
);
