import { formatClockTime } from '@rail/shared/rules/wall-clock';
import {
  STOP_SCHEDULE_RELATIONSHIP,
  TRIP_SCHEDULE_RELATIONSHIP,
  VEHICLE_STATUS,
} from '../../src/operators/gtfs/realtime-messages';
import {
  alertEntity,
  cancellation,
  createTestRailway,
  delayAt,
  departureAt,
  estimatedTimes,
  FOUR_STOPS,
  isoAt,
  seconds,
  skippedStop,
  T1,
  tripUpdate,
} from './test-railway';

const oneTrain = (stopTimes, more = {}) => ({
  trips: [{ trip_id: 'T1', trip_short_name: '101', stopTimes, ...more }],
});
const arrivalAt = (stopId, time) => ({ stopId, arrival: { time: seconds(time) } });
const vehicle = (fields, trip = T1) => ({ id: 'vehicle', vehicle: { trip, ...fields } });
const atLatitude = (latitude) => ({ position: { latitude, longitude: -74 } });
const relation = (name, more) => ({
  scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP[name],
  ...more,
});
const scheduledTimes = (rows) => rows.map((row) => formatClockTime(row.scheduledAt));

describe('a held train, whose update has an old time of its own', () => {
  test('is late, on the board and on the radar', async () => {
    const line = await createTestRailway();
    line.poll('10:12', [
      tripUpdate([departureAt('B', '10:30')], {}, { timestamp: seconds('10:01') }),
    ]);
    expect(line.rows('10:12', 'B')).toMatchObject([
      { status: 'Late', estimatedAt: isoAt('10:30'), basis: 'Reported' },
    ]);
    expect(line.trains('10:12')).toMatchObject([
      { nextStop: { stationId: 'B', at: isoAt('10:30') } },
    ]);
  });

  test('is not known to have left when an estimate made before the hold goes by', async () => {
    const line = await createTestRailway();
    line.poll('10:15', [
      tripUpdate([departureAt('B', '10:12')], {}, { timestamp: seconds('10:01') }),
    ]);
    expect(line.departed('10:15', 'B')).toMatchObject([
      { basis: 'LastKnown', lastKnownAt: isoAt('10:01') },
    ]);
    expect(line.outcomes()).toContain('B unknown');
  });

  test('is not sent on by a position that contradicts its estimate', async () => {
    const line = await createTestRailway();
    line.poll('10:12', [
      tripUpdate([departureAt('B', '10:30')]),
      vehicle({ currentStopSequence: 4 }),
    ]);
    expect(line.rows('10:12', 'B')).toHaveLength(1);
  });
});

describe('a feed of positions alone', () => {
  test.each([
    ['GPS at the first stop', atLatitude(40), 'A'],
    ['a stop id', { stopId: 'A', currentStatus: VEHICLE_STATUS.stoppedAt }, 'A'],
    ['GPS from three minutes ago', { ...atLatitude(40), timestamp: seconds('10:12') }, 'A'],
    ['GPS between two stops', atLatitude(40.05), 'B'],
  ])('keeps a late train on the boards ahead of it, by %s', async (_, fields, stationId) => {
    const line = await createTestRailway();
    line.poll('10:15', [vehicle(fields)]);
    expect(line.rows('10:15', 'B')).toMatchObject([{ status: 'Scheduled' }]);
    expect(line.departed('10:15', 'B')).toEqual([]);
    expect(line.trip('10:15').nextStop).toMatchObject({ stationId });
  });

  test('moves the train on until it arrives, and is no evidence', async () => {
    const line = await createTestRailway();
    line.poll('10:40', [vehicle(atLatitude(40.25))]);
    expect(line.trains('10:40')).toMatchObject([{ nextStop: { stationId: 'D' } }]);
    line.poll('10:44', [vehicle(atLatitude(40.3))]);
    expect(line.trip('10:44')).toMatchObject({ status: 'Departed', basis: 'Reported' });
    expect(line.outcomes()).not.toContain('served');
  });

  test('does not send off a train whose vehicle is still on its way to the start', async () => {
    const line = await createTestRailway();
    line.poll('09:45', [vehicle(atLatitude(40.15))]);
    expect(line.rows('09:45', 'A')).toHaveLength(1);
  });
});

test.each([
  ['10:18', '10:20'],
  ['10:08', '10:20'],
  ['10:26', '10:26'],
])('in a timetabled wait, a train that arrives at %s leaves at %s', async (arrives, leaves) => {
  const line = await createTestRailway(oneTrain(['A 10:00', 'B 10:10 10:20', 'C 10:30']));
  line.poll('10:05', [tripUpdate([arrivalAt('B', arrives), arrivalAt('C', '10:30')])]);
  expect(line.trip('10:05').stops[1]).toMatchObject({
    arrivesAt: isoAt(arrives),
    estimatedAt: isoAt(leaves),
  });
});

test.each([
  [0, '10:20'],
  [180, '10:23'],
  [900, '10:28'],
])(
  'a delay carried into a timetabled wait gives way to the next estimate: %d s',
  async (delay, time) => {
    const line = await createTestRailway(oneTrain(['A 10:00', 'B 10:10 10:20', 'C 10:30']));
    line.poll('10:05', [tripUpdate([delayAt(1, 480), { stopSequence: 3, arrival: { delay } }])]);
    expect(line.trip('10:05').stops[1]).toMatchObject({
      arrivesAt: isoAt('10:18'),
      estimatedAt: isoAt(time),
    });
  },
);

test('where estimates end, a late train still arrives after it leaves, with no estimate claimed', async () => {
  const line = await createTestRailway();
  const noData = { stopId: 'C', scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.noData };
  line.poll('10:05', [tripUpdate([departureAt('B', '10:40'), noData])]);
  const atD = { arrivesAt: isoAt('11:00'), scheduledArrivalAt: isoAt('10:30') };
  for (const time of ['10:05', '10:25']) {
    expect(line.rows(time, 'B', 'D')).toMatchObject([{ estimatedAt: isoAt('10:40'), ...atD }]);
    expect(line.trip(time).stops.slice(2)).toMatchObject([
      { status: 'Scheduled', estimatedAt: null, arrivesAt: isoAt('10:50') },
      { status: 'Scheduled', estimatedAt: null, ...atD },
    ]);
  }
});

describe('a through train', () => {
  const part = (trip_id, stopTimes) => ({
    trip_id,
    trip_short_name: '101',
    block_id: 'K',
    stopTimes,
  });
  const start = () =>
    createTestRailway({
      trips: [part('T1', ['A 10:00', 'B 10:10']), part('T2', ['B 10:10', 'C 10:20', 'D 10:30'])],
    });
  const second = { tripId: 'T2' };

  test.each([
    ['the first part alone', [tripUpdate([delayAt(1, 600)])], ['10:10', '10:20', '10:30', '10:40']],
    ['its last stop', [tripUpdate([departureAt('B', '10:20')])], [null, '10:20', '10:30', '10:40']],
    [
      'the second part, by its own sequence',
      [tripUpdate([delayAt(2, 600)], second)],
      [null, null, '10:30', '10:40'],
    ],
    [
      'the second part, by its route and start',
      [tripUpdate([delayAt(2, 600)], { tripId: undefined, routeId: 'R', startTime: '10:10:00' })],
      [null, null, '10:30', '10:40'],
    ],
    [
      'the second part as a whole',
      [tripUpdate([], second, { delay: 600 })],
      [null, '10:20', '10:30', '10:40'],
    ],
    [
      'both, of which the second still reads on time',
      [tripUpdate([delayAt(1, 0), delayAt(2, 0)], second), tripUpdate([delayAt(1, 600)])],
      ['10:10', '10:20', '10:30', '10:40'],
    ],
  ])('takes its delay from %s', async (_, entities, times) => {
    const line = await start();
    line.poll('09:55', entities);
    expect(estimatedTimes(line.trip('09:55').stops)).toEqual(times);
  });

  test('that changes number and line has, at each stop, those of that station’s board', async () => {
    const line = await createTestRailway({
      trips: [
        part('T1', ['A 10:00', 'B 10:10']),
        { ...part('T2', ['B 10:10', 'C 10:20', 'D 10:30']), trip_short_name: '202', route_id: 'Q' },
      ],
      files: { 'transfers.txt': [{ from_trip_id: 'T1', to_trip_id: 'T2', transfer_type: 4 }] },
    });
    const label = ({ tripNumber, lineId }) => `${tripNumber} ${lineId}`;
    const rows = ['A', 'B', 'C'].map((id) => line.rows('09:55', id)[0]);
    expect(rows.map(label)).toEqual(['101 R', '202 Q', '202 Q']);
    for (const time of ['09:55', '10:15'])
      expect(line.trip(time, rows[2].tripId).stops.map(label)).toEqual([
        '101 R',
        '202 Q',
        '202 Q',
        '202 Q',
      ]);
    expect((await start()).trip('09:55').stops[2]).not.toHaveProperty('tripNumber');
  });

  test('loses only the part that is cancelled', async () => {
    const line = await start();
    const statusesAfter = (entities) => (
      line.poll('09:55', entities),
      ['A', 'B', 'C'].map((id) => line.rows('09:55', id)[0].status)
    );
    expect(statusesAfter([cancellation()])).toEqual(['Cancelled', 'Scheduled', 'Scheduled']);
    expect(statusesAfter([cancellation(second)])).toEqual(['Scheduled', 'Cancelled', 'Cancelled']);
    const byStart = cancellation({ tripId: undefined, routeId: 'R', startTime: '10:00:00' });
    expect(statusesAfter([byStart])).toEqual(['Cancelled', 'Scheduled', 'Scheduled']);
    statusesAfter([cancellation(), cancellation(second)]);
    expect(line.trip('09:55').status).toBe('Cancelled');
  });

  test.each([
    [['T1'], ['No crew', 'Scheduled', 'Scheduled']],
    [['T2'], ['Scheduled', 'No crew', 'No crew']],
    [
      ['T1', 'T2'],
      ['No crew', 'No crew', 'No crew'],
    ],
  ])('loses only what an alert cancels: %s', async (tripIds, expected) => {
    const line = await start();
    const informedEntity = tripIds.map((tripId) => ({ trip: { ...T1, tripId } }));
    line.poll('09:55', [alertEntity('No crew', { effect: 1, informedEntity })]);
    const rows = ['A', 'B', 'C'].map((id) => line.rows('09:55', id)[0]);
    expect(rows.map(({ status, reason }) => (status === 'Cancelled' ? reason : status))).toEqual(
      expected,
    );
  });
});

test.each([
  ['one id is cancelled', [cancellation({ tripId: 'short' })], ['Cancelled', 'Cancelled']],
  [
    'the longer is cancelled, and the shorter runs',
    [cancellation(), tripUpdate([delayAt(1, 0)], { tripId: 'short' })],
    ['Cancelled', 'OnTime'],
  ],
  [
    'the shorter is deleted, and the longer runs',
    [tripUpdate([], relation('deleted', { tripId: 'short' })), tripUpdate([delayAt(1, 0)])],
    ['OnTime', 'OnTime'],
  ],
])('a train published twice: %s', async (_, entities, statuses) => {
  const [long] = FOUR_STOPS.trips;
  const line = await createTestRailway({
    trips: [long, { ...long, trip_id: 'short', stopTimes: long.stopTimes.slice(1) }],
  });
  line.poll('09:55', entities);
  expect(['A', 'B'].map((id) => line.rows('09:55', id)[0]?.status)).toEqual(statuses);
});

describe('a train after midnight, dated by the calendar', () => {
  const start = () => createTestRailway(oneTrain(['A 24:30', 'B 24:40']));
  const statuses = (line) =>
    ['20270104-101', '20270105-101'].map((id) => line.trip('00:20', id).status);

  test.each([
    ['its estimate', tripUpdate([departureAt('A', '00:40')]), ['Late', 'Scheduled']],
    ['its start', cancellation({ startTime: '00:30:00' }), ['Cancelled', 'Scheduled']],
  ])('is tonight’s run, by %s', async (_, entity, expected) => {
    const line = await start();
    line.poll('00:20', [entity]);
    expect(statuses(line)).toEqual(expected);
  });

  test.each([undefined, '24:30:00'])(
    'is tomorrow’s when nothing says otherwise: start %s',
    async (startTime) => {
      const line = await start();
      line.poll('00:20', [cancellation({ startTime })]);
      expect(statuses(line)).toEqual(['Scheduled', 'Cancelled']);
    },
  );
});

test('a train that the timetable has at 00:30 can be dated by the evening before', async () => {
  const line = await createTestRailway(oneTrain(['A 00:30', 'B 00:40']));
  line.poll('00:20', [tripUpdate([departureAt('A', '00:40')], { startDate: '20270104' })]);
  expect(line.rows('00:20', 'A')).toMatchObject([{ tripId: '20270105-101', delayMin: 10 }]);
});

describe('planned times in the feed', () => {
  const planned = (stopId, time) => ({
    stopId,
    scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.noData,
    departure: { scheduledTime: seconds(time) },
  });

  test('make a new train, which is Scheduled and shows no internal id', async () => {
    const line = await createTestRailway();
    line.poll('09:30', [
      tripUpdate(
        [planned('A', '09:40'), planned('C', '09:55')],
        relation('new', { tripId: 'x_1' }),
      ),
    ]);
    expect(line.rows('09:30', 'A', 'C')[0]).toMatchObject({
      tripNumber: '',
      status: 'Scheduled',
      scheduledAt: isoAt('09:40'),
      estimatedAt: null,
      arrivesAt: isoAt('09:55'),
    });
  });

  test('retime a replacement, whose lateness counts from the new plan', async () => {
    const line = await createTestRailway();
    const poll = (first) =>
      line.poll('09:30', [tripUpdate([first, planned('D', '10:15')], relation('replacement'))]);
    poll(planned('A', '09:45'));
    expect(line.rows('09:30', 'A')).toMatchObject([
      { status: 'Scheduled', scheduledAt: isoAt('09:45') },
    ]);
    poll({ stopId: 'A', departure: { scheduledTime: seconds('09:45'), time: seconds('09:52') } });
    expect(line.rows('09:30', 'A')).toMatchObject([{ status: 'Late', delayMin: 7 }]);
  });

  test.each([
    [undefined, 'Station E'],
    ['Elm via Dogwood', 'Elm via Dogwood'],
  ])('extend a replacement, whose headsign is %s', async (tripHeadsign, destination) => {
    const line = await createTestRailway({
      trips: [...FOUR_STOPS.trips, { trip_id: 'T2', stopTimes: ['D 20:00', 'E 20:10'] }],
    });
    const stops = [planned('A', '10:00'), planned('D', '10:30'), planned('E', '10:40')];
    line.poll('09:30', [
      tripUpdate(stops, relation('replacement'), { tripProperties: { tripHeadsign } }),
    ]);
    expect(line.rows('09:30', 'D')).toMatchObject([{ destination }]);
  });

  test('stay the plan of a train that is then cancelled', async () => {
    const line = await createTestRailway();
    const stops = [planned('A', '09:45'), planned('B', '09:55'), planned('D', '10:15')];
    line.poll('09:46', [tripUpdate(stops, relation('replacement'))]);
    line.poll('09:47', [cancellation()]);
    expect(line.trip('09:47').stops.slice(0, 2)).toMatchObject([
      { status: 'Departed', scheduledAt: isoAt('09:45') },
      { status: 'Cancelled', scheduledAt: isoAt('09:55') },
    ]);
  });
});

describe('a copy of another day’s trip', () => {
  const saturdayOnly = {
    trips: [
      { ...FOUR_STOPS.trips[0], service_id: 'saturday' },
      { trip_id: 'T2', stopTimes: ['A 20:00', 'D 20:30'] },
    ],
    files: {
      'calendar_dates.txt': [{ service_id: 'saturday', date: 20270109, exception_type: 1 }],
    },
  };
  const startTime = '10:40:00';
  const duplicated = tripUpdate([], relation('duplicated', { startDate: undefined }), {
    tripProperties: { tripId: 'copy', startDate: '20270105', startTime },
  });
  const added = (
    tripId,
    stops = [departureAt('A', '10:40'), departureAt('B', '10:50'), departureAt('D', '11:10')],
  ) => tripUpdate(stops, relation('added', { tripId, startTime }));

  test.each([
    ['DUPLICATED', [duplicated]],
    ['that, and ADDED under the original’s id', [added('T1'), duplicated]],
    ['that, and ADDED under the copy’s id', [added('copy'), duplicated]],
    [
      'that, and its position',
      [duplicated, vehicle(atLatitude(40), relation('duplicated', { tripId: 'copy' }))],
    ],
    ['ADDED with only a delay', [added('T1', [delayAt(1, 0)])]],
  ])('is shown once when sent as %s', async (_, entities) => {
    const line = await createTestRailway(saturdayOnly);
    for (const time of ['10:30', '10:31']) line.poll(time, entities);
    expect(scheduledTimes(line.rows('10:31', 'B'))).toEqual(['10:50']);
    expect(line.snapshot.tally.unmatched).toBe(0);
  });
});

test('trains added under one trip’s id are told from it, and from each other, by their start', async () => {
  const line = await createTestRailway();
  const added = (startTime) => tripUpdate([], relation('added', { startTime }));
  const position = vehicle(atLatitude(40), { ...T1, startTime: '10:30:00' });
  line.poll('09:58', [added('10:30:00'), added('11:00:00'), position]);
  expect(scheduledTimes(line.rows('09:58', 'A'))).toEqual(['10:00', '10:30', '11:00']);
  expect(line.trip('09:58').position).toBeNull();
  line.poll('09:59', [cancellation({ startTime: '10:30:00' }), added('11:00:00')]);
  expect(line.rows('09:59', 'A').map(({ status }) => status)).toEqual([
    'Scheduled',
    'Cancelled',
    'Scheduled',
  ]);
});

test('a platform of another station is not posted as the track', async () => {
  const stops = [{ stop_id: 'C', platform_code: '7' }];
  const line = await createTestRailway({ ...FOUR_STOPS, stops });
  line.poll('09:55', [
    tripUpdate([departureAt('B', '10:20', { stopTimeProperties: { assignedStopId: 'C' } })]),
  ]);
  expect(line.rows('09:55', 'B')).toMatchObject([{ delayMin: 10, track: null }]);
});

const late = departureAt('B', '10:20');
test.each([
  ['a date that does not exist', tripUpdate([late], { startDate: '20270231' })],
  ['a date that is no date', tripUpdate([late], { startDate: 'today' })],
  ['a start', tripUpdate([late], { startTime: 'noon' })],
  ['a route', tripUpdate([late], { routeId: 'nowhere' })],
  ['a relationship', tripUpdate([late], { scheduleRelationship: 99 })],
  ['a timestamp of 1970', tripUpdate([late], {}, { timestamp: 1 })],
  ['a timestamp in milliseconds', tripUpdate([late], {}, { timestamp: seconds('09:55') * 1000 })],
  [
    'the first time of an undated trip',
    tripUpdate([{ stopId: 'A', departure: { time: 5 } }, late], { startDate: undefined }),
  ],
  ['an arrival', tripUpdate([{ ...late, arrival: { time: -1 } }])],
  [
    'a time half a day early',
    tripUpdate([{ stopId: 'B', departure: { time: seconds('10:20') - 43_200, delay: 600 } }]),
  ],
  ['a delay of minus ten hours', tripUpdate([delayAt(1, 600), delayAt(2, -36_000)])],
  ['a sequence', tripUpdate([{ ...late, stopSequence: 77 }])],
  ['a stop id', tripUpdate([{ ...late, stopSequence: 2, stopId: '?' }])],
])('one bad field costs only itself: %s', async (_, entity) => {
  const line = await createTestRailway();
  line.poll('09:55', [entity]);
  expect(line.rows('09:55', 'B')).toMatchObject([{ status: 'Late', delayMin: 10 }]);
});

test.each([
  ['only a time', { arrival: { time: seconds('10:12') } }, false],
  ['a dwell', { arrival: { time: seconds('10:11') } }, true],
  ['a pick-up', { stopTimeProperties: { pickupType: 0 } }, true],
])(
  'whether an express stops at a station for which its update gives %s',
  async (_, more, stops) => {
    const line = await createTestRailway({
      trips: [
        ...oneTrain(['A 10:00', 'D 10:30']).trips,
        { trip_id: 'T2', stopTimes: ['B 20:00', 'D 20:30'] },
      ],
    });
    const entities = [
      tripUpdate([
        departureAt('A', '10:00'),
        departureAt('B', '10:12', more),
        departureAt('D', '10:30'),
      ]),
    ];
    line.poll('10:10', entities);
    expect(line.rows('10:10', 'B')).toHaveLength(Number(stops));
    line.poll('10:13', entities);
    expect(line.outcomes().includes('B served')).toBe(stops);
  },
);

describe('platforms', () => {
  const platform = (stop_id, platform_code) => ({ stop_id, platform_code, parent_station: 'B' });
  const start = () =>
    createTestRailway({
      ...oneTrain(['A 10:00', 'B1 10:10', 'C 10:20']),
      stops: [{ stop_id: 'B', location_type: 1 }, platform('B1', '1'), platform('B2', '2')],
    });

  test('the timetable’s is only planned until the feed names it too', async () => {
    const line = await start();
    line.poll('10:05', [tripUpdate([delayAt(2, 0)])]);
    expect(line.trip('10:05').stops[1]).toMatchObject({ track: null, plannedTrack: '1' });
    line.poll('10:06', [tripUpdate([departureAt('B1', '10:10')])]);
    expect(line.rows('10:06', 'B')).toMatchObject([{ track: '1', trackPredicted: false }]);
  });

  const [skip, timed] = [skippedStop('B1'), departureAt('B2', '10:10')];
  const numbered = (stop) => ({ ...stop, stopSequence: 2 });
  test.each([
    ['the skip first', [skip, timed].map(numbered)],
    ['the skip last', [timed, skip].map(numbered)],
    ['no sequence', [skip, timed]],
  ])('a change that is sent as a skip is none, with %s', async (_, stops) => {
    const line = await start();
    line.poll('10:08', [tripUpdate(stops)]);
    expect(line.rows('10:08', 'B')).toMatchObject([
      { status: 'OnTime', track: '2', skipped: false },
    ]);
    line.poll('10:11', [tripUpdate(stops)]);
    expect(line.outcomes()).toBe('A unknown, B served, C unknown');
  });
});

test('the timetable’s mode, peak, notes, flag stops and time zones reach rows and trips', async () => {
  const line = await createTestRailway({
    ...oneTrain(['A 10:00', ['B 10:10', { pickup_type: 3, note_id: 'H' }], 'C 10:20'], {
      peak_offpeak: 1,
    }),
    routes: [{ route_id: 'R', route_type: 2 }],
    stops: [{ stop_id: 'B', stop_timezone: 'America/Chicago' }],
    files: {
      'notes.txt': [
        {
          note_id: 'H',
          note_mark: 'H',
          note_desc: 'Train may depart 5 minutes earlier than the time shown',
        },
      ],
    },
  });
  line.poll('09:55', [tripUpdate([delayAt(1, 60)])]);
  const atB = {
    flagStop: true,
    notes: [expect.stringContaining('earlier')],
    estimatedAt: '2027-01-05T09:11:00-06:00',
  };
  expect(line.rows('09:55', 'B', 'C')).toMatchObject([
    { ...atB, mode: 'Rail', peak: true, arrivesAt: isoAt('10:21') },
  ]);
  expect(line.trip('09:55')).toMatchObject({ mode: 'Rail', peak: true, stops: [{}, atB, {}] });
});
