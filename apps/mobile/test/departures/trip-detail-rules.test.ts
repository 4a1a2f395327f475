import { timelineLabels } from '@/features/trip/model/timelineLabels';
import { tripDetailOf, trainProgressOf } from '@/features/trip/model/tripDetail';
import { at, stopTime, LIVE } from './samples';

/** A train over one-letter stations, of which it has passed the first few. */
function tripThrough(stations, passed, { hints = [], status = 'OnTime', ...facts } = {}) {
  const stops = [...stations].map((stationId, index) =>
    stopTime({
      stationId,
      seq: index + 1,
      due: index * 10,
      arrivesAt: at(index * 10),
      passed: index < passed,
      official: true,
      pickUp: true,
      setDown: true,
      ...facts,
    }),
  );
  return { status, stops, hints, position: { lat: 1, lon: 1 } };
}
const drawn = ({ entries }) =>
  entries.map(({ stop, hint }) => stop?.stationId ?? `(${hint.stationId})`).join('');

test('a hint takes its place in the timeline and leaves the official list as it is', () => {
  const hints = [
    { kind: 'MaySkip', seq: 3, stationId: 'C' },
    { kind: 'MayAdd', seq: 2, stationId: 'X' },
    { kind: 'MayAdd', seq: 0, stationId: 'W' },
  ];
  const trip = tripThrough('ABCD', 0, { hints });
  const journey = tripDetailOf(trip, { stationId: 'X' }, LIVE);
  expect(drawn(journey)).toBe('(W)AB(X)CD');
  expect(journey.trip.stops).toEqual(trip.stops);
  expect(journey.boarding).toBeUndefined();
  expect(timelineLabels(journey.entries[journey.initialIndex], journey, 'Oak').spoken).toBe(
    'Oak, May also stop – Unconfirmed, Not an official stop',
  );
  expect(timelineLabels(journey.entries[4], journey, 'Cedar').spoken).toBe(
    'Cedar, scheduled at 08:20, May skip – Unconfirmed',
  );
});

test('the focus is the rider’s station until the train has left it, and then their destination', () => {
  const focus = (passed, ends) =>
    tripDetailOf(tripThrough('ABCD', passed), ends, LIVE).focus.stationId;
  expect(focus(1, { stationId: 'B', toId: 'D' })).toBe('B');
  expect(focus(2, { stationId: 'B', toId: 'D' })).toBe('D');
  expect(focus(2, { stationId: 'B' })).toBe('B');
  expect(focus(2, {})).toBe('C');
  expect(focus(4, {})).toBe('D');
});

test('on a loop, the detail opens at the visit that was tapped', () => {
  const journey = tripDetailOf(
    tripThrough('ABCAB', 0),
    { stationId: 'A', seq: 4, toId: 'B' },
    LIVE,
  );
  expect([journey.boarding.seq, journey.alighting.seq, journey.initialIndex]).toEqual([4, 5, 3]);
});

test('where the train is says on whose word, and a kept trip has no position and no Boarding', () => {
  const where = (trip, staleness = LIVE) =>
    trainProgressOf(tripDetailOf(trip, {}, staleness), staleness).kind;
  const kept = { kept: true, feed: 'Delayed' };
  expect(where(tripThrough('ABC', 0))).toBe('waiting');
  expect(where(tripThrough('ABC', 1))).toBe('seen');
  expect(where(tripThrough('ABC', 1), kept)).toBe('lastSeen');
  expect(where(tripThrough('ABC', 1, { late: null }))).toBe('planned');
  expect(where(tripThrough('ABC', 3))).toBe('finished');
  expect(where(tripThrough('ABC', 0, { cancelled: true, status: 'Cancelled' }))).toBe('cancelled');
  const boarding = tripThrough('ABC', 0, { announcement: 'Boarding', status: 'Boarding' });
  expect(tripDetailOf(boarding, {}, kept).trip).toMatchObject({ status: 'OnTime', position: null });
});

test('a hint about the rider’s own station leads the card, however far down the line it is', () => {
  const hints = [...'BC'].map((stationId, index) => ({
    kind: 'MaySkip',
    seq: index + 2,
    stationId,
  }));
  const journey = tripDetailOf(
    tripThrough('ABCD', 0, { hints }),
    { stationId: 'A', toId: 'C' },
    LIVE,
  );
  expect(journey.hints.map(({ stationId }) => stationId)).toEqual(['C', 'B']);
});

test('the destination’s row gives the arrival when the train waits there', () => {
  const journey = tripDetailOf(tripThrough('ABC', 0), { stationId: 'A', toId: 'B' }, LIVE);
  journey.alighting.arrivesAt = at(7);
  expect(timelineLabels(journey.entries[1], journey, 'Birch').caption).toBe(
    'Your destination · Arrives 08:07',
  );
});
