import type { StoredTicket } from '../model/storedTicket';
import { ticketStore } from '../storedTickets';
import type { BarcodeDrawing } from './drawBarcode';

export type BarcodeResult = BarcodeDrawing | 'locked' | 'lost' | 'undrawable' | 'unavailable';

const drawingCache = new WeakMap<StoredTicket, BarcodeDrawing>();

/** The drawing made earlier for this very state of the ticket. It lives in memory only. */
export const cachedBarcodeDrawing = (ticket: StoredTicket): BarcodeDrawing | undefined =>
  drawingCache.get(ticket);

/** Decrypts and draws a ticket's barcode, with no network. It never rejects. */
export async function prepareBarcode(ticket: StoredTicket): Promise<BarcodeResult> {
  if (ticket.barcodeUnavailable) return 'unavailable';
  const barcode = await ticketStore.decryptBarcode(ticket.operatorTicketId);
  if (barcode.kind !== 'open') return barcode.kind;
  try {
    // The encoder is large, so it is kept out of what runs at launch.
    const { drawBarcode } = await import('./drawBarcode');
    const drawing = drawingCache.get(ticket) ?? drawBarcode(ticket.barcodeFormat, barcode.payload);
    drawingCache.set(ticket, drawing);
    return drawing;
  } catch {
    return 'undrawable';
  }
}
