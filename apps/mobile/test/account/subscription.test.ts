import { sellAndRecoverTickets, sellTickets } from '@rail/stand-in/test/accounts';
import { Platform } from 'react-native';
import { openApp } from '../phone';
import { lapse, signIn, subscribe } from '../rider';
import { goTo, withStandIn } from './helpers';

const server = withStandIn();

test('Acceptance check 6: a free rider who taps Radar gets the paywall, with fares separate', async () => {
  const { screen, tap, waitFor } = openApp(server.url);
  await tap('Radar', 'tab');
  await screen.findByText(/^Fares are separate/);
  await screen.findByText('$2.99');
  await screen.findByText(/^Nothing is charged/);
  await tap('Restore subscription');
  await screen.findByText('The store has no subscription to restore.');
  await tap('Subscribe');
  await waitFor(() => expect(screen.queryByText(/^Fares are separate/)).toBeNull());

  // The local store sells one month.
  const { entitlements } = require('@/platform/entitlements');
  const { expiresAt } = await entitlements.current();
  jest.useFakeTimers({ now: Date.parse(expiresAt) });
  const checked = require('@/features/paywall/hooks/useIsFeatureUnlocked').checkEntitlement();
  jest.useRealTimers();
  await checked;
  await screen.findByText(/^Fares are separate/);
});

test('a lapse locks buying, and leaves tickets, activation, the wallet and recovery alone', async () => {
  const account = await signIn(server);
  const [{ id }] = await sellAndRecoverTickets(server, account);
  const { screen, tap, type } = openApp(server.url, '/buy');
  await subscribe();
  await screen.findByRole('button', { name: 'Open checkout' });
  await lapse();
  await screen.findByRole('button', { name: 'Subscribe' });

  const { receiptNumber } = await sellTickets(server, account.email);
  goTo('/recover');
  await type('Receipt number', receiptNumber);
  await type('Purchase e-mail', account.email);
  await tap('Find tickets');
  await screen.findByText('1 ticket imported');

  goTo(`/ticket/${id}`);
  await tap('Add to Wallet');
  await screen.findByText(Platform.OS === 'ios' ? 'Sent to Wallet' : 'Check your wallet');
  await tap('Activate');
  await screen.findByRole('button', { name: 'Confirm activation', disabled: false });
  await tap('Confirm activation');
  await screen.findByText('Your ticket is active');
});
