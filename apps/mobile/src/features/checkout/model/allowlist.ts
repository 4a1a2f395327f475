import type { CheckoutReply } from '@rail/shared/schemas/checkout';

/** Where a checkout starts and ends, and the only origins that it may visit in between. */
export interface CheckoutAllowlist {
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
export function checkoutAllowlistOf(
  reply: CheckoutReply,
  serverUrl: string,
): CheckoutAllowlist | null {
  const server = new URL(serverUrl);
  const secure = (url: URL | null): url is URL =>
    url?.protocol === 'https:' ||
    (url?.protocol === server.protocol && url.hostname === server.hostname);
  const start = parse(reply.url, serverUrl);
  const end = parse(reply.returnUrl, serverUrl);
  if (!secure(start) || !end) return null;
  const extraOrigins = reply.origins.map((origin) => parse(origin)).filter(secure);
  return { start, end, origins: [start, ...extraOrigins].map(({ origin }) => origin) };
}

/**
 * Limits the top frame to the allowlist. A frame inside it may be any HTTPS page, since each bank
 * serves 3-D Secure from its own origin.
 */
export function decideCheckoutNavigation(
  address: string,
  { end, origins }: CheckoutAllowlist,
  isTopFrame = true,
): 'return' | 'load' | 'refuse' {
  // Payment forms build their frames from these, which have no origin of their own.
  if (address === 'about:blank' || address === 'about:srcdoc') return 'load';
  const url = parse(address);
  if (url?.origin === end.origin && url.pathname === end.pathname) return 'return';
  if (!isTopFrame && url?.protocol === 'https:') return 'load';
  return url && origins.includes(url.origin) ? 'load' : 'refuse';
}
