import type { StopChangeHint, TrackHistoryRow, TrackUsage } from '@rail/shared/schemas/history';
import type { StopTime, Run } from '../runs/run';
import type { TrainHistory } from './train-history';

/** A run that may also stop at a station, and about when. */
export interface PossibleExtraStop {
  runId: string;
  hint: StopChangeHint;
  around: number;
}

/** What past and current service suggest about the runs of one snapshot. Answered from memory. */
export interface Predictions {
  /** Null when a track is posted, or when the rule gives no prediction. */
  predictTrack(run: Run, stopTime: StopTime): { track: string; confidence: number } | null;
  /** With `now`, an added stop that the train must have passed by then is left out. */
  hintsFor(run: Run, now?: number): StopChangeHint[];
  /** Runs with a strong MayAdd hint at the station, expected between `from` and `until`. */
  mayAlsoStop(stationId: string, from: number, until: number): PossibleExtraStop[];
  tracksOf(run: Run): { trackHistory: TrackHistoryRow[]; trackSpreads: TrackUsage[] };
  /** The train's earlier runs. The same object comes back until they change. */
  historyOf(run: Pick<Run, 'id' | 'serviceDate'>): TrainHistory;
}
