import { randomUUID } from 'node:crypto';
import { IncomingMessage, ServerResponse, type RequestListener } from 'node:http';
import { Socket } from 'node:net';
import { SERVER_TIME_HEADER } from '@rail/shared/schemas/envelope';
import helmet from 'helmet';
import type { Clock } from '../clock';
import type { Log } from '../log';
import type { Settings } from '../settings/settings';
import { sendError } from './error.filter';
import { clientIpKey, RateLimiter } from './rate-limit';
import { parseRouteParameters, type ReadRoute } from './read-routes';
import { HttpError } from './http-error';
import { LowPriorityQueue } from './low-priority-queue';
import type { EncodedReply, ReplyCache } from './reply-cache';

/**
 * A CDN may keep a public read for five seconds, and says so in `Age`. A browser or a phone must
 * ask every time, or the server's time in the reply would be an old one.
 */
const PUBLIC_CACHING = 'public, max-age=0, s-maxage=5, must-revalidate';
const ACCEPTS_GZIP = /(?:^|,)\s*gzip\s*(?:$|,|;\s*q=(?!0(?:\.0*)?\s*(?:$|,)))/i;

/** The rest of Helmet's headers govern pages, and would outweigh a board. */
const DATA_HEADERS =
  /^(x-content-type-options|strict-transport-security|cross-origin-resource-policy)$/;

/** Helmet's headers never vary, so they are worked out once, as `name, value, name, …`. */
function securityHeaders(wanted = /./): string[] {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  const directives = { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null };
  helmet({ contentSecurityPolicy: { directives } })(request, response, () => {});
  return Object.entries(response.getHeaders())
    .filter(([name]) => wanted.test(name))
    .flat()
    .map(String);
}

function setHeaders(response: ServerResponse, headers: string[]): void {
  for (let at = 0; at < headers.length; at += 2) response.setHeader(headers[at]!, headers[at + 1]!);
}

function send(response: ServerResponse, headers: string[], reply: EncodedReply): void {
  const { 'if-none-match': ifNoneMatch, 'accept-encoding': encodings = '' } = response.req.headers;
  headers.push('cache-control', PUBLIC_CACHING, 'vary', 'accept-encoding', 'etag', reply.etag);
  if (ifNoneMatch?.includes(reply.etag.slice('W/'.length)))
    return void response.writeHead(304, headers).end();
  const zipped = ACCEPTS_GZIP.test(encodings);
  const body = zipped ? reply.gzip : reply.json;
  if (zipped) headers.push('content-encoding', 'gzip');
  headers.push('content-type', 'application/json; charset=utf-8');
  headers.push('content-length', String(Buffer.byteLength(body)));
  response.writeHead(200, headers).end(body);
}

/** A read of a whole day, or of another time than now. It costs many boards, and gives way to them. */
function isPlanningRead({ query }: ReadRoute, url: string): boolean {
  if (query.includes('date')) return true;
  if (!query.includes('departAt')) return false;
  const given = new URLSearchParams(url.slice(url.indexOf('?')));
  return given.has('departAt') || given.has('arriveBy');
}

interface RouterOptions {
  routes: ReadRoute[];
  cache: ReplyCache;
  clock: Clock;
  log: Log;
  settings: Settings;
}

/**
 * Every request passes here first, and gets the common headers and the rate limit. Public reads are
 * answered here too, bypassing Express and NestJS, which would cost several times what the answer
 * does. `next` gets the others.
 */
export function publicReadRouter(options: RouterOptions, next: RequestListener): RequestListener {
  const { routes, cache, clock, log, settings } = options;
  const [pageHeaders, dataHeaders] = [securityHeaders(), securityHeaders(DATA_HEADERS)];
  // Counted apart, so that heavy reading on a shared address never blocks an activation.
  const limiters = {
    reads: new RateLimiter(settings.RATE_LIMIT_PER_MINUTE),
    api: new RateLimiter(settings.RATE_LIMIT_PER_MINUTE),
    pages: new RateLimiter(settings.RATE_LIMIT_PER_MINUTE),
  };

  const planningReads = new LowPriorityQueue();

  return async (request, response) => {
    const { method, url = '' } = request;
    const now = clock.now();
    const isRead = method === 'GET' || method === 'HEAD';
    const route = isRead ? routes.find(({ pattern }) => pattern.test(url)) : undefined;
    const headers = ['x-request-id', randomUUID(), SERVER_TIME_HEADER, new Date(now).toISOString()];
    headers.push(...(route ? dataHeaders : pageHeaders));
    let reply: EncodedReply | undefined;
    try {
      const limiter = limiters[route ? 'reads' : url.startsWith('/v1/') ? 'api' : 'pages'];
      const client = clientIpKey(request, settings.TRUST_PROXY_HOPS);
      const wait = await limiter.consume(client);
      if (wait > 0) {
        headers.push('retry-after', String(wait));
        throw new HttpError(429, 'too_many_requests', 'Too many requests. Try again in a minute.');
      }
      if (route) {
        const answer = (at: number): EncodedReply =>
          cache.replyTo(url, at, () => route.handler(parseRouteParameters(route, url)));
        reply = isPlanningRead(route, url)
          ? await planningReads.run(client, () => answer(clock.now()))
          : answer(now);
      }
    } catch (error) {
      setHeaders(response, headers);
      return sendError(response, error, log, route?.path);
    }
    if (reply) return send(response, headers, reply);
    setHeaders(response, [...headers, 'cache-control', 'no-store']);
    next(request, response);
  };
}
