import { ACTIVATION_DEADLINE_MS, ticketReply } from '@rail/shared/schemas/tickets';
import { FakeClock } from '@rail/api/test/harness';
import { TicketsRepository } from '@rail/api/modules/tickets/tickets.repository';
import { errorCodeOf, startTicketHarness } from '../ticket-harness';

let harness, rider, ticket;
beforeAll(async () => {
  harness = await startTicketHarness();
});
beforeEach(async () => {
  harness.office.sample.state = 'up';
  rider = await harness.signIn();
  [ticket] = await rider.buy();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => harness.close());

const activate = (body, who = rider) => who.post(`tickets/${ticket.id}/activate`, body);
const read = async () => (await rider.get(`tickets/${ticket.id}`).expect(200)).body.data;
const activationCount = async () => (await harness.ledger()).activations[ticket.operatorTicketId];
const fault = (fault) =>
  harness.control('faults', { operatorTicketId: ticket.operatorTicketId, fault });
const event = (event) =>
  harness.control('tickets', { operatorTicketId: ticket.operatorTicketId, event });
const inMs = (ms) => new Date(harness.clock.now() + ms).toISOString();

/** Leaves an intent open: the office takes the call and never answers. */
async function hang(body) {
  const shortTimeoutBackend = await harness.startAnotherBackend({
    TICKET_OFFICE_TIMEOUT_MS: '100',
  });
  harness.office.sample.state = 'hanging';
  expect(await errorCodeOf(activate(body, rider.via(shortTimeoutBackend)), 503)).toBe(
    'activation_unknown',
  );
  harness.office.sample.state = 'up';
  await shortTimeoutBackend.stop();
}

test('activation starts the window once, and a repeat gives the first end time', async () => {
  const first = ticketReply.parse((await activate().expect(200)).body.data);
  expect(first).toMatchObject({ status: 'Active', activationPending: false });
  expect(first.activeUntil).toMatch(/:\d\d-05:00$/);
  expect(Date.parse(first.activeUntil) - Date.parse(first.activatedAt)).toBe(165 * 60_000);
  harness.clock.advance(60_000);
  expect((await activate({}).expect(200)).body.data).toEqual(first);
  expect((await activate({ deadline: inMs(-1000) }).expect(200)).body.data).toEqual(first);
  expect(await activationCount()).toBe(1);
});

test('one activation raced through two backends starts one window', async () => {
  const other = rider.via(await harness.startAnotherBackend());
  const replies = await Promise.all([rider, other, rider, other].map((who) => activate({}, who)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(new Set(replies.map(({ body }) => body.data.activeUntil)).size).toBe(1);
  expect(await activationCount()).toBe(1);
});

test('Acceptance check 7: a refused ticket stays Ready while the others become Active', async () => {
  const tickets = await rider.buy({ tickets: 3 });
  ticket = tickets[1];
  await fault('refuse');
  const replies = [];
  for (const { id } of tickets) replies.push(await rider.post(`tickets/${id}/activate`));
  expect(replies.map(({ status }) => status)).toEqual([200, 409, 200]);
  expect(replies[1].body.error).toEqual({
    code: 'activation_refused',
    message: 'The ticket office refused to activate this ticket.',
  });
  expect(await read()).toMatchObject({ status: 'Ready', activationPending: false });
  await activate().expect(200);
});

test('a lost reply is not known, and a status read settles it even after a restart', async () => {
  await fault('lose-reply');
  expect(await errorCodeOf(activate(), 503)).toBe('activation_unknown');
  await harness.restart();
  expect(await read()).toMatchObject({ status: 'Active', activationPending: false });
  expect(await activationCount()).toBe(1);
});

test('the hang fault answers nothing and activates nothing', async () => {
  await fault('hang');
  const shortTimeoutBackend = await harness.startAnotherBackend({
    TICKET_OFFICE_TIMEOUT_MS: '300',
  });
  await activate({}, rider.via(shortTimeoutBackend)).expect(503);
  expect(await activationCount()).toBe(0);
});

test('an unanswered activation is pending until its deadline, which is capped', async () => {
  await hang({ deadline: inMs(86_400_000) });
  harness.clock.advance(ACTIVATION_DEADLINE_MS - 1);
  expect(await read()).toMatchObject({ status: 'Ready', activationPending: true });
  expect((await rider.get('tickets')).body.data.tickets[0].activationPending).toBe(true);
  harness.clock.advance(1);
  expect(await read()).toMatchObject({ status: 'Ready', activationPending: false });
  expect(await activationCount()).toBe(0);
});

test('an intent is settled by the office’s clock, however far ahead the backend’s is', async () => {
  await hang();
  const ahead = await harness.startAnotherBackend({}, { clock: new FakeClock(inMs(60_000)) });
  const reply = await rider.via(ahead).get(`tickets/${ticket.id}`).expect(200);
  expect(reply.body.data.activationPending).toBe(true);
});

test('a refusal is not definite while an earlier attempt could still land', async () => {
  await hang();
  await fault('refuse');
  expect(await errorCodeOf(activate(), 503)).toBe('activation_unknown');
});

test('a request past its deadline activates nothing, whichever side’s clock says so', async () => {
  expect(await errorCodeOf(activate({ deadline: inMs(0) }), 409)).toBe('deadline_passed');
  const behind = await harness.startAnotherBackend({}, { clock: new FakeClock(inMs(-60_000)) });
  expect(await errorCodeOf(activate({}, rider.via(behind)), 409)).toBe('activation_refused');
  expect(await read()).toMatchObject({ status: 'Ready', activationPending: false });
  expect(await activationCount()).toBe(0);
});

test('the office is not called when the intent cannot be stored, or is stored too late', async () => {
  const repository = harness.app.get(TicketsRepository);
  const store = repository.createIntent.bind(repository);
  jest
    .spyOn(repository, 'createIntent')
    .mockRejectedValueOnce(new Error('disk full'))
    .mockImplementationOnce((...intent) => {
      harness.clock.advance(ACTIVATION_DEADLINE_MS);
      return store(...intent);
    });
  await activate().expect(500);
  expect(await errorCodeOf(activate(), 409)).toBe('deadline_passed');
  expect(await activationCount()).toBe(0);
});

test('the rider gets an Active ticket even when its result cannot be stored', async () => {
  jest
    .spyOn(harness.app.get(TicketsRepository), 'save')
    .mockRejectedValueOnce(new Error('disk full'));
  expect((await activate().expect(200)).body.data.status).toBe('Active');
  expect((await read()).status).toBe('Active');
});

test('Field case 25: with the office down a stored Ready is never given as the answer', async () => {
  await event('activate');
  await harness.control('office', { state: 'down' });
  expect(await errorCodeOf(rider.get(`tickets/${ticket.id}`), 503)).toBe('office_unavailable');
  expect(await errorCodeOf(rider.get('tickets'), 503)).toBe('office_unavailable');
  expect(await errorCodeOf(activate(), 503)).toBe('activation_unknown');
});

test('with the office down a Ready ticket does not keep an Active one from a new phone', async () => {
  await rider.buy();
  const active = (await activate().expect(200)).body.data;
  await harness.control('office', { state: 'down' });
  expect((await rider.get('tickets?partial=true').expect(200)).body.data).toMatchObject({
    tickets: [active],
    withheld: { code: 'office_unavailable' },
  });
});

test('with the office down an Active ticket is still served, and still runs out', async () => {
  const active = (await activate().expect(200)).body.data;
  await harness.control('office', { state: 'down' });
  expect(await read()).toEqual(active);
  expect((await activate().expect(200)).body.data).toEqual(active);
  harness.clock.set(active.activeUntil);
  expect((await read()).status).toBe('Expired');
});

test.each([
  ['refund', 'Refunded', 'ticket_refunded'],
  ['use', 'Used', 'ticket_used'],
])('the office’s word wins after a %s', async (happening, status, code) => {
  await event(happening);
  expect(await errorCodeOf(activate(), 409)).toBe(code);
  expect((await read()).status).toBe(status);
  expect(await activationCount()).toBe(0);
});

test('a ticket activated on another phone keeps that window', async () => {
  await event('activate');
  const then = harness.clock.now();
  harness.clock.advance(600_000);
  const { activatedAt } = (await activate().expect(200)).body.data;
  expect(then - Date.parse(activatedAt)).toBeLessThan(1000);
  expect(Date.parse(activatedAt)).toBeLessThanOrEqual(then);
  expect(await activationCount()).toBe(1);
});

test('an expired ticket is refused', async () => {
  [ticket] = await rider.buy({ expiresInMinutes: 1 });
  harness.clock.advance(60_000);
  expect(await errorCodeOf(activate(), 409)).toBe('ticket_expired');
});

test('a slow, older status reply does not undo a newer one in the stored copy', async () => {
  const { tickets: registry } = harness.office.sample;
  const old = registry.read([ticket.operatorTicketId]);
  const repository = harness.app.get(TicketsRepository);
  await activate().expect(200);
  const save = jest.spyOn(repository, 'save');
  jest.spyOn(registry, 'read').mockReturnValueOnce(old);
  await read();
  expect(save).toHaveBeenCalledWith([expect.objectContaining({ revision: 1 })]);
  harness.office.sample.state = 'down';
  expect((await read()).status).toBe('Active');
});

test('rubbish from the office is not known, and a ticket that it has lost is not final', async () => {
  const { tickets: registry } = harness.office.sample;
  const nothing = registry.read([]);
  jest
    .spyOn(registry, 'read')
    .mockReturnValueOnce(nothing)
    .mockReturnValueOnce({ tickets: 'none' });
  expect(await read()).toMatchObject({ status: 'Ready', activationPending: true });
  expect(await errorCodeOf(activate(), 503)).toBe('activation_unknown');
});

test('a ticket that the office leaves out says whether an activation was sent, also past its deadline', async () => {
  const { tickets: registry } = harness.office.sample;
  registry.update(ticket.operatorTicketId, { riders: 'one' });
  expect(await read()).toMatchObject({ status: 'Ready', noActivationSent: true });
  expect(await errorCodeOf(activate(), 503)).toBe('activation_unknown');
  harness.clock.advance(2 * ACTIVATION_DEADLINE_MS);
  const unanswered = await read();
  expect(unanswered.activationPending).toBe(true);
  expect(unanswered).not.toHaveProperty('noActivationSent');
});
