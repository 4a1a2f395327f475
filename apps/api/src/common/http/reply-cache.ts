import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { replyJson } from './reply-json';

const MAX_CHARS = 32_000_000;
const ENTRY_OVERHEAD = 500;
/** Replies are renewed no faster than this, after a first burst, so that no queue builds up. */
const RENEWAL_MS = 2;
const BURST_MS = 100;
/** No reply waits longer than a CDN may keep it. */
const MAX_AGE_SECONDS = 5;

/** For a board, setting zlib up costs as much as compressing, so it gets no more room than needed. */
function compress(json: string): Buffer {
  const windowBits = Math.min(15, Math.max(9, Math.ceil(Math.log2(json.length))));
  return gzipSync(json, { level: 2, memLevel: 5, windowBits, chunkSize: 1024 });
}

/** A reply's body in both its forms. */
export class EncodedReply {
  readonly gzip: Buffer;
  readonly etag: string;

  constructor(readonly json: string) {
    this.gzip = compress(json);
    // Weak, since both forms share it. The compressed one is an eighth as much to hash.
    this.etag = `W/"${hash('sha1', this.gzip, 'base64url')}"`;
  }
}

interface Entry {
  reply: EncodedReply;
  second: number;
  generation: number;
}

const isRecent = (entry: Entry, second: number): boolean =>
  second >= entry.second && second < entry.second + MAX_AGE_SECONDS;

/**
 * Replies by address. One is worked out again each second, and encoded again only if it changed.
 * In a rush all fall due at once, so there a recent one may wait its turn.
 */
export class ReplyCache {
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MAX_CHARS,
    sizeCalculation: ({ reply }, url) => reply.json.length + url.length + ENTRY_OVERHEAD,
  });
  private generation = 0;
  private lastRequestSecond = 0;
  /** When the renewals so far would end, had each taken `RENEWAL_MS`. */
  private renewedBy = 0;

  /** Call it when the data behind the replies has changed. Only recent replies stay. */
  expire(): void {
    this.generation += 1;
    for (const [url, entry] of [...this.entries])
      if (!isRecent(entry, this.lastRequestSecond)) this.entries.delete(url);
  }

  replyTo(url: string, now: number, compute: () => object): EncodedReply {
    const second = (this.lastRequestSecond = Math.floor(now / 1000));
    const entry = this.entries.get(url);
    const { generation } = this;
    const sameData = entry?.generation === generation;
    if (sameData && entry.second === second) return entry.reply;
    if (entry && isRecent(entry, second) && !this.reserveRenewal()) return entry.reply;
    const json = replyJson(compute());
    const reply = sameData && json === entry.reply.json ? entry.reply : new EncodedReply(json);
    this.entries.set(url, { reply, second, generation });
    return reply;
  }

  private reserveRenewal(): boolean {
    const now = performance.now();
    if (this.renewedBy > now + BURST_MS) return false;
    this.renewedBy = Math.max(this.renewedBy, now) + RENEWAL_MS;
    return true;
  }
}
