import { chance, pick } from './chance';
import { ROUTES, type Place, type Route } from './network';

/** A station that a train runs through. Times are minutes into the service day. */
export interface Passage {
  place: Place;
  minute: number;
  /** False where an express is timetabled to run through. */
  listed: boolean;
}

export interface Train {
  number: string;
  route: Route;
  outbound: boolean;
  weekdaysOnly: boolean;
  passages: Passage[];
  /** A station where, on four days in five, it does the opposite of its timetable, unannounced. */
  habitAt: string | null;
}

type Pattern = 'local' | 'express' | 'peak';

/** The first station out of the terminal, where two lines share the track. */
export const INNER_STOP = 1;
export const JUNCTION = 2;
const LAST_STOP_PASSED_BY_EXPRESS = 5;
const PEAK_HOURS = { inbound: [6, 7, 8], outbound: [16, 17, 18] };
/** The service day ends at 03:00, so the last trains have times past 24:00. */
const HOURS = Array.from({ length: 24 }, (_, index) => index + 3);
const PATTERNS = {
  local: { series: 0, minute: 0 },
  express: { series: 100, minute: 30 },
  peak: { series: 200, minute: 18 },
};

function passagesOf(route: Route, outbound: boolean, express: boolean, start: number): Passage[] {
  const order = [...route.places.keys()];
  if (!outbound) order.reverse();
  let minute = start;
  return order.map((index, step) => {
    const listed =
      !express || index === 0 || index === JUNCTION || index > LAST_STOP_PASSED_BY_EXPRESS;
    if (step > 0) minute += route.places[outbound ? index : index + 1]!.minutes + Number(listed);
    return { place: route.places[index]!, minute, listed };
  });
}

function trainOf(line: number, pattern: Pattern, outbound: boolean, hour: number): Train {
  const route = ROUTES[line]!;
  const { series, minute } = PATTERNS[pattern];
  const number = String((line + 1) * 1000 + series + hour * 2 + Number(outbound));
  const start = hour * 60 + ((minute + line * 11 + (outbound ? 4 : 9)) % 60);
  const passages = passagesOf(route, outbound, pattern === 'express', start);
  // One train an hour on each shared stretch keeps both kinds of hint on its board at any time.
  const regular = outbound && line < 4 && pattern === (line % 2 === 0 ? 'local' : 'express');
  const occasional = chance('habit', number) < 0.08;
  const elsewhere = pick(route.places.slice(JUNCTION + 1, -1), 'habit at', number);
  const habitAt = regular ? route.places[INNER_STOP]!.id : occasional ? elsewhere.id : null;
  return { number, route, outbound, weekdaysOnly: pattern === 'peak', passages, habitAt };
}

/** Every train of the timetable, by number. */
export const TRAINS = new Map(
  ROUTES.flatMap((_, line) =>
    [true, false].flatMap((outbound) => [
      ...HOURS.map((hour) => trainOf(line, 'local', outbound, hour)),
      ...(line % 2 === 1 ? HOURS : []).map((hour) => trainOf(line, 'express', outbound, hour)),
      ...PEAK_HOURS[outbound ? 'outbound' : 'inbound'].map((hour) =>
        trainOf(line, 'peak', outbound, hour),
      ),
    ]),
  ).map((train) => [train.number, train]),
);
