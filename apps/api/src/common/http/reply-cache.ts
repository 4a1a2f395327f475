import { hash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { stringifyReply } from './reply-json';

const MAX_CHARS = 32_000_000;
const ENTRY_OVERHEAD = 500;
const MAX_TEXT_CHARS = 4000;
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

/** A reply's body. A long one is kept only compressed, which is how nearly all callers take it. */
export class EncodedReply {
  readonly gzip: Buffer;
  readonly etag: string;
  readonly shortText?: string;

  constructor(json: string) {
    this.shortText = json.length <= MAX_TEXT_CHARS ? json : undefined;
    this.gzip = compress(json);
    // Weak, since both forms share it. The compressed one is an eighth as much to hash.
    this.etag = `W/"${hash('sha1', this.gzip, 'base64url')}"`;
  }

  get json(): string {
    return this.shortText ?? gunzipSync(this.gzip).toString();
  }
}

const UNCHANGED_UNTIL = Symbol('unchanged until');
type ReplyData = object & { [UNCHANGED_UNTIL]?: number };

/** Marks a costly reply that the clock alone will not change before `ms`. New data still renews it. */
export function unchangedUntil<Reply extends object>(ms: number, reply: Reply): Reply {
  return Object.assign(reply, { [UNCHANGED_UNTIL]: ms });
}

interface Entry {
  reply: EncodedReply;
  /** The first and the last second in which it is current, given the same data. */
  second: number;
  lastSecond: number;
}

const emptyEntries = (): LRUCache<string, Entry> =>
  new LRUCache({
    maxSize: MAX_CHARS,
    sizeCalculation: ({ reply }, url) =>
      reply.gzip.length + (reply.shortText?.length ?? 0) + url.length + ENTRY_OVERHEAD,
  });

/**
 * Replies by address. One is worked out again each second, and encoded again only if it changed.
 * In a rush all fall due at once, so there a recent one may wait its turn.
 */
export class ReplyCache {
  private entries = emptyEntries();
  /** The replies from before the data last changed, and a second in which that data was current. */
  private expired = { entries: emptyEntries(), second: 0 };
  private lastRequestSecond = 0;
  /** When the renewals so far would end, had each taken `RENEWAL_MS`. */
  private renewedBy = 0;

  /** Call it when the data behind the replies has changed. */
  expire(): void {
    this.expired = { entries: this.entries, second: this.lastRequestSecond };
    this.entries = emptyEntries();
  }

  replyTo(url: string, now: number, compute: () => ReplyData): EncodedReply {
    const second = (this.lastRequestSecond = Math.floor(now / 1000));
    const entry = this.entries.get(url);
    if (entry && second >= entry.second && second <= entry.lastSecond) return entry.reply;
    const last = entry ?? this.expired.entries.get(url);
    if (last && second >= last.second) {
      const lastCurrent = Math.min(last.lastSecond, entry ? Infinity : this.expired.second);
      if (second < lastCurrent + MAX_AGE_SECONDS && !this.reserveRenewal()) return last.reply;
    }
    const data = compute();
    const lastSecond = Math.max(second, Math.floor((data[UNCHANGED_UNTIL] ?? 0) / 1000) - 1);
    const json = stringifyReply(data);
    const reply = json === entry?.reply.shortText ? entry.reply : new EncodedReply(json);
    this.expired.entries.delete(url);
    this.entries.set(url, { reply, second, lastSecond });
    return reply;
  }

  private reserveRenewal(): boolean {
    const now = performance.now();
    if (this.renewedBy > now + BURST_MS) return false;
    this.renewedBy = Math.max(this.renewedBy, now) + RENEWAL_MS;
    return true;
  }
}
