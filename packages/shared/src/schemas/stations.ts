import { z } from 'zod';
import { calendarDate } from './envelope';

const station = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  lineIds: z.array(z.string()),
  /** Such as `CT`. Only on a railway that spans time zones. */
  timeZoneName: z.string().optional(),
});
export type Station = z.infer<typeof station>;

const line = z.object({
  id: z.string(),
  name: z.string(),
  shortName: z.string(),
  /** The operator's own colour, as `#RRGGBB`. */
  color: z.string(),
});
export type Line = z.infer<typeof line>;

/** GET /v1/stations */
export const stationsReply = z.object({
  stations: z.array(station),
  lines: z.array(line),
  operator: z.object({
    name: z.string(),
    /** True for the made-up railway. */
    demo: z.boolean(),
    /** False when the deployment has no live source, and so serves only the timetable. */
    live: z.boolean(),
    /** The last day that the timetable covers. */
    timetableEnds: calendarDate,
  }),
});
export type StationsReply = z.infer<typeof stationsReply>;

/** A path as `[lat, lon]` pairs. */
const points = z.array(z.tuple([z.number(), z.number()]));

/** GET /v1/shapes: the whole railway, simplified for a map. */
export const shapesReply = z.object({
  shapes: z.array(z.object({ lineId: z.string(), points })),
});
export type ShapesReply = z.infer<typeof shapesReply>;

/** GET /v1/trips/{tripId}/shape */
export const tripShapeReply = z.object({ points });
export type TripShapeReply = z.infer<typeof tripShapeReply>;
