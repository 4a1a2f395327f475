import { recoveryRequest } from '@rail/shared/schemas/recoveries';
import { parseReceipt, type ParsedReceipt } from './receipt';

export type ReceiptFieldName = keyof ParsedReceipt;

export type PasteResult =
  | { kind: 'value' }
  | { kind: 'tooLong' }
  | { kind: 'nothingFound' }
  | { kind: 'receipt'; parsed: ParsedReceipt };

/** More than any receipt number or address, so it can only be a document. */
const MAX_VALUE_LENGTH = 320;

/** Tells a field's own value from a receipt, or part of one, that was put in the field. */
export function classifyPaste(field: ReceiptFieldName, text: string): PasteResult {
  const parsed = parseReceipt(text);
  if (!parsed) return { kind: 'tooLong' };
  // "Receipt no 123456" would pass as a number once its spaces were dropped.
  const labelled = field === 'receiptNumber' && /^\W*[a-z]{5,}\s/i.test(text);
  if (!labelled && recoveryRequest.shape[field].safeParse(text).success) return { kind: 'value' };
  if (parsed.receiptNumber.candidates.length + parsed.email.candidates.length > 0)
    return { kind: 'receipt', parsed };
  return { kind: text.length > MAX_VALUE_LENGTH ? 'nothingFound' : 'value' };
}
