import { TicketsService } from '@rail/api/modules/tickets/tickets.service';
import { saleRequest } from '../../../apps/stand-in/src/office/sale';
import { faultyNetwork } from './network-faults';
import { SimulatedPhone } from './simulated-phone';

/**
 * Maria has two round trips that expire on different days, and two phones. Mark has a one-way ticket,
 * and shares Maria's first phone. Beside them is the test's own record of what may and must be true.
 */
export async function startScenario(harness, riders, countEvent) {
  const office = harness.office.sample;
  harness.clock.advance(3_600_000);
  await harness.database.sql.execute('WITH gone AS (DELETE FROM tickets) DELETE FROM backups');

  const soldIds = [];
  const network = faultyNetwork(harness, soldIds, countEvent);
  const accounts = riders.map((rider) => ({
    ...rider,
    receipts: [],
    /** Tickets that it bought, or whose mailed code it entered. */
    provedIds: new Set(),
    /** Tickets that it paid for, and so must end up with. */
    paidIds: new Set(),
    orderIds: new Set(),
    /** Recovery codes that the rider wrote down, newest first. */
    codes: [],
    backedUpIds: [],
  }));
  const phones = [0, 1].map(() =>
    Object.assign(new SimulatedPhone(network), {
      /** Tickets whose activation the rider confirmed here, and has not since been told is off. */
      confirmedIds: new Set(),
      savedIds: new Set(),
    }),
  );

  function recordPurchase(account, receipt) {
    account.receipts.push(receipt);
    for (const id of receipt.operatorTicketIds) {
      soldIds.push(id);
      account.provedIds.add(id);
      account.paidIds.add(id);
    }
  }

  const [maria, mark] = accounts;
  for (const [account, sale] of [
    [maria, { product: 'round-trip', expiresInMinutes: 20_000 }],
    [maria, { product: 'round-trip', expiresInMinutes: 10_000 }],
    [mark, {}],
  ]) {
    const receipt = office.tickets.sell(saleRequest.parse({ ...sale, email: account.email }));
    recordPurchase(account, receipt);
  }
  const addPurchases = ({ rowId, paidIds }) =>
    harness.app
      .get(TicketsService)
      .addToAccount(rowId, office.tickets.read([...paidIds]), 'Purchase');
  const [mariasTickets] = await Promise.all(accounts.map(addPurchases));
  for (const phone of phones) {
    await phone.launch();
    await phone.signIn(maria);
    await phone.app.ticketStore.receive(mariasTickets, maria.accountId);
  }

  return {
    harness,
    office,
    network,
    accounts,
    phones,
    soldIds,
    recordPurchase,
    countEvent,
    /** For each ticket that has started, what may have started it: phones, or `'operator'`. */
    startedBy: new Map(),
    atOffice: (operatorTicketId) => office.tickets.read([operatorTicketId]).tickets[0],
  };
}
