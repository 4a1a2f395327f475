import { z } from 'zod';

export const emailField = z.string().max(320).trim().toLowerCase().pipe(z.email());

/** Spaces and dashes between a code's digits are dropped. */
const digits = z
  .string()
  .max(32)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''));

export const sixDigitCodeField = digits.regex(/^\d{6}$/, 'A code has six digits');

/** A sign-in mail has two codes. The long one cannot be guessed, so no limit ever blocks it. */
export const LONG_CODE_DIGITS = 16;
export const signInCodeField = digits.regex(
  /^(\d{6}|\d{16})$/,
  'A code has six digits, and a long code 16',
);

/** POST /v1/sign-in/code. The reply is the same whether or not the address has an account. */
export const signInCodeRequest = z.object({ email: emailField });

/** GET /v1/account */
export const accountReply = z.object({
  /** Opaque. An address always has the same one, also after its account was deleted. */
  accountId: z.string().regex(/^\w+$/),
});
export type AccountReply = z.infer<typeof accountReply>;

/** POST /v1/sign-in */
export const signInRequest = z.object({ email: emailField, code: signInCodeField });
export const signInReply = accountReply.extend({ token: z.string() });
export type SignInReply = z.infer<typeof signInReply>;

/** The reply to POST /v1/sign-in/code, POST /v1/sign-out, DELETE /v1/account and /v1/backup. */
export const doneReply = z.object({ done: z.literal(true) });
