import { z } from 'zod';
import { isoInstant } from './envelope';

/** How old a reply's live data is. */
export const freshness = z.object({
  /** The live feed's own time, or null when none has been read. */
  updatedAt: isoInstant.nullable(),
  /**
   * `Delayed` past 60 s of lag. `Timetable` with no live source, or past 10 minutes, when the reply
   * holds the timetable and the changes that were last known.
   */
  feed: z.enum(['Live', 'Delayed', 'Timetable']),
});
export type Freshness = z.infer<typeof freshness>;

/** How a status, and the times and posted track beside it, are known. */
export const provenance = z.object({
  /**
   * Always sent. With the status `Departed` it says how the leaving is known: `Reported` is a fact,
   * and the others mean only that the last estimate, or the timetable's time, has gone by.
   */
  basis: z.enum(['Reported', 'LastKnown', 'Timetable']).optional(),
  /** With `LastKnown`: when the operator last said so. */
  lastKnownAt: isoInstant.optional(),
});
export type Provenance = z.infer<typeof provenance>;
