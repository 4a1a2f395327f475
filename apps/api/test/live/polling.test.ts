import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstValueFrom, skip } from 'rxjs';
import { LiveService } from '../../src/modules/live/live.service';
import { nextPollDelayMs, Poller } from '../../src/modules/live/poller';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { encodeFeed } from '../../src/operators/gtfs/realtime-messages';
import { parseFeed } from '../../src/operators/gtfs/realtime-reader';
import { operatorProfiles } from '../../src/operators/profiles';
import { gtfsFiles, gtfsFolder, zipBytes } from '../gtfs-files';
import { FakeClock, makeTempDir, startBackend } from '../harness';
import { serveOnLoopback } from '../loopback';
import { startReadyBackend } from './backend';
import {
  alertEntity,
  cancellation,
  isoAt,
  FOUR_STOPS,
  delayAt,
  departureAt,
  ms,
  railroadStatus,
  seconds,
  tripUpdate,
} from './test-railway';

const GTFS_SOURCE = gtfsFolder(gtfsFiles(FOUR_STOPS));
const clock = new FakeClock('2027-01-05T09:30:00-05:00');
const feedAt = (time, entities) => encodeFeed({ timestamp: seconds(time) }, entities);
const ALERT = { id: 'works', alert: { headerText: { translation: [{ text: 'Works' }] } } };

let responses, origin, backend;
function serveFeeds(request, response) {
  const planned = responses[request.url.split('?')[0]] ?? 503;
  if (typeof planned === 'function') planned(response);
  else if (typeof planned === 'number') response.writeHead(planned).end();
  else response.end(planned);
}

beforeAll(async () => {
  origin = await serveOnLoopback(serveFeeds);
});
beforeEach(() => {
  clock.ms = ms('09:30');
  responses = { '/trips': feedAt('09:30', [tripUpdate([delayAt(1, 600)])]) };
});
afterEach(() => backend?.close().then(() => (backend = undefined)));

async function startWith(env, ...paths) {
  const GTFS_RT_SOURCES = paths.map((path) => `${origin}${path}?key=secret`).join();
  backend = await startReadyBackend({ GTFS_SOURCE, GTFS_RT_SOURCES, ...env }, clock);
}
const start = (...paths) => startWith({}, ...paths);
const poll = () => backend.app.get(Poller).pollNow();
const get = async (path) => (await backend.http.get(path).expect(200)).body.data;
async function boardSummary() {
  const { feed, departures } = await get('/v1/stations/A/departures');
  return `${feed} ${departures[0].status} ${departures[0].delayMin}`;
}

test('Field case 15: while the operator is down the clock alone ages the board', async () => {
  await start('/trips');
  expect(await boardSummary()).toBe('Live Late 10');
  responses = {};
  await poll();
  clock.ms = ms('09:32');
  expect(await boardSummary()).toBe('Delayed Late 10');
  clock.ms = ms('09:41');
  expect(await boardSummary()).toBe('Timetable Late 10');
  expect(await get('/health')).toMatchObject({
    feed: 'Timetable',
    feedAgeSeconds: 660,
    failedPolls: 1,
  });
  responses = { '/trips': feedAt('09:41', [tripUpdate([delayAt(1, 60)])]) };
  await poll();
  expect(await boardSummary()).toBe('Live OnTime 1');
  expect(await get('/health')).toMatchObject({ failedPolls: 0, matchedShare: 1 });
});

test('a frozen feed that still answers ages the board just the same', async () => {
  await start('/trips');
  const states = [];
  for (const time of ['09:31', '09:32', '09:41']) {
    clock.ms = ms(time);
    await poll();
    states.push(await boardSummary());
  }
  expect(states).toEqual(['Live Late 10', 'Delayed Late 10', 'Timetable Late 10']);
  expect(await get('/health')).toMatchObject({ feedAgeSeconds: 660, failedPolls: 0 });
});

test('rubbish, oversized, future and older feeds leave the last good one, and leak no key', async () => {
  await start('/trips');
  const endless = (response) =>
    response.on('drain', () => response.write(Buffer.alloc(1e6))).write(Buffer.alloc(1e6));
  const faults = [
    ['<html>', 'not GTFS-Realtime'],
    [endless, 'over the limit of 10 MB'],
    [feedAt('23:00', []), 'dated in the future'],
    [feedAt('09:29', []), ''],
  ];
  for (const [planned, reason] of faults) {
    responses = { '/trips': planned };
    await poll();
    expect(await boardSummary()).toBe('Live Late 10');
    expect(backend.logLines.join()).toContain(reason);
  }
  expect(backend.logLines.join()).not.toContain('secret');
});

test('boards are served while the first poll hangs, and it is ready once that times out', async () => {
  const asked = new Promise((resolve) => (responses = { '/trips': resolve }));
  backend = await startBackend({ GTFS_SOURCE, GTFS_RT_SOURCES: `${origin}/trips` }, { clock });
  await asked;
  await backend.http.get('/ready').expect(503);
  expect(await boardSummary()).toBe('Timetable Scheduled 0');
  responses = {};
  await poll();
  expect(backend.logLines.join()).toContain('it took over 8 s');
  expect(backend.app.get(Poller).hasPolled).toBe(true);
});

test('one failing source costs only itself, and fresh alerts do not hide frozen trains', async () => {
  await start('/alerts', '/trips');
  expect(await boardSummary()).toBe('Live Late 10');
  clock.ms = ms('09:33');
  responses = { '/alerts': feedAt('09:33', [ALERT]) };
  await poll();
  expect(await boardSummary()).toBe('Delayed Late 10');
  expect((await get('/v1/alerts')).alerts).toMatchObject([{ text: 'Works' }]);
});

test('a new edition reaches the board with the last feed update already applied', async () => {
  const folder = gtfsFolder(gtfsFiles(FOUR_STOPS));
  backend = await startReadyBackend(
    { GTFS_SOURCE: folder, GTFS_RT_SOURCES: `${origin}/trips` },
    clock,
  );
  responses = {};
  const next = firstValueFrom(backend.app.get(LiveService).snapshots$.pipe(skip(1)));
  gtfsFolder(
    gtfsFiles({ trips: [{ ...FOUR_STOPS.trips[0], stopTimes: ['A 10:03', 'D 10:30'] }] }),
    folder,
  );
  await Promise.all([backend.app.get(TimetableService).check(), next]);
  const [row] = (await get('/v1/stations/A/departures')).departures;
  expect(row.estimatedAt).toBe('2027-01-05T10:13:00-05:00');
});

test('of two feed updates that are applied at once, neither is lost', async () => {
  await start('/trips');
  const live = backend.app.get(LiveService);
  const apply = (entities) => live.apply(parseFeed(feedAt('09:30', entities), clock.now()));
  await Promise.all([apply([tripUpdate([delayAt(1, 900)]), ALERT]), apply([ALERT])]);
  expect(await get('/v1/stations/A/departures')).toMatchObject({
    departures: [{ delayMin: 15 }],
    alerts: [{ text: 'Works' }],
  });
});

test('it polls by itself, again and again', async () => {
  let count = 0;
  const third = new Promise((resolve) => {
    responses = {
      '/trips': (response) => response.end(feedAt('09:30', []), () => ++count === 3 && resolve()),
    };
  });
  backend = await startReadyBackend(
    { GTFS_SOURCE, GTFS_RT_SOURCES: `${origin}/trips`, POLL_SECONDS: '0.05' },
    clock,
  );
  await third;
  expect(await boardSummary()).toBe('Live Scheduled 0');
});

test('repeated failures are backed off, up to two minutes', () => {
  expect([0, 1, 2, 3, 4, 50].map((failures) => nextPollDelayMs(15_000, failures) / 1000)).toEqual([
    15, 15, 30, 60, 120, 120,
  ]);
});

test('OPERATOR=mnr needs no other setting', async () => {
  const train = {
    ...tripUpdate(
      [departureAt('A', '10:06', railroadStatus('Late', '27')), departureAt('D', '10:36')],
      { tripId: '5' },
    ),
    id: '101',
  };
  responses = {
    '/rrgtfsfeeds.s3.amazonaws.com/gtfsmnr.zip': zipBytes(gtfsFiles(FOUR_STOPS)),
    '/api-endpoint.mta.info/Dataservice/mtagtfsfeeds/mnr%2Fgtfs-mnr': feedAt('09:30', [train]),
    '/api-endpoint.mta.info/Dataservice/mtagtfsfeeds/camsys%2Fmnr-alerts': feedAt('09:30', [ALERT]),
  };
  const toLoopback = (url) => url.replace('https://', `${origin}/`);
  const realFetch = fetch;
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) => realFetch(toLoopback(url), init));
  // The timetable is read in a worker, which the spy cannot reach.
  const timetable = jest.replaceProperty(
    operatorProfiles.mnr,
    'timetableUrl',
    toLoopback(operatorProfiles.mnr.timetableUrl),
  );
  try {
    backend = await startReadyBackend({ OPERATOR: 'mnr' }, clock);
    expect(await get('/v1/stations/A/departures')).toMatchObject({
      departures: [{ status: 'Late', track: '27' }],
      alerts: [{ text: 'Works' }],
    });
  } finally {
    spy.mockRestore();
    timetable.restore();
  }
});

test('with its own timetable given, Metro-North’s feeds are not read', async () => {
  backend = await startReadyBackend({ OPERATOR: 'mnr', GTFS_SOURCE }, clock);
  expect((await get('/v1/stations')).operator).toMatchObject({ live: false, demo: false });
});

async function pollAt(time, planned) {
  clock.ms = ms(time);
  responses = planned;
  await poll();
}

test('with one of two feeds down, only its trains age, also across a restart', async () => {
  const trips = [...FOUR_STOPS.trips, { trip_id: 'T2', stopTimes: ['A 10:05', 'X 10:20'] }];
  const env = { GTFS_SOURCE: gtfsFolder(gtfsFiles({ trips })), DATA_DIR: makeTempDir() };
  responses['/other'] = feedAt('09:30', [tripUpdate([delayAt(1, 1800)], { tripId: 'T2' })]);
  await startWith(env, '/trips', '/other');
  await backend.close();
  clock.ms = ms('09:41');
  responses = { '/trips': feedAt('09:41', [cancellation()]) };
  await startWith(env, '/trips', '/other');
  expect(await get('/v1/stations/A/departures')).toMatchObject({
    feed: 'Live',
    departures: [
      { status: 'Cancelled', basis: 'Reported' },
      { delayMin: 30, basis: 'LastKnown', lastKnownAt: isoAt('09:30') },
    ],
  });
  expect((await get('/health')).feeds).toEqual([
    { name: '/trips', ageSeconds: 0, problem: null },
    { name: '/other', ageSeconds: 660, problem: '/other could not be read: it answered HTTP 503.' },
  ]);
});

test('a restart in an outage forgets nothing, and a damaged copy costs only itself', async () => {
  const DATA_DIR = makeTempDir();
  const restart = () => backend.close().then(() => startWith({ DATA_DIR }, '/trips'));
  responses = { '/trips': feedAt('09:30', [cancellation(), ALERT]) };
  await startWith({ DATA_DIR }, '/trips');
  await pollAt('09:45', {});
  const before = await get('/v1/stations/A/departures');
  expect(before).toMatchObject({
    departures: [{ status: 'Cancelled' }],
    alerts: [{ lastKnownAt: isoAt('09:30') }],
  });
  await restart();
  expect(await get('/v1/stations/A/departures')).toEqual(before);

  const folder = join(DATA_DIR, 'live');
  writeFileSync(join(folder, readdirSync(folder)[0]), 'damaged');
  await restart();
  expect(await boardSummary()).toBe('Timetable Scheduled 0');
  expect(await get('/v1/alerts')).toMatchObject({ feed: 'Timetable', updatedAt: null });
  expect(backend.logLines.join()).toContain('snapshot_not_read');
});

test('a header from the future neither blocks the next feed nor keeps a frozen one live', async () => {
  await start('/trips');
  await pollAt('09:31', { '/trips': feedAt('09:35:40', [tripUpdate([delayAt(1, 0)])]) });
  await pollAt('09:31:15', { '/trips': feedAt('09:30:55', [cancellation()]) });
  expect(await boardSummary()).toBe('Live Cancelled 0');
  const frozen = { '/trips': feedAt('09:36:40', [tripUpdate([delayAt(1, 600)])]) };
  await pollAt('09:32', frozen);
  await pollAt('09:34', frozen);
  expect(await boardSummary()).toBe('Delayed Late 10');
});

test('an empty feed is an outage while trains are due, and sound when none is', async () => {
  responses = {
    '/trips': feedAt('09:30', [tripUpdate([delayAt(1, 1800)]), ALERT]),
    '/alerts': feedAt('09:30', []),
  };
  await start('/trips', '/alerts');
  const emptyAt = (time) =>
    pollAt(time, { '/trips': feedAt(time, []), '/alerts': feedAt(time, []) });
  await emptyAt('10:05');
  expect(await boardSummary()).toBe('Timetable Late 30');
  expect((await get('/v1/alerts')).alerts).toMatchObject([{ lastKnownAt: isoAt('09:30') }]);
  expect((await get('/health')).feeds).toMatchObject([
    { problem: expect.stringContaining('no trains') },
    { problem: null },
  ]);
  await emptyAt('14:00');
  expect(await get('/v1/stations/A/departures')).toMatchObject({ feed: 'Live', alerts: [] });
});

test('a feed that keeps its buses and loses its trains is an outage too', async () => {
  const bus = tripUpdate([delayAt(1, 0)], { tripId: 'B1', routeId: 'bus' });
  responses = { '/trips': feedAt('09:30', [bus, cancellation({ routeId: 'misspelt' })]) };
  await start('/trips');
  expect(await boardSummary()).toBe('Live Cancelled 0');
  await pollAt('09:45', { '/trips': feedAt('09:45', [bus]) });
  expect(await boardSummary()).toBe('Timetable Cancelled 0');
  expect((await get('/health')).feeds[0].problem).toContain('no trains');
});

test('two feeds can give one id to different alerts, and an alert in both is shown once', async () => {
  const numbered = (text) => ({ ...alertEntity(text), id: '1' });
  responses = {
    '/north': feedAt('09:30', [numbered('Flood'), ALERT]),
    '/south': feedAt('09:30', [numbered('Snow'), ALERT]),
  };
  await start('/north', '/south');
  const { alerts } = await get('/v1/alerts');
  expect(alerts.map(({ text }) => text)).toEqual(['Flood', 'Works', 'Snow']);
});

test('FEED_HEADERS go to the operator, for the timetable too, and to no other host or log', async () => {
  const keysSeen = {};
  const record = (request) => (keysSeen[request.url] = request.headers['x-api-key']);
  const elsewhere = await serveOnLoopback((request, response) => {
    record(request);
    response.end(responses['/trips']);
  });
  const operator = await serveOnLoopback((request, response) => {
    record(request);
    const location = { '/feed': '/moved', '/moved': `${elsewhere}/mirror` }[request.url];
    if (location) response.writeHead(302, { location }).end();
    else response.end(zipBytes(gtfsFiles(FOUR_STOPS)));
  });
  backend = await startReadyBackend(
    {
      GTFS_SOURCE: `${operator}/gtfs.zip`,
      GTFS_RT_SOURCES: `${operator}/feed,${operator}/rubbish`,
      FEED_HEADERS: ' Accept: */*\r\n\nX-Api-Key : se:cret ',
    },
    clock,
  );
  expect(await boardSummary()).toBe('Live Late 10');
  expect(keysSeen).toStrictEqual({
    '/gtfs.zip': 'se:cret',
    '/feed': 'se:cret',
    '/moved': 'se:cret',
    '/rubbish': 'se:cret',
    '/mirror': undefined,
  });
  expect(JSON.stringify([backend.logLines, await get('/health')])).not.toContain('se:cret');
  await expect(startBackend({ FEED_HEADERS: 'secret' })).rejects.toThrow(
    /FEED_HEADERS: give one "Name: value" a line$/,
  );
});
