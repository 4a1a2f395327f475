import type { OnApplicationShutdown } from '@nestjs/common';
import { Refusal } from '../http/refusal';
import { errorFields, type Log } from '../log';
import type { Connection, Sql } from './connections';

/** Connects on first use and again after a failure, so that boards work with the database down. */
export class Database implements OnApplicationShutdown {
  private connection?: Promise<Connection>;

  constructor(
    private readonly connect: () => Promise<Connection>,
    private readonly log: Log,
  ) {}

  /** Runs queries. Any failure becomes a 503, since the driver's message quotes the parameters. */
  async run<T>(work: (sql: Sql) => PromiseLike<T>): Promise<T> {
    try {
      this.connection ??= this.connect().catch((error: unknown) => {
        this.connection = undefined;
        throw error;
      });
      return await work((await this.connection).sql);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      this.log.write('error', 'database_failed', errorFields(error));
      throw new Refusal(503, 'database_unavailable', 'The server’s database is not answering.');
    }
  }

  async onApplicationShutdown(): Promise<void> {
    const connection = await this.connection?.catch(() => undefined);
    await connection?.close();
  }
}
