import fc from 'fast-check';
import { HistoryIndex } from '../../src/domain/history/history-index';
import {
  emptyPackedRuns,
  RUNS_PER_TRAIN,
  unpackRuns,
  upsertPackedRun,
} from '../../src/domain/history/packed-runs';
import {
  mergeRunRecords,
  recordedStopOutcome,
  toRunRecord,
} from '../../src/domain/history/run-record';
import { timetableOf } from '../gtfs-files';
import { daysAgo, RAILWAY, runsOf, SKIPPED, UNSEEN } from './runs';

let timetable, upcoming, finished, adding;
beforeAll(async () => {
  ({ timetable, upcoming, finished, adding } = runsOf(await timetableOf(RAILWAY)));
});

const record = (run, seenAt) => toRunRecord(run, seenAt, timetable);
const outcomes = ({ stops }) =>
  stops.map((stop) => `${stop.stationId} ${recordedStopOutcome(stop)}`);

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
    const merged = views.map(([known, at]) => viewOf(known, at)).reduce(mergeRunRecords);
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
    const merged = views.reduce(mergeRunRecords);
    expect([merged.cancelled, merged.stops[0].track, outcomes(merged)[1]]).toEqual([
      false,
      '7',
      'B unknown',
    ]);
  }
});

test('each visit of a loop keeps its own outcome', () => {
  const loop = (changes) => finished(0, { ...changes, C: { stationId: 'A', ...changes.C } });
  const merged = mergeRunRecords(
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
  const retainedRuns = history.historyBefore(upcoming({}, { date: daysAgo(-1) })).runs();
  expect([...retainedRuns].map(({ serviceDate }) => serviceDate)).toEqual(
    Array.from({ length: RUNS_PER_TRAIN }, (_, days) => daysAgo(days)),
  );
  history.compactBefore(daysAgo(-180));
  expect([...history.trains]).toHaveLength(1);
  history.compactBefore(daysAgo(-181));
  expect([...history.trains]).toEqual([]);
});

test('packed runs come back as they went in: the last version of each of the latest dates', () => {
  const track = fc.option(fc.constantFrom('1', '2', '10b'));
  const minutes = fc.integer({ min: -3000, max: 3000 });
  const stop = fc.record({
    stationId: fc.constantFrom(...'ABC'),
    listed: fc.boolean(),
    outcome: fc.constantFrom('served', 'skipped', 'unknown'),
    track,
    plannedTrack: track,
    scheduledMin: minutes,
    arrivedMin: fc.option(minutes),
    leftMin: fc.option(minutes),
  });
  const run = fc
    .tuple(fc.nat(70).map(daysAgo), fc.boolean(), fc.array(stop, { maxLength: 3 }))
    .map(([serviceDate, cancelled, stops]) => ({
      serviceDate,
      cancelled,
      stops: stops.map((one) => ({ ...one, serviceDate })),
    }));
  const property = fc.property(fc.array(run, { maxLength: 120, size: 'max' }), (runs) => {
    const expected = [...new Map(runs.map((it) => [it.serviceDate, it])).values()]
      .sort((a, b) => b.serviceDate.localeCompare(a.serviceDate))
      .slice(0, RUNS_PER_TRAIN);
    expect([...unpackRuns(runs.reduce(upsertPackedRun, emptyPackedRuns()))]).toEqual(expected);
  });
  fc.assert(property, { seed: 3, numRuns: 60 });
});
