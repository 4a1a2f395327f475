import { randomUUID } from 'node:crypto';
import { Database } from '@rail/api/common/database/database';
import { OfficeClient } from '@rail/api/modules/office/office-client';
import { checkoutReply } from '@rail/shared/schemas/checkout';
import { sellTickets } from '../accounts';
import { errorCodeOf, dataOf, startTicketHarness } from '../ticket-harness';

let harness, rider, orderId;
beforeAll(async () => {
  harness = await startTicketHarness();
});
beforeEach(async () => {
  rider = await harness.signIn();
  orderId = randomUUID();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => harness.close());

const open = async () => checkoutReply.parse(await dataOf(rider.post('checkout', { orderId })));
const finalize = (who = rider) => who.post('checkout/finalize', { orderId });
const submit = ({ url, returnUrl }, form) =>
  harness.http.post(url).type('form').send(form).expect(303).expect('location', returnUrl);
const charges = async () => (await harness.ledger()).charges[rider.email] ?? 0;

test('the checkout takes no card and shows station names as text', async () => {
  const { text } = await harness.http.get((await open()).url).expect(200);
  expect(text).toContain('Birch &amp; &lt;Co&gt;');
  expect(text).not.toMatch(/<Co>|<input/);
});

test('Field case 26: a paid order whose finalizing times out is resumed, with one charge', async () => {
  const checkout = await open();
  await submit(checkout, { action: 'pay', tickets: '2' });
  const shortTimeoutBackend = await harness.startAnotherBackend({
    TICKET_OFFICE_TIMEOUT_MS: '100',
  });
  await harness.control('office', { state: 'hanging' });
  expect(await errorCodeOf(finalize(rider.via(shortTimeoutBackend)), 503)).toBe(
    'office_unavailable',
  );
  await harness.control('office', { state: 'up' });
  await harness.restart();

  expect(await open()).toEqual(checkout);
  await harness.http.get(checkout.url).expect('location', checkout.returnUrl);
  await submit(checkout, { action: 'pay', tickets: '2' });
  await submit(checkout, { action: 'cancel' });
  const [first, second] = await Promise.all([dataOf(finalize()), dataOf(finalize())]);
  expect(first.tickets).toMatchObject([{ source: 'Purchase' }, { source: 'Purchase' }]);
  expect(second).toEqual(first);
  expect(await dataOf(rider.get('tickets/import'))).toEqual(first);
  expect(await charges()).toBe(1);
});

test('an unpaid order gives no tickets, and a cancelled or old one can never be paid', async () => {
  expect(await errorCodeOf(finalize(), 409)).toBe('order_unpaid');
  const closings = [
    (page) => submit(page, { action: 'cancel' }),
    () => harness.clock.advance(1_800_000),
  ];
  for (const close of closings) {
    orderId = randomUUID();
    const checkout = await open();
    expect(await errorCodeOf(finalize(), 409)).toBe('order_unpaid');
    await close(checkout);
    await submit(checkout, { action: 'pay' });
    expect(await errorCodeOf(finalize(), 409)).toBe('order_closed');
  }
  expect(await charges()).toBe(0);
});

test('a paid order is its buyer’s alone, even after the account is deleted', async () => {
  await submit(await open(), { action: 'pay', product: 'monthly', origin: 'Birch & <Co>' });
  await finalize(await harness.signIn()).expect(409);
  await rider.delete('account').expect(200);
  expect((await dataOf(finalize(await harness.signIn(rider.email)))).tickets).toMatchObject([
    { product: 'Monthly pass', origin: 'Birch & <Co>', activeMinutes: 30 * 24 * 60 },
  ]);
});

test('import finds past purchases by the verified address, with no duplicates', async () => {
  await rider.buy();
  await sellTickets(harness, rider.email, { tickets: 2, confirm: true });
  await Promise.all([rider.get('tickets/import').expect(200), rider.get('tickets/import')]);
  const { tickets } = await dataOf(rider.get('tickets'));
  expect(tickets.map(({ source }) => source).sort()).toEqual([
    'AutoImport',
    'AutoImport',
    'Recovery',
  ]);
});

test('500 tickets take as many office calls and queries as 3', async () => {
  const office = jest.spyOn(harness.app.get(OfficeClient), 'request');
  const queries = jest.spyOn(harness.app.get(Database), 'run');
  const cost = async (tickets) => {
    const buyer = await harness.signIn();
    await sellTickets(harness, buyer.email, { tickets });
    jest.clearAllMocks();
    await buyer.get('tickets/import').expect(200);
    expect((await dataOf(buyer.get('tickets'))).tickets).toHaveLength(tickets);
    return [office.mock.calls.length, queries.mock.calls.length];
  };
  expect(await cost(500)).toEqual(await cost(3));
});

describe('backup', () => {
  const put = (ciphertext, version) => rider.put('backup', { ciphertext, version });

  test('it is replaced only by a phone that has read the current version', async () => {
    const raced = await Promise.all([put('AAAA', 0), put('AAAA', 0)]);
    expect(raced.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await dataOf(put('gP8=', 1))).toEqual({ ciphertext: 'gP8=', version: 2 });
    for (const stale of [0, 1, 2 ** 40])
      expect(await errorCodeOf(put('', stale), 409)).toBe('backup_changed');
    expect(await dataOf(rider.get('backup'))).toEqual({ ciphertext: 'gP8=', version: 2 });
    expect((await dataOf((await harness.signIn()).get('backup'))).ciphertext).toBeNull();
  });

  test('deleting removes the copy, and an old version cannot overwrite the next one', async () => {
    await put('AAAA', 0).expect(200);
    await rider.delete('backup').expect(200);
    expect(await dataOf(rider.get('backup'))).toEqual({ ciphertext: null, version: 0 });
    await put('BBBB', 1).expect(409);
    await put('CCCC', 0).expect(200);
    await put('BBBB', 1).expect(409);
  });

  test('the largest one is kept, and a larger one is refused with nothing lost', async () => {
    await put('A'.repeat(2_000_000), 0).expect(200);
    expect((await put('A'.repeat(2_000_004), 1).expect(400)).body.error.message).toMatch(
      /^ciphertext/,
    );
    expect((await dataOf(rider.get('backup'))).ciphertext).toHaveLength(2_000_000);
  });
});
