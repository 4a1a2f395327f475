import { MINUTE, type SimulatedStop, type SimulatedRun } from './simulated-run';
import { STATIONS, TERMINAL_STATION } from './network';
import type { SimulatedRailway } from './simulated-railway';
import { INNER_STOP_INDEX, JUNCTION_INDEX, TIMED_TRANSFERS, TRANSFER_STATION } from './trains';

/** One run at one station. */
export interface ExampleRun {
  tripId: string;
  tripNumber: string;
  destination: string;
  stationId: string;
  stationName: string;
}

export interface ExampleRuns {
  /** On track 3 in exactly 15 of its last 20 runs, with no track posted yet. */
  predictedTrack: ExampleRun | null;
  /** The station was skipped on exactly 4 of the last 5 runs. */
  maySkip: (ExampleRun & { fromStationId: string }) | null;
  /** The station is not in its timetable, but was served on exactly 4 of the last 5 runs. */
  mayAdd: (ExampleRun & { fromStationId: string }) | null;
  /** Under way: it has left `passedStationId`, and reaches the station in 15 minutes or more. */
  enRoute: (ExampleRun & { passedStationId: string }) | null;
}

/** Far enough off that no track is posted, and near enough to be on the 90-minute board. */
const MIN_LEAD_MS = 25 * MINUTE;

function exampleAt({ planned }: SimulatedRun, stationId: string): ExampleRun {
  const { id: tripId, number: tripNumber, destination } = planned;
  return { tripId, tripNumber, destination, stationId, stationName: STATIONS.get(stationId)!.name };
}

/** Upcoming runs that show each feature, whatever the hour. `runs` are earliest first. */
export function findExampleRuns(runs: SimulatedRun[], now: number): ExampleRuns {
  const running = runs.filter(({ cancelled, extra }) => !cancelled && !extra);
  const next = (routeId: string, index: number): ExampleRun | undefined => {
    const run = running.find(
      ({ train: { route, stopChangeAt, routeStops }, planned }) =>
        route.id === routeId &&
        stopChangeAt === route.stations[INNER_STOP_INDEX]!.id &&
        planned.stopTimes[0]!.departure +
          (routeStops[index]!.minute - routeStops[0]!.minute) * MINUTE >
          now + MIN_LEAD_MS,
    );
    return run && exampleAt(run, run.train.route.stations[index]!.id);
  };
  const hinted = (routeId: string): ExampleRuns['maySkip'] => {
    const example = next(routeId, INNER_STOP_INDEX);
    return example ? { ...example, fromStationId: TERMINAL_STATION.id } : null;
  };

  const stopsAhead = ({ stops }: SimulatedRun): SimulatedStop[] =>
    stops.filter(({ plan, skipped, arrival }) => plan && !skipped && arrival > now + 15 * MINUTE);
  const [moving] = running
    .filter((run) => run.stops[0]!.departure < now - MINUTE && stopsAhead(run).length > 1)
    .sort((a, b) => stopsAhead(b).length - stopsAhead(a).length);

  return {
    predictedTrack: next('RIV', JUNCTION_INDEX) ?? null,
    maySkip: hinted('RIV'),
    mayAdd: hinted('HLD'),
    enRoute: moving
      ? {
          ...exampleAt(moving, stopsAhead(moving).at(-1)!.stationId),
          passedStationId: moving.stops[0]!.stationId,
        }
      : null,
  };
}

/** The first train of a connection, at the station where the rider changes. */
export interface ConnectionExample extends ExampleRun {
  fromStationId: string;
  toStationId: string;
  toStationName: string;
  onwardTripId: string;
  onwardTripNumber: string;
}

/** The next train from the terminal that makes its timed transfer to the branch. */
export function findConnectionExample(
  railway: SimulatedRailway,
  now: number,
): ConnectionExample | null {
  for (let hours = 1; hours <= 6; hours += 1) {
    const runs = railway.runsInFeedAt(now + hours * 60 * MINUTE).filter((run) => !run.cancelled);
    for (const run of runs) {
      if (!run.train.outbound || run.planned.stopTimes[0]!.departure < now + 10 * MINUTE) continue;
      const onward = runs.find(
        ({ train }) => train.number === TIMED_TRANSFERS.get(run.train.number),
      );
      const stop = run.stops.find(({ stationId }) => stationId === TRANSFER_STATION.id);
      if (!onward || !stop || stop.skipped || stop.arrival > onward.planned.stopTimes[0]!.departure)
        continue;
      return {
        ...exampleAt(run, stop.stationId),
        fromStationId: TERMINAL_STATION.id,
        toStationId: onward.stops.at(-1)!.stationId,
        toStationName: onward.planned.destination,
        onwardTripId: onward.planned.id,
        onwardTripNumber: onward.planned.number,
      };
    }
  }
  return null;
}
