import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choices } from '@/components/Choices';
import { Notice } from '@/components/Notice';
import { Words } from '@/components/Words';
import { FreshnessLine } from '@/features/departures/components/FreshnessLine';
import { MapKey } from '@/features/maps/components/MapKey';
import { RailMap } from '@/features/maps/components/RailMap';
import { corner, space } from '@/theme/scales';
import type { Sweep } from '../hooks/useRadar';
import { TrainList } from './TrainList';

interface RadarViewProps {
  sweep: Sweep;
  /** Starts on the list, where a map would be of no use. */
  listFirst: boolean;
  onOpen: (tripId: string) => void;
}

export function RadarView({ sweep, listFirst, onOpen }: RadarViewProps): ReactElement {
  const { t } = useTranslation('maps');
  const { railway, network, moment, blips, outdated } = sweep;
  const [chosen, setChosen] = useState<'map' | 'list'>();
  const view = chosen ?? (listFirst ? 'list' : 'map');
  return (
    <>
      <View style={styles.line}>
        <Choices
          label={t('radar.view')}
          options={(['map', 'list'] as const).map((value) => ({
            value,
            label: t(`radar.${value}`),
          }))}
          chosen={view}
          onChoose={setChosen}
        />
        {blips.length > 0 && (
          <Words preset="bodyStrong">{t('radar.count', { count: blips.length })}</Words>
        )}
      </View>
      <FreshnessLine moment={moment} demo={railway.operator.demo} />
      {blips.length === 0 && <Notice text={t(outdated ? 'radar.outdated' : 'radar.none')} />}
      {view === 'list' ? (
        <TrainList sweep={sweep} onOpen={onOpen} />
      ) : (
        <>
          <RailMap
            label={t('radarMap')}
            network={network}
            trains={blips.map(({ mark }) => mark)}
            onOpenTrain={onOpen}
            style={styles.map}
          />
          <View style={styles.line}>
            <MapKey reported />
            <MapKey reported={false} />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  map: { flex: 1, minHeight: 260, borderRadius: corner.card },
});
