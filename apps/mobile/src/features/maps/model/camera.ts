import type { Place } from '@/services/location';

export interface Spot {
  x: number;
  y: number;
}

/** The part of a map's view that nothing covers, in points. */
export interface Frame {
  top: number;
  width: number;
  height: number;
}

/** The spot of the world in the middle of the frame, and the world's width in points. */
export interface Camera extends Spot {
  scale: number;
}

/** From a continent down to a few streets. */
const SCALES = { least: 2 ** 11, most: 2 ** 24 };

/** Room for a marker and its badge at the edge of a fitted map. */
const MARGIN = 36;

const between = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** Web Mercator, as Google's map uses it: the world is the unit square. */
function flatten({ lat, lon }: Place): Spot {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function middleOf({ top, width, height }: Frame): Spot {
  return { x: width / 2, y: top + height / 2 };
}

export function onScreen(place: Place, camera: Camera, frame: Frame): Spot {
  const { x, y } = flatten(place);
  const middle = middleOf(frame);
  return {
    x: middle.x + (x - camera.x) * camera.scale,
    y: middle.y + (y - camera.y) * camera.scale,
  };
}

/** The south-west and north-east corners around one or more places. */
export function cornersOf(places: readonly Place[]): [Place, Place] {
  const corner = (pick: (a: number, b: number) => number): Place =>
    places.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lon: pick(a.lon, b.lon) }));
  return [corner(Math.min), corner(Math.max)];
}

/** The closest camera that shows every place. */
export function cameraOver(places: readonly Place[], frame: Frame, margin = MARGIN): Camera {
  const [low, high] = cornersOf(places).map(flatten) as [Spot, Spot];
  const across = (room: number, span: number): number => Math.max(1, room - 2 * margin) / span;
  const scale = Math.min(across(frame.width, high.x - low.x), across(frame.height, low.y - high.y));
  return {
    x: (low.x + high.x) / 2,
    y: (low.y + high.y) / 2,
    scale: between(scale, SCALES.least, SCALES.most),
  };
}

/** The camera after a drag by `shift` points and a zoom by `factor`. */
export function steered(camera: Camera, shift: Spot, factor: number): Camera {
  return {
    x: between(camera.x - shift.x / camera.scale, 0, 1),
    y: between(camera.y - shift.y / camera.scale, 0, 1),
    scale: between(camera.scale * factor, SCALES.least, SCALES.most),
  };
}

export type RiderSpot = Spot & ({ kind: 'dot' } | { kind: 'pointer'; degrees: number });

const POINTER_INSET = 20;

/** A dot where the rider is in view; else a pointer at the edge, on the line towards them. */
export function riderSpot(rider: Place, camera: Camera, frame: Frame): RiderSpot {
  const spot = onScreen(rider, camera, frame);
  const middle = middleOf(frame);
  const [dx, dy] = [spot.x - middle.x, spot.y - middle.y];
  const overshoot = (inset: number): number =>
    Math.max(Math.abs(dx) / (frame.width / 2 - inset), Math.abs(dy) / (frame.height / 2 - inset));
  if (overshoot(0) <= 1) return { kind: 'dot', ...spot };
  const reach = overshoot(POINTER_INSET);
  return {
    kind: 'pointer',
    x: middle.x + dx / reach,
    y: middle.y + dy / reach,
    degrees: (Math.atan2(dx, -dy) * 180) / Math.PI,
  };
}
