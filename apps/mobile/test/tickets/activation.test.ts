import { createAccount } from '@rail/stand-in/test/accounts';
import { disk, network, secureStore } from '../hardware';
import { openApp, setOnline } from '../phone';
import {
  activationsSent,
  cardsWithStatus,
  tapWhenEnabled,
  waitForIdle,
  withStandIn,
} from './standIn';

const standIn = withStandIn({ TICKET_OFFICE_TIMEOUT_MS: '3000' });

test('Acceptance check 7: of three tickets, the one that fails stays Ready with its reason', async () => {
  const tickets = await standIn.riderWith({ tickets: 3 });
  const { operatorTicketId } = tickets[1];
  await standIn.control('faults', { operatorTicketId, fault: 'refuse' });
  const { screen, tap, fireEvent, waitFor } = openApp(standIn.url, '/tickets');
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(3));
  screen.getAllByRole('checkbox').forEach((box) => fireEvent.press(box));
  await tap('Activate 3 tickets');
  // Back from Confirm keeps the selection.
  await tap('Back');
  await tap('Activate 3 tickets');

  await screen.findByText('3 tickets for 3 riders');
  screen.getByText('This cannot be undone');
  expect(activationsSent()).toEqual([]);
  const confirm = await screen.findByRole('button', {
    name: 'Confirm 3 activations',
    disabled: false,
  });
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  await screen.findByText('2 of 3 tickets active');
  expect(await standIn.activations(tickets)).toEqual([1, 0, 1]);
  expect(activationsSent()).toHaveLength(3);

  await tap('Done');
  expect(await screen.findAllByRole('button', cardsWithStatus('Active'))).toHaveLength(2);
  screen.getByRole('button', cardsWithStatus('Ready'));
  screen.getByText(/^Not activated\. \w+/);

  await tap('Activate');
  await screen.findByText(/^You already have an active ticket for/);
});

test('an activation whose reply is lost is Checking, also after a restart, until a read settles it', async () => {
  const tickets = await standIn.riderWith({ tickets: 1 });
  const first = openApp(standIn.url, `/activate?ids=${tickets[0].id}`);
  require('@/api/client').httpClient.interceptors.response.use((response) => {
    if (!response.config.url.endsWith('/activate')) return response;
    setOnline(false);
    throw new Error('Network Error');
  });
  await tapWhenEnabled(first, 'Confirm activation');
  await first.screen.findByText('Checking the activation');

  const { screen } = openApp(standIn.url, '/tickets');
  await screen.findByRole('button', cardsWithStatus('Checking activation'));
  expect(screen.queryByRole('button', { name: 'Activate' })).toBeNull();
  setOnline(true);
  await screen.findByRole('button', cardsWithStatus('Active'));
  expect(activationsSent()).toHaveLength(1);
  expect(await standIn.activations(tickets)).toEqual([1]);
});

test('nothing is sent when the office is down, the disk is full or the rider is signed out', async () => {
  const [ticket] = await standIn.riderWith({ tickets: 1 });
  const app = openApp(standIn.url, '/tickets');
  const { screen, tap } = app;
  await tap('Activate');
  await standIn.control('office', { state: 'down' });
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText(/service.* This ticket was not activated\.$/);
  screen.getByText('Not sent');
  await standIn.control('office', { state: 'up' });

  await tap('Try again');
  await screen.findByText('This cannot be undone');
  disk().fails = (sql) => sql.startsWith('INSERT');
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText(/could not write to its storage, so nothing was sent/);
  disk().fails = () => false;

  secureStore().entries.delete('session-token');
  const signedOut = openApp(standIn.url, `/activate?ids=${ticket.id}`);
  await tapWhenEnabled(signedOut, 'Sign in to activate');
  await signedOut.screen.findByRole('heading', { name: 'Sign in' });
  expect(activationsSent()).toEqual([]);
});

test('Field case 29: a call that is answered overrides a phone that says it is offline', async () => {
  await standIn.riderWith({ tickets: 1 });
  const app = openApp(standIn.url, '/tickets');
  const { screen, tap } = app;
  const activateIs = (disabled) => screen.findByRole('button', { name: 'Activate', disabled });
  const report = (state) => network().listeners.forEach((listener) => listener(state));
  // A reply still on its way would itself show that the phone is online.

  await activateIs(false);
  await waitForIdle(app);

  report({ isConnected: false });
  await activateIs(true);
  report({ isConnected: null, isInternetReachable: false });
  await activateIs(false);
  await waitForIdle(app);
  report({ isConnected: false });
  await tap('Check again');
  await activateIs(false);
});

test('with the ticket database ruined, the app says so, fetches the tickets again and activates', async () => {
  const tickets = await standIn.riderWith({ tickets: 1 });
  disk().files.set('tickets.db', Buffer.alloc(8192, 'rubbish'));
  const app = openApp(standIn.url, '/tickets');
  await app.screen.findByText('The ticket storage on this phone was damaged');
  await app.tap('Dismiss');
  await app.waitFor(() => expect(app.screen.queryByText(/was damaged/)).toBeNull());
  await app.tap('Activate');
  await tapWhenEnabled(app, 'Confirm activation');
  await app.screen.findByRole('button', { name: 'Show ticket' });
  expect(await standIn.activations(tickets)).toEqual([1]);
});

test('after Back in mid-batch, cards say that they wait, one can be stopped, and the results show', async () => {
  const tickets = await standIn.riderWith({ tickets: 3 });
  await standIn.control('faults', { operatorTicketId: tickets[0].operatorTicketId, fault: 'hang' });
  const app = openApp(standIn.url, '/tickets');
  const { screen, tap, fireEvent, waitFor } = app;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  require('@/api/client').httpClient.interceptors.response.use((reply) =>
    reply.config.url.endsWith('/activate') ? released.then(() => reply) : reply,
  );
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(3));
  screen.getAllByRole('checkbox').forEach((box) => fireEvent.press(box));
  await tap('Activate 3 tickets');
  await tapWhenEnabled(app, 'Confirm 3 activations');
  await screen.findByRole('button', { name: 'Stop the 2 not yet sent' });
  await tap('Back');

  expect(await screen.findAllByRole('button', cardsWithStatus('Waiting to activate'))).toHaveLength(
    2,
  );
  expect(screen.queryByRole('button', cardsWithStatus('Ready'))).toBeNull();
  fireEvent.press(screen.getAllByRole('button', { name: 'Do not activate' })[1]);
  await screen.findByRole('button', cardsWithStatus('Ready'));
  release();
  await tap('See results');
  await screen.findByText('You stopped it in time. The ticket is still unused.');
  expect(await standIn.activations(tickets)).toEqual([0, 1, 0]);
  expect(activationsSent()).toHaveLength(2);
  await tap('Done');
  await screen.findByRole('button', cardsWithStatus('Active'));
  await waitFor(() => expect(screen.queryByText('See results')).toBeNull());
});

test('a batch stops when another account signs in', async () => {
  const tickets = await standIn.riderWith({ tickets: 3 });
  const { token } = await createAccount(standIn);
  const { body } = await standIn.http.get('/v1/account').auth(token, { type: 'bearer' });
  const app = openApp(standIn.url, `/activate?ids=${tickets.map(({ id }) => id)}`);
  const sentByNextAccount = [];
  require('@/api/client').httpClient.interceptors.response.use(async (reply) => {
    const { url, headers } = reply.config;
    if (headers.Authorization === `Bearer ${token}`) sentByNextAccount.push(url);
    if (url.endsWith('/activate'))
      await require('@/storage/session').beginSession({ ...body.data, token }, 'mark@example.com');
    return reply;
  });
  await tapWhenEnabled(app, 'Confirm 3 activations');
  await app.screen.findByText('1 of 3 tickets active');
  expect(app.screen.getAllByText(/^That account is no longer signed in/)).toHaveLength(2);
  expect(sentByNextAccount.filter((url) => url.startsWith('/v1/tickets/'))).toEqual([]);
  expect(await standIn.activations(tickets)).toEqual([1, 0, 0]);
});

test('a ticket that the office leaves out stays Ready, unconfirmed, and is sent only once confirmed', async () => {
  await standIn.riderWith({ tickets: 1 });
  const app = openApp(standIn.url, '/tickets');
  const { screen, tap } = app;
  await screen.findByRole('button', cardsWithStatus('Ready'));
  const replies = require('@/api/client').httpClient.interceptors.response;
  const leftOut = replies.use((reply) => {
    if (reply.config.url.startsWith('/v1/tickets'))
      for (const ticket of reply.data.data.tickets ?? [reply.data.data])
        Object.assign(ticket, { activationPending: true, noActivationSent: true });
    return reply;
  });
  await tap('Activate');
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText('Your ticket is not active');
  screen.getByText(/^Status unconfirmed/);
  await tap('Done');
  await screen.findByRole('button', cardsWithStatus('Ready'));
  expect(screen.queryByText('Checking activation')).toBeNull();
  expect(activationsSent()).toEqual([]);

  replies.eject(leftOut);
  await tap('Activate');
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText('Your ticket is active');
  expect(screen.queryByText(/^Status unconfirmed/)).toBeNull();
});

test('a ticket that another phone activated two hours ago says so, and another is offered', async () => {
  const tickets = await standIn.riderWith({ tickets: 2 });
  const app = openApp(standIn.url, `/activate?ids=${tickets[0].id}`);
  const { screen, tap } = app;
  await screen.findByText('This cannot be undone');
  await waitForIdle(app);
  await standIn.control('tickets', {
    operatorTicketId: tickets[0].operatorTicketId,
    event: 'activate',
  });
  await standIn.control('clock', { minutes: 120 });
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText(/^Already activated (at|on .*,) \d\d:\d\d$/);
  expect(screen.queryByText('Your ticket is active')).toBeNull();
  expect(activationsSent()).toEqual([]);

  await tap('Activate another');
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText('Your ticket is active');
  expect(await standIn.activations(tickets)).toEqual([1, 1]);
});
