import type { Station } from '@rail/shared/schemas/stations';
import { addToGroup, groupBy } from '../group-by';
import type { Timetable } from './timetable';

/** Two stops of one name are one station within this distance: about a train's length. */
const SAME_STATION_METRES = 250;
const METRES_PER_DEGREE = 111_200;
/** An operator that renumbers its stops in every edition must not make the list grow for ever. */
const MAX_FORMER_IDS = 20;

const PLATFORM_SUFFIX =
  /[\s,(–-]+((north|south|east|west|in|out)bound( platform)?|[NSEW]B|(platform|track) \w{1,3})\)?$/i;

type Position = Pick<Station, 'lat' | 'lon'>;

/** "Alder" for "Alder (Northbound)" or "Alder Platform 2". */
export function stripPlatformSuffix(name: string): string {
  // Only the end is searched, which keeps the pattern quick on any text.
  return name.slice(0, -40) + name.slice(-40).replace(PLATFORM_SUFFIX, '') || name;
}

/** Equal for names that differ only in case, punctuation or the platform. */
export function stationNameKey(name: string): string {
  return stripPlatformSuffix(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function areStopsNearby(a: Position, b: Position): boolean {
  const east = (b.lon - a.lon) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(b.lat - a.lat, east) * METRES_PER_DEGREE <= SAME_STATION_METRES;
}

/**
 * A new edition's stations, with the ids that only the edition before knew added to `otherIds`, so
 * that what riders saved still opens. Undefined when there are no such ids.
 */
export function withFormerStationIds(next: Timetable, last: Timetable): Station[] | undefined {
  const namesakes = groupBy(next.stations, ({ name }) => stationNameKey(name));
  const formerIds = new Map<Station, string[]>();
  for (const old of last.stations) {
    const ids = [old.id, ...(old.otherIds ?? [])];
    const lost = ids.filter((id) => !next.station(id));
    if (lost.length === 0) continue;
    const successor = [
      ...ids.flatMap((id) => next.station(id) ?? []),
      ...(namesakes.get(stationNameKey(old.name)) ?? []),
    ].find((station) => areStopsNearby(station, old));
    for (const id of successor ? lost.slice(0, MAX_FORMER_IDS) : []) {
      addToGroup(formerIds, successor, id);
    }
  }
  if (formerIds.size === 0) return undefined;
  return next.stations.map((station) => {
    const former = formerIds.get(station);
    return former ? { ...station, otherIds: [...former, ...(station.otherIds ?? [])] } : station;
  });
}
