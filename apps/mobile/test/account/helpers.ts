import { latestCode } from '@rail/stand-in/test/accounts';
import { launchServer } from '@rail/stand-in/test/launch';
import { secureStore, storage } from '../hardware';

/** A stand-in for the calling test file, with its office up at the start of each test. */
export function withStandIn() {
  const server = {};
  beforeAll(async () => Object.assign(server, await launchServer()));
  afterEach(() => setOffice(server, 'up'));
  afterAll(() => server.stop());
  return server;
}

export const setOffice = ({ http }, state) => http.post('/stand-in/office').send({ state });

export const goTo = (path) => require('expo-router').router.push(path);

/** Every stored ticket, whoever owns it, with its barcode. */
export async function ticketsOnPhone() {
  const { ticketStore } = require('@/features/tickets/storedTickets');
  await ticketStore.open();
  return Promise.all(
    ticketStore.state.getState().tickets.map(async (ticket) => ({
      ...ticket,
      barcodePayload: (await ticketStore.decryptBarcode(ticket.operatorTicketId)).payload,
    })),
  );
}

export const signedInAccountId = () => require('@/api/account').requireAccountId();

/** Everything in the phone's key-value storage and keychain, as text. */
export const storedText = () => JSON.stringify([...storage(), ...secureStore().entries]);

/** The app goes to the background and comes back. */
export function returnToApp() {
  const { focusManager } = require('@tanstack/react-query');
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

/** Goes through the sign-in screen, whose address is already filled in. */
export async function enterSignInCode({ tap, type, screen }, server, email) {
  await tap('Send code');
  await screen.findByText('Check your mail');
  await type('Sign-in code', await latestCode(server, email));
  await tap('Sign in');
}

/** Signs out in Settings, and signs in there with another address. */
export async function changeAccount(app, server, email) {
  require('expo-router').router.dismissTo('/settings');
  await app.tap('Sign out');
  await app.tap('Sign out now');
  await app.tap(/^Sign in/);
  await app.type('E-mail address', email);
  await enterSignInCode(app, server, email);
  await app.screen.findByText('Signed in');
}

export const serverBackupOf = async ({ http }, { token }) =>
  (await http.get('/v1/backup').auth(token, { type: 'bearer' }).expect(200)).body.data;

/** Submits the checkout's form, and gives the address that the page then goes to. */
export async function submitCheckout({ http, url }, address, form) {
  const { headers } = await http
    .post(new URL(address, url).pathname)
    .type('form')
    .send(form)
    .expect(303);
  return new URL(headers.location, url).href;
}

export const storedOrders = () => JSON.parse(storage().get('pending-orders'));
