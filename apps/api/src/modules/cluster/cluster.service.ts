import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable } from '@nestjs/common';
import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import { Database, databaseErrorFields } from '../../common/database/database';
import { Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { Poller } from '../live/poller';
import { SNAPSHOT_FORMAT } from '../live/snapshot-message';
import { EDITION_FORMAT } from '../timetable/edition-store';
import { STARTUP_WAIT_MS, TimetableService } from '../timetable/timetable.service';
import { SnapshotRelay } from './snapshot-relay';
import { LeaderLock, LEADER_TIMEOUT_MS } from './leader-lock';

const HEARTBEAT_MS = 500;
/** When the database returns, the poller that carried on gets this long to take its lock again. */
const RELOCK_GRACE_MS = 3000;

export const CLUSTER_ROLES = ['poller', 'follower'] as const;
type Role = (typeof CLUSTER_ROLES)[number];

/** Backends work together only if they serve the same railway, and can read each other's data. */
function clusterId({ OPERATOR, GTFS_SOURCE, GTFS_INNER_ZIP }: Settings): string {
  const alike = [SNAPSHOT_FORMAT, EDITION_FORMAT, OPERATOR, GTFS_SOURCE, GTFS_INNER_ZIP];
  return hash('sha256', JSON.stringify(alike));
}

/**
 * Decides whether this backend reads the operator. On PostgreSQL the holder of a lock does, and
 * the others follow it. While the database cannot be reached, each keeps the role that it had.
 */
@Injectable()
export class ClusterService implements OnApplicationBootstrap, OnModuleDestroy {
  role: Role = 'follower';
  /** True while this backend can neither publish nor follow. */
  cutOff = false;
  /** True once it has begun to shut down. */
  leaving = false;
  private readonly lock?: LeaderLock;
  private hasJoined = false;
  private stopped = false;
  private mayLockFrom = 0;
  private checkedAt = 0;
  private readonly heartbeats = new Mutex();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly timetables: TimetableService,
    private readonly poller: Poller,
    private readonly relay: SnapshotRelay,
    private readonly database: Database,
    private readonly log: Log,
    @Inject(SETTINGS) settings: Settings,
  ) {
    if (settings.DATABASE_URL)
      this.lock = new LeaderLock(settings.DATABASE_URL, clusterId(settings));
  }

  onApplicationBootstrap(): void {
    // The embedded database has one process, so there is no one to ask or to tell.
    if (this.lock) void this.queueHeartbeat(this.lock);
    else this.setRole('poller');
  }

  /** Hands the polling over, and follows for as long as requests still come. */
  leave(): void {
    this.leaving = true;
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    await this.heartbeats.waitForUnlock();
    clearTimeout(this.timer);
    this.lock?.release();
  }

  private queueHeartbeat(lock: LeaderLock): Promise<void> {
    return this.heartbeats.runExclusive(async () => {
      if (this.stopped) return;
      clearTimeout(this.timer);
      const began = performance.now();
      await this.heartbeat(lock).then(
        () => this.onConnected(),
        (error: unknown) => this.onDisconnected(error),
      );
      this.checkedAt = began;
      this.timer = setTimeout(() => void this.queueHeartbeat(lock), HEARTBEAT_MS).unref();
    });
  }

  private async heartbeat(lock: LeaderLock): Promise<void> {
    await lock.keepAlive();
    // The first use of the database makes its tables.
    if (!this.hasJoined) await this.database.run(async () => {});
    if (this.leaving && lock.holdsLock) {
      this.setRole('follower');
      return this.relay.publish(lock).finally(() => lock.release());
    }
    const waits = this.role === 'follower' && performance.now() < this.mayLockFrom;
    if (!lock.holdsLock && !waits && !this.leaving) await lock.tryLock();
    this.hasJoined = true;

    if (!lock.holdsLock) this.setRole('follower');
    try {
      // Also on taking over, so as to continue from what the previous poller last published.
      if (this.role === 'follower') await this.relay.catchUp(lock);
    } finally {
      if (lock.holdsLock) this.setRole('poller');
    }
    if (lock.holdsLock) await this.relay.publish(lock);
  }

  private onConnected(): void {
    if (this.cutOff) this.log.write('info', 'cluster_rejoined');
    this.cutOff = false;
  }

  private onDisconnected(error: unknown): void {
    if (!this.cutOff) this.log.write('error', 'cluster_cut_off', databaseErrorFields(error));
    this.cutOff = true;
    this.mayLockFrom = performance.now() + RELOCK_GRACE_MS;
    // A backend that has never reached the database has no one to follow, and would stay empty.
    if (!this.hasJoined) this.setRole('poller');
  }

  private setRole(role: Role): void {
    if (role === this.role || this.stopped) return;
    this.role = role;
    if (this.lock) this.log.write('info', 'role_changed', { role });
    if (role === 'poller') return this.startPolling();
    this.timetables.follow();
    this.poller.stop();
  }

  private startPolling(): void {
    const checked = this.timetables.lead();
    // An edition inherited at a start, like a stored one, gives the source a chance to replace it.
    const inherited = this.timetables.current && !this.poller.hasPolled;
    const begun =
      inherited && Promise.race([checked, sleep(STARTUP_WAIT_MS, null, { ref: false })]);
    this.poller.start(async () => {
      await begun;
      await this.checkRole();
    });
  }

  /** A process that was frozen has been replaced, and must learn that before it polls. */
  private async checkRole(): Promise<void> {
    if (this.lock && performance.now() - this.checkedAt > LEADER_TIMEOUT_MS)
      await this.queueHeartbeat(this.lock);
  }
}
