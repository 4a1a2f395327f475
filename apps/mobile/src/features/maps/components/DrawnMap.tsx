import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { Touch } from '@/components/Touch';
import { space, TOUCH_SIZE } from '@/theme/scales';
import { useSteering } from '../hooks/useSteering';
import { withLegibleBadges } from '../model/badges';
import { cameraOver, onScreen, riderSpot, steered, type Camera, type Spot } from '../model/camera';
import type { MapProps } from '../model/scene';
import { DrawnNetwork } from './DrawnNetwork';
import { RiderOverlay, TrainMark } from './Marks';

const STILL = { x: 0, y: 0 };

/** On a journey, the controls share the line of the map's key, clear of the route. */
const KEY_HEIGHT = 26;

/** The map with no tiles, for a browser and for a build with no Maps key. */
export function DrawnMap({ network, trains, rider, frame, onOpenTrain }: MapProps): ReactElement {
  const { t } = useTranslation('maps');
  const fitted = useMemo(() => cameraOver(network.stations, frame), [network, frame]);
  const [moved, setMoved] = useState<Camera | null>(null);
  const camera = moved ?? fitted;
  const placed = trains.map((train) => ({ ...train, ...onScreen(train, camera, frame) }));

  // A refresh in the middle of a drag must not replace the gesture's handlers.
  const start = useRef(fitted);
  useEffect(() => void (start.current = fitted), [fitted]);
  const steer = useCallback(
    (shift: Spot, factor: number) =>
      setMoved((from) => steered(from ?? start.current, shift, factor)),
    [],
  );

  return (
    <>
      <View aria-hidden testID="drawn-map" style={styles.drawing} {...useSteering(steer)}>
        <DrawnNetwork network={network} camera={camera} frame={frame} />
        {withLegibleBadges(placed).map(({ x, y, ...train }) => (
          <Touch
            key={train.tripId}
            testID={`train-${train.tripId}`}
            tabIndex={-1}
            disabled={!onOpenTrain}
            onPress={() => onOpenTrain?.(train.tripId)}
            style={[styles.train, { left: x, top: y, zIndex: train.lateMin ? 1 : 0 }]}
          >
            <TrainMark {...train} />
          </Touch>
        ))}
      </View>
      <View style={[styles.controls, { top: Math.max(space.md, frame.top - KEY_HEIGHT) }]}>
        {moved && (
          <GlyphButton raised icon="scan" label={t('fit')} onPress={() => setMoved(null)} />
        )}
        <GlyphButton raised icon="remove" label={t('zoomOut')} onPress={() => steer(STILL, 0.5)} />
        <GlyphButton raised icon="add" label={t('zoomIn')} onPress={() => steer(STILL, 2)} />
      </View>
      {rider && <RiderOverlay spot={riderSpot(rider, camera, frame)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a browser from scrolling or zooming the page instead.
  drawing: { flex: 1, userSelect: 'none', touchAction: 'none' },
  train: { position: 'absolute', margin: -TOUCH_SIZE / 2 },
  controls: { position: 'absolute', right: space.xl, flexDirection: 'row', gap: space.sm },
});
