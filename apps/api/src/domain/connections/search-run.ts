import { expectedTimes, isServed } from '../runs/expected-times';
import type { Run } from '../runs/run';
import { ACCESS_DROP_OFF, NO_INDEX, ACCESS_PICK_UP } from '../timetable/packed';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { stopIndexOf } from './stop-index';

/** A run as the search reads it: rows of numbers. Times are in seconds. */
export interface SearchRun {
  /** Differs between any two runs that one search can meet. */
  key: number;
  /** Positions in the packed timetable, or `NO_INDEX`. */
  trip: number;
  route: number;
  stopTimes: Record<'stop' | 'arrival' | 'departure' | 'access', Int32Array>;
  firstRow: number;
  stopCount: number;
  /** Added to a row's times, it gives seconds since 1970. */
  origin: number;
  /** The run as an object. Only the runs of a result are unpacked. */
  unpack(): ScheduledRun;
}

/** Part of a run, between the indexes of two of its stops. */
export interface ItineraryRide {
  run: SearchRun;
  from: number;
  to: number;
}

/** A result of the search. The walks at its two ends are in seconds. */
export interface Itinerary {
  rides: ItineraryRide[];
  walkBefore: number;
  walkAfter: number;
}

export const toSeconds = (ms: number): number => Math.floor(ms / 1000);

export const stopIndexAt = (run: SearchRun, index: number): number =>
  run.stopTimes.stop[run.firstRow + index]!;

export const arrivalSecondsAt = (run: SearchRun, index: number): number =>
  run.origin + run.stopTimes.arrival[run.firstRow + index]!;

export const departureSecondsAt = (run: SearchRun, index: number): number =>
  run.origin + run.stopTimes.departure[run.firstRow + index]!;

/** `access` is `ACCESS_PICK_UP` or `ACCESS_DROP_OFF`. */
export const stopAllowsAccess = (run: SearchRun, index: number, access: number): boolean =>
  (run.stopTimes.access[run.firstRow + index]! & access) !== 0;

/** A run with its estimates, skips and cancellation, as the live feed had them at `feedAt`. */
export function liveSearchRun(
  timetable: Timetable,
  run: Run,
  key: number,
  feedAt: number | null,
): SearchRun {
  const { stations, stops, routes, stationOfStop } = stopIndexOf(timetable);
  const stopCount = run.stopTimes.length;
  const column = (): Int32Array => new Int32Array(stopCount);
  const stopTimes = { stop: column(), arrival: column(), departure: column(), access: column() };
  const origin = toSeconds(run.stopTimes[0]!.departure);
  const times = expectedTimes(run);

  run.stopTimes.forEach((stopTime, index) => {
    const { arrival, departure } = times[index]!;
    if (isServed(stopTime)) {
      const leftEarly = stopTime.passed && departure > (feedAt ?? Infinity);
      stopTimes.access[index] =
        (stopTime.pickUp && !leftEarly ? ACCESS_PICK_UP : 0) |
        (stopTime.setDown ? ACCESS_DROP_OFF : 0);
    }
    // An added stop may be known only by its station.
    stopTimes.stop[index] =
      stops.get(stopTime.stopId) ??
      stationOfStop.indexOf(stations.get(stopTime.stationId) ?? NO_INDEX);
    stopTimes.arrival[index] = toSeconds(arrival) - origin;
    stopTimes.departure[index] = toSeconds(departure) - origin;
  });

  return {
    key,
    // By its id, since a live run can be older than the edition.
    trip: timetable.day(run.serviceDate).runsWith('id', run.id)[0]?.tripIndex ?? NO_INDEX,
    route: routes.get(run.routeId) ?? NO_INDEX,
    stopTimes,
    firstRow: 0,
    stopCount,
    origin,
    unpack: () => run,
  };
}
