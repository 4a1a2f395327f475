import { Refusal } from '@rail/api/common/http/refusal';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

/** Answers bad input in the backend's envelope. Any other failure is passed on. */
export const failures: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const refusal =
    error instanceof z.ZodError
      ? new Refusal(400, 'invalid_request', z.prettifyError(error))
      : error;
  if (!(refusal instanceof Refusal)) return next(error);
  response.status(refusal.status).json({ error: { code: refusal.code, message: refusal.message } });
};
