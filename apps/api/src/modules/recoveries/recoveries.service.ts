import { Injectable } from '@nestjs/common';
import type { RecoveryReply } from '@rail/shared/schemas/recoveries';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { QuotaService, type Quota } from '../quotas/quota.service';
import { OfficeClient } from '../office/office-client';
import type { OfficeRecovery } from '../office/office-contract';
import { TicketsService } from '../tickets/tickets.service';
import { Vault } from '../vault/vault';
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

@Injectable()
export class RecoveriesService {
  constructor(
    private readonly repository: RecoveriesRepository,
    private readonly tickets: TicketsService,
    private readonly office: OfficeClient,
    private readonly quotas: QuotaService,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async start(accountId: string, receiptNumber: string, email: string): Promise<RecoveryReply> {
    const claimHash = this.vault.hash(['claim', receiptNumber, email]);
    // The limit on the address stops one buyer's receipts being guessed from many accounts.
    const lookupQuotas = [lookupQuota(accountId, 10), lookupQuota(email, 50)];
    const reply = await this.withQuotas([...lookupQuotas, sentCodeQuota(claimHash)], async () => {
      const expiresAt = this.clock.now() + RECOVERY_MS;
      const row = await this.repository.add({ accountId, claimHash, expiresAt });
      const claim = { recoveryId: row.id, receiptNumber, email };
      return this.toReply(row, await this.office.request('/recoveries/start', claim));
    });
    if (reply.state === 'NeedsConfirmation') await this.quotas.refund(...lookupQuotas);
    return reply;
  }

  async read(accountId: string, id: string): Promise<RecoveryReply> {
    const row = await this.findOwned(accountId, id);
    return this.toReply(
      row,
      await this.office.request('/recoveries/status', { recoveryId: row.id }),
    );
  }

  async confirm(accountId: string, id: string, code: string): Promise<RecoveryReply> {
    const row = await this.findOwned(accountId, id);
    return this.withQuotas([wrongCodeQuota(row.claimHash)], async () =>
      this.toReply(
        row,
        await this.office.request('/recoveries/confirm', { recoveryId: row.id, code }),
      ),
    );
  }

  async resend(accountId: string, id: string): Promise<RecoveryReply> {
    const row = await this.findOwned(accountId, id);
    return this.withQuotas([sentCodeQuota(row.claimHash)], async () =>
      this.toReply(row, await this.office.request('/recoveries/resend', { recoveryId: row.id })),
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

  private async toReply(
    { id, accountId }: RecoveryRow,
    step: OfficeRecovery,
  ): Promise<RecoveryReply> {
    const { state, error } = step;
    const tickets =
      state === 'Imported' ? await this.tickets.addToAccount(accountId, step, 'Recovery') : [];
    return { id, state, error, tickets };
  }
}
