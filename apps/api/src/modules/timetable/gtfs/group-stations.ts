import type { Line, Station } from '@rail/shared/schemas/stations';
import { addToGroup, groupBy } from '../../../domain/group-by';
import type { Dialect } from '../../../domain/timetable/dialect';
import {
  areStopsNearby,
  stationNameKey,
  stripPlatformSuffix,
} from '../../../domain/timetable/same-station';
import { isoInZone, timeZoneName } from '../../../domain/timetable/time-zone';
import { GTFS_FEED_LIMITS } from './limits';
import type { FeedStop } from './read-stops';

/** The stops that riders know as one station. */
export interface StopGroup {
  id: string;
  name: string;
  /** The parent station, or the stop that stands for the others. */
  main: FeedStop;
  stops: FeedStop[];
}

const byId = new Intl.Collator('en', { numeric: true });

/**
 * The group of each stop, by its index. Platforms go under their parent station. A stop with no
 * parent joins a nearby stop or station of the same name that trains use.
 */
export function groupStops(stops: FeedStop[], used: Set<FeedStop>, dialect: Dialect): StopGroup[] {
  const usedTops = new Set([...used].map((stop) => stop.parent ?? stop));
  const rank = (top: FeedStop): number => (usedTops.has(top) ? (top.isStation ? 0 : 1) : 2);
  const members = groupBy(stops, (stop) => stop.parent ?? stop);
  const namesakes = groupBy(members.keys(), ({ name }) => stationNameKey(name));
  const groups = new Map<string, StopGroup>();
  const groupOfStop = new Array<StopGroup>(stops.length);
  for (const tops of namesakes.values()) {
    const inUse: StopGroup[] = [];
    // The lowest id names a group, so that the order of the file does not matter.
    for (const top of tops.sort((a, b) => rank(a) - rank(b) || byId.compare(a.id, b.id))) {
      const { id, name } = dialect.station(top);
      const nearby = top.isStation
        ? undefined
        : inUse.find(({ main }) => areStopsNearby(main, top));
      const group = groups.get(id) ?? nearby ?? { id, name, main: top, stops: [] };
      if (group === nearby && usedTops.has(top)) group.name = stripPlatformSuffix(group.name);
      if (usedTops.has(top) && !usedTops.has(group.main)) group.main = top;
      if (group.main === top && usedTops.has(top)) inUse.push(group);
      groups.set(group.id, group);
      for (const stop of members.get(top)!) {
        group.stops.push(stop);
        groupOfStop[stop.index] = group;
      }
    }
  }
  return groupOfStop;
}

interface StationFacts {
  dialect: Dialect;
  lines: Line[];
  /** The agency's. */
  timeZone: string;
  firstDate: string;
  /** By stop index, the lines that let riders on or off there. */
  linesAtStop: (Set<string> | undefined)[];
}

/** The stations where some train lets riders on or off, by name. */
export function servedStations(groupOfStop: StopGroup[], facts: StationFacts): Station[] {
  const { dialect, lines, linesAtStop } = facts;
  const servedStops = new Map<StopGroup, FeedStop[]>();
  for (const group of new Set(groupOfStop)) {
    for (const stop of group.stops)
      if (linesAtStop[stop.index]) addToGroup(servedStops, group, stop);
  }
  const zoneOf = ({ main }: StopGroup): string => main.timeZone || facts.timeZone;
  const zones = new Set([facts.timeZone, ...[...servedStops.keys()].map(zoneOf)]);
  const spansZones = clocksDiffer([...zones], facts.firstDate);

  const stations = [...servedStops].map(([group, served]): Station => {
    const { id, name, main } = group;
    const lineIds = new Set(served.flatMap(({ index }) => [...linesAtStop[index]!]));
    // A dialect that makes its own ids does so because the feed's cannot be relied on.
    const hasFeedId = group.stops.some((stop) => stop.id === id);
    const otherIds = hasFeedId ? group.stops.map((stop) => stop.id).filter((it) => it !== id) : [];
    const aliases = [
      ...new Set(
        [dialect.aliases.get(name) ?? [], main.aliases, ...served.map((it) => it.aliases)].flat(),
      ),
    ].filter((alias) => alias && alias !== name);
    const [stepFree, ...otherwise] = new Set(
      served.map((it) => it.stepFree ?? it.parent?.stepFree),
    );
    return {
      id,
      name,
      lat: main.lat,
      lon: main.lon,
      lineIds: lines.filter((line) => lineIds.has(line.id)).map((line) => line.id),
      ...(otherIds.length > 0 && { otherIds }),
      ...(aliases.length > 0 && { aliases: aliases.slice(0, GTFS_FEED_LIMITS.aliasesOfStation) }),
      ...(stepFree !== undefined && otherwise.length === 0 && { stepFree }),
      ...(spansZones && { timeZone: zoneOf(group), timeZoneName: timeZoneName(zoneOf(group)) }),
    };
  });
  return stations.sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Toronto and New York are two zones whose clocks agree, in winter and in summer. */
function clocksDiffer(zones: string[], date: string): boolean {
  return ['01', '07'].some((month) => {
    const at = Date.parse(`${date.slice(0, 4)}-${month}-15`);
    return new Set(zones.map((zone) => isoInZone(at, zone))).size > 1;
  });
}
