import { join } from 'node:path';
import { stationsReply } from '@rail/shared/schemas/stations';
import fc from 'fast-check';
import { loadTimetable } from '../src/modules/timetable/load-timetable';
import { gtfsFiles, gtfsFolder, zipBytes } from './gtfs-files';
import { makeTempDir } from './harness';

const FEED = gtfsFiles({
  trips: [
    {
      trip_id: 'T1',
      trip_short_name: '1',
      shape_id: 'S',
      stopTimes: ['A1 10:00', 'B', 'C 10:20 10:22'],
    },
    {
      trip_id: 'T2',
      trip_short_name: '2',
      stopTimes: ['C 23:50', ['B 24:10', { pickup_type: 1 }], 'A1 24:20'],
    },
  ],
  stops: [
    { stop_id: 'A1', parent_station: 'A' },
    { stop_id: 'A', location_type: 1 },
  ],
  files: {
    'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20270107,2\n',
    'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT1,06:00:00,07:00:00,1200\n',
    'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,40,-74,1\nS,41,-74,2\n',
  },
});
const JUNK = [
  '',
  ',',
  '"',
  '\n',
  '\0',
  ' ',
  '-1',
  '0',
  '1',
  '1e9',
  '9'.repeat(20),
  'NaN',
  'A',
  'T2',
  '00:00:00',
  '99991231',
  '__proto__',
];

const contentOf = ({ stations, runsOn }) => ({ stations, runs: runsOn('2027-01-06') });

/** Null for a feed that is refused with a plain error. */
const tryLoading = (source) =>
  loadTimetable({ source }).catch((error) => {
    expect(error).toMatchObject({
      name: 'Error',
      message: expect.stringMatching(/\.txt|zip|calendar/),
    });
    return null;
  });

test('Mangled tables give either a sound timetable or an error that names a file', async () => {
  const folder = makeTempDir();
  const edit = fc.tuple(fc.constantFrom(...Object.keys(FEED)), fc.nat(), fc.constantFrom(...JUNK));
  let loaded = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 2 }), async (edits) => {
      const files = { ...FEED };
      for (const [file, at, junk] of edits) {
        const pieces = files[file].split(/([,\n])/);
        files[file] = pieces.with(at % pieces.length, junk).join('');
      }
      const timetable = await tryLoading(gtfsFolder(files, folder));
      if (!timetable) return;
      loaded += 1;
      const { stations, runs } = contentOf(timetable);
      stationsReply.shape.stations.parse(stations);
      expect(new Set(runs.map(({ id }) => id)).size).toBe(runs.length);
      for (const { stopTimes, destination } of runs) {
        const times = stopTimes.flatMap(({ arrival, departure }) => [arrival, departure]);
        expect(times.filter(Number.isFinite).toSorted((a, b) => a - b)).toEqual(times);
        expect(destination).toBeTruthy();
      }
    }),
    { seed: 4, numRuns: 300 },
  );
  expect(loaded).toBeGreaterThan(20);
});

test('A zip with a changed byte is refused, or else gives the same trains', async () => {
  const folder = makeTempDir();
  const files = gtfsFiles();
  const clean = contentOf(await loadTimetable({ source: gtfsFolder(files) }));
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
      const bytes = zipBytes(files);
      bytes[at % bytes.length] ^= flip;
      const timetable = await tryLoading(
        join(gtfsFolder({ 'feed.zip': bytes }, folder), 'feed.zip'),
      );
      if (timetable) expect(contentOf(timetable)).toEqual(clean);
    }),
    { seed: 5, numRuns: 150 },
  );
});
