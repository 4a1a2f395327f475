import { Injectable } from '@nestjs/common';
import type { RecoveryReply } from '@rail/shared/calls/recoveries';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { Allowances, type Allowance } from '../allowances/allowances';
import { OfficeClient } from '../office/office-client';
import type { RecoveryStep } from '../office/office-contract';
import { TicketsService } from '../tickets/tickets.service';
import { Vault } from '../vault/vault';
import { RecoveriesRepository, type RecoveryRow } from './recoveries.repository';

const RECOVERY_MS = 86_400_000;

const uuid = z.uuid();

const lookUps = (subject: string, most: number): Allowance => ({
  what: 'receipt look-ups',
  subject,
  most,
  minutes: 15,
});

const codesSent = (claimHash: string): Allowance => ({
  what: 'requests for this receipt',
  subject: claimHash,
  most: 8,
  minutes: 15,
});

const codesTried = (claimHash: string): Allowance => ({
  what: 'wrong codes for this receipt',
  subject: claimHash,
  most: 20,
  minutes: 60,
});

@Injectable()
export class RecoveriesService {
  constructor(
    private readonly repository: RecoveriesRepository,
    private readonly tickets: TicketsService,
    private readonly office: OfficeClient,
    private readonly allowances: Allowances,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async start(accountId: string, receiptNumber: string, email: string): Promise<RecoveryReply> {
    const claimHash = this.vault.hash(['claim', receiptNumber, email]);
    // The limit on the address stops one buyer's receipts being guessed from many accounts.
    const guesses = [lookUps(accountId, 10), lookUps(email, 50)];
    const reply = await this.counted([...guesses, codesSent(claimHash)], async () => {
      const expiresAt = this.clock.now() + RECOVERY_MS;
      const row = await this.repository.add({ accountId, claimHash, expiresAt });
      const claim = { recoveryId: row.id, receiptNumber, email };
      return this.replyTo(row, await this.office.call('/recoveries/start', claim));
    });
    if (reply.state === 'NeedsConfirmation') await this.allowances.giveBack(...guesses);
    return reply;
  }

  async read(accountId: string, id: string): Promise<RecoveryReply> {
    const row = await this.own(accountId, id);
    return this.replyTo(row, await this.office.call('/recoveries/status', { recoveryId: row.id }));
  }

  async confirm(accountId: string, id: string, code: string): Promise<RecoveryReply> {
    const row = await this.own(accountId, id);
    return this.counted([codesTried(row.claimHash)], async () =>
      this.replyTo(
        row,
        await this.office.call('/recoveries/confirm', { recoveryId: row.id, code }),
      ),
    );
  }

  async resend(accountId: string, id: string): Promise<RecoveryReply> {
    const row = await this.own(accountId, id);
    return this.counted([codesSent(row.claimHash)], async () =>
      this.replyTo(row, await this.office.call('/recoveries/resend', { recoveryId: row.id })),
    );
  }

  /** A step that ends with the tickets imported costs the rider nothing. */
  private async counted(
    limits: Allowance[],
    step: () => Promise<RecoveryReply>,
  ): Promise<RecoveryReply> {
    const reply = await this.allowances.spendOn(limits, step);
    if (reply.state === 'Imported') await this.allowances.giveBack(...limits);
    return reply;
  }

  private async own(accountId: string, id: string): Promise<RecoveryRow> {
    const row =
      uuid.safeParse(id).success && (await this.repository.find(accountId, id, this.clock.now()));
    if (!row) throw new Refusal(404, 'recovery_not_found', 'Start this recovery again.');
    return row;
  }

  private async replyTo(
    { id, accountId }: RecoveryRow,
    step: RecoveryStep,
  ): Promise<RecoveryReply> {
    const { state, error } = step;
    const tickets =
      state === 'Imported' ? await this.tickets.take(accountId, step, 'Recovery') : [];
    return { id, state, error, tickets };
  }
}
