import { STATUS_CODES, type ServerResponse } from 'node:http';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { errorFields, Log } from '../log';
import { HttpError } from './http-error';

const MAX_REPORTED_ISSUES = 10;

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodValidationException) {
    const { issues } = error.getZodError() as ZodError;
    const causes = issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
    return new HttpError(400, 'invalid_request', causes.join('; '));
  }
  // The framework's own messages can quote the request, so only the status is kept.
  const status =
    error instanceof HttpException ? error.getStatus() : (Object(error).status as number);
  const name = STATUS_CODES[status];
  if (name && status < 500)
    return new HttpError(status, name.toLowerCase().replace(/ /g, '_'), name);
  return new HttpError(500, 'internal_error', 'The server met an unexpected fault.');
}

/** Answers a failure as `{ error: { code, message } }`. `route` is the pattern, not the address. */
export function sendError(
  response: ServerResponse,
  error: unknown,
  log: Log,
  route?: string,
): void {
  const { status, code, message } = toHttpError(error);
  if (status >= 500) {
    log.write(error instanceof HttpError ? 'warn' : 'error', 'request_failed', {
      requestId: String(response.getHeader('x-request-id')),
      method: response.req.method,
      route,
      status,
      ...errorFields(error),
    });
  }
  response.statusCode = status;
  response
    .setHeader('cache-control', 'no-store')
    .setHeader('content-type', 'application/json; charset=utf-8')
    .end(JSON.stringify({ error: { code, message } }));
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    sendError(response, error, this.log, response.req.route?.path);
  }
}
