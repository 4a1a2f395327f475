import { weakMemoize } from '../weak-memoize';
import type { Timetable } from '../timetable/timetable';

/** The stations where riders can get on or off, by id. */
export const stationsById = weakMemoize(
  (timetable: Timetable) => new Map(timetable.stations.map((station) => [station.id, station])),
);

export function resolveStationId(
  timetable: Timetable,
  { stationId, stopId }: { stationId?: string; stopId?: string },
): string | undefined {
  return stationId ?? (stopId === undefined ? undefined : timetable.stop(stopId)?.stationId);
}
