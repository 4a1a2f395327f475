import type { ConnectionChange } from '@rail/shared/schemas/connections';
import type { PastRun } from '../history/past-run';
import type { TrainHistory } from '../history/train-history';
import { weakMemoize } from '../weak-memoize';

const MAX_DAYS = 20;
const MIN_DAYS = 5;

/** What a past run did at one station. Times are minutes into its date, and unknown is null. */
interface PastVisit {
  serviceDate: string;
  didNotStop: boolean;
  arrived: number | null;
  left: number | null;
}

function visitOf({ serviceDate, cancelled, stops }: PastRun, stationId: string): PastVisit {
  const stop = stops.find((one) => one.stationId === stationId);
  const timeOf = (minutes: number | null = null): number | null =>
    minutes === null ? null : stop!.scheduledMin + minutes;
  return {
    serviceDate,
    didNotStop: stop?.outcome === 'skipped' || (cancelled && stop?.outcome !== 'served'),
    arrived: timeOf(stop?.arrivedMin),
    left: timeOf(stop?.leftMin),
  };
}

const visitsByStation = weakMemoize<TrainHistory, Map<string, PastVisit[]>>(() => new Map());

/** A train's earlier runs at a station, newest first. */
export function pastVisitsToStation(history: TrainHistory, stationId: string): PastVisit[] {
  const byStation = visitsByStation(history);
  if (!byStation.has(stationId)) {
    byStation.set(
      stationId,
      Array.from(history.runs(), (run) => visitOf(run, stationId)),
    );
  }
  return byStation.get(stationId)!;
}

/**
 * On how many recent days a change could be made. A cancellation or a skip counts against it. A day
 * on which the feed did not show both trains is left out.
 */
export function changeSuccessHistory(
  arrivals: PastVisit[],
  departures: PastVisit[],
  neededSeconds: number,
): ConnectionChange['history'] {
  let [made, days, at] = [0, 0, 0];
  for (const first of arrivals) {
    while (at < departures.length && departures[at]!.serviceDate > first.serviceDate) at += 1;
    const second = departures[at];
    if (second?.serviceDate !== first.serviceDate) continue;
    if (!first.didNotStop && !second.didNotStop) {
      if (first.arrived === null || second.left === null) continue;
      if ((second.left - first.arrived) * 60 >= neededSeconds) made += 1;
    }
    if ((days += 1) === MAX_DAYS) break;
  }
  return days < MIN_DAYS ? null : { made, days };
}
