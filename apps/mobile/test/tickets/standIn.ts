import { launchServer } from '@rail/stand-in/test/launch';
import { activationsOf, postControl, seedTickets } from '@rail/stand-in/test/seed-tickets';
import { network } from '../hardware';
import { signIn } from '../rider';

/** A stand-in for one test file. */
export function withStandIn(env) {
  const standIn = {
    control: (name, body) => postControl(standIn, name, body),
    activations: (tickets) => activationsOf(standIn, tickets),
    riderWith: async (order) => seedTickets(standIn, await signIn(standIn), order),
  };
  beforeAll(async () => Object.assign(standIn, await launchServer(env)));
  afterEach(() => standIn.control('office', { state: 'up' }));
  afterAll(() => standIn.stop());
  return standIn;
}

export const activationsSent = () =>
  network().requests.filter(({ url }) => url.endsWith('/activate'));

/** The cards whose status is `status`, as a query's options. */
export const cardsWithStatus = (status) => ({ name: new RegExp(`^${status}:`) });

export const BARCODE = { name: /barcode of this ticket/ };

export const tapWhenEnabled = async ({ screen, fireEvent }, name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

/** Waits until no reply is on its way. */
export const waitForIdle = ({ waitFor }) =>
  waitFor(() => expect(require('@/api/queryClient').queryClient.isFetching()).toBe(0));
