import type { CheckoutReply } from '@rail/shared/calls/checkout';

/** Where a checkout starts and ends, and the only origins that it may visit in between. */
export interface Bounds {
  start: URL;
  end: URL;
  origins: string[];
}

function parse(address: string, base?: string): URL | null {
  try {
    return new URL(address, base);
  } catch {
    return null;
  }
}

/** Null when the checkout would not be secure. Plain HTTP is only for the backend's own host. */
export function boundsOf(reply: CheckoutReply, serverUrl: string): Bounds | null {
  const server = new URL(serverUrl);
  const secure = (url: URL | null): url is URL =>
    url?.protocol === 'https:' ||
    (url?.protocol === server.protocol && url.hostname === server.hostname);
  const start = parse(reply.url, serverUrl);
  const end = parse(reply.returnUrl, serverUrl);
  if (!secure(start) || !end) return null;
  const further = reply.origins.map((origin) => parse(origin)).filter(secure);
  return { start, end, origins: [start, ...further].map(({ origin }) => origin) };
}

export function verdictOn(address: string, { end, origins }: Bounds): 'return' | 'load' | 'refuse' {
  // Payment forms build their frames from these, which have no origin of their own.
  if (address === 'about:blank' || address === 'about:srcdoc') return 'load';
  const url = parse(address);
  if (url?.origin === end.origin && url.pathname === end.pathname) return 'return';
  return url && origins.includes(url.origin) ? 'load' : 'refuse';
}
