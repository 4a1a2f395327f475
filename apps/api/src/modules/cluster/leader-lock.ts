import { and, eq, sql } from 'drizzle-orm';
import type { Client } from 'pg';
import type { DrizzleDatabase } from '../../common/database/connections';
import { openPostgresSession } from '../../common/database/postgres';
import { clusterPublications, type ClusterTopic } from './cluster.tables';

/** A holder of the lock that has sent nothing for this long is frozen or gone. */
export const LEADER_TIMEOUT_MS = 10_000;

const POLLER_LOCKS = 7_245_003;

export type ClusterPublication = Omit<typeof clusterPublications.$inferSelect, 'cluster'>;

/**
 * A backend's own session on PostgreSQL. The poller's lock lives and dies with it, and it is also
 * what the poller publishes through, so one that has lost the lock cannot publish.
 */
export class LeaderLock {
  private session?: { client: Client; sql: DrizzleDatabase; holdsLock: boolean };
  private readonly lockId: number;

  /** `cluster` is a hash in hexadecimal. */
  constructor(
    private readonly url: string,
    private readonly cluster: string,
  ) {
    this.lockId = parseInt(cluster.slice(0, 7), 16);
  }

  get holdsLock(): boolean {
    return this.session?.holdsLock ?? false;
  }

  /** Shows the server that this backend is alive, on a new session if the last has died. */
  async keepAlive(): Promise<void> {
    await this.session?.client.query('select').catch(() => this.release());
    this.session ??= { ...(await openPostgresSession(this.url)), holdsLock: false };
  }

  /** Takes the lock if it is free. A silent holder's session is ended, which frees it. */
  async tryLock(): Promise<void> {
    const session = this.session!;
    const lock = [POLLER_LOCKS, this.lockId];
    await session.client.query(
      `select pg_terminate_backend(pid) from pg_locks join pg_stat_activity using (pid)
       where locktype = 'advisory' and classid = $1 and objid = $2 and database = datid
         and datname = current_database() and state_change < now() - $3::interval`,
      [...lock, `${LEADER_TIMEOUT_MS} ms`],
    );
    const { rows } = await session.client.query('select pg_try_advisory_lock($1, $2) as won', lock);
    session.holdsLock = rows[0].won;
  }

  release(): void {
    // Not awaited, since a server that hangs never answers the goodbye.
    void this.session?.client.end();
    this.session = undefined;
  }

  async versions(): Promise<Partial<Record<ClusterTopic, string>>> {
    const { topic, version, cluster } = clusterPublications;
    const rows = await this.session!.sql.select({ topic, version })
      .from(clusterPublications)
      .where(eq(cluster, this.cluster));
    return Object.fromEntries(rows.map((row) => [row.topic, row.version]));
  }

  /** Undefined when that version has been replaced meanwhile. */
  async read(topic: ClusterTopic, version: string): Promise<Uint8Array | undefined> {
    const [row] = await this.session!.sql.select()
      .from(clusterPublications)
      .where(
        and(
          eq(clusterPublications.cluster, this.cluster),
          eq(clusterPublications.topic, topic),
          eq(clusterPublications.version, version),
        ),
      );
    return row?.body;
  }

  /** Replaces these topics together. */
  async write(rows: ClusterPublication[]): Promise<void> {
    if (rows.length === 0) return;
    await this.session!.sql.insert(clusterPublications)
      .values(rows.map((row) => ({ ...row, cluster: this.cluster })))
      .onConflictDoUpdate({
        target: [clusterPublications.cluster, clusterPublications.topic],
        set: { version: sql`excluded.version`, body: sql`excluded.body` },
      });
  }
}
