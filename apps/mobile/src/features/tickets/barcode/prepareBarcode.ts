import { useJudgedTickets } from '../hooks/useJudgedTickets';
import type { HeldTicket } from '../model/heldTicket';
import { ticketStore } from '../storedTickets';
import type { Drawing } from './drawing';
import { keepDrawing, keptDrawing } from './keptDrawing';

export type BarcodeResult = Drawing | 'locked' | 'lost' | 'undrawable';

const drawn = new WeakMap<HeldTicket, Drawing>();

/** The drawing made earlier for this very state of the ticket. It lives in memory only. */
export const knownDrawing = (ticket: HeldTicket): Drawing | undefined => drawn.get(ticket);

/** Decrypts and draws a ticket's barcode, with no network. It never rejects. */
export async function prepareBarcode(ticket: HeldTicket): Promise<BarcodeResult> {
  const barcode = await ticketStore.openBarcode(ticket.operatorTicketId);
  if (barcode.kind !== 'open') return barcode.kind;
  const [format, payload] = [ticket.barcodeFormat, barcode.payload];
  // The first ticket is the one that a launch shows.
  const first = ticket.id === useJudgedTickets.getState().judged?.[0]?.ticket.id;
  try {
    let drawing = first ? await keptDrawing(format, payload) : undefined;
    if (!drawing) {
      // The encoder is large, so it is kept out of what runs at launch.
      const { drawBarcode } = await import('./drawing');
      drawing = drawn.get(ticket) ?? drawBarcode(format, payload);
      if (first) void keepDrawing(format, payload, drawing);
    }
    drawn.set(ticket, drawing);
    return drawing;
  } catch {
    return 'undrawable';
  }
}
