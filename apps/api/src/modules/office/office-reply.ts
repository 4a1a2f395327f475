import { ticketTerms, type IssuedTicket } from '@rail/shared/schemas/tickets';
import type { ZodError } from 'zod';
import {
  OFFICE_ENDPOINTS,
  officeTicket,
  type OfficePath,
  type OfficeReply,
  type OfficeTicket,
} from './office-contract';

const NO_BARCODE = { barcodePayload: '', barcodeFormat: 'QR' };

/**
 * These lists are read again and again, so an unreadable ticket can be left out of them. The reply
 * to an order, recovery or activation is acted on once, and a ticket left out of it would be lost.
 */
const MAY_SKIP_TICKETS: OfficePath[] = ['/tickets/status', '/tickets/purchased'];

interface Parsed<Value> {
  /** Absent when it cannot be used. */
  value?: Value;
  /** The names of the fields that break the contract. They never include a value. */
  invalidFields: string[];
}

function fieldNames(error: ZodError | undefined): string[] {
  return (error?.issues ?? []).map(({ path }) => String(path[0] ?? '(not an object)'));
}

function parseTicket(
  sent: unknown,
): Parsed<OfficeTicket & Pick<IssuedTicket, 'barcodeUnavailable'>> {
  let parsed = officeTicket.safeParse(sent);
  const invalidFields = [];
  if (!parsed.success) {
    const repaired: Record<string, unknown> = { ...Object(sent) };
    for (const field of new Set(fieldNames(parsed.error))) {
      const optional = field in ticketTerms.shape;
      // Many serializers write null for a field that has no value.
      if (!optional || repaired[field] !== null) invalidFields.push(field);
      if (optional) repaired[field] = undefined;
      if (field in NO_BARCODE) Object.assign(repaired, NO_BARCODE);
    }
    parsed = officeTicket.safeParse(repaired);
  }
  const ticket = parsed.data;
  if (ticket?.barcodePayload !== '') return { value: ticket, invalidFields };
  const needsBarcode = ticket.status === 'Ready' || ticket.status === 'Active';
  if (needsBarcode && !invalidFields.some((field) => field in NO_BARCODE))
    invalidFields.push('barcodePayload');
  return { value: { ...ticket, barcodeUnavailable: true }, invalidFields };
}

/** Reads an office's reply. A bad barcode or optional field costs only that field of that ticket. */
export function parseOfficeReply<P extends OfficePath>(
  path: P,
  body: unknown,
): Parsed<OfficeReply<P>> {
  const { tickets: sentTickets, ...rest } = Object(body);
  const hasTickets = Array.isArray(sentTickets);
  const { data, error } = OFFICE_ENDPOINTS[path].reply.safeParse(
    hasTickets ? { ...rest, tickets: [] } : body,
  );
  const parsed = hasTickets ? sentTickets.map(parseTicket) : [];
  const ticketFields = parsed.flatMap((each) =>
    each.invalidFields.map((field) => `tickets.${field}`),
  );
  const invalidFields = [...new Set([...fieldNames(error), ...ticketFields])];
  const tickets = parsed.flatMap(({ value }) => value ?? []);
  const complete = tickets.length === parsed.length || MAY_SKIP_TICKETS.includes(path);
  if (!data || !complete) return { invalidFields };
  return {
    value: ('tickets' in data ? { ...data, tickets } : data) as OfficeReply<P>,
    invalidFields,
  };
}
