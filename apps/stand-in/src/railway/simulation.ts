import type { createBackend } from '@rail/api/backend';
import { Clock } from '@rail/api/common/clock';
import { DAY_MS } from '@rail/api/domain/timetable/zone';
import { HistoryService } from '@rail/api/modules/history/history.service';
import { Poller } from '@rail/api/modules/live/poller';
import { TimetableService } from '@rail/api/modules/timetable/timetable.service';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { seconds } from './feed';
import { Railway } from './railway';

const HISTORY_MS = 28 * DAY_MS;

class MovableClock extends Clock {
  aheadMs = 0;

  override now(): number {
    return super.now() + this.aheadMs;
  }
}

/** The railway, its clock and its feed, joined to the backend that watches them. */
export class Simulation {
  readonly clock: MovableClock;
  feedUp = true;
  private joined?: { railway: Railway; history: HistoryService; poller: Poller };

  constructor(startsAt?: string) {
    this.clock = new MovableClock(startsAt);
  }

  get railway(): Railway {
    return this.joined!.railway;
  }

  /** The trains run to the timetable as the backend read it, so the feed is empty until then. */
  feed(): Buffer | null {
    if (!this.feedUp) return null;
    const now = this.clock.now();
    // Undated, the empty feed could seem newer than a first real one in the same second.
    return this.joined?.railway.feedAt(now) ?? encodeFeed({ timestamp: seconds(now) }, []);
  }

  /** Gives a started backend four weeks of history and its first live reading. */
  async join(backend: Awaited<ReturnType<typeof createBackend>>): Promise<void> {
    const timetables = backend.get(TimetableService);
    await timetables.check();
    this.joined = {
      railway: new Railway(timetables.require()),
      history: backend.get(HistoryService),
      poller: backend.get(Poller),
    };
    this.recordSince(this.clock.now() - HISTORY_MS);
    await this.publish();
  }

  /** Moves the clock on. The runs that end meanwhile are recorded, so history has no gap. */
  skipAhead(ms: number): void {
    const from = this.clock.now();
    this.clock.aheadMs += ms;
    this.recordSince(from);
  }

  publish(): Promise<void> {
    return this.joined!.poller.pollNow();
  }

  private recordSince(from: number): void {
    const { railway, history } = this.joined!;
    for (const snapshot of railway.pastBetween(from, this.clock.now())) history.record(snapshot);
  }
}
