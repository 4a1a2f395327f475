import { LRUCache } from 'lru-cache';
import { findRunByFormerKey } from './former-ids';
import { NO_INDEX, type PackedTimetable } from './packed';
import { serviceDateOfRunId, trainKey } from './run-id';
import { ServiceDay } from './service-day';
import type { ScheduledRun, Timetable } from './timetable';
import { findTripIndexByGtfsId } from './trip-lookups';

const MAX_UNPINNED_DAYS = 12;

/** Serves a packed timetable. */
export function openTimetable(packed: PackedTimetable): Timetable {
  const { edition, agencyName, agencyIds, timeZone, lastDate, lookBackDays } = packed;
  const stops = new Map(packed.stops.map(({ id, ...stop }) => [id, stop]));
  const routes = new Map(packed.routes.map((route) => [route.id, route]));
  const stations = new Map([
    ...packed.stations.flatMap((it) => (it.otherIds ?? []).map((id) => [id, it] as const)),
    ...packed.stations.map((it) => [it.id, it] as const),
  ]);
  const recentDays = new LRUCache<string, ServiceDay>({
    max: MAX_UNPINNED_DAYS,
    memoMethod: (date) => new ServiceDay(packed, date),
  });
  let pinnedDays = new Map<string, ServiceDay>();
  const day = (date: string): ServiceDay => pinnedDays.get(date) ?? recentDays.memo(date);

  const timetable: Timetable = {
    edition,
    agencyName,
    agencyIds,
    timeZone,
    firstDate: packed.inherited?.[0]?.serviceDate ?? packed.firstDate,
    lastDate,
    lookBackDays,
    stations: packed.stations,
    lines: packed.lines,
    packed,
    station: (id) => stations.get(id),
    timeZoneOf: (stationId) => stations.get(stationId)?.timeZone ?? timeZone,
    stop: (stopId) => stops.get(stopId),
    lineOfRoute: (routeId) => routes.get(routeId)?.lineId,
    modeOfRoute: (routeId) => routes.get(routeId)?.mode ?? 'Rail',
    day,
    pinDays(dates): void {
      pinnedDays = new Map(dates.map((date) => [date, day(date)]));
      recentDays.clear();
    },
    runsOn: (date) => day(date).runs,
    findRun(id): ScheduledRun | undefined {
      const date = serviceDateOfRunId(id);
      if (date === undefined) return undefined;
      const [run] = day(date).runsWith('id', id);
      return run ?? findRunByFormerKey(timetable, date, trainKey(id));
    },
    runOfTrip(feedTripId, date): ScheduledRun | undefined {
      const trip = findTripIndexByGtfsId(packed, feedTripId);
      return trip === NO_INDEX ? undefined : { ...day(date).run(trip), tripIndex: undefined };
    },
    shape(shapeId): Float32Array | undefined {
      const bounds = packed.shapeBounds.get(shapeId);
      return bounds && packed.shapePoints.subarray(...bounds);
    },
    shapeIdsOf: (lineId) => packed.shapeIdsByLine.get(lineId) ?? [],
  };
  return timetable;
}
