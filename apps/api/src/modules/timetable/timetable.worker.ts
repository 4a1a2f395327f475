import { parentPort, workerData } from 'node:worker_threads';
import { readTimetable, type TimetableSource } from './load-timetable';

// A failure reaches the parent as the worker's `error` event.
void readTimetable(workerData as TimetableSource).then((packed) => {
  const arrays = [packed.trips, packed.calls, packed.texts].flatMap(Object.values);
  parentPort!.postMessage(
    packed,
    [...arrays, packed.shapePoints].map(({ buffer }) => buffer),
  );
});
