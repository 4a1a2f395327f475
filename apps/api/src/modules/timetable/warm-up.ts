import { inSlices } from '../../common/in-slices';
import { readyToServe } from '../../domain/boards/warm-up';
import type { Timetable } from '../../domain/timetable/timetable';

/** Prepares an edition while the last one goes on serving. */
export async function warmUp(timetable: Timetable, now: number): Promise<Timetable> {
  await inSlices(readyToServe(timetable, now));
  return timetable;
}
