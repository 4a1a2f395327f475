import type { InsightsReply } from '@rail/shared/schemas/history';
import { LATE_FROM_MIN, minutesLate } from '@rail/shared/rules/status';
import { atStation, type RunRecord } from './run-record';
import { countTracks, trackLogAt } from './tracks';

const RUNS_COUNTED = 20;

/** One train's delays at a station, newest first. */
function delaysAt(records: readonly RunRecord[], stationId: string): number[] {
  return records
    .flatMap(({ cancelled, stops }) => {
      const stop = stops.find(atStation(stationId));
      const actual = stop?.left ?? stop?.arrived;
      if (cancelled || stop?.outcome !== 'served' || actual == null) return [];
      return [minutesLate(stop.scheduled * 1000, actual * 1000)];
    })
    .slice(0, RUNS_COUNTED);
}

export function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** Typical lateness by train, and track use, over each train's last 20 runs at a station. */
export function insightsAt(stationId: string, trains: (readonly RunRecord[])[]): InsightsReply {
  const trainsAtStation = trains.filter((records) =>
    records.some(({ stops }) => stops.some(atStation(stationId))),
  );
  return {
    trains: trainsAtStation
      .flatMap((records) => {
        const delays = delaysAt(records, stationId);
        if (delays.length === 0) return [];
        return {
          tripNumber: records[0]!.number,
          runs: delays.length,
          medianDelayMin: Math.floor(median(delays)),
          lateRuns: delays.filter((minutes) => minutes >= LATE_FROM_MIN).length,
        };
      })
      .sort((a, b) => a.tripNumber.localeCompare(b.tripNumber, 'en', { numeric: true })),
    tracks: countTracks(trainsAtStation.flatMap((records) => trackLogAt(records, stationId).rows)),
  };
}
