import { ridesToActivate, stackTickets } from '@/features/tickets/model/ticketStacks';
import { toTicketView } from '@/features/tickets/model/ticketView';

const pickFrom = (list, picks) =>
  [...new Set(picks.map((pick) => list[pick % list.length]))].filter(Boolean);

function confirm(phone, tickets) {
  tickets.forEach(({ operatorTicketId }) => phone.confirmedIds.add(operatorTicketId));
  return phone.app.ticketActivator.activate(tickets.map(({ id }) => id));
}

/** It may pick another account's tickets, as a link to the Confirm screen can. */
const activate = ({ phone, picks }) => confirm(phone, pickFrom(phone.tickets, picks));

function ridesOfFirstStack({ phone, harness }, riders) {
  const now = harness.clock.now();
  const views = phone.tickets.map((ticket) =>
    toTicketView(
      ticket,
      { atLeast: now, likely: now },
      { otherAccount: phone.app.belongsToOtherAccount(ticket, phone.accountId) },
    ),
  );
  const stack = stackTickets(views).find(({ total }) => total !== null);
  if (!stack) return [];
  const rides = ridesToActivate(stack, riders, []);
  // A ride that the office refused goes last, whenever it expires.
  for (const unspent of stack.views.filter(
    (view) => !rides.includes(view) && view.ticket.setback?.kind !== 'refused',
  ))
    expect(unspent.endsMs).toBeGreaterThanOrEqual(rides.at(-1).endsMs);
  return rides.map(({ ticket }) => ticket);
}

/** Confirms three rides, and does something else as soon as the first has been sent. */
async function goBackInMidBatch(context, meanwhile) {
  const { batches } = context.phone.app.ticketActivator;
  const rides = ridesOfFirstStack(context, 3);
  const activation = confirm(context.phone, rides);
  let interruption;
  const unsubscribe = batches.state.subscribe((state) => {
    const { id, steps } = state.batches.at(-1);
    if (!steps[0]?.sent) return;
    unsubscribe();
    context.countEvent('interrupted batches');
    interruption = meanwhile(rides.filter((ride) => batches.waitingIds(id).includes(ride.id)));
  });
  await activation.finally(unsubscribe);
  await interruption;
}

/** Only the first phone is shared. */
async function switchAccount({ phone, phones, accounts, account }) {
  await phone.signIn(
    phone === phones[0] ? accounts.find((other) => other !== account) : accounts[0],
  );
  await phone.app.syncTickets();
}

async function backUp({ phone: { app }, account }) {
  const { accountId, codes } = account;
  const step = await app.beginBackup(accountId);
  if (step.kind === 'newCode') {
    codes.unshift(step.code);
    await app.createBackup(accountId, step.code);
  }
  if (step.kind === 'askCode') await app.restoreBackup(accountId, codes[0]);
  expect(codes).toContain(await app.findRecoveryCode(accountId));
  await app.updateBackup(accountId);
}

/** The payment goes through after the rider has left the page, and perhaps cancelled the order. */
async function buy({
  phone: { app },
  account,
  accounts,
  office,
  recordPurchase,
  countEvent,
  picks,
}) {
  const { orderId, allowlist } = await app.openCheckout({});
  account.orderIds.add(orderId);
  expect(accounts.filter(({ orderIds }) => orderIds.has(orderId))).toHaveLength(1);

  const officeOrderId = allowlist.start.pathname.split('/').at(-1);
  const order = picks[0] > 0 && office.orders.payable(officeOrderId);
  if (order) {
    office.orders.pay(officeOrderId, { product: picks[0] === 1 ? 'ten-trip' : 'one-way' });
    recordPurchase(account, order.receipt);
    countEvent('paid orders');
  }
  if (picks.length === 1) await app.cancelOrder(orderId);
  if (picks.length === 2) await app.finalizeOrder(orderId);
}

/** Recovers the other account's receipt. Half the time, its buyer passes the mailed code on. */
async function recoverForwardedReceipt({
  phone: { app },
  account,
  accounts,
  office,
  countEvent,
  picks,
}) {
  const buyer = accounts.find((other) => other !== account);
  const [{ receiptNumber, operatorTicketIds }] = pickFrom(buyer.receipts, picks);
  const { id } = await app.recoveryApi.start({ receiptNumber, email: buyer.email });
  const { code } = office.inbox.read(buyer.email).find((mail) => mail.code);
  const knowsCode = picks[0] % 2 === 0;
  if (knowsCode) operatorTicketIds.forEach((ticketId) => account.provedIds.add(ticketId));
  const guess = code === '000000' ? '000001' : '000000';
  const step = await app.recoveryApi.confirm({ id, receiptNumber }, knowsCode ? code : guess);
  if (step.kind === 'imported') countEvent('shared receipts');
}

async function removeOtherAccountsTickets({ phone }) {
  const ids = phone.tickets
    .filter((ticket) => phone.app.belongsToOtherAccount(ticket, phone.accountId))
    .map(({ operatorTicketId }) => operatorTicketId);
  ids.forEach((id) => phone.savedIds.delete(id));
  await phone.app.ticketStore.remove(ids);
}

async function activateAtOperator({ office, soldIds, startedBy, picks }) {
  const [id] = pickFrom(soldIds, picks);
  office.tickets.activate(id);
  startedBy.set(id, ['operator']);
}

/** What riders and the operator do, each with how often it is chosen. */
export const ACTIONS = {
  activate: [5, activate],
  activateRides: [
    4,
    async (context) => confirm(context.phone, ridesOfFirstStack(context, context.picks.length)),
  ],
  doubleTap: [2, (context) => Promise.all([activate(context), activate(context)])],
  stopInMidBatch: [
    3,
    (context) =>
      goBackInMidBatch(context, (waiting) => {
        context.phone.app.ticketActivator.stop(waiting.map(({ id }) => id));
        waiting.forEach((ride) => context.phone.confirmedIds.delete(ride.operatorTicketId));
      }),
  ],
  switchInMidBatch: [1, (context) => goBackInMidBatch(context, () => switchAccount(context))],
  resolvePending: [2, ({ phone }) => phone.app.ticketActivator.resolvePending(phone.accountId)],
  sync: [2, ({ phone }) => phone.app.syncTickets()],
  lateArrival: [2, ({ network }) => network.deliverLate()],
  activateAtOperator: [1, activateAtOperator],
  refund: [
    1,
    async ({ office, soldIds, picks }) =>
      office.tickets.update(pickFrom(soldIds, picks)[0], { status: 'Refunded' }),
  ],
  switchAccount: [6, switchAccount],
  signOut: [2, ({ phone }) => phone.app.endSession({ lapsed: false })],
  backUp: [7, backUp],
  deleteBackup: [
    1,
    ({ phone, account }) => {
      account.deletingBackup = true;
      return phone.app.deleteBackup(account.accountId);
    },
  ],
  buy: [4, buy],
  finalizeOrders: [2, ({ phone, account }) => phone.app.finalizeOrders(account.accountId)],
  recoverForwardedReceipt: [3, recoverForwardedReceipt],
  removeOtherAccountsTickets: [1, removeOtherAccountsTickets],
};
