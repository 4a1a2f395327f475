import { dataOf, errorCodeOf, startTicketHarness } from '../ticket-harness';
import { asOfficeOf020, startOfficeProxy } from './office-proxy';

let harness, rider;
beforeAll(async () => (harness = await startTicketHarness()));
beforeEach(async () => (rider = await harness.signIn()));
afterAll(() => harness.close());

const change = ({ operatorTicketId }, fields) =>
  harness.office.sample.tickets.update(operatorTicketId, fields);
async function listed(...wanted) {
  const { tickets } = await dataOf(rider.get('tickets'));
  return wanted.map(({ id }) => tickets.find((ticket) => ticket.id === id));
}

test.each([
  ['round-trip', 2],
  ['ten-trip', 10],
])('each %s is %d rides that share a bundle', async (product, size) => {
  const tickets = await rider.buy({ product, tickets: 2, farePeriod: 'OffPeak' });
  expect(tickets).toHaveLength(2 * size);
  expect(tickets.filter(({ bundle }) => bundle.id === tickets[0].bundle.id)).toHaveLength(size);
  for (const ticket of tickets)
    expect(ticket).toMatchObject({
      kind: 'Ride',
      bundle: { size },
      farePeriod: 'OffPeak',
      eitherDirection: true,
    });
});

test('the checkout starts with the stations and product that the app sends', async () => {
  const prefill = { origin: 'Birch & <Co>', destination: 'Alder', product: 'Ten-trip' };
  const { url } = await dataOf(rider.post('checkout', { orderId: 'order-0001', ...prefill }));
  const { text } = await harness.http.get(url).expect(200);
  expect([...text.matchAll(/ selected>([^<]*)/g)].map(([, option]) => option)).toEqual([
    'Birch &amp; &lt;Co&gt;',
    'Alder',
    'Ten-trip',
  ]);
});

test('an unknown barcode format or a refund with no barcode costs only that barcode', async () => {
  const [good, odd, refunded] = await rider.buy({ tickets: 3 });
  await rider.post(`tickets/${refunded.id}/activate`).expect(200);
  change(odd, { barcodeFormat: 'DataMatrix' });
  change(refunded, { status: 'Refunded', barcodePayload: '' });
  const noBarcode = { barcodePayload: '', barcodeUnavailable: true };
  expect(await listed(good, odd, refunded)).toMatchObject([
    good,
    { ...noBarcode, status: 'Ready', activationPending: false },
    { ...noBarcode, status: 'Refunded' },
  ]);
  const log = harness.logLines.join();
  expect(log).toMatch(/office_field_invalid.*tickets\.barcodeFormat/);
  expect(log).not.toContain(odd.barcodePayload);

  change(odd, { barcodeFormat: odd.barcodeFormat });
  expect(await listed(odd)).toEqual([odd]);
});

test('a bad optional field costs only itself, and an unreadable ticket withholds no other', async () => {
  const [odd, unreadable] = await rider.buy({ tickets: 2 });
  change(odd, { farePeriod: 'Shoulder', validFrom: null });
  change(unreadable, { expiresAt: 'soon' });
  expect(await listed(odd, unreadable)).toEqual([
    odd,
    { ...unreadable, activationPending: true, noActivationSent: true },
  ]);
  expect(harness.logLines.join()).toMatch(
    /"Invalid fields: tickets\.(farePeriod|expiresAt), tickets\.(farePeriod|expiresAt)"/,
  );
});

test('a paid order with an unreadable ticket stays open until all of it can be read', async () => {
  const order = { orderId: 'order-0002' };
  const { url } = await dataOf(rider.post('checkout', order));
  await harness.http
    .post(url)
    .type('form')
    .send({ action: 'pay', product: 'round-trip', month: '' });
  const [ticket] = harness.office.sample.tickets.boughtBy(rider.email).tickets;
  change(ticket, { riders: 'one' });
  expect(await errorCodeOf(rider.post('checkout/finalize', order), 503)).toBe('office_unavailable');
  change(ticket, { riders: 1 });
  expect((await dataOf(rider.post('checkout/finalize', order))).tickets).toHaveLength(2);
});

test('an office that serves only the contract of 0.2.0 recovers, activates, sells and gives passes', async () => {
  const office = await startOfficeProxy(harness.office, asOfficeOf020);
  try {
    const there = rider.via(await harness.startAnotherBackend({ TICKET_OFFICE_URL: office.url }));
    const [ticket] = await there.buy({ product: 'round-trip' });
    expect(ticket).not.toHaveProperty('bundle');
    expect((await dataOf(there.post(`tickets/${ticket.id}/activate`))).status).toBe('Active');
    await there.get(`tickets/${ticket.id}/pass`).expect(200);

    const order = { orderId: 'order-0003' };
    const { url } = await dataOf(there.post('checkout', { ...order, originId: 'alder' }));
    await harness.http.post(url).type('form').send({ action: 'pay' });
    expect((await dataOf(there.post('checkout/finalize', order))).tickets).toHaveLength(1);
    expect((await dataOf(there.get('tickets/import'))).tickets).toHaveLength(3);
  } finally {
    office.close();
  }
});

test('next month’s pass cannot be activated early, and then runs to the end of that month', async () => {
  const [pass] = await rider.buy({ product: 'monthly', month: 'next' });
  expect(pass).toMatchObject({ kind: 'Pass', validFrom: '2027-02-01T00:00:00-05:00' });
  const activate = () => rider.post(`tickets/${pass.id}/activate`);
  harness.clock.set('2027-01-31T23:59:59-05:00');
  expect(await errorCodeOf(activate(), 409)).toBe('ticket_not_yet_valid');
  expect((await harness.ledger()).activations[pass.operatorTicketId]).toBe(0);
  harness.clock.set(pass.validFrom);
  expect((await dataOf(activate())).activeUntil).toBe('2027-02-28T23:59:00-05:00');
});
