import { asArrival, isConfirmedDeparted } from '@rail/shared/rules/status';
import type { StopChangeHint } from '@rail/shared/schemas/history';
import type { TripStop } from '@rail/shared/schemas/trips';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { arrivalSkippedLabel } from '@/components/rail/trainLabels';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import {
  lastKnownLabel,
  plainBadgeLabel,
  serviceNotes,
  statusLabel,
  trackLabel,
  type BadgeLabel,
} from '@/lib/labels';
import { expectedAt, isPresumedPast } from '@/lib/staleness';
import { formatTimeAtStation } from '@/lib/times';
import type { TripDetail } from './tripDetail';

const t = i18next.getFixedT(null, 'trip');

/** What the status card says of the one stop that matters most. */
interface Headline {
  place: string;
  at: string;
  /** `at` is the stop's own departure, and not an arrival or a guess. */
  departure: boolean;
  countsDown: boolean;
  labels: (BadgeLabel | null)[];
}

interface StatusSummary extends Headline {
  labels: BadgeLabel[];
  /** The arrival at the rider's destination, when the headline is about another stop. */
  arrival: string | undefined;
}

function arrivedLabel(stop: TripStop): BadgeLabel {
  const unconfirmed = stop.basis === 'LastKnown' ? 'expectedArrived' : 'scheduledArrived';
  return plainBadgeLabel(
    t(`card.${isConfirmedDeparted(stop) ? 'arrived' : unconfirmed}`),
    'neutral',
  );
}

/** The rider's next own station, when the train only may stop there. */
function possibleStopAhead({
  boarding,
  possibleBoarding,
  possibleAlighting,
}: TripDetail): StopChangeHint | undefined {
  return boarding && !boarding.passed ? undefined : (possibleBoarding ?? possibleAlighting);
}

function headlineOf(
  detail: TripDetail,
  stationIndex: StationIndex,
  freshness: DataFreshness,
): Headline {
  const { focus, boarding, alighting } = detail;
  const possibleStop = possibleStopAhead(detail);
  if (possibleStop?.aroundAt) {
    return {
      place: t('card.around', { station: stationIndex.stationName(possibleStop.stationId) }),
      at: possibleStop.aroundAt,
      departure: false,
      countsDown: true,
      labels: [plainBadgeLabel(t('hint.MayAdd'), 'hint')],
    };
  }
  const arriving = focus === alighting || !focus.pickUp;
  const role = arriving ? 'to' : focus === boarding ? 'from' : 'at';
  const at = arriving ? focus.arrivesAt : expectedAt(focus);
  const awaited = focus.status !== 'Cancelled' && !focus.passed;
  const presumedPast = awaited && isPresumedPast(focus, at, freshness, freshness.nowMs);
  return {
    place: t(`card.${role}`, { station: stationIndex.stationName(focus.stationId) }),
    at,
    departure: !arriving,
    countsDown: awaited && !presumedPast && !(focus === boarding && focus.endsHere),
    labels: [
      arriving && focus.status === 'Departed'
        ? arrivedLabel(focus)
        : statusLabel(focus === alighting ? asArrival(focus) : focus, freshness),
      trackLabel(focus),
      lastKnownLabel(focus, freshness),
      presumedPast
        ? plainBadgeLabel(t(arriving ? 'card.expectedArrived' : 'card.expectedLeft'), 'neutral')
        : null,
      ...(focus.passed
        ? []
        : serviceNotes({
            flagStop: focus.flagStop,
            mayLeaveEarly: !arriving && focus.mayLeaveEarly,
          })),
    ],
  };
}

function possibleArrival(
  detail: TripDetail,
  stationIndex: StationIndex,
  headlineAt: string,
): string | undefined {
  const hint = detail.possibleAlighting;
  if (!hint?.aroundAt || hint === possibleStopAhead(detail)) return undefined;
  return t('card.mayArrive', {
    station: stationIndex.stationName(hint.stationId),
    time: formatTimeAtStation(hint.aroundAt, stationIndex.station(hint.stationId), headlineAt),
  });
}

export function statusSummary(
  detail: TripDetail,
  stationIndex: StationIndex,
  freshness: DataFreshness,
): StatusSummary {
  const { trip, focus, alighting, possibleBoarding } = detail;
  const headline = headlineOf(detail, stationIndex, freshness);
  const aboutDestination = focus === alighting && !possibleBoarding?.aroundAt;
  const onward = aboutDestination || focus.status === 'Cancelled' ? undefined : alighting;
  const station = onward ? stationIndex.stationName(onward.stationId) : '';
  return {
    ...headline,
    labels: [
      ...headline.labels,
      ...serviceNotes({ mode: trip.mode }),
      trip.extra ? plainBadgeLabel(t('stop.added'), 'neutral') : null,
      onward?.skipped ? arrivalSkippedLabel(station) : null,
    ].filter((label) => label !== null),
    arrival:
      onward && onward.status !== 'Cancelled'
        ? t('card.arrives', {
            station,
            time: formatTimeAtStation(
              onward.arrivesAt,
              stationIndex.station(onward.stationId),
              headline.at,
            ),
          })
        : possibleArrival(detail, stationIndex, headline.at),
  };
}
