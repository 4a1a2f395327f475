import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import type { Run } from '../runs/run';
import { DAY_MS } from '../timetable/time-zone';
import { SUPPORTING_OUTCOME } from './evidence';
import type { HistoryIndex } from './history-index';
import { toPastRun, type PastRun } from './past-run';
import { matchesStationId, type RunRecord } from './run-record';
import type { Prediction, ScoredPrediction } from './scorecard';
import type { SnapshotPredictions } from './snapshot-predictions';
import { recentVisitsWithTrack } from './tracks';
import { pastOutcomeAtStation } from './train-history';

/** A prediction is scored as it stood this long before its stop, when a rider could still act. */
const LEAD_MS = 30 * MINUTE_MS;
/** A train that runs on past its last listed stop has been reported again by then. */
const ENDED_AFTER_MS = 15 * MINUTE_MS;
/** A run whose end was never reported is scored on what is known of it. */
const GIVE_UP_AFTER_MS = 3 * HOUR_MS;

interface PendingRun extends Pick<Run, 'id' | 'serviceDate'> {
  scheduledEnd: number;
  predictions: Prediction[];
}

/** Undefined when the feed did not show what happened. */
function cameTrue(prediction: Prediction, run: PastRun): boolean | undefined {
  const { kind, stationId } = prediction;
  if (kind === 'Track') {
    const [visit] = recentVisitsWithTrack(run.stops.filter(matchesStationId(stationId)));
    return visit && visit.track === prediction.track;
  }
  const outcome = pastOutcomeAtStation(run, stationId, kind);
  return outcome === 'Unknown' ? undefined : outcome === SUPPORTING_OUTCOME[kind];
}

function hasEnded(record: RunRecord | undefined, now: number): boolean {
  const last = record?.stops.at(-1);
  if (!last || last.outcome === 'unknown') return false;
  return now >= (last.left ?? last.scheduled) * 1000 + ENDED_AFTER_MS;
}

/** The hints and predicted tracks whose runs have not ended yet. */
export class PendingPredictions {
  private readonly byRun = new Map<string, PendingRun>();

  /** Notes the predictions that fell due while `shown` was what riders saw. */
  note(shown: SnapshotPredictions, from: number, until: number): void {
    const since = Math.max(from, until - DAY_MS);
    for (const [run, prediction] of shown.dueBetween(since + LEAD_MS, until + LEAD_MS)) {
      const { id, serviceDate, stopTimes } = run;
      const scheduledEnd = stopTimes.at(-1)!.departure;
      const pending = this.byRun.get(id) ?? { id, serviceDate, scheduledEnd, predictions: [] };
      const isSame = ({ kind, stationId }: Prediction): boolean =>
        kind === prediction.kind && stationId === prediction.stationId;
      if (!pending.predictions.some(isSame)) pending.predictions.push(prediction);
      this.byRun.set(id, pending);
    }
  }

  /** Scores the runs that have ended into `index`, and returns their changed records. */
  score(index: HistoryIndex, now: number): RunRecord[] {
    const changed: RunRecord[] = [];
    for (const pending of this.byRun.values()) {
      if (now < pending.scheduledEnd + ENDED_AFTER_MS) continue;
      const record = index.recordOf(pending);
      if (!hasEnded(record, now) && now < pending.scheduledEnd + GIVE_UP_AFTER_MS) continue;
      this.byRun.delete(pending.id);
      if (!record || record.cancelled || record.predictions) continue;

      const run = toPastRun(record);
      const predictions = pending.predictions.flatMap((prediction): ScoredPrediction[] => {
        const right = cameTrue(prediction, run);
        return right === undefined ? [] : [{ ...prediction, right }];
      });
      if (predictions.length === 0) continue;
      index.scorecard.add(predictions);
      changed.push(index.merge({ ...record, predictions })!);
    }
    return changed;
  }
}
