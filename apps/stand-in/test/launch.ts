import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';

export const WEB_DIR = join(__dirname, '../../mobile/dist/web');

const built = (env) => join(__dirname, '../..', env.OPERATOR ? 'api' : 'stand-in', 'dist/main.js');

/**
 * Starts a built server as its own process on a loopback port, and waits until it is ready. It is
 * the stand-in, or the real backend when `env.OPERATOR` is set.
 */
export async function launchServer(env = {}, program = built(env)) {
  const scratch = mkdtempSync(join(tmpdir(), 'rail-server-'));
  const child = spawn(process.execPath, [program], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: scratch, ...env },
  });
  const exited = once(child, 'exit').then(() => rmSync(scratch, { recursive: true, force: true }));
  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes('"listening"')) resolve(JSON.parse(line).url);
      });
    }
    exited.then(() => reject(new Error(`The server exited:\n${logLines.join('\n')}`)));
  });
  const http = supertest(url);
  const stop = async (signal = 'SIGKILL') => {
    child.kill(signal);
    await exited;
  };
  for (let tries = 0; (await http.get('/ready')).status !== 200; tries += 1) {
    if (tries === 600) {
      await stop();
      throw new Error(`The server never became ready:\n${logLines.join('\n')}`);
    }
    await sleep(100);
  }
  return { url, http, logLines, pid: child.pid, stop };
}
