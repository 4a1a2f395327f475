import { z } from 'zod';

export const emailField = z.string().max(320).trim().toLowerCase().pipe(z.email());

/** Six digits; spaces and dashes between them are dropped. */
export const codeField = z
  .string()
  .max(32)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'A code has six digits');

/** POST /v1/sign-in/code. The reply is the same whether or not the address has an account. */
export const signInCodeRequest = z.object({ email: emailField });

/** POST /v1/sign-in */
export const signInRequest = z.object({ email: emailField, code: codeField });
export const signInReply = z.object({ token: z.string() });

/** The reply to POST /v1/sign-in/code, POST /v1/sign-out, DELETE /v1/account and /v1/backup. */
export const doneReply = z.object({ done: z.literal(true) });
