import fc from 'fast-check';
import { timetableOf } from '../gtfs-files';
import { daysAgo, RAILWAY, runsOf, SKIPPED, TODAY, UNSEEN } from './runs';

let timetable, upcoming, finished, adding, predictionsAfter;
beforeAll(async () => {
  ({ timetable, upcoming, finished, adding, predictionsAfter } = runsOf(
    await timetableOf(RAILWAY),
  ));
});

/** One past run for each letter, yesterday's first. */
const pastOf = (letters) =>
  [...letters].flatMap((letter, index) => {
    const days = index + 1;
    return {
      '.': () => finished(days),
      s: () => finished(days, { B: SKIPPED }),
      a: () => adding(finished(days), 'X', 2),
      '?': () => finished(days, { B: UNSEEN }),
      c: () => finished(days, { B: SKIPPED }, { cancelled: true }),
      n: () => finished(days, { A: UNSEEN, B: UNSEEN, C: UNSEEN, D: UNSEEN }),
      '-': () => [],
    }[letter]();
  });
const hintsAfter = (letters, today = upcoming()) =>
  predictionsAfter(pastOf(letters)).hintsFor(today);

test('Acceptance check 11: a stop skipped on 4 of the last 5 runs may be skipped', () => {
  const outcomes = ['Skipped', 'Skipped', 'Served', 'Skipped', 'Skipped'];
  expect(hintsAfter('ss.ss.')).toEqual([
    {
      tripId: upcoming().id,
      stationId: 'B',
      kind: 'MaySkip',
      seq: 2,
      evidenceCount: 4,
      confidence: 0.65,
      aroundAt: `${TODAY}T10:10:00-05:00`,
      reason: { basis: 'Runs', count: 4, total: 5 },
      trains: [],
      oppositeTrains: [],
      score: null,
      runs: outcomes.map((outcome, index) => ({ date: daysAgo(index + 1), outcome })),
    },
  ]);
});

test('there is a hint exactly when 3 of the last 5 runs that were seen and not cancelled show the change', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'.ssaa?cn-'), maxLength: 12, size: 'max' });
  const property = fc.property(letters, (past) => {
    const five = [...past.replace(/[c-]/g, '').slice(0, 5)];
    const expected = Object.entries({ MaySkip: 's', MayAdd: 'a' })
      .map(([kind, letter]) => [kind, five.filter((it) => it === letter).length])
      .filter(([, count]) => count >= 3);
    expect(hintsAfter(past).map((hint) => [hint.kind, hint.evidenceCount])).toEqual(expected);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('a hint is weak when the train’s latest run stopped, or was over a week ago', () => {
  const confidenceAfter = (letters) => hintsAfter(letters)[0].confidence;
  expect(['ssss.', '?sss.', '------sss'].map(confidenceAfter)).toEqual([0.65, 0.65, 0.65]);
  expect(['.ssss', '-------sss'].map(confidenceAfter)).toEqual([0.42, 0.42]);
});

test('today’s run is not one of the five', () => {
  const today = finished(0, { B: SKIPPED });
  expect(predictionsAfter(pastOf('ss'), [today]).hintsFor(upcoming())).toEqual([]);
});

test('the operator’s SKIPPED counts even if the feed went silent before the train got there', () => {
  const told = (days) => upcoming({ B: { skipped: true } }, { date: daysAgo(days) });
  expect(predictionsAfter([1, 2, 3].map(told)).hintsFor(upcoming())).toHaveLength(1);
});

test.each([
  ['the operator confirms the skip', { B: { skipped: true } }, {}],
  ['the train has served the stop', { B: { passed: true, outcome: 'served' } }, {}],
  ['the train is standing there', { B: { arrived: true } }, {}],
  ['the train is boarding there', { B: { announcement: 'Boarding' } }, {}],
  ['the run is cancelled', {}, { cancelled: true }],
  ['a new edition makes it a staff stop', { B: { pickUp: false, setDown: false } }, {}],
])('a skip hint goes when %s', (_why, changes, options) => {
  expect(hintsAfter('sssss', upcoming(changes, options))).toEqual([]);
});

test('a hint goes when a new edition adopts the change', () => {
  const today = upcoming();
  expect(hintsAfter('sssss', { ...today, stopTimes: today.stopTimes.toSpliced(1, 1) })).toEqual([]);
  expect(hintsAfter('aaaaa', adding(today, 'X', 2, { listed: true, passed: false }))).toEqual([]);
});

test('a run whose own timetable differed at the stop is no evidence', () => {
  const listedThen = [1, 2, 3].map((days) => adding(finished(days), 'X', 2, { listed: true }));
  expect(predictionsAfter(listedThen).hintsFor(upcoming())).toEqual([]);

  const unlistedThen = [1, 2, 3].map((days) =>
    finished(days, { B: { ...SKIPPED, listed: false } }),
  );
  expect(predictionsAfter(unlistedThen).hintsFor(upcoming())).toEqual([]);
});

test('a staff stop, and a stop that was announced but not seen served, are no additions', () => {
  const staff = [1, 2, 3].map((days) => adding(finished(days), 'Y', 2));
  const unseen = [1, 2, 3].map((days) => adding(finished(days), 'X', 2, UNSEEN));
  expect(predictionsAfter(staff).hintsFor(upcoming())).toEqual([]);
  expect(predictionsAfter(unseen).hintsFor(upcoming())).toEqual([]);
});

test('an addition has its place between official stops, and goes once today’s facts settle it', () => {
  expect(hintsAfter('a.a?a')).toMatchObject([{ stationId: 'X', kind: 'MayAdd', seq: 2 }]);
  expect(hintsAfter('a.a?a')[0].runs.map((run) => run.outcome)).toEqual([
    'Served',
    'Skipped',
    'Served',
    'Unknown',
    'Served',
  ]);
  expect(hintsAfter('aaa', upcoming({ B: { passed: true } }))).toHaveLength(1);
  expect(hintsAfter('aaa', upcoming({ C: { passed: true } }))).toEqual([]);
  expect(hintsAfter('aaa', adding(upcoming(), 'X', 2, { passed: false }))).toEqual([]);
});

test('an addition goes once the train must be past it, also beyond its last stop', () => {
  const at = (time) => Date.parse(`${TODAY}T${time}:00-05:00`);
  const countAt = (index, time) =>
    predictionsAfter([1, 2, 3].map((days) => adding(finished(days), 'X', index))).hintsFor(
      upcoming(),
      at(time),
    ).length;
  expect([countAt(2, '10:18'), countAt(2, '10:19')]).toEqual([1, 0]);
  expect([countAt(4, '10:48'), countAt(4, '10:49')]).toEqual([1, 0]);
});

test('a station does not list a weak addition', () => {
  const now = Date.parse(`${TODAY}T09:00:00-05:00`);
  expect(hintsAfter('.aaaa')).toMatchObject([{ kind: 'MayAdd', confidence: 0.42 }]);
  expect(predictionsAfter(pastOf('.aaaa')).mayAlsoStop('X', now, Infinity)).toEqual([]);
});

test('an addition before the first stop comes before every official one', () => {
  const past = [1, 2, 3].map((days) => adding(finished(days), 'W', 0));
  expect(predictionsAfter(past).hintsFor(upcoming())).toMatchObject([{ stationId: 'W', seq: 0 }]);
});

test('a station lists the trains that may also stop, moved by today’s delay', () => {
  const at = (time) => Date.parse(`${TODAY}T${time}:00-05:00`);
  const late = upcoming({ B: { liveDeparture: at('10:30') } });
  const listed = (live, from, until) =>
    predictionsAfter(pastOf('aaa'), live).mayAlsoStop('X', at(from), at(until));
  expect(listed([], '09:00', '10:30')).toMatchObject([{ runId: late.id, around: at('10:18') }]);
  expect(listed([], '10:19', '11:49')).toEqual([]);
  expect(listed([late], '10:19', '11:49')).toMatchObject([{ around: at('10:38') }]);
  expect(timetable.runsOn(TODAY)[0].stopTimes).toHaveLength(4);
});
