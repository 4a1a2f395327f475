import { storage } from '../hardware';
import { openApp } from '../phone';
import { signIn, subscribe } from '../rider';
import { setOffice, withStandIn, ticketsOnPhone } from './helpers';

const server = withStandIn();

const pendingOrders = () => JSON.parse(storage().get('pending-orders'));

/** Submits the page's form, and gives the address that the page then goes to. */
async function submit(page, form) {
  const path = new URL(page.props.source.uri).pathname;
  const { headers } = await server.http.post(path).type('form').send(form).expect(303);
  return new URL(headers.location, server.url).href;
}

test('Field case 26: a paid order that fails to finalize is shown and resumed, with one charge', async () => {
  const { email } = await signIn(server);
  let app = openApp(server.url, '/buy');
  await app.tap('Subscribe');
  await app.tap('Open checkout');
  const page = await app.screen.findByTestId('checkout-page');
  expect(pendingOrders()).toHaveLength(1);
  const url = await submit(page, { action: 'pay', tickets: '2' });
  await setOffice(server, 'down');
  expect(page.props.onShouldStartLoadWithRequest({ url })).toBe(false);
  await app.screen.findByText('Your order is still finalizing');

  // After a restart the subscription is gone too, which must not hide the order.
  app = openApp(server.url, '/tickets');
  await app.tap('Show the order');
  await app.screen.findByText('Your order is still finalizing');
  expect(app.screen.queryByRole('button', { name: /Open checkout|Subscribe/ })).toBeNull();

  await setOffice(server, 'up');
  app = openApp(server.url, '/settings');
  await app.waitFor(() => expect(pendingOrders()).toEqual([]));
  expect((await ticketsOnPhone()).map(({ source }) => source)).toEqual(['Purchase', 'Purchase']);
  expect((await server.http.get('/stand-in/ledger')).body.data.charges[email]).toBe(1);
});

test('the checkout follows no outside link, and an unpaid order is reopened until it is closed', async () => {
  await signIn(server);
  const { screen, tap } = openApp(server.url, '/buy');
  await subscribe();
  await tap('Open checkout');
  const first = (await screen.findByTestId('checkout-page')).props;
  expect(first.onShouldStartLoadWithRequest({ url: first.source.uri })).toBe(true);
  expect(first.onShouldStartLoadWithRequest({ url: 'https://elsewhere.example/' })).toBe(false);
  await screen.findByText(/leads outside the checkout/);

  await tap('Leave checkout');
  await tap('Continue checkout');
  const page = await screen.findByTestId('checkout-page');
  expect(page.props.source).toEqual(first.source);
  // Android reports the end of a form's POST only once it has loaded.
  page.props.onNavigationStateChange({ url: await submit(page, { action: 'cancel' }) });
  await screen.findByText('Order closed');

  await setOffice(server, 'down');
  await tap('Start a new order');
  await screen.findByText(/ticket (office|service)/i);
  expect(pendingOrders()).toEqual([]);
  expect(await ticketsOnPhone()).toEqual([]);
});
