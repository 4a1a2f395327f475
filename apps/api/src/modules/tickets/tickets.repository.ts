import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { activationIntents, tickets } from './tickets.tables';

export type TicketRow = typeof tickets.$inferSelect;

@Injectable()
export class TicketsRepository {
  constructor(private readonly database: Database) {}

  /** The account's tickets: all of them, or those with the given ids. */
  findByAccount(accountId: string, ids?: string[]): Promise<TicketRow[]> {
    return this.database.run((db) =>
      db
        .select()
        .from(tickets)
        .where(and(eq(tickets.accountId, accountId), ids && inArray(tickets.id, ids)))
        .orderBy(tickets.id),
    );
  }

  /** A row never goes back to an older revision, and keeps the source that it first came from. */
  async save(rows: TicketRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.database.run((db) =>
      db
        .insert(tickets)
        // One order for all writers, so that two of them cannot deadlock.
        .values(rows.toSorted((a, b) => a.id.localeCompare(b.id)))
        .onConflictDoUpdate({
          target: [tickets.accountId, tickets.id],
          set: { revision: sql`excluded.revision`, sealed: sql`excluded.sealed` },
          setWhere: sql`excluded.revision > ${tickets.revision}`,
        }),
    );
  }

  async createIntent(ticketId: string, deadline: number): Promise<string> {
    const [intent] = await this.database.run((db) =>
      db.insert(activationIntents).values({ ticketId, deadline }).returning(),
    );
    return intent!.id;
  }

  async deleteIntent(id: string): Promise<void> {
    await this.database.run((db) =>
      db.delete(activationIntents).where(eq(activationIntents.id, id)),
    );
  }

  /** The ids of the account's tickets with an intent that could still take effect at `atMs`. */
  async findIdsWithOpenIntent(accountId: string, atMs: number): Promise<Set<string>> {
    const rows = await this.database.run((db) =>
      db
        .select({ id: tickets.id })
        .from(activationIntents)
        .innerJoin(tickets, eq(tickets.id, activationIntents.ticketId))
        .where(and(eq(tickets.accountId, accountId), gt(activationIntents.deadline, atMs))),
    );
    return new Set(rows.map(({ id }) => id));
  }
}
