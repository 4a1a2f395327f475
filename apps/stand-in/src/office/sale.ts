import { emailField } from '@rail/shared/schemas/account';
import { issuedTicket } from '@rail/shared/schemas/tickets';
import { z } from 'zod';

const DAY_MINUTES = 24 * 60;

const RIDE = { kind: 'Ride', activeMinutes: 165, expiresInMinutes: 30 * DAY_MINUTES } as const;

/** `records` is how many Ticket records one of the product is. */
export const PRODUCTS = {
  'one-way': { ...RIDE, name: 'One-way', records: 1 },
  'round-trip': { ...RIDE, name: 'Round trip', records: 2 },
  'ten-trip': { ...RIDE, name: 'Ten-trip', records: 10 },
  monthly: {
    kind: 'Pass',
    name: 'Monthly pass',
    records: 1,
    activeMinutes: 30 * DAY_MINUTES,
    expiresInMinutes: 60 * DAY_MINUTES,
  },
} as const;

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
  product: z.enum(Object.keys(PRODUCTS) as (keyof typeof PRODUCTS)[]).default('one-way'),
  /** Makes it good for one calendar month, from the first day to the last. */
  month: z.enum(['this', 'next']).optional(),
  farePeriod: issuedTicket.shape.farePeriod,
  eitherDirection: z.boolean().default(true),
  /** Without one, the tickets of a sale take each format in turn. */
  barcodeFormat: issuedTicket.shape.barcodeFormat.optional(),
  riders: z.coerce.number().int().min(1).max(10).default(1),
  origin: station,
  destination: station,
  expiresInMinutes: minutes,
  activeMinutes: minutes,
});
export type Sale = z.infer<typeof saleRequest>;
