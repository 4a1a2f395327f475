import type { TripReply, TripStop } from '../schemas/trips';

/**
 * Finds a saved stop again in a newer reply. A new timetable may renumber stops, so the nearest `seq`
 * wins. It may also give a station another id, which `stations` resolves.
 */
export function findSavedStopInTrip(
  trip: TripReply,
  stationId: string,
  seq: number,
  stations?: { station(id: string): { id: string } | undefined },
): TripStop | undefined {
  const ids = [stationId, stations?.station(stationId)?.id];
  return trip.stops
    .filter((stop) => ids.includes(stop.stationId))
    .sort((a, b) => Math.abs(a.seq - seq) - Math.abs(b.seq - seq))[0];
}
