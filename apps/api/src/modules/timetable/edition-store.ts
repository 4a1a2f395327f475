import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gunzip, gzip } from 'node:zlib';
import { isUrl } from '../../common/read-source';
import type { PackedTimetable } from '../../domain/timetable/packed';
import type { TimetableSource } from './load-timetable';

/** Raise this when an older copy is no longer a `PackedTimetable`. Such a copy is then ignored. */
export const EDITION_FORMAT = 1;

/** What `KeptEdition` writes, and what one backend hands to another. */
export async function serializeEdition(packed: PackedTimetable): Promise<Uint8Array> {
  // Small buffers share their memory, and so cannot be handed to another thread.
  return new Uint8Array(await promisify(gzip)(serialize(packed), { level: 1 }));
}

/** Gzip's checksum makes a damaged copy fail. */
export async function deserializeEdition(bytes: Uint8Array): Promise<PackedTimetable> {
  return deserialize(await promisify(gunzip)(bytes)) as PackedTimetable;
}

/** The last good edition of one operator and source, on disk. */
export class EditionStore {
  private readonly path: string;

  constructor(dataDir: string, operator: string, { source, innerZip }: TimetableSource) {
    const origin = JSON.stringify([
      EDITION_FORMAT,
      isUrl(source) ? source : resolve(source),
      innerZip,
    ]);
    const key = createHash('sha256').update(origin).digest('hex').slice(0, 16);
    this.path = join(dataDir, 'timetables', `${operator}-${key}.gz`);
  }

  /** Null when there is none. */
  async read(): Promise<Uint8Array | null> {
    try {
      return await readFile(this.path);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  /** The old copy stays until the new one is whole, so a crash or a full disk cannot spoil it. */
  async write(bytes: Uint8Array): Promise<void> {
    const tempPath = `${this.path}.${randomUUID()}`;
    await mkdir(dirname(this.path), { recursive: true });
    try {
      await writeFile(tempPath, bytes, { flush: true });
      await rename(tempPath, this.path);
    } finally {
      await rm(tempPath, { force: true });
    }
  }
}
