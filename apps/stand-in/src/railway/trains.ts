import { seededRandom, seededPick } from './seeded-random';
import { BRANCH_ROUTE, ROUTES, type NetworkStation, type Route } from './network';

/** A station that a train runs through. Times are minutes into the service day. */
export interface RouteStop {
  station: NetworkStation;
  minute: number;
  /** False where an express is timetabled to run through. */
  listed: boolean;
}

export interface Train {
  number: string;
  route: Route;
  outbound: boolean;
  weekdaysOnly: boolean;
  routeStops: RouteStop[];
  /** A station where, on four days in five, it does the opposite of its timetable, unannounced. */
  stopChangeAt: string | null;
}

type Pattern = 'local' | 'express' | 'peak';

/** The first station out of the terminal, where two lines share the track. */
export const INNER_STOP_INDEX = 1;
export const JUNCTION_INDEX = 2;
const LAST_STOP_PASSED_BY_EXPRESS = 5;
const PEAK_HOURS = { inbound: [6, 7, 8], outbound: [16, 17, 18] };
/** The service day ends at 03:00, so the last trains have times past 24:00. */
const HOURS = Array.from({ length: 24 }, (_, index) => index + 3);
const PATTERNS = {
  local: { series: 0, minute: 0 },
  express: { series: 100, minute: 30 },
  peak: { series: 200, minute: 18 },
};

function routeStopsOf(
  route: Route,
  outbound: boolean,
  express: boolean,
  start: number,
): RouteStop[] {
  const order = [...route.stations.keys()];
  if (!outbound) order.reverse();
  let minute = start;
  return order.map((index, step) => {
    const listed =
      !express || index === 0 || index === JUNCTION_INDEX || index > LAST_STOP_PASSED_BY_EXPRESS;
    if (step > 0)
      minute += route.stations[outbound ? index : index + 1]!.minutesFromPrevious + Number(listed);
    return { station: route.stations[index]!, minute, listed };
  });
}

function buildTrain(line: number, pattern: Pattern, outbound: boolean, hour: number): Train {
  const route = ROUTES[line]!;
  const { series, minute } = PATTERNS[pattern];
  const number = String((line + 1) * 1000 + series + hour * 2 + Number(outbound));
  const start = hour * 60 + ((minute + line * 11 + (outbound ? 4 : 9)) % 60);
  const routeStops = routeStopsOf(route, outbound, pattern === 'express', start);
  // One train an hour on each shared stretch keeps both kinds of hint on its board at any time.
  const regular = outbound && line < 4 && pattern === (line % 2 === 0 ? 'local' : 'express');
  const occasional = seededRandom('habit', number) < 0.08;
  const elsewhere = seededPick(route.stations.slice(JUNCTION_INDEX + 1, -1), 'habit at', number);
  const stopChangeAt = regular
    ? route.stations[INNER_STOP_INDEX]!.id
    : occasional
      ? elsewhere.id
      : null;
  return { number, route, outbound, weekdaysOnly: pattern === 'peak', routeStops, stopChangeAt };
}

const MAIN_LINE_TRAINS = ROUTES.flatMap((_, line) =>
  [true, false].flatMap((outbound) => [
    ...HOURS.map((hour) => buildTrain(line, 'local', outbound, hour)),
    ...(line % 2 === 1 ? HOURS : []).map((hour) => buildTrain(line, 'express', outbound, hour)),
    ...PEAK_HOURS[outbound ? 'outbound' : 'inbound'].map((hour) =>
      buildTrain(line, 'peak', outbound, hour),
    ),
  ]),
);

export const TRANSFER_STATION = BRANCH_ROUTE.stations[0]!;
/** Less than an ordinary change takes, so the trains connect only because the transfer is timed. */
const TRANSFER_MINUTES = 4;

/** The branch train that leaves just after an outbound local, or arrives just before an inbound one. */
function buildShuttle({ number, outbound, routeStops }: Train): Train {
  const { minute } = routeStops.find(({ station }) => station === TRANSFER_STATION)!;
  const runningMinutes = routeStopsOf(BRANCH_ROUTE, outbound, false, 0).at(-1)!.minute;
  const start = outbound ? minute + TRANSFER_MINUTES : minute - TRANSFER_MINUTES - runningMinutes;
  return {
    number: `6${number.slice(1)}`,
    route: BRANCH_ROUTE,
    outbound,
    weekdaysOnly: false,
    routeStops: routeStopsOf(BRANCH_ROUTE, outbound, false, start),
    stopChangeAt: null,
  };
}

const SHUTTLES_BY_LOCAL = new Map(
  [true, false]
    .flatMap((outbound) => HOURS.map((hour) => buildTrain(0, 'local', outbound, hour)))
    .map((local) => [local.number, buildShuttle(local)]),
);

/** The number of the train that each train has a timed transfer to. */
export const TIMED_TRANSFERS = new Map(
  [...SHUTTLES_BY_LOCAL].map(([local, { number, outbound }]) =>
    outbound ? [local, number] : [number, local],
  ),
);

/** Every train of the timetable, by number. */
export const TRAINS = new Map(
  [...MAIN_LINE_TRAINS, ...SHUTTLES_BY_LOCAL.values()].map((train) => [train.number, train]),
);
