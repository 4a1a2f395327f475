import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { useRiderPosition } from '../hooks/useRiderPosition';
import { lazyModule } from '../lazyModule';
import type { MapProps } from '../model/mapData';

function MapLoadError({ viewport }: Pick<MapProps, 'viewport'>): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Text secondary centered style={{ marginTop: viewport.top + viewport.height / 3 }}>
      {t('failed')}
    </Text>
  );
}

export const lazyPlatformMap = lazyModule('PlatformMap', () => import('./PlatformMap'));

interface RailMapProps
  extends
    Pick<MapProps, 'network' | 'trains' | 'controlsTop' | 'onPressTrains'>,
    Pick<ViewProps, 'style'> {
  /** What a screen reader says of the map. */
  label: string;
  /** The heights of what floats over the map's top and bottom. */
  insetTop?: number;
  insetBottom?: number;
}

/** The one map, for the radar and for a trip. Opening it is what asks for the rider's position. */
export function RailMap({
  label,
  style,
  insetTop = 0,
  insetBottom = 0,
  ...mapData
}: RailMapProps): ReactElement {
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(
    useWindowDimensions(),
  );
  const viewport = useMemo(
    () => ({ top: insetTop, width, height: height - insetTop - insetBottom }),
    [width, height, insetTop, insetBottom],
  );
  const rider = useRiderPosition();
  const { data, isError } = lazyPlatformMap.useModule();
  const PlatformMap = data?.default;
  return (
    <View
      role="group"
      aria-label={label}
      // A tab that is out of sight is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.map, { backgroundColor: useThemeColors().tones.neutral.fill }, style]}
    >
      {isError && <MapLoadError viewport={viewport} />}
      {PlatformMap && mapData.network.stations.length > 0 && (
        <PlatformMap {...mapData} rider={rider} viewport={viewport} insetBottom={insetBottom} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
