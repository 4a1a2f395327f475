import {
  STOP_SCHEDULE_RELATIONSHIP,
  TRIP_SCHEDULE_RELATIONSHIP,
} from '../../src/operators/gtfs/realtime-messages';
import { timetableOf } from '../gtfs-files';
import {
  estimatedTimes,
  FOUR_STOPS,
  delayAt,
  departureAt,
  createTestRailway,
  railroadStatus,
  seconds,
  skippedStop,
  T1,
  tripUpdate,
} from './test-railway';

test('a delay carries forward to the next update, never backward, and NO_DATA ends it', async () => {
  const stopTimes = Array.from({ length: 11 }, (_, at) => `S${at} ${10 + at}:00`);
  const line = await createTestRailway({
    trips: [{ trip_id: 'T1', trip_short_name: '101', stopTimes }],
  });
  const noData = { stopSequence: 10, scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.noData };
  line.poll('09:00', [tripUpdate([delayAt(3, 300), delayAt(8, 60), noData])]);
  const delays = line.trip('09:00').stops.map((stop) => stop.estimatedAt && stop.delayMin);
  expect(delays).toEqual([null, null, 5, 5, 5, 5, 5, 1, 1, null, null]);
});

test('a trip’s delay holds until the first stop with its own, and a time beats a delay', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [
    tripUpdate(
      [{ stopId: 'C', departure: { delay: 0, time: seconds('10:27') } }],
      {},
      { delay: 120 },
    ),
  ]);
  expect(estimatedTimes(line.trip('09:50').stops)).toEqual(['10:02', '10:12', '10:27', '10:37']);
});

test('Field case 9: a skipped stop says so, and the delay carries across it', async () => {
  const line = await createTestRailway();
  line.poll('10:05', [tripUpdate([delayAt(2, 300), skippedStop('C')])]);
  expect(line.trip('10:05').stops.slice(2)).toMatchObject([
    { skipped: true, status: 'Cancelled', estimatedAt: null },
    { skipped: false, delayMin: 5 },
  ]);
  expect(line.rows('10:05', 'C')).toMatchObject([{ skipped: true, status: 'Cancelled' }]);
  expect(line.rows('10:05', 'B', 'C')).toMatchObject([{ status: 'Late', arrivalSkipped: true }]);
});

test('Field case 10: a bare departure time gives the delay for later stops', async () => {
  const line = await createTestRailway();
  line.poll('09:55', [tripUpdate([departureAt('A', '10:07')])]);
  expect(estimatedTimes(line.rows('09:55', 'B'))).toEqual(['10:17']);
});

test('Field case 11: an absent number stays unknown, and a sent 0 means on time', async () => {
  const line = await createTestRailway();
  line.poll('09:55', [
    tripUpdate([{ stopId: 'A', departure: {} }, delayAt(2, 0), departureAt('C', '10:26')]),
  ]);
  const statuses = line.trip('09:55').stops.map((stop) => stop.status);
  expect(statuses).toEqual(['Scheduled', 'OnTime', 'Late', 'Late']);
});

test('Field case 13: a cancelled train stays, marked, until its time, and is off the map', async () => {
  const line = await createTestRailway();
  line.poll('10:05', [
    tripUpdate([], { scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP.canceled }),
  ]);
  expect(line.rows('10:05', 'B')).toMatchObject([
    { status: 'Cancelled', scheduledAt: '2027-01-05T10:10:00-05:00' },
  ]);
  expect(line.trains('10:05')).toEqual([]);
  line.poll('10:11', []);
  expect(line.rows('10:11', 'B')).toEqual([]);
  expect(line.departed('10:11', 'B')).toMatchObject([{ status: 'Cancelled' }]);
});

test('Field case 13: a cancellation can be undone, and a part of one is not shown as whole', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [tripUpdate(['A', 'B', 'C', 'D'].map(skippedStop))]);
  expect(line.trip('09:50').status).toBe('Cancelled');
  line.poll('09:51', []);
  expect(line.trip('09:51').status).toBe('Scheduled');
  line.poll('09:52', [tripUpdate([delayAt(1, 0), skippedStop('C'), skippedStop('D')])]);
  expect(line.rows('09:52', 'A')).toMatchObject([{ status: 'OnTime', destination: 'Station B' }]);
  expect(line.rows('09:52', 'B')).toMatchObject([{ status: 'Cancelled', skipped: false }]);
});

test('a late train that is then cancelled stays in sight of those who wait for it', async () => {
  const line = await createTestRailway();
  line.poll('10:14', [tripUpdate([delayAt(1, 1800)])]);
  line.poll('10:15', [
    tripUpdate([], { scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP.canceled }),
  ]);
  expect(line.rows('10:20', 'A')).toMatchObject([{ status: 'Cancelled', estimatedAt: null }]);
});

test('a deleted train is hidden', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [
    tripUpdate([], { scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP.deleted }),
  ]);
  expect(line.rows('09:50', 'A')).toEqual([]);
  expect(line.at('09:50').findRun('20270105-101')).toBeUndefined();
});

test.each(['added', 'new'])(
  'Field case 14: a train that is %s appears, beside a broken one',
  async (kind) => {
    const line = await createTestRailway();
    const trip = { scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP[kind], startDate: undefined };
    line.poll('09:50', [
      tripUpdate([departureAt('nowhere', '10:01'), departureAt('C', '10:02')], {
        ...trip,
        tripId: 'broken',
      }),
      tripUpdate([departureAt('A', '10:05'), departureAt('C', '10:25')], {
        ...trip,
        tripId: 'X/1',
      }),
    ]);
    const rows = line.rows('09:50', 'A', 'C');
    expect(rows).toMatchObject([
      { extra: false },
      { extra: true, lineId: 'R', destination: 'Station C' },
    ]);
    expect(line.snapshot.tally).toMatchObject({ added: 1, rejected: 1 });

    line.poll('10:06', [tripUpdate([departureAt('C', '10:31')], { ...trip, tripId: 'X/1' })]);
    expect(line.trip('10:06', rows[1].tripId).stops).toMatchObject([
      { stationId: 'A', passed: true, official: true },
      { stationId: 'C', delayMin: 6 },
    ]);
  },
);

test('a duplicated trip is a shifted copy that leaves the original alone', async () => {
  const line = await createTestRailway();
  const tripProperties = { tripId: 'T1b', startDate: '20270105', startTime: '10:40:00' };
  line.poll('09:50', [
    tripUpdate(
      [delayAt(1, 60)],
      { scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP.duplicated },
      { tripProperties },
    ),
  ]);
  expect(estimatedTimes(line.rows('09:50', 'B'))).toEqual([null, '10:51']);
});

test('a replacement’s own list adds and drops stops', async () => {
  const line = await createTestRailway({
    trips: [...FOUR_STOPS.trips, { trip_id: 'T2', stopTimes: ['X 20:00', 'D 20:10'] }],
  });
  const stops = [departureAt('A', '10:00'), departureAt('X', '10:12'), departureAt('D', '10:33')];
  const numbered = stops.map((stop, at) => ({ ...stop, stopSequence: at + 1 }));
  line.poll('09:50', [
    tripUpdate(numbered, { scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP.replacement }),
  ]);
  const seen = line
    .trip('09:50')
    .stops.map((stop) => [stop.stationId, stop.official, stop.skipped].join());
  expect(seen).toEqual([
    'A,true,false',
    'B,true,true',
    'X,false,false',
    'C,true,true',
    'D,true,false',
  ]);
  expect(line.rows('09:50', 'X')).toMatchObject([{ tripNumber: '101', extra: true }]);
});

describe('platforms', () => {
  const platform = (stop_id, platform_code) => ({ stop_id, platform_code, parent_station: 'P' });
  const feed = {
    trips: [{ trip_id: 'T1', trip_short_name: '101', stopTimes: ['X 10:00', 'B 10:10'] }],
    stops: [{ stop_id: 'P', location_type: 1 }, platform('X', '1'), platform('X_4', '4')],
  };

  test('Field case 16: a sibling platform keeps the update and posts the track', async () => {
    const line = await createTestRailway(feed);
    line.poll('09:50', [tripUpdate([departureAt('X', '10:06')])]);
    expect(line.rows('09:50', 'P')).toMatchObject([{ delayMin: 6, track: '1' }]);
    line.poll('09:51', [tripUpdate([departureAt('X_4', '10:06')])]);
    expect(line.rows('09:51', 'P')).toMatchObject([
      { delayMin: 6, track: '4', trackConfidence: 1 },
    ]);
  });

  test('an assigned platform counts also with NO_DATA', async () => {
    const line = await createTestRailway(feed);
    const stopTimeProperties = { assignedStopId: 'X_4' };
    line.poll('09:50', [
      tripUpdate([{ stopSequence: 1, scheduleRelationship: 2, stopTimeProperties }]),
    ]);
    expect(line.rows('09:50', 'P')).toMatchObject([{ status: 'Scheduled', track: '4' }]);
  });

  test('a changed track names the one before, and a withdrawn one is not shown', async () => {
    const line = await createTestRailway();
    const seen = ['5', '5', undefined, '7', '7'].map((track, minute) => {
      line.poll(`09:5${minute}`, [
        tripUpdate([departureAt('A', '10:00', railroadStatus('On-Time', track))]),
      ]);
      const [row] = line.rows(`09:5${minute}`, 'A');
      return `${row.track} was ${row.previousTrack}`;
    });
    expect(seen).toEqual(['5 was null', '5 was null', 'null was null', '7 was 5', '7 was 5']);
    line.poll('10:01', [tripUpdate([delayAt(2, 0)])]);
    expect(line.departed('10:01', 'A')).toMatchObject([{ track: '7' }]);
  });
});

test('Field case 17: each visit of a loop keeps its own delay', async () => {
  const stopTimes = ['A 10:00', 'B 10:10', 'A 10:20', 'C 10:30'];
  const line = await createTestRailway({
    trips: [{ trip_id: 'T1', trip_short_name: '101', stopTimes }],
  });
  line.poll('09:50', [tripUpdate([delayAt(1, 0), delayAt(3, 600)])]);
  expect(line.rows('09:50', 'A')).toMatchObject([
    { seq: 1, delayMin: 0 },
    { seq: 3, delayMin: 10 },
  ]);
});

test('Field case 19: a train whose id does not match is counted, and reads Scheduled', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [tripUpdate([delayAt(1, 600)], { tripId: 'op:T1' })]);
  expect(line.rows('09:50', 'A')).toMatchObject([{ status: 'Scheduled' }]);
  expect(line.snapshot.tally).toMatchObject({ matched: 0, unmatched: 1 });
});

test('with no trip id, a route, date and start find the run', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [
    tripUpdate([delayAt(1, 600)], { tripId: undefined, routeId: 'R', startTime: '10:00:00' }),
  ]);
  expect(line.rows('09:50', 'A')).toMatchObject([{ delayMin: 10 }]);
});

test('a trip that repeats by frequency is told apart by its start', async () => {
  const frequencies = [
    { trip_id: 'T1', start_time: '10:00:00', end_time: '11:00:00', headway_secs: 1200 },
  ];
  const line = await createTestRailway({
    ...FOUR_STOPS,
    files: { 'frequencies.txt': frequencies },
  });
  line.poll('10:02', [tripUpdate([delayAt(2, 120)], { startTime: '10:20:00' })]);
  expect(estimatedTimes(line.rows('10:02', 'B'))).toEqual([null, '10:32', null]);
});

test('times never run backward, and an impossible one is ignored', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [
    tripUpdate([
      departureAt('A', '10:15'),
      departureAt('B', '10:10'),
      { stopId: 'C', departure: { time: 5 } },
    ]),
  ]);
  expect(estimatedTimes(line.trip('09:50').stops)).toEqual(['10:15', '10:15', '10:20', '10:30']);
});

test('an update with an old time of its own still gives its estimates and its skip', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [
    tripUpdate([delayAt(1, 600), skippedStop('C')], {}, { timestamp: seconds('09:39') }),
  ]);
  expect(line.trip('09:50').stops.map((stop) => stop.status)).toEqual([
    'Late',
    'Late',
    'Cancelled',
    'Late',
  ]);
});

test('what is known of a run outlives a new edition with other ids and sequences', async () => {
  const line = await createTestRailway();
  line.poll('10:03', [
    tripUpdate([departureAt('A', '10:02', railroadStatus('Departed', '9')), delayAt(2, 120)]),
  ]);
  const stopTimes = FOUR_STOPS.trips[0].stopTimes.map((stopTime, at) => [
    stopTime,
    { stop_sequence: 10 * (at + 1) },
  ]);
  line.timetable = await timetableOf({
    trips: [{ trip_id: 'new', trip_short_name: '101', stopTimes }],
  });
  line.poll('10:04', [tripUpdate([delayAt(20, 120)], { ...T1, tripId: 'new' })]);
  expect(line.trip('10:04').stops.slice(0, 2)).toMatchObject([
    { seq: 10, track: '9', delayMin: 2, passed: true },
    { seq: 20, delayMin: 2, passed: false },
  ]);
});
