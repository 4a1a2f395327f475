import {
  STOP_RELATION,
  TRIP_RELATION,
  type FeedEntity,
  type FeedStopUpdate,
  type FeedTrip,
  type FeedVehicle,
} from '@rail/api/operators/gtfs/realtime-messages';
import { chance } from './chance';
import { MINUTE, type Halt, type Journey } from './journey';
import { trackBetween } from './network';

const BOARDING_MS = 9 * MINUTE;
const ALL_ABOARD_MS = 1.5 * MINUTE;

export const seconds = (ms: number): number => Math.floor(ms / 1000);

function statusAt({ arrival, departure }: Halt, isFirst: boolean, now: number): string | undefined {
  if (now >= departure) return 'Departed';
  if (!isFirst) return now >= arrival ? 'Arrived' : undefined;
  if (now >= departure - ALL_ABOARD_MS) return 'All Aboard';
  return now >= departure - BOARDING_MS ? 'Boarding' : undefined;
}

function stopUpdates({ halts, extra }: Journey, now: number): FeedStopUpdate[] {
  return halts.flatMap((halt, index): FeedStopUpdate[] => {
    const { stationId, plan, arrival, departure, skipped, toldAt, postings } = halt;
    const stop = { stopId: stationId, stopSequence: plan?.seq };
    if (!plan && now < toldAt) return [];
    if (skipped && now >= toldAt) return [{ ...stop, scheduleRelationship: STOP_RELATION.skipped }];
    const track = postings.findLast(({ at }) => at <= now)?.track;
    // A train that is about to run through is never said to have arrived.
    const trainStatus = skipped || !(track || index > 0) ? undefined : statusAt(halt, !index, now);
    const scheduledTime = extra && plan ? seconds(plan.departure) : undefined;
    return [
      {
        ...stop,
        arrival: { time: seconds(index === halts.length - 1 ? departure : arrival), scheduledTime },
        departure: { time: seconds(departure), scheduledTime },
        railroad: [{ track, trainStatus }],
      },
    ];
  });
}

/** Only some trains carry a GPS unit. */
function fixOf({ train, halts }: Journey, now: number): FeedVehicle['position'] {
  const next = halts.findIndex(({ departure }) => departure > now);
  if (next < 1 || chance('gps', train.number) < 0.5) return undefined;
  const [from, to] = [halts[next - 1]!, halts[next]!];
  const points = trackBetween(train.route, from.stationId, to.stationId);
  const share = Math.min(1, (now - from.departure) / Math.max(1, to.arrival - from.departure));
  const [latitude, longitude] = points[Math.round(share * (points.length - 1))]!;
  return { latitude, longitude };
}

export function tripOf({ planned, extra, cancelled }: Journey): FeedTrip {
  return {
    tripId: planned.number,
    routeId: planned.routeId,
    startDate: planned.serviceDate.replaceAll('-', ''),
    scheduleRelationship: TRIP_RELATION[cancelled ? 'canceled' : extra ? 'new' : 'scheduled'],
  };
}

/** What the operator's live feed says of one journey at a moment. */
export function entitiesOf(journey: Journey, now: number): FeedEntity[] {
  const { number, serviceDate, destination } = journey.planned;
  const id = `${serviceDate}-${number}`;
  const trip = tripOf(journey);
  const timestamp = seconds(now);
  if (journey.cancelled) return [{ id, tripUpdate: { trip, timestamp } }];
  const tripProperties = journey.extra
    ? { tripShortName: number, tripHeadsign: destination }
    : undefined;
  const position = fixOf(journey, now);
  return [
    {
      id,
      tripUpdate: { trip, timestamp, tripProperties, stopTimeUpdate: stopUpdates(journey, now) },
    },
    ...(position ? [{ id: `${id}-gps`, vehicle: { trip, position, timestamp } }] : []),
  ];
}
