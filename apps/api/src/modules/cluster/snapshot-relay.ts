import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gunzip, gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import type { Snapshot } from '../../domain/runs/run';
import { HistoryService } from '../history/history.service';
import { LiveService } from '../live/live.service';
import { Poller, type PollerState } from '../live/poller';
import { TimetableService } from '../timetable/timetable.service';
import type { Publication, LeaderLock } from './leader-lock';

/** Raise this with any change to `Bulletin` or to what it holds. Each format has its own poller. */
export const SNAPSHOT_FORMAT = 2;

const HISTORY_TIMEOUT_MS = 2000;

/** The whole snapshot is sent, since it carries what earlier polls showed and a reading does not. */
interface SnapshotMessage {
  edition: string;
  snapshot: Omit<Snapshot, 'timetable'>;
  poller: PollerState;
}

/** Carries what the poller knows to the other backends, through the database. */
@Injectable()
export class SnapshotRelay {
  /** The version of the last bulletin that this backend made or read. */
  private version?: string;
  private encoded?: { snapshot: Snapshot; failures: number; rows: Publication[] };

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

  /** Takes up the latest bulletin, and its edition of the timetable. */
  async catchUp(lock: LeaderLock): Promise<void> {
    const { live: version } = await lock.versions();
    const body = version && version !== this.version && (await lock.read('live', version));
    if (!body) return;
    const { edition, snapshot, poller }: SnapshotMessage = deserialize(
      await promisify(gunzip)(body),
    );
    if (this.live.acceptsLeaderSnapshot(snapshot)) {
      if (edition !== this.timetables.current?.edition) {
        const copy = await lock.read('timetable', edition);
        if (!copy) return;
        await this.timetables.adopt(copy);
      }
      this.live.applyLeaderSnapshot(snapshot);
      this.poller.resume(poller);
      // A backend that starts as the poller may find a bulletin days old, and is not ready on that.
      if (!lock.holdsLock) this.poller.hasPolled = true;
    }
    this.version = version;
    this.encoded = undefined;
  }

  private async encode({ timetable, ...snapshot }: Snapshot): Promise<Publication[]> {
    const { edition } = timetable;
    const copy = this.timetables.serialized(timetable);
    const message: SnapshotMessage = { edition, snapshot, poller: this.poller.state };
    const [body] = await Promise.all([
      promisify(gzip)(serialize(message), { level: 1 }),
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
