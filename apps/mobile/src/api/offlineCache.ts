import AsyncStorage from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';

/** The only replies that reach the disk, and how many of each. Tickets have their own store. */
const BUCKET_SIZES = {
  stations: 1,
  alerts: 1,
  board: 6,
  trip: 12,
  timetable: 6,
  departed: 2,
} as const;
export type CacheBucket = keyof typeof BUCKET_SIZES;

/** Android cannot read back an entry of more than 2 MB. */
const SHELF_CHARACTERS = 500_000;

const shelfEntries = z.array(
  z.object({ id: z.string(), receivedMs: z.number(), json: z.string() }),
);
type Entry = z.infer<typeof shelfEntries>[number];

/** The shelves that have been read, newest entry first. */
const shelves = new Map<CacheBucket, Entry[]>();

/** A shelf that cannot be read is an empty one, since the server has it all. */
async function readShelf(shelf: CacheBucket): Promise<void> {
  if (shelves.has(shelf)) return;
  const entries = await AsyncStorage.getItem(`kept.${shelf}`)
    .then((stored) => shelfEntries.parse(JSON.parse(stored ?? '[]')))
    .catch(() => []);
  if (!shelves.has(shelf)) shelves.set(shelf, entries);
}

// Read while the app starts, so that its first frame can hold the board.
void readShelf('stations');
void readShelf('board');

/** Saves a reply, and drops the oldest ones that no longer fit. Never rejects. */
export async function keepReply(
  shelf: CacheBucket,
  id: string,
  reply: unknown,
  receivedMs: number,
): Promise<void> {
  const json = JSON.stringify(reply);
  if (json.length > SHELF_CHARACTERS) return;
  await readShelf(shelf);
  let room = SHELF_CHARACTERS;
  const entries = [{ id, receivedMs, json }, ...shelves.get(shelf)!.filter((e) => e.id !== id)]
    .slice(0, BUCKET_SIZES[shelf])
    .filter((entry) => (room -= entry.json.length) >= 0);
  shelves.set(shelf, entries);
  // A full disk costs only the offline copy.
  await AsyncStorage.setItem(`kept.${shelf}`, JSON.stringify(entries)).catch(() => {});
}

interface Kept<Reply> {
  reply: Reply;
  receivedMs: number;
}

/** The saved reply, if its shelf has been read and this version of the app understands it. */
export function keptInMemory<Reply>(
  shelf: CacheBucket,
  id: string,
  schema: ZodType<Reply>,
): Kept<Reply> | undefined {
  const entry = shelves.get(shelf)?.find((kept) => kept.id === id);
  try {
    return entry && { reply: schema.parse(JSON.parse(entry.json)), receivedMs: entry.receivedMs };
  } catch {
    return undefined;
  }
}

/** The saved reply, or null when there is none that this version of the app can read. */
export async function keptReply<Reply>(
  shelf: CacheBucket,
  id: string,
  schema: ZodType<Reply>,
): Promise<Kept<Reply> | null> {
  await readShelf(shelf);
  return keptInMemory(shelf, id, schema) ?? null;
}
