import { MINUTE, type SimulatedStop, type SimulatedRun } from './simulated-run';
import { STATIONS, TERMINAL } from './network';
import { INNER_STOP_INDEX, JUNCTION_INDEX } from './trains';

/** One run at one station. */
export interface Example {
  tripId: string;
  tripNumber: string;
  destination: string;
  stationId: string;
  stationName: string;
}

export interface Examples {
  /** On track 3 in exactly 15 of its last 20 runs, with no track posted yet. */
  predictedTrack: Example | null;
  /** The station was skipped on exactly 4 of the last 5 runs. */
  maySkip: (Example & { fromStationId: string }) | null;
  /** The station is not in its timetable, but was served on exactly 4 of the last 5 runs. */
  mayAdd: (Example & { fromStationId: string }) | null;
  /** Under way: it has left `passedStationId`, and reaches the station in 15 minutes or more. */
  enRoute: (Example & { passedStationId: string }) | null;
}

/** Far enough off that no track is posted, and near enough to be on the 90-minute board. */
const MIN_LEAD_MS = 25 * MINUTE;

function exampleAt({ planned }: SimulatedRun, stationId: string): Example {
  const { id: tripId, number: tripNumber, destination } = planned;
  return { tripId, tripNumber, destination, stationId, stationName: STATIONS.get(stationId)!.name };
}

/** Upcoming runs that show each feature, whatever the hour. `journeys` are earliest first. */
export function findExamples(runs: SimulatedRun[], now: number): Examples {
  const running = runs.filter(({ cancelled, extra }) => !cancelled && !extra);
  const next = (routeId: string, index: number): Example | undefined => {
    const run = running.find(
      ({ train: { route, stopChangeAt: habitAt, routeStops: passages }, planned }) =>
        route.id === routeId &&
        habitAt === route.stations[INNER_STOP_INDEX]!.id &&
        planned.calls[0]!.departure + (passages[index]!.minute - passages[0]!.minute) * MINUTE >
          now + MIN_LEAD_MS,
    );
    return run && exampleAt(run, run.train.route.stations[index]!.id);
  };
  const hinted = (routeId: string): Examples['maySkip'] => {
    const example = next(routeId, INNER_STOP_INDEX);
    return example ? { ...example, fromStationId: TERMINAL.id } : null;
  };

  const stopsAhead = ({ stops: halts }: SimulatedRun): SimulatedStop[] =>
    halts.filter(({ plan, skipped, arrival }) => plan && !skipped && arrival > now + 15 * MINUTE);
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
