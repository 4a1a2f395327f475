import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LONG_CODE_DIGITS } from '@rail/shared/calls/account';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { Allowances, type Allowance } from '../allowances/allowances';
import { Vault } from '../vault/vault';
import { AccountsRepository, type CodeRow } from './accounts.repository';
import { CodeMailer } from './code-mailer';

const CODE_MINUTES = 10;
/** The sweeper leaves a row for an hour after the short code's end, which covers this. */
const LONG_CODE_MINUTES = 60;
const TRIES_PER_CODE = 5;

function unusedCodes(email: string): Allowance[] {
  const what = 'sign-in codes for this e-mail address';
  return [
    { what, subject: email, most: 5, minutes: 15 },
    { what, subject: email, most: 20, minutes: 24 * 60 },
  ];
}

/** Of the requests that find the limit spent and no code left, only one sends a mail. */
const spareCode = (email: string): Allowance => ({
  what: 'requests at once',
  subject: email,
  most: 1,
  minutes: 1,
});

const guesses = (email: string): Allowance => ({
  what: 'wrong sign-in codes',
  subject: email,
  most: 20,
  minutes: 24 * 60,
});

export const wrongCode = (): Refusal =>
  new Refusal(400, 'wrong_code', 'That code is not right. Use the one in the newest e-mail.');

const tooManyTries = (): Refusal =>
  new Refusal(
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
    private readonly allowances: Allowances,
    private readonly mailer: CodeMailer,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async send(email: string): Promise<void> {
    if (await this.within(unusedCodes(email))) return this.mail(email, unusedCodes(email));
    const last = await this.repository.findCode(this.vault.hash(['email', email]));
    if ((!last || this.longCodeExpired(last)) && (await this.within([spareCode(email)])))
      return this.mail(email, [spareCode(email)]);
    throw new Refusal(
      429,
      'code_already_sent',
      'Many codes were asked for this address, so no new one was sent. Enter the long code from the newest e-mail, or ask again later.',
    );
  }

  /** Gives the stored code that `code` matches. A refusal is a 400: a 401 would end a session. */
  async check(email: string, code: string): Promise<CodeRow> {
    const emailHash = this.vault.hash(['email', email]);
    const long = code.length === LONG_CODE_DIGITS;
    const sent = await (long
      ? this.repository.findCode(emailHash)
      : this.repository.countTry(emailHash));
    if (!sent) throw wrongCode();
    if (this.longCodeExpired(sent) || (!long && sent.expiresAt <= this.clock.now()))
      throw new Refusal(400, 'expired_code', 'That code has expired. Ask for a new one.');
    if (!long && (sent.tries > TRIES_PER_CODE || !(await this.within([guesses(email)]))))
      throw tooManyTries();
    const hashOf = (digits: string): string => this.vault.hash(['code', email, digits]);
    if (hashOf(code) !== (long ? hashOf(this.longCodeOf(sent)) : sent.codeHash)) throw wrongCode();
    return sent;
  }

  /** A code that was used counts against nothing. */
  forgive(email: string): Promise<void> {
    return this.allowances.giveBack(...unusedCodes(email), spareCode(email), guesses(email));
  }

  private async mail(email: string, spent: Allowance[]): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const row = {
      emailHash: this.vault.hash(['email', email]),
      codeHash: this.vault.hash(['code', email, code]),
      tries: 0,
      expiresAt: this.clock.now() + CODE_MINUTES * 60_000,
    };
    try {
      // Sent first, so that a code which never arrives does not replace one that did.
      await this.mailer.send(
        email,
        { digits: code, minutes: CODE_MINUTES },
        { digits: this.longCodeOf(row), minutes: LONG_CODE_MINUTES },
      );
      await this.repository.putCode(row);
    } catch (error) {
      await this.allowances.giveBack(...spent);
      throw error;
    }
  }

  /** Only the server's secret leads from the row to this code. */
  private longCodeOf({ codeHash, expiresAt }: CodeRow): string {
    const hash = this.vault.hash(['long-code', codeHash, String(expiresAt)]);
    return BigInt(`0x${hash}`).toString().slice(-LONG_CODE_DIGITS);
  }

  private longCodeExpired({ expiresAt }: CodeRow): boolean {
    return expiresAt + (LONG_CODE_MINUTES - CODE_MINUTES) * 60_000 <= this.clock.now();
  }

  private async within(limits: Allowance[]): Promise<boolean> {
    try {
      await this.allowances.spend(...limits);
      return true;
    } catch (error) {
      if (error instanceof Refusal && error.status === 429) return false;
      throw error;
    }
  }
}
