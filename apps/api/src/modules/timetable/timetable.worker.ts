import { parentPort, workerData } from 'node:worker_threads';
import { serializeEdition } from './edition-store';
import { readTimetable, type TimetableSource } from './load-timetable';

// A failure reaches the parent as the worker's `error` event.
void readTimetable(workerData as TimetableSource).then(async (packed) => {
  const bytes = await serializeEdition(packed);
  const { trips, stopTimes, parts, transfers, texts, indexes } = packed;
  const tables = [trips, stopTimes, parts, transfers, texts, ...Object.values(indexes)];
  const arrays = tables.flatMap(Object.values);
  parentPort!.postMessage(
    { packed, bytes },
    [...arrays, packed.shapePoints, bytes].map(({ buffer }) => buffer),
  );
});
