import type { InsightsReply, StopChangeHint } from '@rail/shared/schemas/history';
import { datesAround, dayIndex, groupBy } from '../runs/day-index';
import { unreportedRun } from '../runs/progress';
import type { StopTime, Run, Snapshot } from '../runs/run';
import { runIdOfTrain } from '../timetable/run-id';
import { hintsForRun } from './hints';
import { insightsAt } from './insights';
import type { HistoryIndex } from './history-index';
import type { PossibleExtraStop, Predictions } from './predictions';
import {
  overlaps,
  occupancyOf,
  predictTrackFrom,
  type TrackOccupancy,
  type TrackPrediction,
} from './tracks';

const TRACK_ROWS_SHOWN = 10;

interface PostedTrack extends TrackOccupancy {
  runId: string;
  track: string;
}

function getOrCreate<T>(cache: Map<string, T>, key: string, make: () => T): T {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key)!;
}

const isUpcomingStop = (run: Run, stopTime: StopTime): boolean =>
  !run.cancelled && !stopTime.skipped && !stopTime.passed;

/** Reads the logbook for one snapshot. Whatever takes a scan is worked out once. */
export class SnapshotPredictions implements Predictions {
  private postedTracks?: Map<string, PostedTrack[]>;
  private readonly additions = new Map<string, Map<string, PossibleExtraStop[]>>();
  private readonly insights = new Map<string, InsightsReply>();

  constructor(
    readonly snapshot: Snapshot,
    private readonly history: HistoryIndex,
  ) {}

  predictTrack(run: Run, stopTime: StopTime): TrackPrediction | null {
    if (stopTime.track !== null || !isUpcomingStop(run, stopTime)) return null;
    const prediction = predictTrackFrom(
      this.history.historyBefore(run).tracksAt(stopTime.stationId),
    );
    if (!prediction) return null;
    const needed = occupancyOf(stopTime, stopTime.seq === run.calls[0]?.seq);
    const taken = this.postedTracksAt(stopTime.stationId).some(
      (other) =>
        other.track === prediction.track && other.runId !== run.id && overlaps(needed, other),
    );
    return taken ? null : prediction;
  }

  hintsFor(run: Run): StopChangeHint[] {
    return hintsForRun(run, this.history.historyBefore(run).patterns).map(({ hint }) => hint);
  }

  mayAlsoStop(stationId: string, from: number, until: number): PossibleExtraStop[] {
    return datesAround(this.snapshot.timetable, from)
      .flatMap((date) => this.additionsOn(date).get(stationId) ?? [])
      .filter(({ around }) => around >= from && around <= until)
      .sort((a, b) => a.around - b.around);
  }

  tracksOf(run: Run): ReturnType<Predictions['tracksOf']> {
    const past = this.history.historyBefore(run);
    const logs = [...new Set(run.calls.map(({ stationId }) => stationId))]
      .map((stationId) => ({ stationId, ...past.tracksAt(stationId) }))
      .filter(({ rows }) => rows.length > 0);
    return {
      trackHistory: logs.flatMap(({ rows }) => rows.slice(0, TRACK_ROWS_SHOWN)),
      trackSpreads: logs.map(({ rows, ...spread }) => ({ ...spread, runs: rows.length })),
    };
  }

  insightsAt(stationId: string): InsightsReply {
    return getOrCreate(this.insights, stationId, () =>
      insightsAt(stationId, this.history.recordsByTrain()),
    );
  }

  /** By station. */
  private additionsOn(serviceDate: string): Map<string, PossibleExtraStop[]> {
    const { timetable, liveRuns } = this.snapshot;
    return getOrCreate(this.additions, serviceDate, () => {
      const day = dayIndex(timetable, serviceDate);
      const candidates = [...this.history.trainsWithExtraStops].flatMap((train) =>
        day.runsWith('id', runIdOfTrain(serviceDate, train)),
      );
      const likely = candidates.flatMap((planned) => {
        const additions = this.history
          .historyBefore(planned)
          .patterns.filter(({ kind }) => kind === 'MayAdd');
        if (additions.length === 0) return [];
        const run = liveRuns.get(planned.id) ?? unreportedRun(planned);
        return hintsForRun(run, additions).map((timed) => ({ runId: run.id, ...timed }));
      });
      return groupBy(likely, ({ hint }) => hint.stationId);
    });
  }

  private postedTracksAt(stationId: string): PostedTrack[] {
    if (!this.postedTracks) {
      this.postedTracks = new Map();
      for (const run of this.snapshot.liveRuns.values()) {
        for (const [index, stopTime] of run.calls.entries()) {
          if (stopTime.track === null || !isUpcomingStop(run, stopTime)) continue;
          const postedTrack = {
            runId: run.id,
            track: stopTime.track,
            ...occupancyOf(stopTime, index === 0),
          };
          getOrCreate(this.postedTracks, stopTime.stationId, () => []).push(postedTrack);
        }
      }
    }
    return this.postedTracks.get(stationId) ?? [];
  }
}
