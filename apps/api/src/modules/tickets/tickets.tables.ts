import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { accounts } from '../accounts/accounts.tables';

/** A ticket that an account holds, as the office last gave it. */
export const tickets = pgTable(
  'tickets',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    source: text().$type<IssuedTicket['source']>().notNull(),
    revision: integer().notNull(),
    /** The whole record is encrypted, since a route says as much about a rider as a barcode. */
    sealed: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

/** An activation that may have reached the office. It belongs to the ticket, not to an account. */
export const activationIntents = pgTable(
  'activation_intents',
  {
    id: uuid().primaryKey().defaultRandom(),
    ticketId: uuid().notNull(),
    deadline: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.ticketId)],
);
