import { groupBy } from '../group-by';
import { RUNS_PER_TRAIN } from './packed-runs';
import { toPastRun, type PastStop } from './past-run';
import { matchesStationId, type RunRecord } from './run-record';
import { predictTrackFrom, recentVisitsWithTrack } from './tracks';

export interface TrackScore {
  /** Stops at which a track was posted. */
  stops: number;
  /** Those for which the earlier runs gave a prediction. */
  predicted: number;
  right: number;
}

/** Scores the most-used-track rule by station, with no regard to planned tracks. */
export class TrackScores {
  readonly byStation = new Map<string, TrackScore>();

  /** `records` are one train's, newest first. */
  add(records: readonly RunRecord[]): void {
    const visits = records
      .filter(({ cancelled }) => !cancelled)
      .map(toPastRun)
      .flatMap(({ stops }) =>
        stops.filter((stop) => stop === stops.find(matchesStationId(stop.stationId))),
      );
    for (const [stationId, atOne] of groupBy(visits, (visit) => visit.stationId)) {
      this.addStation(stationId, atOne);
    }
  }

  total(): TrackScore {
    const sum = (field: keyof TrackScore): number =>
      [...this.byStation.values()].reduce((total, score) => total + score[field], 0);
    return { stops: sum('stops'), predicted: sum('predicted'), right: sum('right') };
  }

  private addStation(stationId: string, visits: PastStop[]): void {
    const score = this.byStation.get(stationId) ?? { stops: 0, predicted: 0, right: 0 };
    visits.forEach((visit, index) => {
      if (recentVisitsWithTrack([visit]).length === 0) return;
      const prediction = predictTrackFrom(visits.slice(index + 1, index + RUNS_PER_TRAIN));
      score.stops += 1;
      score.predicted += Number(prediction !== null);
      score.right += Number(prediction?.track === visit.track);
      this.byStation.set(stationId, score);
    });
  }
}
