import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gunzip, gzip } from 'node:zlib';
import { isUrl } from '../../common/read-source';
import { replaceFile } from '../../common/replace-file';
import type { PackedTimetable } from '../../domain/timetable/packed';
import type { TimetableSource } from './load-timetable';
import { upgradeEdition, type EditionFormat1 } from './upgrade-edition';

/** Raise this with any change to `PackedTimetable`, and convert a released format on reading. */
export const EDITION_FORMAT = 3;

/** What `EditionStore` writes, and what one backend hands to another. */
export async function serializeEdition(packed: PackedTimetable): Promise<Uint8Array> {
  // Small buffers share their memory, and so cannot be handed to another thread.
  return new Uint8Array(await promisify(gzip)(serialize(packed), { level: 1 }));
}

/** Gzip's checksum makes a damaged copy fail. */
export async function deserializeEdition(bytes: Uint8Array): Promise<PackedTimetable> {
  const stored: PackedTimetable | EditionFormat1 = deserialize(await promisify(gunzip)(bytes));
  return 'indexes' in stored ? stored : upgradeEdition(stored);
}

/** The last good edition of one operator and source, on disk. */
export class EditionStore {
  private readonly path: string;
  private readonly format1Path: string;

  constructor(dataDir: string, operator: string, { source, innerZip }: TimetableSource) {
    function pathOf(format: number): string {
      const origin = JSON.stringify([format, isUrl(source) ? source : resolve(source), innerZip]);
      const key = createHash('sha256').update(origin).digest('hex').slice(0, 16);
      return join(dataDir, 'timetables', `${operator}-${key}.gz`);
    }
    this.path = pathOf(EDITION_FORMAT);
    this.format1Path = pathOf(1);
  }

  /** Null when there is none. */
  async read(): Promise<Uint8Array | null> {
    for (const path of [this.path, this.format1Path]) {
      try {
        return await readFile(path);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      }
    }
    return null;
  }

  write(bytes: Uint8Array): Promise<void> {
    return replaceFile(this.path, bytes);
  }
}
