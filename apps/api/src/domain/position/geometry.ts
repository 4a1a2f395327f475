export interface Point {
  lat: number;
  lon: number;
}

const METRES_PER_DEGREE = 111_195;
/** Prefers the short way where a shape passes the same two stations more than once. */
const LENGTH_PENALTY = 0.01;

/** How wide a degree of longitude is at a latitude. Over a commuter railway the earth is flat. */
function longitudeScaleAt(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function metresBetween(a: Point, b: Point): number {
  const [north, east] = [b.lat - a.lat, (b.lon - a.lon) * longitudeScaleAt(a.lat)];
  return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
}

function interpolate(a: Point, b: Point, share: number): Point {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

function pointOf(shape: Float32Array, index: number): Point {
  return { lat: shape[2 * index]!, lon: shape[2 * index + 1]! };
}

/** The nearest place to a point on one segment of a shape. */
class SegmentProjection {
  segment = 0;
  share = NaN;
  distanceMetres = NaN;
  segmentMetres = NaN;

  constructor(
    private readonly shape: Float32Array,
    private readonly to: Point,
    private readonly width = longitudeScaleAt(to.lat),
  ) {}

  /** It is moved along, not made anew, since one railway's map takes millions of these steps. */
  moveTo(segment: number): this {
    const { shape, to, width } = this;
    const lat = shape[2 * segment]!;
    const lon = shape[2 * segment + 1]!;
    const north = shape[2 * segment + 2]! - lat;
    const east = (shape[2 * segment + 3]! - lon) * width;
    const toNorth = to.lat - lat;
    const toEast = (to.lon - lon) * width;
    const squared = north * north + east * east;
    const share = Math.min(1, Math.max(0, (toNorth * north + toEast * east) / squared || 0));
    const off = (toNorth - share * north) ** 2 + (toEast - share * east) ** 2;
    this.segment = segment;
    this.share = share;
    this.distanceMetres = Math.sqrt(off) * METRES_PER_DEGREE;
    this.segmentMetres = Math.sqrt(squared) * METRES_PER_DEGREE;
    return this;
  }

  get point(): Point {
    const { shape, segment, share } = this;
    return interpolate(pointOf(shape, segment), pointOf(shape, segment + 1), share);
  }
}

export function isNearShape(shape: Float32Array, point: Point, maxDistanceMetres: number): boolean {
  const projection = new SegmentProjection(shape, point);
  for (let segment = 0; segment < shape.length / 2 - 1; segment += 1) {
    if (projection.moveTo(segment).distanceMetres <= maxDistanceMetres) return true;
  }
  return false;
}

export function metresFromPath(path: readonly Point[], point: Point): number {
  const shape = Float32Array.from(path.flatMap(({ lat, lon }) => [lat, lon]));
  const projection = new SegmentProjection(shape, point);
  let nearest = Infinity;
  for (let segment = 0; segment < path.length - 1; segment += 1) {
    nearest = Math.min(nearest, projection.moveTo(segment).distanceMetres);
  }
  return nearest;
}

/** The part of a shape that leads from one place to another, if both lie near it. */
export function sliceShape(
  shape: Float32Array,
  from: Point,
  to: Point,
  maxDistanceMetres: number,
): Point[] | null {
  const [on, off] = [
    new SegmentProjection(shape, from),
    new SegmentProjection(shape, to, longitudeScaleAt(from.lat)),
  ];
  const best = { cost: Infinity, first: 0, last: 0 };
  const start = { cost: Infinity, segment: 0 };
  let travelled = 0;
  for (let segment = 0; segment < shape.length / 2 - 1; segment += 1) {
    on.moveTo(segment);
    off.moveTo(segment);
    const onCost = on.distanceMetres - LENGTH_PENALTY * (travelled + on.share * on.segmentMetres);
    const offCost =
      off.distanceMetres + LENGTH_PENALTY * (travelled + off.share * on.segmentMetres);
    const startsHere = onCost < start.cost;
    const usable = startsHere && on.share <= off.share;
    const cost = (usable ? onCost : start.cost) + offCost;
    if (cost < best.cost) {
      best.cost = cost;
      best.first = usable ? segment : start.segment;
      best.last = segment;
    }
    if (startsHere) {
      start.cost = onCost;
      start.segment = segment;
    }
    travelled += on.segmentMetres;
  }
  const ends = [on.moveTo(best.first), off.moveTo(best.last)];
  if (
    best.cost === Infinity ||
    ends.some((projection) => projection.distanceMetres > maxDistanceMetres)
  )
    return null;
  const path = [on.point];
  for (let at = best.first + 1; at <= best.last; at += 1) path.push(pointOf(shape, at));
  return [...path, off.point];
}

/** The place that lies the given share of the way along a path. */
export function pointAlongPath(path: readonly Point[], share: number): Point {
  const lengths = path.slice(1).map((point, index) => metresBetween(path[index]!, point));
  let left = share * lengths.reduce((sum, length) => sum + length, 0);
  for (const [index, length] of lengths.entries()) {
    if (left < length) return interpolate(path[index]!, path[index + 1]!, left / length);
    left -= length;
  }
  return path.at(-1)!;
}

/** Five decimals are about a metre. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
