import { isOutage } from '@rail/shared/rules/freshness';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FreshnessLine } from '@/components/rail/FreshnessLine';
import { MapLegend, RailMap } from '@/features/maps';
import { radii, space } from '@/theme/scales';
import type { RadarData } from '../hooks/useRadar';
import { TrainList, TrainRow } from './TrainList';

interface RadarViewProps {
  radar: RadarData;
  /** Starts on the list, where a map would be of no use. */
  listFirst: boolean;
  onOpen: (tripId: string) => void;
}

function MissingTrainsNotice({
  entries,
  outdated,
  unlocatedCount,
  freshness,
}: RadarData): ReactElement | null {
  const { t } = useTranslation('maps', { keyPrefix: 'radar' });
  if (outdated) return <Notice text={t('outdated')} />;
  if (entries.length > 0)
    return unlocatedCount > 0 ? (
      <Text preset="small" secondary>
        {t('moreUnlocated', { count: unlocatedCount })}
      </Text>
    ) : null;
  if (unlocatedCount > 0) return <Notice text={t('unlocated', { count: unlocatedCount })} />;
  return <Notice text={t(isOutage(freshness) ? 'unknown' : 'none')} />;
}

export function RadarView({ radar, listFirst, onOpen }: RadarViewProps): ReactElement {
  const { t } = useTranslation('maps');
  const { stationIndex, network, freshness, entries } = radar;
  const [selected, setSelected] = useState<'map' | 'list'>();
  const view = selected ?? (listFirst ? 'list' : 'map');
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const tapped = tappedIds.flatMap((id) => entries.find(({ tripId }) => tripId === id) ?? []);
  const open = (tripId: string): void => {
    setTappedIds([]);
    onOpen(tripId);
  };
  return (
    <>
      <View style={styles.line}>
        <ChipGroup
          label={t('radar.view')}
          options={(['map', 'list'] as const).map((value) => ({
            value,
            label: t(`radar.${value}`),
          }))}
          selected={view}
          onSelect={setSelected}
        />
        {entries.length > 0 && (
          <Text preset="bodyStrong">
            {t(freshness.feed === 'Timetable' ? 'radar.scheduledCount' : 'radar.count', {
              count: entries.length,
            })}
          </Text>
        )}
      </View>
      <FreshnessLine freshness={freshness} demo={stationIndex.operator.demo} />
      <MissingTrainsNotice {...radar} />
      {view === 'list' ? (
        <TrainList radar={radar} onOpen={onOpen} />
      ) : (
        <>
          <RailMap
            label={t('radarMap')}
            network={network}
            trains={entries.map(({ marker }) => marker)}
            onPressTrains={(ids) => (ids.length === 1 ? open(ids[0]!) : setTappedIds(ids))}
            style={styles.map}
          />
          <View style={styles.line}>
            <MapLegend reported />
            <MapLegend reported={false} />
          </View>
        </>
      )}
      {tapped.length > 0 && (
        <Sheet title={t('radar.choose')} onClose={() => setTappedIds([])}>
          <RowGroup>
            {tapped.map((train) => (
              <TrainRow key={train.tripId} train={train} radar={radar} onOpen={open} />
            ))}
          </RowGroup>
        </Sheet>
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
  map: { flex: 1, minHeight: 260, borderRadius: radii.card },
});
