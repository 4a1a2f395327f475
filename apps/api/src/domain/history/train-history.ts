import type { HintKind, StopChangeHint, StopOutcome } from '@rail/shared/schemas/history';
import { hasEnoughSupportingRuns, EVIDENCE_RUN_COUNT } from './evidence';
import {
  toPackedDayNumber,
  unpackRuns,
  unpackStopsAt,
  type DateSpan,
  type PackedRuns,
} from './packed-runs';
import type { PastRun, PastStop } from './past-run';
import { matchesStationId } from './run-record';

/** Long enough for 20 runs of a train that runs once a week. */
const LOOK_BACK_DAYS = 180;

export function lookBackSpanBefore(date: string): DateSpan {
  const before = toPackedDayNumber(date);
  return { since: before - LOOK_BACK_DAYS, before };
}

/** A run whose own timetable differed from today's at the station is no evidence about today. */
export function pastOutcomeAtStation(
  { stops }: PastRun,
  stationId: string,
  kind: HintKind,
): StopOutcome {
  const visits = stops.filter(matchesStationId(stationId));
  if (kind === 'MayAdd' && visits.length === 0) {
    // Only a run that was reported throughout is known not to have stopped.
    return stops.every(({ outcome }) => outcome !== 'unknown') ? 'Skipped' : 'Unknown';
  }
  if (visits.some(({ listed }) => listed) !== (kind === 'MaySkip')) return 'Unknown';
  if (visits.some(({ outcome }) => outcome === 'served')) return 'Served';
  return visits.every(({ outcome }) => outcome === 'skipped') ? 'Skipped' : 'Unknown';
}

/** The stations where at least 3 of a train's last 5 runs differed from the timetable. */
interface RepeatedChanges {
  skips: string[];
  /** Each with the latest run that stopped there. */
  additions: { stationId: string; example: PastRun }[];
}

/** One train's runs before a service date. */
export class TrainHistory {
  private readonly span: DateSpan;
  private changes?: RepeatedChanges;

  constructor(
    private readonly packed: PackedRuns,
    serviceDate: string,
  ) {
    this.span = lookBackSpanBefore(serviceDate);
  }

  get repeatedChanges(): RepeatedChanges {
    return (this.changes ??= this.findRepeatedChanges());
  }

  /** What its last five runs did at a station, newest first. */
  outcomesAt(stationId: string, kind: HintKind, runs = this.lastRuns()): StopChangeHint['runs'] {
    return runs.map((run) => ({
      date: run.serviceDate,
      outcome: pastOutcomeAtStation(run, stationId, kind),
    }));
  }

  /** Newest first, cancelled ones included. */
  runs(): Iterable<PastRun> {
    return unpackRuns(this.packed, this.span);
  }

  /** Its stops at a station on the runs that were not cancelled, newest first. */
  stopsAt(stationId: string): PastStop[] {
    return unpackStopsAt(this.packed, stationId, this.span);
  }

  /** Cancelled runs, and runs that the feed never reported, are not among them. */
  private lastRuns(): PastRun[] {
    const runs: PastRun[] = [];
    for (const run of this.runs()) {
      if (!run.cancelled && runs.push(run) === EVIDENCE_RUN_COUNT) break;
    }
    return runs;
  }

  private findRepeatedChanges(): RepeatedChanges {
    const runs = this.lastRuns();
    const changed = runs
      .flatMap(({ stops }) => stops)
      .filter(({ listed, outcome }) => outcome === (listed ? 'skipped' : 'served'));
    const stationIds = [...new Set(changed.map(({ stationId }) => stationId))];
    const repeated = (kind: HintKind): string[] =>
      stationIds.filter((id) => hasEnoughSupportingRuns(kind, this.outcomesAt(id, kind, runs)));
    return {
      skips: repeated('MaySkip'),
      additions: repeated('MayAdd').map((stationId) => ({
        stationId,
        example: runs.find((run) => pastOutcomeAtStation(run, stationId, 'MayAdd') === 'Served')!,
      })),
    };
  }
}
