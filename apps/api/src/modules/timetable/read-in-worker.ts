import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PackedTimetable } from '../../domain/timetable/packed';
import type { TimetableSource } from './load-timetable';

/** A feed that exhausts this ends its worker, and leaves the server running. */
const WORKER_HEAP_MB = 1024;

/** Reads a timetable on another thread, so that no request waits for it. */
export async function readInWorker(
  from: TimetableSource,
  signal?: AbortSignal,
): Promise<{ packed: PackedTimetable; copy: Uint8Array }> {
  const worker = new Worker(require.resolve('./timetable.worker.js'), {
    workerData: from,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  try {
    const [edition] = await once(worker, 'message', { signal });
    return edition;
  } finally {
    // An error that races with a shutdown has no one left to hear it.
    void worker.on('error', () => {}).terminate();
  }
}
