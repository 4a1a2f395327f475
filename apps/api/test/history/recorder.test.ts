import { writeFileSync } from 'node:fs';
import { connectPgliteInMemory } from '../../src/common/database/connections';
import { HistoryService } from '../../src/modules/history/history.service';
import {
  packedTrains,
  predictionScores,
  recordedRuns,
} from '../../src/modules/history/history.tables';
import { LiveService } from '../../src/modules/live/live.service';
import { Poller } from '../../src/modules/live/poller';
import { quotaAllowances } from '../../src/modules/quotas/quotas.tables';
import { ExpiredRowSweeper } from '../../src/modules/sweeper/sweeper';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { encodeFeed, STOP_SCHEDULE_RELATIONSHIP } from '../../src/operators/gtfs/realtime-messages';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock, startBackend } from '../harness';
import { liveFile, moment, POLLS, summaryOf, WHOLE_RUN } from './feeds';
import { daysAgo, RAILWAY } from './runs';

let database, databaseUp, backends;
beforeAll(async () => (database = await connectPgliteInMemory()));
afterAll(() => database.close());
beforeEach(async () => {
  [databaseUp, backends] = [true, []];
  for (const table of [recordedRuns, packedTrains, predictionScores])
    await database.sql.delete(table);
});
afterEach(() => Promise.all(backends.map((backend) => backend.close())));

const stored = () => database.sql.select().from(recordedRuns).orderBy(recordedRuns.serviceDate);

/** A backend on the shared database, which `watch` moves through a day's polls. */
async function start(
  days,
  { agency = 'Test Railway', railway = RAILWAY, env, startsAt = '09:00' } = {},
) {
  const clock = new FakeClock(moment(days, startsAt));
  const live = liveFile();
  live.show(days, startsAt);
  const files = { 'agency.txt': [{ agency_name: agency, agency_timezone: 'America/New_York' }] };
  const connect = async () => {
    if (!databaseUp) throw new Error('Down.');
    return { sql: database.sql, close: async () => {} };
  };
  const backend = await startBackend(
    {
      GTFS_SOURCE: gtfsFolder(gtfsFiles({ ...railway, files })),
      GTFS_RT_SOURCES: live.path,
      ...env,
    },
    { clock, connect },
  );
  backends.push(backend);
  await backend.app.get(TimetableService).check();
  const watch = async (day, times = POLLS) => {
    for (const time of times) {
      clock.set(moment(day, time));
      live.show(day, time);
      await backend.app.get(Poller).pollNow();
      await backend.app.get(HistoryService).settled();
    }
  };
  await watch(days, [startsAt]);
  const data = async (path) => (await backend.http.get(path).expect(200)).body.data;
  const tomorrow = async (day) => data(`/v1/trips/${daysAgo(day - 1).replaceAll('-', '')}-101`);
  return { ...backend, clock, live, watch, data, tomorrow };
}

/** While the train is still to come, the feed announces its skip, which leaves nothing to hint. */
const AFTER_THE_TRAIN = { startsAt: '12:00' };

test('a run is stored once, with each stop’s outcome, time and track', async () => {
  await (await start(1)).watch(1);
  const rows = await stored();
  expect(rows).toMatchObject([{ number: '101', serviceDate: daysAgo(1), cancelled: false }]);
  expect(summaryOf(rows[0])).toEqual(WHOLE_RUN);
  expect(rows[0].stops[2]).toMatchObject({
    listed: true,
    left: Date.parse(moment(1, '10:30')) / 1000,
  });
});

test('two backends that each miss half of a run store all of it, once', async () => {
  const [first, second] = [await start(1), await start(1)];
  await Promise.all([second.watch(1, POLLS.slice(4)), first.watch(1, POLLS.slice(0, 4))]);
  expect((await stored()).map(summaryOf)).toEqual([WHOLE_RUN]);
});

test('with the database down, boards and hints work, and the runs are stored once it is back', async () => {
  databaseUp = false;
  const backend = await start(3);
  await backend.http.get('/ready').expect(200);
  for (const day of [3, 2, 1]) await backend.watch(day);
  expect((await backend.data('/v1/stations/A/departures')).departures).toHaveLength(1);
  expect((await backend.tomorrow(1)).hints).toMatchObject([{ stationId: 'B', evidenceCount: 3 }]);
  expect(await stored()).toEqual([]);

  databaseUp = true;
  await backend.watch(1, ['10:50']);
  expect((await stored()).map(summaryOf)).toEqual([WHOLE_RUN, WHOLE_RUN, WHOLE_RUN]);
});

test('runs that wait for the database get one more try at shutdown', async () => {
  databaseUp = false;
  await (await start(1)).watch(1);
  databaseUp = true;
  await backends.pop().close();
  expect((await stored()).map(summaryOf)).toEqual([WHOLE_RUN]);
});

test('a follower that was cut off reads in the runs that it missed', async () => {
  const [poller, follower] = [await start(3), await start(3)];
  const catchUp = async () => {
    follower.app.get(LiveService).applySnapshot(poller.app.get(LiveService).snapshot);
    await follower.app.get(HistoryService).settled();
  };
  await catchUp();
  for (const day of [3, 2, 1]) await poller.watch(day);
  await catchUp();
  expect((await follower.tomorrow(1)).hints).toMatchObject([{ stationId: 'B', evidenceCount: 3 }]);
});

test('a restarted backend has its own railway’s history, and no other’s', async () => {
  const first = await start(3);
  for (const day of [3, 2, 1]) await first.watch(day);
  const [same, other] = [await start(0), await start(0, { agency: 'Another Railway' })];
  expect(await same.data('/v1/stations/A/insights')).toEqual({
    trains: [
      {
        tripNumber: '101',
        time: '10:00',
        destination: 'Station D',
        lineId: 'R',
        runs: 3,
        medianDelayMin: 0,
        lateRuns: 0,
      },
    ],
    // Today's track is posted already.
    tracks: [{ track: '3', count: 4 }],
  });
  expect(await other.data('/v1/stations/A/insights')).toEqual({
    trains: [],
    tracks: [{ track: '3', count: 1 }],
  });
  await same.http.get('/v1/stations/nowhere/insights').expect(404);
});

test('runs are kept for 400 days', async () => {
  const backend = await start(402);
  for (const day of [402, 399]) await backend.watch(day);
  await backend.watch(0, ['10:50']);
  expect((await stored()).map((row) => row.serviceDate)).toEqual([daysAgo(399)]);
});

test('a clock set a year ahead deletes nothing, and leaves the hints as they were', async () => {
  const first = await start(3);
  for (const day of [3, 2, 1]) await first.watch(day);
  const before = await stored();
  const ahead = await start(-450, { env: { CLOCK_START: moment(-450, '09:00') } });
  await ahead.watch(-451, ['10:50']);
  expect(await stored()).toEqual(expect.arrayContaining(before));
  expect((await (await start(1, AFTER_THE_TRAIN)).tomorrow(1)).hints).toMatchObject([
    { evidenceCount: 3 },
  ]);
});

test.each([
  ['a clock set ahead', { CLOCK_START: moment(-365, '09:00') }, 1],
  ['the real clock', {}, 0],
])(
  'under %s, a row that seems long expired stays only if the clock is shifted',
  async (_name, env, left) => {
    const row = { key: 'k', spent: 1, expiresAt: Date.parse(moment(0, '09:00')) };
    await database.sql.insert(quotaAllowances).values(row).onConflictDoNothing();
    await (await start(-365, { env })).app.get(ExpiredRowSweeper).sweep();
    expect(await database.sql.select().from(quotaAllowances)).toHaveLength(left);
  },
);

test('a system clock that the feed contradicts deletes nothing', async () => {
  const backend = await start(1);
  await backend.watch(1);
  backend.clock.set(moment(-450, '09:00'));
  await backend.app.get(Poller).pollNow();
  await backend.app.get(HistoryService).settled();
  expect(await stored()).toHaveLength(1);
});

test('a run that is stored late, behind runs already packed, is read at the next start', async () => {
  const [first, late] = [await start(5), await start(7, AFTER_THE_TRAIN)];
  for (const day of [5, 4]) await first.watch(day);
  expect((await (await start(1, AFTER_THE_TRAIN)).tomorrow(1)).hints).toEqual([]);
  expect(await database.sql.select().from(packedTrains)).toMatchObject([{ lastDate: daysAgo(4) }]);
  await late.watch(6);
  for (const backend of [await start(1, AFTER_THE_TRAIN), await start(1, AFTER_THE_TRAIN)]) {
    expect((await backend.tomorrow(1)).hints).toMatchObject([{ evidenceCount: 3 }]);
  }
});

test('a hint is stored as it stood with its outcome, and is counted once by two backends', async () => {
  const pair = [await start(4), await start(4)];
  for (const backend of pair) {
    for (const day of [4, 3, 2, 1]) await backend.watch(day, [...POLLS, '10:58']);
  }
  const pattern = 'trains=none opposite=0 rule latest';
  expect((await stored()).map((row) => row.predictions)).toEqual([
    ...[null, null, null],
    [{ kind: 'MaySkip', stationId: 'B', pattern, confidence: 0.65, right: true }],
  ]);
  const [one, none] = [
    { right: 1, total: 1 },
    { right: 0, total: 0 },
  ];
  for (const backend of [...pair, await start(0)]) {
    expect(await backend.data('/v1/scorecard')).toEqual({
      hints: [
        { kind: 'MaySkip', strong: one, weak: none, patterns: [{ pattern, ...one }] },
        { kind: 'MayAdd', strong: none, weak: none, patterns: [] },
      ],
      tracks: none,
    });
  }

  // A restarted backend has learned as much as one that kept running.
  for (const day of [0, -1, -2]) await pair[0].watch(day, [...POLLS, '10:58']);
  for (const backend of [pair[0], await start(-2, AFTER_THE_TRAIN)]) {
    expect((await backend.tomorrow(-2)).hints).toMatchObject([{ confidence: 0.71 }]);
  }
});

test('on its first day a backend hints from today’s feed, and still does after a restart', async () => {
  const trips = [6, 7, 8, 9, 10].map((hour) => ({
    trip_id: `H${hour}`,
    trip_short_name: String(hour),
    stopTimes: [`A ${hour}:00`, `B ${hour}:10`, `C ${hour}:50`],
  }));
  const options = { railway: { trips }, startsAt: '09:30' };
  const first = await start(0, options);
  const stopTimeUpdate = [
    { stopId: 'A', departure: { delay: 0 } },
    { stopId: 'B', scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.skipped },
  ];
  const entities = trips.slice(0, 4).map(({ trip_id: tripId }) => ({
    id: tripId,
    tripUpdate: { trip: { tripId, startDate: '20270129' }, stopTimeUpdate },
  }));
  first.clock.set(moment(0, '09:31'));
  writeFileSync(first.live.path, encodeFeed({ timestamp: first.clock.now() / 1000 }, entities));
  await first.app.get(Poller).pollNow();
  await first.app.get(HistoryService).settled();

  for (const backend of [first, await start(0, { ...options, startsAt: '09:40' })]) {
    const { departures } = await backend.data('/v1/stations/A/departures?to=B');
    expect(departures).toMatchObject([
      {
        tripNumber: '10',
        arrivalSkipped: false,
        hints: [{ stationId: 'B', reason: { basis: 'Trains', count: 4 } }],
      },
    ]);
  }
});

describe('history follows a train', () => {
  const [train, ...others] = RAILWAY.trips;
  async function todaysTrip(recordedOn, railway) {
    const first = await start(3, { railway: recordedOn });
    for (const day of [3, 2, 1]) await first.watch(day);
    const backend = await start(1, { railway, ...AFTER_THE_TRAIN });
    const { later } = await backend.data('/v1/stations/A/departures');
    return backend.data(`/v1/trips/${later[0].tripId}`);
  }

  test('Feed case 19: that has no number, into an edition with new trip ids', async () => {
    const withId = (trip_id) => ({
      trips: [{ ...train, trip_id, trip_short_name: '' }, ...others],
    });
    const trip = await todaysTrip(withId('T1'), withId('LK_LK101_V1_A'));
    expect(trip.hints).toMatchObject([{ stationId: 'B', evidenceCount: 3 }]);
    expect(trip.trackHistory).toMatchObject(Array(3).fill({ tripNumber: '', track: '3' }));
  });

  test('that was recorded as two trips, and is now one through train', async () => {
    const parts = (more) => ({
      trips: [
        { ...train, stopTimes: train.stopTimes.slice(0, 3), ...more },
        { ...train, trip_id: 'T2', stopTimes: train.stopTimes.slice(2), ...more },
      ],
    });
    const first = await start(3);
    for (const day of [3, 2, 1]) await first.watch(day);
    const split = (await stored()).flatMap((row) => [
      { ...row, train: '101-A-36000-C', stops: row.stops.slice(0, 3) },
      {
        ...row,
        train: '101-C-37800-D',
        stops: row.stops.slice(2).map((stop) => ({ ...stop, track: '9' })),
      },
    ]);
    await database.sql.delete(recordedRuns);
    await database.sql.insert(recordedRuns).values(split);

    const backend = await start(0, { railway: parts({ block_id: 'one' }), ...AFTER_THE_TRAIN });
    const trip = await backend.tomorrow(0);
    expect(trip.hints).toMatchObject([{ stationId: 'B', evidenceCount: 3 }]);
    expect(trip.trackSpreads.map(({ stationId, runs }) => stationId + runs)).toEqual([
      'A3',
      'C3',
      'D3',
    ]);
  });

  test('whose stop has become part of a larger station', async () => {
    const stops = [
      { stop_id: 'B', parent_station: 'BIRCH' },
      { stop_id: 'BIRCH', location_type: 1 },
    ];
    const trip = await todaysTrip(RAILWAY, { ...RAILWAY, stops });
    expect(trip.hints).toMatchObject([{ stationId: 'BIRCH', evidenceCount: 3 }]);
  });
});
