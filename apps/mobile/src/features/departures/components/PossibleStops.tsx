import type { PossibleStop } from '@rail/shared/schemas/departures';
import { formatTime } from '@/lib/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scales';
import { joinWithCommas } from '@/lib/labels';
import { openTrip } from '@/lib/navigation';

/** Trains that do not officially stop here but lately have. They are never rows of the board. */
export function PossibleStops({ stops }: { stops: PossibleStop[] }): ReactElement | null {
  const { t } = useTranslation('departures');
  if (stops.length === 0) return null;
  return (
    <RowGroup title={t('mayAlsoStop.title')}>
      {stops.map((stop) => {
        const badge = t('mayAlsoStop.badge');
        const time = formatTime(stop.aroundAt);
        const train = t('mayAlsoStop.train', { time, destination: stop.destination });
        const evidence = t('mayAlsoStop.evidence', {
          count: stop.evidenceCount,
          runs: stop.runCount,
        });
        return (
          <PressableScale
            key={stop.tripId}
            spokenLabel={joinWithCommas(badge, train, evidence)}
            onPress={() => openTrip(stop)}
            style={styles.row}
          >
            <Text preset="bodyStrong">{train}</Text>
            <Pill tone="hint" label={badge} />
            <Text preset="caption" secondary>
              {evidence}
            </Text>
          </PressableScale>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, padding: space.lg } });
