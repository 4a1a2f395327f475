import { z } from 'zod';
import { isoInstant } from './envelope';
import { freshness } from './freshness';

export const serviceAlert = z.object({
  id: z.string(),
  lineIds: z.array(z.string()),
  stationIds: z.array(z.string()),
  /** Plain text. The first line is the headline. */
  text: z.string(),
  /** The operator's wording for screen readers, where it gives one. */
  spokenText: z.string().optional(),
  startsAt: isoInstant.nullable(),
  endsAt: isoInstant.nullable(),
  /** The period from `startsAt` to `endsAt` has not begun. */
  upcoming: z.boolean().optional(),
  /** The trains that it names, if any. */
  tripIds: z.array(z.string()).optional(),
  /** The GTFS `direction_id`, if it concerns only one direction. */
  directionId: z.number().optional(),
  /** When it was last fetched, once that is over 10 minutes ago. */
  lastKnownAt: isoInstant.optional(),
});
export type ServiceAlert = z.infer<typeof serviceAlert>;

/** GET /v1/alerts?from=&to=. With `feed: Timetable`, there may be alerts that are not known. */
export const alertsReply = freshness.partial().extend({
  /** Those that hold now. */
  alerts: z.array(serviceAlert),
  /** Those that have not begun, soonest first. */
  upcoming: z.array(serviceAlert).optional(),
  /** With `from`: the ids in both lists that concern the rider, most relevant first. */
  ownIds: z.array(z.string()).optional(),
});
export type AlertsReply = z.infer<typeof alertsReply>;
