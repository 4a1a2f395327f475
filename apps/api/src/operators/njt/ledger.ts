import { eq } from 'drizzle-orm';
import type { Clock } from '../../common/clock';
import type { Database } from '../../common/database/database';
import { raildataAccounts } from './raildata.tables';
import { CALLS_A_DAY, joinUsage, MARGIN_CALLS, UNUSED, usageAt, type Usage } from './usage';

/** Calls are booked before they are made, this many at a time, so a crash can only overcount. */
const BLOCK = 50;

interface Change {
  before: Usage;
  after: Usage;
}

/**
 * Keeps an account's `Usage` in the database, and in memory while the database is down. Where
 * that is `shared`, another backend may be spending meanwhile, so only the margin is used then.
 */
export class Ledger {
  private usage = UNUSED;
  private booked = { day: '', calls: 0 };
  private booking?: Promise<void>;
  private unstoredCalls = 0;

  constructor(
    private readonly account: string,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shared = false,
  ) {}

  private get today(): Usage {
    return usageAt(this.usage, this.clock.now());
  }

  get callsLeft(): number {
    return CALLS_A_DAY - this.today.calls + this.spare;
  }

  private get spare(): number {
    return this.booked.day === this.today.day ? this.booked.calls : 0;
  }

  /** False once the day's calls are used up. */
  async takeCall(): Promise<boolean> {
    while (this.spare === 0) {
      if (this.callsLeft <= 0) return false;
      await (this.booking ??= this.book().finally(() => (this.booking = undefined)));
    }
    this.booked.calls -= 1;
    return true;
  }

  /** Applies a change with the row locked, and gives the usage on both sides of it. */
  async change(edit: (usage: Usage) => Usage): Promise<Change> {
    const { account } = this;
    const from = (before: Usage): Change => ({
      before,
      after: edit(before),
    });
    const result = await this.database
      .run((sql) =>
        sql.transaction(async (locked) => {
          const [stored] = await locked
            .insert(raildataAccounts)
            .values({ account, usage: UNUSED })
            .onConflictDoUpdate({ target: raildataAccounts.account, set: { account } })
            .returning();
          const changed = from(joinUsage(usageAt(stored!.usage, this.clock.now()), this.today));
          await locked
            .update(raildataAccounts)
            .set({ usage: changed.after })
            .where(eq(raildataAccounts.account, account));
          return changed;
        }),
      )
      .then(
        (stored) => {
          this.unstoredCalls = 0;
          return stored;
        },
        () => this.allowUnstored(from(this.today)),
      );
    this.usage = result.after;
    return result;
  }

  private allowUnstored(change: Change): Change {
    const { before, after } = change;
    this.unstoredCalls += after.calls - before.calls;
    if (this.shared && (after.tokens > before.tokens || this.unstoredCalls > MARGIN_CALLS)) {
      throw new Error(
        'RailData is not asked until the database, which counts its limits, is back.',
      );
    }
    return change;
  }

  private async book(): Promise<void> {
    const { before, after } = await this.change((usage) => ({
      ...usage,
      calls: Math.min(usage.calls + BLOCK, CALLS_A_DAY),
    }));
    this.booked = { day: after.day, calls: Math.max(0, after.calls - before.calls) };
  }
}
