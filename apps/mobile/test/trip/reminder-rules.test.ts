import fc from 'fast-check';
import {
  reminderBlocker,
  reminderDueMs,
  reminderChange,
} from '@/features/reminders/model/reminder';
import { at, msAt } from '../departures/samples';
import { cancelledTrip, sampleStations, sampleTrip } from './helpers';

const blockers = (trip, leadMin = 5) =>
  trip.stops.map((stop) => reminderBlocker(trip, stop, leadMin, msAt(6)));

/** Five minutes before D, which the train reaches at 08:30. */
const reminder = {
  tripId: 'run',
  stopStationId: 'D',
  stopSeq: 4,
  leadMin: 5,
  state: 'Scheduled',
  arrivesAt: at(30),
};

test('only a stop after the next one can have a reminder, and each other stop has its reason', () => {
  expect(blockers(sampleTrip())).toEqual(['passed', 'next', null, null, null]);
  expect(blockers(sampleTrip(), 15)).toEqual(['passed', 'next', 'tooLate', null, null]);
  const changes = { B: { skipped: true }, D: { setDown: false } };
  expect(blockers(sampleTrip({ changes }))).toEqual([
    'passed',
    'skipped',
    'next',
    'noSetDown',
    null,
  ]);
  expect(new Set(blockers(sampleTrip({ status: 'Cancelled' })))).toEqual(new Set(['cancelled']));
});

test('a reminder moves with an estimate that is two minutes off, either way', () => {
  const after = (late) => reminderChange(reminder, sampleTrip({ late }), msAt(6));
  expect(after(1.99)).toEqual({ kind: 'keep' });
  expect(after(2)).toEqual({ kind: 'move', arrivesAt: at(32) });
  expect(after(-2)).toEqual({ kind: 'move', arrivesAt: at(28) });
});

test('small moves add up, so a reminder is never two minutes from its right time', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1, max: 1 }), { maxLength: 15 }), (steps) => {
      let [late, current] = [0, reminder];
      for (const step of steps) {
        late += step;
        current = { ...current, ...reminderChange(current, sampleTrip({ late }), msAt(6)) };
        expect(Math.abs(reminderDueMs(current) - msAt(25 + late))).toBeLessThan(120_000);
      }
    }),
    { seed: 4 },
  );
});

test('when live data drops out, a reminder keeps its last estimate', () => {
  const delayed = { ...reminder, arrivesAt: at(50) };
  expect(reminderChange(delayed, sampleTrip({ late: null }), msAt(6))).toEqual({ kind: 'keep' });
});

test('a cancelled train, or a stop that is skipped, gone or passed, withdraws a reminder', () => {
  const reason = (trip) => reminderChange(reminder, trip, msAt(6)).reason;
  expect(reason(sampleTrip({ status: 'Cancelled' }))).toBe('cancelled');
  expect(reason(sampleTrip({ changes: { D: { skipped: true } } }))).toBe('skipped');
  expect(reason(sampleTrip({ changes: { D: { stationId: 'X' } } }))).toBe('skipped');
  expect(reason(sampleTrip({ passed: 4 }))).toBe('passed');
  expect(reason(sampleTrip({ status: 'Cancelled', tripId: 'another' }))).toBeUndefined();
});

test('a reminder whose time has come is Fired, and is set again when the train then loses time', () => {
  expect(reminderChange(reminder, undefined, msAt(25))).toEqual({ kind: 'fired' });
  const after = (late, state = 'Fired') =>
    reminderChange({ ...reminder, state }, sampleTrip({ late }), msAt(26));
  expect(after(30)).toEqual({ kind: 'move', arrivesAt: at(60) });
  expect(after(30, 'Scheduled')).toEqual(after(30));
  expect(after(4)).toEqual({ kind: 'keep' });
  expect(after(30, 'Cancelled')).toEqual({ kind: 'keep' });
});

test('a withdrawn reminder is restored once its train runs again, unless it has arrived by then', () => {
  const stale = { ...reminder, state: 'Stale', reason: 'cancelled' };
  expect(reminderChange(stale, cancelledTrip(), msAt(6))).toEqual({ kind: 'keep' });
  expect(reminderChange(stale, sampleTrip({ late: 3 }), msAt(6))).toEqual({
    kind: 'restore',
    arrivesAt: at(33),
  });
  expect(reminderChange(stale, sampleTrip({ passed: 4 }), msAt(31))).toEqual({ kind: 'finish' });
});

test('the timetable alone never withdraws a late train’s reminder as passed', () => {
  const delayed = { ...reminder, arrivesAt: at(60) };
  expect(reminderChange(delayed, sampleTrip({ late: null, passed: 4 }), msAt(31))).toEqual({
    kind: 'keep',
  });
});

test('a reminder follows its station to a new id', () => {
  const regrouped = sampleStations({ 'old D': { id: 'D' } });
  expect(
    reminderChange(
      { ...reminder, stopStationId: 'old D' },
      sampleTrip({ late: 9 }),
      msAt(6),
      regrouped,
    ).kind,
  ).toBe('move');
});
