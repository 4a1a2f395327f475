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
import type { Publication, Seat } from './seat';

/** Raise this with any change to `Bulletin` or to what it holds. Each format has its own poller. */
export const BULLETIN_FORMAT = 1;

const HISTORY_PATIENCE_MS = 2000;

/** The whole snapshot is sent, since it carries what earlier polls showed and a reading does not. */
interface Bulletin {
  edition: string;
  snapshot: Omit<Snapshot, 'timetable'>;
  poller: PollerState;
}

/** Carries what the poller knows to the other backends, through the database. */
@Injectable()
export class Relay {
  /** The version of the last bulletin that this backend made or read. */
  private version?: string;
  private made?: { snapshot: Snapshot; failures: number; rows: Publication[] };

  constructor(
    private readonly timetables: TimetableService,
    private readonly live: LiveService,
    private readonly poller: Poller,
    private readonly history: HistoryService,
  ) {}

  /** Writes whatever the database lacks, which after its crash is everything. */
  async publish(seat: Seat): Promise<void> {
    const { snapshot } = this.live;
    const { failures, hasPolled } = this.poller;
    if (!snapshot || !hasPolled) return;
    if (snapshot !== this.made?.snapshot || failures !== this.made.failures) {
      this.made = { snapshot, failures, rows: await this.rowsOf(snapshot) };
    }
    const stored = await seat.versions();
    await seat.write(this.made.rows.filter(({ topic, version }) => stored[topic] !== version));
  }

  /** Takes up the latest bulletin, and its edition of the timetable. */
  async catchUp(seat: Seat): Promise<void> {
    const { live: version } = await seat.versions();
    const body = version && version !== this.version && (await seat.read('live', version));
    if (!body) return;
    const { edition, snapshot, poller }: Bulletin = deserialize(await promisify(gunzip)(body));
    if (this.live.wouldFollow(snapshot)) {
      if (edition !== this.timetables.current?.edition) {
        const copy = await seat.read('timetable', edition);
        if (!copy) return;
        await this.timetables.adopt(copy);
      }
      this.live.follow(snapshot);
      this.poller.resume(poller);
      // A backend that starts as the poller may find a bulletin days old, and is not ready on that.
      if (!seat.holdsLock) this.poller.hasPolled = true;
    }
    this.version = version;
    this.made = undefined;
  }

  private async rowsOf({ timetable, ...snapshot }: Snapshot): Promise<Publication[]> {
    const { edition } = timetable;
    const copy = this.timetables.copyOf(timetable);
    const bulletin: Bulletin = { edition, snapshot, poller: this.poller.state };
    const [body] = await Promise.all([
      promisify(gzip)(serialize(bulletin), { level: 1 }),
      // History goes first, so that a backend that joins later finds what led up to this.
      Promise.race([this.history.settled(), sleep(HISTORY_PATIENCE_MS, null, { ref: false })]),
    ]);
    this.version = randomUUID();
    return [
      { topic: 'timetable', version: edition, body: copy },
      { topic: 'live', version: this.version, body },
    ];
  }
}
