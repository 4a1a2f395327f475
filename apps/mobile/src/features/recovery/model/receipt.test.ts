import { recoveryRequest } from '@rail/shared/schemas/recoveries';
import fc from 'fast-check';
import { classifyPaste } from './paste';
import { MAX_RECEIPT_CHARS, parseReceipt } from './receipt';

const FORWARDED = `---------- Forwarded message ---------
From: Rail Tickets <no-reply@rail.example>
Date: Wed, Jan 6, 2027 at 8:14 AM
Subject: Your receipt 2027-01-06
To: Ann O'Neil <Ann.ONeil+rail@Example.com>

> Thank you for your order of 2 tickets.
> Receipt number:
> R-7K2M-9QX4
> Order total $12.50, card ending 4242`;

const HTML = `<style>td{color:#1A2B3C}</style><table><tr><td>Receipt&nbsp;No.</td>
<td><b>R&#8209;7K2M&#8209;<wbr>9QX4</b></td></tr><tr><td>Sent to</td>
<td><a href="mailto:ann.oneil%2Brail@example.com">ann.oneil+rail&#64;example.com</a>.</td></tr></table>`;

test.each([
  ['a forwarded mail', FORWARDED],
  ['a mail whose line breaks a one-line field dropped', FORWARDED.replaceAll('\n', ' ')],
  ['a mail from the operator’s support address', FORWARDED.replace('no-reply@', 'tickets@')],
  ['Windows line ends', FORWARDED.replaceAll('\n', '\r\n')],
  ['the source of an HTML mail', HTML],
  [
    'odd spaces and marks',
    '\ufeffRECEIPT\u00a0#\u200br-7k2m-9qx4\u202f\u202aann.oneil+rail@example.com',
  ],
  [
    'a sentence',
    'Your confirmation number is R–7K2M–9QX4. We wrote to ann.oneil+rail@example.com.',
  ],
  ['full-width type', 'Ｒｅｃｅｉｐｔ：Ｒ-７Ｋ２Ｍ-９ＱＸ４\tann.oneil+rail＠example.com'],
])('the number and the address are read from %s', (_form, text) => {
  expect(parseReceipt(text)).toMatchObject({
    receiptNumber: { sure: 'R-7K2M-9QX4' },
    email: { sure: 'ann.oneil+rail@example.com' },
  });
});

test('several numbers or addresses are all offered, the likeliest first, and none is chosen', () => {
  expect(
    parseReceipt(`From: tickets@rail.example\nTo: ann@example.com\nCc: bo@example.com
      Order 55501234\nReceipt R-1234\nQuestions? Write to crew@rail.example`),
  ).toEqual({
    receiptNumber: { sure: undefined, candidates: ['55501234', 'R-1234'] },
    email: {
      sure: undefined,
      candidates: [
        'ann@example.com',
        'bo@example.com',
        'tickets@rail.example',
        'crew@rail.example',
      ],
    },
  });
});

test('a sender alone, or a number with no label, is offered but never filled in', () => {
  expect(parseReceipt('From: desk@rail.example\nThanks! AB-99812 2027-01-06')).toEqual({
    receiptNumber: { sure: undefined, candidates: ['AB-99812'] },
    email: { sure: undefined, candidates: ['desk@rail.example'] },
  });
});

test('a number printed in groups is offered whole, since a group may be something else', () => {
  expect(parseReceipt('Receipt no: RT 1234 5678 12:30').receiptNumber).toEqual({
    sure: undefined,
    candidates: ['RT12345678', 'RT1234'],
  });
});

test.each([
  ['receiptNumber', ' r-7k2m 9qx4 ', 'value'],
  ['receiptNumber', 'Receipt no 123456', 'receipt'],
  ['email', ' Ann@Example.com ', 'value'],
  ['email', 'Ann <ann@example.com>', 'receipt'],
  ['email', 'ann@', 'value'],
  ['email', 'Dear rider, '.repeat(40), 'nothingFound'],
  ['receiptNumber', 'x'.repeat(MAX_RECEIPT_CHARS + 1), 'tooLong'],
])('paste %#, into %s, is told apart', (field, text, kind) => {
  expect(classifyPaste(field, text).kind).toBe(kind);
});

const gap = fc.constantFrom(' ', '\u00a0', '\t', '\n', '\r\n> ', '&nbsp;', '</td><td>', ' \u200b');

test('whatever parts a receipt’s words, the same number and address come out', () => {
  const number = fc.stringMatching(/^[A-Z]{1,3}-[A-Z0-9]{4,12}$/);
  const email = fc.stringMatching(/^ann[a-z0-9]{0,8}@[a-z]{2,8}\.org$/);
  const label = fc.constantFrom('Receipt:', 'Receipt #', 'RECEIPT NUMBER', 'Confirmation no.');
  fc.assert(
    fc.property(number, email, label, gap, gap, fc.boolean(), (n, e, name, one, two, flip) => {
      const parts = [`${name}${one}${n}`, `Sent to${one}${e}`, `Total${two}$9.75`];
      const read = parseReceipt((flip ? parts.reverse() : parts).join(two));
      expect([read.receiptNumber.sure, read.email.sure]).toEqual([n, e]);
    }),
    { seed: 4, numRuns: 300 },
  );
});

function expectSound(text) {
  for (const [field, { sure, candidates }] of Object.entries(parseReceipt(text))) {
    for (const value of candidates) expect(recoveryRequest.shape[field].parse(value)).toBe(value);
    if (sure) expect(candidates).toEqual([sure]);
  }
}

test('no text breaks the reader, and the server accepts every candidate as it is', () => {
  const scrap = fc.oneof(
    gap,
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom('receipt', 'order #', '@', 'a.b', '.com', '<', '>', '&#xD800;', 'R-1', '2345'),
  );
  fc.assert(
    fc.property(fc.array(scrap, { maxLength: 60, size: 'max' }), (scraps) =>
      expectSound(scraps.join('')),
    ),
    { seed: 4, numRuns: 500 },
  );
});

test('a real receipt that is cut, spliced or garbled never breaks the reader', () => {
  const edit = fc.record({
    at: fc.nat(400),
    drop: fc.nat(12),
    put: fc.string({ unit: 'binary', maxLength: 4 }),
  });
  fc.assert(
    fc.property(fc.constantFrom(FORWARDED, HTML), fc.array(edit), (receipt, edits) =>
      expectSound(
        edits.reduce(
          (text, { at, drop, put }) => text.slice(0, at) + put + text.slice(at + drop),
          receipt,
        ),
      ),
    ),
    { seed: 4, numRuns: 1000 },
  );
});

test.each(['a', 'a@', 'a.', '<a ', '&#', 'receipt ', 'order 1234 ', '\n>', 'A-1 ', 'a@b.cd '])(
  'the longest text, all of it %j, is read to its end',
  (piece) => expectSound(piece.repeat(MAX_RECEIPT_CHARS / piece.length)),
);
