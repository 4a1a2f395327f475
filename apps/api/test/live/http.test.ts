import { RateLimit } from '../../src/common/http/rate-limit';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock, startBackend } from '../harness';
import { startReadyBackend } from './backend';
import { ms } from './test-railway';

const BOARD = '/v1/stations/A/departures';
const clock = new FakeClock('2027-01-05T09:30:00-05:00');
let backend;

beforeAll(async () => {
  const trips = [
    { trip_id: 'T1', trip_short_name: '1/é', calls: ['A 10:00', 'B/é 10:10', 'C 10:20'] },
  ];
  const env = {
    GTFS_SOURCE: gtfsFolder(gtfsFiles({ trips })),
    RATE_LIMIT_PER_MINUTE: '50',
    TRUST_PROXY_HOPS: '1',
  };
  backend = await startReadyBackend(env, clock);
});
beforeEach(() => clock.advance(61_000));
afterAll(() => backend.close());

test('an unchanged board is a 304 that carries the present time', async () => {
  const { etag } = (await backend.http.get(BOARD).expect(200)).headers;
  clock.advance(5000);
  const again = await backend.http.get(BOARD).set('if-none-match', `"x", ${etag}`).expect(304);
  expect(Date.parse(again.headers['x-server-time'])).toBe(clock.now());
  const before = clock.now();
  clock.ms = ms('10:01');
  await backend.http.get(BOARD).set('if-none-match', etag).expect(200);
  clock.ms = before;
});

test('a CDN may keep a public read, a browser must ask again, and nothing else is kept', async () => {
  const { headers } = await backend.http.get(BOARD);
  expect(headers).toMatchObject({
    'cache-control': 'public, max-age=0, s-maxage=5, must-revalidate',
    vary: 'accept-encoding',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age='),
    'cross-origin-resource-policy': 'same-origin',
  });
  for (const path of ['/health', '/v1/stations/nowhere/departures', '/v1/tickets']) {
    const other = (await backend.http.get(path)).headers;
    expect(other['cache-control']).toBe('no-store');
    expect([other['x-content-type-options'], other['x-powered-by']]).toEqual([
      'nosniff',
      undefined,
    ]);
    expect(other['x-request-id']).not.toBe(headers['x-request-id']);
  }
  const { headers: ofPage } = await backend.http.get('/any-page');
  expect(ofPage['content-security-policy']).toContain("script-src 'self'");
});

test.each([
  ['gzip', 'gzip'],
  ['br, gzip;q=0.5', 'gzip'],
  ['gzip;q=0', undefined],
  ['identity', undefined],
])('accepting "%s" gives the encoding %s', async (accepted, encoding) => {
  const reply = await backend.http.get(BOARD).set('accept-encoding', accepted);
  expect([reply.headers['content-encoding'], reply.body.data.departures[0].tripNumber]).toEqual([
    encoding,
    '1/é',
  ]);
});

test('ids of any characters work in the path and the query, and a blank To is none', async () => {
  const id = encodeURIComponent('B/é');
  const [row] = (await backend.http.get(`${BOARD}/?to=${id}`)).body.data.departures;
  expect(row.arrivesAt).toBe('2027-01-05T10:10:00-05:00');
  expect(encodeURIComponent(row.tripId)).toBe(row.tripId);
  await backend.http.get(`/v1/trips/${row.tripId}`).expect(200);
  await backend.http.get(`/v1/stations/${id}/departures?to=`).expect(200);
  await backend.http.head(BOARD).expect(200);
});

test.each([
  ['/v1/stations/__proto__/departures', 404, 'unknown_station'],
  [`${BOARD}?to=nowhere`, 404, 'unknown_station'],
  ['/v1/stations/%E0%A4%A/departed', 400, 'invalid_request'],
  ['/v1/stations/A/timetable?date=2027-02-30', 400, 'invalid_request'],
  ['/v1/trips/20271399-101', 404, 'unknown_trip'],
  ['/v1/trips/x/shape', 404, 'unknown_trip'],
])('%s is refused with %i %s', async (path, status, code) => {
  expect((await backend.http.get(path).expect(status)).body.error.code).toBe(code);
});

test('the rate limit follows the address that the proxy saw, and lifts after a minute', async () => {
  const from = (addresses, path = BOARD) =>
    backend.http.get(path).set('x-forwarded-for', addresses);
  for (let count = 0; count < 50; count += 1)
    await from(`192.0.2.${count}, 203.0.113.1`).expect(200);
  clock.advance(20_000);
  const refused = await from('203.0.113.1').expect(429);
  expect([refused.body.error.code, refused.headers['retry-after']]).toEqual([
    'too_many_requests',
    '40',
  ]);
  await from('203.0.113.2').expect(200);
  await from('203.0.113.1', '/health').expect(200);
  clock.advance(40_000);
  await from('203.0.113.1').expect(200);
});

test('the rate limit forgets quiet addresses before busy ones, so its memory is bounded', () => {
  const limit = new RateLimit(1);
  limit.take('quiet', 0);
  for (let count = 0; count < 100_000; count += 1)
    ['busy', `${count}`].forEach((one) => limit.take(one, 0));
  expect([limit.take('quiet', 0), limit.take('busy', 0)]).toEqual([0, 60]);
});

test('the rate limit lets go of an address whose minute is over when a new one comes', () => {
  const limit = new RateLimit(1);
  for (let second = 0; second < 1000; second += 1) limit.take(`${second}`, second * 1000);
  expect(limit.windows.size).toBe(60);
});

test('a body with thousands of faults is told only the first', async () => {
  const { body } = await backend.http.post('/v1/explain').send({ stops: Array(2000).fill({}) });
  expect(body.error.code).toBe('invalid_request');
  expect(body.error.message.length).toBeLessThan(2000);
});

test('only a backup may have a large body', async () => {
  const body = { filler: 'x'.repeat(1_000_000) };
  await backend.http.post('/v1/sign-in').send(body).expect(413);
  expect((await backend.http.put('/v1/backup').send(body)).status).not.toBe(413);
  await backend.http
    .put('/v1/backup')
    .send({ filler: 'x'.repeat(2_200_000) })
    .expect(413);
});

test('the OpenAPI document describes the public reads', async () => {
  const { paths } = (await backend.http.get('/v1/openapi.json')).body;
  const { parameters, responses } = paths['/v1/stations/{id}/departures'].get;
  expect(parameters.map(({ name }) => name).sort()).toEqual(['id', 'to']);
  expect(JSON.stringify(responses[200])).toContain('mayAlsoStop');
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/v1/trains', '/v1/alerts', '/ready']),
  );
});

test('without a timetable it is healthy but not ready, and a board says why', async () => {
  const empty = await startBackend({ GTFS_SOURCE: 'no-such-timetable.zip' });
  expect((await empty.http.get('/health').expect(200)).body.data.timetable).toBeNull();
  await empty.http.get('/ready').expect(503);
  expect((await empty.http.get(BOARD).expect(503)).body.error.code).toBe('timetable_unavailable');
  await empty.close();
});
