import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { inkOn } from '@/theme/contrast';
import { useRoles } from '@/theme/roles';
import { corner, space, TOUCH_SIZE } from '@/theme/scales';
import type { RiderSpot } from '../model/camera';
import type { MapTrain } from '../model/scene';

type TrainLook = Pick<MapTrain, 'color' | 'reported'>;

/** Filled when the position was reported, outlined when it is estimated. */
export function TrainDisc({ color, reported }: TrainLook): ReactElement {
  const { card, ink, inkSoft } = useRoles();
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
      <Glyph
        name={reported ? 'train' : 'train-outline'}
        size={14}
        color={reported ? inkOn(line) : ink}
      />
    </View>
  );
}

/** A train on the map, with its delay badge above it. */
export function TrainMark({
  lateMin,
  ...look
}: TrainLook & Pick<MapTrain, 'lateMin'>): ReactElement {
  const { t } = useTranslation('maps');
  const { ink, fill } = useRoles().tones.warning;
  return (
    <View style={styles.train}>
      <TrainDisc {...look} />
      {lateMin !== null && (
        <View style={styles.above}>
          <View style={[styles.badge, { backgroundColor: fill, borderColor: ink }]}>
            <Words
              preset="small"
              color={ink}
              figures
              maxFontSizeMultiplier={1}
              style={styles.delay}
            >
              {t('delay', { count: lateMin })}
            </Words>
          </View>
        </View>
      )}
    </View>
  );
}

const RIDER_SIZE = 32;

/** The rider's dot, or with `degrees` the pointer that stands in for it at the map's edge. */
export function RiderMark({ degrees }: { degrees?: number }): ReactElement {
  const { t } = useTranslation('maps');
  const { ink, card } = useRoles();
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
          <Glyph name="arrow-up" size={18} color={card} />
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

export function RiderOverlay({ spot }: { spot: RiderSpot }): ReactElement {
  return (
    <View style={[styles.overlay, { left: spot.x - RIDER_SIZE / 2, top: spot.y - RIDER_SIZE / 2 }]}>
      <RiderMark degrees={spot.kind === 'pointer' ? spot.degrees : undefined} />
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  disc: { ...centered, width: 28, height: 28, borderRadius: corner.pill },
  train: { ...centered, width: TOUCH_SIZE, height: TOUCH_SIZE },
  above: {
    ...centered,
    position: 'absolute',
    top: -8,
    left: -18,
    right: -18,
    pointerEvents: 'none',
  },
  badge: { paddingHorizontal: space.xs, borderRadius: corner.pill, borderWidth: 1 },
  // A mark keeps its size on the map. The list beside it has the same facts in text that scales.
  delay: { fontSize: 11, lineHeight: 15 },
  rider: { ...centered, width: RIDER_SIZE, height: RIDER_SIZE },
  halo: { position: 'absolute', inset: 0, borderRadius: corner.pill, opacity: 0.2 },
  dot: { width: 18, height: 18, borderRadius: corner.pill, borderWidth: 3 },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
