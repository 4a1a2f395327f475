import fc from 'fast-check';
import { isoWithOffsetOf, formatClockTime, calendarDaysUntil } from './wall-clock';

test('a time reads as the station clock shows it', () => {
  expect(formatClockTime('2027-01-06T08:00:00+01:00')).toBe('08:00');
});

test('the day turns at midnight in the operator’s zone', () => {
  const now = Date.parse('2027-01-06T23:50:00-05:00');
  expect(calendarDaysUntil('2027-01-06T23:59:00-05:00', now)).toBe(0);
  expect(calendarDaysUntil('2027-01-07T00:10:00-05:00', now)).toBe(1);
});

test('writing a moment at another offset keeps the moment', () => {
  const offsets = fc.constantFrom('Z', '-05:00', '+05:45', '-03:30');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), offsets, (seconds, offset) => {
      const written = isoWithOffsetOf(`2027-01-06T08:00:00${offset}`, seconds * 1000);
      expect([Date.parse(written), written.endsWith(offset)]).toEqual([seconds * 1000, true]);
    }),
    { seed: 1 },
  );
});
