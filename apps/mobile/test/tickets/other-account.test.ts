import { uniqueEmail } from '@rail/stand-in/test/accounts';
import { seedTickets } from '@rail/stand-in/test/seed-tickets';
import { changeAccount, enterSignInCode, ticketsOnPhone } from '../account/helpers';
import { secureStore } from '../hardware';
import { openApp } from '../phone';
import { signIn } from '../rider';
import { cardsWithStatus, tapWhenEnabled, withStandIn } from './standIn';

const standIn = withStandIn();

/** Runs the app once, so that the first account's tickets are on the phone. */
async function storeTickets(order) {
  const tickets = await standIn.riderWith(order);
  const app = openApp(standIn.url, '/tickets');
  await app.screen.findAllByRole('button', cardsWithStatus('(Active|Ready)'));
  return { tickets, ...app };
}

test('another account’s Active ticket is not called the rider’s own, nor paged with theirs', async () => {
  const { tickets } = await storeTickets({ active: 1 });
  await standIn.riderWith({});
  const app = openApp(standIn.url, '/tickets');
  const { screen, tap } = app;
  await tap('Activate');
  await screen.findByText('1 ticket for 1 rider');
  expect(screen.queryByText(/^You already have an active ticket/)).toBeNull();
  await tapWhenEnabled(app, 'Confirm activation');
  await tap('Show ticket');
  await screen.findByText(/^Activated \d/);
  expect(screen.queryByRole('button', { name: 'Next ticket' })).toBeNull();

  const other = openApp(standIn.url, `/ticket/${tickets[0].id}`).screen;
  await other.findByText('Another account’s ticket');
  other.getByRole('button', { name: 'Show active ticket' });
});

test('the unseen result of an activation is not shown to the next account', async () => {
  const { tickets, ...app } = await storeTickets({});
  const { ticketActivator } = require('@/features/tickets/activation/activatorInstance');
  await ticketActivator.activate([tickets[0].id]);
  await app.screen.findByText('Your ticket is active');
  await app.tap('Settings', 'tab');
  await changeAccount(app, standIn, uniqueEmail());
  await app.tap('Tickets', 'tab');
  await app.screen.findByText('Not in this account');
  expect(app.screen.queryByText('Your ticket is active')).toBeNull();
});

test('a rider who signs in to activate with the wrong address is led to the right one', async () => {
  const owner = await signIn(standIn);
  const [ticket] = await seedTickets(standIn, owner, {});
  await openApp(standIn.url, '/tickets').screen.findByRole('button', cardsWithStatus('Ready'));
  secureStore().entries.delete('session-token');
  const app = openApp(standIn.url, `/activate?ids=${ticket.id}`);
  await tapWhenEnabled(app, 'Sign in to activate');
  const email = uniqueEmail();
  await app.type('E-mail address', email);
  await enterSignInCode(app, standIn, email);
  await app.tap('Switch account');
  await app.type('E-mail address', owner.email);
  await enterSignInCode(app, standIn, owner.email);
  await app.screen.findByRole('button', { name: 'Confirm activation' });
  expect(await standIn.activations([ticket])).toEqual([0]);
});

test('another account’s ten-trip is one card apart from the rider’s own, and is removed at once', async () => {
  await storeTickets({ product: 'ten-trip' });
  const own = await standIn.riderWith({ product: 'ten-trip' });
  const { screen, tap, waitFor } = openApp(standIn.url, '/tickets');
  await waitFor(() => expect(screen.getAllByText('10 of 10 left')).toHaveLength(2));
  await tap('Remove from this phone');
  await screen.findByText('Remove 10 tickets?');
  await tap('Remove');
  await waitFor(() => expect(screen.queryByText('Not in this account')).toBeNull());
  const idsOf = (tickets) => tickets.map(({ id }) => id).sort();
  expect(idsOf(await ticketsOnPhone())).toEqual(idsOf(own));
});
