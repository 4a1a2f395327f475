import { NO_INDEX } from '../timetable/packed';
import type { Timetable } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';

/** The search knows stations, stops and routes by their positions in the packed timetable. */
export interface StopIndex {
  stations: Map<string, number>;
  stops: Map<string, number>;
  routes: Map<string, number>;
  /** By stop. `NO_INDEX` where riders never get on or off. */
  stationOfStop: Int32Array;
}

const positionsById = (items: readonly { id: string }[]): Map<string, number> =>
  new Map(items.map(({ id }, position) => [id, position]));

export const stopIndexOf = weakMemoize(({ stations, packed }: Timetable): StopIndex => {
  const positions = positionsById(stations);
  return {
    stations: positions,
    stops: positionsById(packed.stops),
    routes: positionsById(packed.routes),
    stationOfStop: Int32Array.from(
      packed.stops,
      ({ stationId }) => positions.get(stationId) ?? NO_INDEX,
    ),
  };
});
