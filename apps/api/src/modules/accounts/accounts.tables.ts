import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  emailHash: text().notNull().unique(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Opens only with the token, which the server does not keep. */
    sealedEmail: text().notNull(),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: bigint({ mode: 'number' }).notNull(),
});
