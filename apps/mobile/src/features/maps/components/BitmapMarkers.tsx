import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { Coordinates } from '@/platform/location';
import type { MapTrain } from '../model/mapData';
import { TrainMarker } from './Markers';

/** Long enough for a new badge to be laid out and copied into the marker's bitmap. */
const REDRAW_MS = 500;

/** The bitmap ends at the view's edge, and the badge reaches past the icon. All of it takes taps. */
export const TRAIN_BITMAP = { width: 80, height: 60 };

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface BitmapMarkerProps
  extends Coordinates, Pick<MapMarkerProps, 'onPress' | 'testID' | 'title' | 'zIndex'> {
  /** Changes whenever the children look different. */
  appearance?: string;
  children: ReactNode;
}

/**
 * A marker made of views. Google's map copies them to a bitmap on every frame for as long as it
 * tracks their changes, so tracking is on only just after the appearance has changed.
 */
export function BitmapMarker({ lat, lon, appearance, ...marker }: BitmapMarkerProps): ReactElement {
  const wanted = `${useColorScheme()} ${appearance}`;
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(wanted), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  return (
    <Marker
      {...marker}
      anchor={CENTER_ANCHOR}
      coordinate={{ latitude: lat, longitude: lon }}
      tracksViewChanges={drawn !== wanted}
    />
  );
}

export const TrainBitmapMarker = memo(function TrainBitmapMarker({
  tripId,
  lat,
  lon,
  onPress,
  ...appearance
}: MapTrain & { onPress: (tripId: string) => void }): ReactElement {
  return (
    <BitmapMarker
      lat={lat}
      lon={lon}
      appearance={JSON.stringify(appearance)}
      zIndex={appearance.lateMin ? 3 : 2}
      testID={`train-${tripId}`}
      onPress={() => onPress(tripId)}
    >
      <View collapsable={false} style={styles.bitmap}>
        <TrainMarker {...appearance} />
      </View>
    </BitmapMarker>
  );
});

const styles = StyleSheet.create({
  bitmap: { ...TRAIN_BITMAP, alignItems: 'center', justifyContent: 'center' },
});
