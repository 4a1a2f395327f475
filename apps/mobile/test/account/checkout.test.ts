import { openApp } from '../phone';
import { lapse, signIn, subscribe } from '../rider';
import {
  returnToApp,
  setOffice,
  storedOrders,
  submitCheckout,
  withStandIn,
  ticketsOnPhone,
} from './helpers';

const server = withStandIn();

const submit = (page, form) => submitCheckout(server, page.props.source.uri, form);

test('Field case 26: a paid order that fails to finalize is shown and resumed, with one charge', async () => {
  const { email } = await signIn(server);
  let app = openApp(server.url, '/buy');
  await app.tap('Subscribe');
  await app.tap('Open checkout');
  const page = await app.screen.findByTestId('checkout-page');
  expect(storedOrders()).toHaveLength(1);
  await setOffice(server, 'down');
  const url = await submit(page, { action: 'pay', tickets: '2' });
  expect(page.props.onShouldStartLoadWithRequest({ url })).toBe(false);
  await app.screen.findByText('Your order is still finalizing');

  // After a restart the subscription is gone too, which must not hide the order.
  app = openApp(server.url, '/tickets');
  await app.tap('Show the order');
  await app.screen.findByText('Your order is still finalizing');
  expect(app.screen.queryByRole('button', { name: /Open checkout|Subscribe/ })).toBeNull();

  await setOffice(server, 'up');
  app = openApp(server.url, '/settings');
  await app.waitFor(() => expect(storedOrders()).toEqual([]));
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
  expect(
    first.onShouldStartLoadWithRequest({ url: 'https://bank.example/3ds', isTopFrame: false }),
  ).toBe(true);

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
  expect(storedOrders()).toEqual([]);
  expect(await ticketsOnPhone()).toEqual([]);
});

test('cancelling is free and frees Buy, and a payment that was under way still brings its ticket', async () => {
  await signIn(server);
  const { screen, tap, waitFor } = openApp(server.url, '/buy');
  await subscribe();
  await tap('Open checkout');
  const first = (await screen.findByTestId('checkout-page')).props.source.uri;
  await tap('Leave checkout');
  await lapse();
  await tap('Cancel this order');
  await screen.findByText('Order cancelled');

  require('@/platform/entitlements').entitlements.current.mockRestore();
  await subscribe();
  await tap('Start a new order');
  expect((await screen.findByTestId('checkout-page')).props.source.uri).not.toBe(first);
  await lapse();
  await submitCheckout(server, first, { action: 'pay' });
  await waitFor(() => {
    returnToApp();
    expect(storedOrders()).toHaveLength(1);
  });
  expect(await ticketsOnPhone()).toHaveLength(1);
  screen.getByTestId('checkout-page');
});

test('the stations in Buy’s address are chosen in the checkout', async () => {
  await signIn(server);
  const { screen, tap } = openApp(
    server.url,
    '/buy?origin=Port%20Calloway&destination=Larkhaven%20Union',
  );
  await subscribe();
  await screen.findByText(/^For Port Calloway to Larkhaven Union/);
  await tap('Open checkout');
  const { uri } = (await screen.findByTestId('checkout-page')).props.source;
  const { text } = await server.http.get(uri.slice(server.url.length));
  expect(text).toMatch(/selected>Port Calloway.*selected>Larkhaven Union/s);
});
