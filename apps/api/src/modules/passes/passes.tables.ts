import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';

/** What a pass showed when Wallet last asked for it, and since when. */
export const passVersions = pgTable(
  'pass_versions',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    ticketId: uuid().notNull(),
    contentHash: text().notNull(),
    modifiedAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.ticketId] })],
);

/** A device that has a pass in its Wallet. Its push token is not stored. */
export const passRegistrations = pgTable(
  'pass_registrations',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    ticketId: uuid().notNull(),
    deviceHash: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.ticketId, table.deviceHash] }),
    index().on(table.deviceHash),
  ],
);
