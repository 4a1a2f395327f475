import { setTimeout as sleep } from 'node:timers/promises';
import { startBackend } from '../harness';

const connect = () => Promise.reject(new Error('The database is down.'));

/** Starts the backend with no database, which boards never need. It polls again only when told. */
export async function startReadyBackend(env, clock) {
  const backend = await startBackend({ POLL_SECONDS: '3600', ...env }, { clock, connect });
  while ((await backend.http.get('/ready')).status !== 200) await sleep(50);
  return backend;
}
