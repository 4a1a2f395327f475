import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type ClientConfig } from 'pg';
import {
  DatabaseConnectionError,
  MIGRATION_CONFIG,
  DRIZZLE_CASING,
  type DatabaseConnection,
  type DrizzleDatabase,
} from './connections';

const LIMITS = { connectionTimeoutMillis: 3000, query_timeout: 5000 };
const MIGRATION_TIMEOUT_MS = 60_000;
const MIGRATION_LOCK = 7_245_001;

/** The refusals that waiting cannot cure: an unknown user, a wrong password, no such database. */
const WRONG_SETTINGS = ['28000', '28P01', '3D000'];
const NOT_PERMITTED = '42501';

/** Node's codes for a certificate or key that TLS refuses. */
const TLS_REFUSAL = /CERT|^UNABLE_TO_|^INVALID_(CA|PURPOSE)$|^ERR_(TLS|OSSL)_/;

/** The driver gives these no code: a server with no TLS, and a password that the URL lacks. */
const DRIVER_REFUSAL = /does not support SSL|client password must be/;

function isPermanent({ code = '', message }: NodeJS.ErrnoException): boolean {
  return WRONG_SETTINGS.includes(code) || TLS_REFUSAL.test(code) || DRIVER_REFUSAL.test(message);
}

/** The driver reads the URL's certificate files here. */
function createClient(config: ClientConfig): Client {
  try {
    return new Client(config).on('error', () => {});
  } catch (error) {
    const { path, code, message } = error as NodeJS.ErrnoException;
    const problem = path
      ? `its sslrootcert, sslcert or sslkey file ${path} cannot be read (${code})`
      : message;
    throw new DatabaseConnectionError(`DATABASE_URL cannot be used: ${problem}.`, true);
  }
}

/** A connection of the caller's own. A loss of it shows at its next query. */
export async function openPostgresSession(
  connectionString: string,
  query_timeout = LIMITS.query_timeout,
): Promise<{ client: Client; sql: DrizzleDatabase }> {
  const client = createClient({ ...LIMITS, connectionString, query_timeout });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    void client.end();
    const permanent = isPermanent(error);
    const what = permanent ? 'refused DATABASE_URL' : 'cannot be reached';
    const where = `PostgreSQL at ${client.host}:${client.port}`;
    throw new DatabaseConnectionError(
      `${where} ${what}: ${error.message || error.code}.`,
      permanent,
    );
  });
  return { client, sql: drizzle(client, DRIZZLE_CASING) };
}

/**
 * After a timeout, Drizzle would put a connection back in the pool with its transaction open, and
 * later writes on it would never be committed. So a failed transaction's connection is closed.
 */
function transactionsOn(pool: Pool): DrizzleDatabase['transaction'] {
  return async (work) => {
    const client = await pool.connect();
    let failed = true;
    try {
      const result = await drizzle(client, DRIZZLE_CASING).transaction(async (tx) => {
        // A process that freezes here must not keep its row locks.
        await tx.execute(sql`set local idle_in_transaction_session_timeout = '10s'`);
        return work(tx);
      });
      failed = false;
      return result;
    } finally {
      client.release(failed);
    }
  };
}

export async function connectPostgres(connectionString: string): Promise<DatabaseConnection> {
  const { client } = await openPostgresSession(connectionString, MIGRATION_TIMEOUT_MS);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client, DRIZZLE_CASING), MIGRATION_CONFIG);
  } catch (error) {
    const { code, message } = Object((error as Error).cause);
    if (code !== NOT_PERMITTED) throw error;
    throw new DatabaseConnectionError(
      `The user in DATABASE_URL may not make tables: ${message}.`,
      true,
    );
  } finally {
    // Ending the session frees the lock.
    void client.end();
  }
  const pool = new Pool({ ...LIMITS, connectionString });
  // A dropped connection also fails its next query, which is where it is reported.
  pool.on('error', () => {}).on('connect', (pooled) => pooled.on('error', () => {}));
  return {
    sql: Object.assign(drizzle(pool, DRIZZLE_CASING), { transaction: transactionsOn(pool) }),
    close: () => pool.end(),
  };
}
