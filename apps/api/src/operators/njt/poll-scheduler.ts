import type { Clock } from '../../common/clock';

/** One request that is to be made again and again. */
export interface PollTask {
  key: string;
  intervalMs: number;
  run(): Promise<void>;
}

const CONCURRENCY = 4;
/** A task that has not begun by then waits for the next poll. */
const TIME_BUDGET_MS = 4000;
/** So many failures are an outage, and more requests would only waste the day's quota. */
const MAX_FAILURES = 4;
const RETRY_MS = 55_000;
const ATTEMPT_TTL_MS = 48 * 3_600_000;

/** Runs the tasks that are due, and remembers when each last ran. */
export class PollScheduler {
  lastAttempts = new Map<string, { at: number; failed: boolean }>();

  constructor(private readonly clock: Clock) {}

  /** When a task last worked, or 0 if its last try failed. */
  lastSuccessAt(key: string): number {
    const last = this.lastAttempts.get(key);
    return last && !last.failed ? last.at : 0;
  }

  /** Earlier groups come first, and within a group whatever has waited longest. */
  async run(groups: PollTask[][]): Promise<{ done: number; failures: Error[] }> {
    const startedAt = this.clock.now();
    for (const [key, { at }] of this.lastAttempts)
      if (startedAt - at > ATTEMPT_TTL_MS) this.lastAttempts.delete(key);
    const queue = groups.flatMap((tasks) =>
      tasks
        .filter((task) => this.dueAt(task) <= startedAt)
        .sort((a, b) => this.dueAt(a) - this.dueAt(b)),
    );
    const result = { done: 0, failures: [] as Error[] };
    const work = async (): Promise<void> => {
      while (
        result.failures.length < MAX_FAILURES &&
        this.clock.now() - startedAt < TIME_BUDGET_MS
      ) {
        const task = queue.shift();
        if (!task) return;
        try {
          await task.run();
          result.done += 1;
          this.lastAttempts.set(task.key, { at: startedAt, failed: false });
        } catch (error) {
          result.failures.push(error as Error);
          this.lastAttempts.set(task.key, { at: startedAt, failed: true });
        }
      }
    };
    await Promise.all(Array.from({ length: CONCURRENCY }, work));
    return result;
  }

  private dueAt({ key, intervalMs }: PollTask): number {
    const last = this.lastAttempts.get(key);
    return last ? last.at + (last.failed ? Math.min(intervalMs, RETRY_MS) : intervalMs) : 0;
  }
}
