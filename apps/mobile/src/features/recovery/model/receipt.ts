import { emailField } from '@rail/shared/schemas/account';
import { recoveryRequest } from '@rail/shared/schemas/recoveries';
import { decode } from 'html-entities';

export const MAX_RECEIPT_CHARS = 100_000;
const MAX_CANDIDATES = 6;

/** `sure` is set only when the text leaves no doubt. Otherwise the rider picks a candidate. */
interface FieldMatches {
  sure?: string;
  candidates: string[];
}

export interface ParsedReceipt {
  receiptNumber: FieldMatches;
  email: FieldMatches;
}

interface Candidate {
  value: string;
  /** Could well be something else, so it is offered and never filled in. */
  doubtful: boolean;
}

// Every repeat is bounded, so that no text makes the search slow.
const LABEL =
  /\b(?:receipt|confirmation|order|booking|reference|transaction|invoice)(?: ?(?:number|num|no|nr|ref|id|code|is)(?!-?\w)\.?){0,2}(?!-?\w)[\s:#=|*>"'(°-]{0,12}/gi;
const NUMBER = /^((?:[A-Z]{1,4} )?[A-Za-z0-9][A-Za-z0-9-]{1,39})(?![\w@-]|[.,:/]\w)/;
const FURTHER_GROUPS = /^(?: (?=[A-Z]{0,5}\d)[A-Z0-9]{3,6}(?![\w@-]|[.,:/]\w)){1,6}/;
const UNLABELLED =
  /(?:^|[\s#(])((?=[A-Z-]{0,39}\d)[A-Z0-9][A-Z0-9-]{4,38}[A-Z0-9])(?=[.,)]?(?:\s|$))/g;
const DATE = /^(?:\d{4}-\d\d?-\d\d?|\d\d?-(?:\d\d?|[a-z]{3})-\d{2,4}|[a-z]{3,4} \d\d?)$/i;

const ADDRESS = /\w[\w.+'-]{0,63}@[a-z0-9.-]{1,200}\.[a-z]{2,24}/gi;
const NO_REPLY_ADDRESS = /^(?:no|do[-_.]?not)[-_.]?reply/;
const SUPPORT_ADDRESS = /^(?:help|support|info|tickets?|receipts?|sales|service|customer\w*)@/;
const SENDER_OR_HELP = /\b(?:from|reply-to|sender|contact|questions?|help)\b[^@\n]*$/i;

/** The words of a mail, without what mail programs and web pages leave in a copy of it. */
function plainText(pasted: string): string {
  const untagged = pasted
    .replace(/<\/(?:p|div|tr|li|h\d)>|<br ?\/?>/gi, '\n')
    .replace(/<wbr ?\/?>/gi, '')
    .replace(/<\/?[a-z][a-z0-9:]{0,20}(?:\s[^<>]{0,2000})?\/?>/gi, ' ');
  return decode(untagged)
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\n[\s>]+/g, '\n');
}

function rankCandidates(mentions: Candidate[]): FieldMatches {
  const likely = mentions.filter(({ doubtful }) => !doubtful);
  const candidates = [...new Set([...likely, ...mentions].map(({ value }) => value))];
  return {
    sure: candidates.length === 1 ? likely[0]?.value : undefined,
    candidates: candidates.slice(0, MAX_CANDIDATES),
  };
}

function numberCandidate(written: string, doubtful: boolean): Candidate[] {
  const value = recoveryRequest.shape.receiptNumber.safeParse(written).data;
  // Without a digit, only capitals around a dash stand out from the words of a sentence.
  const plausible = /\d|^[A-Z]+-[A-Z-]+$/.test(written) && !DATE.test(written);
  return value && plausible ? [{ value, doubtful }] : [];
}

function receiptNumbers(text: string): Candidate[] {
  const labelled = [...text.matchAll(LABEL)].flatMap(({ 0: label, index }) => {
    const after = text.slice(index + label.length, index + label.length + 100);
    const first = NUMBER.exec(after)?.[0];
    if (!first) return [];
    // Groups after a space may be more of the number, or the start of something else.
    const groups = FURTHER_GROUPS.exec(after.slice(first.length))?.[0];
    return [...numberCandidate(first + (groups ?? ''), false), ...numberCandidate(first, false)];
  });
  if (labelled.length > 0) return labelled;
  return [...text.matchAll(UNLABELLED)].flatMap((match) => numberCandidate(match[1]!, true));
}

function addresses(text: string): Candidate[] {
  const mentions = [...text.matchAll(ADDRESS)].flatMap(({ 0: written, index }) => {
    const value = emailField.safeParse(written).data;
    if (!value || NO_REPLY_ADDRESS.test(value)) return [];
    const before = text.slice(Math.max(0, index - 60), index);
    return [{ value, doubtful: SUPPORT_ADDRESS.test(value) || SENDER_OR_HELP.test(before) }];
  });
  // Nearly every receipt names the operator's support address, which casts no doubt on the rider's address.
  const others = mentions.filter(({ value }) => !SUPPORT_ADDRESS.test(value));
  return rankCandidates(others).sure ? others : mentions;
}

/** Finds the receipt number and the purchase address in pasted text. Null when it is too long. */
export function parseReceipt(pasted: string): ParsedReceipt | null {
  if (pasted.length > MAX_RECEIPT_CHARS) return null;
  const text = plainText(pasted);
  return {
    receiptNumber: rankCandidates(receiptNumbers(text)),
    email: rankCandidates(addresses(text)),
  };
}
