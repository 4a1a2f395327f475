import type { HeldTicket } from '../model/heldTicket';
import { ticketStore } from '../storedTickets';
import type { Drawing } from './drawing';
import { keepDrawing, keptDrawing } from './keptDrawing';

export type BarcodeResult = Drawing | 'locked' | 'lost' | 'undrawable';

const drawn = new WeakMap<HeldTicket, Drawing>();

/** The drawing made earlier for this very state of the ticket. It lives in memory only. */
export const knownDrawing = (ticket: HeldTicket): Drawing | undefined => drawn.get(ticket);

/**
 * Decrypts and draws a ticket's barcode, with no network. It never rejects. The `likeliest`
 * ticket's drawing is kept for the next launch.
 */
export async function prepareBarcode(
  ticket: HeldTicket,
  { likeliest = false } = {},
): Promise<BarcodeResult> {
  const barcode = await ticketStore.openBarcode(ticket.operatorTicketId);
  if (barcode.kind !== 'open') return barcode.kind;
  const [format, payload] = [ticket.barcodeFormat, barcode.payload];
  try {
    let drawing = await keptDrawing(format, payload);
    if (!drawing) {
      // The encoder is large, so it is kept out of what runs at launch.
      const { drawBarcode } = await import('./drawing');
      drawing = drawn.get(ticket) ?? drawBarcode(format, payload);
      if (likeliest) void keepDrawing(format, payload, drawing);
    }
    drawn.set(ticket, drawing);
    return drawing;
  } catch {
    return 'undrawable';
  }
}
