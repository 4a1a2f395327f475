import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';

export const WEB_DIR = join(__dirname, '../../mobile/dist/web');

const builtProgram = (env) =>
  join(__dirname, '../..', env.OPERATOR ? 'api' : 'stand-in', 'dist/main.js');

/** Repeats a check until it stops throwing, and gives its result. */
export async function retryUntilPasses(check, timeoutMs = 40_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/**
 * Starts a built server as its own process on a loopback port. It is the stand-in, or the real
 * backend when `env.OPERATOR` is set. `wrapper` is a command that runs it, and `exited` gives its code.
 */
export function spawnServer(env = {}, program = builtProgram(env), wrapper = []) {
  const scratch = mkdtempSync(join(tmpdir(), 'rail-server-'));
  const [command, ...args] = [...wrapper, process.execPath, program];
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: scratch, ...env },
  });
  const exited = once(child, 'close').then(([code]) => {
    rmSync(scratch, { recursive: true, force: true });
    return code;
  });
  const logLines = [];
  const listening = new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes('"listening"')) resolve(JSON.parse(line).url);
      });
    }
  });
  const stop = (signal = 'SIGKILL') => {
    child.kill(signal);
    return exited;
  };
  return { logLines, pid: child.pid, listening, exited, stop };
}

/** Starts a server as `spawnServer` does, and waits until it is ready. */
export async function launchServer(env, program, wrapper) {
  const { listening, exited, ...server } = spawnServer(env, program, wrapper);
  const failure = (what) => new Error(`The server ${what}:\n${server.logLines.join('\n')}`);
  const url = await Promise.race([listening, exited.then(() => Promise.reject(failure('exited')))]);
  const http = supertest(url);
  await retryUntilPasses(() => http.get('/ready').expect(200), 60_000).catch(async () => {
    await server.stop();
    throw failure('never became ready');
  });
  return { ...server, url, http };
}
