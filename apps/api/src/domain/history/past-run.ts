import { MINUTE_MS } from '../runs/freshness';
import type { StopTime } from '../runs/run';
import { recordedStopOutcome, type RunRecord } from './run-record';

/** A recorded stop as the rules read it. Times are whole minutes, and unknown is null. */
export interface PastStop {
  serviceDate: string;
  stationId: string;
  listed: boolean;
  outcome: StopTime['outcome'];
  track: string | null;
  plannedTrack: string | null;
  /** The scheduled departure, counted from midnight UTC of the service date. */
  scheduledMin: number;
  /** Both are counted from the scheduled departure. */
  arrivedMin: number | null;
  leftMin: number | null;
}

export interface PastRun {
  serviceDate: string;
  cancelled: boolean;
  stops: PastStop[];
}

const minutesBetween = (from: number, to: number | null): number | null =>
  to === null ? null : Math.floor((to - from) / 60);

export function toPastRun({ serviceDate, cancelled, stops }: RunRecord): PastRun {
  const midnight = Date.parse(serviceDate) / 1000;
  return {
    serviceDate,
    cancelled,
    stops: stops.map((stop) => ({
      serviceDate,
      stationId: stop.stationId,
      listed: stop.listed,
      outcome: recordedStopOutcome(stop),
      track: stop.track,
      plannedTrack: stop.plannedTrack ?? null,
      scheduledMin: minutesBetween(midnight, stop.scheduled)!,
      arrivedMin: minutesBetween(stop.scheduled, stop.arrived),
      leftMin: minutesBetween(stop.scheduled, stop.left),
    })),
  };
}

/** In milliseconds since 1970. */
export const scheduledTimeOf = ({ serviceDate, scheduledMin }: PastStop): number =>
  Date.parse(serviceDate) + scheduledMin * MINUTE_MS;
