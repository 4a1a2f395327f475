import { z } from 'zod';
import { calendarDate, isoInstant } from './envelope';

const station = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  lineIds: z.array(z.string()),
  /** Other ids that open this station: those of its stops, and any that it had before. */
  otherIds: z.array(z.string()).optional(),
  /** Other names and codes that riders may search for. */
  aliases: z.array(z.string()).optional(),
  /** Absent where the operator does not say, or where the platforms differ. */
  stepFree: z.boolean().optional(),
  /** Only on a railway that spans time zones: `America/Chicago`, and a short name such as `CT`. */
  timeZone: z.string().optional(),
  timeZoneName: z.string().optional(),
});
export type Station = z.infer<typeof station>;

const line = z.object({
  id: z.string(),
  name: z.string(),
  shortName: z.string(),
  /** The operator's own colour, as `#RRGGBB`. */
  color: z.string(),
  /** The ids of other routes of the same name, which are shown as this line. */
  otherIds: z.array(z.string()).optional(),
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

const foundTrain = z.object({
  tripId: z.string(),
  tripNumber: z.string(),
  lineId: z.string(),
  /** Where and when the timetable has it start. */
  fromStationId: z.string(),
  scheduledAt: isoInstant,
  destination: z.string(),
});
export type FoundTrain = z.infer<typeof foundTrain>;

/** GET /v1/train-search?number=: the runs with that number on the first day that has one left. */
export const trainSearchReply = z.object({ trains: z.array(foundTrain) });
export type TrainSearchReply = z.infer<typeof trainSearchReply>;
