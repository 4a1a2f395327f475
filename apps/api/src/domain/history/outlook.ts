import type { StopChangeHint, TrackHistoryRow, TrackSpread } from '@rail/shared/calls/history';
import type { Call, Run } from '../runs/run';

/** A run that may also call at a station, and about when. */
export interface LikelyCall {
  runId: string;
  hint: StopChangeHint;
  around: number;
}

/** What past runs suggest about the runs of one snapshot. Answered from memory. */
export interface Outlook {
  /** Null when a track is posted, or when the rule gives no prediction. */
  predictTrack(run: Run, call: Call): { track: string; confidence: number } | null;
  hintsFor(run: Run): StopChangeHint[];
  /** Runs with an open MayAdd hint at the station, expected between `from` and `until`. */
  mayAlsoStop(stationId: string, from: number, until: number): LikelyCall[];
  tracksOf(run: Run): { trackHistory: TrackHistoryRow[]; trackSpreads: TrackSpread[] };
}
