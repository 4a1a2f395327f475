import { randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { QuotaService, type Quota } from '../quotas/quota.service';
import { SecretCheck } from '../vault/secret-check';
import { Vault } from '../vault/vault';
import { AccountsRepository } from './accounts.repository';
import { SignInCodes, wrongCodeError } from './sign-in-codes';

const SESSION_MS = 365 * 86_400_000;

export interface Rider {
  accountId: string;
  /** Verified at sign-in. It is known only while a request with the token is being served. */
  email: string;
  tokenHash: string;
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly quotas: QuotaService,
    private readonly codes: SignInCodes,
    private readonly vault: Vault,
    private readonly secretCheck: SecretCheck,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Neither the reply nor its timing says who has an account. */
  async sendCode(email: string, ip: string): Promise<void> {
    await this.quotas.consume(this.ipQuota(ip));
    await this.codes.send(email);
  }

  /** Gives a new token. */
  async signIn(email: string, code: string, ip: string): Promise<string> {
    await this.quotas.consume(this.ipQuota(ip));
    const sent = await this.codes.check(email, code);
    await this.secretCheck.record();
    const token = randomBytes(32).toString('base64url');
    const redeemed = await this.repository.redeem(sent, {
      tokenHash: this.vault.hash(['token', token]),
      sealedEmail: this.vault.seal(['session', token], email),
      expiresAt: this.clock.now() + SESSION_MS,
    });
    if (!redeemed) throw wrongCodeError();
    await this.codes.refundQuotas(email);
    return token;
  }

  async findRiderByToken(token: string): Promise<Rider | undefined> {
    const tokenHash = this.vault.hash(['token', token]);
    const session = await this.repository.findSession(tokenHash, this.clock.now());
    if (!session) return undefined;
    const email = this.vault.open<string>(['session', token], session.sealedEmail);
    return { accountId: session.accountId, email, tokenHash };
  }

  /** The id that phones know. Like an order, it follows the address and outlasts the account's row. */
  publicIdOf(email: string): string {
    return this.vault.hash(['public account id', email]).slice(0, 32);
  }

  signOut(rider: Rider): Promise<void> {
    return this.repository.deleteSession(rider.tokenHash);
  }

  deleteAccount(rider: Rider): Promise<void> {
    return this.repository.deleteAccount(rider.accountId);
  }

  private ipQuota(ip: string): Quota {
    const max = this.settings.SIGN_IN_LIMIT_PER_MINUTE;
    return { label: 'sign-ins from this network', subject: ip, max, minutes: 1 };
  }
}
