import fc from 'fast-check';
import { announcedChangeProblems, legStatusChanges } from '@/features/myTrain/model/changes';
import {
  advanceLeg,
  canHaveBoarded,
  defaultLeg,
  legStops,
  tripLeg,
} from '@/features/myTrain/model/leg';
import { myTrainSummary } from '@/features/myTrain/model/summary';
import { statusSummary } from '@/features/trip/model/statusSummary';
import { tripDetailOf } from '@/features/trip/model/tripDetail';
import { at, LIVE, msAt } from '../departures/samples';
import { cancelledTrip, lateIntoWait, sampleStations, sampleTrip, SKIPPED } from './helpers';

/** From B at 08:10 to D at 08:30. */
const leg = tripLeg(sampleTrip(), sampleTrip().stops[1], sampleTrip().stops[3]);
const stateAt = (trip, minute, saved = leg) => advanceLeg(saved, trip, msAt(minute)).state;

/** What is announced after each reply in turn. */
function announcementsOf(trips) {
  let { announced } = leg;
  return trips.map((trip) => {
    const changes = legStatusChanges(announced, trip, legStops(leg, trip));
    announced = { ...announced, ...changes };
    return changes;
  });
}

test('a leg arrives when the train is reported at its stop, and never by the clock', () => {
  expect(stateAt(sampleTrip({ late: 20 }), 45)).toBe('running');
  expect(stateAt(sampleTrip({ passed: 4 }), 31)).toBe('arrived');
  const implied = sampleTrip({ passed: 4, late: null });
  expect([stateAt(implied, 31), stateAt(implied, 61)]).toEqual(['running', 'expired']);
  expect([stateAt('notFound', 29), stateAt('notFound', 3000)]).toEqual(['running', 'expired']);
  expect([stateAt('unreachable', 149), stateAt('unreachable', 151)]).toEqual([
    'running',
    'expired',
  ]);
});

test('a late leg keeps its estimate when only the timetable is left', () => {
  const late = advanceLeg(leg, sampleTrip({ late: 40 }), msAt(5)).leg;
  expect(advanceLeg(late, sampleTrip({ passed: 5, late: null }), msAt(65))).toMatchObject({
    state: 'running',
    leg: { arrivesAt: at(70) },
  });
});

test('a cancelled leg is kept, and one that was cancelled beyond the rider’s stop has arrived', () => {
  expect(stateAt(cancelledTrip(), 9)).toBe('running');
  expect(stateAt(cancelledTrip({ passed: 4 }), 300)).toBe('arrived');
});

test('nobody has boarded tomorrow’s train, but a late one can be boarded at its timetable time', () => {
  expect(canHaveBoarded(sampleTrip().stops[1], msAt(-1440))).toBe(false);
  expect(canHaveBoarded(sampleTrip({ late: 60 }).stops[1], msAt(5))).toBe(true);
});

test('with no stations given, a pin runs from the next stop to the last', () => {
  expect(defaultLeg(sampleTrip(), {})).toMatchObject({ fromStationId: 'B', toStationId: 'E' });
  expect(defaultLeg(sampleTrip({ passed: 4 }), {})).toMatchObject({
    fromStationId: 'D',
    toStationId: 'E',
  });
  expect(defaultLeg(sampleTrip({ passed: 5 }), {})).toBeUndefined();
});

test('a delay is announced at 5 minutes, and again at each change of 5', () => {
  const trips = [4, 5, 4, 9, 10, null, 2].map((late) => sampleTrip({ late }));
  expect(announcementsOf(trips)).toEqual([
    {},
    { delayMin: 5 },
    {},
    {},
    { delayMin: 10 },
    {},
    { delayMin: 2 },
  ]);
});

test('a posted track is announced, and a predicted one is not', () => {
  const trips = [{ track: '3', trackPredicted: true }, { track: '3' }, {}, { track: '5' }].map(
    (B) => sampleTrip({ changes: { B } }),
  );
  expect(announcementsOf(trips)).toEqual([{}, { track: '3' }, {}, { track: '5' }]);
});

test('a cancellation, its end and a skip of the rider’s own stops are announced', () => {
  const skipping = (id) => sampleTrip({ changes: { [id]: SKIPPED } });
  expect(
    announcementsOf([
      skipping('C'),
      cancelledTrip(),
      sampleTrip(),
      skipping('B'),
      skipping('D'),
    ]).map(({ disruption }) => disruption),
  ).toEqual([undefined, 'cancelled', null, 'skipsFrom', 'skipsTo']);
});

test('whatever came before, the same reply is never announced twice', () => {
  const stop = fc.constantFrom({}, SKIPPED, { track: '1' }, { track: '2' });
  const trip = fc
    .tuple(
      fc.constantFrom(sampleTrip, cancelledTrip),
      fc.record({
        late: fc.option(fc.nat(20)),
        passed: fc.nat(3),
        changes: fc.record({ B: stop, D: stop }),
      }),
    )
    .map(([make, options]) => make(options));
  fc.assert(
    fc.property(fc.array(trip, { minLength: 1 }), (trips) => {
      expect(announcementsOf([...trips, trips.at(-1)]).at(-1)).toEqual({});
    }),
    { seed: 13 },
  );
});

test('a change that wavers around tight is announced once, until it has been safe again', () => {
  const check = (spareMin) => ({
    connection: { changes: [{ spareMin, plannedSpareMin: 4 }] },
    problem: spareMin < 0 ? { kind: 'TightChange', stationId: 'D' } : null,
  });
  const known = announcedChangeProblems([], check(-1));
  expect(known).toHaveLength(1);
  expect([0, -2, 3].map((spareMin) => announcedChangeProblems(known, check(spareMin)))).toEqual([
    known,
    known,
    [],
  ]);
});

test('the card gives the departure, then the next stop, and says when it has only old news', () => {
  const card = (reply, staleness = LIVE) =>
    myTrainSummary({
      leg,
      lastLeg: leg,
      reply,
      stationIndex: sampleStations(),
      freshness: { ...staleness, nowMs: msAt(5) },
    });
  expect(card(sampleTrip())).toMatchObject({
    headline: 'Leaves Birch 08:10',
    countdown: { text: '5 min' },
    lines: ['Arrives Damson 08:30'],
  });
  expect(card(sampleTrip({ passed: 2 })).headline).toBe('Next stop: Cedar · 08:20');
  expect(
    card(sampleTrip({ passed: 2 }), { outdated: true, feed: 'Delayed', updatedAt: at(11) })
      .headline,
  ).toMatch(/^Next stop, as last known/);
  expect(card(cancelledTrip())).toMatchObject({
    headline: 'Your train to Damson is cancelled',
    lines: [],
  });
  expect(card(undefined).lines).toContain('Arrives Damson 08:30, as last known');
});

test('a late arrival is announced and shown as late, though the train leaves there on time', () => {
  const reply = lateIntoWait();
  const pinned = tripLeg(sampleTrip(), ...sampleTrip().stops);
  expect(legStatusChanges(pinned.announced, reply, legStops(pinned, reply))).toEqual({
    delayMin: 8,
  });
  const { labels } = myTrainSummary({
    leg: pinned,
    lastLeg: pinned,
    reply,
    stationIndex: sampleStations(),
    freshness: { ...LIVE, nowMs: msAt(5) },
  });
  expect(labels.map(({ text }) => text)).toEqual(['Late 8 min']);
});

const cardOf = (reply, freshness, check) =>
  myTrainSummary({
    leg,
    lastLeg: leg,
    reply,
    check,
    stationIndex: sampleStations(),
    freshness: { ...LIVE, nowMs: msAt(5), ...freshness },
  });

test('the card warns of leaving early, and of strong hints at the rider’s own stops', () => {
  const hints = [
    { kind: 'MaySkip', stationId: 'B', seq: 2, confidence: 0.2 },
    { kind: 'MaySkip', stationId: 'C', seq: 3, confidence: 0.9 },
    { kind: 'MaySkip', stationId: 'D', seq: 4, confidence: 0.9 },
  ];
  const changes = { B: { mayLeaveEarly: true }, D: { mayLeaveEarly: true, flagStop: true } };
  const warnings = (passed) =>
    cardOf(sampleTrip({ passed, hints, changes })).warnings.map(({ text }) => text);
  expect(warnings(1)).toEqual(['May leave early', 'May skip Damson – Unconfirmed']);
  expect(warnings(2)).toEqual(['Flag stop', 'May skip Damson – Unconfirmed']);
});

test('offline, a departure whose time has passed is not said to be still to come', () => {
  const offline = { outdated: true, feed: 'Timetable', updatedAt: at(5), nowMs: msAt(20) };
  expect(cardOf(sampleTrip(), offline).headline).toBe('Expected to have left Birch 08:10');
});

test('a train is missed once it has left beyond a break, but not after a tight change', () => {
  const connection = { legs: [{ tripId: 'earlier' }, { tripId: 'run' }], changes: [] };
  const headline = (passed, kind, legIndex) =>
    cardOf(sampleTrip({ passed }), {}, { connection, problem: { kind, legIndex } }).headline;
  expect(headline(2, 'Cancelled', 0)).toBe('You have probably missed the 08:10 from Birch');
  expect(headline(1, 'Cancelled', 0)).toBe('Leaves Birch 08:10');
  expect(headline(2, 'TightChange', 1)).toBe('Next stop: Cedar · 08:20');
});

test.each([
  ['the feed is down', { outdated: false, feed: 'Timetable', updatedAt: at(1) }],
  ['a live feed has dropped the train', LIVE],
])('when %s, the card and the detail agree that a last estimate has gone by', (_, staleness) => {
  const lastKnown = { basis: 'LastKnown', lastKnownAt: at(1) };
  const reply = sampleTrip({ late: 10, changes: { B: lastKnown, C: lastKnown, D: lastKnown } });
  const freshness = { ...staleness, nowMs: msAt(25) };
  expect(cardOf(reply, freshness)).toMatchObject({
    headline: 'Expected to have left Birch 08:20',
    countdown: null,
  });
  const detail = tripDetailOf(reply, { stationId: 'B', toId: 'D' }, staleness);
  const { countsDown, labels } = statusSummary(detail, sampleStations(), freshness);
  expect(countsDown).toBe(false);
  expect(labels.map(({ text }) => text)).toEqual([
    'Late 10 min',
    'Last known 08:01',
    'Expected to have left',
  ]);
  expect(cardOf(reply, { ...staleness, nowMs: msAt(45) }).headline).toBe('Due at Damson by now');
});

test('a train that a live feed still reports is to come, although its time has passed', () => {
  expect(cardOf(sampleTrip(), { nowMs: msAt(11) })).toMatchObject({
    headline: 'Leaves Birch 08:10',
    countdown: { text: 'Now' },
  });
});
