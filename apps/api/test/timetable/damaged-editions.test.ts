import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { loadTimetable } from '../../src/modules/timetable/load-timetable';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { gtfsFiles, gtfsFolder, gtfsZip } from '../gtfs-files';
import { calendar, DAY, load, serve, trip } from './lake-line';

const BACKWARD = ['A 09:00', 'B 08:50'];
const tripsOf = (count, stopTimes, prefix = 'T') =>
  Array.from({ length: count }, (_, at) => trip(`${prefix}${at}`, `${prefix}${at}`, stopTimes));

async function publish({ source, app }, files) {
  gtfsFolder(files, source);
  await app.get(TimetableService).check();
  return app.get(TimetableService).current.runsOn(DAY).length;
}

describe('Feed case 18: bad rows', () => {
  test('One trip that runs backward is left out, and /health and the log name its file and line', async () => {
    const { get, rows, logged } = await serve({
      trips: [trip('T1', '101'), trip('T2', '103', BACKWARD)],
    });
    expect(await rows('A')).toMatchObject([{ tripNumber: '101' }]);
    const warning = expect.stringMatching(/^stop_times.txt line 7: the train arrives before/);
    expect(await get('/health')).toMatchObject({
      timetableProblem: null,
      timetableWarnings: [warning],
    });
    expect(logged('timetable_warning')).toMatchObject([{ reason: warning }]);
  });

  test.each([
    ['A wrong colour', 'routes.txt', '0039A6', 'blue', ['ABCD', 'ABCD']],
    ['A stray quote', 'stops.txt', 'Station B', 'Station "B', ['ABCD', 'ABCD']],
    ['A repeated trip', 'trips.txt', /.*T0\n/, '$&$&', ['ABCD', 'ABCD']],
    ['A repeated stop time', 'stop_times.txt', /T0,2.*\n/, '$&$&', ['ABCD', 'ABCD']],
    ['A stop off the globe', 'stops.txt', '40.1', '140.1', ['ACD', 'ACD']],
    ['An impossible time', 'stop_times.txt', '08:10:00', '08:70:00', ['ACD', 'ABCD']],
    ['An unknown route', 'trips.txt', 'R,', 'Q,', ['ABCD']],
    ['A trip with a field too many', 'trips.txt', 'T0\n', 'T0,x\n', ['ABCD']],
  ])('%s costs no more than it must', async (_, file, from, to, trains) => {
    const files = gtfsFiles({ trips: tripsOf(2) });
    const source = gtfsFolder({ ...files, [file]: files[file].replace(from, to) });
    const { runsOn, packed } = await loadTimetable({ source });
    expect(runsOn(DAY).map(({ stopTimes }) => stopTimes.map((it) => it.stopId).join(''))).toEqual(
      trains,
    );
    expect(packed.report.warnings[0]).toMatch(`${file} line`);
  });

  test.each([
    [1, 5],
    [200, 20],
  ])('%i good trips are served beside %i bad ones', async (good, bad) => {
    const timetable = await load({ trips: [...tripsOf(good), ...tripsOf(bad, BACKWARD, 'B')] });
    expect(timetable.runsOn(DAY)).toHaveLength(good);
  });

  test('An edition that would lose half of its trips is refused', async () => {
    await expect(load({ trips: [...tripsOf(10), ...tripsOf(10, BACKWARD, 'B')] })).rejects.toThrow(
      'Bad rows spoil 10 of 20 trips. stop_times.txt line 43',
    );
  });
});

describe('Feed case 25: a cut-off edition', () => {
  const FEED = { trips: tripsOf(40), files: { 'calendar.txt': calendar() } };
  function cutOff(file, feed = FEED) {
    const files = gtfsFiles(feed);
    const lines = files[file].split('\n');
    return { ...files, [file]: lines.slice(0, 1 + lines.length / 20).join('\n') };
  }

  test('The good edition stays while it has service left, and /health and the log say why', async () => {
    const backend = await serve(FEED);
    expect(await publish(backend, cutOff('stop_times.txt'))).toBe(40);
    const reason =
      'The new edition looks cut off: 95% of its trips have no times in stop_times.txt.';
    expect((await backend.get('/health')).timetableProblem).toBe(reason);
    expect(backend.logged('timetable_refused')).toMatchObject([{ reason }]);

    backend.clock.set('2028-01-01T12:00-05:00');
    expect(await publish(backend, {})).toBe(2);
  });

  test('It stays when trips.txt or calendar_dates.txt is cut off too', async () => {
    const feed = {
      trips: FEED.trips.map((it) => ({ ...it, service_id: it.trip_id })),
      files: {
        'calendar.txt': null,
        'calendar_dates.txt': FEED.trips.flatMap(({ trip_id: service_id }) =>
          [20270104, 20270105].map((date) => ({ service_id, date, exception_type: 1 })),
        ),
      },
    };
    const backend = await serve(feed);
    expect(await publish(backend, cutOff('trips.txt', feed))).toBe(40);
    expect(await publish(backend, cutOff('calendar_dates.txt', feed))).toBe(40);
  });

  test('A railway that really cuts its service gets its new edition', async () => {
    expect(await publish(await serve(FEED), gtfsFiles({ trips: tripsOf(2) }))).toBe(2);
  });

  test('So does one that always lists many trips with no stop times', async () => {
    const feedOf = (count) => ({ trips: [...tripsOf(count), ...tripsOf(12, [], 'Empty')] });
    expect(await publish(await serve(feedOf(30)), gtfsFiles(feedOf(28)))).toBe(28);
  });
});

test('/health does not give away where the timetable is', async () => {
  const { source, app, get } = await serve();
  rmSync(source, { recursive: true });
  await app.get(TimetableService).check();
  expect((await get('/health')).timetableProblem).toBe(
    'GTFS_SOURCE could not be read: there is no such file.',
  );
});

describe('A small feed that would make too many trains', () => {
  const repeating = (trips, headway_secs) =>
    gtfsFiles({
      trips,
      files: {
        'frequencies.txt': trips.map(({ trip_id }) => ({
          trip_id,
          start_time: '00:00:00',
          end_time: '24:00:00',
          headway_secs,
        })),
      },
    });
  const MANY_STOPS = Array.from({ length: 100 }, (_, at) => `S${at} 08:00`);

  test.each([
    [2, 1, undefined, 'frequencies.txt line 2: the limit is 3000 trains from one trip'],
    [20, 30, undefined, 'make 57600 trains on one day. The limit is 30000.'],
    [2, 30, MANY_STOPS, 'make 576000 stop times on one day. The limit is 300000.'],
  ])(
    '%i trips every %i s are refused within a 32 MB heap and 30 s',
    async (count, headway, stopTimes, message) => {
      const worker = new Worker(require.resolve('./timetable.worker.js'), {
        workerData: { source: gtfsZip(repeating(tripsOf(count, stopTimes), headway)) },
        resourceLimits: { maxOldGenerationSizeMb: 32 },
      });
      await expect(
        once(worker, 'message', { signal: AbortSignal.timeout(30_000) }),
      ).rejects.toMatchObject({ message: expect.stringContaining(message) });
    },
  );

  test('The good edition stays', async () => {
    const backend = await serve({ trips: tripsOf(3) });
    expect(await publish(backend, repeating(tripsOf(2), 1))).toBe(3);
    expect((await backend.get('/health')).timetableProblem).toContain('the limit is 3000 trains');
  });
});
