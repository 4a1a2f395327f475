import type { Point } from './camera';

/** How near another late train can be before its marker or its badge covers a part of this one's. */
const BADGE_CLEARANCE = { x: 56, y: 40 };

type PlacedTrain = Point & { lateMin: number | null };

/** Half covered, "+13 min" reads as "3 min". So in a crowd only the latest train keeps its badge. */
export function hideOverlappingDelayBadges<Train extends PlacedTrain>(
  trains: readonly Train[],
): Train[] {
  const badged: Train[] = [];
  const late = trains.filter(({ lateMin }) => lateMin !== null);
  for (const train of late.sort((a, b) => b.lateMin! - a.lateMin!)) {
    const near = ({ x, y }: Point): boolean =>
      Math.abs(x - train.x) < BADGE_CLEARANCE.x && Math.abs(y - train.y) < BADGE_CLEARANCE.y;
    if (!badged.some(near)) badged.push(train);
  }
  return trains.map((train) => (badged.includes(train) ? train : { ...train, lateMin: null }));
}
