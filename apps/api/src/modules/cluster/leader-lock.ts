import { and, eq, sql } from 'drizzle-orm';
import type { Client } from 'pg';
import type { Sql } from '../../common/database/connections';
import { openSession } from '../../common/database/postgres';
import { publications, type Topic } from './cluster.tables';

/** A holder of the lock that has sent nothing for this long is frozen or gone. */
export const LEADER_TIMEOUT_MS = 10_000;

const POLLER_LOCKS = 7_245_003;

export type Publication = Omit<typeof publications.$inferSelect, 'cluster'>;

/**
 * A backend's own session on PostgreSQL. The poller's lock lives and dies with it, and it is also
 * what the poller publishes through, so one that has lost the lock cannot publish.
 */
export class LeaderLock {
  private session?: { client: Client; sql: Sql; holdsLock: boolean };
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
    this.session ??= { ...(await openSession(this.url)), holdsLock: false };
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

  async versions(): Promise<Partial<Record<Topic, string>>> {
    const { topic, version, cluster } = publications;
    const rows = await this.session!.sql.select({ topic, version })
      .from(publications)
      .where(eq(cluster, this.cluster));
    return Object.fromEntries(rows.map((row) => [row.topic, row.version]));
  }

  /** Undefined when that version has been replaced meanwhile. */
  async read(topic: Topic, version: string): Promise<Uint8Array | undefined> {
    const [row] = await this.session!.sql.select()
      .from(publications)
      .where(
        and(
          eq(publications.cluster, this.cluster),
          eq(publications.topic, topic),
          eq(publications.version, version),
        ),
      );
    return row?.body;
  }

  /** Replaces these topics together. */
  async write(rows: Publication[]): Promise<void> {
    if (rows.length === 0) return;
    await this.session!.sql.insert(publications)
      .values(rows.map((row) => ({ ...row, cluster: this.cluster })))
      .onConflictDoUpdate({
        target: [publications.cluster, publications.topic],
        set: { version: sql`excluded.version`, body: sql`excluded.body` },
      });
  }
}
