import { z } from 'zod';

const favorite = z.object({ stationId: z.string(), order: z.number(), createdAt: z.string() });
type Favorite = z.infer<typeof favorite>;

/** A field that is unreadable starts empty, and the others are kept. */
export const myStations = z.object({
  fromId: z.string().optional().catch(undefined),
  toId: z.string().optional().catch(undefined),
  /** In the order in which they were starred. */
  favorites: z.array(favorite).catch([]),
});
export type MyStations = z.infer<typeof myStations>;

export type End = 'from' | 'to';
type Ends = Pick<MyStations, 'fromId' | 'toId'>;

/** Choosing the station at the other end turns the journey round, so the two never coincide. */
export function withEnd({ fromId, toId }: Ends, end: End, stationId: string | undefined): Ends {
  if (end === 'from') return { fromId: stationId, toId: stationId === toId ? fromId : toId };
  return { fromId: stationId === fromId ? toId : fromId, toId: stationId };
}

/** Stars a station, or takes its star away. */
export function withStar(favorites: Favorite[], stationId: string, createdAt: string): Favorite[] {
  const others = favorites.filter((saved) => saved.stationId !== stationId);
  if (others.length < favorites.length) return others;
  return [...others, { stationId, order: (others.at(-1)?.order ?? -1) + 1, createdAt }];
}
