import { seededRandom } from './seeded-random';

export const AGENCY = 'Larkhaven Regional Rail';
export const TIME_ZONE = 'America/New_York';

export type Point = readonly [lat: number, lon: number];

export interface NetworkStation {
  id: string;
  name: string;
  point: Point;
  /** The track from the station before it on the way out, both ends included. */
  shapeFromPrevious: Point[];
  /** The running time over that track. */
  minutesFromPrevious: number;
}

export interface Route {
  id: string;
  name: string;
  color: string;
  /** From the terminal outward. */
  stations: NetworkStation[];
  /** The terminal's tracks that this line's trains leave from. */
  terminalTracks: string[];
}

const KM_PER_DEGREE = 111.2;
const STEP_KM = 0.2;
const CRUISE_KM_PER_MINUTE = 1.4;

function idOf(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[^\w ]/g, '')
    .toLowerCase()
    .replace(/ /g, '-');
}

/** Lays a winding track from the end of `trunk`, turning from one compass bearing to another. */
function extendLine(
  trunk: NetworkStation[],
  [from, to]: [number, number],
  names: string[],
): NetworkStation[] {
  const stations = [...trunk];
  const phase = seededRandom('bends', names[0]!) * 2 * Math.PI;
  let km = 0;
  for (const name of names) {
    const steps = Math.round(
      (2 + 0.25 * stations.length + 2.5 * seededRandom('gap', name)) / STEP_KM,
    );
    const approach = [stations.at(-1)!.point];
    for (let step = 0; step < steps; step += 1, km += STEP_KM) {
      const bends = 24 * Math.sin(km / 3.1 + phase) + 14 * Math.sin(km / 1.1 + 2 * phase);
      const degrees = to + (from - to) * Math.exp(-km / 2) + bends * Math.min(1, km / 2);
      const radians = (degrees * Math.PI) / 180;
      const [lat, lon] = approach.at(-1)!;
      const north = (STEP_KM * Math.cos(radians)) / KM_PER_DEGREE;
      const east = (STEP_KM * Math.sin(radians)) / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180);
      approach.push([lat + north, lon + east]);
    }
    const minutes = Math.ceil((steps * STEP_KM) / CRUISE_KM_PER_MINUTE);
    stations.push({
      id: idOf(name),
      name,
      point: approach.at(-1)!,
      shapeFromPrevious: approach,
      minutesFromPrevious: minutes,
    });
  }
  return stations;
}

const TERMINAL_NAME = 'Larkhaven Union';
export const TERMINAL_STATION: NetworkStation = {
  id: idOf(TERMINAL_NAME),
  name: TERMINAL_NAME,
  point: [40.92, -77.62],
  shapeFromPrevious: [],
  minutesFromPrevious: 0,
};

const NORTH = extendLine([TERMINAL_STATION], [20, 10], ['Canal Street', 'Foundry Junction']);
const SOUTH = extendLine([TERMINAL_STATION], [170, 160], ['Market St', 'Tanner’s Cross']);

const names = (list: string): string[] => list.split(', ');
const tracks = (first: number, count: number): string[] =>
  Array.from({ length: count }, (_, index) => String(first + index));

/** The lines that start at the terminal. */
export const ROUTES: Route[] = [
  {
    id: 'RIV',
    name: 'River Line',
    color: '1F6FD0',
    terminalTracks: tracks(1, 4),
    stations: extendLine(
      NORTH,
      [10, 48],
      names(
        'Millrace, Otter Bend, Pellam Ferry, Wrenfield, Sable Falls, Dunmore Locks, Heron Point, Ashby Mills, Port Calloway',
      ),
    ),
  },
  {
    id: 'HLD',
    name: 'Highland Line',
    color: '2E8B3D',
    terminalTracks: tracks(5, 4),
    stations: extendLine(
      NORTH,
      [10, -32],
      names(
        'Quarry Street, Bellwether, Montclaré, Fox Hollow, Tamarack, Greyling Gap, St. Alban’s Hill, Mount Corliss',
      ),
    ),
  },
  {
    id: 'LAK',
    name: 'Lakeshore Line',
    color: 'D1342F',
    terminalTracks: tracks(9, 4),
    stations: extendLine(
      SOUTH,
      [160, 118],
      names(
        'Ropewalk, Eastmere, Juniper Beach, Gull Harbor, Lantern Bay, Westerly Sands, Marlow Cove, Cape Ansel',
      ),
    ),
  },
  {
    id: 'ORC',
    name: 'Orchard Line',
    color: 'F0A31A',
    terminalTracks: tracks(13, 4),
    stations: extendLine(
      SOUTH,
      [160, 208],
      names(
        'College Ave, Pippin Green, Harrowgate, Cider Mill, Linden Corners, North Thistledown, Thistledown',
      ),
    ),
  },
  {
    id: 'AIR',
    name: 'Airport Line',
    color: '7B45B5',
    terminalTracks: tracks(17, 1),
    stations: extendLine(
      [TERMINAL_STATION],
      [250, 275],
      names('14th Street, Fairgrounds, Kestrel Park, Brickyard Road, Larkhaven Regional Airport'),
    ),
  },
];

/** A shuttle that meets the River Line's locals at Wrenfield. */
export const BRANCH_ROUTE: Route = {
  id: 'VES',
  name: 'Vesper Branch',
  color: '0B7F86',
  terminalTracks: tracks(3, 1),
  stations: extendLine(
    ROUTES[0]!.stations.filter(({ name }) => name === 'Wrenfield'),
    [70, 115],
    names('Upper Weir, Yarrow Field, Vesper Lake'),
  ),
};

export const ALL_ROUTES = [...ROUTES, BRANCH_ROUTE];

export const STATIONS = new Map(
  ALL_ROUTES.flatMap(({ stations }) => stations.map((it) => [it.id, it])),
);

/** The track between two stations of a route, in the order of travel. */
export function shapeBetween({ stations }: Route, fromId: string, toId: string): Point[] {
  const [from = 0, to = 0] = [fromId, toId].map((id) => stations.findIndex((it) => it.id === id));
  const outward = stations.slice(Math.min(from, to), Math.max(from, to) + 1);
  const points = outward.flatMap((it, index) =>
    index === 0 ? [it.point] : it.shapeFromPrevious.slice(1),
  );
  return from < to ? points : points.reverse();
}
