import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';

/** Says whose a recovery is. Its state is the office's. */
export const recoveries = pgTable(
  'recoveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** A keyed hash of the receipt number and the purchase e-mail. */
    claimHash: text().notNull(),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);
