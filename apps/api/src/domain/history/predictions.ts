import type { StopChangeHint, TrackHistoryRow, TrackSpread } from '@rail/shared/schemas/history';
import type { StopTime, Run } from '../runs/run';

/** A run that may also call at a station, and about when. */
export interface PossibleExtraStop {
  runId: string;
  hint: StopChangeHint;
  around: number;
}

/** What past runs suggest about the runs of one snapshot. Answered from memory. */
export interface Predictions {
  /** Null when a track is posted, or when the rule gives no prediction. */
  predictTrack(run: Run, stopTime: StopTime): { track: string; confidence: number } | null;
  hintsFor(run: Run): StopChangeHint[];
  /** Runs with an open MayAdd hint at the station, expected between `from` and `until`. */
  mayAlsoStop(stationId: string, from: number, until: number): PossibleExtraStop[];
  tracksOf(run: Run): { trackHistory: TrackHistoryRow[]; trackSpreads: TrackSpread[] };
}
