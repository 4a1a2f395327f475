import { networkShapes, runPath } from '../../src/domain/position/paths';
import {
  delayAt,
  departureAt,
  createTestRailway,
  seconds,
  skippedStop,
  T1,
  tripUpdate,
} from './test-railway';

// From A the line runs east, north and west to B, which lies due north of A.
const CORNERS = [
  [40, -74],
  [40, -73.9],
  [40.1, -73.9],
  [40.1, -74],
  [40.2, -74],
];
const stopTimes = ['A 10:00', 'B 10:10', 'C 10:20'];
const CURVED = {
  trips: [{ trip_id: 'T1', trip_short_name: '101', shape_id: 'S', stopTimes }],
  files: {
    'shapes.txt': CORNERS.map(([shape_pt_lat, shape_pt_lon], shape_pt_sequence) => ({
      shape_id: 'S',
      shape_pt_lat,
      shape_pt_lon,
      shape_pt_sequence,
    })),
  },
};

const near = (lat, lon, source) => ({
  lat: expect.closeTo(lat, 3),
  lon: expect.closeTo(lon, 3),
  source,
});
const vehicleAt = (latitude, longitude, time, more = {}) => ({
  id: 'vehicle',
  vehicle: { trip: T1, position: { latitude, longitude }, timestamp: seconds(time), ...more },
});

test('an estimate runs along the shape, from the time the train really left', async () => {
  const line = await createTestRailway(CURVED);
  line.poll('10:08', [tripUpdate([departureAt('A', '10:04')])]);
  expect(line.trip('10:09').position).toMatchObject(near(40.05, -73.9, 'Estimated'));
});

test('an estimate never goes beyond the next stop', async () => {
  const line = await createTestRailway(CURVED);
  line.poll('10:18', [tripUpdate([delayAt(1, 0), delayAt(2, 900)])]);
  expect(line.trains('10:18')).toMatchObject([
    { ...near(40.1, -74, 'Estimated'), delayMin: 15, status: 'Late' },
  ]);
});

test('a fix is used while it is under two minutes old by its own time', async () => {
  const line = await createTestRailway(CURVED);
  line.poll('10:04', [vehicleAt(40, -73.95, '10:03')]);
  expect(line.trip('10:04:59').position).toMatchObject({
    ...near(40, -73.95, 'Reported'),
    reportedAt: '2027-01-05T10:03:00-05:00',
  });
  expect(line.trip('10:05:00').position.source).toBe('Estimated');
});

test.each([
  [0, 0],
  [41, -73],
  [NaN, 500],
])('a fix at %d, %d is discarded', async (lat, lon) => {
  const line = await createTestRailway(CURVED);
  line.poll('10:04', [vehicleAt(lat, lon, '10:04')]);
  expect(line.trip('10:04').position.source).toBe('Estimated');
});

test('a vehicle’s next stop holds it there, and gives the time at which it left', async () => {
  const line = await createTestRailway(CURVED);
  line.poll('10:06', [vehicleAt(0, 0, '10:06', { currentStopSequence: 1 })]);
  expect(line.rows('10:06', 'A')).toMatchObject([{ status: 'Scheduled' }]);
  line.poll('10:07', [vehicleAt(0, 0, '10:07', { currentStopSequence: 2 })]);
  line.poll('10:12', [vehicleAt(0, 0, '10:12', { currentStopSequence: 2 })]);
  expect(line.trip('10:12').position).toMatchObject(near(40.05, -73.9, 'Estimated'));
});

test('a train that is yet to start, has finished or is cut short has no position', async () => {
  const line = await createTestRailway(CURVED);
  const trainsAt = (time, entities) => (line.poll(time, entities), line.trains(time));
  expect(trainsAt('09:30', [vehicleAt(40, -74, '09:30')])).toEqual([]);
  expect(trainsAt('09:55', [vehicleAt(40, -74, '09:55')])).toHaveLength(1);
  expect(
    trainsAt('10:12', [
      tripUpdate([delayAt(2, 0), skippedStop('C')]),
      vehicleAt(40.1, -74, '10:12'),
    ]),
  ).toEqual([]);
  expect(trainsAt('10:25', [tripUpdate([delayAt(2, 0)]), vehicleAt(40.2, -74, '10:25')])).toEqual(
    [],
  );
});

test('a run whose own report is stale has no position, although the feed is live', async () => {
  const line = await createTestRailway(CURVED);
  line.poll('10:15', [vehicleAt(40, -73.95, '10:03')]);
  expect(line.trains('10:15')).toEqual([]);
});

test('with no live source and no shape, a Scheduled train is placed on the straight line', async () => {
  const line = await createTestRailway();
  expect(line.trains('10:05', false)).toMatchObject([
    { ...near(40.05, -74, 'Estimated'), status: 'Scheduled' },
  ]);
  line.poll('10:05', []);
  expect(line.trains('10:05', true)).toEqual([]);
});

test('a map gets the corners of each line once', async () => {
  const express = { trip_id: 'T2', shape_id: 'S', stopTimes: ['A 11:00', 'C 11:15'] };
  const { timetable } = await createTestRailway({ ...CURVED, trips: [...CURVED.trips, express] });
  expect(networkShapes(timetable, '2027-01-05')).toEqual([{ lineId: 'R', points: CORNERS }]);
  expect(runPath(timetable, timetable.runsOn('2027-01-05')[1])).toEqual(CORNERS);
});
