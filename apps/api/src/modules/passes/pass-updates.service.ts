import { Injectable } from '@nestjs/common';
import type { TicketReply } from '@rail/shared/schemas/tickets';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { QuotaService } from '../quotas/quota.service';
import { TicketsService } from '../tickets/tickets.service';
import { Vault } from '../vault/vault';
import { PassTokens } from './pass-tokens';
import { PassesRepository } from './passes.repository';
import { PassesService } from './passes.service';

/** One account's pass for one ticket. */
interface PassRef {
  accountId: string;
  ticketId: string;
}

interface UpdatedPasses {
  serialNumbers: string[];
  /** Wallet sends it back as `passesUpdatedSince`, and never reads it. */
  lastUpdated: string;
}

/** Answers Wallet when it asks whether its passes have changed. Nothing is pushed to it. */
@Injectable()
export class PassUpdatesService {
  constructor(
    private readonly passes: PassesService,
    private readonly repository: PassesRepository,
    private readonly tokens: PassTokens,
    private readonly tickets: TicketsService,
    private readonly quotas: QuotaService,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  /** A token stops working when its account is deleted. */
  async authorize(passType: string, ticketId: string, authorization = ''): Promise<PassRef> {
    const unauthorized = new HttpError(401, 'unauthorized', 'This is not the token of this pass.');
    const [, token = ''] = /^ApplePass (.+)$/.exec(authorization) ?? [];
    const accountId = this.isOwnType(passType) && this.tokens.verify(token, ticketId);
    if (!accountId) throw unauthorized;
    await this.tickets.getStored(accountId, ticketId).catch((error: unknown) => {
      throw error instanceof HttpError && error.status === 404 ? unauthorized : error;
    });
    await this.countRequest(accountId);
    return { accountId, ticketId };
  }

  /** False when the device had registered this pass already. */
  async register(pass: PassRef, deviceId: string): Promise<boolean> {
    await this.quotas.consume({
      label: 'pass registrations',
      subject: pass.accountId,
      max: 200,
      minutes: 24 * 60,
    });
    return this.repository.register({ ...pass, deviceHash: this.deviceHash(deviceId) });
  }

  unregister(pass: PassRef, deviceId: string): Promise<void> {
    return this.repository.unregister({ ...pass, deviceHash: this.deviceHash(deviceId) });
  }

  /** All the device's passes if any has changed since `tag`. Those unchanged then answer 304. */
  async findUpdated(
    deviceId: string,
    passType: string,
    tag?: string,
  ): Promise<UpdatedPasses | undefined> {
    if (!this.isOwnType(passType)) return undefined;
    const registrations = await this.repository.findByDevice(this.deviceHash(deviceId));
    const serialNumbers = new Set(registrations.map(({ ticketId }) => ticketId));
    const hashes = [];
    for (const accountId of new Set(registrations.map((each) => each.accountId))) {
      await this.countRequest(accountId);
      const { tickets } = await this.tickets.list(accountId, true);
      hashes.push(
        ...tickets
          .filter(({ id }) => serialNumbers.has(id))
          .map((ticket) => this.contentHash(ticket)),
      );
    }
    const lastUpdated = this.vault.hash(['pass-list', ...hashes.sort()]);
    return hashes.length === 0 || lastUpdated === tag
      ? undefined
      : { serialNumbers: [...serialNumbers], lastUpdated };
  }

  /** The ticket as the office has it now, and when its pass last changed. */
  async readLatest(pass: PassRef): Promise<{ ticket: TicketReply; modifiedAt: Date }> {
    const ticket = await this.tickets.read(pass.accountId, pass.ticketId);
    const version = {
      ...pass,
      contentHash: this.contentHash(ticket),
      modifiedAt: this.clock.now(),
    };
    return { ticket, modifiedAt: new Date(await this.repository.recordVersion(version)) };
  }

  private isOwnType(passType: string): boolean {
    return passType === this.passes.requireIdentity().passTypeIdentifier;
  }

  private async countRequest(accountId: string): Promise<void> {
    await this.quotas.consume({ label: 'pass updates', subject: accountId, max: 120, minutes: 1 });
  }

  private contentHash({ activationPending, noActivationSent, ...shown }: TicketReply): string {
    return this.vault.hash(['pass-content', JSON.stringify(shown)]);
  }

  private deviceHash(deviceId: string): string {
    return this.vault.hash(['pass-device', deviceId]);
  }
}
