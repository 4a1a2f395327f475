import type { HintKind, StopChangeHint } from '@rail/shared/schemas/history';
import { isPassengerStop, expectedDeparture } from '../runs/progress';
import type { StopTime, Run } from '../runs/run';
import { atStation, outcomeOf, type RecordedStop, type RunRecord } from './run-record';

const RUNS_COUNTED = 5;
const RUNS_NEEDED = 3;

type StopOutcome = StopChangeHint['runs'][number]['outcome'];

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

const SUPPORTING_OUTCOME = { MaySkip: 'Skipped', MayAdd: 'Served' } as const;

/** A run whose own timetable differed from today's at the station says nothing of today. */
function outcomeAt(record: RunRecord, stationId: string, kind: HintKind): StopOutcome {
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
  const changedStops = counted
    .flatMap(({ stops }) => stops)
    .filter((stop) => outcomeOf(stop) === (stop.listed ? 'skipped' : 'served'));
  return [...new Set(changedStops.map(({ stationId }) => stationId))].flatMap((stationId) =>
    (['MaySkip', 'MayAdd'] as const).flatMap((kind) => {
      const runs = counted.map((record) => ({
        date: record.serviceDate,
        outcome: outcomeAt(record, stationId, kind),
      }));
      const evidence = counted.filter(
        (_, index) => runs[index]!.outcome === SUPPORTING_OUTCOME[kind],
      );
      return evidence.length >= RUNS_NEEDED ? [{ stationId, kind, runs, evidence }] : [];
    }),
  );
}

interface HintPosition {
  seq: number;
  around: number;
}

const timeAt = (stop: RecordedStop): number => (stop.left ?? stop.arrived ?? stop.scheduled) * 1000;

function placeSkip({ stationId }: StopPattern, official: StopTime[]): HintPosition | null {
  const stopTime = official.find((it) => it.stationId === stationId && !it.passed && !it.skipped);
  return stopTime ? { seq: stopTime.seq, around: expectedDeparture(stopTime) } : null;
}

/** Puts an added stop where the latest run made it, timed from the nearest stop that it served. */
function placeAddition(
  { stationId, evidence }: StopPattern,
  official: StopTime[],
): HintPosition | null {
  const { stops } = evidence[0]!;
  const at = stops.findIndex(atStation(stationId));
  const paired = (part: RecordedStop[]): { stop: RecordedStop; call: StopTime }[] =>
    part.flatMap((stop) => {
      const stopTime = official.find(atStation(stop.stationId));
      return stopTime ? [{ stop, call: stopTime }] : [];
    });
  const before = paired(stops.slice(0, at).reverse());
  const neighbours = [...before, ...paired(stops.slice(at + 1))];
  const anchor = neighbours.find(({ stop }) => stop.outcome === 'served') ?? neighbours[0];
  if (!anchor) return null;

  const seq = before[0]?.call.seq ?? official[0]!.seq - 1;
  const following = official.find((stopTime) => stopTime.seq > seq) ?? official.at(-1)!;
  if (following.passed) return null;
  return { seq, around: expectedDeparture(anchor.call) + timeAt(stops[at]!) - timeAt(anchor.stop) };
}

/** The patterns that are still open questions for a run: today's own facts close them. */
export function hintsForRun(run: Run, patterns: readonly StopPattern[]): TimedHint[] {
  if (run.cancelled || run.extra || patterns.length === 0) return [];
  const official = run.calls.filter((stopTime) => stopTime.listed && isPassengerStop(stopTime));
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
