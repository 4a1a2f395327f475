import type { HeldTicket } from '../model/heldTicket';
import { ticketStore } from '../storedTickets';
import type { Drawing } from './drawing';

export type BarcodeResult = Drawing | 'locked' | 'lost' | 'undrawable';

const drawn = new WeakMap<HeldTicket, Drawing>();

/** The drawing made earlier for this very state of the ticket. It lives in memory only. */
export const knownDrawing = (ticket: HeldTicket): Drawing | undefined => drawn.get(ticket);

/** Decrypts and draws a ticket's barcode, with no network. It never rejects. */
export async function prepareBarcode(ticket: HeldTicket): Promise<BarcodeResult> {
  const barcode = await ticketStore.openBarcode(ticket.operatorTicketId);
  if (barcode.kind !== 'open') return barcode.kind;
  try {
    // The encoder is large, so it is kept out of what runs at launch.
    const { drawBarcode } = await import('./drawing');
    const drawing = drawn.get(ticket) ?? drawBarcode(ticket.barcodeFormat, barcode.payload);
    drawn.set(ticket, drawing);
    return drawing;
  } catch {
    return 'undrawable';
  }
}
