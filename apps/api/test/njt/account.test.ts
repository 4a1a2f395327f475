import { connectMemory } from '../../src/common/database/connections';
import { Database } from '../../src/common/database/database';
import { Log } from '../../src/common/log';
import { Ledger } from '../../src/operators/njt/ledger';
import { RailData } from '../../src/operators/njt/raildata';
import { CALLS_A_DAY } from '../../src/operators/njt/usage';
import { HeldClock } from '../harness';
import { PASSWORD, railData, settingsFor } from './raildata-server';

const MINUTE = 60_000;
const quiet = new Log(() => {});
const shared = new Database(connectMemory, quiet);
afterAll(() => shared.onApplicationShutdown());

let clock, service, url;
beforeEach(async () => {
  clock = new HeldClock('2027-01-06T00:01:00-05:00');
  service = railData();
  url = (await settingsFor(service)).NJT_RAILDATA_URL;
});

/** One process's client. Another call is a restart, or a second backend. */
function backend({ password = PASSWORD, database = shared, isShared } = {}) {
  const ledger = new Ledger(expect.getState().currentTestName, database, clock, isShared);
  const client = new RailData({ url, username: 'rider', password }, ledger, clock);
  return { ledger, ask: (method = 'getVehicleData') => client.call(method, {}) };
}

test('One token serves calls made at once, restarts and the next day', async () => {
  const { ask } = backend();
  await Promise.all([ask(), ask(), ask()]);
  clock.advance(24 * 60 * MINUTE);
  await backend().ask();
  expect([service.count('getToken'), service.count('getVehicleData')]).toEqual([1, 4]);
});

test('Of two backends that start together, only one asks for a token', async () => {
  const both = [backend(), backend()];
  await Promise.allSettled(both.map(({ ask }) => ask()));
  await Promise.all(both.map(({ ask }) => ask()));
  expect(service.count('getToken')).toBe(1);
});

test('A refused token is replaced once, and the other backend takes up the new one', async () => {
  const [first, second] = [backend(), backend()];
  await first.ask();
  await second.ask();
  clock.advance(5 * MINUTE);
  service.token = 'expired';
  await Promise.all([first.ask(), first.ask()]);
  await second.ask();
  expect(service.count('getToken')).toBe(2);
});

test('A wrong password and a restart every ten minutes use ten tokens a day, spread over hours', async () => {
  await expect(backend({ password: 'wrong' }).ask()).rejects.toThrow(
    'refused NJT_USERNAME and NJT_PASSWORD',
  );
  const counts = [];
  for (let restart = 1; restart < 144; restart += 1) {
    clock.advance(10 * MINUTE);
    await backend({ password: 'wrong' })
      .ask()
      .catch(() => counts.push(service.count('getToken')));
  }
  expect([counts[5], counts.at(-1)]).toEqual([6, 10]);
  clock.set('2027-01-07T00:00:00-05:00');
  await expect(backend().ask()).resolves.toEqual({ items: [], rejected: 0 });
});

test('When RailData says that the tokens are used up, none is asked for until midnight', async () => {
  service.methods.getToken = () => ({
    errorMessage: 'Daily usage limit:10. Your current daily usage: 11',
  });
  await expect(backend().ask()).rejects.toThrow('daily limit for getToken');
  clock.set('2027-01-06T23:59:00-05:00');
  await expect(backend().ask()).rejects.toThrow("10 of today's 10 are used");
  expect(service.count('getToken')).toBe(1);
});

test('A method over its limit rests until midnight, and the others go on', async () => {
  service.methods.getStationMSG = () => ({
    errorMessage: 'Daily usage limit:40000. Your current daily usage: 40001',
  });
  const { ask } = backend();
  await expect(ask('getStationMSG')).rejects.toThrow('daily limit');
  await expect(ask('getStationMSG')).rejects.toThrow('until midnight');
  await ask();
  clock.set('2027-01-07T00:00:00-05:00');
  await expect(ask('getStationMSG')).rejects.toThrow('daily limit');
  expect(service.count('getStationMSG')).toBe(2);
});

test('Backends that share a database share the day’s calls', async () => {
  const both = [backend(), backend()];
  await both[0].ask();
  await both[0].ledger.change((usage) => ({ ...usage, calls: CALLS_A_DAY - 10 }));
  for (const { ask } of both) await Promise.allSettled(Array.from({ length: 70 }, () => ask()));
  // The first had booked 50 before the count was raised.
  expect(service.count('getVehicleData')).toBe(50 + 10);
  await expect(backend().ask()).rejects.toThrow('until midnight');
});

test('With the database down, calls go on, and the token is stored once it is back', async () => {
  let down = true;
  const database = { run: (work) => (down ? Promise.reject(new Error('down')) : shared.run(work)) };
  const { ask } = backend({ database });
  await ask();
  down = false;
  for (let call = 0; call < 50; call += 1) await ask();
  const restarted = backend();
  await restarted.ask();
  expect(service.count('getToken')).toBe(1);
  expect(restarted.ledger.callsLeft).toBeLessThanOrEqual(CALLS_A_DAY - 52);
});

test('Cut off from a database that others use, it spends only the margin, and takes no token', async () => {
  let down = false;
  const database = { run: (work) => (down ? Promise.reject(new Error('down')) : shared.run(work)) };
  const { ask, ledger } = backend({ database, isShared: true });
  await ask();
  down = true;
  await expect(backend({ database, isShared: true }).ask()).rejects.toThrow('until the database');
  let calls = 1;
  while (await ledger.takeCall().catch(() => false)) calls += 1;
  // The first 50 had been booked.
  expect([calls, service.count('getToken')]).toEqual([50 + 40_000 - CALLS_A_DAY, 1]);
  down = false;
  await ask();
});

test.each([
  [
    'An error sent as HTTP 200',
    () => ({ errorMessage: `GTFS error ${service.token}` }),
    'HTTP 200 with an error message',
  ],
  ['The body Null', () => new Response('Null'), 'HTTP 200 with no data'],
  ['An empty body', () => new Response(''), 'HTTP 200 with no data'],
  ['A web page', () => new Response('<html>', { status: 503 }), 'HTTP 503 with no data'],
  ['A reply of another form', () => ({ trains: [] }), 'unknown form'],
  ['A reply of 3 MB', () => new Response('x'.repeat(3e6)), 'over the limit of 2 MB'],
])('%s is a failure that costs no token and shows none', async (_, reply, message) => {
  service.methods.getVehicleData = reply;
  const error = await backend()
    .ask()
    .catch((failure) => failure);
  expect(error.message).toContain(message);
  expect(error.message).not.toContain(service.token);
  expect(service.count('getToken')).toBe(1);
});
