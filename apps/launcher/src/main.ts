#!/usr/bin/env node
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { HELP } from './help';

const APPS_DIR = join(__dirname, '../..');
const load = createRequire(__filename);

// In production a missing operator is a mistake, which the backend names.
const runsRealBackend =
  process.env.OPERATOR?.trim() || process.env.NODE_ENV?.trim() === 'production';

const STAND_IN = 'stand-in/dist/main.js';
const PROGRAMS = new Map([
  [undefined, runsRealBackend ? 'api/dist/main.js' : STAND_IN],
  ['stand-in', STAND_IN],
  ['backfill', 'api/dist/backfill.command.js'],
  ['check-office', 'api/dist/check-office.command.js'],
  ['backtest', 'api/dist/backtest.command.js'],
]);

const hasFlag = (...flags: string[]): boolean => flags.some((flag) => process.argv.includes(flag));
const command = process.argv[2];
const program = PROGRAMS.get(command);
const option = process.argv.slice(2).find((argument) => argument.startsWith('-'));

function failWithUsageError(reason: string): void {
  console.error(reason);
  process.exitCode = 2;
}

if (hasFlag('-h', '--help')) {
  console.log(HELP);
} else if (hasFlag('-v', '--version')) {
  console.log(load(join(APPS_DIR, '../package.json')).version);
} else if (option) {
  failWithUsageError(
    `There is no option "${option}". Settings are environment variables: try --help.`,
  );
} else if (program) {
  process.env.WEB_DIR ??= join(APPS_DIR, 'mobile/dist/web');
  // The program runs in this process, and reads its own arguments from where the command stood.
  process.argv.splice(2, 1);
  load(join(APPS_DIR, program));
} else {
  failWithUsageError(`There is no command "${command}". Try --help.`);
}
