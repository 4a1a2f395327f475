import type { IncomingMessage } from 'node:http';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';

const WINDOW_MS = 60_000;
const MAX_CLIENTS = 100_000;
/** The longest text form of an IPv6 address. */
const ADDRESS_CHARS = 45;

/**
 * The caller: the address that the outermost trusted proxy saw, or for IPv6 its /56 network.
 * Anything left of that address in the header is the caller's own claim.
 */
export function clientIpKey(request: IncomingMessage, trustedHops: number): string {
  const header = trustedHops > 0 ? (request.headers['x-forwarded-for'] as string) : undefined;
  const forwarded = header?.split(',').slice(-trustedHops)[0]!.trim();
  return ipKeyGenerator(forwarded?.slice(0, ADDRESS_CHARS) || (request.socket.remoteAddress ?? ''));
}

/** Counts each caller's requests. Public reads bypass Express, so this uses the limiter's store. */
export class RateLimiter {
  private readonly store = new MemoryStore();
  /** The store has no bound of its own, so the least recently seen callers are dropped from it. */
  private readonly clients = new LRUCache<string, string>({
    max: MAX_CLIENTS,
    dispose: (_, client, reason): void => void (reason === 'evict' && this.store.resetKey(client)),
  });

  constructor(private readonly perMinute: number) {
    this.store.init({ windowMs: WINDOW_MS } as Options);
  }

  /** Counts one request, and gives the seconds to wait: 0 when it is allowed. */
  async consume(client: string): Promise<number> {
    let key = this.clients.get(client);
    // A part of a header would keep the whole header in memory; the copy does not.
    if (key === undefined) this.clients.set((key = Buffer.from(client).toString()), key);
    const { totalHits, resetTime } = await this.store.increment(key);
    if (totalHits <= this.perMinute) return 0;
    return Math.max(1, Math.ceil((resetTime!.getTime() - Date.now()) / 1000));
  }
}
