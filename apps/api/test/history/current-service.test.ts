import fc from 'fast-check';
import { Log } from '../../src/common/log';
import { SnapshotPredictions } from '../../src/domain/history/snapshot-predictions';
import { emptySnapshot } from '../../src/domain/runs/build-snapshot';
import { HistoryRecorder } from '../../src/modules/history/recorder';
import { timetableOf } from '../gtfs-files';
import { daysAgo, runsOf, SKIPPED, TODAY, UNSEEN } from './runs';

/** Each hour `N` runs from A to D, `S` runs back, `E` runs through B, and `O` is on another line. */
const trips = (withDirections) =>
  [5, 6, 7, 8, 9, 10, 14].flatMap((hour) =>
    [
      ['N', 'ABCD', 0, 'R'],
      ['S', 'DCBA', 1, 'R'],
      ['E', 'AXD', 0, 'R'],
      ['O', 'ABC', 0, 'OTHER'],
    ].map(([series, stations, direction, route_id]) => ({
      trip_id: series + hour,
      trip_short_name: series + hour,
      route_id,
      direction_id: withDirections ? direction : '',
      stopTimes: [...stations].map((station, at) => `${station} ${hour}:${at}0`),
    })),
  );

describe.each([
  ['with', true],
  ['without', false],
])('%s direction ids', (_name, withDirections) => {
  let timetable, upcoming, finished, adding, predictionsAfter;
  beforeAll(async () => {
    ({ timetable, upcoming, finished, adding, predictionsAfter } = runsOf(
      await timetableOf({ trips: trips(withDirections) }),
    ));
  });

  /** One of today's trains for each letter, the 09:00 first and then earlier ones. */
  const earlier = (series, letters) =>
    [...letters].map((letter, at) => {
      const number = series + (9 - at);
      return {
        '.': () => finished(0, {}, { number }),
        s: () => finished(0, { B: SKIPPED }, { number }),
        a: () => adding(finished(0, {}, { number }), 'X', 2),
        '?': () => finished(0, { B: UNSEEN }, { number }),
        c: () => finished(0, { B: SKIPPED }, { number, cancelled: true }),
        '!': () =>
          finished(0, { B: { skipped: true, passed: false, outcome: 'unknown' } }, { number }),
      }[letter]();
    });
  const hintsAfter = (runs, number = 'N10') =>
    predictionsAfter(runs).hintsFor(upcoming({}, { number }));

  test('on a first day, four trains that skip a station raise a strong hint on the next', () => {
    expect(hintsAfter([...earlier('N', 'ssss'), ...earlier('E', '....')])).toEqual([
      expect.objectContaining({
        stationId: 'B',
        kind: 'MaySkip',
        confidence: 0.51,
        evidenceCount: 0,
        runs: [],
        reason: { basis: 'Trains', count: 4, total: 4 },
        trains: [9, 8, 7, 6].map((hour) => ({
          tripNumber: `N${hour}`,
          scheduledAt: `${TODAY}T0${hour}:10:00-05:00`,
          outcome: 'Skipped',
        })),
      }),
    ]);
  });

  test('today raises a hint exactly when the last two trains with a reported outcome skipped', () => {
    const letters = fc.string({ unit: fc.constantFrom(...'.sss?c!'), maxLength: 4, size: 'max' });
    const property = fc.property(letters, (today) => {
      const inARow = /^s*/.exec(today.replace(/[?c!]/g, ''))[0].length;
      const counts = hintsAfter(earlier('N', today)).map(({ reason }) => reason.count);
      expect(counts).toEqual(inARow >= 2 ? [inARow] : []);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });

  test('another line, the other direction and trains of hours ago raise no hint', () => {
    expect(hintsAfter([...earlier('O', 'ssss'), ...earlier('S', 'ssss')])).toEqual([]);
    expect(hintsAfter(earlier('N', 'ssss'), 'N14')).toEqual([]);
  });

  test('skips in the other direction make a hint stronger', () => {
    const [hint] = hintsAfter([...earlier('N', 'ssss'), ...earlier('S', 'ss')]);
    expect(hint).toMatchObject({
      confidence: 0.72,
      oppositeTrains: [{ tripNumber: 'S9' }, { tripNumber: 'S8' }],
    });
  });

  const ownSkips = (days) => days.map((day) => finished(day, { B: SKIPPED }, { number: 'N10' }));

  test('the 3-of-5 rule still raises its hint when today’s trains stop, but a weak one', () => {
    expect(hintsAfter([...ownSkips([1, 2, 3]), ...earlier('N', '....')])).toMatchObject([
      { evidenceCount: 3, confidence: 0.23, reason: { basis: 'Runs' } },
    ]);
  });

  test('one train today and the train’s own latest run raise a hint together, and neither alone', () => {
    expect([hintsAfter(ownSkips([1, 2])), hintsAfter(earlier('N', 's.'))]).toEqual([[], []]);
    expect(hintsAfter([...ownSkips([1]), ...earlier('N', 's.')])).toMatchObject([
      { evidenceCount: 1, reason: { basis: 'Trains', count: 1 } },
    ]);
  });

  test('trains that make an extra stop raise a hint until one runs through again', () => {
    expect(hintsAfter([...earlier('N', 'aaaa'), ...earlier('E', '....')])).toMatchObject([
      {
        stationId: 'X',
        kind: 'MayAdd',
        seq: 2,
        confidence: 0.95,
        aroundAt: `${TODAY}T10:18:00-05:00`,
      },
    ]);
    expect(hintsAfter(earlier('N', '.aaa'))).toEqual([]);
    expect(hintsAfter(earlier('N', 'aaaa'), 'S10')).toEqual([]);
  });

  /** Records 30 days on which four trains skip B, and gives today's hint on the train after them. */
  function learnFrom(outcome, announced = {}) {
    const recorder = new HistoryRecorder('test', new Log());
    const observe = (days, time, runs) => {
      const feedAt = Date.parse(`${daysAgo(days)}T${time}:00-05:00`);
      const liveRuns = new Map(runs.map((run) => [run.id, run]));
      recorder.observe({ ...emptySnapshot(timetable), feedAt, liveRuns });
    };
    for (let days = 30; days >= 0; days -= 1) {
      const skipping = [6, 7, 8, 9].map((hour) =>
        finished(days, { B: SKIPPED }, { number: `N${hour}` }),
      );
      observe(days, '09:35', [
        ...skipping,
        upcoming(announced, { number: 'N10', date: daysAgo(days) }),
      ]);
      if (days > 0)
        observe(days, '11:00', [
          finished(days, { A: { track: '3' }, ...outcome }, { number: 'N10' }),
        ]);
    }
    const predictions = new SnapshotPredictions(emptySnapshot(timetable), recorder.index);
    const [hint] = predictions.hintsFor(upcoming({}, { number: 'N10' }));
    return { hint, scorecard: recorder.index.scorecard.toReply() };
  }

  test('confidence follows how such hints came out here', () => {
    expect(learnFrom({ B: SKIPPED }).hint).toMatchObject({
      confidence: 0.95,
      score: { right: 27, total: 27 },
    });
    expect(learnFrom({}).hint).toMatchObject({ confidence: 0.32, score: { right: 0, total: 30 } });
  });

  test('a skip that was already announced, or never reported, scores nothing', () => {
    const announced = learnFrom({ B: SKIPPED }, { B: { skipped: true } });
    expect(announced.hint).toMatchObject({ confidence: 0.88, score: null });
    expect(learnFrom({ B: UNSEEN }).hint).toMatchObject({ confidence: 0.51, score: null });
  });

  test('predicted tracks are scored too', () => {
    expect(learnFrom({}).scorecard.tracks).toEqual({ right: 20, total: 20 });
  });
});
