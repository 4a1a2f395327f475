import { runInSlices } from '../../common/run-in-slices';
import { warmUpCaches } from '../../domain/boards/warm-up';
import type { Timetable } from '../../domain/timetable/timetable';

/** Prepares an edition while the last one goes on serving. */
export async function warmUpTimetable(timetable: Timetable, now: number): Promise<Timetable> {
  await runInSlices(warmUpCaches(timetable, now));
  return timetable;
}
