import { isBoardable } from '@/components/rail/trainLabels';
import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import type { BoardReply, Departure, PossibleStop } from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import { withoutStaleStatus, expectedAt, type Staleness } from '@/lib/staleness';

/** A board, in the groups that the screen shows. Every train is in exactly one of them. */
export interface Board {
  /** The first train that the rider can really take. */
  next: Departure | undefined;
  /** The others of the next 90 minutes, in timetable order. */
  soon: Departure[];
  later: Departure[];
  /** On a kept board, the trains whose time has passed since. */
  past: Departure[];
  mayAlsoStop: PossibleStop[];
}

function expectedMs(train: Departure): number {
  return Date.parse(expectedAt(train));
}

export function groupBoard(reply: BoardReply, staleness: Staleness, nowMs: number): Board {
  const [soon, later] = [reply.departures, reply.later].map((trains) =>
    trains.map((train) => withoutStaleStatus(train, staleness)),
  ) as [Departure[], Departure[]];
  // While the board is refreshed, the server alone decides that a train has left.
  const isPast = (ms: number): boolean => staleness.kept && ms < nowMs;
  const all = [...soon, ...later];
  const past = all.filter((train) => isPast(expectedMs(train)));
  const [next] = all
    .filter((train) => isBoardable(train) && !past.includes(train))
    .sort((a, b) => expectedMs(a) - expectedMs(b));
  const isListed = (train: Departure): boolean => train !== next && !past.includes(train);
  return {
    next,
    soon: soon.filter(isListed),
    later: later.filter(isListed),
    past,
    mayAlsoStop: reply.mayAlsoStop.filter(({ aroundAt }) => !isPast(Date.parse(aroundAt))),
  };
}

/** The trains due before the next one that will not take the rider there. */
export function unusableBefore({ next, soon }: Board): Departure[] {
  return soon.filter(
    (train) => next && !isBoardable(train) && expectedMs(train) <= expectedMs(next),
  );
}

/** With a destination, leaves out the alerts that are only about lines which do not go there. */
export function alertsOnRoute(alerts: ServiceAlert[], from: Station, to?: Station): ServiceAlert[] {
  const direct = from.lineIds.filter((id) => to?.lineIds.includes(id));
  if (direct.length === 0) return alerts;
  return alerts.filter(
    ({ lineIds, stationIds }) =>
      lineIds.length === 0 ||
      lineIds.some((id) => direct.includes(id)) ||
      stationIds.some((id) => id === from.id || id === to?.id),
  );
}
