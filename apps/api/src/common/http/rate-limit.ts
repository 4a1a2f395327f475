import type { IncomingMessage } from 'node:http';
import { LRUCache } from 'lru-cache';

const WINDOW_MS = 60_000;
const ADDRESSES_KEPT = 100_000;
/** The longest text form of an IPv6 address. */
const ADDRESS_CHARS = 45;

/** The address that the outermost trusted proxy saw. Anything left of it is the caller's claim. */
export function clientAddress(request: IncomingMessage, trustedHops: number): string {
  const header = trustedHops > 0 ? (request.headers['x-forwarded-for'] as string) : undefined;
  const forwarded = header?.split(',').slice(-trustedHops)[0]!.trim();
  return forwarded?.slice(0, ADDRESS_CHARS) || (request.socket.remoteAddress ?? '');
}

/** Counts each address's requests in a minute of its own. The least recently seen are forgotten. */
export class RateLimit {
  private readonly windows = new LRUCache<string, { endsAt: number; count: number }>({
    max: ADDRESSES_KEPT,
  });

  constructor(private readonly perMinute: number) {}

  /** Counts one request, and gives the seconds to wait: 0 when it is allowed. */
  take(address: string, now: number): number {
    let window = this.windows.get(address);
    if (!window || now >= window.endsAt) {
      this.forgetOneEnded(now);
      window = { endsAt: now + WINDOW_MS, count: 0 };
      // A part of a header would keep the whole header in memory; the copy does not.
      this.windows.set(Buffer.from(address).toString(), window);
    }
    window.count += 1;
    return window.count > this.perMinute ? Math.ceil((window.endsAt - now) / 1000) : 0;
  }

  /** One out for each one in, so memory follows the busiest minute and not every address ever seen. */
  private forgetOneEnded(now: number): void {
    const [oldest] = this.windows.rvalues();
    if (oldest && now >= oldest.endsAt) this.windows.pop();
  }
}
