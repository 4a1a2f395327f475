import { addToGroup } from '../group-by';
import { DepartureIndex, departuresOf, type RunDeparture } from './departure-index';
import { daySetHas } from './day-set';
import { NO_INDEX, tripStartSeconds, stationIdAt, unpackText, valuesForKey } from './packed';
import type { PackedTimetable } from './packed';
import { runId, splitTrainKey, trainKey } from './run-id';
import { DAY_MS, serviceDayOrigin, shiftDate, wallClockToInstant } from './time-zone';
import type { ScheduledRun } from './timetable';
import {
  tripEndpointsOf,
  tripsFromStation,
  tripsWithTrainNumber,
  tripsStartingAt,
  tripAndJoinedParts,
} from './trip-lookups';
import { unpackRun } from './unpack-run';

type RunField = 'id' | 'feedTripId' | 'number' | 'routeId';

const [UNKNOWN, ACTIVE, INACTIVE] = [0, 1, 2];
/** One service day starts this many hours after the last: 24, or one more or less at a clock change. */
const DAY_LENGTHS = [23, 24, 25];

/**
 * The timetable on one service date. It answers from indexes that hold for every date, and makes an
 * object only for a run that it returns, so a request about any date costs about the same.
 */
export class ServiceDay extends DepartureIndex<ScheduledRun> {
  /** The runs of this date that were taken over from the edition before. They are not in `trips`. */
  readonly inherited: readonly ScheduledRun[];
  private readonly dayNumber: number;
  private readonly origin: number;
  private readonly serviceStates: Uint8Array;
  private readonly unpacked = new Map<number, ScheduledRun>();
  private readonly tripsByStation = new Map<string, number[]>();
  private readonly found: Partial<Record<RunField, Map<string, ScheduledRun[]>>> = {};
  private readonly groups: Partial<Record<RunField, Map<string, number[]>>> = {};
  private allTrips?: number[];
  private allRuns?: ScheduledRun[];
  private dayBefore?: ServiceDay;

  constructor(
    private readonly packed: PackedTimetable,
    readonly date: string,
  ) {
    super();
    this.inherited = packed.inherited?.[0]?.serviceDate === date ? packed.inherited : [];
    this.dayNumber = Date.parse(date) / DAY_MS;
    this.origin = serviceDayOrigin(date, packed.timeZone);
    this.serviceStates = new Uint8Array(packed.services.length);
  }

  /** The rows of `packed.trips` that run on this date. */
  get trips(): readonly number[] {
    if (this.allTrips) return this.allTrips;
    const trips: number[] = [];
    for (let trip = 0; trip < this.packed.trips.service.length; trip += 1) {
      if (this.has(trip)) trips.push(trip);
    }
    return (this.allTrips = trips);
  }

  /** Every run. It unpacks the whole day, so a request should use it only for the days around now. */
  get runs(): readonly ScheduledRun[] {
    return (this.allRuns ??= [...this.inherited, ...this.trips.map((trip) => this.run(trip))]);
  }

  has(trip: number): boolean {
    return this.isInCalendar(trip) && !this.isListedOnDayBefore(trip);
  }

  /** The moment from which the seconds in a trip's rows of `packed.stopTimes` count. */
  originOf(trip: number): number {
    const { wallClockTimes, timeZone, trips } = this.packed;
    const shiftMs = trips.shift[trip]! * 1000;
    if (!wallClockTimes) return this.origin + shiftMs;
    const startMs = tripStartSeconds(this.packed, trip) * 1000;
    const wallClock = this.dayNumber * DAY_MS + startMs;
    return wallClockToInstant(wallClock, timeZone, wallClock - DAY_MS) - startMs + shiftMs;
  }

  run(trip: number): ScheduledRun {
    return this.unpacked.get(trip) ?? this.unpacked.set(trip, this.unpack(trip)).get(trip)!;
  }

  /** The runs with this value, or with a part that has it. */
  runsWith(field: RunField, value: string): ScheduledRun[] {
    const cache = (this.found[field] ??= new Map());
    const cached = cache.get(value);
    if (cached) return cached;
    const matches = (run: ScheduledRun): boolean =>
      run[field] === value || (field !== 'id' && !!run.parts?.some((it) => it[field] === value));
    const runs = [
      ...this.inherited.filter(matches),
      ...[...new Set(this.tripsWith(field, value))].map((trip) => this.run(trip)),
    ];
    // Misses are not cached, since callers can ask for any text.
    if (runs.length > 0) cache.set(value, runs);
    return runs;
  }

  /**
   * The number names a run where it can. Trip ids change between editions, so a train with no
   * number, or one that another train has too, is known by where and when it starts and ends.
   */
  runIdOf(trip: number): string {
    const { packed } = this;
    const numbers = packed.trips.number;
    const number = unpackText(packed, numbers[trip]!);
    const sharesNumber = (other: number): boolean =>
      other !== trip && numbers[other] === numbers[trip] && this.isInCalendar(other);
    if (number && !valuesForKey(packed.indexes.tripsByNumber, numbers[trip]!).some(sharesNumber)) {
      return runId(this.date, number);
    }
    const endpoints = tripEndpointsOf(packed, trip);
    const id = runId(this.date, ...(number ? [number] : []), ...endpoints);
    const alike = tripsStartingAt(packed, tripStartSeconds(packed, trip)).filter(
      (other) =>
        sharesNumber(other) &&
        tripEndpointsOf(packed, other).every((it, at) => it === endpoints[at]),
    );
    return alike.length === 0 ? id : `${id}.${1 + alike.filter((other) => other < trip).length}`;
  }

  /** Those of `departures` from `since` to before `until`. It leaves nothing more in memory. */
  departuresBetween([since, until]: [number, number], from: string, to?: string): RunDeparture[] {
    const { trips, stopTimes } = this.packed;
    const runs = this.tripsBetween(from, to)
      .filter((trip) => {
        const last = trips.firstStopTime[trip]! + trips.stopTimeCount[trip]! - 1;
        const arrival = this.originOf(trip) + stopTimes.arrival[last]! * 1000;
        return arrival >= since && this.departureOf(trip) < until;
      })
      .map((trip) => this.unpacked.get(trip) ?? this.unpack(trip));
    return departuresOf([...this.inherited, ...runs], from, to).filter(
      ({ departure }) => departure >= since && departure < until,
    );
  }

  protected candidates(from: string, to?: string): ScheduledRun[] {
    return [...this.inherited, ...this.tripsBetween(from, to).map((trip) => this.run(trip))];
  }

  private unpack(trip: number): ScheduledRun {
    const when = { id: this.runIdOf(trip), serviceDate: this.date, origin: this.originOf(trip) };
    return unpackRun(this.packed, trip, when);
  }

  private tripsBetween(from: string, to?: string): number[] {
    let trips = this.tripsByStation.get(from);
    if (!trips) {
      this.tripsByStation.set(from, (trips = []));
      for (const trip of tripsFromStation(this.packed, from)) if (this.has(trip)) trips.push(trip);
    }
    return to === undefined ? trips : trips.filter((trip) => this.goesBetween(trip, from, to));
  }

  private goesBetween(trip: number, from: string, to: string): boolean {
    const first = this.packed.trips.firstStopTime[trip]!;
    let hasLeft = false;
    for (let row = first; row < first + this.packed.trips.stopTimeCount[trip]!; row += 1) {
      const stationId = stationIdAt(this.packed, row);
      if (hasLeft && stationId === to) return true;
      hasLeft ||= stationId === from;
    }
    return false;
  }

  private tripsWith(field: RunField, value: string): Iterable<number> {
    const { packed } = this;
    if (field === 'number')
      return tripsWithTrainNumber(packed, value).filter((trip) => this.has(trip));
    if (field === 'id') {
      const key = splitTrainKey(trainKey(value));
      const likely =
        key.length === 1
          ? tripsWithTrainNumber(packed, key[0]!)
          : tripsStartingAt(packed, Number(key.at(-2)));
      return likely.filter((trip) => this.has(trip) && this.runIdOf(trip) === value);
    }
    return (this.groups[field] ??= this.groupTrips(field)).get(value) ?? [];
  }

  private groupTrips(field: 'feedTripId' | 'routeId'): Map<string, number[]> {
    const { packed } = this;
    const groups = new Map<string, number[]>();
    for (const trip of this.trips) {
      for (const part of tripAndJoinedParts(packed, trip)) {
        const value =
          field === 'routeId'
            ? packed.routes[packed.trips.route[part]!]!.id
            : unpackText(packed, packed.trips.feedId[part]!)!;
        addToGroup(groups, value, trip);
      }
    }
    return groups;
  }

  private isInCalendar(trip: number): boolean {
    const service = this.packed.trips.service[trip]!;
    if (this.serviceStates[service] === UNKNOWN) {
      const isActive = daySetHas(this.packed.services[service]!, this.dayNumber);
      this.serviceStates[service] = isActive ? ACTIVE : INACTIVE;
    }
    return this.serviceStates[service] === ACTIVE;
  }

  /** Some feeds list a night train both at 24:08 and at 00:08 on the next day. It is one train. */
  private isListedOnDayBefore(trip: number): boolean {
    const { packed } = this;
    const { number, feedId, firstStopTime } = packed.trips;
    const before = (this.dayBefore ??= new ServiceDay(packed, shiftDate(this.date, -1)));
    const start = tripStartSeconds(packed, trip);
    const latestStart = packed.indexes.tripsByStartMinute.bounds.length * 60;
    if (before.inherited.length === 0 && start + DAY_LENGTHS[0]! * 3600 > latestStart) return false;

    const names = number[trip] === NO_INDEX ? feedId : number;
    const stationId = stationIdAt(packed, firstStopTime[trip]!);
    const departure = this.departureOf(trip);
    const isSameTrip = (other: number): boolean =>
      names[other] === names[trip] &&
      before.isInCalendar(other) &&
      before.departureOf(other) === departure &&
      stationIdAt(packed, firstStopTime[other]!) === stationId;
    const isSameRun = (run: ScheduledRun): boolean =>
      run.stopTimes[0]!.departure === departure &&
      run.stopTimes[0]!.stationId === stationId &&
      (run.number || run.feedTripId) === unpackText(packed, names[trip]!);
    return (
      before.inherited.some(isSameRun) ||
      DAY_LENGTHS.some((hours) => tripsStartingAt(packed, start + hours * 3600).some(isSameTrip))
    );
  }

  private departureOf(trip: number): number {
    const { trips, stopTimes } = this.packed;
    return this.originOf(trip) + stopTimes.departure[trips.firstStopTime[trip]!]! * 1000;
  }
}
