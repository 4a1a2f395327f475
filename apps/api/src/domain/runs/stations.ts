import { perObject } from '../per-object';
import type { Timetable } from '../timetable/timetable';

/** The stations where riders can get on or off, by id. */
export const stationsOf = perObject(
  (timetable: Timetable) => new Map(timetable.stations.map((station) => [station.id, station])),
);

export function stationNamedBy(
  timetable: Timetable,
  { stationId, stopId }: { stationId?: string; stopId?: string },
): string | undefined {
  return stationId ?? (stopId === undefined ? undefined : timetable.stop(stopId)?.stationId);
}
