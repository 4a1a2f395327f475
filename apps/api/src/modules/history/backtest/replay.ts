import { hintsForRun } from '../../../domain/history/hints';
import { HistoryIndex } from '../../../domain/history/history-index';
import { buildSnapshot, emptySnapshot } from '../../../domain/runs/build-snapshot';
import { unreportedRun } from '../../../domain/runs/progress';
import type { Snapshot } from '../../../domain/runs/run';
import { runId, trainKey } from '../../../domain/timetable/run-id';
import type { ScheduledRun, Timetable } from '../../../domain/timetable/timetable';
import { shiftDate } from '../../../domain/timetable/time-zone';
import { parseFeed } from '../../../operators/gtfs/realtime-reader';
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
  private readonly logbook = new HistoryIndex();
  private daysPlayed = 0;

  constructor(
    private readonly timetable: Timetable,
    private readonly dialect: RealtimeDialect,
  ) {
    this.snapshot = emptySnapshot(timetable);
  }

  poll(feed: Uint8Array, now: number): void {
    this.snapshot = buildSnapshot(
      this.snapshot,
      this.timetable,
      parseFeed(feed, now, this.dialect),
      now,
    );
    const runs = [...this.snapshot.liveRuns.values()].map((run) => this.refiled(run));
    this.logbook.observe(runs, now, this.timetable);
  }

  /** Ends the day, and gives the hints that the next day's runs would carry. */
  endDay(runs: readonly ScheduledRun[]): FoundHint[] {
    this.snapshot = emptySnapshot(this.timetable);
    this.daysPlayed += 1;
    return runs.flatMap((run) =>
      hintsForRun(unreportedRun(run), this.logbook.historyBefore(this.refiled(run)).patterns).map(
        ({ hint }) => ({
          number: run.number,
          stationId: hint.stationId,
          kind: hint.kind,
        }),
      ),
    );
  }

  private refiled<R extends ScheduledRun>(run: R): R {
    const serviceDate = shiftDate(run.serviceDate, this.daysPlayed);
    return { ...run, serviceDate, id: `${runId(serviceDate)}-${trainKey(run.id)}` };
  }
}
