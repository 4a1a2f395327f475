import { Injectable } from '@nestjs/common';
import type { RecoveryReply } from '@rail/shared/schemas/recoveries';
import { Clock } from '../../common/clock';
import { CODE_LIFETIME_MINUTES, randomCode, TRIES_PER_CODE } from '../mail/mailed-code';
import { Mailer, type MailContent } from '../mail/mailer';
import { Vault } from '../vault/vault';
import { RecoveriesRepository, type RecoveryRow, type StoredCode } from './recoveries.repository';

const confirmationMail = (code: string): MailContent => ({
  subject: 'Confirm the recovery of your tickets',
  text: `Your confirmation code is ${code}.

Someone who signed in to Rail Ticket Departures with another address asked to add tickets that were bought with this one. With this code, they can use those tickets. It works for ${CODE_LIFETIME_MINUTES} minutes.

If that was not you, give the code to nobody. Your tickets stay as they are.
`,
});

/** The backend's own codes, by which an account proves a purchase address when the office asks for none. */
@Injectable()
export class ConfirmationCodes {
  constructor(
    private readonly repository: RecoveriesRepository,
    private readonly mailer: Mailer,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  sealAddress(claimHash: string, email: string): string {
    return this.vault.seal(['purchase address', claimHash], email);
  }

  /** Mails one code, however many requests find that none was mailed yet. */
  async sendFirst(row: RecoveryRow): Promise<void> {
    const code = randomCode();
    if (!(await this.repository.addFirstCode(row.id, this.toStored(row, code)))) return;
    await this.mail(row, code).catch(async (error: unknown) => {
      await this.repository.update(row.id, { codeHash: null });
      throw error;
    });
  }

  /** Mailed before it is stored, so that a code which never arrives does not replace one that did. */
  async sendAnother(row: RecoveryRow): Promise<void> {
    const code = randomCode();
    await this.mail(row, code);
    await this.repository.update(row.id, this.toStored(row, code));
  }

  /** Gives what is wrong with the code, or null once it has proved the address. */
  async check(id: string, code: string): Promise<RecoveryReply['error']> {
    const row = await this.repository.countAttempt(id);
    if (!row || row.codeTries > TRIES_PER_CODE) return 'too_many_tries';
    const expired = (row.codeExpiresAt ?? 0) <= this.clock.now();
    if (!expired && row.codeHash === this.toStored(row, code).codeHash) {
      await this.repository.update(id, { unprovenEmail: null });
      return null;
    }
    if (row.codeTries === TRIES_PER_CODE) return 'too_many_tries';
    return expired ? 'expired_code' : 'wrong_code';
  }

  private toStored({ id }: RecoveryRow, code: string): StoredCode {
    return {
      codeHash: this.vault.hash(['confirmation code', id, code]),
      codeExpiresAt: this.clock.now() + CODE_LIFETIME_MINUTES * 60_000,
    };
  }

  private mail({ claimHash, unprovenEmail }: RecoveryRow, code: string): Promise<void> {
    const address = this.vault.open<string>(['purchase address', claimHash], unprovenEmail!);
    return this.mailer.send(address, confirmationMail(code));
  }
}
