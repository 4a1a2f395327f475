import { z } from 'zod';
import { sixDigitCodeField, emailField } from './account';
import { ticketReply } from './tickets';

const receiptField = z
  .string()
  .max(128)
  .overwrite((typed) => typed.replace(/\s/g, '').replace(/^#/, '').toUpperCase())
  .regex(/^[A-Z0-9-]{4,40}$/, 'A receipt number has 4 to 40 letters, digits or dashes');

/** POST /v1/recoveries */
export const recoveryRequest = z.object({ receiptNumber: receiptField, email: emailField });

/** POST /v1/recoveries/{id}/confirm */
export const confirmationRequest = z.object({ code: sixDigitCodeField });

/** Also the reply to GET /v1/recoveries/{id} and POST /v1/recoveries/{id}/resend. */
export const recoveryReply = z.object({
  id: z.uuid(),
  state: z.enum(['LookingUp', 'NeedsConfirmation', 'Imported', 'Failed']),
  /** `wrong_code` and `expired_code` leave the state at NeedsConfirmation. */
  error: z.enum(['not_found', 'wrong_code', 'expired_code', 'too_many_tries']).nullable(),
  tickets: z.array(ticketReply),
});
export type RecoveryReply = z.infer<typeof recoveryReply>;
