import { currentStationId, currentTrainKey } from '../timetable/former-ids';
import type { Timetable } from '../timetable/timetable';
import type { HistoryIndex, PackedTrain } from './history-index';
import { mergePackedRuns, type PackedRuns } from './packed-runs';
import type { RunRecord } from './run-record';

/**
 * Puts stored trains into the index under today's ids. Since they were recorded, several stops may
 * have become one station, and several trips one through train.
 */
export class TrainHistoryRestorer {
  private readonly restored = new Map<string, PackedRuns>();

  constructor(
    private readonly index: HistoryIndex,
    private readonly timetable: Timetable,
  ) {}

  restore(stored: PackedTrain, recent: RunRecord[]): void {
    const stationOf = (id: string): string => currentStationId(this.timetable, id);
    const train = currentTrainKey(this.timetable, stored.train);
    const own = { ...stored.runs, stations: stored.runs.stations.map(stationOf) };
    const otherParts = this.restored.get(train);
    const runs = otherParts ? mergePackedRuns(otherParts, own) : own;
    this.restored.set(train, runs);
    this.index.restore({ ...stored, train, runs });
    for (const record of recent) {
      const stops = record.stops.map((stop) => ({ ...stop, stationId: stationOf(stop.stationId) }));
      this.index.merge({ ...record, train, stops });
    }
  }
}
