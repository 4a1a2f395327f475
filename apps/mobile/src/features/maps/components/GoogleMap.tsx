import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import type { Place } from '@/services/location';
import { useRoles } from '@/theme/roles';
import { corner } from '@/theme/scales';
import { cameraOver, cornersOf, riderSpot } from '../model/camera';
import type { MapProps } from '../model/scene';
import { RiderMark, RiderOverlay } from './Marks';
import { Pin, TrainPin } from './Pins';

const latLng = ({ lat, lon }: Place): LatLng => ({ latitude: lat, longitude: lon });

/** The stations, with a fifth to spare. */
function regionAround(places: readonly Place[]): Region {
  const [low, high] = cornersOf(places);
  return {
    latitude: (low.lat + high.lat) / 2,
    longitude: (low.lon + high.lon) / 2,
    latitudeDelta: (high.lat - low.lat) * 1.2 + 0.01,
    longitudeDelta: (high.lon - low.lon) * 1.2 + 0.01,
  };
}

function cornersIn({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Place[] {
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
  frame,
  coveredBelow,
  onOpenTrain,
}: MapProps): ReactElement {
  const { card, inkSoft } = useRoles();
  const map = useRef<MapView>(null);
  const whole = useMemo(() => regionAround(network.stations), [network]);
  const [region, setRegion] = useState(whole);
  const spot = rider && riderSpot(rider, cameraOver(cornersIn(region), frame, 0), frame);

  const railway = useMemo(
    () => [
      ...network.lines.map(({ color = inkSoft, places }, index) => (
        <Polyline
          key={`line ${index}`}
          coordinates={places.map(latLng)}
          strokeColor={color}
          strokeWidth={4}
        />
      )),
      ...network.stations.map(({ id, name, lat, lon }) => (
        <Pin key={`station ${id}`} lat={lat} lon={lon} title={name} zIndex={1}>
          <View style={[styles.station, { backgroundColor: card, borderColor: inkSoft }]} />
        </Pin>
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
        initialRegion={whole}
        // Keeps Google's logo in sight, and makes the reported region that of the frame.
        mapPadding={{ top: frame.top, bottom: coveredBelow, left: 0, right: 0 }}
        onMapReady={() => map.current?.animateToRegion(whole, 0)}
        onRegionChangeComplete={setRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
      >
        {railway}
        {trains.map((train) => (
          <TrainPin key={train.tripId} {...train} onOpen={onOpenTrain} />
        ))}
        {rider && (
          <Pin {...rider} zIndex={4}>
            <RiderMark />
          </Pin>
        )}
      </MapView>
      {spot?.kind === 'pointer' && <RiderOverlay spot={spot} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  station: { width: 9, height: 9, borderRadius: corner.pill, borderWidth: 1.5 },
});
