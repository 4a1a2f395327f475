import { Injectable } from '@nestjs/common';
import { and, inArray, sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { Refusal } from '../../common/http/refusal';
import { Vault } from '../vault/vault';
import { allowances } from './allowances.tables';

/** `subject` may do `what` at most `most` times in `minutes`, counted from the first time. */
export interface Allowance {
  what: string;
  subject: string;
  most: number;
  minutes: number;
}

/** Limits that are counted in the database, so that they hold across processes and restarts. */
@Injectable()
export class Allowances {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  /** Counts one use of each in turn, and refuses at the first that has run out. */
  async spend(...limits: Allowance[]): Promise<void> {
    const now = this.clock.now();
    const lapsed = sql`${allowances.expiresAt} <= ${now}`;
    for (const limit of limits) {
      const fresh = { key: this.keyOf(limit), spent: 1, expiresAt: now + limit.minutes * 60_000 };
      const [row] = await this.database.run((db) =>
        db
          .insert(allowances)
          .values(fresh)
          .onConflictDoUpdate({
            target: allowances.key,
            set: {
              spent: sql`case when ${lapsed} then 1 else ${allowances.spent} + 1 end`,
              expiresAt: sql`case when ${lapsed} then ${fresh.expiresAt} else ${allowances.expiresAt} end`,
            },
          })
          .returning(),
      );
      if (row!.spent > limit.most) {
        const wait = Math.ceil((row!.expiresAt - now) / 60_000);
        throw new Refusal(429, 'too_many_requests', `Too many ${limit.what}. Wait ${wait} min.`);
      }
    }
  }

  /** Takes back a use that proved honest, or that a fault on the server's side wasted. */
  async giveBack(...limits: Allowance[]): Promise<void> {
    const keys = limits.map((limit) => this.keyOf(limit));
    await this.database.run((db) =>
      db
        .update(allowances)
        .set({ spent: sql`${allowances.spent} - 1` })
        .where(and(inArray(allowances.key, keys), sql`${allowances.spent} > 0`)),
    );
  }

  /** Runs `work` against the limits. It is not counted if it fails. */
  async spendOn<T>(limits: Allowance[], work: () => Promise<T>): Promise<T> {
    await this.spend(...limits);
    try {
      return await work();
    } catch (error) {
      await this.giveBack(...limits);
      throw error;
    }
  }

  private keyOf({ what, subject, minutes }: Allowance): string {
    return this.vault.hash(['allowance', what, String(minutes), subject]);
  }
}
