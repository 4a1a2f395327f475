import { setTimeout as sleep } from 'node:timers/promises';
import { startBackend } from '../harness';

/** Starts the backend and waits until it is ready. It polls again only when told to. */
export async function startReady(env, clock) {
  const backend = await startBackend({ POLL_SECONDS: '3600', ...env }, { clock });
  while ((await backend.http.get('/ready')).status !== 200) await sleep(50);
  return backend;
}
