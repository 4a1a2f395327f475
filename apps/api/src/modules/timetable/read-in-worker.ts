import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PackedTimetable } from '../../domain/timetable/packed';
import { GTFS_FEED_LIMITS } from './gtfs/limits';
import type { TimetableSource } from './load-timetable';

/** A feed that exhausts this ends its worker, and leaves the server running. */
const WORKER_HEAP_MB = 1024;

/** Reads a timetable on another thread, so that no request waits for it. */
export async function readTimetableInWorker(
  from: TimetableSource,
  signal?: AbortSignal,
): Promise<{ packed: PackedTimetable; bytes: Uint8Array }> {
  const worker = new Worker(require.resolve('./timetable.worker.js'), {
    workerData: from,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  const tooSlow = new Error(
    `Reading the timetable took over ${GTFS_FEED_LIMITS.readMs / 60_000} minutes.`,
  );
  const deadline = setTimeout(() => worker.emit('error', tooSlow), GTFS_FEED_LIMITS.readMs);
  try {
    const [edition] = await once(worker, 'message', { signal });
    return edition;
  } finally {
    clearTimeout(deadline);
    // An error that races with a shutdown has no one left to hear it.
    void worker.on('error', () => {}).terminate();
  }
}
