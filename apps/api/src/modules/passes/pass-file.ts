import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TicketReply } from '@rail/shared/schemas/tickets';
import { ticketEndsAt } from '@rail/shared/rules/ticket-end';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import { PKPass } from 'passkit-generator';
import type { PassIdentity } from './pass-identity';

const ICONS = join(__dirname, 'pass-assets');
const SAMPLE = 'Sample, not valid for travel';

/** Wallet refuses some fractions of a second, so dates are like `2027-01-06T08:00:00-05:00`. */
function passTime(iso: string): string {
  return isoWithOffsetOf(iso, Date.parse(iso));
}

/** The library writes a date as its `toISOString` does, which would add a fraction. */
function passDate(iso: string): Date {
  return Object.assign(new Date(iso), { toISOString: () => passTime(iso) });
}

/** A signed `.pkpass`. Its serial is the ticket's id, so a later one replaces it in Wallet. */
export function signPass(ticket: TicketReply, identity: PassIdentity): Buffer {
  const { passTypeIdentifier, teamIdentifier, certificates } = identity;
  const { product, origin, destination, status, sample } = ticket;
  const statusText = status === 'Ready' ? 'Not activated' : status;
  const icons = readdirSync(ICONS).map((name) => [name, readFileSync(join(ICONS, name))] as const);
  const pass = new PKPass(Object.fromEntries(icons), certificates, {
    passTypeIdentifier,
    teamIdentifier,
    serialNumber: ticket.id,
    organizationName: 'Rail Ticket Departures',
    description: `Train ticket: ${product}, ${origin} to ${destination}`,
    logoText: sample ? 'Sample' : 'Train ticket',
    backgroundColor: status === 'Active' ? 'rgb(15, 118, 110)' : 'rgb(71, 85, 105)',
    foregroundColor: 'rgb(255, 255, 255)',
    labelColor: 'rgb(204, 251, 241)',
    sharingProhibited: true,
    voided: status !== 'Ready' && status !== 'Active',
  });
  pass.type = 'boardingPass';
  pass.transitType = 'PKTransitTypeTrain';
  pass.setExpirationDate(passDate(ticketEndsAt(ticket)));
  // A Ready ticket matters most just before it is lost unused.
  pass.setRelevantDate(passDate(ticket.activatedAt ?? ticket.expiresAt));
  pass.setBarcodes({
    format: `PKBarcodeFormat${ticket.barcodeFormat}`,
    // In this encoding each character is one byte, so the barcode's bytes arrive exactly.
    message: Buffer.from(ticket.barcodePayload, 'base64').toString('latin1'),
    messageEncoding: 'iso-8859-1',
    altText: sample ? SAMPLE : statusText,
  });
  pass.headerFields.push({ key: 'status', label: 'Status', value: statusText });
  pass.primaryFields.push(
    { key: 'origin', label: 'From', value: origin },
    { key: 'destination', label: 'To', value: destination },
  );
  pass.auxiliaryFields.push(
    { key: 'product', label: 'Ticket', value: product },
    { key: 'riders', label: 'Riders', value: ticket.riders },
  );
  pass.secondaryFields.push({
    key: 'end',
    label: status === 'Ready' ? 'Activate in the app before' : 'Valid until',
    value: passTime(ticketEndsAt(ticket)),
    dateStyle: 'PKDateStyleMedium',
    timeStyle: 'PKDateStyleShort',
    ignoresTimeZone: true,
  });
  pass.backFields.push({
    key: 'about',
    label: 'About this pass',
    value:
      'This pass does not update itself. Add it again after activating the ticket. ' +
      'Rail Ticket Departures is independent of the operator.',
  });
  return pass.getAsBuffer();
}
