import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Vault } from '../vault/vault';

/** A pass's token reads that one pass and nothing else. Wallet requires that it never changes. */
@Injectable()
export class PassTokens {
  constructor(private readonly vault: Vault) {}

  create(accountId: string, ticketId: string): string {
    return `${accountId}.${this.vault.hash(['pass-token', accountId, ticketId])}`;
  }

  /** The account whose pass this is, or undefined if the token is not one for this ticket. */
  verify(token: string, ticketId: string): string | undefined {
    const [accountId = ''] = token.split('.');
    const [given, expected] = [Buffer.from(token), Buffer.from(this.create(accountId, ticketId))];
    return given.length === expected.length && timingSafeEqual(given, expected)
      ? accountId
      : undefined;
  }
}
