import { findPatterns, type StopPattern } from './hints';
import type { RunRecord } from './run-record';
import { trackLogAt, type TrackLog } from './tracks';

/** One train's earlier runs, newest first. What they suggest is worked out once, when asked. */
export class TrainHistory {
  private found?: StopPattern[];
  private readonly logs = new Map<string, TrackLog>();

  constructor(private readonly records: readonly RunRecord[]) {}

  get patterns(): StopPattern[] {
    return (this.found ??= findPatterns(this.records));
  }

  tracksAt(stationId: string): TrackLog {
    let log = this.logs.get(stationId);
    if (!log) this.logs.set(stationId, (log = trackLogAt(this.records, stationId)));
    return log;
  }
}
