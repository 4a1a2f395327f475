import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { passRegistrations, passVersions } from './passes.tables';

type PassRegistration = typeof passRegistrations.$inferSelect;

@Injectable()
export class PassesRepository {
  constructor(private readonly database: Database) {}

  /** False when it was registered already. */
  async register(registration: PassRegistration): Promise<boolean> {
    const added = await this.database.run((db) =>
      db.insert(passRegistrations).values(registration).onConflictDoNothing().returning(),
    );
    return added.length > 0;
  }

  async unregister({ accountId, ticketId, deviceHash }: PassRegistration): Promise<void> {
    await this.database.run((db) =>
      db
        .delete(passRegistrations)
        .where(
          and(
            eq(passRegistrations.accountId, accountId),
            eq(passRegistrations.ticketId, ticketId),
            eq(passRegistrations.deviceHash, deviceHash),
          ),
        ),
    );
  }

  findByDevice(deviceHash: string): Promise<PassRegistration[]> {
    return this.database.run((db) =>
      db.select().from(passRegistrations).where(eq(passRegistrations.deviceHash, deviceHash)),
    );
  }

  /**
   * Gives the time at which the pass came to have this content. HTTP dates count whole seconds, so
   * each change moves it on by at least one.
   */
  async recordVersion(version: typeof passVersions.$inferSelect): Promise<number> {
    const { accountId, ticketId, contentHash, modifiedAt } = passVersions;
    const [row] = await this.database.run((db) =>
      db
        .insert(passVersions)
        .values(version)
        .onConflictDoUpdate({
          target: [accountId, ticketId],
          set: {
            contentHash: version.contentHash,
            modifiedAt: sql`case when ${contentHash} = excluded.content_hash then ${modifiedAt}
              else greatest(excluded.modified_at, ${modifiedAt} + 1000) end`,
          },
        })
        .returning(),
    );
    return row!.modifiedAt;
  }
}
