import { isConfirmedDeparted } from '@rail/shared/rules/status';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import type { Staleness } from '@/lib/staleness';

const t = i18next.getFixedT(null, 'trip');

/** None once the train has finished, or when it is cancelled. */
export function nextStopOf({ stops }: TripReply): TripStop | undefined {
  return stops.find((stop) => !stop.passed && stop.status !== 'Cancelled');
}

type TrainProgress =
  'cancelled' | 'finished' | 'presumedFinished' | 'waiting' | 'seen' | 'lastSeen' | 'planned';

/** How far the train has come, and how that is known. */
export function trainProgressOf(trip: TripReply, { outdated }: Staleness): TrainProgress {
  const next = nextStopOf(trip);
  const lastPassed = trip.stops.findLast((stop) => stop.passed && !stop.skipped);
  if (trip.status === 'Cancelled') return 'cancelled';
  if (!next) return lastPassed && isConfirmedDeparted(lastPassed) ? 'finished' : 'presumedFinished';
  if (!lastPassed) return 'waiting';
  if (next.basis === 'Timetable') return 'planned';
  return outdated || next.basis === 'LastKnown' ? 'lastSeen' : 'seen';
}

export function trainProgressText(
  trip: TripReply,
  staleness: Staleness,
  stationIndex: StationIndex,
): string {
  const next = nextStopOf(trip);
  const station = next ? stationIndex.stationName(next.stationId) : '';
  return t(`where.${trainProgressOf(trip, staleness)}`, { station });
}
