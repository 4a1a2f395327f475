import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import type { Run, StopTime } from '../runs/run';
import { weakMemoize } from '../weak-memoize';
import {
  EVIDENCE_OPPOSITE_TRAIN_COUNT,
  EVIDENCE_TRAIN_COUNT,
  type HintEvidence,
  type TrainOutcome,
} from './evidence';
import { toPastRun, type PastRun } from './past-run';
import { matchesStationId, runIdOf, type RecordedStop, type RunRecord } from './run-record';

/** A train is evidence about another that is due at the station within this time of it. */
const WINDOW_MS = 4 * HOUR_MS;
/** How long a train gets to show up at a station beyond its last listed stop. */
const EXTENSION_GRACE_MS = 5 * MINUTE_MS;

type RecentTrains = Pick<HintEvidence, 'trains' | 'oppositeTrains'>;

/** Where in a run an unlisted stop would be. A missing neighbour means the end of the run. */
export interface UnlistedStopGap {
  previous: StopTime | undefined;
  next: StopTime | undefined;
  /** When the run would be there, if it were on time. */
  scheduled: number;
}

interface Entry {
  runId: string;
  record: RunRecord;
  skips: string[];
  additions: string[];
}

const pastRunOf = weakMemoize(toPastRun);

/** Only what has happened counts: not a skip that is merely announced, nor a cancellation. */
function reportedOutcome(record: RunRecord, stop: RecordedStop): TrainOutcome['outcome'] {
  if (stop.outcome === 'served') return 'Served';
  return stop.outcome === 'skipped' && !record.cancelled ? 'Skipped' : 'Unknown';
}

/** By `direction_id`, or else by the order of two shared stations. Undefined when neither tells. */
function isSameDirection({ directionId, stops }: RunRecord, run: Run): boolean | undefined {
  if (directionId !== null && run.directionId !== null) return directionId === run.directionId;
  let first = -1;
  for (const { stationId } of stops) {
    const index = run.stopTimes.findIndex(matchesStationId(stationId));
    if (first < 0) first = index;
    else if (index >= 0 && index !== first) return index > first;
  }
  return undefined;
}

function latest(outcomes: TrainOutcome[], near: number, count: number): TrainOutcome[] {
  return outcomes
    .filter((it) => it.outcome !== 'Unknown' && Math.abs(near - it.scheduled) <= WINDOW_MS)
    .sort((a, b) => b.scheduled - a.scheduled || (a.tripNumber < b.tripNumber ? 1 : -1))
    .slice(0, count);
}

/** What the trains of one line have done in the last few hours. */
export class LineHistory {
  private readonly entries = new Map<string, Entry>();
  private seenAt = -Infinity;
  private changes?: { skips: Set<string>; additions: Map<string, Entry[]> };

  add(record: RunRecord): void {
    if (record.stops.every(({ outcome }) => outcome === 'unknown')) return;
    const stationsWith = (listed: boolean, outcome: string): string[] =>
      record.stops
        .filter((stop) => stop.listed === listed && stop.outcome === outcome)
        .map(({ stationId }) => stationId);
    const [skips, additions] = [stationsWith(true, 'skipped'), stationsWith(false, 'served')];
    const runId = runIdOf(record);
    this.entries.set(runId, { runId, record, skips, additions });
    this.changes = undefined;
    if (record.seenAt <= this.seenAt) return;
    this.seenAt = record.seenAt;
    for (const entry of this.entries.values()) {
      const end = entry.record.stops.at(-1)!.scheduled * 1000;
      if (end < this.seenAt - WINDOW_MS) this.entries.delete(entry.runId);
    }
  }

  hasSkipped(stationId: string): boolean {
    return this.findChanges().skips.has(stationId);
  }

  /** Each unlisted stop made by a train going the same way as `run`, with the latest such train. */
  additionsFor(run: Run): { stationId: string; example: PastRun }[] {
    const found = [];
    for (const [stationId, entries] of this.findChanges().additions) {
      if (run.stopTimes.some(matchesStationId(stationId))) continue;
      const entry = entries.find(({ record }) => isSameDirection(record, run));
      if (entry) found.push({ stationId, example: pastRunOf(entry.record) });
    }
    return found;
  }

  /** The last trains that were due to stop where `run` is. */
  trainsAtStop(run: Run, { stationId, departure }: StopTime): RecentTrains {
    const [same, opposite]: [TrainOutcome[], TrainOutcome[]] = [[], []];
    for (const { runId, record } of this.entries.values()) {
      const stop = record.stops.find(matchesStationId(stationId));
      if (!stop?.listed || runId === run.id) continue;
      const isSame = isSameDirection(record, run);
      if (isSame === undefined) continue;
      (isSame ? same : opposite).push({
        tripNumber: record.number,
        scheduled: stop.scheduled * 1000,
        outcome: reportedOutcome(record, stop),
      });
    }
    return {
      trains: latest(same, departure, EVIDENCE_TRAIN_COUNT),
      oppositeTrains: latest(opposite, departure, EVIDENCE_OPPOSITE_TRAIN_COUNT),
    };
  }

  /** The last trains that, like `run`, were due to cross `gap` without stopping at the station. */
  trainsInGap(
    run: Run,
    stationId: string,
    { previous, next, scheduled }: UnlistedStopGap,
  ): RecentTrains {
    const others = [...this.entries.values()].filter(({ runId }) => runId !== run.id);
    const crossing = (gap: UnlistedStopGap): TrainOutcome[] =>
      others.flatMap(({ record }) => this.outcomeInGap(record, stationId, gap) ?? []);
    return {
      trains: latest(crossing({ previous, next, scheduled }), scheduled, EVIDENCE_TRAIN_COUNT),
      oppositeTrains: latest(
        crossing({ previous: next, next: previous, scheduled }),
        scheduled,
        EVIDENCE_OPPOSITE_TRAIN_COUNT,
      ),
    };
  }

  private outcomeInGap(
    record: RunRecord,
    stationId: string,
    gap: UnlistedStopGap,
  ): TrainOutcome | undefined {
    const { previous, next } = gap;
    const listed = record.stops.filter((stop) => stop.listed);
    const from = previous ? listed.findIndex(matchesStationId(previous.stationId)) : -1;
    const to = next ? listed.findIndex(matchesStationId(next.stationId)) : listed.length;
    const crosses = previous && next ? from >= 0 && to > from : to === from + 1;
    const neighbour = listed[from] ?? listed[to];
    const stop = record.stops.find(matchesStationId(stationId));
    if (!crosses || !neighbour || stop?.listed) return undefined;

    const tripNumber = record.number;
    const travelMs = Math.abs(gap.scheduled - (previous ?? next)!.departure);
    const scheduled = neighbour.scheduled * 1000 + (previous ? travelMs : -travelMs);
    if (stop) return { tripNumber, scheduled, outcome: reportedOutcome(record, stop) };

    const wasReported = [listed[from], listed[to]].every(
      (side) => !side || reportedOutcome(record, side) !== 'Unknown',
    );
    const leftAt = (neighbour.left ?? neighbour.scheduled) * 1000;
    const mayStillCome = !next && this.seenAt < leftAt + travelMs + EXTENSION_GRACE_MS;
    return wasReported && !mayStillCome ? { tripNumber, scheduled, outcome: 'Skipped' } : undefined;
  }

  private findChanges(): NonNullable<LineHistory['changes']> {
    if (this.changes) return this.changes;
    const [skips, additions] = [new Set<string>(), new Map<string, Entry[]>()];
    const adding: Entry[] = [];
    for (const entry of this.entries.values()) {
      for (const stationId of entry.skips) skips.add(stationId);
      if (entry.additions.length > 0) adding.push(entry);
    }
    adding.sort((a, b) => b.record.stops[0]!.scheduled - a.record.stops[0]!.scheduled);
    for (const entry of adding) {
      for (const id of entry.additions) additions.set(id, [...(additions.get(id) ?? []), entry]);
    }
    return (this.changes = { skips, additions });
  }
}
