import type {
  Connection,
  TrainConnectionCheckReply,
  ConnectionProblem,
} from '@rail/shared/schemas/connections';
import type { BoardContext } from '../boards/board-context';
import { isServed } from '../runs/expected-times';
import type { Run } from '../runs/run';
import { ACCESS_DROP_OFF, NO_INDEX } from '../timetable/packed';
import { withBestChangeStations } from './change-stations';
import type { ConnectionKey, StopKey } from './connection-id';
import {
  buildConnection,
  hasRideLeftStop,
  currentRunOfRide,
  type StationPair,
} from './connection-reply';
import { SEARCH_FORWARD } from './hops';
import { hopIndexOf } from './hop-index';
import { searchItineraries } from './search';
import {
  stopAllowsAccess,
  liveSearchRun,
  toSeconds,
  type Itinerary,
  type ItineraryRide,
} from './search-run';
import { stopIndexOf } from './stop-index';
import { FORBIDDEN_TRANSFER_SECONDS, type TransferRules } from './transfer-rules';

/** The nearest `seq` wins, since a new timetable may renumber a run's stops. */
function findStop(
  { timetable }: BoardContext,
  { stopTimes }: Run,
  { stationId, seq }: StopKey,
): number {
  const [nearest] = stopTimes
    .filter((stopTime) => stopTime.stationId === timetable.station(stationId)?.id)
    .sort((a, b) => Math.abs(a.seq - seq) - Math.abs(b.seq - seq));
  return nearest ? stopTimes.indexOf(nearest) : NO_INDEX;
}

function walkSeconds(
  { timetable }: BoardContext,
  rules: TransferRules,
  fromId: string,
  toId: string,
): number {
  const { stations } = stopIndexOf(timetable);
  const links = rules.links(SEARCH_FORWARD)[stations.get(fromId)!]!;
  return links.find(({ station }) => station === stations.get(toId))?.walk ?? NO_INDEX;
}

/** Undefined when the timetable no longer has one of its trains, stops, changes or walks. */
function findItinerary(
  context: BoardContext,
  rules: TransferRules,
  stations: StationPair,
  legs: ConnectionKey['legs'],
): Itinerary | undefined {
  const rides: ItineraryRide[] = [];
  for (const { tripId, from: fromKey, to: toKey } of legs) {
    // A train that the operator has hidden is a cancelled one to the rider who chose it.
    const current = context.findRun(tripId) ?? context.liveRuns.get(tripId);
    if (!current) return undefined;
    const run = liveSearchRun(context.timetable, current, NO_INDEX, null);
    const [from, to] = [findStop(context, current, fromKey), findStop(context, current, toKey)];
    if (from === NO_INDEX || to <= from) return undefined;
    const last = rides.at(-1);
    if (last && rules.secondsToChange(last.run, last.to, run, from) === FORBIDDEN_TRANSFER_SECONDS)
      return undefined;
    rides.push({ run, from, to });
  }
  const stationAt = (ride: ItineraryRide, end: 'from' | 'to'): string =>
    ride.run.unpack().stopTimes[ride[end]]!.stationId;
  const walkBefore = walkSeconds(
    context,
    rules,
    stations.fromStationId,
    stationAt(rides[0]!, 'from'),
  );
  const walkAfter = walkSeconds(
    context,
    rules,
    stationAt(rides.at(-1)!, 'to'),
    stations.toStationId,
  );
  return walkBefore === NO_INDEX || walkAfter === NO_INDEX
    ? undefined
    : { rides, walkBefore, walkAfter };
}

function findProblem(
  context: BoardContext,
  { rides }: Itinerary,
  { changes }: Connection,
): ConnectionProblem | null {
  for (const [legIndex, ride] of rides.entries()) {
    const { stopTimes } = currentRunOfRide(context, ride);
    const problemAt = (index: number, kind: ConnectionProblem['kind']): ConnectionProblem => ({
      kind,
      legIndex,
      stationId: stopTimes[index]!.stationId,
    });
    const unservedAt = (index: number): ConnectionProblem =>
      problemAt(index, stopTimes[index]!.cancelled ? 'Cancelled' : 'Skipped');
    const status = changes[legIndex - 1]?.status;
    if (!isServed(stopTimes[ride.from]!)) return unservedAt(ride.from);
    if (status === 'Missed') return problemAt(ride.from, 'MissedChange');
    // Once the next train has left, a rider who kept to a tight change is taken to be on it.
    if (status === 'Tight' && !hasRideLeftStop(context, ride, ride.from))
      return problemAt(ride.from, 'TightChange');
    if (!isServed(stopTimes[ride.to]!)) return unservedAt(ride.to);
  }
  return null;
}

/** Where a rider who has boarded can still get off, or else where they must have. */
function possibleExits(context: BoardContext, ride: ItineraryRide): number[] {
  const exits = Array.from({ length: ride.run.stopCount }, (_, index) => index).filter(
    (index) => index > ride.from && stopAllowsAccess(ride.run, index, ACCESS_DROP_OFF),
  );
  const ahead = exits.filter((index) => !hasRideLeftStop(context, ride, index));
  if (exits.includes(ride.to) && !ahead.includes(ride.to)) return [ride.to];
  return ahead.length > 0 ? ahead : exits.slice(-1);
}

/** The earliest arrival from wherever the connection has brought the rider so far. */
function findOnwardItinerary(
  context: BoardContext,
  rules: TransferRules,
  stations: StationPair,
  { rides, walkBefore }: Itinerary,
  { kind, legIndex }: ConnectionProblem,
): Itinerary | undefined {
  const network = hopIndexOf(context.snapshot);
  const query = {
    ...stations,
    direction: SEARCH_FORWARD,
    time: toSeconds(context.now),
    count: 1,
  } as const;
  const current = rides
    .slice(0, kind === 'MissedChange' ? legIndex : legIndex + 1)
    .findLastIndex(
      (ride) =>
        isServed(currentRunOfRide(context, ride).stopTimes[ride.from]!) &&
        hasRideLeftStop(context, ride, ride.from) &&
        possibleExits(context, ride).length > 0,
    );
  const ride = rides[current];
  if (!ride) {
    const { run, from } = rides[0]!;
    const plannedStart = toSeconds(run.unpack().stopTimes[from]!.departure) - walkBefore;
    const [found] = searchItineraries(network, rules, {
      ...query,
      time: Math.max(query.time, plannedStart),
    });
    return found && { ...found, rides: withBestChangeStations(rules, found.rides) };
  }
  const exits = possibleExits(context, ride);
  const [found] = searchItineraries(network, rules, {
    ...query,
    ridesUnderWay: exits.map((to) => ({ ...ride, to })),
  });
  if (!found) return undefined;
  const onward = withBestChangeStations(rules, found.rides, exits);
  return { rides: [...rides.slice(0, current), ...onward], walkBefore, walkAfter: found.walkAfter };
}

/** A connection as it stands now. Undefined when the timetable no longer has it. */
export function checkConnection(
  context: BoardContext,
  rules: TransferRules,
  { fromStationId, toStationId, legs }: ConnectionKey,
): TrainConnectionCheckReply | undefined {
  const [from, to] = [
    context.timetable.station(fromStationId),
    context.timetable.station(toStationId),
  ];
  if (!from || !to || from === to) return undefined;
  const stations = { fromStationId: from.id, toStationId: to.id };
  const itinerary = findItinerary(context, rules, stations, legs);
  if (!itinerary) return undefined;
  const connection = buildConnection(context, rules, stations, itinerary);
  const problem = findProblem(context, itinerary, connection);
  const wayOn = problem && findOnwardItinerary(context, rules, stations, itinerary, problem);
  const alternative = wayOn ? buildConnection(context, rules, stations, wayOn) : null;
  return { connection, problem, alternative, ...context.freshness };
}
