import { ticketIdOf } from '@rail/api/domain/tickets/ticket-rules';

const missingFrom = (allowed, ids) => [...ids].filter((id) => !new Set(allowed).has(id));

/** No ticket starts twice, or with no confirmation that still holds. */
function expectOnlyConfirmedStarts({ office, soldIds, phones, startedBy }) {
  for (const id of soldIds.filter((sold) => office.tickets.activations.get(sold) > 0)) {
    if (!startedBy.has(id))
      startedBy.set(
        id,
        phones.filter(({ confirmedIds }) => confirmedIds.has(id)),
      );
    expect(office.tickets.activations.get(id)).toBe(1);
    expect(startedBy.get(id).length).toBeGreaterThan(0);
  }
}

/** The phone has lost no ticket, and claims no status or owner that is untrue. */
function expectPhoneIsTruthful({ accounts, atOffice, startedBy }, phone) {
  expect(
    missingFrom(
      phone.tickets.map((ticket) => ticket.operatorTicketId),
      phone.savedIds,
    ),
  ).toEqual([]);
  for (const { accountId, provedIds } of accounts) {
    const owned = phone.tickets.filter(({ ownedBy }) => ownedBy[accountId]);
    expect(owned.filter((ticket) => !provedIds.has(ticket.operatorTicketId))).toEqual([]);
  }
  for (const { operatorTicketId: id, ...ticket } of phone.tickets) {
    if (!ticket.unsaved) phone.savedIds.add(id);
    if (ticket.status === 'Active') expect(ticket.activeUntil).toBe(atOffice(id).activeUntil);
    if (ticket.status === 'Ready' && ticket.intentDeadline === null) {
      // A phone may not know yet what was done elsewhere, but it must know what it did itself.
      if (startedBy.has(id)) expect(startedBy.get(id).some((cause) => cause !== phone)).toBe(true);
      // The rider has been told that it is unused, so only a new confirmation may start it.
      phone.confirmedIds.delete(id);
    }
  }
}

/** The server and the backup hold only what the account proved, and the backup drops nothing. */
async function expectAccountHoldsOnlyItsOwn({ harness, network, phones, countEvent }, account) {
  const { rows } = await harness.database.sql.execute(`select
    (select json_agg(id) from tickets where account_id = '${account.rowId}') as ids,
    (select ciphertext from backups where account_id = '${account.rowId}')`);
  const [{ ids, ciphertext }] = rows;
  expect(missingFrom([...account.provedIds].map(ticketIdOf), ids ?? [])).toEqual([]);

  const tickets = ciphertext
    ? await Promise.any(account.codes.map((code) => phones[0].app.decryptBackup(ciphertext, code)))
    : [];
  const backedUpIds = tickets.map((ticket) => ticket.operatorTicketId);
  expect(missingFrom(account.provedIds, backedUpIds)).toEqual([]);
  if (!account.deletingBackup) expect(missingFrom(backedUpIds, account.backedUpIds)).toEqual([]);
  if (backedUpIds.length > account.backedUpIds.length) countEvent('backups grown');
  account.backedUpIds = backedUpIds;
  account.deletingBackup &&= network.late.length > 0;
}

/** What must hold after every action. */
export async function expectInvariants(scenario) {
  expectOnlyConfirmedStarts(scenario);
  for (const phone of scenario.phones) expectPhoneIsTruthful(scenario, phone);
  if (!scenario.network.sawWrite) return;
  scenario.network.sawWrite = false;
  for (const account of scenario.accounts) await expectAccountHoldsOnlyItsOwn(scenario, account);
}

/** Once the faults are over, a phone has everything that its account paid for, as the office has it. */
export async function expectNothingLost({ atOffice, countEvent }, phone, account) {
  const owned = phone.tickets.filter(({ ownedBy }) => ownedBy[account.accountId]);
  expect(
    missingFrom(
      owned.map((ticket) => ticket.operatorTicketId),
      account.paidIds,
    ),
  ).toEqual([]);
  for (const ticket of owned) {
    const { status, activeUntil, barcodePayload: payload } = atOffice(ticket.operatorTicketId);
    expect(ticket).toMatchObject({ status, activeUntil, intentDeadline: null, unsaved: false });
    expect(await phone.app.ticketStore.decryptBarcode(ticket.operatorTicketId)).toEqual({
      kind: 'open',
      payload,
    });
    countEvent(`ended ${status}`);
  }
}
