import fc from 'fast-check';
import {
  recentStationPairs,
  reverseStationPair,
  shouldReverse,
  usualDirection,
  withStationPairView,
} from '@/features/departures/model/stationPairs';

const TO_WORK = { fromId: 'home', toId: 'work' };
const TO_HOME = reverseStationPair(TO_WORK);
const on = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const viewsOf = (...looks) =>
  looks.reduce((views, [trip, atMs]) => withStationPairView(views, { ...trip, atMs }), []);

test('a commuter gets each direction at its own time of day, however their times vary', () => {
  const minutes = fc.integer({ min: -60, max: 60 });
  fc.assert(
    fc.property(
      fc.array(minutes, { minLength: 1, maxLength: 90, size: 'max' }),
      minutes,
      fc.nat(23),
      (days, today, hour) => {
        const views = viewsOf(
          ...days.flatMap((minute, day) => [
            [TO_WORK, on(day, hour, minute)],
            [TO_HOME, on(day, hour + 9, minute)],
          ]),
        );
        expect(views.length).toBeLessThanOrEqual(120);
        expect(usualDirection(TO_HOME, views, on(100, hour, today))).toEqual(TO_WORK);
        expect(usualDirection(TO_WORK, views, on(100, hour + 9, today))).toEqual(TO_HOME);
      },
    ),
    { seed: 13, numRuns: 50 },
  );
});

test('a direction that the rider has just chosen or looked at is left alone', () => {
  const habit = [
    [TO_WORK, on(1, 8)],
    [TO_WORK, on(2, 8)],
  ];
  expect(shouldReverse(TO_HOME, viewsOf(...habit, [TO_HOME, on(2, 17)]), on(3, 8))).toBe(true);
  expect(shouldReverse(TO_HOME, viewsOf(...habit, [TO_HOME, on(3, 7, 30)]), on(3, 8))).toBe(false);
  expect(shouldReverse(TO_HOME, viewsOf(...habit), on(3, 8))).toBe(false);
});

test('a direction that the rider swaps away from is not learned', () => {
  const views = viewsOf([TO_WORK, on(1, 17)], [TO_HOME, on(1, 17, 1)]);
  expect(usualDirection(TO_WORK, views, on(2, 17))).toEqual(TO_HOME);
});

test('recent trips list both directions once, newest first, apart from those shown already', () => {
  const [beach, airport] = ['beach', 'airport'].map((toId) => ({ fromId: 'home', toId }));
  expect(
    recentStationPairs([beach, TO_HOME, airport, TO_WORK], [reverseStationPair(airport)]),
  ).toEqual([beach, TO_HOME]);
});
