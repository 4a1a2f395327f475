import { Injectable } from '@nestjs/common';
import type { BackupReply } from '@rail/shared/schemas/backup';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { backups } from './backup.tables';

const BACKUP_COLUMNS = { ciphertext: backups.ciphertext, version: backups.version };

/** Each write leaves the old copy behind. Reclaiming this often keeps each pause short. */
const RECLAIM_EVERY_CHARS = 8_000_000;

@Injectable()
export class BackupRepository {
  private charsSinceReclaim = 0;

  constructor(private readonly database: Database) {}

  async read(accountId: string): Promise<BackupReply> {
    const [backup] = await this.database.run((db) =>
      db
        .select(BACKUP_COLUMNS)
        .from(backups)
        .where(and(eq(backups.accountId, accountId), isNotNull(backups.ciphertext))),
    );
    return backup ?? { ciphertext: null, version: 0 };
  }

  /** Writes only if the backup is still at `version`, where 0 means that there is none. */
  async replace(
    accountId: string,
    ciphertext: string,
    version: number,
  ): Promise<BackupReply | undefined> {
    const set = { ciphertext, version: sql`${backups.version} + 1` };
    const current = sql`${backups.version} = ${version}::bigint`;
    const [backup] = await this.database.run((db) =>
      version === 0
        ? db
            .insert(backups)
            .values({ accountId, ciphertext, version: 1 })
            .onConflictDoUpdate({
              target: backups.accountId,
              set,
              setWhere: isNull(backups.ciphertext),
            })
            .returning({ version: backups.version })
        : db
            .update(backups)
            .set(set)
            .where(and(eq(backups.accountId, accountId), isNotNull(backups.ciphertext), current))
            .returning({ version: backups.version }),
    );
    if (!backup) return undefined;
    this.charsSinceReclaim += ciphertext.length;
    if (this.charsSinceReclaim >= RECLAIM_EVERY_CHARS) {
      this.charsSinceReclaim = 0;
      await this.database.reclaimSpace(backups);
    }
    return { ciphertext, version: backup.version };
  }

  async remove(accountId: string): Promise<void> {
    await this.database.run((db) =>
      db.update(backups).set({ ciphertext: null }).where(eq(backups.accountId, accountId)),
    );
  }
}
