import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { recoveries } from './recoveries.tables';

export type RecoveryRow = typeof recoveries.$inferSelect;
export type StoredCode = Pick<RecoveryRow, 'codeHash' | 'codeExpiresAt'>;

@Injectable()
export class RecoveriesRepository {
  constructor(private readonly database: Database) {}

  async add(recovery: typeof recoveries.$inferInsert): Promise<RecoveryRow> {
    const [row] = await this.database.run((db) =>
      db.insert(recoveries).values(recovery).returning(),
    );
    return row!;
  }

  async update(id: string, fields: Partial<RecoveryRow>): Promise<void> {
    await this.database.run((db) => db.update(recoveries).set(fields).where(eq(recoveries.id, id)));
  }

  /** False when another request stored the first code. */
  async addFirstCode(id: string, code: StoredCode): Promise<boolean> {
    const rows = await this.database.run((db) =>
      db
        .update(recoveries)
        .set(code)
        .where(and(eq(recoveries.id, id), isNull(recoveries.codeHash)))
        .returning(),
    );
    return rows.length > 0;
  }

  /** Counts the attempt before it is checked, so that guesses sent together are all counted. */
  async countAttempt(id: string): Promise<RecoveryRow | undefined> {
    const [row] = await this.database.run((db) =>
      db
        .update(recoveries)
        .set({ codeTries: sql`${recoveries.codeTries} + 1` })
        .where(eq(recoveries.id, id))
        .returning(),
    );
    return row;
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
