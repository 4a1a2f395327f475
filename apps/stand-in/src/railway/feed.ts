import {
  STOP_SCHEDULE_RELATIONSHIP,
  TRIP_SCHEDULE_RELATIONSHIP,
  type FeedEntity,
  type FeedStopUpdate,
  type TripDescriptor,
  type FeedVehicle,
} from '@rail/api/operators/gtfs/realtime-messages';
import { seededRandom } from './seeded-random';
import { MINUTE, type SimulatedStop, type SimulatedRun } from './simulated-run';
import { shapeBetween } from './network';

const BOARDING_MS = 9 * MINUTE;
const ALL_ABOARD_MS = 1.5 * MINUTE;

export const toSeconds = (ms: number): number => Math.floor(ms / 1000);

function statusAt(
  { arrival, departure }: SimulatedStop,
  isFirst: boolean,
  now: number,
): string | undefined {
  if (now >= departure) return 'Departed';
  if (!isFirst) return now >= arrival ? 'Arrived' : undefined;
  if (now >= departure - ALL_ABOARD_MS) return 'All Aboard';
  return now >= departure - BOARDING_MS ? 'Boarding' : undefined;
}

function stopUpdates({ stops, extra }: SimulatedRun, now: number): FeedStopUpdate[] {
  return stops.flatMap((stopTime, index): FeedStopUpdate[] => {
    const {
      stationId,
      plan,
      arrival,
      departure,
      skipped,
      announcedAt,
      trackPostings: postings,
    } = stopTime;
    const stop = { stopId: stationId, stopSequence: plan?.seq };
    if (!plan && now < announcedAt) return [];
    if (skipped && now >= announcedAt)
      return [{ ...stop, scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.skipped }];
    const track = postings.findLast(({ at }) => at <= now)?.track;
    // A train that is about to run through is never said to have arrived.
    const trainStatus =
      skipped || !(track || index > 0) ? undefined : statusAt(stopTime, !index, now);
    const scheduledTime = extra && plan ? toSeconds(plan.departure) : undefined;
    return [
      {
        ...stop,
        arrival: {
          time: toSeconds(index === stops.length - 1 ? departure : arrival),
          scheduledTime,
        },
        departure: { time: toSeconds(departure), scheduledTime },
        railroad: [{ track, trainStatus }],
      },
    ];
  });
}

/** Only some trains carry a GPS unit. */
function gpsPositionOf({ train, stops }: SimulatedRun, now: number): FeedVehicle['position'] {
  const next = stops.findIndex(({ departure }) => departure > now);
  if (next < 1 || seededRandom('gps', train.number) < 0.5) return undefined;
  const [from, to] = [stops[next - 1]!, stops[next]!];
  const points = shapeBetween(train.route, from.stationId, to.stationId);
  const share = Math.min(1, (now - from.departure) / Math.max(1, to.arrival - from.departure));
  const [latitude, longitude] = points[Math.round(share * (points.length - 1))]!;
  return { latitude, longitude };
}

export function tripDescriptorOf({ planned, extra, cancelled }: SimulatedRun): TripDescriptor {
  return {
    tripId: planned.number,
    routeId: planned.routeId,
    startDate: planned.serviceDate.replaceAll('-', ''),
    scheduleRelationship:
      TRIP_SCHEDULE_RELATIONSHIP[cancelled ? 'canceled' : extra ? 'new' : 'scheduled'],
  };
}

/** What the operator's live feed says of one run at a moment. */
export function feedEntitiesOf(run: SimulatedRun, now: number): FeedEntity[] {
  const { number, serviceDate, destination } = run.planned;
  const id = `${serviceDate}-${number}`;
  const trip = tripDescriptorOf(run);
  const timestamp = toSeconds(now);
  if (run.cancelled) return [{ id, tripUpdate: { trip, timestamp } }];
  const tripProperties = run.extra
    ? { tripShortName: number, tripHeadsign: destination }
    : undefined;
  const position = gpsPositionOf(run, now);
  return [
    {
      id,
      tripUpdate: { trip, timestamp, tripProperties, stopTimeUpdate: stopUpdates(run, now) },
    },
    ...(position ? [{ id: `${id}-gps`, vehicle: { trip, position, timestamp } }] : []),
  ];
}
