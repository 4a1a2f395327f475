import { performance } from 'node:perf_hooks';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { HttpError } from './http-error';

export const MAX_WAITING_PER_CLIENT = 500;
/** A thread that is never idle still gives the tasks one part in this many of its time. */
const MAX_PAUSE_FACTOR = 20;

const idleMs = (): number => performance.eventLoopUtilization().idle;

/**
 * Runs costly synchronous work without holding up other requests. Tasks run one at a time, clients
 * take turns, and after each task the thread must be idle for as long as it took.
 */
export class LowPriorityQueue {
  private readonly running = new Mutex();
  private readonly clients = new Map<string, { turn: Mutex; waiting: number }>();
  /** The pause ends at this total of idle time, or else at this moment. */
  private pauseEnd = { idleMs: 0, at: 0 };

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
    while (this.pauseLeftMs() >= 1) await sleep(this.pauseLeftMs());
    await nextTurn();
    const startedAt = performance.now();
    try {
      return task();
    } finally {
      const tookMs = performance.now() - startedAt;
      this.pauseEnd = { idleMs: idleMs() + tookMs, at: startedAt + MAX_PAUSE_FACTOR * tookMs };
    }
  }

  private pauseLeftMs(): number {
    return Math.min(this.pauseEnd.idleMs - idleMs(), this.pauseEnd.at - performance.now());
  }
}
