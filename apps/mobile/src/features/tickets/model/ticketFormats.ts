import { z } from 'zod';
import { storedFormat } from '@/storage/storedFormat';

// How tickets are stored on the phone and in a backup. Nothing here comes from the wire schemas, so
// a change to a reply cannot hide a stored ticket. A released version is never edited.

const instant = z.iso.datetime({ offset: true });

const ticketV1 = z.object({
  id: z.string(),
  operatorTicketId: z.string(),
  product: z.string(),
  origin: z.string(),
  destination: z.string(),
  riders: z.int(),
  status: z.enum(['Ready', 'Active', 'Expired', 'Used', 'Refunded']),
  activatedAt: instant.nullable(),
  activeUntil: instant.nullable(),
  expiresAt: instant,
  activeMinutes: z.int(),
  barcodeFormat: z.enum(['Aztec', 'QR', 'PDF417']),
  source: z.enum(['Purchase', 'AutoImport', 'Recovery']),
  sample: z.boolean(),
});

const addedInV2 = {
  kind: z.enum(['Ride', 'Pass']).optional(),
  bundle: z.object({ id: z.string(), size: z.int() }).optional(),
  validFrom: instant.optional(),
  farePeriod: z.enum(['Peak', 'OffPeak']).optional(),
  eitherDirection: z.boolean().optional(),
  originId: z.string().optional(),
  destinationId: z.string().optional(),
  barcodeUnavailable: z.boolean().optional(),
};

const refusedV1 = z.object({ kind: z.literal('refused'), message: z.string() });
const lapsedV1 = z.object({ kind: z.literal('lapsed') });

const recordV1 = ticketV1.extend({
  /** Set while an activation's result is unknown: the server time until which it may still start. */
  intentDeadline: z.number().nullable(),
  setback: z.discriminatedUnion('kind', [refusedV1, lapsedV1]).nullable(),
  /** The pass was handed to the system, which never says whether the rider kept it. */
  walletAdded: z.boolean(),
});

const recordV2 = recordV1.extend({
  ...addedInV2,
  /** Why the last activation did not happen. A refusal carries the server's message and code. */
  setback: z
    .discriminatedUnion('kind', [refusedV1.extend({ code: z.string().optional() }), lapsedV1])
    .nullable(),
  /** Ready is its last known status: the office gave none when last asked. */
  unconfirmed: z.boolean().optional(),
  /** What the pass showed when it was last handed over, and how it was handed over. */
  walletPass: z.object({ state: z.string(), method: z.enum(['link', 'share']) }).optional(),
  /** By account id, whether the server lists the ticket for it. Absent until the server has said. */
  ownedBy: z.record(z.string(), z.boolean()),
});

/** A ticket as the phone records it. Its barcode is stored apart, encrypted. */
export type TicketRecord = z.infer<typeof recordV2>;

export const ticketRecordFormat = storedFormat(recordV1).next(
  recordV2,
  ({ setback, ...record }) => ({
    ...record,
    ownedBy: {},
    setback:
      setback?.kind === 'refused' && setback.message === 'This account has no such ticket.'
        ? { ...setback, code: 'ticket_not_found' }
        : setback,
  }),
);

const backupTicketV1 = ticketV1.extend({ barcodePayload: z.base64() });

export const backupTicketFormat = storedFormat(backupTicketV1).next(
  backupTicketV1.extend(addedInV2),
  (ticket) => ticket,
);
