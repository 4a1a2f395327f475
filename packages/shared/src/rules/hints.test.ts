import { findAlternativeDeparture, isAtRisk, isStrongHint } from './hints';

const at = (time) => `2027-01-06T${time}:00-05:00`;
const train = (leaves, arrives, more = {}) => ({
  tripId: leaves,
  lineId: 'lake',
  destination: 'Dogwood',
  status: 'OnTime',
  scheduledAt: at(leaves),
  estimatedAt: null,
  arrivesAt: arrives && at(arrives),
  skipped: false,
  hints: [],
  ...more,
});
const MAY_SKIP = { hints: [{ stationId: 'birch', kind: 'MaySkip' }] };
const AT_RISK_CASES = [
  { status: 'Cancelled' },
  { skipped: true },
  { arrivalSkipped: true },
  MAY_SKIP,
];

test('a hint is strong from a confidence of 0.5', () => {
  expect([0.49, 0.5].map((confidence) => isStrongHint({ confidence }))).toEqual([false, true]);
});

test.each(AT_RISK_CASES)('a train with %j is in doubt, and is never the alternative', (doubt) => {
  const trains = [
    train('07:50', '08:20'),
    train('08:00', '08:30', doubt),
    train('08:10', '08:40', doubt),
    train('08:20', '08:55'),
  ];
  expect(trains.map(isAtRisk)).toEqual([false, true, true, false]);
  expect(findAlternativeDeparture(trains[1], trains)).toEqual({
    departure: trains[3],
    extraMinutes: 25,
  });
  expect(findAlternativeDeparture(trains[1], trains.slice(0, 3))).toBeUndefined();
});

test('an earlier train that runs late can be the next one, and a faster one costs nothing', () => {
  const late = train('07:50', '08:25', { estimatedAt: at('08:05') });
  const found = findAlternativeDeparture(train('08:00', '08:30', MAY_SKIP), [
    train('08:10', '08:40'),
    late,
  ]);
  expect(found).toEqual({ departure: late, extraMinutes: 0 });
});

test('with no To, the alternative goes to the same place, and costs the wait', () => {
  const trains = [train('08:05', undefined, { destination: 'Alder' }), train('08:20')];
  const found = findAlternativeDeparture(train('08:00', undefined, MAY_SKIP), trains);
  expect(found).toEqual({ departure: trains[1], extraMinutes: 20 });
});
