import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { readableColorOn } from '@/theme/contrast';
import { useThemeColors } from '@/theme/colors';
import { radii, space, MIN_TOUCH_SIZE } from '@/theme/scales';
import type { RiderIndicator } from '../model/camera';
import type { MapTrain } from '../model/mapData';
import { TRAIN_ICON_SIZE } from '../model/tappedTrains';

type TrainAppearance = Pick<MapTrain, 'color' | 'reported'>;

/** Filled when the position was reported, outlined when it is estimated. */
export function TrainIcon({ color, reported }: TrainAppearance): ReactElement {
  const { card, ink, inkSoft } = useThemeColors();
  const line = color ?? inkSoft;
  return (
    <View
      style={[
        styles.disc,
        reported
          ? { backgroundColor: line, borderColor: card, borderWidth: 1.5 }
          : { backgroundColor: card, borderColor: line, borderWidth: 3 },
      ]}
    >
      <Icon
        name={reported ? 'train' : 'train-outline'}
        size={14}
        color={reported ? readableColorOn(line) : ink}
      />
    </View>
  );
}

function DelayBadge({ minutes }: { minutes: number }): ReactElement {
  const { t } = useTranslation('maps');
  const { ink, fill } = useThemeColors().tones.warning;
  return (
    <View style={styles.above}>
      <View style={[styles.badge, { backgroundColor: fill, borderColor: ink }]}>
        <Text preset="small" color={ink} tabular maxFontSizeMultiplier={1} style={styles.delay}>
          {t('delay', { count: minutes })}
        </Text>
      </View>
    </View>
  );
}

/** A train on the map, with its delay badge above it. Moving it does not draw it again. */
export const TrainMarker = memo(function TrainMarker({
  lateMin,
  ...appearance
}: TrainAppearance & Pick<MapTrain, 'lateMin'>): ReactElement {
  return (
    <View style={styles.train}>
      <TrainIcon {...appearance} />
      {lateMin !== null && <DelayBadge minutes={lateMin} />}
    </View>
  );
});

const RIDER_SIZE = 32;

/** The rider's dot, or with `degrees` the pointer that stands in for it at the map's edge. */
export function RiderMarker({ degrees }: { degrees?: number }): ReactElement {
  const { t } = useTranslation('maps');
  const { ink, card } = useThemeColors();
  const pointing = degrees !== undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={t(pointing ? 'riderBeyond' : 'riderHere')}
      style={[styles.rider, { transform: [{ rotate: `${degrees ?? 0}deg` }] }]}
    >
      {pointing ? (
        <View style={[styles.disc, { backgroundColor: ink }]}>
          <Icon name="arrow-up" size={18} color={card} />
        </View>
      ) : (
        <>
          <View style={[styles.halo, { backgroundColor: ink }]} />
          <View style={[styles.dot, { backgroundColor: ink, borderColor: card }]} />
        </>
      )}
    </View>
  );
}

export function RiderOverlay({ point }: { point: RiderIndicator }): ReactElement {
  return (
    <View
      style={[styles.overlay, { left: point.x - RIDER_SIZE / 2, top: point.y - RIDER_SIZE / 2 }]}
    >
      <RiderMarker degrees={point.kind === 'pointer' ? point.degrees : undefined} />
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  disc: { ...centered, width: TRAIN_ICON_SIZE, height: TRAIN_ICON_SIZE, borderRadius: radii.pill },
  train: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  above: {
    ...centered,
    position: 'absolute',
    top: -8,
    left: -18,
    right: -18,
    pointerEvents: 'none',
  },
  badge: { paddingHorizontal: space.xs, borderRadius: radii.pill, borderWidth: 1 },
  // A marker keeps its size on the map. The list beside it has the same facts in text that scales.
  delay: { fontSize: 11, lineHeight: 15 },
  rider: { ...centered, width: RIDER_SIZE, height: RIDER_SIZE },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.2 },
  dot: { width: 18, height: 18, borderRadius: radii.pill, borderWidth: 3 },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
