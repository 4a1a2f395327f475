import fc from 'fast-check';
import { newTrackedRide, advanceRide, ticketRide } from '@/features/passport/model/entry';
import { ridesOf, visitedStationsAndLines } from '@/features/passport/model/rides';
import { at, msAt } from '../departures/samples';
import { sampleTrip } from './helpers';

const stations = [
  { id: 'A', name: 'St. Alder', lineIds: ['R', 'S'] },
  { id: 'B', name: 'Birch', lineIds: ['R', 'S'] },
  { id: 'D', name: 'Damson', lineIds: ['R'] },
];
const ticket = (id, minute, origin = 'ST ALDER', destination = 'Damson', status = 'Active') =>
  ticketRide(
    { id, origin, destination, status, activatedAt: minute === null ? null : at(minute) },
    stations,
  );

const { stops } = sampleTrip();
const trackedRide = newTrackedRide('ride', sampleTrip(), stops[0], stops[3]);
const tracked = advanceRide(trackedRide, sampleTrip({ passed: 4 }), msAt(31));

test('a tracked ride is completed when the train has reached the stop, and not by the clock', () => {
  expect(advanceRide(trackedRide, sampleTrip({ late: 20 }), msAt(45)).state).toBe('riding');
  expect(tracked).toMatchObject({
    state: 'completed',
    fromStationId: 'A',
    toStationId: 'D',
    date: '2027-01-06',
  });
  expect(
    advanceRide(trackedRide, sampleTrip({ changes: { D: { status: 'Cancelled' } } }), msAt(9)),
  ).toBeNull();
});

test('a ride whose train the server has forgotten counts once its time is over', () => {
  expect(advanceRide(trackedRide, 'forgotten', msAt(29)).state).toBe('riding');
  expect(advanceRide(trackedRide, 'forgotten', msAt(3000)).state).toBe('completed');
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
        expect(ridesOf(entries).map(({ entryIds }) => entryIds.length)).toEqual([entries.length]);
      },
    ),
    { seed: 3 },
  );
});

test('the way back, and the same way later, are rides of their own', () => {
  const rides = ridesOf([
    ticket('out', 0),
    ticket('back', 25, 'Damson', 'St. Alder'),
    ticket('later', 240),
  ]);
  expect(rides.map(({ id }) => id)).toEqual(['later', 'back', 'out']);
  expect(visitedStationsAndLines(rides)).toEqual({ stationIds: ['A', 'D'], lineIds: ['R'] });
});
