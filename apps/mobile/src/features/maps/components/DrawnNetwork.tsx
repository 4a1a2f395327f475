import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';
import { contrastOf } from '@/theme/contrast';
import { useRoles } from '@/theme/roles';
import { FAMILIES } from '@/theme/typeface';
import { onScreen, type Camera, type Frame } from '../model/camera';
import type { Network } from '../model/scene';
import { NAME_SIZE, placeNames } from '../model/stationNames';

interface DrawnNetworkProps {
  network: Network;
  camera: Camera;
  frame: Frame;
}

/** The lines, the stations and as many of their names as fit. */
export const DrawnNetwork = memo(function DrawnNetwork({
  network,
  camera,
  frame,
}: DrawnNetworkProps): ReactElement {
  const { card, inkSoft, outline, tones } = useRoles();
  const ground = tones.neutral.fill;
  const stations = network.stations.map((station) => ({
    ...station,
    ...onScreen(station, camera, frame),
  }));
  return (
    <Svg width="100%" height="100%">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {network.lines.map(({ color = inkSoft, places }, index) => {
          const points = places
            .map((place) => onScreen(place, camera, frame))
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ');
          // An operator's colour may be close to the ground's, and must not be changed.
          const faint = contrastOf(color, ground) < 1.5;
          return (
            <Fragment key={index}>
              {faint && <Polyline points={points} stroke={outline} strokeWidth={6} />}
              <Polyline points={points} stroke={color} strokeWidth={4} />
            </Fragment>
          );
        })}
      </G>
      <G fill={card} stroke={inkSoft} strokeWidth={1.5}>
        {stations.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={3.25} />
        ))}
      </G>
      <G fill={inkSoft} fontFamily={FAMILIES.bold} fontSize={NAME_SIZE} textAnchor="middle">
        {placeNames(stations, frame).map(({ id, name, x, y }) => (
          <G key={id} transform={`translate(${x} ${y + NAME_SIZE / 3})`}>
            <Text stroke={ground} strokeWidth={3} strokeLinejoin="round">
              {name}
            </Text>
            <Text>{name}</Text>
          </G>
        ))}
      </G>
    </Svg>
  );
});
