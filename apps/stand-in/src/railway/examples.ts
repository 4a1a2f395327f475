import { MINUTE, type Halt, type Journey } from './journey';
import { PLACES, TERMINAL } from './network';
import { INNER_STOP, JUNCTION } from './trains';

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
const SOONEST_MS = 25 * MINUTE;

function exampleAt({ planned }: Journey, stationId: string): Example {
  const { id: tripId, number: tripNumber, destination } = planned;
  return { tripId, tripNumber, destination, stationId, stationName: PLACES.get(stationId)!.name };
}

/** Upcoming runs that show each feature, whatever the hour. `journeys` are earliest first. */
export function examplesAmong(journeys: Journey[], now: number): Examples {
  const running = journeys.filter(({ cancelled, extra }) => !cancelled && !extra);
  const next = (routeId: string, index: number): Example | undefined => {
    const journey = running.find(
      ({ train: { route, habitAt, passages }, planned }) =>
        route.id === routeId &&
        habitAt === route.places[INNER_STOP]!.id &&
        planned.calls[0]!.departure + (passages[index]!.minute - passages[0]!.minute) * MINUTE >
          now + SOONEST_MS,
    );
    return journey && exampleAt(journey, journey.train.route.places[index]!.id);
  };
  const hinted = (routeId: string): Examples['maySkip'] => {
    const example = next(routeId, INNER_STOP);
    return example ? { ...example, fromStationId: TERMINAL.id } : null;
  };

  const ahead = ({ halts }: Journey): Halt[] =>
    halts.filter(({ plan, skipped, arrival }) => plan && !skipped && arrival > now + 15 * MINUTE);
  const [moving] = running
    .filter((journey) => journey.halts[0]!.departure < now - MINUTE && ahead(journey).length > 1)
    .sort((a, b) => ahead(b).length - ahead(a).length);

  return {
    predictedTrack: next('RIV', JUNCTION) ?? null,
    maySkip: hinted('RIV'),
    mayAdd: hinted('HLD'),
    enRoute: moving
      ? {
          ...exampleAt(moving, ahead(moving).at(-1)!.stationId),
          passedStationId: moving.halts[0]!.stationId,
        }
      : null,
  };
}
