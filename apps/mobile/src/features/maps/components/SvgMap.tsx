import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { PressableScale } from '@/components/ui/PressableScale';
import { space, MIN_TOUCH_SIZE } from '@/theme/scales';
import { usePanZoom } from '../hooks/usePanZoom';
import { hideOverlappingDelayBadges } from '../model/badges';
import {
  fitCamera,
  toScreenPoint,
  riderIndicator,
  panAndZoom,
  type Camera,
  type Point,
} from '../model/camera';
import type { MapProps } from '../model/mapData';
import { tappedTrains } from '../model/tappedTrains';
import { SvgNetwork } from './SvgNetwork';
import { RiderOverlay, TrainMarker } from './Markers';

const NO_PAN = { x: 0, y: 0 };

const TOUCH_AREA = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };

/** The map with no tiles, for a browser and for a build with no Maps key. */
export function SvgMap({
  network,
  trains,
  rider,
  viewport,
  controlsTop = space.md,
  onPressTrains,
}: MapProps): ReactElement {
  const { t } = useTranslation('maps');
  const fitted = useMemo(() => fitCamera(network.stations, viewport), [network, viewport]);
  const [moved, setMoved] = useState<Camera | null>(null);
  const camera = moved ?? fitted;
  const placed = trains.map((train) => ({ ...train, ...toScreenPoint(train, camera, viewport) }));

  // A refresh in the middle of a drag must not replace the gesture's handlers.
  const start = useRef(fitted);
  useEffect(() => void (start.current = fitted), [fitted]);
  const panZoom = useCallback(
    (shift: Point, factor: number) =>
      setMoved((from) => panAndZoom(from ?? start.current, shift, factor)),
    [],
  );

  return (
    <>
      <View aria-hidden testID="drawn-map" style={styles.drawing} {...usePanZoom(panZoom)}>
        <SvgNetwork network={network} camera={camera} viewport={viewport} />
        {hideOverlappingDelayBadges(placed).map(({ x, y, ...train }) => (
          <PressableScale
            key={train.tripId}
            testID={`train-${train.tripId}`}
            tabIndex={-1}
            disabled={!onPressTrains}
            onPress={() => onPressTrains?.(tappedTrains(placed, train.tripId, TOUCH_AREA))}
            style={[styles.train, { left: x, top: y, zIndex: train.lateMin ? 1 : 0 }]}
          >
            <TrainMarker color={train.color} reported={train.reported} lateMin={train.lateMin} />
          </PressableScale>
        ))}
      </View>
      <View style={[styles.controls, { top: controlsTop }]}>
        {moved && <IconButton raised icon="scan" label={t('fit')} onPress={() => setMoved(null)} />}
        <IconButton
          raised
          icon="remove"
          label={t('zoomOut')}
          onPress={() => panZoom(NO_PAN, 0.5)}
        />
        <IconButton raised icon="add" label={t('zoomIn')} onPress={() => panZoom(NO_PAN, 2)} />
      </View>
      {rider && <RiderOverlay point={riderIndicator(rider, camera, viewport)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a browser from scrolling or zooming the page instead.
  drawing: { flex: 1, userSelect: 'none', touchAction: 'none' },
  train: { position: 'absolute', margin: -MIN_TOUCH_SIZE / 2 },
  controls: { position: 'absolute', right: space.xl, flexDirection: 'row', gap: space.sm },
});
