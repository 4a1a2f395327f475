import { LRUCache } from 'lru-cache';
import { runToCompletion, type SlicedTask } from '../sliced-task';
import { NONE, PICK_UP, DROP_OFF, isServiceActive, type PackedTimetable } from './packed';
import { runId } from './run-id';
import type { ScheduledStopTime, ScheduledRun, Timetable } from './timetable';
import { DAY_MS, serviceDayOrigin, shiftDate } from './time-zone';

const MAX_CACHED_DAYS = 12;
/** The next service day starts no sooner than this, even when the clocks change. */
const LATE_EVENING_SECONDS = 23 * 3600;

/** Serves a packed timetable. A day's runs become objects when that day is first asked for. */
export function openTimetable(packed: PackedTimetable): Timetable {
  const stops = new Map(packed.stops.map(({ id, ...stop }) => [id, stop]));
  const lineIds = new Map(packed.routes.map(({ id, lineId }) => [id, lineId]));
  const days = new LRUCache<string, ScheduledRun[]>({ max: MAX_CACHED_DAYS });
  function* runsOnInSlices(serviceDate: string): SlicedTask<ScheduledRun[]> {
    const runs = days.get(serviceDate) ?? (yield* unpackDay(packed, serviceDate));
    days.set(serviceDate, runs);
    return runs;
  }
  const { edition, agencyName, timeZone, lastDate, lookBackDays } = packed;
  return {
    edition,
    agencyName,
    timeZone,
    firstDate: packed.inherited?.[0]?.serviceDate ?? packed.firstDate,
    lastDate,
    lookBackDays,
    stations: packed.stations,
    lines: packed.lines,
    stop: (stopId) => stops.get(stopId),
    lineOfRoute: (routeId) => lineIds.get(routeId),
    runsOn: (serviceDate) => days.get(serviceDate) ?? runToCompletion(runsOnInSlices(serviceDate)),
    runsOnInSlices,
    shape(shapeId): Float32Array | undefined {
      const bounds = packed.shapeBounds.get(shapeId);
      return bounds && packed.shapePoints.subarray(...bounds);
    },
    shapeIdsOf: (lineId) => packed.shapeIdsByLine.get(lineId) ?? [],
  };
}

function* unpackDay(packed: PackedTimetable, serviceDate: string): SlicedTask<ScheduledRun[]> {
  const { inherited = [] } = packed;
  if (serviceDate === inherited[0]?.serviceDate) return inherited;
  const runs = yield* unpackRuns(packed, serviceDate, 0);
  disambiguateRunIds(runs, serviceDayOrigin(serviceDate, packed.timeZone));
  // Some feeds list a night train both at 24:08 and at 00:08 on the next day. It is one train.
  const lastNight = yield* unpackRuns(packed, shiftDate(serviceDate, -1), LATE_EVENING_SECONDS);
  const starts = new Map(
    [...inherited, ...lastNight].map(({ number, calls }) => [number, calls[0]!]),
  );
  return runs.filter(({ number, calls: [first] }) => {
    const other = starts.get(number);
    return other?.departure !== first!.departure || other.stationId !== first!.stationId;
  });
}

/** The date's runs that start at `fromSeconds` or later. */
function* unpackRuns(
  packed: PackedTimetable,
  serviceDate: string,
  fromSeconds: number,
): SlicedTask<ScheduledRun[]> {
  const day = Date.parse(serviceDate) / DAY_MS;
  const running = packed.services.map((service) => isServiceActive(service, day));
  const { trips } = packed;
  const origin = serviceDayOrigin(serviceDate, packed.timeZone);
  const runs: ScheduledRun[] = [];
  for (let trip = 0; trip < trips.service.length; trip += 1) {
    if (!running[trips.service[trip]!]) continue;
    if (packed.calls.departure[trips.firstCall[trip]!]! + trips.shift[trip]! < fromSeconds)
      continue;
    const route = packed.routes[trips.route[trip]!]!;
    const feedTripId = textAt(packed, trips.feedId[trip]!)!;
    const number = textAt(packed, trips.number[trip]!);
    const calls = unpackStopTimes(packed, trip, origin + trips.shift[trip]! * 1000);
    runs.push({
      // Trip ids change between editions, so a train with no number is known by its journey.
      id: runId(serviceDate, ...(number ? [number] : endpointsKey(calls, origin))),
      serviceDate,
      number: number ?? feedTripId,
      feedTripId,
      routeId: route.id,
      directionId: trips.direction[trip] === NONE ? null : trips.direction[trip]!,
      lineId: route.lineId,
      destination: textAt(packed, trips.destination[trip]!)!,
      shapeId: textAt(packed, trips.shape[trip]!),
      calls,
    });
    yield;
  }
  return runs;
}

function disambiguateRunIds(runs: ScheduledRun[], origin: number): void {
  for (const duplicates of groupsWithSameId(runs)) {
    for (const run of duplicates) {
      run.id = runId(run.serviceDate, run.number, ...endpointsKey(run.calls, origin));
    }
  }
  for (const duplicates of groupsWithSameId(runs))
    duplicates.forEach((run, at) => (run.id += `.${at + 1}`));
}

function unpackStopTimes(
  packed: PackedTimetable,
  trip: number,
  origin: number,
): ScheduledStopTime[] {
  const { calls, trips } = packed;
  const unpacked: ScheduledStopTime[] = [];
  const end = trips.firstCall[trip]! + trips.callCount[trip]!;
  for (let row = trips.firstCall[trip]!; row < end; row += 1) {
    const stop = packed.stops[calls.stop[row]!]!;
    unpacked.push({
      seq: calls.seq[row]!,
      stopId: stop.id,
      stationId: stop.stationId,
      arrival: origin + calls.arrival[row]! * 1000,
      departure: origin + calls.departure[row]! * 1000,
      pickUp: !!(calls.access[row]! & PICK_UP),
      setDown: !!(calls.access[row]! & DROP_OFF),
      headsign: textAt(packed, calls.headsign[row]!),
    });
  }
  return unpacked;
}

const utf8 = new TextDecoder();

function textAt({ texts: { bytes, bounds } }: PackedTimetable, index: number): string | null {
  return index === NONE ? null : utf8.decode(bytes.subarray(bounds[index], bounds[index + 1]));
}

/** Where and when a run starts, and where it ends. */
function endpointsKey(calls: readonly ScheduledStopTime[], origin: number): string[] {
  const [first, last] = [calls[0]!, calls.at(-1)!];
  return [first.stationId, String((first.departure - origin) / 1000), last.stationId];
}

function groupsWithSameId(runs: ScheduledRun[]): ScheduledRun[][] {
  const byId = new Map<string, ScheduledRun[]>();
  for (const run of runs) {
    if (!byId.has(run.id)) byId.set(run.id, []);
    byId.get(run.id)!.push(run);
  }
  return [...byId.values()].filter((group) => group.length > 1);
}
