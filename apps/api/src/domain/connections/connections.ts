import type {
  Connection,
  ConnectionsReply,
  DayConnectionsReply,
} from '@rail/shared/schemas/connections';
import { BoardContext } from '../boards/board-context';
import { NO_PREDICTIONS } from '../boards/boards';
import { emptySnapshot } from '../runs/build-snapshot';
import { nextFeedStateChange } from '../runs/freshness';
import { expectedDeparture } from '../runs/progress';
import { endOfNight } from '../timetable/night';
import { localDate, wallClockToInstant } from '../timetable/time-zone';
import { weakMemoize } from '../weak-memoize';
import { withBestChangeStations } from './change-stations';
import { buildConnection, hasRideLeftStop, type StationPair } from './connection-reply';
import { SEARCH_BACKWARD, SEARCH_FORWARD, HOUR_SECONDS } from './hops';
import { hopIndexOf } from './hop-index';
import { MAX_CONNECTION_SECONDS, searchItineraries, type ItineraryQuery } from './search';
import { departureSecondsAt, toSeconds, type Itinerary } from './search-run';
import type { TransferRules } from './transfer-rules';

const LISTED_CONNECTIONS = 6;
/** A train that is still on the board this long after its estimate no longer has one to plan by. */
const MAX_OVERDUE_SECONDS = 5 * 60;
/** A day's night is over this long after its first midnight, also when the clocks go back. */
const LONGEST_DAY_SECONDS = 30 * HOUR_SECONDS;

/** A list is searched again this often, since later trains keep coming within its 24 hours. */
const MAX_UNCHANGED_MS = 30_000;

/** With neither time, the rider leaves now. Times are milliseconds since 1970. */
export interface ConnectionsQuery extends StationPair {
  departAt?: number;
  arriveBy?: number;
}

const startOf = ({ rides, walkBefore }: Itinerary): number =>
  departureSecondsAt(rides[0]!.run, rides[0]!.from) - walkBefore;

function findItineraries(
  context: BoardContext,
  rules: TransferRules,
  query: ItineraryQuery,
): Itinerary[] {
  return searchItineraries(hopIndexOf(context.snapshot), rules, query).sort(
    (a, b) => startOf(a) - startOf(b),
  );
}

function describe(
  context: BoardContext,
  rules: TransferRules,
  stations: StationPair,
  itineraries: Itinerary[],
): Connection[] {
  return itineraries.map((itinerary) =>
    buildConnection(context, rules, stations, {
      ...itinerary,
      rides: withBestChangeStations(rules, itinerary.rides),
    }),
  );
}

/** How long ago the trains that are still on a station's board were expected to leave, at most. */
function overdueSeconds(context: BoardContext, stationId: string): number {
  let overdue = 0;
  for (const { run, index } of context.liveIndex.departures(stationId)) {
    const seconds = toSeconds(context.now) - toSeconds(expectedDeparture(run.stopTimes[index]!));
    if (seconds > overdue && seconds <= MAX_OVERDUE_SECONDS && !run.stopTimes[index]!.passed)
      overdue = seconds;
  }
  return overdue;
}

export function buildConnections(
  context: BoardContext,
  rules: TransferRules,
  { fromStationId, toStationId, departAt, arriveBy }: ConnectionsQuery,
): ConnectionsReply {
  const { now } = context;
  const time = arriveBy ?? departAt ?? now;
  const leavesNow = (arriveBy ?? departAt) === undefined;
  const query: ItineraryQuery = {
    fromStationId,
    toStationId,
    direction: arriveBy === undefined ? SEARCH_FORWARD : SEARCH_BACKWARD,
    time: toSeconds(time),
    count: LISTED_CONNECTIONS,
    leavesNow,
    overdue: leavesNow ? overdueSeconds(context, fromStationId) : 0,
  };
  const found = findItineraries(context, rules, query);
  // Only a question about the past is answered with trains that have left.
  const itineraries = found.filter(
    ({ rides }) => time < now || !rides.some((ride) => hasRideLeftStop(context, ride, ride.from)),
  );
  return {
    connections: describe(context, rules, query, itineraries),
    exhaustive: found.length < LISTED_CONNECTIONS,
    ...context.freshness,
  };
}

/** Without new data, a list changes only when its first train leaves, or its live data ages. */
export function connectionsValidUntil(
  { now, snapshot }: BoardContext,
  { connections }: ConnectionsReply,
): number {
  const firstLeaves = connections[0] ? Date.parse(connections[0].departsAt) : Infinity;
  return Math.min(firstLeaves, now + MAX_UNCHANGED_MS, nextFeedStateChange(snapshot.feedAt, now));
}

const timetableOnly = weakMemoize(emptySnapshot);

/** Every planned connection that leaves on a calendar day, or in the night that follows it. */
export function buildDayConnections(
  { timetable, now }: BoardContext,
  rules: TransferRules,
  stations: StationPair,
  day?: string,
): DayConnectionsReply {
  const timeZone = timetable.timeZoneOf(stations.fromStationId);
  const today = localDate(now, timeZone);
  const date = day ?? today;
  const context = new BoardContext(timetableOnly(timetable), NO_PREDICTIONS, now);
  const found = findItineraries(context, rules, {
    ...stations,
    direction: SEARCH_FORWARD,
    time: toSeconds(wallClockToInstant(Date.parse(date), timeZone)),
    startWithin: LONGEST_DAY_SECONDS,
    endWithin: LONGEST_DAY_SECONDS + MAX_CONNECTION_SECONDS,
  });
  const startsMs = found.map((itinerary) => startOf(itinerary) * 1000);
  const end = endOfNight(startsMs, date, timeZone);
  const itineraries = found.filter((_, at) => startsMs[at]! < end);
  return { date, today, connections: describe(context, rules, stations, itineraries) };
}
