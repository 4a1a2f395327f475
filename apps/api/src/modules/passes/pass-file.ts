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

/** Everything in a pass that does not come from its signer. */
export interface PassContent {
  ticket: TicketReply;
  /** The link that opens the ticket in the app. */
  appUrl: string;
  webServiceURL: string;
  authenticationToken: string;
}

function dateField(key: string, label: string, iso: string): PKPass['secondaryFields'][number] {
  return {
    key,
    label,
    value: passTime(iso),
    dateStyle: 'PKDateStyleMedium',
    timeStyle: 'PKDateStyleShort',
    ignoresTimeZone: true,
  };
}

/** A signed `.pkpass`. Its serial is the ticket's id, so a later one replaces it in Wallet. */
export function signPass(
  { ticket, appUrl, ...webService }: PassContent,
  identity: PassIdentity,
): Buffer {
  const { passTypeIdentifier, teamIdentifier, certificates, issuerName, contact } = identity;
  const { product, origin, destination, status, sample } = ticket;
  const statusText = status === 'Ready' ? 'Not activated' : status;
  const icons = readdirSync(ICONS).map((name) => [name, readFileSync(join(ICONS, name))] as const);
  const pass = new PKPass(Object.fromEntries(icons), certificates, {
    passTypeIdentifier,
    teamIdentifier,
    serialNumber: ticket.id,
    ...webService,
    organizationName: issuerName,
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
  // A barcode on a Ready ticket's pass could be shown for weeks without ever activating it.
  if (status === 'Active' && !ticket.barcodeUnavailable) {
    pass.setBarcodes({
      format: `PKBarcodeFormat${ticket.barcodeFormat}`,
      // In this encoding each character is one byte, so the barcode's bytes arrive exactly.
      message: Buffer.from(ticket.barcodePayload, 'base64').toString('latin1'),
      messageEncoding: 'iso-8859-1',
      altText: sample ? SAMPLE : statusText,
    });
  }
  pass.headerFields.push({ key: 'status', label: 'Status', value: statusText });
  pass.primaryFields.push(
    { key: 'origin', label: 'From', value: origin },
    { key: 'destination', label: 'To', value: destination },
  );
  pass.auxiliaryFields.push(
    { key: 'product', label: 'Ticket', value: product },
    { key: 'riders', label: 'Riders', value: ticket.riders },
  );
  if (ticket.farePeriod) {
    const value = ticket.farePeriod === 'Peak' ? 'Peak' : 'Off-peak';
    pass.auxiliaryFields.push({ key: 'fare', label: 'Fare', value });
  }
  const endLabel =
    status === 'Ready'
      ? 'Activate in the app before'
      : status === 'Active'
        ? 'Valid until'
        : 'Original end';
  pass.secondaryFields.push(dateField('end', endLabel, ticketEndsAt(ticket)));
  if (status === 'Ready' && ticket.validFrom)
    pass.secondaryFields.push(dateField('start', 'Not before', ticket.validFrom));
  if (sample) pass.backFields.push({ key: 'sample', value: SAMPLE });
  pass.backFields.push(
    {
      key: 'app',
      label: 'In the app',
      value: appUrl,
      attributedValue: `<a href="${appUrl}">Open this ticket</a>`,
    },
    {
      key: 'about',
      label: 'About this pass',
      value:
        'It has a barcode only while the ticket is active. After activating the ticket, refresh this pass or choose Update in Wallet in the app. ' +
        `${issuerName} is independent of the operator.`,
    },
    { key: 'contact', label: `Issued by ${issuerName}`, value: contact },
  );
  return pass.getAsBuffer();
}
