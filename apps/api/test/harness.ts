import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createBackend } from '../src/backend';
import { Clock } from '../src/common/clock';
import { connectPgliteInMemory } from '../src/common/database/connections';
import { Log } from '../src/common/log';
import { readSettings } from '../src/common/settings/settings';

const SHARED_DATA = join(__dirname, '../../../../shared/data');

export const realDataPath = (path) => join(SHARED_DATA, path);

/** `describe`, skipped with a reason where the real timetables and recordings are absent. */
export function describeWithRealData(name, tests) {
  if (existsSync(SHARED_DATA)) return describe(name, tests);
  process.stderr.write(`Skipped, because ../shared/data is absent: ${name}\n`);
  describe.skip(name, tests);
}

/** A clock that moves only when it is told to. */
export class FakeClock extends Clock {
  constructor(iso) {
    super();
    this.set(iso);
  }
  set(iso) {
    this.ms = Date.parse(iso);
  }
  advance(ms) {
    this.ms += ms;
  }
  now() {
    return this.ms;
  }
}

const tempDirs = [];

export function makeTempDir() {
  tempDirs.push(mkdtempSync(join(tmpdir(), 'rail-test-')));
  return tempDirs.at(-1);
}

afterAll(() => tempDirs.forEach((path) => rmSync(path, { recursive: true, force: true })));

/** Starts the real backend on a loopback port, with an in-memory database and a captured log. */
export async function startBackend(env, options = {}) {
  const logLines = [];
  const app = await createBackend({
    settings: readSettings({ OPERATOR: 'gtfs', DATA_DIR: makeTempDir(), ...env }),
    log: new Log((line) => logLines.push(line)),
    connect: connectPgliteInMemory,
    ...options,
  });
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  return { app, url, http: supertest(url), logLines, close: () => app.close() };
}
