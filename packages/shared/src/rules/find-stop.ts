import type { TripReply, TripStop } from '../schemas/trips';

/** Finds a stop again in a newer reply. The nearest `seq` wins, since a new timetable may renumber. */
export function findStop(trip: TripReply, stationId: string, seq: number): TripStop | undefined {
  return trip.stops
    .filter((stop) => stop.stationId === stationId)
    .sort((a, b) => Math.abs(a.seq - seq) - Math.abs(b.seq - seq))[0];
}
