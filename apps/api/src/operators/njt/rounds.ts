import type { Clock } from '../../common/clock';

/** One call that is to be made again and again. */
export interface Errand {
  key: string;
  everyMs: number;
  run(): Promise<void>;
}

const AT_ONCE = 4;
/** What a round has not begun by then waits for the next poll. */
const ROUND_MS = 4000;
/** So many failures are an outage, and more calls would only waste the day's allowance. */
const MAX_FAILURES = 4;
const RETRY_MS = 55_000;
const FORGET_MS = 48 * 3_600_000;

/** Runs the errands that are due, and remembers when each last ran. */
export class Rounds {
  last = new Map<string, { at: number; failed: boolean }>();

  constructor(private readonly clock: Clock) {}

  /** When an errand last worked, or 0 if its last try failed. */
  doneAt(key: string): number {
    const last = this.last.get(key);
    return last && !last.failed ? last.at : 0;
  }

  /** Earlier groups come first, and within a group whatever has waited longest. */
  async run(groups: Errand[][]): Promise<{ done: number; failures: Error[] }> {
    const began = this.clock.now();
    for (const [key, { at }] of this.last) if (began - at > FORGET_MS) this.last.delete(key);
    const queue = groups.flatMap((errands) =>
      errands
        .filter((errand) => this.dueAt(errand) <= began)
        .sort((a, b) => this.dueAt(a) - this.dueAt(b)),
    );
    const result = { done: 0, failures: [] as Error[] };
    const work = async (): Promise<void> => {
      while (result.failures.length < MAX_FAILURES && this.clock.now() - began < ROUND_MS) {
        const errand = queue.shift();
        if (!errand) return;
        try {
          await errand.run();
          result.done += 1;
          this.last.set(errand.key, { at: began, failed: false });
        } catch (error) {
          result.failures.push(error as Error);
          this.last.set(errand.key, { at: began, failed: true });
        }
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    return result;
  }

  private dueAt({ key, everyMs }: Errand): number {
    const last = this.last.get(key);
    return last ? last.at + (last.failed ? Math.min(everyMs, RETRY_MS) : everyMs) : 0;
  }
}
