import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';

/** Says whose a recovery is. Its state is the office's, but for the backend's own code. */
export const recoveries = pgTable(
  'recoveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** A keyed hash of the receipt number and the purchase e-mail. */
    claimHash: text().notNull(),
    /** The purchase address, encrypted, for as long as the account has yet to prove that it reads it. */
    unprovenEmail: text(),
    /** A keyed hash of the backend's own code. Null if none was mailed. */
    codeHash: text(),
    codeExpiresAt: bigint({ mode: 'number' }),
    codeTries: integer().notNull().default(0),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);
