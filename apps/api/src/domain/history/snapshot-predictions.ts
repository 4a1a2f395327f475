import { isStrongHint } from '@rail/shared/rules/hints';
import type { InsightsReply, RecentTrain, StopChangeHint } from '@rail/shared/schemas/history';
import { groupBy } from '../group-by';
import { serviceDatesAround } from '../runs/day-index';
import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import { runAsOf } from '../runs/progress';
import type { Run, Snapshot, StopTime } from '../runs/run';
import { isoInZone, localDate, shiftDate } from '../timetable/time-zone';
import type { ScheduledRun } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';
import {
  hintConfidenceOf,
  countSupportingRuns,
  evidencePatternKey,
  hintReasonOf,
  type TrainOutcome,
} from './evidence';
import {
  findPossibleExtraStops,
  findPossibleStopChanges,
  findPossibleSkips,
  type PossibleStopChange,
} from './hints';
import type { HistoryIndex } from './history-index';
import { buildStationInsights } from './insights';
import type { PossibleExtraStop, Predictions } from './predictions';
import { plannedTrackOf } from './run-record';
import type { Prediction } from './scorecard';
import {
  countVisitsByTrack,
  trackOccupancyOf,
  occupanciesOverlap,
  predictTrackFrom,
  recentVisitsWithTrack,
  type TrackOccupancy,
  type TrackPrediction,
} from './tracks';
import { lookBackSpanBefore, type TrainHistory } from './train-history';

const TRACK_ROWS_SHOWN = 10;
/** With fewer outcomes than this, a hint's score says more about luck than about the hint. */
const MIN_OUTCOMES_SHOWN = 20;
/** An added stop can lie this far before a run's first listed stop, or after its last. */
const EXTENSION_MS = HOUR_MS;
/** From the start of an hour, this covers a board that is asked for at its end. */
const ADDITIONS_AHEAD_MS = 3 * HOUR_MS + EXTENSION_MS;
/** Finding added stops means a look at every run, so they are noted this much at a time, early. */
const ADDITIONS_STEP_MS = 10 * MINUTE_MS;

interface PostedTrack extends TrackOccupancy {
  runId: string;
  track: string;
}

function getOrCreate<K, T>(cache: Map<K, T>, key: K, create: () => T): T {
  if (!cache.has(key)) cache.set(key, create());
  return cache.get(key)!;
}

const isUpcomingStop = (run: Run, stopTime: StopTime): boolean =>
  !run.cancelled && !stopTime.skipped && !stopTime.passed;

/** The first and last departure of each run, so that a scan need not open the runs. */
const timeSpansOf = weakMemoize((runs: readonly ScheduledRun[]) => ({
  starts: Float64Array.from(runs, ({ stopTimes }) => stopTimes[0]!.departure),
  ends: Float64Array.from(runs, ({ stopTimes }) => stopTimes.at(-1)!.departure),
}));

/** Reads the history for one snapshot. Whatever takes a scan is computed once. */
export class SnapshotPredictions implements Predictions {
  private postedTracks?: Map<string, PostedTrack[]>;
  private additions?: { hour: number; byStation: Map<string, PossibleExtraStop[]> };
  private readonly insights = new Map<string, InsightsReply>();
  private readonly changesOf = weakMemoize((run: Run) =>
    findPossibleStopChanges(run, this.history),
  );

  constructor(
    readonly snapshot: Snapshot,
    private readonly history: HistoryIndex,
  ) {}

  historyOf(run: Pick<Run, 'id' | 'serviceDate'>): TrainHistory {
    return this.history.historyBefore(run);
  }

  predictTrack(run: Run, stopTime: StopTime): TrackPrediction | null {
    if (stopTime.track !== null || !isUpcomingStop(run, stopTime)) return null;
    const visits = this.historyOf(run).stopsAt(stopTime.stationId);
    const prediction = predictTrackFrom(visits, plannedTrackOf(stopTime));
    if (!prediction) return null;
    const needed = trackOccupancyOf(stopTime, stopTime.seq === run.stopTimes[0]?.seq);
    const taken = this.postedTracksAt(stopTime.stationId).some(
      (other) =>
        other.track === prediction.track &&
        other.runId !== run.id &&
        occupanciesOverlap(needed, other),
    );
    return taken ? null : prediction;
  }

  hintsFor(run: Run, now = -Infinity): StopChangeHint[] {
    return this.changesOf(run)
      .filter(({ evidence, around }) => evidence.kind === 'MaySkip' || around >= now)
      .map((change) => this.toHint(run, change));
  }

  mayAlsoStop(stationId: string, from: number, until: number): PossibleExtraStop[] {
    const hour = from - (from % HOUR_MS);
    if (this.additions?.hour !== hour) {
      this.additions = { hour, byStation: this.findStrongAdditions(hour) };
    }
    const atStation = this.additions.byStation.get(stationId) ?? [];
    return atStation.filter(({ around }) => around >= from && around <= until);
  }

  tracksOf(run: Run): ReturnType<Predictions['tracksOf']> {
    const history = this.historyOf(run);
    const byStation = [...new Set(run.stopTimes.map(({ stationId }) => stationId))]
      .map((stationId) => ({
        stationId,
        visits: recentVisitsWithTrack(history.stopsAt(stationId)),
      }))
      .filter(({ visits }) => visits.length > 0);
    return {
      trackHistory: byStation
        .flatMap(({ visits }) => visits.slice(0, TRACK_ROWS_SHOWN))
        .map(({ stationId, serviceDate: date, track }) => ({
          tripNumber: run.number,
          stationId,
          date,
          track,
        })),
      trackSpreads: byStation.map(({ stationId, visits }) => ({
        stationId,
        runs: visits.length,
        counts: countVisitsByTrack(visits),
      })),
    };
  }

  insightsAt(stationId: string, now: number): InsightsReply {
    const { timetable } = this.snapshot;
    const tomorrow = shiftDate(localDate(now, timetable.timeZone), 1);
    return getOrCreate(this.insights, stationId, () =>
      buildStationInsights(timetable, stationId, this.history.trains, lookBackSpanBefore(tomorrow)),
    );
  }

  /** The hints and tracks on show for the stops scheduled from `from` to just before `until`. */
  *dueBetween(from: number, until: number): Generator<[Run, Prediction]> {
    const now = this.snapshot.feedAt ?? from;
    const isDue = (scheduled: number): boolean => scheduled >= from && scheduled < until;
    for (const plan of this.scheduledBetween(from, until)) {
      if (!plan.stopTimes.some(({ departure }) => isDue(departure))) continue;
      const run = this.runOf(plan, now);
      for (const skip of findPossibleSkips(run, this.history, isDue))
        yield [run, this.toPrediction(skip)];
      for (const stopTime of run.stopTimes) {
        const track = isDue(stopTime.departure) && this.predictTrack(run, stopTime);
        if (track) yield [run, { kind: 'Track', stationId: stopTime.stationId, ...track }];
      }
    }

    const roundUp = (ms: number): number => Math.ceil(ms / ADDITIONS_STEP_MS) * ADDITIONS_STEP_MS;
    const [start, end] = [roundUp(from), roundUp(until)];
    if (start === end) return;
    for (const plan of this.scheduledBetween(start - EXTENSION_MS, end + EXTENSION_MS)) {
      const run = this.runOf(plan, now);
      const additions = findPossibleExtraStops(run, this.history, (at) => at >= start && at < end);
      for (const addition of additions) yield [run, this.toPrediction(addition)];
    }
  }

  private toPrediction({ stationId, evidence: { kind }, pattern }: PossibleStopChange): Prediction {
    const key = evidencePatternKey(pattern);
    const confidence = hintConfidenceOf(
      kind,
      pattern,
      this.history.scorecard.recentScoreOf(kind, key),
    );
    return { kind, stationId, pattern: key, confidence };
  }

  private toHint(run: Run, change: PossibleStopChange): StopChangeHint {
    const { stationId, seq, around, evidence, pattern } = change;
    const { kind, runs } = evidence;
    const toIso = (ms: number): string =>
      isoInZone(ms, this.snapshot.timetable.timeZoneOf(stationId));
    const toRecentTrain = ({ tripNumber, scheduled, outcome }: TrainOutcome): RecentTrain => ({
      tripNumber,
      scheduledAt: toIso(scheduled),
      outcome,
    });
    const score = this.history.scorecard.scoreOf(kind, evidencePatternKey(pattern));
    return {
      tripId: run.id,
      stationId,
      kind,
      evidenceCount: countSupportingRuns(kind, runs),
      confidence: this.toPrediction(change).confidence,
      seq,
      runs,
      aroundAt: toIso(around),
      reason: hintReasonOf(evidence, pattern),
      trains: evidence.trains.map(toRecentTrain),
      oppositeTrains: evidence.oppositeTrains.map(toRecentTrain),
      score: score.total >= MIN_OUTCOMES_SHOWN ? score : null,
    };
  }

  private runOf(plan: ScheduledRun, now: number): Run {
    return this.snapshot.liveRuns.get(plan.id) ?? runAsOf(plan, now);
  }

  /** The runs that the timetable has under way in a span of time. */
  private scheduledBetween(from: number, until: number): ScheduledRun[] {
    const { timetable } = this.snapshot;
    const found: ScheduledRun[] = [];
    for (const date of serviceDatesAround(timetable, from)) {
      const runs = timetable.runsOn(date);
      const { starts, ends } = timeSpansOf(runs);
      for (let at = 0; at < runs.length; at += 1) {
        if (starts[at]! < until && ends[at]! >= from) found.push(runs[at]!);
      }
    }
    return found;
  }

  /** By station, in order of time. Live runs are included since they can be hours late. */
  private findStrongAdditions(hour: number): Map<string, PossibleExtraStop[]> {
    const scheduled = this.scheduledBetween(hour - EXTENSION_MS, hour + ADDITIONS_AHEAD_MS);
    const runs = new Set([
      ...this.snapshot.liveRuns.values(),
      ...scheduled.map((plan) => this.runOf(plan, hour)),
    ]);
    const additions = [...runs]
      .flatMap((run) =>
        findPossibleExtraStops(run, this.history).map((change) => ({
          runId: run.id,
          hint: this.toHint(run, change),
          around: change.around,
        })),
      )
      .filter(({ hint }) => isStrongHint(hint))
      .sort((a, b) => a.around - b.around || (a.runId < b.runId ? -1 : 1));
    return groupBy(additions, ({ hint }) => hint.stationId);
  }

  private postedTracksAt(stationId: string): PostedTrack[] {
    if (!this.postedTracks) {
      this.postedTracks = new Map();
      for (const run of this.snapshot.liveRuns.values()) {
        for (const stopTime of run.stopTimes) {
          if (stopTime.track === null || !isUpcomingStop(run, stopTime)) continue;
          getOrCreate(this.postedTracks, stopTime.stationId, () => []).push({
            runId: run.id,
            track: stopTime.track,
            ...trackOccupancyOf(stopTime, stopTime === run.stopTimes[0]),
          });
        }
      }
    }
    return this.postedTracks.get(stationId) ?? [];
  }
}
