import { launchServer } from '@rail/stand-in/test/launch';
import { activationsOf, control, holdTickets } from '@rail/stand-in/test/ticket-holder';
import { network } from '../hardware';
import { signIn } from '../rider';

/** A stand-in for one test file. */
export function withRailway() {
  const railway = {
    control: (name, body) => control(railway, name, body),
    activations: (tickets) => activationsOf(railway, tickets),
    riderWith: async (order) => holdTickets(railway, await signIn(railway), order),
  };
  beforeAll(async () => Object.assign(railway, await launchServer()));
  afterEach(() => railway.control('office', { state: 'up' }));
  afterAll(() => railway.stop());
  return railway;
}

export const activationsSent = () =>
  network().requests.filter(({ url }) => url.endsWith('/activate'));

/** The cards whose status is `standing`, as a query's options. */
export const cards = (standing) => ({ name: new RegExp(`^${standing}:`) });
