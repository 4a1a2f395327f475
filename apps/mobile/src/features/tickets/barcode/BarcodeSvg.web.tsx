import type { ReactElement } from 'react';
import { fixedColors } from '@/theme/colors';
import type { BarcodeSvgProps } from './BarcodeSvg';

/** A browser draws SVG by itself, which keeps react-native-svg out of what it loads at launch. */
export function BarcodeSvg({ width, height, path, moduleSize }: BarcodeSvgProps): ReactElement {
  return (
    <svg width={width * moduleSize} height={height * moduleSize} viewBox={`0 0 ${width} ${height}`}>
      <path d={path} fill={fixedColors.black} fillRule="evenodd" shapeRendering="crispEdges" />
    </svg>
  );
}
