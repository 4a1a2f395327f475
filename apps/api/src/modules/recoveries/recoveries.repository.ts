import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { recoveries } from './recoveries.tables';

export type RecoveryRow = typeof recoveries.$inferSelect;

@Injectable()
export class RecoveriesRepository {
  constructor(private readonly database: Database) {}

  async add(recovery: Omit<RecoveryRow, 'id'>): Promise<RecoveryRow> {
    const [row] = await this.database.run((db) =>
      db.insert(recoveries).values(recovery).returning(),
    );
    return row!;
  }

  async find(accountId: string, id: string, now: number): Promise<RecoveryRow | undefined> {
    const own = and(eq(recoveries.id, id), eq(recoveries.accountId, accountId));
    const [row] = await this.database.run((db) =>
      db
        .select()
        .from(recoveries)
        .where(and(own, gt(recoveries.expiresAt, now))),
    );
    return row;
  }
}
