import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { gtfsFiles, zipBytes } from '@rail/api/test/gtfs-files';
import { FOUR_STOPS, delayAt, seconds, tripUpdate } from '@rail/api/test/live/test-railway';
import { serveOnLoopback } from '@rail/api/test/loopback';
import { startDeployment } from '../deployment';
import { manualResponseServer, launchWithHeapLimit } from './heap-limit';

const HEAP_MB = 96;
/** How far resident memory may rise while one input is refused. */
const MAX_GROWTH_MB = 150;
const ZIP_LIMIT_MB = 200;

const FILES = gtfsFiles(FOUR_STOPS);
const HEADER = { timestamp: seconds('09:30') };
const LIVE = encodeFeed(HEADER, [tripUpdate([delayAt(1, 600)])]);

/** Input with no end can only be refused by a server that does not wait for all of it. */
function* endless(piece = Buffer.alloc(65_536, ' ')) {
  for (;;) yield piece;
}
const send = (content, to) =>
  Buffer.isBuffer(content) ? to.end(content) : Readable.from(content).pipe(to);

let server, deployment, rider;
let resident;
let live = () => LIVE;
const timetables = manualResponseServer();

beforeAll(async () => {
  const GTFS_RT_SOURCES = await serveOnLoopback((_, response) => send(live(), response));
  deployment = await startDeployment();
  const env = {
    ...deployment.env,
    BODY_TIMEOUT_SECONDS: '8',
    TRUST_PROXY_HOPS: '1',
    GTFS_SOURCE: await timetables.url,
    GTFS_RT_SOURCES,
    POLL_SECONDS: '0.1',
  };
  [server] = await Promise.all([
    launchWithHeapLimit(HEAP_MB, { ...env, CLOCK_START: '2027-01-05T09:30:00-05:00' }),
    offerZip(zipBytes(FILES)),
  ]);
  rider = await deployment.signIn(server);
});
afterAll(() => Promise.all([server?.stop(), deployment?.close()]));
beforeEach(async () => ({ resident } = await server.memory()));

const offerZip = async (content) => send(content, await timetables.next());

async function expectStillHealthy(maxGrowthMb = MAX_GROWTH_MB) {
  const { body } = await server.http.get('/v1/stations/A/departures').expect(200);
  expect(body.data.departures).toMatchObject([{ status: 'Late', delayMin: 10 }]);
  expect((await server.memory()).peak - resident).toBeLessThan(maxGrowthMb);
}

const zipped = { 'content-encoding': 'gzip' };
const charset = (name) => ({ 'content-type': `application/json; charset=${name}` });
const nested = (depth) => Buffer.from('['.repeat(depth) + ']'.repeat(depth));
/** A gigabyte of spaces in a megabyte. */
const bomb = () => Buffer.concat(Array(1000).fill(gzipSync(Buffer.alloc(1e6, ' '))));
const [SIGN_IN, BACKUP] = ['POST /v1/sign-in', 'PUT /v1/backup'];

test.each([
  ['is oversized', SIGN_IN, () => Buffer.alloc(50_000, ' '), {}, 413, 'limit of 48 kB'],
  ['says it is 5 GB', BACKUP, endless, { 'content-length': 5e9 }, 413, 'limit of 2100 kB'],
  ['is chunked and endless', BACKUP, endless, {}, 413, 'limit of 2100 kB'],
  ['is gzip and endless', BACKUP, () => endless(bomb()), zipped, 413, 'limit of 2100 kB'],
  ['inflates to 1 GB', BACKUP, bomb, zipped, 413, 'limit of 2100 kB'],
  ['is nested a million deep', BACKUP, () => nested(1e6), {}, 413, 'nested too deeply'],
  ['is nested, in gzip', BACKUP, () => gzipSync(nested(1e6)), zipped, 413, 'nested too deeply'],
  ['is nested, in chunks', SIGN_IN, () => [nested(20_000)], {}, 413, 'nested too deeply'],
  [
    'hides its brackets in UTF-7',
    SIGN_IN,
    () => Buffer.from('+AFs-'.repeat(9000)),
    charset('utf-7'),
    415,
    'UTF-8',
  ],
  ['is UTF-16', SIGN_IN, () => Buffer.from('{}', 'utf16le'), charset('utf-16le'), 415, 'UTF-8'],
  ['is not JSON', SIGN_IN, () => Buffer.from('{"email": rider}'), {}, 400, 'not valid JSON'],
  ['is not the gzip it claims', SIGN_IN, () => Buffer.from('{}'), zipped, 400, 'not valid JSON'],
])('A body that %s is refused with the cause', async (_, call, content, more, status, cause) => {
  const [method, path] = call.split(' ');
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${rider.token}`,
    ...more,
  };
  const sending = request(server.url + path, { method, headers });
  const [reply] = await once(send(content(), sending), 'response');
  const { error } = await json(reply);
  sending.on('error', () => {}).destroy();
  expect([reply.statusCode, error.message]).toEqual([status, expect.stringContaining(cause)]);
  expect(error.message).not.toContain('rider');
  await expectStillHealthy();
});

const MOST_OF_A_BACKUP = Buffer.alloc(2_000_000, ' ');

/** Starts backups whose last bytes never come, and counts the replies by status. */
async function stallBackups(count, headersOf) {
  const statuses = {};
  await Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const headers = {
        'content-type': 'application/json',
        'content-length': 2_100_000,
        ...headersOf(index),
      };
      const upload = request(`${server.url}/v1/backup`, { method: 'PUT', headers });
      upload.write(MOST_OF_A_BACKUP);
      const [{ statusCode }] = await once(upload, 'response');
      upload.on('error', () => {}).destroy();
      statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
    }),
  );
  return statuses;
}

test('500 stalled backups with no token are refused before their bodies are read', async () => {
  expect(await stallBackups(500, () => ({}))).toEqual({ 401: 500 });
  await expectStillHealthy();
});

test.each([
  ['one address', () => '192.0.2.1', { 408: 4, 429: 56 }],
  ['many addresses', (index) => `192.0.2.${index}`, { 408: 32, 429: 28 }],
])(
  'stalled backups from %s are capped, and end at the deadline',
  async (_, addressOf, expected) => {
    const headersOf = (index) => ({
      authorization: `Bearer ${rider.token}`,
      'x-forwarded-for': addressOf(index),
    });
    const stalled = stallBackups(60, headersOf);
    await server.http.post('/v1/explain').set(headersOf(1)).send({}).expect(400);
    expect(await stalled).toEqual(expected);
    await expectStillHealthy();
  },
);

test('only a backup may have a large body', async () => {
  const body = { ciphertext: 'A'.repeat(1_000_000), version: 0 };
  await rider.post('sign-in', body).expect(413);
  await rider.put('backup', body).expect(200);
  await rider.put('backup', { filler: 'x'.repeat(2_200_000) }).expect(413);
});

/** As many copies of an entity as fit under the feed's limit of 10 MB. */
function filledWith(entity) {
  const one = encodeFeed(HEADER, [entity]);
  return Buffer.alloc(one.length * Math.floor(9.9e6 / one.length), one);
}
const alert = (text, lists) => ({
  id: 'a',
  alert: { headerText: { translation: [{ text }] }, ...lists },
});
const blanks = Array(90_000).fill({});

test.each([
  ['is endless', endless, 'over the limit of 10 MB'],
  ['is nested millions deep', () => Buffer.alloc(9e6, 0x1b), 'not GTFS-Realtime'],
  ['has millions of entities', () => Buffer.alloc(9e6, '\x12\0'), 'over 20000 entities'],
  [
    'has millions of stop updates',
    () => filledWith(tripUpdate(blanks)),
    'over 200000 stop updates',
  ],
  ['has millions of periods', () => filledWith(alert('A', { activePeriod: blanks })), 'periods'],
  ['is all nested markup', () => filledWith(alert('<b>'.repeat(60_000))), 'over 2 MB of alerts'],
])('A live feed that %s is refused with the cause', async (_, content, cause) => {
  const failure = server.nextLine(cause);
  live = () => {
    live = () => LIVE;
    return content();
  };
  expect((await failure).event).toBe('poll_failed');
  await expectStillHealthy();
});

const zipWith = (files, options) => () => zipBytes({ ...FILES, ...files() }, options);
const emptyFiles = () => Object.fromEntries(blanks.slice(0, 2000).map((_, at) => [at, '']));
/** Within every stated limit, but each trip is held on the heap while the feed is read. */
function manyTrips() {
  const rows = blanks.map((_, at) => `R,daily,${at}#\n`).join('');
  const copies = [...'abcdefghijk'].map((letter) => rows.replaceAll('#', letter));
  return { 'trips.txt': Buffer.from(`route_id,service_id,trip_id\n${copies.join('')}`) };
}

test.each([
  ['is endless', endless, `over the limit of ${ZIP_LIMIT_MB} MB`, ZIP_LIMIT_MB],
  ['has too many entries', zipWith(emptyFiles), 'over 1000 entries', 0],
  ['inflates hugely', zipWith(() => ({ 'shapes.txt': new Uint8Array(2e7) })), 'over 200 times', 0],
  ['is nested', () => zipBytes({ 'a.zip': zipBytes({ 'b.zip': zipBytes() }) }), 'no GTFS feed', 0],
  ['outgrows the heap', zipWith(manyTrips, { level: 0 }), 'memory limit', HEAP_MB],
])('A zip that %s is refused with the cause', async (_, content, cause, heldMb) => {
  const failure = server.nextLine(cause);
  await offerZip(content());
  expect((await failure).event).toBe('timetable_refused');
  await expectStillHealthy(MAX_GROWTH_MB + heldMb);
});
