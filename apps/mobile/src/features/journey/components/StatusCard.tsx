import { clockText } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { Apart, Badges, LineBadge } from '@/features/departures/components/Badges';
import { BigTime } from '@/features/departures/components/BigTime';
import type { Moment } from '@/features/departures/hooks/useStanding';
import {
  dotted,
  plainLabel,
  sentence,
  statusLabel,
  trackLabel,
} from '@/features/departures/model/labels';
import { expectedAt, minutesUntil } from '@/features/departures/model/standing';
import { countdownLabel, otherDayText } from '@/features/departures/model/times';
import { arrivalSkippedLabel, trainName } from '@/features/departures/model/trainWords';
import type { Railway } from '@/services/railway';
import { space } from '@/theme/scales';
import { whereaboutsOf, type Journey } from '../model/journey';
import { HintBanner } from './HintBanner';

interface StatusCardProps {
  journey: Journey;
  railway: Railway;
  moment: Moment;
}

/** The time, status and track at the one stop that matters most, and where the train is. */
export function StatusCard({ journey, railway, moment }: StatusCardProps): ReactElement {
  const { t } = useTranslation('journey');
  const { trip, focus, alighting } = journey;
  const line = railway.line(trip.lineId);
  const arriving = focus === alighting || !focus.pickUp;
  const at = arriving ? focus.arrivesAt : expectedAt(focus);
  const runs = focus.status !== 'Cancelled';
  const coming = runs && !focus.passed;
  const countdown = coming ? countdownLabel(minutesUntil(at, moment, moment.nowMs)) : null;
  const station = railway.stationName(focus.stationId);
  const place = t(arriving ? 'card.to' : 'card.from', { station });
  const day = otherDayText(at, moment.nowMs);

  const onward = alighting !== focus && runs ? alighting : undefined;
  const destination = onward ? railway.stationName(onward.stationId) : '';
  const arrival =
    onward?.status !== 'Cancelled' &&
    onward &&
    t('card.arrives', { station: destination, time: clockText(onward.arrivesAt) });
  const labels = [
    arriving && focus.status === 'Departed' && focus.estimatedAt
      ? plainLabel(t('card.arrived'), 'neutral')
      : statusLabel(focus),
    trackLabel(focus),
    trip.extra ? plainLabel(t('stop.added'), 'neutral') : null,
    onward?.skipped ? arrivalSkippedLabel(destination) : null,
  ].filter((label) => label !== null);

  const where = whereaboutsOf(journey, moment);
  const progress = t(`where.${where.kind}`, {
    station: 'stationId' in where ? railway.stationName(where.stationId) : '',
  });
  const spoken = labels.map((label) => label.spoken);
  return (
    <Panel style={styles.card}>
      <View
        accessible
        role="summary"
        aria-label={sentence(
          place,
          day,
          clockText(at),
          countdown?.spoken,
          ...spoken,
          arrival,
          progress,
          line?.name,
          trainName(trip),
        )}
        style={styles.facts}
      >
        <Apart>
          <Words preset="captionStrong" soft>
            {dotted(place, day)}
          </Words>
          <LineBadge line={line} />
        </Apart>
        <BigTime
          call={focus}
          arrivesAt={focus === alighting ? at : undefined}
          countdown={countdown?.text}
        />
        <Badges labels={labels.map((label) => ({ ...label, routine: false }))} />
        <Words preset="caption" soft figures>
          {[arrival, dotted(trainName(trip), progress)].filter(Boolean).join('\n')}
        </Words>
      </View>
      <HintBanner hints={journey.hints} railway={railway} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  facts: { gap: space.xs, paddingHorizontal: space.xs },
});
