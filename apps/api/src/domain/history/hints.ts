import type { HintKind, StopChangeHint } from '@rail/shared/calls/history';
import { isForRiders, leavesAt } from '../runs/progress';
import type { Call, Run } from '../runs/run';
import { atStation, outcomeOf, type RecordedStop, type RunRecord } from './run-record';

const RUNS_COUNTED = 5;
const RUNS_NEEDED = 3;

type Verdict = StopChangeHint['runs'][number]['outcome'];

/** A way in which a train has lately differed from its timetable at one station. */
export interface StopPattern {
  stationId: string;
  kind: HintKind;
  runs: StopChangeHint['runs'];
  /** The runs that show it, newest first. */
  evidence: RunRecord[];
}

/** A hint, and about when its run reaches the station. */
export interface TimedHint {
  hint: StopChangeHint;
  around: number;
}

const SHOWN_BY = { MaySkip: 'Skipped', MayAdd: 'Served' } as const;

/** A run whose own timetable differed from today's at the station says nothing of today. */
function verdictOn(record: RunRecord, stationId: string, kind: HintKind): Verdict {
  const visits = record.stops.filter(atStation(stationId));
  if (kind === 'MayAdd' && visits.length === 0) {
    // Only a run that was watched throughout is known not to have called.
    return record.stops.every((stop) => outcomeOf(stop) !== 'unknown') ? 'Skipped' : 'Unknown';
  }
  if (visits.some(({ listed }) => listed) !== (kind === 'MaySkip')) return 'Unknown';
  if (visits.some((stop) => outcomeOf(stop) === 'served')) return 'Served';
  return visits.every((stop) => outcomeOf(stop) === 'skipped') ? 'Skipped' : 'Unknown';
}

/** The changes that at least 3 of the last 5 runs show. `records` are newest first. */
export function findPatterns(records: readonly RunRecord[]): StopPattern[] {
  // A run that the feed never spoke of has no record, and so is not among the five either.
  const counted = records.filter(({ cancelled }) => !cancelled).slice(0, RUNS_COUNTED);
  const suspects = counted
    .flatMap(({ stops }) => stops)
    .filter((stop) => outcomeOf(stop) === (stop.listed ? 'skipped' : 'served'));
  return [...new Set(suspects.map(({ stationId }) => stationId))].flatMap((stationId) =>
    (['MaySkip', 'MayAdd'] as const).flatMap((kind) => {
      const runs = counted.map((record) => ({
        date: record.serviceDate,
        outcome: verdictOn(record, stationId, kind),
      }));
      const evidence = counted.filter((_, index) => runs[index]!.outcome === SHOWN_BY[kind]);
      return evidence.length >= RUNS_NEEDED ? [{ stationId, kind, runs, evidence }] : [];
    }),
  );
}

interface Place {
  seq: number;
  around: number;
}

const timeAt = (stop: RecordedStop): number => (stop.left ?? stop.arrived ?? stop.scheduled) * 1000;

function placeSkip({ stationId }: StopPattern, official: Call[]): Place | null {
  const call = official.find((it) => it.stationId === stationId && !it.passed && !it.skipped);
  return call ? { seq: call.seq, around: leavesAt(call) } : null;
}

/** Puts an added stop where the latest run made it, timed from the nearest stop that it served. */
function placeAddition({ stationId, evidence }: StopPattern, official: Call[]): Place | null {
  const { stops } = evidence[0]!;
  const at = stops.findIndex(atStation(stationId));
  const paired = (part: RecordedStop[]): { stop: RecordedStop; call: Call }[] =>
    part.flatMap((stop) => {
      const call = official.find(atStation(stop.stationId));
      return call ? [{ stop, call }] : [];
    });
  const before = paired(stops.slice(0, at).reverse());
  const neighbours = [...before, ...paired(stops.slice(at + 1))];
  const anchor = neighbours.find(({ stop }) => stop.outcome === 'served') ?? neighbours[0];
  if (!anchor) return null;

  const seq = before[0]?.call.seq ?? official[0]!.seq - 1;
  const following = official.find((call) => call.seq > seq) ?? official.at(-1)!;
  if (following.passed) return null;
  return { seq, around: leavesAt(anchor.call) + timeAt(stops[at]!) - timeAt(anchor.stop) };
}

/** The patterns that are still open questions for a run: today's own facts close them. */
export function hintsOn(run: Run, patterns: readonly StopPattern[]): TimedHint[] {
  if (run.cancelled || run.extra || patterns.length === 0) return [];
  const official = run.calls.filter((call) => call.listed && isForRiders(call));
  return patterns
    .flatMap((pattern) => {
      const { stationId, kind, runs, evidence } = pattern;
      if (kind === 'MayAdd' && run.calls.some(atStation(stationId))) return [];
      const place = (kind === 'MaySkip' ? placeSkip : placeAddition)(pattern, official);
      if (!place) return [];
      const strength = {
        evidenceCount: evidence.length,
        confidence: evidence.length / runs.length,
      };
      const hint = { tripId: run.id, stationId, kind, ...strength, seq: place.seq, runs };
      return [{ hint, around: place.around }];
    })
    .sort((a, b) => a.hint.seq - b.hint.seq || a.around - b.around);
}
