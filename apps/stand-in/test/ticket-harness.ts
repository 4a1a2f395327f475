import { connectPgliteInMemory } from '@rail/api/common/database/connections';
import { FakeClock, startBackend } from '@rail/api/test/harness';
import { startTicketOffice } from '../src/office/start-office';
import { sellAndRecoverTickets, createAccount } from './accounts';

/**
 * The real backend and the stand-in's office in this process, on one fake clock. The office and
 * the database outlive any backend.
 */
export async function startTicketHarness(env = {}) {
  const clock = new FakeClock('2027-01-06T08:00:00-05:00');
  const [office, database] = await Promise.all([
    startTicketOffice({ clock, timeZone: 'America/New_York', stations: ['Alder', 'Birch & <Co>'] }),
    connectPgliteInMemory(),
  ]);
  const running = new Set();

  const harness = {
    clock,
    office,
    database,
    /** `url`, `http`, `app`, `logLines` and `stop` are those of the current backend. */
    async restart() {
      await harness.stop?.();
      Object.assign(harness, await harness.startAnotherBackend());
    },
    async startAnotherBackend(moreEnv = {}, options = {}) {
      const { close, ...backend } = await startBackend(
        { GTFS_SOURCE: 'no-such-timetable.zip', ...office.env, ...env, ...moreEnv },
        {
          clock,
          routes: office.routes,
          connect: async () => ({ sql: database.sql, close: async () => {} }),
          ...options,
        },
      );
      const stop = async () => running.delete(stop) && close();
      running.add(stop);
      return { ...backend, stop };
    },
    async control(name, body) {
      return (await harness.http.post(`/stand-in/${name}`).send(body).expect(200)).body.data;
    },
    async ledger() {
      return (await harness.http.get('/stand-in/ledger').expect(200)).body.data;
    },
    async signIn(address) {
      const { email, token } = await createAccount(harness, address);
      return riderClient(harness, email, token);
    },
    async close() {
      await Promise.all([...running].map((stop) => stop()));
      await Promise.all([office.close(), database.close()]);
    },
  };
  await harness.restart();
  return harness;
}

export function riderClient(backend, email, token) {
  const call = (method) => (path, body) =>
    backend.http[method](`/v1/${path}`).auth(token, { type: 'bearer' }).send(body);
  const rider = {
    email,
    token,
    get: call('get'),
    post: call('post'),
    put: call('put'),
    delete: call('delete'),
    /** The same rider, served by another backend. */
    via: (other) => riderClient(other, email, token),
    /** Sells tickets and recovers them. */
    buy: (sale) => sellAndRecoverTickets(backend, rider, sale),
  };
  return rider;
}

/** The error code of a call that must fail with `status`. */
export const errorCodeOf = async (call, status) => (await call.expect(status)).body.error.code;

/** The `data` of a call that must succeed. */
export const dataOf = async (call) => (await call.expect(200)).body.data;
