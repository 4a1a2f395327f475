import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { OfficeCheck } from '@rail/api/modules/office/check/office-check';
import { OfficeProbe } from '@rail/api/modules/office/check/office-probe';
import { saleRequest } from '../../src/office/sale';
import { startTicketOffice } from '../../src/office/start-office';
import { asOfficeOf020, startOfficeProxy } from './office-proxy';

const COMMAND = join(__dirname, '../../../api/dist/check-office.command.js');
const email = 'tester@example.com';

let office, proxy, handle;
let waitedMs = 0;
const clock = { now: () => Date.now() + waitedMs };
beforeAll(async () => {
  office = await startTicketOffice({ clock, timeZone: 'UTC', stations: ['Alder', 'Birch'] });
  proxy = await startOfficeProxy(office, (...request) => handle(...request));
});
beforeEach(() => (waitedMs = 0));
afterAll(() => (proxy.close(), office.close()));

const sell = (sale) =>
  office.sample.tickets.sell(saleRequest.parse({ email, tickets: 2, ...sale }));
const latestCode = () => office.sample.inbox.read(email)[0].code;
const unchanged = (path, body, forward) => forward(path, body);

async function failuresOf(officeHandle) {
  handle = officeHandle;
  const probe = new OfficeProbe({
    ...office.env,
    TICKET_OFFICE_URL: proxy.url,
    TICKET_OFFICE_TIMEOUT_MS: 30_000,
  });
  const { receiptNumber } = sell({ confirm: true });
  const input = {
    receiptNumber,
    email,
    askForCode: latestCode,
    now: clock.now,
    wait: (ms) => (waitedMs += ms),
  };
  const failures = {};
  for await (const { name, failure } of new OfficeCheck(probe, input).run())
    if (failure) failures[name] = failure;
  return failures;
}

/** An office that handles one path in its own way. */
const at = (brokenPath, broken) => (path, body, forward) =>
  path === brokenPath ? broken(body, (sent = body) => forward(path, sent)) : forward(path, body);

/** An office whose tickets all have these fields. */
const sending = (fields) => async (path, body, forward) => {
  const reply = await forward(path, body);
  return { ...reply, tickets: reply.tickets?.map((ticket) => ({ ...ticket, ...fields })) };
};

test('the stand-in’s office passes, and so does one with only the contract of 0.2.0', async () => {
  expect(await failuresOf(unchanged)).toEqual({});
  expect(await failuresOf(asOfficeOf020)).toEqual({});
});

test.each([
  [
    'repeats',
    /started the window again/,
    at('/tickets/activate', ({ operatorTicketId }, forward) => {
      if (waitedMs > 0) office.sample.tickets.update(operatorTicketId, { status: 'Ready' });
      return forward();
    }),
  ],
  [
    'deadlines',
    /after the request’s deadline/,
    at('/tickets/activate', (body, forward) =>
      forward({ ...body, deadline: '2100-01-01T00:00:00Z' }),
    ),
  ],
  ['revisions', /from 7 to 7/, sending({ revision: 7 })],
  ['fields', /\/tickets\/status tickets\.barcodeFormat/, sending({ barcodeFormat: 'Code128' })],
  [
    'wrong receipt',
    /another address/,
    at('/recoveries/start', (body, forward) => forward({ ...body, email })),
  ],
  ['purchases', /bought nothing/, at('/tickets/purchased', (_body, forward) => forward({ email }))],
  ['purchases', /answered 404/, at('/tickets/purchased', () => undefined)],
  [
    'orders',
    /two checkouts/,
    at('/orders/open', async (_body, forward) => ({
      ...(await forward()),
      url: `/${Math.random()}`,
    })),
  ],
  [
    'clock',
    /away from this machine’s clock/,
    at('/tickets/status', async ({ operatorTicketIds }, forward) => ({
      ...(await forward()),
      ...(operatorTicketIds.length === 0 && { asOf: '2020-01-01T00:00:00Z' }),
    })),
  ],
])('a broken office fails only the %s check, with %s', async (name, failure, broken) => {
  expect(await failuresOf(broken)).toEqual({ [name]: expect.stringMatching(failure) });
});

test('the command asks for the mailed code, and exits with 1 only for a broken office', async () => {
  const run = (...args) =>
    new Promise((resolve) => {
      const env = { TICKET_OFFICE_URL: proxy.url, TICKET_OFFICE_KEY: office.env.TICKET_OFFICE_KEY };
      const child = execFile(
        process.execPath,
        [COMMAND, ...args],
        { env },
        (error, stdout, stderr) => resolve([error?.code ?? 0, stdout + stderr]),
      );
      child.stdout.on(
        'data',
        (text) => text.includes('Type') && child.stdin.end(`${latestCode()}\n`),
      );
    });
  handle = unchanged;
  expect(await run(sell({ confirm: true }).receiptNumber, email)).toEqual([
    0,
    expect.stringContaining('passed every check'),
  ]);
  handle = sending({ revision: 1 });
  expect(await run(sell().receiptNumber, email)).toEqual([
    1,
    expect.stringMatching(/^FAIL +revisions: /m),
  ]);
  expect(await run()).toEqual([1, expect.stringContaining('check-office RECEIPT EMAIL')]);
});
