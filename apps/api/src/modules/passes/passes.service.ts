import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import type { TicketReply } from '@rail/shared/schemas/tickets';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { QuotaService } from '../quotas/quota.service';
import { TicketsService } from '../tickets/tickets.service';
import { Vault } from '../vault/vault';
import { WEB_SERVICE_PATH } from './pass-http';
import { readPassIdentity, type PassIdentity } from './pass-identity';
import { PassSigner } from './pass-signer';
import { PassTokens } from './pass-tokens';

const LINK_TTL_MS = 5 * 60_000;

type PassLink = [accountId: string, ticketId: string, expiresAt: number];

@Injectable()
export class PassesService implements OnModuleInit {
  private identity?: PassIdentity;

  constructor(
    private readonly tickets: TicketsService,
    private readonly signer: PassSigner,
    private readonly tokens: PassTokens,
    private readonly quotas: QuotaService,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly log: Log,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** A bad certificate turns Wallet off and no more: boards and activation must still start. */
  onModuleInit(): void {
    const { PASS_CERTIFICATE, PASS_KEY, PASS_INTERMEDIATE } = this.settings;
    if (!PASS_CERTIFICATE && !PASS_KEY && !PASS_INTERMEDIATE) return;
    try {
      this.identity = readPassIdentity(this.settings, this.clock.now());
    } catch (error) {
      this.log.write('error', 'wallet_unavailable', { reason: (error as Error).message });
    }
  }

  get available(): boolean {
    return this.identity !== undefined && this.clock.now() < this.identity.validUntil;
  }

  async createPass(
    accountId: string,
    ticketId: string,
    requestOrigin: string,
  ): Promise<Uint8Array> {
    this.requireIdentity();
    return this.sign(accountId, await this.tickets.read(accountId, ticketId), requestOrigin);
  }

  async sign(accountId: string, ticket: TicketReply, requestOrigin: string): Promise<Uint8Array> {
    const identity = this.requireIdentity();
    await this.quotas.consume({ label: 'passes', subject: accountId, max: 30, minutes: 1 });
    const content = {
      ticket,
      appUrl: `${this.settings.APP_SCHEME}://ticket/${ticket.id}`,
      webServiceURL: `${this.publicUrl(requestOrigin)}/${WEB_SERVICE_PATH}`,
      authenticationToken: this.tokens.create(accountId, ticket.id),
    };
    return this.signer.sign(content, identity);
  }

  async createLink(
    accountId: string,
    ticketId: string,
  ): Promise<{ path: string; expiresAt: string }> {
    this.requireIdentity();
    // The same read as the link will make, so that the app gets the error and not the browser.
    const ticket = await this.tickets.read(accountId, ticketId);
    const link: PassLink = [accountId, ticket.id, this.clock.now() + LINK_TTL_MS];
    return {
      path: `/v1/passes/${this.vault.seal(['pass-link'], link)}`,
      expiresAt: isoWithOffsetOf(ticket.expiresAt, link[2]),
    };
  }

  /** A link works more than once, since a browser may fetch it ahead of the tap. */
  async createPassFromLink(token: string, requestOrigin: string): Promise<Uint8Array> {
    const link = this.decryptLink(token);
    if (!link || this.clock.now() >= link[2]) {
      throw new HttpError(404, 'link_expired', 'This link has expired. Ask the app for a new one.');
    }
    return this.createPass(link[0], link[1], requestOrigin);
  }

  private decryptLink(token: string): PassLink | undefined {
    try {
      return this.vault.open<PassLink>(['pass-link'], token);
    } catch {
      return undefined;
    }
  }

  private publicUrl(requestOrigin: string): string {
    const { PUBLIC_URL, NODE_ENV } = this.settings;
    if (PUBLIC_URL) return PUBLIC_URL.replace(/\/+$/, '');
    // Wallet refuses a pass whose web service is plain HTTP, and a proxy may hide that TLS was used.
    return NODE_ENV === 'production' ? requestOrigin.replace(/^http:/, 'https:') : requestOrigin;
  }

  requireIdentity(): PassIdentity {
    if (this.available) return this.identity!;
    throw new HttpError(409, 'wallet_unavailable', 'Wallet passes are unavailable on this server.');
  }
}
