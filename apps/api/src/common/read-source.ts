import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { unescape } from 'node:querystring';

export interface DownloadOptions {
  maxBytes: number;
  timeoutMs: number;
  /** Ends the read early, as at shutdown. */
  signal?: AbortSignal;
  /** Sent to the source's own host, and to no other. */
  headers?: Record<string, string>;
}

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECTS = 10;

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** A source as it may be logged: a URL's user and query often hold a key. */
export function redactSourceUrl(source: string): string {
  return isUrl(source) ? source.replace(/[?#].*/s, '').replace(/\/\/.*@/, '//') : source;
}

/** Reads a whole file or URL. A failure's message names the source and the cause, and no key. */
export function readFileOrUrl(source: string, limits: DownloadOptions): Promise<Buffer> {
  return withLimits(source, limits, async (signal) => {
    if (!isUrl(source)) {
      checkSize((await stat(source)).size, limits.maxBytes);
      return collectBytes(createReadStream(source, { signal }), limits.maxBytes);
    }
    const response = await fetchWithHeaders(source, limits.headers, signal);
    if (!response.ok) throw new ReadError(`it answered HTTP ${response.status}`);
    return bodyOf(response, limits.maxBytes);
  });
}

/** Posts a form within the same limits, and gives the reply whatever its status. */
export function postForm(
  url: string,
  fields: Record<string, string>,
  limits: DownloadOptions,
): Promise<{ status: number; body: Buffer }> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return withLimits(url, limits, async (signal) => {
    // A redirect would take the form, and any password in it, elsewhere.
    const response = await fetch(url, { method: 'POST', body: form, redirect: 'manual', signal });
    return { status: response.status, body: await bodyOf(response, limits.maxBytes) };
  });
}

class ReadError extends Error {}

/** `fetch` refuses a URL that has a user, so the user and password move to a header. */
function moveUserToHeaders(url: URL, headers: Headers): void {
  if (!url.username && !url.password) return;
  const user = Buffer.from(unescape(`${url.username}:${url.password}`));
  headers.set('authorization', `Basic ${user.toString('base64')}`);
  url.username = url.password = '';
}

/** Follows redirects itself, since `fetch` would take a key in a header along to another host. */
async function fetchWithHeaders(
  source: string,
  given: DownloadOptions['headers'],
  signal: AbortSignal,
): Promise<Response> {
  const [first, headers] = [new URL(source), new Headers(given)];
  moveUserToHeaders(first, headers);
  const { origin, host } = first;
  const isOwnHost = (url: string): boolean =>
    [origin, `https://${host}`].includes(new URL(url).origin);
  let url = first.href;
  for (let count = 0; count <= MAX_REDIRECTS; count += 1) {
    const response = await fetch(url, {
      signal,
      redirect: 'manual',
      headers: isOwnHost(url) ? headers : undefined,
    });
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();
    url = new URL(location, url).href;
    if (!isUrl(url)) throw new ReadError('it redirects to something other than HTTP');
  }
  throw new ReadError('it redirects too often');
}

async function withLimits<T>(
  source: string,
  { timeoutMs, signal }: DownloadOptions,
  read: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const stop = (): void => controller.abort(new ReadError('the read was stopped'));
  const timeoutError = new ReadError(`it took over ${timeoutMs / 1000} s`);
  const timer = setTimeout(() => controller.abort(timeoutError), timeoutMs);
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  try {
    return await read(controller.signal);
  } catch (error) {
    const cause: unknown = controller.signal.reason ?? error;
    // eslint-disable-next-line preserve-caught-error -- the original can quote the URL's key
    throw new Error(`${redactSourceUrl(source)} could not be read: ${causeOf(cause)}.`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
    // Frees the connection of a reply that was refused unread.
    controller.abort();
  }
}

function causeOf(error: unknown): string {
  if (error instanceof ReadError) return error.message;
  const { code, cause } = error as { code?: string; cause?: { code?: string } };
  return code === 'ENOENT'
    ? 'there is no such file'
    : (code ?? cause?.code ?? 'the request failed');
}

function bodyOf(response: Response, maxBytes: number): Promise<Buffer> {
  checkSize(Number(response.headers.get('content-length')), maxBytes);
  return collectBytes(response.body ?? [], maxBytes);
}

async function collectBytes(
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
  maxBytes: number,
): Promise<Buffer> {
  const collected: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    checkSize((size += chunk.length), maxBytes);
    collected.push(chunk);
  }
  return Buffer.concat(collected);
}

function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new ReadError(`it is over the limit of ${maxBytes / 1e6} MB`);
}
