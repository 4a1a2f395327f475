export interface Point {
  lat: number;
  lon: number;
}

const METRES_PER_DEGREE = 111_195;
/** Prefers the short way where a shape passes the same two stations more than once. */
const LENGTH_PENALTY = 0.01;

/** How wide a degree of longitude is at a latitude. Over a commuter railway the earth is flat. */
function widthAt(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function metresBetween(a: Point, b: Point): number {
  const [north, east] = [b.lat - a.lat, (b.lon - a.lon) * widthAt(a.lat)];
  return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
}

function between(a: Point, b: Point, share: number): Point {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

function pointOf(shape: Float32Array, index: number): Point {
  return { lat: shape[2 * index]!, lon: shape[2 * index + 1]! };
}

/** The nearest place on one segment of a shape. */
interface Foot {
  segment: number;
  share: number;
  metresOff: number;
  segmentMetres: number;
}

function footOn(shape: Float32Array, segment: number, to: Point, width: number): Foot {
  const lat = shape[2 * segment]!;
  const lon = shape[2 * segment + 1]!;
  const north = shape[2 * segment + 2]! - lat;
  const east = (shape[2 * segment + 3]! - lon) * width;
  const toNorth = to.lat - lat;
  const toEast = (to.lon - lon) * width;
  const squared = north * north + east * east;
  const share = Math.min(1, Math.max(0, (toNorth * north + toEast * east) / squared || 0));
  const off = (toNorth - share * north) ** 2 + (toEast - share * east) ** 2;
  return {
    segment,
    share,
    metresOff: Math.sqrt(off) * METRES_PER_DEGREE,
    segmentMetres: Math.sqrt(squared) * METRES_PER_DEGREE,
  };
}

export function metresFromShape(shape: Float32Array, point: Point): number {
  const width = widthAt(point.lat);
  let least = Infinity;
  for (let segment = 0; segment < shape.length / 2 - 1; segment += 1) {
    least = Math.min(least, footOn(shape, segment, point, width).metresOff);
  }
  return least;
}

/** The part of a shape that leads from one place to another, if both lie within `reach` of it. */
export function cutShape(
  shape: Float32Array,
  from: Point,
  to: Point,
  reach: number,
): Point[] | null {
  const width = widthAt(from.lat);
  let start: Foot | undefined;
  let best: [Foot, Foot] | undefined;
  let [startCost, bestCost, travelled] = [Infinity, Infinity, 0];
  for (let segment = 0; segment < shape.length / 2 - 1; segment += 1) {
    const on = footOn(shape, segment, from, width);
    const off = footOn(shape, segment, to, width);
    const onCost = on.metresOff - LENGTH_PENALTY * (travelled + on.share * on.segmentMetres);
    const offCost = off.metresOff + LENGTH_PENALTY * (travelled + off.share * on.segmentMetres);
    const startsHere = onCost < startCost;
    const usable = startsHere && on.share <= off.share;
    const cost = (usable ? onCost : startCost) + offCost;
    if (cost < bestCost) [best, bestCost] = [[usable ? on : start!, off], cost];
    if (startsHere) [start, startCost] = [on, onCost];
    travelled += on.segmentMetres;
  }
  if (!best || best.some((foot) => foot.metresOff > reach)) return null;
  const [first, last] = best.map(({ segment, share }) =>
    between(pointOf(shape, segment), pointOf(shape, segment + 1), share),
  );
  const path = [first!];
  for (let at = best[0].segment + 1; at <= best[1].segment; at += 1) path.push(pointOf(shape, at));
  return [...path, last!];
}

/** The place that lies the given share of the way along a path. */
export function alongPath(path: readonly Point[], share: number): Point {
  const lengths = path.slice(1).map((point, index) => metresBetween(path[index]!, point));
  let left = share * lengths.reduce((sum, length) => sum + length, 0);
  for (const [index, length] of lengths.entries()) {
    if (left < length) return between(path[index]!, path[index + 1]!, left / length);
    left -= length;
  }
  return path.at(-1)!;
}

/** Five decimals are about a metre. */
export function rounded(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
