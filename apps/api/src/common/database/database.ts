import { setTimeout as sleep } from 'node:timers/promises';
import type { OnApplicationShutdown } from '@nestjs/common';
import { Refusal } from '../http/refusal';
import { errorFields, type Log, type LogFields } from '../log';
import { ConnectionFailure, type Connection, type Sql } from './connections';

const RETRY_MS = 5000;

/** What may be logged of a failure. The driver's own message quotes the query's parameters. */
export function failureFields(error: unknown): LogFields {
  return error instanceof ConnectionFailure ? { reason: error.message } : errorFields(error);
}

/** Connects on first use and again after a failure, so that boards work with the database down. */
export class Database implements OnApplicationShutdown {
  /** Run on each new connection. One that throws keeps the connection from being used. */
  readonly checks: ((sql: Sql) => Promise<void>)[] = [];
  private connection?: Promise<Connection>;

  constructor(
    private readonly connect: () => Promise<Connection>,
    private readonly log: Log,
  ) {}

  /** Runs queries. Any failure becomes a 503. */
  async run<T>(work: (sql: Sql) => PromiseLike<T>): Promise<T> {
    try {
      return await work((await this.connected()).sql);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      this.log.write('error', 'database_failed', failureFields(error));
      throw new Refusal(503, 'database_unavailable', 'The server’s database is not answering.');
    }
  }

  /** Waits out an outage, and fails on anything that only other settings can cure. */
  async open(): Promise<void> {
    for (;;) {
      try {
        return void (await this.connected());
      } catch (error) {
        if (error instanceof ConnectionFailure && error.lasting) throw error;
        await sleep(RETRY_MS, null, { ref: false });
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    const connection = await this.connection?.catch(() => undefined);
    await connection?.close();
  }

  private async connected(): Promise<Connection> {
    const pending = this.connection ?? this.reconnect();
    const connection = await pending;
    if (!connection.isDead?.()) return connection;
    return pending === this.connection ? this.reconnect(connection) : this.connected();
  }

  private reconnect(dead?: Connection): Promise<Connection> {
    return (this.connection = this.connectChecked(dead).catch((error: unknown) => {
      this.connection = undefined;
      throw error;
    }));
  }

  private async connectChecked(dead?: Connection): Promise<Connection> {
    await dead?.close();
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
