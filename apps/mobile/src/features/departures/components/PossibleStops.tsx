import type { PossibleStop } from '@rail/shared/schemas/departures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hintReason } from '@/components/rail/hintText';
import { RowGroup } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinWithCommas } from '@/lib/labels';
import { openTrip } from '@/lib/navigation';
import { formatTime } from '@/lib/times';
import { space } from '@/theme/scales';
import type { RowContext } from '../model/rowLabels';

type Context = Pick<RowContext, 'stationIndex' | 'toId'>;

function PossibleStopRow({
  stop,
  stationIndex,
  toId,
}: Context & { stop: PossibleStop }): ReactElement {
  const { t } = useTranslation('departures');
  const { boarding, destination } = stop;
  const station = stationIndex.stationName(stop.stationId);
  const around = formatTime(stop.aroundAt);
  const badge = t('mayAlsoStop.badge');
  const train = boarding
    ? t('mayAlsoStop.trainToDestination', {
        time: formatTime(boarding.departsAt),
        destination,
        station,
        around,
      })
    : t('mayAlsoStop.train', { time: around, destination });
  const evidence = t('mayAlsoStop.evidence', { reason: hintReason(stop, station) });
  return (
    <PressableScale
      spokenLabel={joinWithCommas(badge, train, evidence)}
      onPress={() => openTrip({ ...stop, ...boarding }, toId)}
      style={styles.row}
    >
      <Text preset="bodyStrong">{train}</Text>
      <Pill tone="hint" label={badge} />
      <Text preset="caption" secondary>
        {evidence}
      </Text>
    </PressableScale>
  );
}

/** Trains that do not officially stop at From, or at To, but may. They are never rows of the board. */
export function PossibleStops({
  stops,
  ...context
}: Context & { stops: PossibleStop[] }): ReactElement {
  const { t } = useTranslation('departures');
  const groups = [
    { title: t('mayAlsoStop.title'), items: stops.filter(({ boarding }) => !boarding) },
    { title: t('mayAlsoStop.titleAtDestination'), items: stops.filter(({ boarding }) => boarding) },
  ];
  return (
    <>
      {groups
        .filter(({ items }) => items.length > 0)
        .map(({ title, items }) => (
          <RowGroup key={title} title={title}>
            {items.map((stop) => (
              <PossibleStopRow key={stop.tripId} stop={stop} {...context} />
            ))}
          </RowGroup>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, padding: space.lg } });
