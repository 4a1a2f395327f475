import { sixDigitCodeField } from '@rail/shared/schemas/account';
import { checkoutPrefill, checkoutReply } from '@rail/shared/schemas/checkout';
import { isoInstant } from '@rail/shared/schemas/envelope';
import { recoveryReply } from '@rail/shared/schemas/recoveries';
import { issuedTicket } from '@rail/shared/schemas/tickets';
import { z } from 'zod';

export const officeTicket = issuedTicket
  .omit({ id: true, source: true, barcodeUnavailable: true })
  .extend({
    barcodePayload: z
      .base64()
      .describe('The barcode’s exact bytes. It may be empty once the ticket has ended.'),
    revision: z.int32().nonnegative().describe('Rises whenever the office changes the ticket.'),
  });
export type OfficeTicket = z.infer<typeof officeTicket>;

const officeTicketList = z.object({
  tickets: z.array(officeTicket),
  asOf: isoInstant.describe(
    'The office’s clock. The tickets show every activation begun before it.',
  ),
});
export type OfficeTicketList = z.infer<typeof officeTicketList>;

const recoveryRequest = z.object({ recoveryId: z.uuid() });
const officeRecovery = officeTicketList.extend(
  recoveryReply.pick({ state: true, error: true }).shape,
);
export type OfficeRecovery = z.infer<typeof officeRecovery>;

const orderRequest = z.object({ orderId: z.string().regex(/^\w+$/) });
const email = z.email();

/**
 * What a ticket office must serve. Every call is a POST of JSON, so that no address or receipt
 * number is ever part of a URL, and every answer is a 200: any other status means "not known".
 */
export const OFFICE_ENDPOINTS = {
  '/tickets/status': {
    summary: 'Reads tickets as they stand, refunds and use included. Unknown ids are left out.',
    request: z.object({ operatorTicketIds: z.array(z.string()) }),
    reply: officeTicketList,
  },
  '/tickets/activate': {
    summary:
      'Starts a Ready ticket’s window, but never at or after `deadline` by the office’s clock. ' +
      'Any other ticket is unchanged. A reply whose ticket is not Active is a final refusal.',
    request: z.object({ operatorTicketId: z.string(), deadline: isoInstant }),
    reply: officeTicketList.extend({
      reason: z.string().max(300).nullable().describe('Why it was refused, in words for riders.'),
    }),
  },
  '/tickets/purchased': {
    summary: 'Lists every ticket bought with an address that the backend has verified.',
    request: z.object({ email }),
    reply: officeTicketList,
  },
  '/recoveries/start': {
    summary:
      'Looks up a receipt, and may mail a code to its address. An unknown receipt and a wrong ' +
      'address both give `not_found`. Tickets come only with `Imported`.',
    request: recoveryRequest.extend({ receiptNumber: z.string(), email }),
    reply: officeRecovery,
  },
  '/recoveries/status': {
    summary: 'Reads a recovery.',
    request: recoveryRequest,
    reply: officeRecovery,
  },
  '/recoveries/confirm': {
    summary: 'Checks the mailed code. Codes expire and allow few tries.',
    request: recoveryRequest.extend({ code: sixDigitCodeField }),
    reply: officeRecovery,
  },
  '/recoveries/resend': {
    summary: 'Mails a new code in place of the last one.',
    request: recoveryRequest,
    reply: officeRecovery,
  },
  '/orders/open': {
    summary: 'Opens a checkout. The same id gives the same order, which is charged at most once.',
    request: orderRequest.extend({ email, ...checkoutPrefill.shape }),
    reply: checkoutReply,
  },
  '/orders/status': {
    summary: 'Reads an order. An unknown one is `unpaid`; a `closed` one can never be paid.',
    request: orderRequest,
    reply: officeTicketList.extend({ state: z.enum(['unpaid', 'paid', 'closed']) }),
  },
} as const;

export type OfficePath = keyof typeof OFFICE_ENDPOINTS;
export type OfficeRequest<P extends OfficePath> = z.infer<(typeof OFFICE_ENDPOINTS)[P]['request']>;
export type OfficeReply<P extends OfficePath> = z.infer<(typeof OFFICE_ENDPOINTS)[P]['reply']>;
