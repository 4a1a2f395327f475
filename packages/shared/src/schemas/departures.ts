import { z } from 'zod';
import { serviceAlert } from './alerts';
import { calendarDate, isoInstant } from './envelope';
import { freshness, provenance } from './freshness';
import { hintKind, hintReason } from './history';

export const trainStatus = z.enum([
  'Scheduled',
  'OnTime',
  'Late',
  'Boarding',
  'AllAboard',
  'Departed',
  'Cancelled',
]);
export type TrainStatus = z.infer<typeof trainStatus>;

export { freshness, type Freshness } from './freshness';

export const crowding = z.enum(['Light', 'Moderate', 'Heavy']);
export type Crowding = z.infer<typeof crowding>;

/** What the operator says of the service, where it says anything. */
export const serviceDetails = z.object({
  /** Always sent. */
  mode: z.enum(['Rail', 'Bus']).optional(),
  /** True for a peak fare, and false for an off-peak one. */
  peak: z.boolean().optional(),
  crowding: crowding.optional(),
});

/** What a board row and a trip's stop both say about one train at one station. */
export const stopTimeReply = z.object({
  tripId: z.string(),
  /** With `tripId` it names one stop, also where a train visits a station twice. */
  seq: z.number(),
  stationId: z.string(),
  scheduledAt: isoInstant,
  estimatedAt: isoInstant.nullable(),
  status: trainStatus,
  delayMin: z.number(),
  track: z.string().nullable(),
  trackPredicted: z.boolean(),
  /** 1 for a posted track, 0 for none. */
  trackConfidence: z.number(),
  /** The track that was posted before the present one. */
  previousTrack: z.string().nullable(),
  /** True only when the operator says that this run does not stop here. */
  skipped: z.boolean(),
  ...provenance.shape,
  /** Every later stop is skipped, so the train takes nobody on from here. */
  endsHere: z.boolean().optional(),
  /** The headline of the alert that cancels the train, or this stop. */
  reason: z.string().optional(),
  /** The train stops here only on request. */
  flagStop: z.boolean().optional(),
  /** The timetable's notes on this stop, in the operator's words. */
  notes: z.array(z.string()).optional(),
  /** One of the notes says that the train may leave before its time. */
  mayLeaveEarly: z.boolean().optional(),
});
export type StopTimeReply = z.infer<typeof stopTimeReply>;

const departure = stopTimeReply.extend({
  tripNumber: z.string(),
  lineId: z.string(),
  destination: z.string(),
  ...serviceDetails.shape,
  /** A train, or a stop, that the operator added today. */
  extra: z.boolean(),
  /** Strong, unconfirmed hints about this station or the `to` station. */
  hints: z.array(
    z.object({
      stationId: z.string(),
      kind: hintKind,
      confidence: z.number().optional(),
      reason: hintReason.optional(),
    }),
  ),
  /** With `to`: the arrival there, as on that stop of the trip. */
  arrivesAt: isoInstant.optional(),
  /** The scheduled arrival, where `arrivesAt` differs from it. */
  scheduledArrivalAt: isoInstant.optional(),
  /** With `to`: the operator says that this run does not stop there. */
  arrivalSkipped: z.boolean().optional(),
});
export type Departure = z.infer<typeof departure>;

/** A train with a strong hint that it also stops at this station, or at the `to` station. */
const possibleStop = z.object({
  tripId: z.string(),
  tripNumber: z.string(),
  lineId: z.string(),
  destination: z.string(),
  stationId: z.string(),
  /** About when it would stop, going by past runs. Never an official time. */
  aroundAt: isoInstant,
  evidenceCount: z.number(),
  /** How many runs were counted. */
  runCount: z.number(),
  confidence: z.number().optional(),
  reason: hintReason.optional(),
  /** Where `stationId` is the `to` station: the official stop at which the rider boards. */
  boarding: z.object({ stationId: z.string(), seq: z.number(), departsAt: isoInstant }).optional(),
});
export type PossibleStop = z.infer<typeof possibleStop>;

/** GET /v1/stations/{id}/departures?to= */
export const boardReply = freshness.extend({
  /** The next 90 minutes, in timetable order. */
  departures: z.array(departure),
  /** The first few trains after those, however far off. */
  later: z.array(departure),
  mayAlsoStop: z.array(possibleStop),
  alerts: z.array(serviceAlert),
});
export type BoardReply = z.infer<typeof boardReply>;

/** GET /v1/stations/{id}/departed: the last 60 minutes, newest first. */
export const departedReply = freshness.extend({ departures: z.array(departure) });
export type DepartedReply = z.infer<typeof departedReply>;

/** GET /v1/stations/{id}/timetable?date=&to=: one day's plan. `date` defaults to today. */
export const dayTimetableReply = z.object({
  date: calendarDate,
  today: calendarDate,
  /** The trains after midnight that end that night. */
  afterMidnight: z.array(departure).optional(),
  /** The alerts that concern these trains. */
  alerts: z.array(serviceAlert).optional(),
  departures: z.array(departure),
});
export type DayTimetableReply = z.infer<typeof dayTimetableReply>;
