import { z } from 'zod';
import { serviceAlert } from './alerts';
import { crowding, serviceDetails, stopTimeReply, trainStatus } from './departures';
import { calendarDate, isoInstant } from './envelope';
import { freshness, provenance } from './freshness';
import { stopChangeHint, trackHistoryRow, trackUsage } from './history';

const tripStop = stopTimeReply.extend({
  /** The estimated arrival, or else the scheduled one, put back if an earlier delay rules it out. */
  arrivesAt: isoInstant,
  /** The scheduled arrival, where `arrivesAt` differs from it. */
  scheduledArrivalAt: isoInstant.optional(),
  /** `basis` says how this is known. While the feed is down, it stays as it was last known. */
  passed: z.boolean(),
  /** False for a stop that the operator added to this run. A hint is never a stop. */
  official: z.boolean(),
  pickUp: z.boolean(),
  setDown: z.boolean(),
  /** The timetable's track, which is only a plan. */
  plannedTrack: z.string().optional(),
  /** The number and line at this stop, for a through train that changes them on its way. */
  tripNumber: z.string().optional(),
  lineId: z.string().optional(),
});
export type TripStop = z.infer<typeof tripStop>;

const trainPosition = z.object({
  tripId: z.string(),
  lat: z.number(),
  lon: z.number(),
  reportedAt: isoInstant,
  source: z.enum(['Reported', 'Estimated']),
});
export type TrainPosition = z.infer<typeof trainPosition>;

/** A train as a whole; its status and delay are those at its next stop. */
const train = z.object({
  tripId: z.string(),
  tripNumber: z.string(),
  lineId: z.string(),
  destination: z.string(),
  status: trainStatus,
  delayMin: z.number(),
  ...provenance.shape,
  ...serviceDetails.shape,
  /** Where `status` and `delayMin` apply, and its time there. None once finished or cancelled. */
  nextStop: z.object({ stationId: z.string(), at: isoInstant }).optional(),
});

/** GET /v1/trips/{tripId} */
export const tripReply = z.object({
  ...train.shape,
  ...freshness.shape,
  serviceDate: calendarDate,
  extra: z.boolean(),
  stops: z.array(tripStop),
  position: trainPosition.nullable(),
  /** From the front of the train to the back. */
  crowdingBySection: z
    .array(z.object({ position: z.enum(['Front', 'Middle', 'Back']), crowding }))
    .optional(),
  /** The last 10 runs at each station, newest first. */
  trackHistory: z.array(trackHistoryRow),
  trackSpreads: z.array(trackUsage),
  hints: z.array(stopChangeHint),
  alerts: z.array(serviceAlert),
});
export type TripReply = z.infer<typeof tripReply>;

const radarTrain = trainPosition.extend(train.shape);
export type RadarTrain = z.infer<typeof radarTrain>;

/** GET /v1/trains */
export const trainsReply = freshness.extend({
  trains: z.array(radarTrain),
  /** How many more trains are due to be running, with no known position. */
  unlocatedCount: z.number().optional(),
});
export type TrainsReply = z.infer<typeof trainsReply>;
