import { readFileSync } from 'node:fs';
import { boardReply, dayTimetableReply, departedReply } from '@rail/shared/schemas/departures';
import { shapesReply, stationsReply, tripShapeReply } from '@rail/shared/schemas/stations';
import { trainsReply, tripReply } from '@rail/shared/schemas/trips';
import { formatClockTime } from '@rail/shared/rules/wall-clock';
import { buildBoard, NO_PREDICTIONS } from '../../src/domain/boards/boards';
import { BoardContext } from '../../src/domain/boards/board-context';
import { buildTrip } from '../../src/domain/boards/trips';
import { buildSnapshot, emptySnapshot } from '../../src/domain/runs/build-snapshot';
import { LiveService } from '../../src/modules/live/live.service';
import { loadTimetable } from '../../src/modules/timetable/load-timetable';
import { parseFeed } from '../../src/operators/gtfs/realtime-reader';
import { describeWithRealData, FakeClock, realDataPath } from '../harness';
import { startReadyBackend } from './backend';

const timeOf = (row) => `${row.tripNumber} at ${formatClockTime(row.scheduledAt)}`;

const recordedAlerts = (now) =>
  parseFeed(readFileSync(realDataPath('mnr/alerts_2026-07-03T032805Z.pb')), now);

function withRecordedAlerts(timetable, time) {
  const now = new Date(time).getTime();
  return new BoardContext(
    buildSnapshot(emptySnapshot(timetable), timetable, recordedAlerts(now), now),
    NO_PREDICTIONS,
    now,
  );
}

describeWithRealData('Metro-North’s recording', () => {
  let backend;
  const get = async (path, schema) =>
    schema.parse((await backend.http.get(path).expect(200)).body.data);
  const boardAt = (id, query = '') => get(`/v1/stations/${id}/departures${query}`, boardReply);
  const tripOf = (number) => get(`/v1/trips/20260620-${number}`, tripReply);

  beforeAll(async () => {
    const env = {
      OPERATOR: 'mnr',
      GTFS_SOURCE: realDataPath('mnr/gtfsmnr_2026-06-18.zip'),
      GTFS_RT_SOURCES: realDataPath('mnr/feed_2026-06-21T015132Z.pb'),
    };
    backend = await startReadyBackend(env, new FakeClock('2026-06-21T01:51:32Z'));
  });
  afterAll(() => backend.close());

  test('Grand Central has 14 departures, and only the first three have tracks', async () => {
    const { departures, updatedAt, feed } = await boardAt('1');
    expect(departures.slice(0, 3).map(timeOf)).toEqual([
      '8765 at 21:53',
      '8863 at 21:56',
      '6566 at 22:06',
    ]);
    expect(departures.map((row) => row.track)).toEqual(['33', '35', '16', ...Array(11).fill(null)]);
    expect([updatedAt, feed]).toEqual(['2026-06-20T21:51:32-04:00', 'Live']);
  });

  test('train 8855 is on Beacon’s board, 30 minutes late', async () => {
    expect((await boardAt('46')).departures[0]).toMatchObject({
      tripNumber: '8855',
      scheduledAt: '2026-06-20T21:23:00-04:00',
      estimatedAt: '2026-06-20T21:53:00-04:00',
      status: 'Late',
      delayMin: 30,
    });
  });

  test('runs from earlier days are on no board or map, and lend no delay', async () => {
    const { liveRuns } = backend.app.get(LiveService).snapshot;
    expect(new Set([...liveRuns.values()].map((run) => run.serviceDate))).toEqual(
      new Set(['2026-06-20', '2026-06-21']),
    );
    const { trains } = await get('/v1/trains', trainsReply);
    expect(trains.map((train) => train.source)).toEqual(Array(23).fill('Reported'));
    expect(
      trains.filter((train) => /^(979|983|992|891|1797|6873|6849)$/.test(train.tripNumber)),
    ).toEqual([]);
    expect(await tripOf('6873')).toMatchObject({ status: 'OnTime', delayMin: 0, position: null });
    const { data } = (await backend.http.get('/health')).body;
    expect(data).toMatchObject({ feedAgeSeconds: 0, matchedShare: 1 });
    // The 26 from earlier days, and one that ended four hours ago.
    expect(data.trains).toEqual({ matched: 92, outdated: 27, added: 0, unmatched: 0, rejected: 0 });
  });

  test('a drop-off-only stop that the feed leaves out is not a skip', async () => {
    for (const number of ['6361', '6565']) {
      const harlem = (await tripOf(number)).stops.find((stop) => stop.stationId === '4');
      expect(harlem).toMatchObject({
        skipped: false,
        pickUp: false,
        estimatedAt: expect.any(String),
      });
    }
    const stopTimes = [...backend.app.get(LiveService).snapshot.liveRuns.values()].flatMap(
      (run) => run.stopTimes,
    );
    expect(stopTimes.filter((stopTime) => stopTime.skipped || !stopTime.listed)).toEqual([]);
  });

  test('Highbridge Yard is neither a station nor a stop of any train', async () => {
    const { stations } = await get('/v1/stations', stationsReply);
    expect(stations.map(({ id }) => id)).not.toContain('184');
    await backend.http.get('/v1/stations/184/departures').expect(404);
    const { liveRuns } = backend.app.get(LiveService).snapshot;
    const passing = [...liveRuns.values()].find((run) =>
      run.stopTimes.some((c) => c.stationId === '184'),
    );
    expect((await tripOf(passing.number)).stops.map((stop) => stop.stationId)).not.toContain('184');
  });

  test('Field case 19: trains are matched by number, also one that starts after midnight', async () => {
    const { stops } = await tripOf('6371');
    expect(stops[0]).toMatchObject({ estimatedAt: '2026-06-21T00:08:00-04:00', status: 'OnTime' });
  });

  test('every other endpoint gives what its schema promises', async () => {
    const toStamford = await boardAt('1', '?to=124');
    expect(toStamford.departures[0]).toMatchObject({ tripNumber: '6566', arrivalSkipped: false });
    expect((await get('/v1/stations/1/departed', departedReply)).departures[0].status).toBe(
      'Departed',
    );
    expect(
      (await get('/v1/stations/1/timetable', dayTimetableReply)).departures.length,
    ).toBeGreaterThan(150);
    expect(
      (await get('/v1/trips/20260620-8855/shape', tripShapeReply)).points.length,
    ).toBeGreaterThan(100);
    const lines = (await get('/v1/shapes', shapesReply)).shapes.map((shape) => shape.lineId);
    expect(new Set(lines).size).toBe(6);
    expect((await tripOf('8855')).position.source).toBe('Reported');
  });

  test('the busiest board is under 3 kB compressed', async () => {
    const reply = await backend.http
      .get('/v1/stations/1/departures')
      .set('accept-encoding', 'gzip');
    expect(Number(reply.headers['content-length'])).toBeLessThan(3000);
  });

  test('the recorded alerts are plain text, and reach only the stations that they name', () => {
    const now = Date.parse('2026-07-03T03:28:05Z');
    const { timetable } = backend.app.get(LiveService).snapshot;
    const feedUpdate = recordedAlerts(now);
    expect(feedUpdate.alerts).toHaveLength(9);
    expect(JSON.stringify(feedUpdate.alerts)).not.toMatch(/<\/?\w+>/);
    const context = withRecordedAlerts(timetable, now);
    const alertsAt = (id) =>
      buildBoard(context, { from: timetable.stations.find((s) => s.id === id) }).alerts;
    expect(alertsAt('108').map(({ text }) => text)).toEqual([
      expect.stringMatching(/^The elevator/),
    ]);
    expect(alertsAt('110')).toEqual([]);
  });

  test('the recorded alerts follow a rider’s lines, direction and day', () => {
    const { timetable } = backend.app.get(LiveService).snapshot;
    const station = (name) => timetable.stations.find((one) => one.name === name);
    const headlines = (at, from, to) =>
      buildBoard(withRecordedAlerts(timetable, at), {
        from: station(from),
        to: station(to),
      }).alerts.map(({ text }) => text.slice(0, 20));
    expect(headlines('2026-07-21T12:00Z', 'Grand Central', 'Waterbury')).toEqual([
      'Buses replace trains',
    ]);
    expect(headlines('2026-07-03T03:28Z', 'Grand Central', 'Waterbury')).toEqual([
      'The Hudson, Harlem, ',
      'The elevator leading',
    ]);
    expect(headlines('2026-07-07T12:00Z', 'Woodlawn', 'Grand Central')).toEqual([]);
    expect(headlines('2026-07-07T12:00Z', 'Grand Central', 'Woodlawn')).toEqual([
      'Temporary platforms ',
    ]);

    const context = withRecordedAlerts(timetable, '2026-07-03T03:28:05Z');
    const [tomorrow] = timetable.day('2026-07-03').departures('1', '124').slice(10);
    expect(buildTrip(context, context.findRun(tomorrow.run.id), true).alerts).toContainEqual(
      expect.objectContaining({
        upcoming: true,
        text: expect.stringContaining('Sunday schedule on July 3'),
      }),
    );
  });
});

describeWithRealData('NJ TRANSIT’s timetable', () => {
  let timetable;
  beforeAll(async () => {
    timetable = await loadTimetable({
      source: realDataPath('njt/rail_2025-10.zip'),
      dialect: 'njt',
    });
  });

  test.each([
    ['2025-10-15T17:00:30-04:00', 28, '3363 at 17:01', '3515 at 18:29', 938],
    ['2025-10-16T00:10:30-04:00', 6, '3801 at 00:14', '3805 at 01:22', 290],
    ['2026-03-08T07:00:30-04:00', 6, '6913 at 07:11', '7825 at 08:14', 361],
  ])('from %s New York Penn has %i departures', (at, count, first, last, everywhere) => {
    const context = new BoardContext(emptySnapshot(timetable), NO_PREDICTIONS, Date.parse(at));
    const boards = new Map(
      timetable.stations.map((from) => [from.id, buildBoard(context, { from }).departures]),
    );
    const penn = boards.get('new-york-penn').map(timeOf);
    expect([penn.length, penn[0], penn.at(-1)]).toEqual([count, first, last]);
    expect([...boards.values()].flat()).toHaveLength(everywhere);
  });
});
