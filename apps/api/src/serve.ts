import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { createBackend } from './backend';
import { Database } from './common/database/database';
import { Log } from './common/log';
import type { Settings } from './common/settings/settings';
import { ClusterService } from './modules/cluster/cluster.service';

/** Longer than an activation waits for the office by default. */
const DRAIN_TIMEOUT_MS = 15_000;
const CLOSE_TIMEOUT_MS = 8000;
const IDLE_CHECK_MS = 50;

const finishesWithin = (ms: number, work: Promise<unknown>): Promise<boolean> =>
  Promise.race([work.then(() => true), sleep(ms, false)]);

/** Serves on while a proxy notices that `/ready` fails, and then finishes what is in flight. */
async function drain(server: Server, noticeMs: number): Promise<boolean> {
  server.prependListener('request', (_, response: ServerResponse) => {
    response.shouldKeepAlive = false;
  });
  await sleep(noticeMs);
  // A request that began before this leaves its connection open when it ends.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  return finishesWithin(DRAIN_TIMEOUT_MS, once(server.close(), 'close'));
}

async function shutDown(app: NestExpressApplication, noticeMs: number): Promise<void> {
  const log = app.get(Log);
  log.write('info', 'stopping');
  app.get(ClusterService).leave();
  const drained = await drain(app.getHttpServer(), noticeMs);
  if (!drained) log.write('warn', 'requests_cut_off');
  if (!(await finishesWithin(CLOSE_TIMEOUT_MS, app.close()))) {
    throw new Error('The database did not answer at shutdown, so the latest history may be lost.');
  }
  log.write('info', 'stopped');
}

/** Runs the backend until a signal has shut it down. */
export async function serve(settings: Settings): Promise<void> {
  const { HOST, PORT, NODE_ENV, DRAIN_SECONDS = NODE_ENV === 'production' ? 5 : 0 } = settings;
  // Repeats are ignored, since Ctrl-C reaches a child of npm twice.
  const signalled = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  const app = await createBackend({ settings });
  await app.listen(PORT, HOST);
  app.get(Log).write('info', 'listening', { url: await app.getUrl() });
  const opened = app.get(Database).open();
  await Promise.race([signalled, opened.then(() => signalled)]);
  await shutDown(app, DRAIN_SECONDS * 1000);
}
