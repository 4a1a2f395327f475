import { formatClockTime } from '@rail/shared/rules/wall-clock';
import {
  estimatedTimes,
  delayAt,
  departureAt,
  ms,
  createTestRailway,
  railroadStatus,
  skippedStop,
  tripUpdate,
} from './test-railway';

const train = (number, stopTimes, more = {}) => ({
  trip_id: `T${number}`,
  trip_short_name: `10${number}`,
  stopTimes,
  ...more,
});
const times = (rows) => rows.map((row) => formatClockTime(row.scheduledAt));
const onlyOn = (dates) => ({
  'calendar.txt': null,
  'calendar_dates.txt': Object.entries(dates).map(([service_id, date]) => ({
    service_id,
    date,
    exception_type: 1,
  })),
});

test('Field case 1: trains of earlier service days appear after midnight, in order', async () => {
  const line = await createTestRailway({
    trips: [
      train(1, ['A 25:30', 'B 25:50'], { service_id: 'monday' }),
      train(2, ['A 01:10', 'B 01:30'], { service_id: 'tuesday' }),
      train(3, ['A 49:45', 'B 58:00'], { service_id: 'sunday' }),
    ],
    files: onlyOn({ sunday: 20270103, monday: 20270104, tuesday: 20270105 }),
  });
  expect(times(line.rows('01:00', 'A'))).toEqual(['01:10', '01:30', '01:45']);
  expect(times(line.day('01:00', undefined, 'A').departures)).toEqual(['01:10', '01:30', '01:45']);
});

test('Field case 2: the last train opens as the run now moving, with its delay', async () => {
  const line = await createTestRailway({ trips: [train(1, ['A 23:37', 'B 24:40', 'C 25:00'])] });
  line.poll('00:37', [tripUpdate([delayAt(2, 420)], { startDate: undefined })]);
  const [row] = line.rows('00:37', 'B');
  expect(line.trip('00:37', row.tripId)).toMatchObject({ serviceDate: '2027-01-04', delayMin: 7 });
});

test('Field case 12: a late train stays until it has left, in timetable order', async () => {
  const line = await createTestRailway({
    trips: [train(1, ['A 16:48', 'B 17:00']), train(2, ['A 16:50', 'B 17:05'])],
  });
  line.poll('16:49', [tripUpdate([delayAt(1, 300)])]);
  expect(line.rows('16:49', 'A')).toMatchObject([{ status: 'Late' }, { status: 'Scheduled' }]);
  expect(estimatedTimes(line.rows('16:49', 'A'))).toEqual(['16:53', null]);
  line.poll('21:00', [tripUpdate([departureAt('A', '21:10')])]);
  expect(line.rows('21:00', 'A')).toMatchObject([{ delayMin: 262 }]);
});

test('Field case 18: a drop-off-only stop, a staff stop and a last stop are no departures', async () => {
  const staff = ['Y 10:15', { pickup_type: 1, drop_off_type: 1 }];
  const line = await createTestRailway({
    trips: [train(1, ['A 10:00', ['B 10:10', { pickup_type: 1 }], staff, 'C 10:20'])],
  });
  for (const entities of [[], [tripUpdate([skippedStop('C')])]]) {
    line.poll('09:50', entities);
    expect([line.rows('09:50', 'B'), line.rows('09:50', 'C')]).toEqual([[], []]);
    expect(line.rows('09:50', 'A', 'B')).toMatchObject([
      { status: 'Scheduled', arrivesAt: '2027-01-05T10:10:00-05:00', arrivalSkipped: false },
    ]);
  }
  expect(line.trip('09:50').stops.map((stop) => stop.stationId)).toEqual(['A', 'B', 'C']);
});

test('with To, only trains that go there afterwards and set riders down are listed', async () => {
  const line = await createTestRailway({
    trips: [
      train(1, ['A 10:00', ['B 10:10', { drop_off_type: 1 }], 'C 10:20']),
      train(2, ['B 10:00', 'A 10:10', 'C 10:20']),
      train(3, [['A 10:30', { stop_headsign: 'Via B' }], 'B 10:40 10:45', 'C 10:50']),
    ],
  });
  expect(line.rows('09:50', 'A', 'B')).toMatchObject([
    { tripNumber: '103', destination: 'Via B', arrivesAt: '2027-01-05T10:40:00-05:00' },
  ]);
  expect(line.board('09:50', 'C', 'A')).toMatchObject({ departures: [], later: [] });
});

test('the board ends at 90 minutes, and the next trains follow apart, days off if need be', async () => {
  const line = await createTestRailway({
    trips: [
      train(1, ['A 11:30', 'B 12:00'], { service_id: 'today' }),
      train(2, ['A 11:31', 'B 12:00'], { service_id: 'today' }),
      train(3, ['A 08:00', 'B 09:00'], { service_id: 'monday' }),
    ],
    files: onlyOn({ today: 20270105, monday: 20270111 }),
  });
  const { departures, later } = line.board('10:00', 'A');
  expect(times(departures)).toEqual(['11:30']);
  expect(later.map((row) => row.tripId)).toEqual(['20270105-102', '20270111-103']);
  expect(times(line.board('2026-11-01T10:00:00Z', 'A').later)).toEqual(['11:30', '11:31', '08:00']);
});

test('a guess that a train has left is undone by the next poll', async () => {
  const line = await createTestRailway();
  line.poll('10:01', [tripUpdate([delayAt(1, 0)])]);
  expect(line.departed('10:01', 'A')).toMatchObject([{ status: 'Departed' }]);
  line.poll('10:02', [tripUpdate([delayAt(1, 360)])]);
  expect([line.departed('10:02', 'A'), line.rows('10:02', 'A')]).toMatchObject([
    [],
    [{ status: 'Late' }],
  ]);
});

test('a stop with no data is not passed before the late stop ahead of it', async () => {
  const line = await createTestRailway();
  line.poll('10:15', [
    tripUpdate([delayAt(1, 1800), { stopSequence: 2, scheduleRelationship: 2 }]),
  ]);
  expect(line.rows('10:15', 'B')).toMatchObject([{ status: 'Scheduled' }]);
});

test('a boarding announcement keeps a train on the board past its time, and Departed ends it early', async () => {
  const line = await createTestRailway();
  const statusAfter = (time, words) => {
    line.poll(time, [tripUpdate([departureAt('A', '10:00', railroadStatus(words))])]);
    return line.rows(time, 'A').map(({ status, delayMin }) => `${status} ${delayMin}`);
  };
  expect(statusAfter('09:55', 'BOARDING')).toEqual(['Boarding 0']);
  expect(statusAfter('09:59', 'Departed')).toEqual([]);
  expect(statusAfter('10:03', ' All Aboard ')).toEqual(['AllAboard 0']);
  expect(statusAfter('10:08', 'Arrived')).toEqual(['Late 8']);
});

test('a departed train is listed for 60 minutes from when it really left, newest first', async () => {
  const line = await createTestRailway({
    trips: [train(1, ['A 10:00', 'B 10:30']), train(2, ['A 10:05', 'B 10:35'])],
  });
  line.poll('10:21', [tripUpdate([delayAt(1, 1200)])]);
  const listedAt = (time) => (
    line.poll(time, []),
    line.departed(time, 'A').map((row) => row.tripNumber)
  );
  expect(['11:04', '11:20', '11:21'].map(listedAt)).toEqual([['101', '102'], ['101'], []]);
});

test('Field case 15: with no newer feed, data is delayed, and then only last known', async () => {
  const line = await createTestRailway();
  line.poll('10:06', [
    tripUpdate([delayAt(1, 300), departureAt('C', '10:25', railroadStatus('Late', '2'))]),
  ]);
  const seenAt = (time) => {
    // The operator answers, but with the same old time.
    line.poll(
      time,
      [tripUpdate([delayAt(1, 300), departureAt('C', '10:25', railroadStatus('Late', '2'))])],
      '10:06',
    );
    const { feed, updatedAt, departures } = line.board(time, 'C');
    return [
      feed,
      formatClockTime(updatedAt),
      departures[0].status,
      departures[0].track,
      line.trains(time).length,
    ];
  };
  expect(seenAt('10:07:00')).toEqual(['Live', '10:06', 'Late', '2', 1]);
  expect(seenAt('10:07:01')).toEqual(['Delayed', '10:06', 'Late', '2', 1]);
  expect(seenAt('10:16:01')).toEqual(['Timetable', '10:06', 'Late', '2', 0]);
});

test('Field case 15: an older snapshot, or one from the future, is ignored', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [tripUpdate([delayAt(1, 600)])]);
  line.poll('09:51', [tripUpdate([delayAt(1, 0)])], '09:49');
  line.poll('09:51', [tripUpdate([delayAt(1, 0)])], '12:00');
  expect(line.rows('09:51', 'A')).toMatchObject([{ delayMin: 10 }]);
});

test('a day’s timetable shows the plan alone, and nothing outside the edition', async () => {
  const line = await createTestRailway();
  line.poll('09:50', [tripUpdate([delayAt(1, 600)])]);
  expect(line.day('12:00', undefined, 'A', 'C')).toMatchObject({
    date: '2027-01-05',
    departures: [
      { status: 'Scheduled', estimatedAt: null, arrivesAt: '2027-01-05T10:20:00-05:00' },
    ],
  });
  expect(line.day('12:00', '2050-01-01', 'A')).toEqual({
    date: '2050-01-01',
    afterMidnight: [],
    today: '2027-01-05',
    departures: [],
    alerts: [],
  });
});

test('an operator’s clock that runs fast sends no train off early', async () => {
  const line = await createTestRailway();
  line.poll('09:58', [tripUpdate([delayAt(1, 0)])], '10:02');
  expect(line.rows('09:58', 'A')).toMatchObject([{ status: 'OnTime' }]);
});

test('a week of polls keeps only the runs of the last hours', async () => {
  const line = await createTestRailway();
  const kept = Array.from({ length: 7 * 24 }, (_, hour) => {
    const time = new Date(ms('00:00') + hour * 3_600_000).toISOString();
    const running = tripUpdate([delayAt(1, 60)], { startDate: undefined });
    line.poll(time, hour % 24 === 10 ? [running] : []);
    return line.snapshot.liveRuns.size;
  });
  expect([Math.max(...kept), kept.at(-1)]).toEqual([1, 0]);
});
