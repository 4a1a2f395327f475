import fc from 'fast-check';
import { busiestDayTotal, daySetRange, daySetOf, daySetHas } from './day-set';
import { subtractDaySets, intersectDaySets, shiftDays } from './day-set';

const DAYS = Array.from({ length: 70 }, (_, at) => 20_000 + at);
const anyDay = fc.integer({ min: 20_005, max: 20_060 });
const anyCalendar = fc.record({
  weekdays: fc.nat(127),
  from: anyDay,
  to: anyDay,
  exceptions: fc.array(fc.tuple(anyDay, fc.boolean())).map((pairs) => new Map(pairs)),
});

const runsOn = ({ weekdays, from, to, exceptions }, day) =>
  exceptions.get(day) ??
  (from <= day && day <= to && !!(weekdays & (1 << new Date(day * 86_400_000).getUTCDay())));

test('Sets of days agree with going through the calendar day by day', () => {
  fc.assert(
    fc.property(anyCalendar, anyCalendar, fc.integer({ min: -3, max: 3 }), (a, b, shift) => {
      const [x, y] = [a, b].map(daySetOf);
      const listed = (days) => DAYS.filter((day) => daySetHas(days, day));
      const inA = DAYS.filter((day) => runsOn(a, day));
      expect(listed(x)).toEqual(inA);
      expect(listed(intersectDaySets(x, y))).toEqual(inA.filter((day) => runsOn(b, day)));
      expect(listed(subtractDaySets(x, y))).toEqual(inA.filter((day) => !runsOn(b, day)));
      expect(listed(shiftDays(x, shift))).toEqual(inA.map((day) => day + shift));
      expect(daySetRange(x)).toEqual([Math.min(...inA), Math.max(...inA)]);
      expect(busiestDayTotal([x, y], [2, 3])).toBe(
        Math.max(...DAYS.map((day) => 2 * runsOn(a, day) + 3 * runsOn(b, day))),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
