import { hintsOn } from '../../../domain/history/hints';
import { Logbook } from '../../../domain/history/logbook';
import { advance, emptySnapshot } from '../../../domain/runs/advance';
import { quietRun } from '../../../domain/runs/progress';
import type { Snapshot } from '../../../domain/runs/run';
import { runId, trainKey } from '../../../domain/timetable/run-id';
import type { PlannedRun, Timetable } from '../../../domain/timetable/timetable';
import { shiftDate } from '../../../domain/timetable/zone';
import { readFeed } from '../../../operators/gtfs/realtime-reader';
import type { RealtimeDialect } from '../../../operators/gtfs/realtime-trains';

export interface FoundHint {
  number: string;
  stationId: string;
  kind: 'MaySkip' | 'MayAdd';
}

/**
 * Plays one day of a timetable again and again, through the backend's own feed reader, merge step
 * and recorder. Each playing is filed one date later, so that no holiday changes the timetable.
 */
export class Replay {
  snapshot: Snapshot;
  private readonly logbook = new Logbook();
  private daysPlayed = 0;

  constructor(
    private readonly timetable: Timetable,
    private readonly dialect: RealtimeDialect,
  ) {
    this.snapshot = emptySnapshot(timetable);
  }

  poll(feed: Uint8Array, now: number): void {
    this.snapshot = advance(this.snapshot, this.timetable, readFeed(feed, now, this.dialect), now);
    const runs = [...this.snapshot.liveRuns.values()].map((run) => this.refiled(run));
    this.logbook.observe(runs, now, this.timetable);
  }

  /** Ends the day, and gives the hints that the next day's runs would carry. */
  endDay(runs: readonly PlannedRun[]): FoundHint[] {
    this.snapshot = emptySnapshot(this.timetable);
    this.daysPlayed += 1;
    return runs.flatMap((run) =>
      hintsOn(quietRun(run), this.logbook.pastOf(this.refiled(run)).patterns).map(({ hint }) => ({
        number: run.number,
        stationId: hint.stationId,
        kind: hint.kind,
      })),
    );
  }

  private refiled<R extends PlannedRun>(run: R): R {
    const serviceDate = shiftDate(run.serviceDate, this.daysPlayed);
    return { ...run, serviceDate, id: `${runId(serviceDate)}-${trainKey(run.id)}` };
  }
}
