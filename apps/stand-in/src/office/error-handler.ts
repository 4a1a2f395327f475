import { HttpError } from '@rail/api/common/http/http-error';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

/** Answers bad input in the backend's envelope. Any other failure is passed on. */
export const errorHandler: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const httpError =
    error instanceof z.ZodError
      ? new HttpError(400, 'invalid_request', z.prettifyError(error))
      : error;
  if (!(httpError instanceof HttpError)) return next(error);
  response
    .status(httpError.status)
    .json({ error: { code: httpError.code, message: httpError.message } });
};
