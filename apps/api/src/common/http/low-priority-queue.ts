import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { HttpError } from './http-error';

export const MAX_WAITING_PER_CLIENT = 500;

/**
 * Runs costly synchronous work without holding up other requests. Tasks run one at a time, each is
 * followed by a pause as long as it took, and clients take turns.
 */
export class LowPriorityQueue {
  private readonly running = new Mutex();
  private readonly clients = new Map<string, { turn: Mutex; waiting: number }>();
  private pauseUntil = 0;

  async run<Result>(clientKey: string, task: () => Result): Promise<Result> {
    const client = this.clients.get(clientKey) ?? { turn: new Mutex(), waiting: 0 };
    if (client.waiting >= MAX_WAITING_PER_CLIENT) {
      throw new HttpError(429, 'too_many_requests', 'Too many requests at once. Try again soon.');
    }
    this.clients.set(clientKey, client);
    client.waiting += 1;
    try {
      return await client.turn.runExclusive(() =>
        this.running.runExclusive(() => this.runAfterPause(task)),
      );
    } finally {
      if ((client.waiting -= 1) === 0) this.clients.delete(clientKey);
    }
  }

  private async runAfterPause<Result>(task: () => Result): Promise<Result> {
    const pauseMs = this.pauseUntil - performance.now();
    if (pauseMs >= 1) await sleep(pauseMs);
    await nextTurn();
    const startedAt = performance.now();
    try {
      return task();
    } finally {
      const endedAt = performance.now();
      this.pauseUntil = endedAt + (endedAt - startedAt);
    }
  }
}
