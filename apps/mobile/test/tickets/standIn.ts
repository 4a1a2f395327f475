import { launchServer } from '@rail/stand-in/test/launch';
import { activationsOf, postControl, seedTickets } from '@rail/stand-in/test/seed-tickets';
import { network } from '../hardware';
import { signIn } from '../rider';

/** A stand-in for one test file. */
export function withStandIn() {
  const standIn = {
    control: (name, body) => postControl(standIn, name, body),
    activations: (tickets) => activationsOf(standIn, tickets),
    riderWith: async (order) => seedTickets(standIn, await signIn(standIn), order),
  };
  beforeAll(async () => Object.assign(standIn, await launchServer()));
  afterEach(() => standIn.control('office', { state: 'up' }));
  afterAll(() => standIn.stop());
  return standIn;
}

export const activationsSent = () =>
  network().requests.filter(({ url }) => url.endsWith('/activate'));

/** The cards whose status is `standing`, as a query's options. */
export const cardsWithStatus = (status) => ({ name: new RegExp(`^${status}:`) });
