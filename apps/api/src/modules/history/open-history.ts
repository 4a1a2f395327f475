import 'reflect-metadata';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { HttpError } from '../../common/http/http-error';
import type { Settings } from '../../common/settings/settings';
import { InfraModule } from '../../common/infra.module';
import { HistoryRepository } from './history.repository';

@Module({ providers: [HistoryRepository] })
class CommandModule {}

/** Opens a deployment's history for a command, and closes it afterwards. */
export async function withHistoryRepository<T>(
  settings: Settings,
  work: (repository: HistoryRepository) => Promise<T>,
): Promise<T> {
  const context = await NestFactory.createApplicationContext(
    { module: CommandModule, imports: [InfraModule.forRoot({ settings })] },
    { logger: false },
  );
  try {
    return await work(context.get(HistoryRepository));
  } catch (cause) {
    if (!(cause instanceof HttpError)) throw cause;
    const advice = settings.DATABASE_URL
      ? 'Check DATABASE_URL.'
      : 'The embedded one serves one process at a time: stop any server that uses this DATA_DIR.';
    throw new Error(`The database is not answering. ${advice}`, { cause });
  } finally {
    await context.close();
  }
}
