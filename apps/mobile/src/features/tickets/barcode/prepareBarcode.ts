import { useTicketViews } from '../hooks/useTicketViews';
import type { StoredTicket } from '../model/storedTicket';
import { ticketStore } from '../storedTickets';
import type { BarcodeDrawing } from './drawBarcode';
import { keepDrawing, keptDrawing } from './keptDrawing';

export type BarcodeResult = BarcodeDrawing | 'locked' | 'lost' | 'undrawable';

const drawingCache = new WeakMap<StoredTicket, BarcodeDrawing>();

/** The drawing made earlier for this very state of the ticket. It lives in memory only. */
export const cachedDrawing = (ticket: StoredTicket): BarcodeDrawing | undefined =>
  drawingCache.get(ticket);

/** Decrypts and draws a ticket's barcode, with no network. It never rejects. */
export async function prepareBarcode(ticket: StoredTicket): Promise<BarcodeResult> {
  const barcode = await ticketStore.decryptBarcode(ticket.operatorTicketId);
  if (barcode.kind !== 'open') return barcode.kind;
  const [format, payload] = [ticket.barcodeFormat, barcode.payload];
  // The first ticket is the one that a launch shows.
  const first = ticket.id === useTicketViews.getState().views?.[0]?.ticket.id;
  try {
    let drawing = first ? await keptDrawing(format, payload) : undefined;
    if (!drawing) {
      // The encoder is large, so it is kept out of what runs at launch.
      const { drawBarcode } = await import('./drawBarcode');
      drawing = drawingCache.get(ticket) ?? drawBarcode(format, payload);
      if (first) void keepDrawing(format, payload, drawing);
    }
    drawingCache.set(ticket, drawing);
    return drawing;
  } catch {
    return 'undrawable';
  }
}
