import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable } from '@nestjs/common';
import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import { Database, failureFields } from '../../common/database/database';
import { Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { Poller } from '../live/poller';
import { EDITION_FORMAT } from '../timetable/kept-edition';
import { START_PATIENCE_MS, TimetableService } from '../timetable/timetable.service';
import { BULLETIN_FORMAT, Relay } from './relay';
import { Seat, SILENCE_MS } from './seat';

const BEAT_MS = 500;
/** When the database returns, the poller that carried on gets this long to take its lock again. */
const HEAD_START_MS = 3000;

export const ROLES = ['poller', 'follower'] as const;
type Role = (typeof ROLES)[number];

/** Backends work together only if they serve the same railway, and can read each other's data. */
function clusterOf({ OPERATOR, GTFS_SOURCE, GTFS_INNER_ZIP }: Settings): string {
  const alike = [BULLETIN_FORMAT, EDITION_FORMAT, OPERATOR, GTFS_SOURCE, GTFS_INNER_ZIP];
  return hash('sha256', JSON.stringify(alike));
}

/**
 * Decides whether this backend reads the operator. On PostgreSQL the holder of a lock does, and
 * the others follow it. While the database cannot be reached, each keeps the role that it had.
 */
@Injectable()
export class Cluster implements OnApplicationBootstrap, OnModuleDestroy {
  role: Role = 'follower';
  /** True while this backend can neither publish nor follow. */
  cutOff = false;
  /** True once it has begun to shut down. */
  leaving = false;
  private readonly seat?: Seat;
  private hasJoined = false;
  private stopped = false;
  private mayLockFrom = 0;
  private checkedAt = 0;
  private beating = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly timetables: TimetableService,
    private readonly poller: Poller,
    private readonly relay: Relay,
    private readonly database: Database,
    private readonly log: Log,
    @Inject(SETTINGS) settings: Settings,
  ) {
    if (settings.DATABASE_URL) this.seat = new Seat(settings.DATABASE_URL, clusterOf(settings));
  }

  onApplicationBootstrap(): void {
    // The embedded database has one process, so there is no one to ask or to tell.
    if (this.seat) void this.beatNow(this.seat);
    else this.become('poller');
  }

  /** Hands the polling over, and follows for as long as requests still come. */
  leave(): void {
    this.leaving = true;
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    await this.beating;
    clearTimeout(this.timer);
    this.seat?.leave();
  }

  private beatNow(seat: Seat): Promise<void> {
    return (this.beating = this.beating.then(async () => {
      if (this.stopped) return;
      clearTimeout(this.timer);
      const began = performance.now();
      await this.beat(seat).then(
        () => this.regainTouch(),
        (error: unknown) => this.loseTouch(error),
      );
      this.checkedAt = began;
      this.timer = setTimeout(() => void this.beatNow(seat), BEAT_MS).unref();
    }));
  }

  private async beat(seat: Seat): Promise<void> {
    await seat.attend();
    // The first use of the database makes its tables.
    if (!this.hasJoined) await this.database.run(async () => {});
    if (this.leaving && seat.holdsLock) {
      this.become('follower');
      return this.relay.publish(seat).finally(() => seat.leave());
    }
    const waits = this.role === 'follower' && performance.now() < this.mayLockFrom;
    if (!seat.holdsLock && !waits && !this.leaving) await seat.tryLock();
    this.hasJoined = true;

    if (!seat.holdsLock) this.become('follower');
    try {
      // Also on taking over, so as to go on from the last poller's last word.
      if (this.role === 'follower') await this.relay.catchUp(seat);
    } finally {
      if (seat.holdsLock) this.become('poller');
    }
    if (seat.holdsLock) await this.relay.publish(seat);
  }

  private regainTouch(): void {
    if (this.cutOff) this.log.write('info', 'cluster_rejoined');
    this.cutOff = false;
  }

  private loseTouch(error: unknown): void {
    if (!this.cutOff) this.log.write('error', 'cluster_cut_off', failureFields(error));
    this.cutOff = true;
    this.mayLockFrom = performance.now() + HEAD_START_MS;
    // A backend that has never reached the database has no one to follow, and would stay empty.
    if (!this.hasJoined) this.become('poller');
  }

  private become(role: Role): void {
    if (role === this.role || this.stopped) return;
    this.role = role;
    if (this.seat) this.log.write('info', 'role_changed', { role });
    if (role === 'poller') return this.lead();
    this.timetables.follow();
    this.poller.stop();
  }

  private lead(): void {
    const checked = this.timetables.lead();
    // An edition inherited at a start, like a kept one, gives the source a chance to replace it.
    const inherited = this.timetables.current && !this.poller.hasPolled;
    const begun =
      inherited && Promise.race([checked, sleep(START_PATIENCE_MS, null, { ref: false })]);
    this.poller.start(async () => {
      await begun;
      await this.checkRole();
    });
  }

  /** A process that was frozen has been replaced, and must learn that before it polls. */
  private async checkRole(): Promise<void> {
    if (this.seat && performance.now() - this.checkedAt > SILENCE_MS) await this.beatNow(this.seat);
  }
}
