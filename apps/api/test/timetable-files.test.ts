import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { loadTimetable } from '../src/modules/timetable/load-timetable';
import { readCsv } from '../src/modules/timetable/gtfs/csv';
import { csv, gtfsFiles, gtfsFolder, gtfsZip, zipBytes } from './gtfs-files';

const CLEAN = gtfsFiles({ stops: [{ stop_id: 'B', stop_name: 'Union, "Main" Hall' }] });

const load = (source, innerZip) => loadTimetable({ source, innerZip });
const asZip = (bytes) => join(gtfsFolder({ 'feed.zip': bytes }), 'feed.zip');
const eachFile = (change) =>
  Object.fromEntries(Object.entries(CLEAN).map(([name, text]) => change(name, text)));
const edited = (file, from, to) => ({ ...CLEAN, [file]: CLEAN[file].replace(from, to) });

async function contentOf(source, innerZip) {
  const { stations, lines, agencyName, runsOn } = await load(source, innerZip);
  return { stations, lines, agencyName, runs: runsOn('2027-01-06') };
}

let clean;
beforeAll(async () => (clean = await contentOf(gtfsFolder(CLEAN))));

describe('Files as they are really saved load like a clean feed', () => {
  const padFields = (text) => text.replace(/"(?:[^"]|"")*"|[^,\n]+/g, '  $& \t');
  test.each([
    ['Field case 5: a byte-order mark', (text) => `\uFEFF${text}`],
    [
      'Field case 5: a byte-order mark before a quoted heading',
      (text) => text.replace(/^\w+/, '\uFEFF"$&"'),
    ],
    ['Field case 6: spaces around every field, quoted ones too', padFields],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR alone', (text) => text.replaceAll('\n', '\r')],
    ['Blank rows', (text) => `\n${text.replaceAll('\n', '\n\n , ,\n')}`],
    ['No last line break', (text) => text.trimEnd()],
    ['Trailing commas', (text) => text.replaceAll('\n', ',,\n')],
    ['Whole numbers written as 2.0', (text) => text.replace(/,(\d),/g, ',$1.0,')],
    ['No-break spaces', (text) => text.replace(/(Station|Line) /g, '$1\u00A0')],
    ['Headings in capitals', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
  ])('%s', async (_, change) => {
    expect(await contentOf(gtfsZip(eachFile((name, text) => [name, change(text)])))).toEqual(clean);
  });

  test('Field case 7: a quoted comma stays in one field', () => {
    expect(clean.stations.find(({ id }) => id === 'B').name).toBe('Union, "Main" Hall');
  });

  test('Field case 8: the one real folder is used, beside macOS’s own', async () => {
    const nested = {
      ...eachFile((name, text) => [`feed/${name}`, text]),
      '__MACOSX/feed/._stops.txt': '\0',
    };
    expect(await contentOf(gtfsZip(nested))).toEqual(clean);
    expect(await contentOf(gtfsFolder(nested))).toEqual(clean);
  });

  test('Field case 8: a setting chooses among inner zips', async () => {
    const both = gtfsZip({
      'bus.zip': zipBytes(edited('routes.txt', ',2,', ',3,')),
      'rail.zip': zipBytes(CLEAN),
    });
    expect(await contentOf(both, 'rail.zip')).toEqual(clean);
    await expect(load(both)).rejects.toThrow('Set GTFS_INNER_ZIP to one of: bus.zip, rail.zip.');
    await expect(load(both, 'bus.zip')).rejects.toThrow('routes.txt has no rail route');
  });

  test('A folder and a zip of the same tables are one edition', async () => {
    expect((await load(gtfsZip(CLEAN))).edition).toBe((await load(gtfsFolder(CLEAN))).edition);
  });

  test('Rows and their line numbers come out the same wherever the bytes are cut', async () => {
    const field = fc.string({ unit: fc.constantFrom(...'aé🚆,"\n'), minLength: 1, maxLength: 4 });
    const table = fc.array(fc.tuple(field, field), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(
        table,
        fc.integer({ min: 1, max: 9 }),
        fc.constantFrom('\n', '\r\n'),
        async (rows, size, ending) => {
          const bytes = Buffer.from(csv(rows.map(([a, b]) => ({ a, b }))).replaceAll('\n', ending));
          const chunks = Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) =>
            bytes.subarray(at * size, (at + 1) * size),
          );
          const read = [];
          await readCsv('t.txt', chunks, (fields, line) => read.push([fields, line]));
          const lineOf = (at) => 1 + at + rows.slice(0, at).join('').split('\n').length;
          expect(read.slice(1)).toEqual(rows.map((row, at) => [row, lineOf(at)]));
        },
      ),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('A fault in a feed is named by file and line', () => {
  test.each([
    [
      'Field case 7: a lone quote',
      'stops.txt',
      'Station C',
      'Station "C',
      'line 4: a quote is out of place',
    ],
    [
      'Field case 7: an unclosed quote',
      'stops.txt',
      'Station C',
      '"Station C',
      'line 4: a quote is out of place',
    ],
    [
      'An unquoted comma',
      'stops.txt',
      'Station A',
      'Station, A',
      'line 2: 5 fields under 4 headings',
    ],
    ['Semicolons', 'trips.txt', /,/g, ';', 'line 1: the comma-separated headings lack route_id'],
    ['A repeated id', 'stops.txt', '\nC,', '\nA,', 'line 4: stop_id "A" is not unique'],
    ['A latitude off the globe', 'stops.txt', '40.2', '140.2', 'line 4: stop_lat "140.2"'],
    ['An unknown route', 'trips.txt', 'R,', 'Q,', 'line 2: route_id "Q" is not in routes.txt'],
    ['An unknown service', 'trips.txt', 'daily', 'Daily', 'line 2: service_id "Daily" is not in'],
    ['An unknown stop', 'stop_times.txt', ',B', ',Z', 'line 3: stop_id "Z" is not in stops.txt'],
    [
      'An impossible time',
      'stop_times.txt',
      '10:10:00',
      '10:70:00',
      'line 3: arrival_time "10:70:00"',
    ],
    [
      'Time running backward',
      'stop_times.txt',
      /10:20/g,
      '00:20',
      'line 4: the train arrives before',
    ],
    [
      'A repeated sequence',
      'stop_times.txt',
      'T1,3',
      'T1,2',
      'line 4: the trip has stop_sequence 2 twice',
    ],
    [
      'A last stop with no time',
      'stop_times.txt',
      /10:20:00/g,
      '',
      'line 4: the first and last stops',
    ],
    ['A file cut short', 'stop_times.txt', /20:00,C\n/, '2', 'line 4: stop_id ""'],
    ['An impossible date', 'calendar.txt', '20391231', '20390231', 'line 2: end_date "20390231"'],
    [
      'An unknown zone',
      'agency.txt',
      'New_York',
      'Gotham',
      'line 2: agency_timezone "America/Gotham"',
    ],
    [
      'An endless row',
      'stops.txt',
      'Station C',
      'x'.repeat(200_000),
      'line 4: the row is over 65536 characters',
    ],
    ['A header alone', 'stop_times.txt', /\n.*/s, '', 'has no rows'],
  ])('%s', async (_, file, from, to, message) => {
    const reported = await load(gtfsZip(edited(file, from, to))).then(
      ({ packed }) => packed.report.warnings[0],
      (refusal) => refusal.message,
    );
    expect(reported).toContain(`${file} ${message}`);
  });

  test('Text in another encoding is refused, not misread', async () => {
    const latin = Buffer.from(CLEAN['stops.txt'].replace('Station A', 'Café'), 'latin1');
    await expect(load(gtfsZip({ ...CLEAN, 'stops.txt': latin }))).rejects.toThrow(
      'stops.txt is not UTF-8',
    );
  });

  test.each([
    ['trips.txt', 'trips.txt is missing'],
    ['stops.txt', 'stops.txt is missing'],
    ['calendar.txt', 'Neither calendar.txt nor calendar_dates.txt'],
  ])('A feed without %s says so', async (file, message) => {
    await expect(load(gtfsZip(gtfsFiles({ files: { [file]: null } })))).rejects.toThrow(message);
  });
});

describe('A hostile or damaged zip is refused before it is unpacked', () => {
  /** Makes the zip's directory give another unpacked size for one file. */
  function zipWithDeclaredSize(file, size) {
    const bytes = zipBytes(CLEAN);
    bytes.writeUInt32LE(size, bytes.lastIndexOf(file) - 22);
    return bytes;
  }
  const nested = (depth) =>
    depth === 0 ? zipBytes(CLEAN) : zipBytes({ 'inner.zip': nested(depth - 1) });
  const tooManyEntries = Object.fromEntries(
    Array.from({ length: 1001 }, (_, at) => [`${at}.txt`, '']),
  );

  test.each([
    ['A web page', () => '<html>Not found</html>', 'not a usable zip'],
    ['Half a zip', () => zipBytes(CLEAN).subarray(0, 400), 'not a usable zip'],
    [
      'A table of 4 GB',
      () => zipWithDeclaredSize('stop_times.txt', 4e9),
      'stop_times.txt is over the limit of 1000 MB',
    ],
    [
      'A bomb',
      () => zipBytes({ ...CLEAN, 'shapes.txt': new Uint8Array(11e6) }),
      'shapes.txt unpacks to over 200 times',
    ],
    [
      'A size that lies',
      () => zipWithDeclaredSize('stop_times.txt', 10),
      'stop_times.txt is damaged',
    ],
    ['Zips three deep', () => nested(2), 'There is no GTFS feed here'],
    ['Too many entries', () => zipBytes(tooManyEntries), 'over 1000 entries'],
    ['A path that climbs out', () => zipBytes({ ...CLEAN, '../x.txt': '' }), 'not a usable zip'],
  ])('%s', async (_, bytes, message) => {
    await expect(load(asZip(bytes()))).rejects.toThrow(message);
  });

  test('A table of 50 MB in one row is refused by a worker with a 32 MB heap', async () => {
    const source = gtfsFolder({ ...CLEAN, 'stop_times.txt': Buffer.alloc(50e6, 'x') });
    const worker = new Worker(require.resolve('./timetable.worker.js'), {
      workerData: { source },
      resourceLimits: { maxOldGenerationSizeMb: 32 },
    });
    await expect(once(worker, 'message')).rejects.toMatchObject({
      message: expect.stringContaining('stop_times.txt line 1'),
    });
  });

  test('One changed byte fails the checksum', async () => {
    const bytes = Buffer.from(
      zipSync(
        eachFile((name, text) => [name, Buffer.from(text)]),
        { level: 0 },
      ),
    );
    bytes.write('X', bytes.indexOf('Station A'));
    await expect(load(asZip(bytes))).rejects.toThrow(
      'stops.txt is damaged in the zip: its checksum is wrong',
    );
  });

  test('Frequencies that would make millions of trains are refused', async () => {
    const rows = `trip_id,start_time,end_time,headway_secs\n${'T1,00:00:00,160:00:00,1\n'.repeat(2)}`;
    await expect(load(gtfsZip({ ...CLEAN, 'frequencies.txt': rows }))).rejects.toThrow(
      'frequencies.txt line 2: the limit',
    );
  });
});
