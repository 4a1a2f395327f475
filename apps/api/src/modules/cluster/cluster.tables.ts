import { customType, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export type Topic = 'timetable' | 'live';

/** The poller's latest word on each topic. It can be made again, so the table is unlogged. */
export const publications = pgTable(
  'publications',
  {
    /** Names the backends that serve one railway. */
    cluster: text().notNull(),
    topic: text().$type<Topic>().notNull(),
    version: text().notNull(),
    body: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cluster, table.topic] })],
);
