import { z } from 'zod';
import { isoInstant } from './envelope';

/** What an office may add about a ticket. An absent field means that it did not say. */
export const ticketTerms = z
  .object({
    kind: z.enum(['Ride', 'Pass']).describe('One ride, or any number of rides while it is Active.'),
    bundle: z
      .object({ id: z.string(), size: z.int().positive() })
      .describe('Shared by rides sold as one product, such as the ten of a ten-trip.'),
    validFrom: isoInstant.describe('It cannot be activated before this time.'),
    farePeriod: z.enum(['Peak', 'OffPeak']).describe('`OffPeak` is not good on a peak train.'),
    eitherDirection: z.boolean().describe('Whether it is also good from destination to origin.'),
    originId: z.string().describe('The origin’s station id in the timetable.'),
    destinationId: z.string().describe('The destination’s station id in the timetable.'),
  })
  .partial();

export const issuedTicket = z.object({
  /** The same for an operator's ticket whenever and by whomever it is imported. */
  id: z.uuid(),
  operatorTicketId: z.string(),
  product: z.string(),
  /** Station names, as the operator prints them. */
  origin: z.string(),
  destination: z.string(),
  riders: z.int(),
  status: z.enum(['Ready', 'Active', 'Expired', 'Used', 'Refunded']),
  activatedAt: isoInstant.nullable(),
  activeUntil: isoInstant.nullable(),
  expiresAt: isoInstant,
  /** How long the ticket stays Active once activated. */
  activeMinutes: z.int(),
  /** The barcode's exact bytes, in base64. */
  barcodePayload: z.base64(),
  barcodeFormat: z.enum(['Aztec', 'QR', 'PDF417']),
  /** The office sent no usable barcode. The payload is then empty, and the format means nothing. */
  barcodeUnavailable: z.boolean().optional(),
  source: z.enum(['Purchase', 'AutoImport', 'Recovery']),
  /** True for a ticket that is not valid for travel. */
  sample: z.boolean(),
  ...ticketTerms.shape,
});
export type IssuedTicket = z.infer<typeof issuedTicket>;

/** GET /v1/tickets/{id} and POST /v1/tickets/{id}/activate */
export const ticketReply = issuedTicket.extend({
  /** An activation may still take effect, so `Ready` is not yet an answer. */
  activationPending: z.boolean(),
  /** It is pending only because the office gave no status for it. No activation is on record. */
  noActivationSent: z.boolean().optional(),
});
export type TicketReply = z.infer<typeof ticketReply>;

/** GET /v1/tickets/import and POST /v1/checkout/finalize */
export const ticketsReply = z.object({ tickets: z.array(ticketReply) });
export type TicketsReply = z.infer<typeof ticketsReply>;

/** GET /v1/tickets */
export const ticketListReply = z.object({
  ...ticketsReply.shape,
  /** Only with `?partial=true`: why the Ready tickets, for which only the office can vouch, are left out. */
  withheld: z.optional(z.object({ code: z.string(), message: z.string() })),
});
export type TicketListReply = z.infer<typeof ticketListReply>;

/** The longest that an activation stays open after it was asked for. */
export const ACTIVATION_DEADLINE_MS = 20_000;

/**
 * POST /v1/tickets/{id}/activate. No activation starts after `deadline`, so a `Ready` that was
 * read from the office after that time, with `activationPending` false, is final.
 */
export const activationRequest = z.object({ deadline: isoInstant.optional() });

/** POST /v1/tickets/{id}/pass-link: a short-lived path that serves one pass with no token. */
export const passLinkReply = z.object({ path: z.string(), expiresAt: isoInstant });

/** GET /v1/ticketing. Needs no token. */
export const ticketingReply = z.object({
  /** False when the deployment has no ticket office. */
  connected: z.boolean(),
  /** False when the deployment has no pass certificate. */
  wallet: z.boolean(),
  /** The time now, with the operator's UTC offset. Null until a timetable is loaded. */
  localTime: isoInstant.nullable(),
  /** The first moment of each new offset in the next 400 days, since a phone may know no zones. */
  clockChanges: z.array(isoInstant).default([]),
});
export type TicketingReply = z.infer<typeof ticketingReply>;
