import AsyncStorage from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';

/** The only replies that reach the disk, and how many of each. Tickets have their own store. */
const SHELF_LENGTH = {
  stations: 1,
  alerts: 1,
  board: 6,
  trip: 12,
  timetable: 6,
  departed: 2,
} as const;
export type Shelf = keyof typeof SHELF_LENGTH;

/** Android cannot read back an entry of more than 2 MB. */
const SHELF_CHARACTERS = 500_000;

const shelfEntries = z.array(
  z.object({ id: z.string(), receivedMs: z.number(), json: z.string() }),
);
type Entry = z.infer<typeof shelfEntries>[number];

const shelves = new Map<Shelf, Promise<Entry[]>>();

/** Newest first. A shelf that cannot be read is an empty one, since the server has it all. */
function entriesOf(shelf: Shelf): Promise<Entry[]> {
  const entries =
    shelves.get(shelf) ??
    AsyncStorage.getItem(`kept.${shelf}`)
      .then((stored) => shelfEntries.parse(JSON.parse(stored ?? '[]')))
      .catch(() => []);
  shelves.set(shelf, entries);
  return entries;
}

/** Saves a reply, and drops the oldest ones that no longer fit. Never rejects. */
export async function keepReply(
  shelf: Shelf,
  id: string,
  reply: unknown,
  receivedMs: number,
): Promise<void> {
  const json = JSON.stringify(reply);
  if (json.length > SHELF_CHARACTERS) return;
  const updated = entriesOf(shelf).then((entries) => {
    let room = SHELF_CHARACTERS;
    return [{ id, receivedMs, json }, ...entries.filter((e) => e.id !== id)]
      .slice(0, SHELF_LENGTH[shelf])
      .filter((entry) => (room -= entry.json.length) >= 0);
  });
  shelves.set(shelf, updated);
  // A full disk costs only the offline copy.
  await AsyncStorage.setItem(`kept.${shelf}`, JSON.stringify(await updated)).catch(() => {});
}

/** The saved reply, or null when there is none that this version of the app can read. */
export async function keptReply<Reply>(
  shelf: Shelf,
  id: string,
  schema: ZodType<Reply>,
): Promise<{ reply: Reply; receivedMs: number } | null> {
  const entry = (await entriesOf(shelf)).find((kept) => kept.id === id);
  const reply = entry && schema.safeParse(JSON.parse(entry.json)).data;
  return entry && reply ? { reply, receivedMs: entry.receivedMs } : null;
}
