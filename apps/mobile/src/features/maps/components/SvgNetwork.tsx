import { Fragment, memo, type ReactElement } from 'react';
import Svg, { G, Path, Polyline, Text } from 'react-native-svg';
import { contrastRatio } from '@/theme/contrast';
import { useThemeColors } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/fonts';
import { toScreenPoint, type Camera, type Point, type Viewport } from '../model/camera';
import type { MapNetwork } from '../model/mapData';
import { STATION_NAME_FONT_SIZE, layoutStationNames } from '../model/stationNames';

interface SvgNetworkProps {
  network: MapNetwork;
  camera: Camera;
  viewport: Viewport;
}

const LINE_WIDTH = 4;

/** A bend within half of a line's width cannot be seen. */
function withoutClosePoints(points: Point[]): Point[] {
  let last: Point | undefined;
  return points.filter((point, at) => {
    const isClose = last && Math.hypot(point.x - last.x, point.y - last.y) < LINE_WIDTH / 2;
    if (!isClose) last = point;
    return !isClose || at === points.length - 1;
  });
}

/** The lines, the stations and as many of their names as fit. */
export const SvgNetwork = memo(function SvgNetwork({
  network,
  camera,
  viewport,
}: SvgNetworkProps): ReactElement {
  const { card, inkSoft, outline, tones } = useThemeColors();
  const background = tones.neutral.fill;
  const stations = network.stations.map((station) => ({
    ...station,
    ...toScreenPoint(station, camera, viewport),
  }));
  // A very short line with round ends is a dot, so one path draws every station.
  const dots = stations.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join('');
  return (
    <Svg width="100%" height="100%">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {network.lines.map(({ color = inkSoft, path }, index) => {
          const points = withoutClosePoints(path.map((at) => toScreenPoint(at, camera, viewport)))
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ');
          // An operator's colour may be close to the background's, and must not be changed.
          const faint = contrastRatio(color, background) < 1.5;
          return (
            <Fragment key={index}>
              {faint && <Polyline points={points} stroke={outline} strokeWidth={LINE_WIDTH + 2} />}
              <Polyline points={points} stroke={color} strokeWidth={LINE_WIDTH} />
            </Fragment>
          );
        })}
      </G>
      <G strokeLinecap="round">
        <Path d={dots} stroke={inkSoft} strokeWidth={8} />
        <Path d={dots} stroke={card} strokeWidth={5} />
      </G>
      <G
        fill={inkSoft}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={STATION_NAME_FONT_SIZE}
        textAnchor="middle"
      >
        {layoutStationNames(stations, viewport).map(({ id, name, x, y }) => (
          <G key={id} transform={`translate(${x} ${y + STATION_NAME_FONT_SIZE / 3})`}>
            <Text stroke={background} strokeWidth={3} strokeLinejoin="round">
              {name}
            </Text>
            <Text>{name}</Text>
          </G>
        ))}
      </G>
    </Svg>
  );
});
