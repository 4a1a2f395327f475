import type { Viewport, Point } from './camera';

export const STATION_NAME_FONT_SIZE = 11;

/** A generous average for the typeface, since SVG text cannot be measured before it is drawn. */
const LETTER_WIDTH = STATION_NAME_FONT_SIZE * 0.6;
const GAP = 9;

type NamedPoint = Point & { id: string; name: string };
type Box = Point & { width: number };

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width + GAP &&
  b.x < a.x + a.width + GAP &&
  Math.abs(a.y - b.y) < STATION_NAME_FONT_SIZE + 4;

/**
 * The middle of each station's name: to its right, to its left, or beneath it. A name that would
 * leave the viewport, or cover another name or station, is left out until the rider zooms in.
 */
export function layoutStationNames(
  stations: readonly NamedPoint[],
  viewport: Viewport,
): NamedPoint[] {
  const inViewport = ({ x, y, width }: Box): boolean =>
    x >= 0 &&
    x + width <= viewport.width &&
    y >= viewport.top &&
    y <= viewport.top + viewport.height;
  const visible = stations.filter((station) => inViewport({ ...station, width: 0 }));
  const placed: (NamedPoint & Box)[] = [];
  for (const station of visible) {
    const { x, y, name } = station;
    const width = name.length * LETTER_WIDTH;
    const covers = (box: Box, other: Point): boolean =>
      other.x > box.x &&
      other.x < box.x + width &&
      Math.abs(other.y - box.y) < STATION_NAME_FONT_SIZE - 1;
    const free = [
      { x: x + GAP, y, width },
      { x: x - GAP - width, y, width },
      { x: x - width / 2, y: y + STATION_NAME_FONT_SIZE + 4, width },
    ].find(
      (box) =>
        inViewport(box) &&
        !placed.some((other) => overlap(box, other)) &&
        !visible.some((other) => covers(box, other)),
    );
    if (free) placed.push({ ...station, ...free });
  }
  return placed.map(({ width, ...named }) => ({ ...named, x: named.x + width / 2 }));
}
