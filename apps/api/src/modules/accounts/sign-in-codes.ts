import { Injectable } from '@nestjs/common';
import { LONG_CODE_DIGITS } from '@rail/shared/schemas/account';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { canonicalEmail } from '../mail/canonical-email';
import { CODE_LIFETIME_MINUTES, randomCode, TRIES_PER_CODE } from '../mail/mailed-code';
import { Mailer, type MailContent } from '../mail/mailer';
import { QuotaService, type Quota } from '../quotas/quota.service';
import { Vault } from '../vault/vault';
import { AccountsRepository, type CodeRow } from './accounts.repository';

/** The sweeper leaves a row for an hour after the short code's end, which covers this. */
const LONG_CODE_MINUTES = 60;

const signInMail = (code: string, longCode: string): MailContent => ({
  subject: 'Your Rail Ticket Departures sign-in code',
  text: `Your sign-in code is ${code}.

It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.

If the app asks for the long code, enter ${longCode.match(/.{4}/g)!.join(' ')} instead. That one lasts ${LONG_CODE_MINUTES} minutes.
`,
});

function mailQuotas(email: string): Quota[] {
  const label = 'sign-in codes for this e-mail address';
  return [
    { label, subject: canonicalEmail(email), max: 5, minutes: 15 },
    { label, subject: canonicalEmail(email), max: 20, minutes: 24 * 60 },
  ];
}

/** Of the requests that find the limit spent and no code left, only one sends a mail. */
const fallbackMailQuota = (email: string): Quota => ({
  label: 'requests at once',
  subject: email,
  max: 1,
  minutes: 1,
});

/** An inbox has endless aliases, so those with no account share one mail past its limit. */
const newAliasMailQuota = (email: string): Quota => ({
  label: 'sign-in codes for new aliases',
  subject: canonicalEmail(email),
  max: 1,
  minutes: LONG_CODE_MINUTES,
});

const tooManyCodes = (why: string): HttpError =>
  new HttpError(
    429,
    'code_already_sent',
    `${why} Enter the long code from the newest e-mail, or ask again later.`,
  );

const wrongCodeQuota = (email: string): Quota => ({
  label: 'wrong sign-in codes',
  subject: email,
  max: 20,
  minutes: 24 * 60,
});

export const wrongCodeError = (): HttpError =>
  new HttpError(400, 'wrong_code', 'That code is not right. Use the one in the newest e-mail.');

const tooManyTries = (): HttpError =>
  new HttpError(
    400,
    'too_many_tries',
    'Too many wrong codes for this address. Enter the long code from the newest e-mail.',
  );

/**
 * Anyone can use up an address's mails and guesses, so neither limit may shut its owner out. The
 * newest mail's long code is never blocked, and a mail is refused only while that code is good.
 */
@Injectable()
export class SignInCodes {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly quotas: QuotaService,
    private readonly mailer: Mailer,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async send(email: string): Promise<void> {
    if (await this.tryConsume(mailQuotas(email))) return this.mail(email, mailQuotas(email));
    if (email !== canonicalEmail(email)) {
      // Not awaited, so that neither the reply nor its timing says whether the alias has an account.
      // The database and the mailer log their own failures.
      this.mailAliasPastLimit(email).catch(() => {});
      throw tooManyCodes('Many codes were asked for this inbox, so a new one may not come.');
    }
    if (!(await this.mailPastLimit(email, fallbackMailQuota(email))))
      throw tooManyCodes('Many codes were asked for this address, so no new one was sent.');
  }

  /** Gives the stored code that `code` matches. A refusal is a 400: a 401 would end a session. */
  async check(email: string, code: string): Promise<CodeRow> {
    const emailHash = this.vault.hash(['email', email]);
    const long = code.length === LONG_CODE_DIGITS;
    const sent = await (long
      ? this.repository.findCode(emailHash)
      : this.repository.countAttempt(emailHash));
    if (!sent) throw wrongCodeError();
    if (this.longCodeExpired(sent) || (!long && sent.expiresAt <= this.clock.now()))
      throw new HttpError(400, 'expired_code', 'That code has expired. Ask for a new one.');
    if (!long && (sent.tries > TRIES_PER_CODE || !(await this.tryConsume([wrongCodeQuota(email)]))))
      throw tooManyTries();
    const hashOf = (digits: string): string => this.vault.hash(['code', email, digits]);
    if (hashOf(code) !== (long ? hashOf(this.longCodeOf(sent)) : sent.codeHash))
      throw wrongCodeError();
    return sent;
  }

  /** A code that was used counts against nothing. */
  refundQuotas(email: string): Promise<void> {
    return this.quotas.refund(
      ...mailQuotas(email),
      fallbackMailQuota(email),
      wrongCodeQuota(email),
    );
  }

  /** Mails an address that has no good code, if `quota` allows. True if it did. */
  private async mailPastLimit(email: string, quota: Quota): Promise<boolean> {
    const last = await this.repository.findCode(this.vault.hash(['email', email]));
    if ((last && !this.longCodeExpired(last)) || !(await this.tryConsume([quota]))) return false;
    await this.mail(email, [quota]);
    return true;
  }

  private async mailAliasPastLimit(email: string): Promise<void> {
    const hasAccount = await this.repository.hasAccount(this.vault.hash(['email', email]));
    await this.mailPastLimit(email, (hasAccount ? fallbackMailQuota : newAliasMailQuota)(email));
  }

  private async mail(email: string, consumed: Quota[]): Promise<void> {
    const code = randomCode();
    const row = {
      emailHash: this.vault.hash(['email', email]),
      codeHash: this.vault.hash(['code', email, code]),
      tries: 0,
      expiresAt: this.clock.now() + CODE_LIFETIME_MINUTES * 60_000,
    };
    try {
      // Sent first, so that a code which never arrives does not replace one that did.
      await this.mailer.send(email, signInMail(code, this.longCodeOf(row)));
      await this.repository.putCode(row);
    } catch (error) {
      await this.quotas.refund(...consumed);
      throw error;
    }
  }

  /** Only the server's secret leads from the row to this code. */
  private longCodeOf({ codeHash, expiresAt }: CodeRow): string {
    const hash = this.vault.hash(['long-code', codeHash, String(expiresAt)]);
    return BigInt(`0x${hash}`).toString().slice(-LONG_CODE_DIGITS);
  }

  private longCodeExpired({ expiresAt }: CodeRow): boolean {
    return expiresAt + (LONG_CODE_MINUTES - CODE_LIFETIME_MINUTES) * 60_000 <= this.clock.now();
  }

  private async tryConsume(limits: Quota[]): Promise<boolean> {
    try {
      await this.quotas.consume(...limits);
      return true;
    } catch (error) {
      if (error instanceof HttpError && error.status === 429) return false;
      throw error;
    }
  }
}
