import { customType, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export type ClusterTopic = 'timetable' | 'live';

/** The poller's latest message on each topic. It can be made again, so the table is unlogged. */
export const clusterPublications = pgTable(
  'publications',
  {
    /** Names the backends that serve one railway. */
    cluster: text().notNull(),
    topic: text().$type<ClusterTopic>().notNull(),
    version: text().notNull(),
    body: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cluster, table.topic] })],
);
