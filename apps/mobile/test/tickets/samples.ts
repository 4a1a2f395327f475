import { fromByteArray } from 'base64-js';

/** 48 bytes that differ by ticket, most of them above 0x7F. */
export const bytesOf = (n) =>
  Uint8Array.from({ length: 48 }, (_, at) => 255 - ((n + at * 7) % 160));

export const ticket = (n, fields = {}) => ({
  id: `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`,
  operatorTicketId: `T${n}`,
  product: 'One-way',
  origin: 'Alder',
  destination: 'Birch',
  riders: 1,
  status: 'Ready',
  activatedAt: null,
  activeUntil: null,
  expiresAt: '2027-02-05T08:00:00-05:00',
  activeMinutes: 165,
  barcodePayload: fromByteArray(bytesOf(n)),
  barcodeFormat: 'Aztec',
  source: 'Recovery',
  sample: true,
  activationPending: false,
  ...fields,
});

export const ACTIVE = {
  status: 'Active',
  activatedAt: '2027-01-06T08:00:00-05:00',
  activeUntil: '2027-01-06T10:45:00-05:00',
};
