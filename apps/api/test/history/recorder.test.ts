import { connectMemory } from '../../src/common/database/connections';
import { HistoryService } from '../../src/modules/history/history.service';
import { recordedRuns } from '../../src/modules/history/history.tables';
import { LiveService } from '../../src/modules/live/live.service';
import { Poller } from '../../src/modules/live/poller';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock, startBackend } from '../harness';
import { liveFile, moment, POLLS, summaryOf, WHOLE_RUN } from './feeds';
import { daysAgo, RAILWAY } from './runs';

let database, databaseUp, backends;
beforeAll(async () => (database = await connectMemory()));
afterAll(() => database.close());
beforeEach(async () => {
  [databaseUp, backends] = [true, []];
  await database.sql.delete(recordedRuns);
});
afterEach(() => Promise.all(backends.map((backend) => backend.close())));

const stored = () => database.sql.select().from(recordedRuns).orderBy(recordedRuns.serviceDate);

/** A backend on the shared database, which `watch` moves through a day's polls. */
async function start(days, { agency = 'Test Railway' } = {}) {
  const clock = new FakeClock(moment(days, '09:00'));
  const live = liveFile();
  live.show(days, '09:00');
  const files = { 'agency.txt': [{ agency_name: agency, agency_timezone: 'America/New_York' }] };
  const connect = async () => {
    if (!databaseUp) throw new Error('Down.');
    return { sql: database.sql, close: async () => {} };
  };
  const backend = await startBackend(
    { GTFS_SOURCE: gtfsFolder(gtfsFiles({ ...RAILWAY, files })), GTFS_RT_SOURCES: live.path },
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
  await watch(days, ['09:00']);
  const data = async (path) => (await backend.http.get(path).expect(200)).body.data;
  const tomorrow = async (day) => data(`/v1/trips/${daysAgo(day - 1).replaceAll('-', '')}-101`);
  return { ...backend, watch, data, tomorrow };
}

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
    follower.app.get(LiveService).applyLeaderSnapshot(poller.app.get(LiveService).snapshot);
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
    trains: [{ tripNumber: '101', runs: 3, medianDelayMin: 0, lateRuns: 0 }],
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
