import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { makeTempDir } from '../harness';
import { serve } from './lake-line';
import served from './released-0.2.0/served.json';

// Release 0.2.0 wrote the folder's edition, and what it served from it. Neither is ever edited.

test('An edition stored by 0.2.0 gives the same trains while its source is gone', async () => {
  const DATA_DIR = makeTempDir();
  cpSync(join(__dirname, 'released-0.2.0'), DATA_DIR, { recursive: true });
  const env = { DATA_DIR, GTFS_SOURCE: '/released/timetable.zip' };
  const { app, get, rows } = await serve({}, env, '2027-01-05T00:30-05:00');
  const { stations, lines, runs } = served;
  expect(await get('/v1/stations')).toMatchObject({ stations, lines });
  expect(await rows('A')).toMatchObject([{ tripId: '20270104-199' }]);

  const timetable = app.get(TimetableService).current;
  for (const [date, expected] of Object.entries(runs)) {
    expect(timetable.runsOn(date)).toMatchObject(
      expected.map(({ calls: stopTimes, ...run }) => ({
        ...run,
        number: run.number === run.feedTripId ? '' : run.number,
        stopTimes,
      })),
    );
  }
  expect([...timetable.shape('S')]).toEqual([40, -74, 40.25, -74]);
});
