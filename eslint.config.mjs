export { default } from './packages/config/eslint.mjs';
