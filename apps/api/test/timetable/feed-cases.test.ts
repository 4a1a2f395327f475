import { isoInZone } from '../../src/domain/timetable/time-zone';
import { readSettings } from '../../src/common/settings/settings';
import { currentTrainKey } from '../../src/domain/timetable/former-ids';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { ALL_STOPS, DAY, load, serve, trip } from './lake-line';

const LAKE_LINE = { trips: [trip('T1', '101')] };

describe('Feed case 14: a station in another zone', () => {
  test('It has its own offset, and each zone has a name', async () => {
    const { get, rows } = await serve({
      ...LAKE_LINE,
      stops: [{ stop_id: 'B', stop_timezone: 'America/Chicago' }],
    });
    expect(await rows('B', '?to=D')).toMatchObject([
      { scheduledAt: `${DAY}T07:10:00-06:00`, arrivesAt: `${DAY}T08:30:00-05:00` },
    ]);
    const { stations } = await get('/v1/stations');
    expect(stations.map(({ timeZoneName }) => timeZoneName)).toEqual(['ET', 'CT', 'ET', 'ET']);
  });

  test('A platform has its station’s zone, and zones whose clocks agree are not named', async () => {
    const { stations } = await load({
      ...LAKE_LINE,
      stops: [
        { stop_id: 'A', parent_station: 'P', stop_timezone: 'America/Chicago' },
        { stop_id: 'P', location_type: 1 },
        { stop_id: 'B', stop_timezone: 'America/Toronto' },
      ],
    });
    expect(stations.filter(({ timeZone }) => timeZone)).toEqual([]);
  });
});

describe('Feed cases 15 and 16: route types', () => {
  const TYPES = { tram: 0, metro: 1, rail: 2, bus: 3, replacement: 714 };
  const FEED = {
    trips: Object.keys(TYPES).map((id) => trip(id, id, ALL_STOPS, { route_id: id })),
    routes: Object.entries(TYPES).map(([route_id, route_type]) => ({ route_id, route_type })),
  };
  const modes = (rows) => rows.map(({ tripNumber, mode }) => `${tripNumber} ${mode}`);

  test('A replacement bus is on the board as a bus, and the log says what was left out', async () => {
    const { rows, logged } = await serve(FEED);
    expect(modes(await rows('A'))).toEqual(['rail Rail', 'replacement Bus']);
    expect(logged('timetable_warning').map(({ reason }) => reason)).toEqual([
      'ROUTE_TYPES leaves out route_type 0: tram.',
      'ROUTE_TYPES leaves out route_type 1: metro.',
      'ROUTE_TYPES leaves out route_type 3: bus.',
    ]);
  });

  test('ROUTE_TYPES takes in other types', async () => {
    const { rows } = await serve(FEED, { ROUTE_TYPES: ' 0-1, 3,' });
    expect(modes(await rows('A'))).toEqual(['bus Bus', 'metro Rail', 'tram Rail']);
  });

  test.each(['rail', '2;3', '9-1', ','])('ROUTE_TYPES=%s is refused', (ROUTE_TYPES) => {
    expect(() => readSettings({ OPERATOR: 'gtfs', ROUTE_TYPES })).toThrow(/ROUTE_TYPES.*such as/);
  });
});

test('Feed case 15: Metro-North’s notes mark a bus and an early departure, beside peak, track and flag stops', async () => {
  const stopTimes = [
    ['A 08:00', { track: '24' }],
    ['B 08:10', { note_id: 'H' }],
    ['C 08:20', { pickup_type: 3, note_id: 'Y' }],
    'D 08:30',
  ];
  const feed = {
    trips: [
      trip('T1', '101', stopTimes, { peak_offpeak: 1 }),
      trip('T2', 'B7', [['A 09:00', { note_id: 'B' }], 'D 09:50'], { peak_offpeak: 0 }),
    ],
    files: { 'notes.txt': 'note_id,note_desc\nH,May depart early\nY,Waits for the game\n' },
  };
  const runs = (await load(feed, { dialect: 'mnr' })).runsOn(DAY);
  expect(runs).toMatchObject([
    { mode: 'Rail', peak: true },
    { mode: 'Bus', peak: false },
  ]);
  expect(runs[0].stopTimes.map(({ details }) => details)).toEqual([
    { plannedTrack: '24', flagStop: false, notes: [], mayLeaveEarly: false },
    { plannedTrack: null, flagStop: false, notes: ['May depart early'], mayLeaveEarly: true },
    { plannedTrack: null, flagStop: true, notes: ['Waits for the game'], mayLeaveEarly: false },
    undefined,
  ]);
});

test('A station is step-free only when every platform in use is', async () => {
  const { stations } = await load({
    trips: [trip('T1', '1'), trip('T2', '2', ['D2 09:00', 'A 09:30'])],
    stops: [
      { stop_id: 'A', parent_station: 'PA' },
      { stop_id: 'B', wheelchair_boarding: 2 },
      { stop_id: 'D', parent_station: 'PD' },
      { stop_id: 'D2', parent_station: 'PD', wheelchair_boarding: 2 },
      ...['PA', 'PD'].map((stop_id) => ({ stop_id, location_type: 1, wheelchair_boarding: 1 })),
    ],
  });
  expect(stations.map(({ id, stepFree }) => `${id} ${stepFree}`)).toEqual([
    'B false',
    'C undefined',
    'PA true',
    'PD undefined',
  ]);
});

describe('Feed case 17: one stop for each direction, with no parent', () => {
  const feedOf = (north, south, southLat = 40.0001) => ({
    trips: [trip('N', '', ['A1 08:00', 'B 08:10']), trip('S', '', ['A2 08:05', 'C 08:15'])],
    stops: [
      { stop_id: 'A1', stop_name: north, stop_lat: 40 },
      { stop_id: 'A2', stop_name: south, stop_lat: southLat },
    ],
  });

  test('They are one station, which either id opens, as do the trips’ old ids', async () => {
    const { get, rows, app } = await serve(feedOf('Alder', 'Alder'));
    const { stations } = await get('/v1/stations');
    expect(stations.filter(({ name }) => name === 'Alder')).toMatchObject([
      { id: 'A1', otherIds: ['A2'] },
    ]);
    expect(await rows('A1')).toHaveLength(2);
    expect(await rows('A2')).toEqual(await rows('A1'));
    expect((await get('/v1/trips/20270105-A2-29100-C')).tripId).toBe('20270105-A1-29100-C');
    expect(currentTrainKey(app.get(TimetableService).current, 'A2-29100-C')).toBe('A1-29100-C');
  });

  test.each([
    ['Alder Northbound', 'Alder Southbound', 40.0001, ['Alder']],
    ['Alder (NB)', 'ALDER (SB)', 40.0001, ['Alder']],
    ['Alder - Platform 1', 'Alder - Platform 2', 40.0001, ['Alder']],
    ['Alder North', 'Alder South', 40.0001, ['Alder North', 'Alder South']],
    ['Alder', 'Alder', 40.01, ['Alder', 'Alder']],
  ])('%s and %s at latitude %d give %j', async (north, south, lat, names) => {
    const { stations } = await load(feedOf(north, south, lat));
    expect(stations.map(({ name }) => name).slice(0, -2)).toEqual(names);
  });

  test('An id that a new edition drops still opens its station', async () => {
    const { source, app, rows } = await serve(feedOf('Alder', 'Alder'));
    const renumbered = {
      trips: [trip('N', '1', ['Z 08:00', 'B 08:10'])],
      stops: [{ stop_id: 'Z', stop_name: 'Alder', stop_lat: 40 }],
    };
    gtfsFolder(gtfsFiles(renumbered), source);
    await app.get(TimetableService).check();
    expect(await rows('A2')).toMatchObject([{ stationId: 'Z', tripNumber: '1' }]);
  });
});

test('Feed case 19: a trip id is never shown as a number, and the train keeps its id when that changes', async () => {
  const { rows } = await serve({ trips: [trip('LK_LK101_V1_A', '')] });
  const [next] = (await load({ trips: [trip('LK_LK101_V2_B', '')] })).runsOn(DAY);
  expect(await rows('A')).toMatchObject([{ tripNumber: '', tripId: next.id }]);
});

describe('Feed case 27: clock times in a timetable', () => {
  const trips = ['00:07', '00:25', '01:07', '06:00'].map((time, at) =>
    trip(`T${at}`, `${at}`, [`A ${time}`, `B 0${Number(time[1]) + 2}${time.slice(2)}`]),
  );

  test.each([
    ['mnr', '2026-11-01', '01T00:07-04 01T00:25-04 01T01:07-04 01T06:00-05'],
    ['standard', '2026-11-01', '01T01:07-04 01T01:25-04 01T01:07-05 01T06:00-05'],
    ['mnr', '2026-03-08', '08T00:07-05 08T00:25-05 08T01:07-05 08T06:00-04'],
    ['standard', '2026-03-08', '07T23:07-05 07T23:25-05 08T00:07-05 08T06:00-04'],
  ])('The %s dialect on %s', async (dialect, date, expected) => {
    const runs = (await load({ trips }, { dialect })).runsOn(date);
    const starts = runs.map(({ stopTimes }) =>
      isoInZone(stopTimes[0].departure, 'America/New_York'),
    );
    expect(starts.map((iso) => iso.slice(8, 16) + iso.slice(19, 22)).join(' ')).toBe(expected);
    for (const { stopTimes } of runs)
      expect(stopTimes[1].arrival - stopTimes[0].departure).toBe(7_200_000);
  });
});

test('A transfer rule for a station holds for each of its stops that has no rule of its own', async () => {
  const rule = (from_stop_id, to_stop_id, transfer_type, more) => ({
    from_stop_id,
    to_stop_id,
    transfer_type,
    ...more,
  });
  const { packed } = await load({
    ...LAKE_LINE,
    stops: [
      { stop_id: 'A', parent_station: 'P' },
      { stop_id: 'B', parent_station: 'P' },
      { stop_id: 'P', location_type: 1 },
    ],
    routes: [{ route_id: 'bus', route_type: 3 }],
    files: {
      'transfers.txt': [
        rule('P', 'C', 2, { min_transfer_time: 240 }),
        rule('B', 'C', 3),
        rule('C', 'D', 1, { to_route_id: 'bus' }),
        rule('C', 'D', 1, { to_trip_id: 'gone' }),
      ],
    },
  });
  const { fromStop, type, minSeconds } = packed.transfers;
  expect(
    Array.from(fromStop, (stop, at) => `${packed.stops[stop].id} ${type[at]} ${minSeconds[at]}`),
  ).toEqual(['B 3 -1', 'A 2 240']);
  expect(packed.report.warnings[0]).toMatch(/^transfers.txt line 5: to_trip_id "gone"/);
});
