import { eq } from 'drizzle-orm';
import type { Clock } from '../../common/clock';
import type { Database } from '../../common/database/database';
import { raildataAccounts } from './raildata.tables';
import {
  REQUESTS_PER_DAY,
  mergeUsage,
  QUOTA_MARGIN_REQUESTS,
  EMPTY_USAGE,
  resetUsageIfNewDay,
  type RailDataUsage,
} from './usage';

/** Requests are reserved before they are made, this many at a time, so a crash can only overcount. */
const RESERVATION_SIZE = 50;

interface UsageChange {
  before: RailDataUsage;
  after: RailDataUsage;
}

/**
 * Keeps an account's `Usage` in the database, and in memory while the database is down. Where
 * that is `shared`, another backend may be spending meanwhile, so only the margin is used then.
 */
export class RailDataQuota {
  private usage = EMPTY_USAGE;
  private reserved = { day: '', calls: 0 };
  private reserving?: Promise<void>;
  private unstoredRequests = 0;

  constructor(
    private readonly account: string,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shared = false,
  ) {}

  private get today(): RailDataUsage {
    return resetUsageIfNewDay(this.usage, this.clock.now());
  }

  get requestsLeft(): number {
    return REQUESTS_PER_DAY - this.today.calls + this.reservedLeft;
  }

  private get reservedLeft(): number {
    return this.reserved.day === this.today.day ? this.reserved.calls : 0;
  }

  /** False once the day's requests are used up. */
  async takeRequest(): Promise<boolean> {
    while (this.reservedLeft === 0) {
      if (this.requestsLeft <= 0) return false;
      await (this.reserving ??= this.reserve().finally(() => (this.reserving = undefined)));
    }
    this.reserved.calls -= 1;
    return true;
  }

  /** Applies a change with the row locked, and gives the usage on both sides of it. */
  async update(edit: (usage: RailDataUsage) => RailDataUsage): Promise<UsageChange> {
    const { account } = this;
    const from = (before: RailDataUsage): UsageChange => ({
      before,
      after: edit(before),
    });
    const result = await this.database
      .run((sql) =>
        sql.transaction(async (locked) => {
          const [stored] = await locked
            .insert(raildataAccounts)
            .values({ account, usage: EMPTY_USAGE })
            .onConflictDoUpdate({ target: raildataAccounts.account, set: { account } })
            .returning();
          const changed = from(
            mergeUsage(resetUsageIfNewDay(stored!.usage, this.clock.now()), this.today),
          );
          await locked
            .update(raildataAccounts)
            .set({ usage: changed.after })
            .where(eq(raildataAccounts.account, account));
          return changed;
        }),
      )
      .then(
        (stored) => {
          this.unstoredRequests = 0;
          return stored;
        },
        () => this.allowUnstored(from(this.today)),
      );
    this.usage = result.after;
    return result;
  }

  private allowUnstored(change: UsageChange): UsageChange {
    const { before, after } = change;
    this.unstoredRequests += after.calls - before.calls;
    if (
      this.shared &&
      (after.tokens > before.tokens || this.unstoredRequests > QUOTA_MARGIN_REQUESTS)
    ) {
      throw new Error(
        'RailData is not asked until the database, which counts its limits, is back.',
      );
    }
    return change;
  }

  private async reserve(): Promise<void> {
    const { before, after } = await this.update((usage) => ({
      ...usage,
      calls: Math.min(usage.calls + RESERVATION_SIZE, REQUESTS_PER_DAY),
    }));
    this.reserved = { day: after.day, calls: Math.max(0, after.calls - before.calls) };
  }
}
