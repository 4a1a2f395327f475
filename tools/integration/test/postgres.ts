import { execFile } from 'node:child_process';
import {
  chmodSync,
  chownSync,
  statSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeCertificate } from './certificate';
import { freePort } from './free-port';
import { describeIfInstalled } from './required-program';

const VERSIONS = '/usr/lib/postgresql';
const BIN = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
  .map((version) => join(VERSIONS, version, 'bin'))
  .find((folder) => existsSync(join(folder, 'initdb')));

export const describeWithPostgres = describeIfInstalled(BIN, `PostgreSQL is not in ${VERSIONS}`);

/** Starts an empty PostgreSQL of the test's own on a loopback port, and on `disk` if given. */
export async function startPostgres(disk) {
  const cwd = mkdtempSync(join(tmpdir(), 'rail-postgres-'));
  chmodSync(cwd, 0o777);
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (program, ...args) => {
    const [command, ...rest] = [...(disk?.enter ?? []), ...asUser, join(BIN, program), ...args];
    return promisify(execFile)(command, rest, { cwd });
  };
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = `--options=-h 127.0.0.1 -p ${port} -k ${cwd}`;
  const data = join(disk?.path ?? cwd, 'postgres');
  let running = false;
  const postgres = {
    url,
    port,
    execute: (sql) => run('psql', url, '--set=ON_ERROR_STOP=1', `--command=${sql}`),
    async start() {
      await run('pg_ctl', 'start', '-D', data, `--log=${cwd}/log`, options);
      running = true;
    },
    /** Ends it with no checkpoint, so that the next start has to recover as after a crash. */
    async crash() {
      await run('pg_ctl', 'stop', '-D', data, '--mode=immediate');
      running = false;
    },
    /** Restarts it with a new self-signed certificate, and gives that file. */
    async enableTls() {
      const { certificate, key } = writeCertificate(cwd);
      const { uid, gid } = statSync(data);
      chownSync(key, uid, gid);
      for (const [name, value] of Object.entries({
        ssl_cert_file: certificate,
        ssl_key_file: key,
        ssl: 'on',
      }))
        await postgres.execute(`alter system set ${name} = '${value}'`);
      await postgres.crash();
      await postgres.start();
      return certificate;
    },
    async stop() {
      if (running) await postgres.crash();
      rmSync(cwd, { recursive: true, force: true });
    },
  };
  await run('initdb', data, '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '-N', '--no-locale');
  await postgres.start();
  return postgres;
}
