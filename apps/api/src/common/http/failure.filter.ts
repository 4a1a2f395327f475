import { STATUS_CODES, type ServerResponse } from 'node:http';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { errorFields, Log } from '../log';
import { Refusal } from './refusal';

const CAUSES_TOLD = 10;

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodValidationException) {
    const { issues } = error.getZodError() as ZodError;
    const causes = issues
      .slice(0, CAUSES_TOLD)
      .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
    return new Refusal(400, 'invalid_request', causes.join('; '));
  }
  // The framework's own messages can quote the request, so only the status is kept.
  const status =
    error instanceof HttpException ? error.getStatus() : (Object(error).status as number);
  const name = STATUS_CODES[status];
  if (name && status < 500) return new Refusal(status, name.toLowerCase().replace(/ /g, '_'), name);
  return new Refusal(500, 'internal_error', 'The server met an unexpected fault.');
}

/** Answers a failure as `{ error: { code, message } }`. `route` is the pattern, not the address. */
export function sendFailure(
  response: ServerResponse,
  error: unknown,
  log: Log,
  route?: string,
): void {
  const { status, code, message } = refusalFor(error);
  if (status >= 500) {
    log.write(error instanceof Refusal ? 'warn' : 'error', 'request_failed', {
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
export class FailureFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    sendFailure(response, error, this.log, response.req.route?.path);
  }
}
