import { emailField } from '@rail/shared/schemas/account';
import { issuedTicket } from '@rail/shared/schemas/tickets';
import { z } from 'zod';

const DAY_MINUTES = 24 * 60;

export const PRODUCTS = {
  'one-way': { name: 'One-way', activeMinutes: 165, expiresInMinutes: 30 * DAY_MINUTES },
  monthly: {
    name: 'Monthly pass',
    activeMinutes: 30 * DAY_MINUTES,
    expiresInMinutes: 60 * DAY_MINUTES,
  },
};

const minutes = z.coerce
  .number()
  .int()
  .min(1)
  .max(3650 * DAY_MINUTES)
  .optional();
const station = z.string().trim().min(1).max(200).optional();

/** One purchase. Numbers may come as text, which is how a form sends them. */
export const saleRequest = z.object({
  email: emailField,
  tickets: z.coerce.number().int().min(1).max(1000).default(1),
  /** Whether recovering the receipt needs a mailed code. */
  confirm: z.boolean().default(false),
  product: z.enum(['one-way', 'monthly']).default('one-way'),
  /** Without one, the tickets of a sale take each format in turn. */
  barcodeFormat: issuedTicket.shape.barcodeFormat.optional(),
  riders: z.coerce.number().int().min(1).max(10).default(1),
  origin: station,
  destination: station,
  expiresInMinutes: minutes,
  activeMinutes: minutes,
});
export type Sale = z.infer<typeof saleRequest>;
