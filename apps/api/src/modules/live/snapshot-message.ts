import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gunzip, gzip } from 'node:zlib';
import type { Snapshot } from '../../domain/runs/run';

/**
 * Raise this with any change to `SnapshotMessage` or to what it holds. Each format has its own
 * poller and its own saved file, so a message in another is never read.
 */
export const SNAPSHOT_FORMAT = 2;

/** What a backend needs to go on polling where the last one stopped. */
export interface PollerState {
  failures: number;
  memory: unknown;
}

/** It holds the whole snapshot, which carries what earlier polls showed and one feed does not. */
export interface SnapshotMessage {
  edition: string;
  snapshot: Omit<Snapshot, 'timetable'>;
  poller: PollerState;
}

export function encodeSnapshot(
  { timetable, ...snapshot }: Snapshot,
  poller: PollerState,
): Promise<Buffer> {
  const message: SnapshotMessage = { edition: timetable.edition, snapshot, poller };
  return promisify(gzip)(serialize(message), { level: 1 });
}

/** Gzip's checksum makes a damaged message fail. */
export async function decodeSnapshot(bytes: Uint8Array): Promise<SnapshotMessage> {
  return deserialize(await promisify(gunzip)(bytes));
}
