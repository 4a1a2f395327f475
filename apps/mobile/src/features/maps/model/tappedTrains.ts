import type { Point } from './camera';

export const TRAIN_ICON_SIZE = 28;

type PlacedTrain = Point & { tripId: string };

/**
 * A tap goes to the topmost marker whose touch area it falls in, which can be another than the one
 * under the finger. So this gives every train whose icon reaches into that area, nearest first.
 */
export function tappedTrains(
  trains: readonly PlacedTrain[],
  tappedId: string,
  touchArea: { width: number; height: number },
): string[] {
  const tapped = trains.find(({ tripId }) => tripId === tappedId);
  if (!tapped) return [tappedId];
  return trains
    .map(({ tripId, x, y }) => ({ tripId, dx: Math.abs(x - tapped.x), dy: Math.abs(y - tapped.y) }))
    .filter(
      ({ dx, dy }) =>
        2 * dx < touchArea.width + TRAIN_ICON_SIZE && 2 * dy < touchArea.height + TRAIN_ICON_SIZE,
    )
    .sort((a, b) => Math.hypot(a.dx, a.dy) - Math.hypot(b.dx, b.dy))
    .map(({ tripId }) => tripId);
}
