import { RateLimiter } from '../src/common/http/rate-limit';
import { gtfsFiles, gtfsFolder } from './gtfs-files';
import { FakeClock } from './harness';
import { startReadyBackend } from './live/backend';
import { FOUR_STOPS } from './live/test-railway';

const PER_MINUTE = 5;
const BOARD = 'get /v1/stations/A/departures';
let backend;
let nowMs = Date.now();

beforeAll(async () => {
  const env = {
    GTFS_SOURCE: gtfsFolder(gtfsFiles(FOUR_STOPS)),
    RATE_LIMIT_PER_MINUTE: String(PER_MINUTE),
    TRUST_PROXY_HOPS: '1',
  };
  // Waiting for the start must not use up a limit.
  const consume = jest.spyOn(RateLimiter.prototype, 'consume').mockResolvedValue(0);
  backend = await startReadyBackend(env, new FakeClock('2027-01-05T09:30:00-05:00'));
  consume.mockRestore();
});
const realNow = Date.now;
beforeEach(() => {
  nowMs += 600_000;
  Date.now = () => nowMs;
});
afterEach(() => void (Date.now = realNow));
afterAll(() => backend.close());

function from(addresses, route = BOARD) {
  const [method, path] = route.split(' ');
  return backend.http[method](path)
    .set('x-forwarded-for', addresses)
    .auth('wrong', { type: 'bearer' });
}

async function useUp(addressOf, route) {
  for (let count = 0; count < PER_MINUTE; count += 1)
    expect((await from(addressOf(count), route)).status).not.toBe(429);
}

test('the limit follows the address that the proxy saw, and lifts after a minute', async () => {
  await useUp((count) => `192.0.2.${count}, 203.0.113.1`);
  nowMs += 20_000;
  const { body, headers } = await from('203.0.113.1').expect(429);
  expect([body.error.code, headers['retry-after']]).toEqual(['too_many_requests', '40']);
  await from('203.0.113.2').expect(200);
  await from('203.0.113.1', 'get /health').expect(200);
  await from('203.0.113.1', 'get /v1/ticketing').expect(200);
  nowMs += 40_000;
  await from('203.0.113.1').expect(200);
});

test('the addresses of one IPv6 network share a limit', async () => {
  await useUp((count) => `2001:db8:0:${count}::1`);
  await from('2001:db8::99').expect(429);
  await from('2001:db8:1::1').expect(200);
});

test('every call has a limit, with a bad token too', async () => {
  const { paths } = (await backend.http.get('/v1/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path.replace(/{\w+}/g, 'A')}`),
  );
  expect(routes).toEqual(expect.arrayContaining(['post /v1/explain', 'get /v1/tickets']));
  for (const route of [...routes, 'get /v1/openapi.json', 'get /V1/TICKETING', 'get /nowhere']) {
    nowMs += 60_000;
    await useUp(() => '203.0.113.1', route);
    expect([route, (await from('203.0.113.1', route)).status]).toEqual([route, 429]);
  }
});

test('quiet addresses are forgotten before busy ones, so its memory is bounded', async () => {
  const limiter = new RateLimiter(1);
  await limiter.consume('quiet');
  for (let count = 0; count < 100_000; count += 1)
    await Promise.all([limiter.consume('busy'), limiter.consume(`${count}`)]);
  expect([await limiter.consume('quiet'), await limiter.consume('busy')]).toEqual([0, 60]);
});
