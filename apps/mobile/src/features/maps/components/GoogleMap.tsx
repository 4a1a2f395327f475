import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import type { Coordinates } from '@/platform/location';
import { useThemeColors } from '@/theme/colors';
import { radii } from '@/theme/scales';
import { fitCamera, boundsOf, riderIndicator, toScreenPoint } from '../model/camera';
import { tappedTrains } from '../model/tappedTrains';
import type { MapProps } from '../model/mapData';
import { RiderMarker, RiderOverlay } from './Markers';
import { BitmapMarker, TRAIN_BITMAP, TrainBitmapMarker } from './BitmapMarkers';

const latLng = ({ lat, lon }: Coordinates): LatLng => ({ latitude: lat, longitude: lon });

/** The stations, with a fifth to spare. */
function regionAround(places: readonly Coordinates[]): Region {
  const [low, high] = boundsOf(places);
  return {
    latitude: (low.lat + high.lat) / 2,
    longitude: (low.lon + high.lon) / 2,
    latitudeDelta: (high.lat - low.lat) * 1.2 + 0.01,
    longitudeDelta: (high.lon - low.lon) * 1.2 + 0.01,
  };
}

function regionBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Coordinates[] {
  return [-0.5, 0.5].map((half) => ({
    lat: latitude + half * latitudeDelta,
    lon: longitude + half * longitudeDelta,
  }));
}

/**
 * Google's map. Its own location layer stays off and the camera never follows the rider, so not
 * even the tiles that it fetches tell where they are.
 */
export function GoogleMap({
  network,
  trains,
  rider,
  viewport,
  insetBottom,
  onPressTrains,
}: MapProps): ReactElement {
  const { card, inkSoft } = useThemeColors();
  const map = useRef<MapView>(null);
  const fullRegion = useMemo(() => regionAround(network.stations), [network]);
  const [region, setRegion] = useState(fullRegion);
  const camera = fitCamera(regionBounds(region), viewport, 0);
  const point = rider && riderIndicator(rider, camera, viewport);

  // The markers get one handler for life, since a new one would draw each of them again.
  const latestHandler = useRef<(tripId: string) => void>(null);
  useEffect(() => {
    latestHandler.current = (tripId): void => {
      const placed = trains.map((train) => ({
        ...train,
        ...toScreenPoint(train, camera, viewport),
      }));
      onPressTrains?.(tappedTrains(placed, tripId, TRAIN_BITMAP));
    };
  });
  const onPressTrain = useCallback((tripId: string) => latestHandler.current?.(tripId), []);

  const networkLayers = useMemo(
    () => [
      ...network.lines.map(({ color = inkSoft, path }, index) => (
        <Polyline
          key={`line ${index}`}
          coordinates={path.map(latLng)}
          strokeColor={color}
          strokeWidth={4}
        />
      )),
      ...network.stations.map(({ id, name, lat, lon }) => (
        <BitmapMarker key={`station ${id}`} lat={lat} lon={lon} title={name} zIndex={1}>
          <View style={[styles.station, { backgroundColor: card, borderColor: inkSoft }]} />
        </BitmapMarker>
      )),
    ],
    [network, card, inkSoft],
  );

  return (
    <>
      <MapView
        ref={map}
        aria-hidden
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        userInterfaceStyle={useColorScheme() === 'dark' ? 'dark' : 'light'}
        initialRegion={fullRegion}
        // Keeps Google's logo in sight, and makes the reported region that of the viewport.
        mapPadding={{ top: viewport.top, bottom: insetBottom, left: 0, right: 0 }}
        onMapReady={() => map.current?.animateToRegion(fullRegion, 0)}
        onRegionChangeComplete={setRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
      >
        {networkLayers}
        {trains.map((train) => (
          <TrainBitmapMarker key={train.tripId} {...train} onPress={onPressTrain} />
        ))}
        {rider && (
          <BitmapMarker {...rider} zIndex={4}>
            <RiderMarker />
          </BitmapMarker>
        )}
      </MapView>
      {point?.kind === 'pointer' && <RiderOverlay point={point} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  station: { width: 9, height: 9, borderRadius: radii.pill, borderWidth: 1.5 },
});
