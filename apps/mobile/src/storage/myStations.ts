import { z } from 'zod';

const favoriteSchema = z.object({
  stationId: z.string(),
  order: z.number(),
  createdAt: z.string(),
});
type Favorite = z.infer<typeof favoriteSchema>;

/** A field that is unreadable starts empty, and the others are kept. */
export const myStationsSchema = z.object({
  fromId: z.string().optional().catch(undefined),
  toId: z.string().optional().catch(undefined),
  /** In the order in which they were starred. */
  favorites: z.array(favoriteSchema).catch([]),
});
export type MyStations = z.infer<typeof myStationsSchema>;

export type TripEnd = 'from' | 'to';
type FromTo = Pick<MyStations, 'fromId' | 'toId'>;

/** Choosing the station at the other end turns the journey round, so the two never coincide. */
export function withStation(
  { fromId, toId }: FromTo,
  end: TripEnd,
  stationId: string | undefined,
): FromTo {
  if (end === 'from') return { fromId: stationId, toId: stationId === toId ? fromId : toId };
  return { fromId: stationId === fromId ? toId : fromId, toId: stationId };
}

/** Stars a station, or takes its star away. */
export function withFavoriteToggled(
  favorites: Favorite[],
  stationId: string,
  createdAt: string,
): Favorite[] {
  const others = favorites.filter((saved) => saved.stationId !== stationId);
  if (others.length < favorites.length) return others;
  return [...others, { stationId, order: (others.at(-1)?.order ?? -1) + 1, createdAt }];
}
