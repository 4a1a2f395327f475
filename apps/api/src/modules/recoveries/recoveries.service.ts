import { Injectable } from '@nestjs/common';
import type { RecoveryReply } from '@rail/shared/schemas/recoveries';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import type { Rider } from '../accounts/accounts.service';
import { TRIES_PER_CODE } from '../mail/mailed-code';
import { QuotaService, type Quota } from '../quotas/quota.service';
import { OfficeClient } from '../office/office-client';
import type { OfficeRecovery } from '../office/office-contract';
import { TicketsService } from '../tickets/tickets.service';
import { Vault } from '../vault/vault';
import { ConfirmationCodes } from './confirmation-codes';
import { RecoveriesRepository, type RecoveryRow } from './recoveries.repository';

const RECOVERY_MS = 86_400_000;

const uuid = z.uuid();

const lookupQuota = (subject: string, max: number): Quota => ({
  label: 'receipt look-ups',
  subject,
  max,
  minutes: 15,
});

const sentCodeQuota = (claimHash: string): Quota => ({
  label: 'requests for this receipt',
  subject: claimHash,
  max: 8,
  minutes: 15,
});

const wrongCodeQuota = (claimHash: string): Quota => ({
  label: 'wrong codes for this receipt',
  subject: claimHash,
  max: 20,
  minutes: 60,
});

/** The reply while the backend's own code stands between the account and the tickets. */
function awaitingCode(
  { id, codeTries }: RecoveryRow,
  error: RecoveryReply['error'] = null,
): RecoveryReply {
  return error === 'too_many_tries' || codeTries >= TRIES_PER_CODE
    ? { id, state: 'Failed', error: 'too_many_tries', tickets: [] }
    : { id, state: 'NeedsConfirmation', error, tickets: [] };
}

/**
 * A receipt can be forwarded, so knowing it proves nothing. An account with another address than
 * the buyer's needs a code mailed to the buyer: the office's, or else the backend's own.
 */
@Injectable()
export class RecoveriesService {
  constructor(
    private readonly repository: RecoveriesRepository,
    private readonly codes: ConfirmationCodes,
    private readonly tickets: TicketsService,
    private readonly office: OfficeClient,
    private readonly quotas: QuotaService,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async start(rider: Rider, receiptNumber: string, email: string): Promise<RecoveryReply> {
    const { accountId } = rider;
    const isBuyer = email === rider.email;
    // The buyer's limits are counted apart, so that nobody else can use them up.
    const claimHash = this.vault.hash([isBuyer ? 'buyer claim' : 'claim', receiptNumber, email]);
    // The limit on the address stops one buyer's receipts being guessed from many accounts.
    const lookupQuotas = [lookupQuota(accountId, 10), ...(isBuyer ? [] : [lookupQuota(email, 50)])];
    const reply = await this.withQuotas([...lookupQuotas, sentCodeQuota(claimHash)], async () => {
      const expiresAt = this.clock.now() + RECOVERY_MS;
      const unprovenEmail = isBuyer ? null : this.codes.sealAddress(claimHash, email);
      const row = await this.repository.add({ accountId, claimHash, unprovenEmail, expiresAt });
      const claim = { recoveryId: row.id, receiptNumber, email };
      return this.toReply(row, await this.office.request('/recoveries/start', claim));
    });
    if (reply.state === 'NeedsConfirmation') await this.quotas.refund(...lookupQuotas);
    return reply;
  }

  async read(accountId: string, id: string): Promise<RecoveryReply> {
    return this.readAtOffice(await this.findOwned(accountId, id));
  }

  async confirm(accountId: string, id: string, code: string): Promise<RecoveryReply> {
    const row = await this.findOwned(accountId, id);
    return this.withQuotas([wrongCodeQuota(row.claimHash)], async () => {
      if (!row.codeHash)
        return this.toReply(
          row,
          await this.office.request('/recoveries/confirm', { recoveryId: row.id, code }),
        );
      const error = row.unprovenEmail && (await this.codes.check(row.id, code));
      return error ? awaitingCode(row, error) : this.readAtOffice({ ...row, unprovenEmail: null });
    });
  }

  async resend(accountId: string, id: string): Promise<RecoveryReply> {
    const row = await this.findOwned(accountId, id);
    return this.withQuotas([sentCodeQuota(row.claimHash)], async () => {
      if (!row.codeHash)
        return this.toReply(
          row,
          await this.office.request('/recoveries/resend', { recoveryId: row.id }),
        );
      if (!row.unprovenEmail) return this.readAtOffice(row);
      if (row.codeTries < TRIES_PER_CODE) await this.codes.sendAnother(row);
      return awaitingCode(row);
    });
  }

  private async readAtOffice(row: RecoveryRow): Promise<RecoveryReply> {
    return this.toReply(
      row,
      await this.office.request('/recoveries/status', { recoveryId: row.id }),
    );
  }

  /** A step that ends with the tickets imported costs the rider nothing. */
  private async withQuotas(
    limits: Quota[],
    step: () => Promise<RecoveryReply>,
  ): Promise<RecoveryReply> {
    const reply = await this.quotas.consumeOnSuccess(limits, step);
    if (reply.state === 'Imported') await this.quotas.refund(...limits);
    return reply;
  }

  private async findOwned(accountId: string, id: string): Promise<RecoveryRow> {
    const row =
      uuid.safeParse(id).success && (await this.repository.find(accountId, id, this.clock.now()));
    if (!row) throw new HttpError(404, 'recovery_not_found', 'Start this recovery again.');
    return row;
  }

  /** The only way from an office's answer to the account's tickets. */
  private async toReply(row: RecoveryRow, step: OfficeRecovery): Promise<RecoveryReply> {
    const { id, accountId, unprovenEmail } = row;
    const { state, error } = step;
    if (state !== 'Imported') {
      // The office imports only after its own code, which then proves the address.
      if (state === 'NeedsConfirmation' && unprovenEmail)
        await this.repository.update(id, { unprovenEmail: null, codeHash: null });
      return { id, state, error, tickets: [] };
    }
    if (unprovenEmail) {
      await this.codes.sendFirst(row);
      return awaitingCode(row);
    }
    return {
      id,
      state,
      error,
      tickets: await this.tickets.addToAccount(accountId, step, 'Recovery'),
    };
  }
}
