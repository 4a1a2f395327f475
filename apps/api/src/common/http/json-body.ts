import { json, Router, type RequestHandler } from 'express';
import { HttpError } from './http-error';

const BODY_KB = 48;
const BACKUP_KB = 2100;
/** Parsed, a body of brackets takes some fifty times its size. The fullest real one has 1,500. */
const MAX_JSON_TOKENS = 5000;

const tooLarge = (limitKb: number): HttpError =>
  new HttpError(413, 'payload_too_large', `The body is over the limit of ${limitKb} kB.`);

/** Bounds both depth and width before the parse: every list, object and further value has a mark. */
function checkComplexity(_request: unknown, _response: unknown, body: Buffer): void {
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
    ? new HttpError(415, 'unsupported_media_type', 'Send the body as UTF-8, plain or in gzip.')
    : new HttpError(400, 'bad_request', 'The body is not valid JSON.');
}

function jsonBody(limitKb: number): RequestHandler {
  const limit = limitKb * 1024;
  const parse = json({ limit, verify: checkComplexity });
  return (request, response, next) => {
    if (Number(request.headers['content-length']) > limit) return next(tooLarge(limitKb));
    let received = 0;
    // The parser reads a refused body to its end before it answers, and one need have no end.
    const count = ({ length }: Buffer): void => {
      if ((received += length) > limit) settle(tooLarge(limitKb));
    };
    const settle = (error?: unknown): void => {
      if (!request.listeners('data').includes(count)) return;
      request.off('data', count);
      next(toHttpError(error, limitKb));
    };
    parse(request.on('data', count), response, settle);
  };
}

/** Parses JSON bodies, and refuses one that is past its limit as soon as that is known. */
export function jsonBodies(): Router {
  return Router()
    .use('/v1/backup', jsonBody(BACKUP_KB), (_request, _response, next) => next('router'))
    .use(jsonBody(BODY_KB));
}
