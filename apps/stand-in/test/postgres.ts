import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const VERSIONS = '/usr/lib/postgresql';
const BIN = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
  .map((version) => join(VERSIONS, version, 'bin'))
  .find((folder) => existsSync(join(folder, 'initdb')));

/** `describe`, skipped with a reason where Debian's PostgreSQL is not installed. */
export function describeWithPostgres(name, tests) {
  if (BIN) return describe(name, tests);
  process.stderr.write(`Skipped, because PostgreSQL is not in ${VERSIONS}: ${name}\n`);
  describe.skip(name, tests);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts an empty PostgreSQL of the test's own on a loopback port. */
export async function startPostgres() {
  const cwd = mkdtempSync(join(tmpdir(), 'rail-postgres-'));
  chmodSync(cwd, 0o777);
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (program, ...args) => {
    const [command, ...rest] = [...asUser, join(BIN, program), '-D', 'data', ...args];
    execFileSync(command, rest, { cwd, stdio: 'pipe' });
  };
  const port = await freePort();
  run(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--no-sync',
    '--encoding=UTF8',
    '--no-locale',
  );
  run('pg_ctl', 'start', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ${cwd}`);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(cwd, { recursive: true, force: true });
    },
  };
}
