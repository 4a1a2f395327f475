import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { accounts, sessions, signInCodes } from './accounts.tables';

export type CodeRow = typeof signInCodes.$inferSelect;
type SessionRow = typeof sessions.$inferSelect;

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: Database) {}

  /** Replaces any earlier code for the address. */
  async putCode(code: CodeRow): Promise<void> {
    await this.database.run((db) =>
      db
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: code }),
    );
  }

  async findCode(emailHash: string): Promise<CodeRow | undefined> {
    const [code] = await this.database.run((db) =>
      db.select().from(signInCodes).where(eq(signInCodes.emailHash, emailHash)),
    );
    return code;
  }

  /** Counts the attempt before it is checked, so that guesses sent together are all counted. */
  async countAttempt(emailHash: string): Promise<CodeRow | undefined> {
    const [code] = await this.database.run((db) =>
      db
        .update(signInCodes)
        .set({ tries: sql`${signInCodes.tries} + 1` })
        .where(eq(signInCodes.emailHash, emailHash))
        .returning(),
    );
    return code;
  }

  /** Uses up the code and opens the session. False when another request used the code first. */
  redeem(
    { emailHash, codeHash }: CodeRow,
    session: Omit<SessionRow, 'accountId'>,
  ): Promise<boolean> {
    return this.database.run((db) =>
      db.transaction(async (tx) => {
        const used = await tx
          .delete(signInCodes)
          .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)))
          .returning();
        if (used.length === 0) return false;
        const [account] = await tx
          .insert(accounts)
          .values({ emailHash })
          .onConflictDoUpdate({ target: accounts.emailHash, set: { emailHash } })
          .returning();
        await tx.insert(sessions).values({ ...session, accountId: account!.id });
        return true;
      }),
    );
  }

  async hasAccount(emailHash: string): Promise<boolean> {
    return (
      (await this.database.run((db) => db.$count(accounts, eq(accounts.emailHash, emailHash)))) > 0
    );
  }

  async findSession(tokenHash: string, now: number): Promise<SessionRow | undefined> {
    const [session] = await this.database.run((db) =>
      db
        .select()
        .from(sessions)
        .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now))),
    );
    return session;
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.database.run((db) => db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)));
  }

  /** Every table that holds a rider's data cascades from this row. */
  async deleteAccount(id: string): Promise<void> {
    await this.database.run((db) => db.delete(accounts).where(eq(accounts.id, id)));
  }
}
