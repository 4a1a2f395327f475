import { isStrongHint } from '@rail/shared/rules/hints';
import { toLastKnownTrip } from '@rail/shared/rules/last-known';
import type { TrainConnectionCheckReply } from '@rail/shared/schemas/connections';
import type { TripReply } from '@rail/shared/schemas/trips';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { hintLabel } from '@/components/rail/trainLabels';
import { nextStopOf, trainProgressText } from '@/components/rail/trainProgress';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import {
  joinWithDots,
  lastKnownLabel,
  serviceNotes,
  statusLabel,
  trackLabel,
  type BadgeLabel,
} from '@/lib/labels';
import { expectedAt, isPresumedPast, minutesUntil } from '@/lib/staleness';
import { countdownLabel, formatDayUnlessToday, formatTime } from '@/lib/times';
import type { PinnedLeg } from '@/storage/myTrain';
import { currentStop, isLegMissed, legStatus, legStops, type LegStops } from './leg';

const t = i18next.getFixedT(null, 'myTrain');

interface SummaryInput {
  /** The leg that the rider is on or waiting for, and the last one. */
  leg: PinnedLeg;
  lastLeg: PinnedLeg;
  reply: TripReply | undefined;
  check: TrainConnectionCheckReply | undefined;
  freshness: DataFreshness;
  stationIndex: StationIndex;
}

interface MyTrainSummary {
  headline: string;
  countdown?: ReturnType<typeof countdownLabel>;
  /** The train does not take the rider where they are going. */
  disrupted?: boolean;
  labels: BadgeLabel[];
  /** What could make the rider miss the train, or their stop. */
  warnings?: BadgeLabel[];
  /** The next change, and the arrival. */
  lines: string[];
}

function changeLines({ leg, check, stationIndex }: SummaryInput): string[] {
  if (!check) return [];
  const { legs, changes } = check.connection;
  const index = legs.findIndex(({ tripId }) => tripId === leg.tripId);
  const [change, onward] = [changes[index], legs[index + 1]];
  if (!change || !onward) return [];
  return [
    joinWithDots(
      t('card.change', {
        station: stationIndex.stationName(change.stationId),
        time: formatTime(onward.departsAt),
      }),
      trackLabel(onward)?.text,
      change.status === 'Ok' && t('card.spare', { count: change.spareMin }),
    ),
  ];
}

function arrivalLines(
  { toStationId, arrivesAt }: PinnedLeg,
  key: 'arrives' | 'arrivesLastKnown',
  stationIndex: StationIndex,
): string[] {
  if (!arrivesAt) return [];
  return [
    t(`card.${key}`, {
      station: stationIndex.stationName(toStationId),
      time: formatTime(arrivesAt),
    }),
  ];
}

function warningLabels(
  { leg, check, stationIndex }: SummaryInput,
  trip: TripReply,
  { from, to }: LegStops,
): BadgeLabel[] {
  const ahead = [from, to].filter((stop) => stop?.passed === false);
  const ownHints = trip.hints.filter(
    (hint) =>
      hint.kind === 'MaySkip' && isStrongHint(hint) && ahead.some((stop) => stop?.seq === hint.seq),
  );
  const legs = check?.connection.legs ?? [];
  const onwardHints = legs
    .slice(legs.findIndex(({ tripId }) => tripId === leg.tripId) + 1)
    .flatMap(({ hints }) => hints);
  const labels = [
    ...serviceNotes({
      mode: trip.mode,
      mayLeaveEarly: ahead.includes(from) && from?.mayLeaveEarly,
      flagStop: ahead[0]?.flagStop,
    }),
    ...[...ownHints, ...onwardHints].map((hint) => hintLabel(hint, stationIndex)),
  ];
  // Both trains of a change may have a hint at its station.
  return [...new Map(labels.map((label) => [label.text, label])).values()];
}

/** The text of the "My train" card. */
export function myTrainSummary(input: SummaryInput): MyTrainSummary {
  const { leg, lastLeg, reply, check, freshness, stationIndex } = input;
  const ends = {
    from: stationIndex.stationName(leg.fromStationId),
    to: stationIndex.stationName(leg.toStationId),
  };
  const trip = reply && toLastKnownTrip(reply, freshness);
  const stops = trip && legStops(leg, trip, stationIndex);
  if (stops?.from && isLegMissed(leg, stops, check)) {
    const headline = t('card.missed', { ...ends, time: formatTime(expectedAt(stops.from)) });
    return { headline, disrupted: true, labels: [], lines: [] };
  }
  const { disruption } = trip && stops ? legStatus(trip, stops) : leg.announced;
  if (disruption)
    return { headline: t(`news.${disruption}`, ends), disrupted: true, labels: [], lines: [] };

  const stop = stops && currentStop(stops);
  if (!trip || !stop) {
    const lines = [t('card.noData'), ...arrivalLines(lastLeg, 'arrivesLastKnown', stationIndex)];
    return { headline: t('route', ends), labels: [], lines };
  }
  const { to } = stops;
  if (stop.passed || (to && isPresumedPast(to, to.arrivesAt, freshness, freshness.nowMs)))
    return {
      headline: t('card.presumedArrived', ends),
      labels: [lastKnownLabel(stop, freshness) ?? []].flat(),
      lines: changeLines(input),
    };

  const waiting = stop === stops.from;
  const at = waiting ? expectedAt(stop) : (nextStopOf(trip) ?? stop).arrivesAt;
  const presumedLeft = isPresumedPast(stop, at, freshness, freshness.nowMs);
  // Past a change that cannot be made, the planned arrival is no longer true.
  const broken = check?.problem && check.problem.kind !== 'TightChange';
  return {
    headline: waiting
      ? joinWithDots(
          formatDayUnlessToday(at, freshness.nowMs),
          t(presumedLeft ? 'card.presumedLeft' : 'card.leaves', {
            station: ends.from,
            time: formatTime(at),
          }),
        )
      : joinWithDots(trainProgressText(trip, freshness, stationIndex), formatTime(at)),
    countdown:
      waiting && !presumedLeft
        ? countdownLabel(minutesUntil(at, freshness, freshness.nowMs))
        : null,
    labels: [
      statusLabel(stop, freshness),
      waiting ? trackLabel(stop) : null,
      lastKnownLabel(stop, freshness),
    ].filter((label) => label !== null),
    warnings: warningLabels(input, trip, stops),
    lines: broken
      ? leg === lastLeg
        ? []
        : arrivalLines(leg, 'arrives', stationIndex)
      : [...changeLines(input), ...arrivalLines(lastLeg, 'arrives', stationIndex)],
  };
}
