import { addToGroup } from '../../../domain/group-by';
import type { Point } from '../../../domain/position/geometry';
import { subtractDaySets, intersectDaySets, shiftDays } from '../../../domain/timetable/day-set';
import type { DaySet } from '../../../domain/timetable/day-set';
import type { PackedTimetable, STOP_TIME_COLUMNS } from '../../../domain/timetable/packed';
import type { StopGroup } from './group-stations';
import type { FeedTrip } from './read-trips';

export const DAY_SECONDS = 86_400;
/** Bounds the work on a feed that links its trips without end. */
const MAX_PARTS = 16;

export type TrainStop = Record<(typeof STOP_TIME_COLUMNS)[number], number> & { stationId: string };

/** What riders see as one train: one of the feed's trips or several, on some days. */
export interface Train {
  /** `dayOffset` is how many days after the train's service date the trip's own is. */
  parts: { trip: FeedTrip; dayOffset: number }[];
  stops: TrainStop[];
  /** The trip whose headsign names the destination. */
  lastTrip: FeedTrip;
  days: DaySet;
}

/** The trains that replace two others on the days when both run, or none to leave them as they are. */
export type TrainCombiner = (first: Train, second: Train) => Omit<Train, 'days'>[];

/** Combines trips into trains. Two trips can share only some of their days, and stay apart on the rest. */
export class TrainBuilder {
  private readonly trainsOfTrip = new Map<FeedTrip, Train[]>();
  private readonly alone = new Map<FeedTrip, Train>();
  private readonly combined: Train[] = [];

  constructor(
    private readonly stopTimes: PackedTimetable['stopTimes'],
    private readonly groupOfStop: StopGroup[],
  ) {}

  stopAt(row: number): TrainStop {
    const { seq, stop, arrival, departure, access, headsign, details } = this.stopTimes;
    return {
      seq: seq[row]!,
      stop: stop[row]!,
      arrival: arrival[row]!,
      departure: departure[row]!,
      access: access[row]!,
      headsign: headsign[row]!,
      details: details[row]!,
      stationId: this.groupOfStop[stop[row]!]!.id,
    };
  }

  placeAt(row: number): Point {
    return this.groupOfStop[this.stopTimes.stop[row]!]!.main;
  }

  /** Offers `combiner` the trains that hold `a` on one date and `b` `daysApart` dates later. */
  combine(a: FeedTrip, b: FeedTrip, daysApart: number, combiner: TrainCombiner): void {
    const offsetOf = (train: Train, trip: FeedTrip): number =>
      train.parts.find((part) => part.trip === trip)!.dayOffset;
    for (const first of this.trainsWith(a)) {
      for (const second of this.trainsWith(b)) {
        if (first === second || first.parts.length + second.parts.length > MAX_PARTS) continue;
        const offset = offsetOf(first, a) + daysApart - offsetOf(second, b);
        const days = intersectDaySets(first.days, shiftDays(second.days, -offset));
        const results =
          days.length > 0 && offset >= 0 ? combiner(first, delayed(second, offset)) : [];
        if (results.length === 0) continue;
        first.days = subtractDaySets(first.days, days);
        second.days = subtractDaySets(second.days, shiftDays(days, offset));
        for (const result of results) {
          const train = { ...result, days };
          this.combined.push(train);
          for (const { trip } of train.parts) addToGroup(this.trainsOfTrip, trip, train);
        }
      }
    }
  }

  /** The days on which a trip runs just as the feed gives it. */
  daysAlone(trip: FeedTrip): DaySet {
    return this.alone.get(trip)?.days ?? trip.days!;
  }

  combinedTrains(): Train[] {
    return this.combined.filter(({ days }) => days.length > 0);
  }

  private trainsWith(trip: FeedTrip): Train[] {
    if (!this.alone.has(trip)) {
      const { start, end, days } = trip;
      const stops = Array.from({ length: end - start }, (_, at) => this.stopAt(start + at));
      const train = { parts: [{ trip, dayOffset: 0 }], stops, lastTrip: trip, days: days! };
      this.alone.set(trip, train);
      this.trainsOfTrip.set(trip, [train]);
    }
    return this.trainsOfTrip.get(trip)!.filter(({ days }) => days.length > 0);
  }
}

/** A train as seen from a service date `days` before its own. */
function delayed(train: Train, days: number): Train {
  if (days === 0) return train;
  const seconds = days * DAY_SECONDS;
  return {
    ...train,
    parts: train.parts.map(({ trip, dayOffset }) => ({ trip, dayOffset: dayOffset + days })),
    stops: train.stops.map((stop) => ({
      ...stop,
      arrival: stop.arrival + seconds,
      departure: stop.departure + seconds,
    })),
  };
}

/** `head` and then `tail`, whose sequence numbers are raised only if they would not rise. */
export function concatStops(head: TrainStop[], tail: TrainStop[]): TrainStop[] {
  const last = head.at(-1)!.seq;
  const rises = tail.length === 0 || tail[0]!.seq > last;
  return [...head, ...(rises ? tail : tail.map((stop, at) => ({ ...stop, seq: last + at + 1 })))];
}
