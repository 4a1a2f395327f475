import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import fc from 'fast-check';
import { isoInZone, localDate, wallClockToInstant, serviceDayOrigin, shiftDate } from './time-zone';

const NEW_YORK = 'America/New_York';
const zones = fc.constantFrom(
  NEW_YORK,
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'UTC',
  'America/St_Johns',
);
const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01') });

test('Any moment is written as the zone’s clocks show it, and reads back to the second', () => {
  fc.assert(
    fc.property(instants, zones, (ms, zone) => {
      const written = isoInZone(ms, zone);
      expect(written).toBe(format(new TZDate(ms, zone), "yyyy-MM-dd'T'HH:mm:ssxxx"));
      expect(Date.parse(written)).toBe(ms - (ms % 1000));
      expect(localDate(ms, zone)).toBe(written.slice(0, 10));
      expect(wallClockToInstant(Date.parse(`${written.slice(0, 19)}Z`), zone, ms)).toBe(
        Date.parse(written),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2026-03-07', 26.5, '2026-03-08T03:30:00-04:00'],
  ['2026-03-08', 0.5, '2026-03-07T23:30:00-05:00'],
  ['2026-03-08', 8, '2026-03-08T08:00:00-04:00'],
  ['2026-10-31', 25.5, '2026-11-01T01:30:00-04:00'],
  ['2026-10-31', 26.5, '2026-11-01T01:30:00-05:00'],
  ['2026-11-01', 0.5, '2026-11-01T01:30:00-04:00'],
  ['2026-11-01', 8, '2026-11-01T08:00:00-05:00'],
])('On %s, hour %d of the service day is %s', (date, hours, expected) => {
  expect(isoInZone(serviceDayOrigin(date, NEW_YORK) + hours * 3_600_000, NEW_YORK)).toBe(expected);
});

test('A local time in the repeated autumn hour is the one nearer to a known moment', () => {
  const read = (near) =>
    isoInZone(
      wallClockToInstant(Date.parse('2026-11-01T01:30Z'), NEW_YORK, Date.parse(near)),
      NEW_YORK,
    );
  expect(read('2026-11-01T01:20-04:00')).toBe('2026-11-01T01:30:00-04:00');
  expect(read('2026-11-01T01:20-05:00')).toBe('2026-11-01T01:30:00-05:00');
});

test('Dates shift across months and leap days', () => {
  expect([shiftDate('2028-02-28', 1), shiftDate('2027-01-01', -1)]).toEqual([
    '2028-02-29',
    '2026-12-31',
  ]);
});
