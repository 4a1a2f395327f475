import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { errorFields, Log } from '../../common/log';
import { redactSourceUrl } from '../../common/read-source';
import { replaceFile } from '../../common/replace-file';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import type { Snapshot } from '../../domain/runs/run';
import {
  decodeSnapshot,
  encodeSnapshot,
  SNAPSHOT_FORMAT,
  type PollerState,
  type SnapshotMessage,
} from './snapshot-message';

/**
 * Keeps the last snapshot on disk, so that a restart in an outage forgets nothing. On PostgreSQL the
 * published snapshot does that, and this does nothing. Its failures are logged, and stop no poll.
 */
@Injectable()
export class SnapshotStore {
  private readonly path?: string;

  constructor(
    private readonly log: Log,
    @Inject(SETTINGS) settings: Settings,
  ) {
    const { DATABASE_URL, DATA_DIR, OPERATOR, GTFS_SOURCE = '', GTFS_RT_SOURCES = [] } = settings;
    const sources = [GTFS_SOURCE, ...GTFS_RT_SOURCES].map(redactSourceUrl);
    const key = hash('sha256', JSON.stringify([SNAPSHOT_FORMAT, sources])).slice(0, 16);
    if (!DATABASE_URL) this.path = join(DATA_DIR, 'live', `${OPERATOR}-${key}.gz`);
  }

  async load(): Promise<SnapshotMessage | undefined> {
    try {
      return this.path === undefined ? undefined : await decodeSnapshot(await readFile(this.path));
    } catch (error) {
      const fields = errorFields(error);
      if (fields.code !== 'ENOENT') this.log.write('warn', 'snapshot_not_read', fields);
      return undefined;
    }
  }

  async save(snapshot: Snapshot, poller: PollerState): Promise<void> {
    try {
      if (this.path) await replaceFile(this.path, await encodeSnapshot(snapshot, poller));
    } catch (error) {
      this.log.write('warn', 'snapshot_not_saved', errorFields(error));
    }
  }
}
