import type { Clock } from '../common/clock';
import type { Database } from '../common/database/database';
import type { Log } from '../common/log';
import type { Settings } from '../common/settings/settings';
import type { FeedUpdate } from '../domain/runs/feed-update';
import type { Snapshot } from '../domain/runs/run';

export interface LiveSourceDeps {
  settings: Settings;
  log: Log;
  clock: Clock;
  database: Database;
}

export interface PollContext {
  /** The last snapshot, on the current timetable. */
  snapshot: Snapshot;
  now: number;
  /** Aborted when the poll has taken too long, or the server is stopping. */
  signal: AbortSignal;
}

/** One of a source's feeds, as `/health` shows it to anyone. */
export interface FeedHealth {
  /** The last part of its path, since the rest can hold a key. */
  name: string;
  ageSeconds: number | null;
  /** Why its last fetch brought nothing new. */
  problem: string | null;
}

/** An operator's live data. Only one `read` runs at a time, and one that throws is backed off. */
export interface LiveSource {
  /** Plain data that the source keeps between polls. It outlives a restart or a takeover. */
  memory?: unknown;
  health?(now: number): FeedHealth[];
  /** A source that asks for only part each time keeps the rest, and gives it again with its age. */
  read(context: PollContext): Promise<FeedUpdate>;
}
