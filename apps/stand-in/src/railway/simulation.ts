import type { createBackend } from '@rail/api/backend';
import { Clock } from '@rail/api/common/clock';
import { DAY_MS } from '@rail/api/domain/timetable/time-zone';
import { HistoryService } from '@rail/api/modules/history/history.service';
import { Poller } from '@rail/api/modules/live/poller';
import { TimetableService } from '@rail/api/modules/timetable/timetable.service';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { toSeconds } from './feed';
import { SimulatedRailway } from './simulated-railway';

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
  private feedEmpty = false;
  private frozenFeed?: Buffer;
  private attached?: { railway: SimulatedRailway; history: HistoryService; poller: Poller };

  constructor(startsAt?: string) {
    this.clock = new MovableClock(startsAt);
  }

  get railway(): SimulatedRailway {
    return this.attached!.railway;
  }

  /** The trains run to the timetable as the backend read it, so the feed is empty until then. */
  feed(): Buffer | null {
    if (!this.feedUp) return null;
    if (this.frozenFeed) return this.frozenFeed;
    const now = this.clock.now();
    if (this.attached && !this.feedEmpty) return this.attached.railway.feedAt(now);
    // Undated, the empty feed could seem newer than a first real one in the same second.
    return encodeFeed({ timestamp: toSeconds(now) }, []);
  }

  /** An empty feed has a fresh header and no entities. A frozen one keeps giving what it has now. */
  setFeed({ up, empty, frozen }: { up: boolean; empty: boolean; frozen: boolean }): void {
    this.feedUp = up;
    this.feedEmpty = empty;
    this.frozenFeed = frozen ? this.railway.feedAt(this.clock.now()) : undefined;
  }

  /** Gives a started backend four weeks of history and its first poll. */
  async attach(backend: Awaited<ReturnType<typeof createBackend>>): Promise<void> {
    const timetables = backend.get(TimetableService);
    await timetables.check();
    this.attached = {
      railway: new SimulatedRailway(timetables.require()),
      history: backend.get(HistoryService),
      poller: backend.get(Poller),
    };
    this.recordSince(this.clock.now() - HISTORY_MS);
    await this.publish();
  }

  /** Moves the clock on. The runs that end meanwhile are recorded, so history has no gap. */
  advanceClock(ms: number): void {
    const from = this.clock.now();
    this.clock.aheadMs += ms;
    this.recordSince(from);
  }

  publish(): Promise<void> {
    return this.attached!.poller.pollNow();
  }

  private recordSince(from: number): void {
    const { railway, history } = this.attached!;
    for (const snapshot of railway.snapshotsBetween(from, this.clock.now()))
      history.record(snapshot);
  }
}
