import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type { Snapshot } from '../../domain/runs/run';
import { HistoryService } from '../history/history.service';
import { LiveService } from '../live/live.service';
import { Poller } from '../live/poller';
import { decodeSnapshot, encodeSnapshot } from '../live/snapshot-message';
import { TimetableService } from '../timetable/timetable.service';
import type { ClusterPublication, LeaderLock } from './leader-lock';

const HISTORY_TIMEOUT_MS = 2000;

/** Carries what the poller knows to the other backends, through the database. */
@Injectable()
export class SnapshotRelay {
  /** The version of the last message that this backend made or read. */
  private version?: string;
  private encoded?: { snapshot: Snapshot; failures: number; rows: ClusterPublication[] };

  constructor(
    private readonly timetables: TimetableService,
    private readonly live: LiveService,
    private readonly poller: Poller,
    private readonly history: HistoryService,
  ) {}

  /** Writes whatever the database lacks, which after its crash is everything. */
  async publish(lock: LeaderLock): Promise<void> {
    const { snapshot } = this.live;
    const { failures, hasPolled } = this.poller;
    if (!snapshot || !hasPolled) return;
    if (snapshot !== this.encoded?.snapshot || failures !== this.encoded.failures) {
      this.encoded = { snapshot, failures, rows: await this.encode(snapshot) };
    }
    const stored = await lock.versions();
    await lock.write(this.encoded.rows.filter(({ topic, version }) => stored[topic] !== version));
  }

  /** Takes up the latest message, and its edition of the timetable. */
  async catchUp(lock: LeaderLock): Promise<void> {
    const { live: version } = await lock.versions();
    const body = version && version !== this.version && (await lock.read('live', version));
    if (!body) return;
    const { edition, snapshot, poller } = await decodeSnapshot(body);
    if (this.live.acceptsSnapshot(snapshot)) {
      if (edition !== this.timetables.current?.edition) {
        const copy = await lock.read('timetable', edition);
        if (!copy) return;
        await this.timetables.adopt(copy);
      }
      this.live.applySnapshot(snapshot);
      this.poller.resume(poller);
      // A backend that starts as the poller may find a message days old, and is not ready on that.
      if (!lock.holdsLock) this.poller.hasPolled = true;
    }
    this.version = version;
    this.encoded = undefined;
  }

  private async encode(snapshot: Snapshot): Promise<ClusterPublication[]> {
    const { timetable } = snapshot;
    const { edition } = timetable;
    const copy = this.timetables.serialized(timetable);
    const [body] = await Promise.all([
      encodeSnapshot(snapshot, this.poller.state),
      // History goes first, so that a backend that joins later finds what led up to this.
      Promise.race([this.history.settled(), sleep(HISTORY_TIMEOUT_MS, null, { ref: false })]),
    ]);
    this.version = randomUUID();
    return [
      { topic: 'timetable', version: edition, body: copy },
      { topic: 'live', version: this.version, body },
    ];
  }
}
