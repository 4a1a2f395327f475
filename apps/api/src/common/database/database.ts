import { setTimeout as sleep } from 'node:timers/promises';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { PgTable } from 'drizzle-orm/pg-core';
import { HttpError } from '../http/http-error';
import { errorFields, type Log, type LogFields } from '../log';
import {
  DatabaseConnectionError,
  type DatabaseConnection,
  type DrizzleDatabase,
} from './connections';

const RETRY_MS = 5000;

/** What may be logged of a failure. The driver's own message quotes the query's parameters. */
export function databaseErrorFields(error: unknown): LogFields {
  return error instanceof DatabaseConnectionError ? { reason: error.message } : errorFields(error);
}

/** Connects on first use and again after a failure, so that boards work with the database down. */
export class Database implements OnApplicationShutdown {
  /** Run on each new connection. One that throws keeps the connection from being used. */
  readonly checks: ((sql: DrizzleDatabase) => Promise<void>)[] = [];
  private connection?: Promise<DatabaseConnection>;

  constructor(
    private readonly connect: () => Promise<DatabaseConnection>,
    private readonly log: Log,
  ) {}

  /** Runs queries. Any failure becomes a 503. */
  async run<T>(work: (sql: DrizzleDatabase) => PromiseLike<T>): Promise<T> {
    try {
      return await work((await this.connected()).sql);
    } catch (error) {
      if (error instanceof HttpError) throw error;
      this.log.write('error', 'database_failed', databaseErrorFields(error));
      throw new HttpError(503, 'database_unavailable', 'The server’s database is not answering.');
    }
  }

  /** Makes the space of replaced and deleted rows reusable, in one table or all. A failure is only logged. */
  reclaimSpace(table?: PgTable): Promise<void> {
    return this.run(async () => (await this.connected()).reclaimSpace?.(table)).catch(() => {});
  }

  /** Waits out an outage, and fails on anything that only other settings can cure. */
  async open(): Promise<void> {
    for (;;) {
      try {
        return void (await this.connected());
      } catch (error) {
        if (error instanceof DatabaseConnectionError && error.permanent) throw error;
        await sleep(RETRY_MS, null, { ref: false });
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    const connection = await this.connection?.catch(() => undefined);
    await connection?.close();
  }

  private async connected(): Promise<DatabaseConnection> {
    const pending = this.connection ?? this.reconnect();
    const connection = await pending;
    if (!connection.hasCrashed?.()) return connection;
    return pending === this.connection ? this.reconnect(connection) : this.connected();
  }

  private reconnect(crashed?: DatabaseConnection): Promise<DatabaseConnection> {
    return (this.connection = this.connectChecked(crashed).catch((error: unknown) => {
      this.connection = undefined;
      throw error;
    }));
  }

  private async connectChecked(crashed?: DatabaseConnection): Promise<DatabaseConnection> {
    await crashed?.close();
    const connection = await this.connect();
    try {
      for (const check of this.checks) await check(connection.sql);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }
}
