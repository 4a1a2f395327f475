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

/**
 * Choosing the station at the other end turns the trip round, so the two never coincide. With no To
 * there is nothing to turn round, and From stays.
 */
export function withChosenStation(
  { fromId, toId }: FromTo,
  end: TripEnd,
  stationId: string | undefined,
): FromTo {
  if (end === 'from') return { fromId: stationId, toId: stationId === toId ? fromId : toId };
  if (stationId !== fromId) return { fromId, toId: stationId };
  return fromId && toId ? { fromId: toId, toId: fromId } : { fromId, toId: undefined };
}

/** The same stations under the ids that they have now. Two that have become one count once. */
export function withCurrentStationIds(
  { fromId, toId, favorites }: MyStations,
  currentId: (id: string) => string,
): MyStations {
  const [from, to] = [fromId, toId].map((id) => id && currentId(id));
  const renamed = favorites.map((saved) => ({ ...saved, stationId: currentId(saved.stationId) }));
  return {
    fromId: from,
    toId: to === from ? undefined : to,
    favorites: renamed.filter(
      (saved) => saved === renamed.find(({ stationId }) => stationId === saved.stationId),
    ),
  };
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
