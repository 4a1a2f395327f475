import { randomBytes, randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { Allowances, type Allowance } from '../allowances/allowances';
import { Vault } from '../vault/vault';
import { AccountsRepository } from './accounts.repository';
import { CodeMailer } from './code-mailer';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const SESSION_MS = 365 * 86_400_000;

export interface Rider {
  accountId: string;
  /** Verified at sign-in. It is known only while a request with the token is being served. */
  email: string;
  tokenHash: string;
}

function unusedCodes(email: string): Allowance[] {
  const what = 'sign-in codes for this e-mail address';
  return [
    { what, subject: email, most: 5, minutes: 15 },
    { what, subject: email, most: 20, minutes: 24 * 60 },
  ];
}

const wrongCode = (): Refusal =>
  new Refusal(400, 'wrong_code', 'That code is not right. Use the one in the newest e-mail.');

@Injectable()
export class AccountsService {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly allowances: Allowances,
    private readonly mailer: CodeMailer,
    private readonly vault: Vault,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Never looks at accounts, so neither the reply nor its timing says who has one. */
  async sendCode(email: string, network: string): Promise<void> {
    await this.allowances.spend(this.callsFrom(network));
    await this.allowances.spendOn(unusedCodes(email), async () => {
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      // Sent first: a code that was never counted against the limit must not be open to guesses.
      await this.mailer.send(email, code, CODE_MINUTES);
      await this.repository.putCode({
        emailHash: this.vault.hash(['email', email]),
        codeHash: this.vault.hash(['code', email, code]),
        tries: 0,
        expiresAt: this.clock.now() + CODE_MINUTES * 60_000,
      });
    });
  }

  /** Gives a new token. A refusal is a 400, since a 401 tells the app that its session ended. */
  async signIn(email: string, code: string, network: string): Promise<string> {
    await this.allowances.spend(this.callsFrom(network));
    const sent = await this.repository.countTry(this.vault.hash(['email', email]));
    if (!sent) throw wrongCode();
    if (sent.tries > TRIES_PER_CODE) {
      throw new Refusal(400, 'too_many_tries', 'Too many wrong codes. Ask for a new one.');
    }
    if (sent.expiresAt <= this.clock.now()) {
      throw new Refusal(400, 'expired_code', 'That code has expired. Ask for a new one.');
    }
    if (sent.codeHash !== this.vault.hash(['code', email, code])) throw wrongCode();

    const token = randomBytes(32).toString('base64url');
    const redeemed = await this.repository.redeem(sent, {
      tokenHash: this.vault.hash(['token', token]),
      sealedEmail: this.vault.seal(['session', token], email),
      expiresAt: this.clock.now() + SESSION_MS,
    });
    if (!redeemed) throw wrongCode();
    await this.allowances.giveBack(...unusedCodes(email));
    return token;
  }

  async riderOf(token: string): Promise<Rider | undefined> {
    const tokenHash = this.vault.hash(['token', token]);
    const session = await this.repository.findSession(tokenHash, this.clock.now());
    if (!session) return undefined;
    const email = this.vault.open<string>(['session', token], session.sealedEmail);
    return { accountId: session.accountId, email, tokenHash };
  }

  signOut(rider: Rider): Promise<void> {
    return this.repository.deleteSession(rider.tokenHash);
  }

  deleteAccount(rider: Rider): Promise<void> {
    return this.repository.deleteAccount(rider.accountId);
  }

  private callsFrom(network: string): Allowance {
    const most = this.settings.SIGN_IN_LIMIT_PER_MINUTE;
    return { what: 'sign-ins from this network', subject: network, most, minutes: 1 };
  }
}
