import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { loadTimetable } from '../src/modules/timetable/load-timetable';
import { makeTempDir } from './harness';

/** Rows as CSV, with a column for every key that any of them has. */
export function csv(rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return Papa.unparse(rows, { columns, newline: '\n' }) + '\n';
}

/** `'A 10:00'`, `'A 10:00 10:02'` (arrives, leaves), `'A'` (no time), or one of those and more columns. */
function stopTimeRow(stopTime) {
  const [text, columns] = [stopTime].flat();
  const [stop_id, ...times] = text.split(' ');
  const [arrival_time = '', departure_time = arrival_time] = times.map((time) =>
    time.split(':').length === 2 ? `${time}:00` : time,
  );
  return { arrival_time, departure_time, stop_id, ...columns };
}

/**
 * A small feed's files by name. Trips run daily from 2020 to 2039 on route `R`, in New York. Stops
 * and routes that the trips name are made up; `stops` and `routes` add others or set their columns.
 *
 *     gtfsFiles({
 *       trips: [{ trip_id: 'T1', trip_short_name: '101', calls: ['A 10:00', ['B 10:10', { pickup_type: 1 }], 'C 10:20'] }],
 *       stops: [{ stop_id: 'A', stop_name: 'Alder' }],
 *       files: { 'calendar.txt': null, 'calendar_dates.txt': [{ service_id: 'daily', date: 20270106, exception_type: 1 }] },
 *     });
 */
export function gtfsFiles({
  trips = [{ trip_id: 'T1', trip_short_name: '101', stopTimes: ['A 10:00', 'B 10:10', 'C 10:20'] }],
  stops = [],
  routes = [],
  timeZone = 'America/New_York',
  files = {},
} = {}) {
  const tripRows = trips.map(({ stopTimes, ...trip }) => ({
    route_id: 'R',
    service_id: 'daily',
    ...trip,
  }));
  const stopTimes = trips.flatMap(({ trip_id, stopTimes }) =>
    stopTimes.map((stopTime, at) => ({ trip_id, stop_sequence: at + 1, ...stopTimeRow(stopTime) })),
  );
  const rowsWithDefaults = (key, referencingRows, given, defaultsFor) =>
    [...new Set([...referencingRows, ...given].map((row) => row[key]))].map((id, at) => ({
      [key]: id,
      ...defaultsFor(id, at),
      ...given.find((row) => row[key] === id),
    }));
  const tables = {
    'agency.txt': [
      { agency_name: 'Test Railway', agency_url: 'https://example.com', agency_timezone: timeZone },
    ],
    'routes.txt': rowsWithDefaults('route_id', tripRows, routes, (id) => ({
      route_short_name: id,
      route_long_name: `Line ${id}`,
      route_type: 2,
      route_color: '0039A6',
    })),
    'stops.txt': rowsWithDefaults('stop_id', stopTimes, stops, (id, at) => ({
      stop_name: `Station ${id}`,
      stop_lat: (400 + at) / 10,
      stop_lon: -74,
    })),
    'calendar.txt':
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n' +
      'daily,1,1,1,1,1,1,1,20200101,20391231\n',
    'trips.txt': tripRows,
    'stop_times.txt': stopTimes,
    ...files,
  };
  return Object.fromEntries(
    Object.entries(tables)
      .filter(([, content]) => content !== null)
      .map(([name, content]) => [name, Array.isArray(content) ? csv(content) : content]),
  );
}

/** Writes files into a folder, a new one unless given, and gives its path. */
export function gtfsFolder(files = gtfsFiles(), folder = makeTempDir()) {
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

export function zipBytes(files = gtfsFiles(), options = {}) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

/** Writes files as a zip and gives its path. */
export function gtfsZip(files = gtfsFiles()) {
  return join(gtfsFolder({ 'feed.zip': zipBytes(files) }), 'feed.zip');
}

/** The `Timetable` of a small feed, described as for `gtfsFiles`. */
export function timetableOf(feed) {
  return loadTimetable({ source: gtfsFolder(gtfsFiles(feed)) });
}
