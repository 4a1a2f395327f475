import type { PossibleStop } from '@rail/shared/calls/departures';
import { clockText } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { space } from '@/theme/scales';
import { sentence } from '../model/labels';
import { openTrip } from '../openTrip';

/** Trains that do not officially stop here but lately have. They are never rows of the board. */
export function PossibleStops({ stops }: { stops: PossibleStop[] }): ReactElement | null {
  const { t } = useTranslation('departures');
  if (stops.length === 0) return null;
  return (
    <RowGroup title={t('mayAlsoStop.title')}>
      {stops.map((stop) => {
        const badge = t('mayAlsoStop.badge');
        const time = clockText(stop.aroundAt);
        const train = t('mayAlsoStop.train', { time, destination: stop.destination });
        const evidence = t('mayAlsoStop.evidence', {
          count: stop.evidenceCount,
          runs: stop.runCount,
        });
        return (
          <Touch
            key={stop.tripId}
            sentence={sentence(badge, train, evidence)}
            onPress={() => openTrip(stop)}
            style={styles.row}
          >
            <Words preset="bodyStrong">{train}</Words>
            <Pill tone="hint" label={badge} />
            <Words preset="caption" soft>
              {evidence}
            </Words>
          </Touch>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, padding: space.lg } });
