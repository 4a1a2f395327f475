import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock, startBackend } from '../harness';
import { startReadyBackend } from './backend';
import { ms } from './test-railway';

const BOARD = '/v1/stations/A/departures';
const clock = new FakeClock('2027-01-05T09:30:00-05:00');
let backend;

beforeAll(async () => {
  const trips = [
    { trip_id: 'T1', trip_short_name: '1/é', stopTimes: ['A 10:00', 'B/é 10:10', 'C 10:20'] },
  ];
  const env = {
    GTFS_SOURCE: gtfsFolder(gtfsFiles({ trips })),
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

test('a body with thousands of faults gets only the first in its error', async () => {
  const { body } = await backend.http.post('/v1/explain').send({ stops: Array(2000).fill({}) });
  expect(body.error.code).toBe('invalid_request');
  expect(body.error.message.length).toBeLessThan(2000);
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
