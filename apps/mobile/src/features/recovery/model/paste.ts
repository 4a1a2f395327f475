import { recoveryRequest } from '@rail/shared/calls/recoveries';
import { readReceipt, type ReceiptReading } from './receipt';

export type FieldName = keyof ReceiptReading;

export type Paste =
  | { kind: 'value' }
  | { kind: 'tooLong' }
  | { kind: 'nothingFound' }
  | { kind: 'receipt'; reading: ReceiptReading };

/** More than any receipt number or address, so it can only be a document. */
const LONGEST_VALUE = 320;

/** Tells a field's own value from a receipt, or part of one, that was put in the field. */
export function classifyPaste(field: FieldName, text: string): Paste {
  const reading = readReceipt(text);
  if (!reading) return { kind: 'tooLong' };
  // "Receipt no 123456" would pass as a number once its spaces were dropped.
  const labelled = field === 'receiptNumber' && /^\W*[a-z]{5,}\s/i.test(text);
  if (!labelled && recoveryRequest.shape[field].safeParse(text).success) return { kind: 'value' };
  if (reading.receiptNumber.candidates.length + reading.email.candidates.length > 0)
    return { kind: 'receipt', reading };
  return { kind: text.length > LONGEST_VALUE ? 'nothingFound' : 'value' };
}
