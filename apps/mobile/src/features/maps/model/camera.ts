import type { Coordinates } from '@/platform/location';

export interface Point {
  x: number;
  y: number;
}

/** The part of a map's view that nothing covers, in points. */
export interface Viewport {
  top: number;
  width: number;
  height: number;
}

/** The point of the world in the middle of the viewport, and the world's width in points. */
export interface Camera extends Point {
  scale: number;
}

/** From a continent down to a few streets. */
const SCALES = { min: 2 ** 11, max: 2 ** 24 };

/** Room for a marker and its badge at the edge of a fitted map. */
const MARGIN = 36;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Web Mercator, as Google's map uses it: the world is the unit square. */
function toMercator({ lat, lon }: Coordinates): Point {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function centerOf({ top, width, height }: Viewport): Point {
  return { x: width / 2, y: top + height / 2 };
}

export function toScreenPoint(place: Coordinates, camera: Camera, viewport: Viewport): Point {
  const { x, y } = toMercator(place);
  const center = centerOf(viewport);
  return {
    x: center.x + (x - camera.x) * camera.scale,
    y: center.y + (y - camera.y) * camera.scale,
  };
}

/** The south-west and north-east corners around one or more places. */
export function boundsOf(places: readonly Coordinates[]): [Coordinates, Coordinates] {
  const corner = (pick: (a: number, b: number) => number): Coordinates =>
    places.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lon: pick(a.lon, b.lon) }));
  return [corner(Math.min), corner(Math.max)];
}

/** The closest camera that shows every place. */
export function fitCamera(
  places: readonly Coordinates[],
  viewport: Viewport,
  margin = MARGIN,
): Camera {
  const [low, high] = boundsOf(places).map(toMercator) as [Point, Point];
  const across = (room: number, span: number): number => Math.max(1, room - 2 * margin) / span;
  const scale = Math.min(
    across(viewport.width, high.x - low.x),
    across(viewport.height, low.y - high.y),
  );
  return {
    x: (low.x + high.x) / 2,
    y: (low.y + high.y) / 2,
    scale: clamp(scale, SCALES.min, SCALES.max),
  };
}

/** The camera after a drag by `shift` points and a zoom by `factor`. */
export function panAndZoom(camera: Camera, shift: Point, factor: number): Camera {
  return {
    x: clamp(camera.x - shift.x / camera.scale, 0, 1),
    y: clamp(camera.y - shift.y / camera.scale, 0, 1),
    scale: clamp(camera.scale * factor, SCALES.min, SCALES.max),
  };
}

export type RiderIndicator = Point & ({ kind: 'dot' } | { kind: 'pointer'; degrees: number });

const POINTER_INSET = 20;

/** A dot where the rider is in view; else a pointer at the edge, on the line towards them. */
export function riderIndicator(
  rider: Coordinates,
  camera: Camera,
  viewport: Viewport,
): RiderIndicator {
  const point = toScreenPoint(rider, camera, viewport);
  const center = centerOf(viewport);
  const [dx, dy] = [point.x - center.x, point.y - center.y];
  const overshoot = (inset: number): number =>
    Math.max(
      Math.abs(dx) / (viewport.width / 2 - inset),
      Math.abs(dy) / (viewport.height / 2 - inset),
    );
  if (overshoot(0) <= 1) return { kind: 'dot', ...point };
  const reach = overshoot(POINTER_INSET);
  return {
    kind: 'pointer',
    x: center.x + dx / reach,
    y: center.y + dy / reach,
    degrees: (Math.atan2(dx, -dy) * 180) / Math.PI,
  };
}
