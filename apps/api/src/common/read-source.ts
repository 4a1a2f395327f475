import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

export interface ReadLimits {
  maxBytes: number;
  timeoutMs: number;
  /** Ends the read early, as at shutdown. */
  signal?: AbortSignal;
}

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** A source as it may be logged: a URL's user and query often hold a key. */
export function sourceLabel(source: string): string {
  return isUrl(source) ? source.replace(/[?#].*/s, '').replace(/\/\/.*@/, '//') : source;
}

/** Reads a whole file or URL. A failure's message names the source and the cause, and no key. */
export function readSource(source: string, limits: ReadLimits): Promise<Buffer> {
  return within(source, limits, async (signal) => {
    if (!isUrl(source)) {
      checkSize((await stat(source)).size, limits.maxBytes);
      return gather(createReadStream(source, { signal }), limits.maxBytes);
    }
    const response = await fetch(source, { signal });
    if (!response.ok) throw new ReadFailure(`it answered HTTP ${response.status}`);
    return bodyOf(response, limits.maxBytes);
  });
}

/** Posts a form within the same limits, and gives the reply whatever its status. */
export function postForm(
  url: string,
  fields: Record<string, string>,
  limits: ReadLimits,
): Promise<{ status: number; body: Buffer }> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return within(url, limits, async (signal) => {
    // A redirect would take the form, and any password in it, elsewhere.
    const response = await fetch(url, { method: 'POST', body: form, redirect: 'manual', signal });
    return { status: response.status, body: await bodyOf(response, limits.maxBytes) };
  });
}

class ReadFailure extends Error {}

async function within<T>(
  source: string,
  { timeoutMs, signal }: ReadLimits,
  read: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const reading = new AbortController();
  const stop = (): void => reading.abort(new ReadFailure('the read was stopped'));
  const late = new ReadFailure(`it took over ${timeoutMs / 1000} s`);
  const timer = setTimeout(() => reading.abort(late), timeoutMs);
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  try {
    return await read(reading.signal);
  } catch (error) {
    const cause: unknown = reading.signal.reason ?? error;
    // eslint-disable-next-line preserve-caught-error -- the original can quote the URL's key
    throw new Error(`${sourceLabel(source)} could not be read: ${causeOf(cause)}.`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
    // Frees the connection of a reply that was refused unread.
    reading.abort();
  }
}

function causeOf(error: unknown): string {
  if (error instanceof ReadFailure) return error.message;
  const { code, cause } = error as { code?: string; cause?: { code?: string } };
  return code === 'ENOENT'
    ? 'there is no such file'
    : (code ?? cause?.code ?? 'the request failed');
}

function bodyOf(response: Response, maxBytes: number): Promise<Buffer> {
  checkSize(Number(response.headers.get('content-length')), maxBytes);
  return gather(response.body ?? [], maxBytes);
}

async function gather(
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
  maxBytes: number,
): Promise<Buffer> {
  const kept: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    checkSize((size += chunk.length), maxBytes);
    kept.push(chunk);
  }
  return Buffer.concat(kept);
}

function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new ReadFailure(`it is over the limit of ${maxBytes / 1e6} MB`);
}
