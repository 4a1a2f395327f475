import { findPossibleStopChanges } from '@rail/api/domain/history/hints';
import { HistoryIndex } from '@rail/api/domain/history/history-index';
import { buildSnapshot, emptySnapshot } from '@rail/api/domain/runs/build-snapshot';
import { unreportedRun } from '@rail/api/domain/runs/progress';
import type { Run, Snapshot } from '@rail/api/domain/runs/run';
import { runIdOfTrain, trainKey } from '@rail/api/domain/timetable/run-id';
import type { ScheduledRun, Timetable } from '@rail/api/domain/timetable/timetable';
import { DAY_MS, shiftDate } from '@rail/api/domain/timetable/time-zone';
import { parseFeed } from '@rail/api/operators/gtfs/realtime-reader';
import type { RealtimeDialect } from '@rail/api/operators/gtfs/realtime-trains';

export interface FoundHint {
  number: string;
  stationId: string;
  kind: 'MaySkip' | 'MayAdd';
}

/**
 * Plays one day of a timetable again and again, through the backend's own feed reader, merge step
 * and recorder. Each repeat is recorded one day later, so that no holiday changes the timetable.
 */
export class Replay {
  snapshot: Snapshot;
  private readonly history = new HistoryIndex();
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
    const runs = [...this.snapshot.liveRuns.values()].map((run) => this.onPlayedDay(run));
    this.history.observe(runs, now + this.daysPlayed * DAY_MS, this.timetable);
  }

  /** Ends the day, and gives the hints that the next day's runs would carry. */
  endDay(runs: readonly ScheduledRun[]): FoundHint[] {
    this.snapshot = emptySnapshot(this.timetable);
    this.daysPlayed += 1;
    return runs.flatMap((run) =>
      findPossibleStopChanges(this.onPlayedDay(unreportedRun(run)), this.history).map(
        ({ stationId, evidence }) => ({ number: run.number, stationId, kind: evidence.kind }),
      ),
    );
  }

  private onPlayedDay(run: Run): Run {
    const serviceDate = shiftDate(run.serviceDate, this.daysPlayed);
    const shiftMs = this.daysPlayed * DAY_MS;
    const stopTimes = run.stopTimes.map((stopTime) => ({
      ...stopTime,
      departure: stopTime.departure + shiftMs,
      liveArrival: stopTime.liveArrival && stopTime.liveArrival + shiftMs,
      liveDeparture: stopTime.liveDeparture && stopTime.liveDeparture + shiftMs,
    }));
    return {
      ...run,
      serviceDate,
      id: runIdOfTrain(serviceDate, trainKey(run.id)),
      stopTimes,
    };
  }
}
