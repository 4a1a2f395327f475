import { launchServer } from '@rail/stand-in/test/launch';
import { giveTickets } from '@rail/stand-in/test/customer';
import { network } from '../hardware';
import { signIn } from '../rider';

/** A stand-in for one test file. */
export function withRailway() {
  const railway = {
    control: (name, body) => railway.http.post(`/stand-in/${name}`).send(body).expect(200),
    async activations(tickets) {
      const { activations } = (await railway.http.get('/stand-in/ledger')).body.data;
      return tickets.map(({ operatorTicketId }) => activations[operatorTicketId]);
    },
    /** Signs in with tickets, in the order of their cards. The first `active` are activated. */
    async riderWith({ active = 0, ...order }) {
      const tickets = await giveTickets(railway, await signIn(railway), order);
      tickets.sort((one, other) => (one.operatorTicketId < other.operatorTicketId ? -1 : 1));
      for (const { operatorTicketId } of tickets.slice(0, active))
        await railway.control('tickets', { operatorTicketId, event: 'activate' });
      return tickets;
    },
  };
  beforeAll(async () => Object.assign(railway, await launchServer()));
  afterAll(() => railway.stop());
  return railway;
}

export const activationsSent = () =>
  network().requests.filter(({ url }) => url.endsWith('/activate'));

/** The cards whose status is `standing`, as a query's options. */
export const cards = (standing) => ({ name: new RegExp(`^${standing}:`) });
