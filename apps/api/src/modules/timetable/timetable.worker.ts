import { parentPort, workerData } from 'node:worker_threads';
import { serializeEdition } from './edition-store';
import { readTimetable, type TimetableSource } from './load-timetable';

// A failure reaches the parent as the worker's `error` event.
void readTimetable(workerData as TimetableSource).then(async (packed) => {
  const copy = await serializeEdition(packed);
  const arrays = [packed.trips, packed.calls, packed.texts].flatMap(Object.values);
  parentPort!.postMessage(
    { packed, copy },
    [...arrays, packed.shapePoints, copy].map(({ buffer }) => buffer),
  );
});
