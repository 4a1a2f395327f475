import { sellAndRecoverTickets } from './accounts';

export const postControl = (server, name, body) =>
  server.http.post(`/stand-in/${name}`).send(body).expect(200);

/** Gives the account tickets, in the order of their cards. The first `active` are activated. */
export async function seedTickets(server, account, { active = 0, ...order }) {
  const tickets = await sellAndRecoverTickets(server, account, order);
  tickets.sort((one, other) => (one.operatorTicketId < other.operatorTicketId ? -1 : 1));
  for (const { operatorTicketId } of tickets.slice(0, active))
    await postControl(server, 'tickets', { operatorTicketId, event: 'activate' });
  return tickets;
}

/** How often the office has started each ticket's window. */
export async function activationsOf(server, tickets) {
  const { activations } = (await server.http.get('/stand-in/ledger')).body.data;
  return tickets.map(({ operatorTicketId }) => activations[operatorTicketId]);
}
