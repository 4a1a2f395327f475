import { connectPgliteInMemory } from '../../src/common/database/connections';
import { Database } from '../../src/common/database/database';
import { Log } from '../../src/common/log';
import { RailDataQuota } from '../../src/operators/njt/raildata-quota';
import { RailDataClient } from '../../src/operators/njt/raildata';
import { REQUESTS_PER_DAY } from '../../src/operators/njt/usage';
import { FakeClock } from '../harness';
import { PASSWORD, fakeRailData, settingsFor } from './raildata-server';

const MINUTE = 60_000;
const silentLog = new Log(() => {});
const shared = new Database(connectPgliteInMemory, silentLog);
afterAll(() => shared.onApplicationShutdown());

let clock, service, url;
beforeEach(async () => {
  clock = new FakeClock('2027-01-06T00:01:00-05:00');
  service = fakeRailData();
  url = (await settingsFor(service)).NJT_RAILDATA_URL;
});

/** One process's client. Another call is a restart, or a second backend. */
function backend({ password = PASSWORD, database = shared, isShared } = {}) {
  const quota = new RailDataQuota(expect.getState().currentTestName, database, clock, isShared);
  const client = new RailDataClient({ url, username: 'rider', password }, quota, clock);
  return { quota, request: (method = 'getVehicleData') => client.request(method, {}) };
}

test('One token serves calls made at once, restarts and the next day', async () => {
  const { request } = backend();
  await Promise.all([request(), request(), request()]);
  clock.advance(24 * 60 * MINUTE);
  await backend().request();
  expect([service.count('getToken'), service.count('getVehicleData')]).toEqual([1, 4]);
});

test('Of two backends that start together, only one asks for a token', async () => {
  const both = [backend(), backend()];
  await Promise.allSettled(both.map(({ request }) => request()));
  await Promise.all(both.map(({ request }) => request()));
  expect(service.count('getToken')).toBe(1);
});

test('A refused token is replaced once, and the other backend takes up the new one', async () => {
  const [first, second] = [backend(), backend()];
  await first.request();
  await second.request();
  clock.advance(5 * MINUTE);
  service.token = 'expired';
  await Promise.all([first.request(), first.request()]);
  await second.request();
  expect(service.count('getToken')).toBe(2);
});

test('A wrong password and a restart every ten minutes use ten tokens a day, spread over hours', async () => {
  await expect(backend({ password: 'wrong' }).request()).rejects.toThrow(
    'refused NJT_USERNAME and NJT_PASSWORD',
  );
  const counts = [];
  for (let restart = 1; restart < 144; restart += 1) {
    clock.advance(10 * MINUTE);
    await backend({ password: 'wrong' })
      .request()
      .catch(() => counts.push(service.count('getToken')));
  }
  expect([counts[5], counts.at(-1)]).toEqual([6, 10]);
  clock.set('2027-01-07T00:00:00-05:00');
  await expect(backend().request()).resolves.toEqual({ items: [], rejected: 0 });
});

test('When RailData says that the tokens are used up, none is asked for until midnight', async () => {
  service.methods.getToken = () => ({
    errorMessage: 'Daily usage limit:10. Your current daily usage: 11',
  });
  await expect(backend().request()).rejects.toThrow('daily limit for getToken');
  clock.set('2027-01-06T23:59:00-05:00');
  await expect(backend().request()).rejects.toThrow("10 of today's 10 are used");
  expect(service.count('getToken')).toBe(1);
});

test('A method over its limit rests until midnight, and the others go on', async () => {
  service.methods.getStationMSG = () => ({
    errorMessage: 'Daily usage limit:40000. Your current daily usage: 40001',
  });
  const { request } = backend();
  await expect(request('getStationMSG')).rejects.toThrow('daily limit');
  await expect(request('getStationMSG')).rejects.toThrow('until midnight');
  await request();
  clock.set('2027-01-07T00:00:00-05:00');
  await expect(request('getStationMSG')).rejects.toThrow('daily limit');
  expect(service.count('getStationMSG')).toBe(2);
});

test('Backends that share a database share the day’s calls', async () => {
  const both = [backend(), backend()];
  await both[0].request();
  await both[0].quota.update((usage) => ({ ...usage, calls: REQUESTS_PER_DAY - 10 }));
  for (const { request } of both)
    await Promise.allSettled(Array.from({ length: 70 }, () => request()));
  // The first had booked 50 before the count was raised.
  expect(service.count('getVehicleData')).toBe(50 + 10);
  await expect(backend().request()).rejects.toThrow('until midnight');
});

test('With the database down, calls go on, and the token is stored once it is back', async () => {
  let down = true;
  const database = { run: (work) => (down ? Promise.reject(new Error('down')) : shared.run(work)) };
  const { request } = backend({ database });
  await request();
  down = false;
  for (let attempt = 0; attempt < 50; attempt += 1) await request();
  const restarted = backend();
  await restarted.request();
  expect(service.count('getToken')).toBe(1);
  expect(restarted.quota.requestsLeft).toBeLessThanOrEqual(REQUESTS_PER_DAY - 52);
});

test('Cut off from a database that others use, it spends only the margin, and takes no token', async () => {
  let down = false;
  const database = { run: (work) => (down ? Promise.reject(new Error('down')) : shared.run(work)) };
  const { request, quota } = backend({ database, isShared: true });
  await request();
  down = true;
  await expect(backend({ database, isShared: true }).request()).rejects.toThrow(
    'until the database',
  );
  let requests = 1;
  while (await quota.takeRequest().catch(() => false)) requests += 1;
  // The first 50 had been booked.
  expect([requests, service.count('getToken')]).toEqual([50 + 40_000 - REQUESTS_PER_DAY, 1]);
  down = false;
  await request();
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
    .request()
    .catch((failure) => failure);
  expect(error.message).toContain(message);
  expect(error.message).not.toContain(service.token);
  expect(service.count('getToken')).toBe(1);
});
