import { json, type Request, type Response } from 'express';
import { HttpError } from './http-error';

/** Parsed, a body of brackets takes some fifty times its size. The fullest real one has 1,500. */
const MAX_JSON_TOKENS = 5000;

const tooLarge = (limitKb: number): HttpError =>
  new HttpError(413, 'payload_too_large', `The body is over the limit of ${limitKb} kB.`);

const unsupported = (): HttpError =>
  new HttpError(415, 'unsupported_media_type', 'Send the body as UTF-8, plain or in gzip.');

/** Bounds depth and width before the parse, by counting brackets and commas. */
function checkBytes(_request: unknown, _response: unknown, body: Buffer, charset: string): void {
  // Another charset could spell a bracket with other bytes.
  if (charset !== 'utf-8') throw unsupported();
  let parts = 0;
  for (const mark of '[{,') {
    for (let at = body.indexOf(mark); at >= 0; at = body.indexOf(mark, at + 1)) {
      if (++parts <= MAX_JSON_TOKENS) continue;
      const problem = `The body is nested too deeply, or has over ${MAX_JSON_TOKENS} parts.`;
      throw new HttpError(413, 'payload_too_large', problem);
    }
  }
}

/** The parser's own messages quote the body. */
function toHttpError(error: unknown, limitKb: number): unknown {
  const { status } = Object(error) as { status?: number };
  if (error instanceof HttpError || status === undefined || status >= 500) return error;
  if (status === 413) return tooLarge(limitKb);
  return status === 415
    ? unsupported()
    : new HttpError(400, 'bad_request', 'The body is not valid JSON.');
}

/** Sets `request.body`. A body that is past its limit or its time is refused as soon as that is known. */
export function parseJsonBody(
  request: Request,
  response: Response,
  limitKb: number,
  timeoutSeconds: number,
): Promise<void> {
  const limit = limitKb * 1024;
  if (Number(request.headers['content-length']) > limit) throw tooLarge(limitKb);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      // Only the end of the connection makes the parser drop what it holds.
      if (response.headersSent) return void request.destroy();
      response.setHeader('connection', 'close');
      reject(
        new HttpError(408, 'request_timeout', `The body took over ${timeoutSeconds} s to arrive.`),
      );
    }, timeoutSeconds * 1000).unref();
    let received = 0;
    // The parser reads a refused body to its end before it answers, and one need have no end.
    request.on('data', ({ length }: Buffer) => {
      if (received <= limit && (received += length) > limit) reject(tooLarge(limitKb));
    });
    json({ limit, verify: checkBytes })(request, response, (error?: unknown) => {
      clearTimeout(timer);
      if (error) reject(toHttpError(error, limitKb));
      else resolve();
    });
  });
}
