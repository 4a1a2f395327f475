import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { persistence } from '@/storage/persistence';
import type { StoredFormat } from '@/storage/storedFormat';

const MAX_BUCKET_CHARACTERS = 500_000;

const storedEntries = z.array(
  z.object({
    id: z.string(),
    receivedMs: z.number(),
    version: z.int().default(1),
    json: z.string(),
  }),
);

const compress = (json: string): string => fromByteArray(deflateSync(strToU8(json)));
const decompress = (text: string): string => strFromU8(inflateSync(toByteArray(text)));

interface CachedReply<Reply> {
  reply: Reply;
  receivedMs: number;
}

/** The latest replies of one kind, on disk. Nothing here rejects: a failure costs only the copy. */
export interface CacheBucket<Reply> {
  /** Reads the disk, if that is still to do. */
  load: () => Promise<void>;
  /** The saved reply, if the bucket has been loaded and the reply can be read. */
  peek: (id: string) => CachedReply<Reply> | undefined;
  peekLatest: () => CachedReply<Reply> | undefined;
  get: (id: string) => Promise<CachedReply<Reply> | null>;
  /** When the saved reply came, without the cost of parsing it. */
  receivedMs: (id: string) => Promise<number | undefined>;
  /** Saves a reply, and drops the oldest ones that no longer fit. */
  set: (id: string, reply: Reply, receivedMs: number) => Promise<void>;
}

export function createCacheBucket<Reply>(
  name: string,
  maxEntries: number,
  format: StoredFormat<Reply>,
  { compressed = false } = {},
): CacheBucket<Reply> {
  const key = `kept.${name}`;
  /** Newest first. */
  let entries: z.infer<typeof storedEntries> | undefined;

  async function load(): Promise<void> {
    if (entries) return;
    const stored = await persistence.getJson(key, storedEntries).catch(async () => {
      // The server has it all, so a damaged bucket is given up.
      await persistence.removeItem(key).catch(() => {});
      return null;
    });
    entries ??= stored ?? [];
  }

  function peek(id: string): CachedReply<Reply> | undefined {
    const entry = entries?.find((saved) => saved.id === id);
    if (!entry) return undefined;
    try {
      return {
        reply: format.parse(
          JSON.parse(compressed ? decompress(entry.json) : entry.json),
          entry.version,
        ),
        receivedMs: entry.receivedMs,
      };
    } catch {
      return undefined;
    }
  }

  async function set(id: string, reply: Reply, receivedMs: number): Promise<void> {
    const json = compressed ? compress(JSON.stringify(reply)) : JSON.stringify(reply);
    if (json.length > MAX_BUCKET_CHARACTERS) return;
    await load();
    let room = MAX_BUCKET_CHARACTERS;
    const others = entries!.filter((entry) => entry.id !== id);
    entries = [{ id, receivedMs, version: format.version, json }, ...others]
      .slice(0, maxEntries)
      .filter((entry) => (room -= entry.json.length) >= 0);
    await persistence.setItem(key, JSON.stringify(entries)).catch(() => {});
  }

  async function receivedMs(id: string): Promise<number | undefined> {
    await load();
    return entries!.find((saved) => saved.id === id)?.receivedMs;
  }

  return {
    load,
    peek,
    peekLatest: () => entries?.[0] && peek(entries[0].id),
    set,
    receivedMs,
    get: (id) => load().then(() => peek(id) ?? null),
  };
}
