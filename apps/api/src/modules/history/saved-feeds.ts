import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readFileOrUrl } from '../../common/read-source';
import { buildSnapshot, emptySnapshot } from '../../domain/runs/build-snapshot';
import type { Snapshot } from '../../domain/runs/run';
import type { Timetable } from '../../domain/timetable/timetable';
import {
  MAX_FEED_BYTES,
  mergeFeeds,
  parseFeed,
  type ParsedFeed,
} from '../../operators/gtfs/realtime-reader';
import type { RealtimeDialect } from '../../operators/gtfs/realtime-trains';

const LIMITS = { maxBytes: MAX_FEED_BYTES, timeoutMs: 30_000 };

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch((cause) => {
    throw new Error(`${folder} is not a folder that can be read.`, { cause });
  });
  return entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** A folder of saved GTFS-Realtime files. Only one moment's files are in memory at a time. */
export class SavedFeeds {
  /** The files that hold trip updates, by header time. */
  readonly files: { path: string; at: number }[] = [];
  /** Why each unusable file was left out. */
  readonly skipReasons: string[] = [];

  private constructor(private readonly dialect: RealtimeDialect) {}

  static async open(folder: string, dialect: RealtimeDialect): Promise<SavedFeeds> {
    const feeds = new SavedFeeds(dialect);
    for (const path of await filesIn(folder)) {
      try {
        const { publishedAt: at, hasTripUpdates, trains, alerts } = await feeds.read(path);
        if (Number.isNaN(at)) throw new Error('Its header has no time.');
        // An empty feed says that the last trains have gone. Positions and alerts prove nothing.
        if (hasTripUpdates || trains.length + alerts.length === 0) feeds.files.push({ path, at });
      } catch (error) {
        feeds.skipReasons.push(`${path} was left out. ${(error as Error).message}`);
      }
    }
    feeds.files.sort((a, b) => a.at - b.at);
    return feeds;
  }

  /** The snapshots that a backend would have made, had it polled each file at its header time. */
  async *snapshots(timetable: Timetable): AsyncGenerator<Snapshot> {
    let snapshot = emptySnapshot(timetable);
    const updates: ParsedFeed[] = [];
    for (const [index, { path, at }] of this.files.entries()) {
      updates.push(await this.read(path));
      if (this.files[index + 1]?.at === at) continue;
      yield (snapshot = buildSnapshot(snapshot, timetable, mergeFeeds(updates.splice(0)), at));
    }
  }

  private async read(path: string): Promise<ParsedFeed> {
    // A saved file has no time of fetching to fall back on.
    return parseFeed(await readFileOrUrl(path, LIMITS), NaN, this.dialect);
  }
}
