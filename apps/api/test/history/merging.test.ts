import fc from 'fast-check';
import { HistoryIndex, RUNS_IN_MEMORY } from '../../src/domain/history/history-index';
import { mergeRecords, outcomeOf, toRunRecord } from '../../src/domain/history/run-record';
import { timetableOf } from '../gtfs-files';
import { daysAgo, RAILWAY, runsOf, SKIPPED, UNSEEN } from './runs';

let timetable, upcoming, finished, adding;
beforeAll(async () => {
  ({ timetable, upcoming, finished, adding } = runsOf(await timetableOf(RAILWAY)));
});

const record = (run, seenAt) => toRunRecord(run, seenAt, timetable);
const outcomes = ({ stops }) => stops.map((stop) => `${stop.stationId} ${outcomeOf(stop)}`);

test('partial views of a run add up to the whole, in any order and with any repeats', () => {
  const whole = record(adding(finished(0, { A: { track: '4' }, B: SKIPPED }), 'X', 2), 0);
  const blank = { outcome: 'unknown', toldSkip: null, arrived: null, left: null, track: null };
  const viewOf = (known, seenAt) => ({
    ...whole,
    seenAt,
    stops: whole.stops.flatMap((stop, at) => {
      if (known.includes(at)) return stop;
      return stop.listed ? { ...stop, ...blank } : [];
    }),
  });
  const view = fc.tuple(fc.subarray([0, 1, 2, 3, 4]), fc.nat(5));
  const property = fc.property(fc.array(view, { minLength: 1 }), (views) => {
    const merged = views.map(([known, at]) => viewOf(known, at)).reduce(mergeRecords);
    const everSeen = views.flatMap(([known]) => known);
    expect(merged).toEqual(viewOf(everSeen, Math.max(...views.map(([, at]) => at))));
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('the later view decides a track, a cancellation and a skip that was taken back', () => {
  const earlier = record(upcoming({ A: { track: '5' }, B: { skipped: true } }), 1);
  const cancelled = record(upcoming({}, { cancelled: true }), 2);
  const later = record(upcoming({ A: { track: '7' } }), 3);
  for (const views of [
    [earlier, cancelled, later],
    [later, cancelled, earlier],
  ]) {
    const merged = views.reduce(mergeRecords);
    expect([merged.cancelled, merged.stops[0].track, outcomes(merged)[1]]).toEqual([
      false,
      '7',
      'B unknown',
    ]);
  }
});

test('each visit of a loop keeps its own outcome', () => {
  const loop = (changes) => finished(0, { ...changes, C: { stationId: 'A', ...changes.C } });
  const merged = mergeRecords(
    record(loop({ C: UNSEEN }), 1),
    record(loop({ A: UNSEEN, C: SKIPPED }), 2),
  );
  expect(outcomes(merged)).toEqual(['A served', 'B served', 'A skipped', 'D served']);
});

test('a poll that tells nothing new changes no record', () => {
  const history = new HistoryIndex();
  expect(history.observe([finished(0)], 1, timetable)).toHaveLength(1);
  expect(history.observe([finished(0)], 2, timetable)).toEqual([]);
});

test('a train number that no database could hold costs only its own run', () => {
  const runs = [{ ...finished(0), number: '1\u0000' }, finished(1)];
  expect(new HistoryIndex().observe(runs, 1, timetable)).toMatchObject([
    { serviceDate: daysAgo(1) },
  ]);
});

test('memory holds only each train’s latest runs, and lets old trains go', () => {
  const history = new HistoryIndex();
  const runs = Array.from({ length: 60 }, (_, at) => finished((at * 7) % 60));
  history.observe(runs, 1, timetable);
  const dates = history.recordsByTrain()[0].map(({ serviceDate }) => serviceDate);
  expect(dates).toEqual(Array.from({ length: RUNS_IN_MEMORY }, (_, days) => daysAgo(days)));
  history.forgetBefore(daysAgo(-1));
  expect(history.recordsByTrain()).toEqual([]);
});
