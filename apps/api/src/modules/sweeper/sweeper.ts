import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { sessions, signInCodes } from '../accounts/accounts.tables';
import { quotaAllowances } from '../quotas/quotas.tables';
import { recoveries } from '../recoveries/recoveries.tables';
import { activationIntents } from '../tickets/tickets.tables';

const HOUR_MS = 3_600_000;

const EXPIRY_COLUMNS = [
  sessions.expiresAt,
  signInCodes.expiresAt,
  quotaAllowances.expiresAt,
  recoveries.expiresAt,
  activationIntents.deadline,
];

/** Deletes rows an hour after their end, which is far more than any two clocks should differ. */
@Injectable()
export class ExpiredRowSweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  onApplicationBootstrap(): void {
    // The database logs its own failure, and the next round tries again.
    this.timer = setInterval(() => void this.sweep().catch(() => undefined), HOUR_MS).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async sweep(): Promise<void> {
    // By a shifted clock, rows that are still in use would seem to have expired.
    const columns = this.settings.CLOCK_START ? [] : EXPIRY_COLUMNS;
    await this.database.run(async (db) => {
      for (const column of columns)
        await db.delete(column.table).where(lt(column, this.clock.now() - HOUR_MS));
    });
    await this.database.reclaimSpace();
  }
}
