import type { ServiceAlert } from '../schemas/alerts';
import type { Departure, StopTimeReply } from '../schemas/departures';
import type { Freshness, Provenance } from '../schemas/freshness';
import type { TripReply } from '../schemas/trips';
import { isOutage } from './freshness';
import { LATE_THRESHOLD_MINUTES, minutesLate, trainStatusAt } from './status';

type Stop = StopTimeReply &
  Pick<Departure, 'arrivesAt' | 'scheduledArrivalAt' | 'arrivalSkipped' | 'crowding'>;

/** Drops "on time" and crowding. A delay of a minute or more stays, at each end of the ride. */
function withoutOnTime<T extends Stop>(stop: T): T {
  const { delayMin, arrivesAt, scheduledArrivalAt } = stop;
  const aged = { ...stop };
  delete aged.crowding;
  if (stop.status === 'OnTime') aged.status = 'Scheduled';
  if (delayMin > 0) return aged;
  aged.estimatedAt = null;
  if (scheduledArrivalAt && !minutesLate(Date.parse(scheduledArrivalAt), Date.parse(arrivesAt!))) {
    aged.arrivesAt = scheduledArrivalAt;
    delete aged.scheduledArrivalAt;
  }
  return aged;
}

/** Whether a stop that is still to come says anything that the timetable does not. */
export function hasLiveData(stop: Stop): boolean {
  return (
    stop.status !== 'Scheduled' ||
    stop.estimatedAt !== null ||
    (stop.track !== null && !stop.trackPredicted) ||
    Boolean(stop.endsHere || stop.arrivalSkipped || stop.scheduledArrivalAt) ||
    ('extra' in stop && stop.extra === true) ||
    ('official' in stop && !stop.official)
  );
}

/**
 * What may still be said of a board row or a trip's stop when its data has this freshness. Boarding
 * announcements need a live feed, and "on time" a recent one. All else stays, marked as last known.
 */
export function toLastKnownStop<T extends Stop>(stop: T, { feed, updatedAt }: Freshness): T {
  if (feed === 'Live' || stop.status === 'Departed') return stop;
  let aged = { ...stop };
  if (stop.status === 'Boarding' || stop.status === 'AllAboard') {
    const byDelay = stop.delayMin >= LATE_THRESHOLD_MINUTES ? 'Late' : 'OnTime';
    aged.status = stop.estimatedAt === null ? 'Scheduled' : byDelay;
  }
  if (feed === 'Timetable') aged = withoutOnTime(aged);
  if (hasLiveData(aged)) {
    const lastKnownAt = stop.lastKnownAt ?? updatedAt;
    return lastKnownAt ? { ...aged, basis: 'LastKnown', lastKnownAt } : aged;
  }
  delete aged.lastKnownAt;
  return { ...aged, basis: 'Timetable' };
}

/** The same for a whole trip. Its position and crowding lapse with "on time". */
export function toLastKnownTrip(trip: TripReply, freshness: Freshness): TripReply {
  if (freshness.feed === 'Live') return trip;
  const stops = trip.stops.map((stop) => toLastKnownStop(stop, freshness));
  const next = stops.find((stop) => !stop.passed && !stop.skipped);
  const lapsed = { position: null, crowding: undefined, crowdingBySection: undefined };
  return {
    ...trip,
    ...(next && trainStatusAt(next)),
    ...(freshness.feed === 'Timetable' && lapsed),
    feed: freshness.feed,
    stops,
    alerts: trip.alerts.map((alert) => toLastKnownAlert(alert, freshness)),
  };
}

/** For a reply that is no longer being refreshed. In a new one, the server has marked the alerts. */
export function toLastKnownAlert(alert: ServiceAlert, freshness: Freshness): ServiceAlert {
  if (alert.lastKnownAt || !isOutage(freshness)) return alert;
  return { ...alert, lastKnownAt: freshness.updatedAt! };
}

/** The time to print beside a status. A feed that merely lags is said once, for the whole screen. */
export function lastKnownTimeToShow(
  { lastKnownAt }: Provenance,
  reply: Freshness,
): string | undefined {
  const merelyLags =
    reply.feed === 'Delayed' && Date.parse(lastKnownAt ?? '') === Date.parse(reply.updatedAt ?? '');
  return merelyLags ? undefined : lastKnownAt;
}
