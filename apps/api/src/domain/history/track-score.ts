import { RUNS_IN_MEMORY } from './history-index';
import type { RunRecord } from './run-record';
import { predictTrackFrom, trackLogAt } from './tracks';

export interface TrackScore {
  /** Calls at which a track was posted. */
  calls: number;
  /** Those for which the earlier runs gave a prediction. */
  predicted: number;
  right: number;
}

/** Scores the track rule by station. Each run is predicted from earlier dates alone. */
export class TrackScores {
  readonly byStation = new Map<string, TrackScore>();

  /** `records` are one train's, newest first. */
  add(records: readonly RunRecord[]): void {
    records.forEach((record, index) => {
      const earlier = records.slice(index + 1, index + RUNS_IN_MEMORY);
      for (const stationId of new Set(record.stops.map((stop) => stop.stationId))) {
        const [posted] = trackLogAt([record], stationId).rows;
        if (!posted) continue;
        const prediction = predictTrackFrom(trackLogAt(earlier, stationId));
        const score = this.byStation.get(stationId) ?? { calls: 0, predicted: 0, right: 0 };
        score.calls += 1;
        score.predicted += Number(prediction !== null);
        score.right += Number(prediction?.track === posted.track);
        this.byStation.set(stationId, score);
      }
    });
  }

  total(): TrackScore {
    const sum = (field: keyof TrackScore): number =>
      [...this.byStation.values()].reduce((total, score) => total + score[field], 0);
    return { calls: sum('calls'), predicted: sum('predicted'), right: sum('right') };
  }
}
