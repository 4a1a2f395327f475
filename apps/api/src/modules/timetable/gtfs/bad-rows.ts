import { GTFS_FEED_LIMITS } from './limits';

const MAX_LISTED = 20;

/** A fault in one row. It costs that row, or its trip, and not the edition. */
export class RowError extends Error {
  constructor(file: string, line: number, problem: string) {
    super(`${file} line ${line}: ${problem}.`);
  }
}

/** The faults found in a feed's rows. */
export class BadRows {
  private count = 0;
  private readonly losses: string[] = [];
  private readonly others: string[] = [];

  /** `isLoss` is false where riders lose no train or stop, as with a wrong colour. */
  add({ message }: RowError, isLoss = true): void {
    const list = isLoss ? this.losses : this.others;
    if (list.length < MAX_LISTED) list.push(message);
    if ((this.count += 1) > GTFS_FEED_LIMITS.badRows) {
      throw new Error(`The feed has over ${GTFS_FEED_LIMITS.badRows} bad rows. ${message}`);
    }
  }

  /** An error that refuses the edition, and names the first rows that were lost. */
  refusal(reason: string): Error {
    return new Error([reason, ...this.losses.slice(0, 3)].join(' '));
  }

  /** Refuses an edition in which bad rows have spoiled more than a few of the trips or stops. */
  checkLoss(what: string, invalidCount: number, total: number): void {
    if (
      invalidCount <= Math.max(GTFS_FEED_LIMITS.invalidCount, total * GTFS_FEED_LIMITS.invalidShare)
    )
      return;
    throw this.refusal(`Bad rows spoil ${invalidCount} of ${total} ${what}.`);
  }

  warnings(): string[] {
    const listed = [...this.losses, ...this.others].slice(0, MAX_LISTED);
    const more = this.count - listed.length;
    return more > 0 ? [...listed, `${more} more rows are bad.`] : listed;
  }
}
