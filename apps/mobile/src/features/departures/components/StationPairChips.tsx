import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StationIndex } from '@/api/stations';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/storage/serverClock';
import { chooseStationPair, useMyStations } from '@/storage/useMyStations';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { isSameStationPair, recentStationPairs, usualDirection } from '../model/stationPairs';
import { stationPairsWithCurrentIds, useSavedStationPairs } from '../store/savedStationPairs';
import { useStationPairViews } from '../store/stationPairViews';

/** The other saved trips, then recent ones, each in its usual direction for the hour. */
export function StationPairChips({
  stationIndex,
}: {
  stationIndex: StationIndex;
}): ReactElement | null {
  const { t } = useTranslation('departures');
  const { ink, fill } = useThemeColors().tones.accent;
  const saved = useSavedStationPairs(stationIndex);
  const views = useStationPairViews((state) => state.views);
  const chosen = useMyStations();
  const current = stationPairsWithCurrentIds(
    [{ fromId: chosen.fromId ?? '', toId: chosen.toId ?? '' }],
    stationIndex,
  );
  const trips = [
    ...saved.filter((trip) => !current.some((shown) => isSameStationPair(trip, shown))),
    ...recentStationPairs(stationPairsWithCurrentIds(views, stationIndex), [...current, ...saved]),
  ];
  if (trips.length === 0) return null;
  return (
    <ScrollView
      horizontal
      testID="strip"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {trips.map((trip) => {
        const kind = saved.includes(trip) ? 'saved' : 'recent';
        const { fromId, toId } = usualDirection(trip, views, serverNow());
        const names = {
          from: stationIndex.stationName(fromId),
          to: stationIndex.stationName(toId),
        };
        return (
          <PressableScale
            key={`${fromId} ${toId}`}
            spokenLabel={t(`trips.${kind}`, names)}
            onPress={() => chooseStationPair(fromId, toId)}
          >
            <View style={[styles.chip, { backgroundColor: fill }]}>
              <Icon name={kind === 'saved' ? 'star' : 'time-outline'} size={14} color={ink} />
              <Text preset="small" color={ink}>
                {t('trips.chip', names)}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls from edge to edge, and its touch targets reach into the gaps above and below.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -6 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 32,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
  },
});
