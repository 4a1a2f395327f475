import fc from 'fast-check';
import { tripLeg } from '@/features/myTrain/model/leg';
import { ownTrainsFirst } from '@/features/passport/model/insights';
import { rideFromTicket } from '@/features/passport/model/entry';
import { completedRidesOf, visitedStationsAndLines } from '@/features/passport/model/rides';
import { at } from '../departures/samples';
import { sampleStations, sampleTrip } from './helpers';

const stations = [
  { id: 'A', name: 'St. Alder', lineIds: ['R', 'S'] },
  { id: 'B', name: 'Birch', lineIds: ['R', 'S'] },
  { id: 'D', name: 'Damson', lineIds: ['R'] },
];
const ticket = (id, minute, origin = 'ST ALDER', destination = 'Damson', status = 'Active') =>
  rideFromTicket(
    { id, origin, destination, status, activatedAt: minute === null ? null : at(minute) },
    stations,
  );

const sampleIndex = sampleStations({
  A: stations[0],
  B: stations[1],
  X: { lineIds: ['S'] },
  Y: { lineIds: ['T'] },
});

function trackedRide(trip, fromIndex, toIndex) {
  return {
    ...tripLeg(trip, trip.stops[fromIndex], trip.stops[toIndex]),
    id: 'ride',
    state: 'completed',
  };
}
const tracked = trackedRide(sampleTrip(), 0, 3);

test.each([
  ['the same stations', 'B', 'D', 1],
  ['a longer journey on that train', 'A', 'E', 1],
  ['a journey that goes on with a change', 'B', 'Y', 1],
  ['two zones', 'Zone 1', 'Zone 4', 1],
  ['another line', 'X', 'Y', 2],
  ['a direct train of another line from the same station', 'B', 'X', 2],
  ['another stretch of the line', 'A', 'B', 2],
  ['the other direction', 'D', 'B', 2],
])(
  'a ride from B to D, 25 minutes after a ticket for %s (%s to %s), makes %i',
  (_, fromStationId, toStationId, count) => {
    const entries = [
      { ...ticket('1', -15), fromStationId, toStationId },
      trackedRide(sampleTrip(), 1, 3),
    ];
    expect(completedRidesOf(entries, sampleIndex)).toHaveLength(count);
  },
);

test('a ticket that is good in either direction belongs to a ride the other way', () => {
  const reversed = { ...ticket('1', 0, 'Damson', 'St. Alder'), eitherDirection: true };
  expect(completedRidesOf([reversed, tracked], sampleIndex)).toHaveLength(1);
});

test('a ticket activated for a train that then runs 35 minutes late is the same ride', () => {
  expect(
    completedRidesOf([ticket('1', -3), trackedRide(sampleTrip({ late: 35 }), 0, 3)], sampleIndex),
  ).toHaveLength(1);
});

test('insights put ridden trains first, and then those of the rider’s commute', () => {
  const trains = [...'1234'].map((tripNumber) => ({
    tripNumber,
    medianDelayMin: Number(tripNumber),
  }));
  expect(
    ownTrainsFirst(trains, [{ tripNumber: '1' }], [{ tripNumber: '2' }]).map(
      ({ tripNumber }) => tripNumber,
    ),
  ).toEqual([...'1243']);
});

test('a ticket gives a ride once it is activated, and a line only when no other is possible', () => {
  expect(ticket('1', null)).toBeNull();
  expect(ticket('1', 0, 'Birch', 'Damson', 'Refunded')).toBeNull();
  expect(ticket('1', 0)).toMatchObject({ fromStationId: 'A', toStationId: 'D', lineId: 'R' });
  expect(ticket('1', 0, 'St. Alder', 'Birch').lineId).toBeNull();
  expect(ticket('1', 0, 'Zone 9')).toMatchObject({ fromStationId: 'Zone 9', lineId: null });
});

test('a ride counts once, however many tickets were activated for it', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -15, max: 15 }), { minLength: 1 }),
      fc.boolean(),
      (minutes, onBoard) => {
        const entries = [
          ...minutes.map((minute, id) => ticket(`${id}`, minute)),
          ...(onBoard ? [tracked] : []),
        ];
        expect(
          completedRidesOf(entries, sampleIndex).map(({ entryIds }) => entryIds.length),
        ).toEqual([entries.length]);
      },
    ),
    { seed: 3 },
  );
});

test('the way back, and the same way later, are rides of their own', () => {
  const rides = completedRidesOf(
    [ticket('out', 0), ticket('back', 25, 'Damson', 'St. Alder'), ticket('later', 240)],
    sampleIndex,
  );
  expect(rides.map(({ id }) => id)).toEqual(['later', 'back', 'out']);
  expect(visitedStationsAndLines(rides)).toEqual({ stationIds: ['A', 'D'], lineIds: ['R'] });
});
