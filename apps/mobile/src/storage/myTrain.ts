import { calendarDate, isoInstant } from '@rail/shared/schemas/envelope';
import { z } from 'zod';
import { createPersistedList } from './persistedList';

/** What the rider last saw or was told of a train, so that each change is announced once. */
const legStatusSchema = z.object({
  disruption: z.enum(['cancelled', 'skipsFrom', 'skipsTo']).nullable(),
  track: z.string().nullable(),
  delayMin: z.number(),
});
export type LegStatus = z.infer<typeof legStatusSchema>;

const pinnedLegSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  tripNumber: z.string().optional(),
  lineId: z.string().nullable(),
  fromStationId: z.string(),
  fromSeq: z.number(),
  toStationId: z.string(),
  toSeq: z.number(),
  date: calendarDate,
  /** The scheduled departure. */
  startMs: z.number(),
  /** The last known arrival. */
  endMs: z.number(),
  /** The same with the station's UTC offset. A ride tracked by 0.2.0 has none until it is polled. */
  arrivesAt: isoInstant.optional(),
  /** Every stop of the train in order, by which the Passport tells whether a ticket was for it. */
  stationIds: z.array(z.string()).optional(),
  /** A subscriber confirmed boarding, so the leg becomes a Passport ride. */
  boarded: z.boolean(),
  announced: legStatusSchema,
  connectionId: z.string().optional(),
  /** The tight and missed changes of the connection that have been announced. */
  announcedProblems: z.array(z.string()).optional(),
});
export type PinnedLeg = z.infer<typeof pinnedLegSchema>;

/** "My train": the legs of one pinned train or connection that have not arrived yet, in order. */
export const myTrainStore = createPersistedList('my-train', pinnedLegSchema);

export const useMyTrainLegs = myTrainStore.useEntries;

// Read while the app starts, so that the first frame of Departures has the card.
void myTrainStore.load();
