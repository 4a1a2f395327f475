import { Injectable } from '@nestjs/common';
import { and, inArray, sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { HttpError } from '../../common/http/http-error';
import { Vault } from '../vault/vault';
import { quotaAllowances } from './quotas.tables';

/** `subject` may do what `label` names `max` times in `minutes`, counted from the first time. */
export interface Quota {
  label: string;
  subject: string;
  max: number;
  minutes: number;
}

/** Limits that are counted in the database, so that they hold across processes and restarts. */
@Injectable()
export class QuotaService {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  /** Counts one use of each in turn, and refuses at the first that has run out. */
  async consume(...limits: Quota[]): Promise<void> {
    const now = this.clock.now();
    const expired = sql`${quotaAllowances.expiresAt} <= ${now}`;
    for (const limit of limits) {
      const fresh = { key: this.keyOf(limit), spent: 1, expiresAt: now + limit.minutes * 60_000 };
      const [row] = await this.database.run((db) =>
        db
          .insert(quotaAllowances)
          .values(fresh)
          .onConflictDoUpdate({
            target: quotaAllowances.key,
            set: {
              spent: sql`case when ${expired} then 1 else ${quotaAllowances.spent} + 1 end`,
              expiresAt: sql`case when ${expired} then ${fresh.expiresAt} else ${quotaAllowances.expiresAt} end`,
            },
          })
          .returning(),
      );
      if (row!.spent > limit.max) {
        const wait = Math.ceil((row!.expiresAt - now) / 60_000);
        throw new HttpError(429, 'too_many_requests', `Too many ${limit.label}. Wait ${wait} min.`);
      }
    }
  }

  /** Takes back a use that proved honest, or that a fault on the server's side wasted. */
  async refund(...limits: Quota[]): Promise<void> {
    const keys = limits.map((limit) => this.keyOf(limit));
    await this.database.run((db) =>
      db
        .update(quotaAllowances)
        .set({ spent: sql`${quotaAllowances.spent} - 1` })
        .where(and(inArray(quotaAllowances.key, keys), sql`${quotaAllowances.spent} > 0`)),
    );
  }

  /** Runs `work` against the limits. It is not counted if it fails. */
  async consumeOnSuccess<T>(limits: Quota[], work: () => Promise<T>): Promise<T> {
    await this.consume(...limits);
    try {
      return await work();
    } catch (error) {
      await this.refund(...limits);
      throw error;
    }
  }

  private keyOf({ label: what, subject, minutes }: Quota): string {
    return this.vault.hash(['allowance', what, String(minutes), subject]);
  }
}
