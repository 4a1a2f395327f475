import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { Place } from '@/services/location';
import type { MapTrain } from '../model/scene';
import { TrainMark } from './Marks';

/** Long enough for a new badge to be laid out and copied into the marker's bitmap. */
const REDRAW_MS = 500;

const MIDDLE = { x: 0.5, y: 0.5 };

interface PinProps extends Place, Pick<MapMarkerProps, 'onPress' | 'testID' | 'title' | 'zIndex'> {
  /** Changes whenever the children look different. */
  look?: string;
  children: ReactNode;
}

/**
 * A marker made of views. Google's map copies them to a bitmap on every frame for as long as it
 * tracks their changes, so tracking is on only just after the look has changed.
 */
export function Pin({ lat, lon, look, ...marker }: PinProps): ReactElement {
  const wanted = `${useColorScheme()} ${look}`;
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(wanted), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  return (
    <Marker
      {...marker}
      anchor={MIDDLE}
      coordinate={{ latitude: lat, longitude: lon }}
      tracksViewChanges={drawn !== wanted}
    />
  );
}

export const TrainPin = memo(function TrainPin({
  tripId,
  lat,
  lon,
  onOpen,
  ...look
}: MapTrain & { onOpen?: (tripId: string) => void }): ReactElement {
  return (
    <Pin
      lat={lat}
      lon={lon}
      look={JSON.stringify(look)}
      zIndex={look.lateMin ? 3 : 2}
      testID={`train-${tripId}`}
      onPress={() => onOpen?.(tripId)}
    >
      <View collapsable={false} style={styles.room}>
        <TrainMark {...look} />
      </View>
    </Pin>
  );
});

// The bitmap ends at the view's edge, and the badge reaches past the mark.
const styles = StyleSheet.create({ room: { paddingHorizontal: 18, paddingVertical: 8 } });
