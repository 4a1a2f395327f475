import type { ReactElement } from 'react';
import { absolute } from '@/theme/roles';
import type { ModulesProps } from './Modules';

/** A browser draws SVG by itself, which keeps react-native-svg out of what it loads at launch. */
export function Modules({ width, height, path, unit }: ModulesProps): ReactElement {
  return (
    <svg width={width * unit} height={height * unit} viewBox={`0 0 ${width} ${height}`}>
      <path d={path} fill={absolute.black} fillRule="evenodd" shapeRendering="crispEdges" />
    </svg>
  );
}
