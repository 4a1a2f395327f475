import { groupBy } from '../../../domain/group-by';
import { metresBetween } from '../../../domain/position/geometry';
import {
  TRIP_FLAG_BUS,
  ACCESS_DROP_OFF,
  NO_INDEX,
  ACCESS_PICK_UP,
} from '../../../domain/timetable/packed';
import { GTFS_FEED_LIMITS } from './limits';
import { TRANSFER_IN_SEAT, TRANSFER_NOT_IN_SEAT, type FeedTransfer } from './read-transfers';
import type { FeedTrip } from './read-trips';
import { concatStops, DAY_SECONDS, type TrainCombiner, type TrainBuilder } from './trains';

/** The longest wait between two trips that only their block and number link. */
const MAX_BLOCK_WAIT_SECONDS = 3600;
/** The longest wait at an in-seat transfer. A longer one is a fault, such as two swapped trip ids. */
const MAX_IN_SEAT_WAIT_SECONDS = 6 * 3600;

/**
 * Joins the trips that riders stay aboard between: those with an in-seat transfer, and those that
 * follow each other with one block and one number.
 */
export function joinThroughTrains(
  builder: TrainBuilder,
  trips: FeedTrip[],
  transfers: FeedTransfer[],
): void {
  /** The stops on either side of the junction are further from each other than from it. */
  function goesStraightOn(a: FeedTrip, b: FeedTrip): boolean {
    const [before, after] = [builder.placeAt(a.end - 2), builder.placeAt(b.start + 1)];
    const legs = [before, after].map((place) => metresBetween(place, builder.placeAt(b.start)));
    return metresBetween(before, after) > Math.max(...legs);
  }

  function link(a: FeedTrip, b: FeedTrip, by: 'transfer' | 'block'): void {
    const maxWait = by === 'transfer' ? MAX_IN_SEAT_WAIT_SECONDS : MAX_BLOCK_WAIT_SECONDS;
    const wait = builder.stopAt(b.start).departure - builder.stopAt(a.end - 1).arrival;
    // A trip that seems to leave before the other arrives is the next service day's.
    const daysApart = Math.max(0, Math.ceil(-wait / DAY_SECONDS));
    const changesDirection = a.route === b.route && a.direction + b.direction === 1;
    // Inbound also becomes outbound where riders stay aboard through a city's centre.
    const reverses = changesDirection && !(by === 'transfer' && goesStraightOn(a, b));
    if (wait + daysApart * DAY_SECONDS > maxWait || reverses || (a.flags ^ b.flags) & TRIP_FLAG_BUS)
      return;
    builder.combine(a, b, daysApart, continueAs);
  }

  const running = new Set(transfers.some(({ type }) => type >= TRANSFER_IN_SEAT) ? trips : []);
  const links = transfers
    .filter(({ type }) => type >= TRANSFER_IN_SEAT)
    .map(({ from, to, type }) => ({ a: from.trip!, b: to.trip!, type }))
    .filter(({ a, b }) => running.has(a) && running.has(b))
    // Where a train divides, the portion that keeps the number is the one that goes on.
    .sort((x, y) => Number(y.a.number === y.b.number) - Number(x.a.number === x.b.number));
  for (const { a, b, type } of links) if (type === TRANSFER_IN_SEAT) link(a, b, 'transfer');

  const forbidden = new Set(
    links
      .filter(({ type }) => type === TRANSFER_NOT_IN_SEAT)
      .map(({ a, b }) => `${a.index} ${b.index}`),
  );
  const inBlocks = trips.filter(({ blockId, number }) => blockId && number);
  const keyAt = ({ blockId, number }: FeedTrip, row: number): string =>
    `${blockId}\n${number}\n${builder.stopAt(row).stationId}`;
  const byStart = groupBy(inBlocks, (trip) => keyAt(trip, trip.start));
  for (const a of inBlocks) {
    for (const b of byStart.get(keyAt(a, a.end - 1)) ?? []) {
      if (!forbidden.has(`${a.index} ${b.index}`)) link(a, b, 'block');
    }
  }
}

const continueAs: TrainCombiner = (first, second) => {
  const [end, start] = [first.stops.at(-1)!, second.stops[0]!];
  const onward = second.stops.slice(1);
  const visited = new Set(first.stops.map(({ stationId }) => stationId));
  const turnsBack = onward.some(({ stationId }) => visited.has(stationId));
  const isTooLong = onward.at(-1)!.departure > GTFS_FEED_LIMITS.hours * 3600;
  if (
    end.stationId !== start.stationId ||
    start.departure < end.arrival ||
    turnsBack ||
    isTooLong
  ) {
    return [];
  }
  const junction = {
    ...start,
    seq: end.seq,
    arrival: end.arrival,
    access: (end.access & ACCESS_DROP_OFF) | (start.access & ACCESS_PICK_UP),
    details: start.details === NO_INDEX ? end.details : start.details,
  };
  return [
    {
      parts: [...first.parts, ...second.parts],
      stops: concatStops([...first.stops.slice(0, -1), junction], onward),
      lastTrip: second.lastTrip,
    },
  ];
};
