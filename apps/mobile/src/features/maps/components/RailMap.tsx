import { lazy, Suspense, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Words } from '@/components/Words';
import { useRoles } from '@/theme/roles';
import { useRiderPlace } from '../hooks/useRiderPlace';
import type { MapProps } from '../model/scene';

function MapMissing({ frame }: MapProps): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Words soft centered style={{ marginTop: frame.top + frame.height / 3 }}>
      {t('failed')}
    </Words>
  );
}

/** A browser fetches the map's code on first use, and the lists must work when it cannot. */
const PlatformMap = lazy(() => import('./PlatformMap').catch(() => ({ default: MapMissing })));

interface RailMapProps
  extends Pick<MapProps, 'network' | 'trains' | 'onOpenTrain'>, Pick<ViewProps, 'style'> {
  /** What a screen reader says of the map. */
  label: string;
  /** The heights of what floats over the map's head and foot. */
  coveredAbove?: number;
  coveredBelow?: number;
}

/** The one map, for the radar and for a journey. Opening it is what asks for the rider's position. */
export function RailMap({
  label,
  style,
  coveredAbove = 0,
  coveredBelow = 0,
  ...scene
}: RailMapProps): ReactElement {
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(
    useWindowDimensions(),
  );
  const frame = useMemo(
    () => ({ top: coveredAbove, width, height: height - coveredAbove - coveredBelow }),
    [width, height, coveredAbove, coveredBelow],
  );
  const rider = useRiderPlace();
  return (
    <View
      role="group"
      aria-label={label}
      // A tab that is out of sight is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.map, { backgroundColor: useRoles().tones.neutral.fill }, style]}
    >
      {scene.network.stations.length > 0 && (
        <Suspense>
          <PlatformMap {...scene} rider={rider} frame={frame} coveredBelow={coveredBelow} />
        </Suspense>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
