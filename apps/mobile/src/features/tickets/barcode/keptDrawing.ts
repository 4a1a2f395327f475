import { fromByteArray, toByteArray } from 'base64-js';
import { cipher } from '@/platform/cipher';
import { keychain } from '@/platform/keychain';
import { createTicketKeyStore } from '../storage/ticketKey';
import type { BarcodeDrawing } from './drawBarcode';
import { persistence } from '@/storage/persistence';

const ENTRY = 'barcode-drawing';

const key = createTicketKeyStore({ keychain, cipher });

/** A drawing is sealed under what it shows, so it opens for that very barcode or not at all. */
const labelOf = (format: string, payload: string): string => `drawing-1:${format}:${payload}`;

/** The drawing of this barcode from an earlier run, which spares a launch the encoder. */
export async function keptDrawing(
  format: string,
  payload: string,
): Promise<BarcodeDrawing | undefined> {
  try {
    const [sealer, sealed] = await Promise.all([key.find(), persistence.getItem(ENTRY)]);
    if (!sealer || !sealed) return undefined;
    const bytes = await sealer.decrypt(toByteArray(sealed), labelOf(format, payload));
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** Replaces the one drawing that is kept. A failure costs only time. */
export async function keepDrawing(
  format: string,
  payload: string,
  drawing: BarcodeDrawing,
): Promise<void> {
  try {
    const bytes = new TextEncoder().encode(JSON.stringify(drawing));
    const sealed = await (await key.find())?.encrypt(bytes, labelOf(format, payload));
    if (sealed) await persistence.setItem(ENTRY, fromByteArray(sealed));
  } catch {
    // The next run draws it again.
  }
}
