import fc from 'fast-check';
import { runId, trainKey } from '../src/domain/timetable/run-id';
import { isoInZone } from '../src/domain/timetable/time-zone';
import { timetableOf } from './gtfs-files';

const DAY = '2027-01-06';
const STOP_TIMES = ['A 10:00', 'B 10:10'];
const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n';

const local = (ms) => isoInZone(ms, 'America/New_York');
const clockTimes = (run) =>
  run.stopTimes.map((stopTime) => local(stopTime.departure).slice(11, 19));
const runsOf = async (feed) => (await timetableOf(feed)).runsOn(DAY);
const daysRun = (timetable, days) => days.filter((day) => timetable.runsOn(day).length > 0);

describe('Days', () => {
  test('Field case 1: a train after midnight belongs to the day before, however many days that is', async () => {
    const timetable = await timetableOf({
      trips: [
        { trip_id: 'late', service_id: 'mon', stopTimes: ['A 25:30', 'B 58:00'] },
        { trip_id: 'early', service_id: 'tue', stopTimes: ['A 1:10', 'B 1:20'] },
      ],
      files: {
        'calendar.txt': `${CALENDAR_HEADER}mon,1,0,0,0,0,0,0,20270101,20270131\ntue,0,1,0,0,0,0,0,20270101,20270131`,
      },
    });
    const leaving = (date) =>
      timetable.runsOn(date).map((run) => local(run.stopTimes[0].departure));
    expect(leaving('2027-01-04')).toEqual(['2027-01-05T01:30:00-05:00']);
    expect(leaving('2027-01-05')).toEqual(['2027-01-05T01:10:00-05:00']);
    expect(timetable.lookBackDays).toBe(2);
  });

  test('Field case 3: 08:00 is 8 am on both days when the clocks change', async () => {
    const timetable = await timetableOf({
      trips: [{ trip_id: 'T', stopTimes: ['A 08:00', 'B 09:00'] }],
    });
    const leaves = (date) => timetable.runsOn(date)[0].stopTimes[0].departure;
    expect(leaves('2026-03-08')).toBe(Date.parse('2026-03-08T12:00Z'));
    expect(leaves('2026-11-01')).toBe(Date.parse('2026-11-01T13:00Z'));
  });

  test('Field case 4: with only calendar_dates.txt, a train runs on its one date', async () => {
    const dates = [{ service_id: 'daily', date: 20270106, exception_type: 1 }];
    const timetable = await timetableOf({
      files: { 'calendar.txt': null, 'calendar_dates.txt': dates },
    });
    expect(daysRun(timetable, ['2027-01-05', DAY, '2027-01-07', '2027-01-13'])).toEqual([DAY]);
    expect(timetable).toMatchObject({ firstDate: DAY, lastDate: DAY });
  });

  test('A calendar includes its end date, and exceptions add and remove days', async () => {
    const timetable = await timetableOf({
      files: {
        'calendar.txt': `${CALENDAR_HEADER}daily,1,1,1,1,1,0,0,20270102,20270108`,
        'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20270104,2\ndaily,20270110,1',
      },
    });
    const days = ['03', '04', '05', '08', '09', '10', '11'].map((day) => `2027-01-${day}`);
    expect(daysRun(timetable, days)).toEqual(['2027-01-05', '2027-01-08', '2027-01-10']);
    expect(timetable).toMatchObject({ firstDate: '2027-01-05', lastDate: '2027-01-10' });
    expect(timetable.runsOn(DAY)).toBe(timetable.runsOn(DAY));
  });
});

describe('Stops', () => {
  test('Stop times are sorted by sequence as a number, and a stop can come twice', async () => {
    const stopTimes = [
      ['A 10:30', { stop_sequence: 100 }],
      ['A 10:00', { stop_sequence: 9 }],
      ['B 10:10', { stop_sequence: 10 }],
    ];
    const [run] = await runsOf({ trips: [{ trip_id: 'T', stopTimes }] });
    expect(run.stopTimes.map(({ stopId, seq }) => stopId + seq)).toEqual(['A9', 'B10', 'A100']);
  });

  test('A stop with no time gets one in proportion to distance', async () => {
    const [run] = await runsOf({
      trips: [{ trip_id: 'T', stopTimes: ['A 09:50 10:00', 'B', 'C', 'D 10:40 10:45'] }],
      stops: Object.entries({ A: 40, B: 40.1, C: 40.3, D: 40.4 }).map(([stop_id, stop_lat]) => ({
        stop_id,
        stop_lat,
      })),
    });
    expect(clockTimes(run)).toEqual(['10:00:00', '10:10:00', '10:30:00', '10:45:00']);
  });

  test('Platforms group under their station, and entrances, staff stops and unserved stops are no stations', async () => {
    const staff = { pickup_type: 1, drop_off_type: 1 };
    const timetable = await timetableOf({
      trips: [{ trip_id: 'T', stopTimes: ['X1 10:00', ['Yard 10:05', staff], '007 10:10'] }],
      stops: [
        { stop_id: 'X1', parent_station: 'X', platform_code: '1' },
        { stop_id: 'X4', parent_station: 'X', platform_code: '4' },
        { stop_id: 'door', parent_station: 'X', location_type: 2, stop_lat: '', stop_lon: '' },
        { stop_id: 'X', location_type: 1, stop_name: 'CENTRAL SQ' },
        { stop_id: '7' },
      ],
    });
    expect(timetable.stations).toMatchObject([
      { id: 'X', name: 'Central Sq', lineIds: ['R'] },
      { id: '007', name: 'Station 007' },
    ]);
    expect(timetable.stop('X4')).toEqual({ stationId: 'X', platform: '4' });
    expect(timetable.stop('door')).toBeUndefined();
  });

  test('Only type 1 forbids getting on or off, and a stop’s headsign holds for that stop alone', async () => {
    const stopTimes = [
      ['A 10:00', { drop_off_type: 1, stop_headsign: 'VIA THE COAST' }],
      ['B 10:10', { pickup_type: 2, drop_off_type: 3 }],
      ['C 10:20', { pickup_type: 1 }],
    ];
    const [run] = await runsOf({ trips: [{ trip_id: 'T', stopTimes }] });
    expect(run.destination).toBe('Station C');
    expect(run.stopTimes).toMatchObject([
      { pickUp: true, setDown: false, headsign: 'Via the Coast' },
      { pickUp: true, setDown: true, headsign: null },
      { pickUp: false, setDown: true },
    ]);
  });
});

describe('Trips', () => {
  test('Only rail routes are kept', async () => {
    const types = { tram: 0, rail: 2, bus: 3, suburban: 109, coach: 200 };
    const timetable = await timetableOf({
      trips: Object.keys(types).map((id) => ({
        trip_id: id,
        route_id: id,
        stopTimes: ['A 10:00', `${id} 10:10`],
      })),
      routes: Object.entries(types).map(([route_id, route_type]) => ({
        route_id,
        route_type,
        route_color: route_id === 'rail' ? 'ee0034' : '',
      })),
    });
    expect(timetable.lines.map(({ id, color }) => id + color)).toEqual([
      'rail#EE0034',
      'suburban#FFFFFF',
    ]);
    expect(timetable.stations.map(({ id }) => id)).toEqual(['A', 'rail', 'suburban']);
    expect([timetable.lineOfRoute('bus'), timetable.lineOfRoute('rail')]).toEqual([
      undefined,
      'rail',
    ]);
  });

  test('Frequencies expand up to, and not including, their end', async () => {
    const runs = await runsOf({
      trips: [{ trip_id: 'T', trip_short_name: 'S', stopTimes: STOP_TIMES }],
      files: {
        'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT,06:00:00,07:00:00,1800',
      },
    });
    expect(runs.map(clockTimes)).toEqual([
      ['06:00:00', '06:10:00'],
      ['06:30:00', '06:40:00'],
    ]);
    expect(runs[0].id).not.toBe(runs[1].id);
  });

  test('Shape points are in sequence, and a line’s most used shape comes first', async () => {
    const timetable = await timetableOf({
      trips: ['rare', 'usual', 'usual', 'lost'].map((shape_id, trip_id) => ({
        trip_id,
        shape_id,
        stopTimes: STOP_TIMES,
      })),
      files: {
        'shapes.txt':
          'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nusual,41,-73,10\nrare,1,1,1\nusual,40.5,-74,2\nrare,2,2,2',
      },
    });
    expect([...timetable.shape('usual')]).toEqual([40.5, -74, 41, -73]);
    expect(timetable.shapeIdsOf('R')).toEqual(['usual', 'rare']);
    expect(timetable.runsOn(DAY)[3].shapeId).toBeNull();
  });

  test('A run keeps its id in an edition that renumbers and reorders its trips', async () => {
    const trains = [
      { trip_short_name: '101', stopTimes: STOP_TIMES },
      { trip_short_name: '7/B é', stopTimes: STOP_TIMES },
      { trip_short_name: 'twice', stopTimes: STOP_TIMES },
      { trip_short_name: 'twice', stopTimes: ['B 10:15', 'C 10:30'] },
      { stopTimes: ['A 11:00', 'B 11:10'] },
      { stopTimes: ['A 12:00', 'B 12:10'] },
    ];
    const idsOf = async (list) =>
      (await runsOf({ trips: list.map((train, trip_id) => ({ trip_id, ...train })) })).map(
        ({ id }) => id,
      );
    const ids = await idsOf(trains);
    expect(await idsOf(trains.toReversed())).toEqual(ids.toReversed());
    expect(new Set(ids).size).toBe(trains.length);
    expect([ids[0], trainKey(ids[0])]).toEqual(['20270106-101', '101']);
  });

  test('A night train listed both at 24:08 and at 00:08 runs once a night, under one name', async () => {
    const { runsOn } = await timetableOf({
      trips: [
        { trip_id: 'T1', trip_short_name: '4393', stopTimes: ['A 24:08', 'B 24:30'] },
        { trip_id: 'T2', trip_short_name: '4393', stopTimes: ['A 00:08', 'B 00:30'] },
      ],
    });
    const [firstDay, nextDay] = ['2020-01-01', '2020-01-02'].map(runsOn);
    expect([firstDay, nextDay].map((runs) => runs.map((run) => run.feedTripId))).toEqual([
      ['T1', 'T2'],
      ['T1'],
    ]);
    expect(trainKey(nextDay[0].id)).toBe(trainKey(firstDay[0].id));
  });

  test('Trips with no number that are alike in every way still get ids of their own', async () => {
    const runs = await runsOf({
      trips: [1, 2, 3].map((trip_id) => ({ trip_id, stopTimes: STOP_TIMES })),
    });
    expect(new Set(runs.map(({ id }) => id)).size).toBe(3);
  });

  test('Run ids are safe in a URL, and differ whenever their parts do', () => {
    const parts = fc.array(fc.string({ unit: fc.constantFrom(...'a1_-./ é🚆'), maxLength: 3 }), {
      minLength: 1,
      maxLength: 2,
    });
    fc.assert(
      fc.property(parts, parts, (a, b) => {
        expect(encodeURIComponent(runId(DAY, ...a))).toBe(runId(DAY, ...a));
        expect(runId(DAY, ...a) === runId(DAY, ...b)).toBe(JSON.stringify(a) === JSON.stringify(b));
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
