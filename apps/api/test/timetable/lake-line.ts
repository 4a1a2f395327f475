import { isoInZone } from '../../src/domain/timetable/time-zone';
import { loadTimetable } from '../../src/modules/timetable/load-timetable';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock } from '../harness';
import { startReadyBackend } from '../live/backend';

/** A Tuesday. */
export const DAY = '2027-01-05';
export const ALL_STOPS = ['A 08:00', 'B 08:10', 'C 08:20', 'D 08:30'];

export const trip = (trip_id, trip_short_name, stopTimes = ALL_STOPS, more = {}) => ({
  trip_id,
  trip_short_name,
  stopTimes,
  ...more,
});

/** `calendar.txt` for 2027, from patterns that start on Monday: `{ weekdays: '1111100' }`. */
export const calendar = (services) =>
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n' +
  Object.entries({ daily: '1111111', ...services })
    .map(([id, days]) => `${id},${[...days]},20270101,20271231\n`)
    .join('');

export const load = (feed, options) =>
  loadTimetable({ source: gtfsFolder(gtfsFiles(feed)), ...options });

export const clockTime = (ms) => isoInZone(ms, 'America/New_York').slice(11, 16);
export const stopsOf = (run) =>
  run.stopTimes.map(({ stationId, departure }) => `${stationId} ${clockTime(departure)}`);

const backends = [];
afterEach(() => Promise.all(backends.splice(0).map((backend) => backend.close())));

/** The real backend on a small feed, until the test ends. */
export async function serve(feed, env = {}, now = `${DAY}T07:50-05:00`) {
  const source = gtfsFolder(gtfsFiles(feed));
  const clock = new FakeClock(now);
  const backend = await startReadyBackend({ GTFS_SOURCE: source, ...env }, clock);
  backends.push(backend);
  const get = async (path) => (await backend.http.get(path).expect(200)).body.data;
  const rows = async (id, query = '') =>
    (await get(`/v1/stations/${id}/departures${query}`)).departures;
  const logged = (event) =>
    backend.logLines.map((line) => JSON.parse(line)).filter((line) => line.event === event);
  return { ...backend, source, clock, get, rows, logged };
}
