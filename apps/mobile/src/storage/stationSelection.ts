import type { Station } from '@rail/shared/schemas/stations';
import type { TripStop } from '@rail/shared/schemas/trips';
import type { StationIndex } from '@/api/stations';
import type { TripEnd, MyStations } from './myStations';

/** What the remembered From and To come to in today's list of stations. */
export type StationSelection =
  | { kind: 'unchosen' }
  | { kind: 'gone'; end: TripEnd }
  | { kind: 'chosen'; from: Station; to: Station | undefined };

export function resolveStationSelection(
  { fromId, toId }: MyStations,
  stationIndex: StationIndex,
): StationSelection {
  const [from, to] = [stationIndex.station(fromId), stationIndex.station(toId)];
  if (!fromId) return { kind: 'unchosen' };
  if (!from) return { kind: 'gone', end: 'from' };
  if (toId && !to) return { kind: 'gone', end: 'to' };
  return { kind: 'chosen', from, to };
}

/** A train's stops to choose from, with the rider's own moved to the top. */
export function riderStopFirst(stops: TripStop[], riderSeq: number | undefined): TripStop[] {
  return [...stops].sort((a, b) => Number(b.seq === riderSeq) - Number(a.seq === riderSeq));
}
