import { z } from 'zod';
import { serviceAlert } from './alerts';
import { freshness, stopTimeReply, trainStatus } from './departures';
import { calendarDate, instant } from './envelope';
import { stopChangeHint, trackHistoryRow, trackSpread } from './history';

const tripStop = stopTimeReply.extend({
  /** The estimated arrival, or the scheduled one where there is no estimate. */
  arrivesAt: instant,
  passed: z.boolean(),
  /** False for a stop that the operator added to this run. A hint is never a stop. */
  official: z.boolean(),
  pickUp: z.boolean(),
  setDown: z.boolean(),
});
export type TripStop = z.infer<typeof tripStop>;

const trainPosition = z.object({
  tripId: z.string(),
  lat: z.number(),
  lon: z.number(),
  reportedAt: instant,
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
});

/** GET /v1/trips/{tripId} */
export const tripReply = z.object({
  ...train.shape,
  ...freshness.shape,
  serviceDate: calendarDate,
  extra: z.boolean(),
  stops: z.array(tripStop),
  position: trainPosition.nullable(),
  /** The last 10 runs at each station, newest first. */
  trackHistory: z.array(trackHistoryRow),
  trackSpreads: z.array(trackSpread),
  hints: z.array(stopChangeHint),
  alerts: z.array(serviceAlert),
});
export type TripReply = z.infer<typeof tripReply>;

const radarTrain = trainPosition.extend(train.shape);
export type RadarTrain = z.infer<typeof radarTrain>;

/** GET /v1/trains */
export const trainsReply = freshness.extend({ trains: z.array(radarTrain) });
export type TrainsReply = z.infer<typeof trainsReply>;
