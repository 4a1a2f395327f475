import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { absolute } from '@/theme/roles';
import type { Drawing } from './drawing';

export interface ModulesProps extends Drawing {
  /** The side of one module, in points. */
  unit: number;
}

export function Modules({ width, height, path, unit }: ModulesProps): ReactElement {
  return (
    <Svg width={width * unit} height={height * unit} viewBox={`0 0 ${width} ${height}`}>
      <Path d={path} fill={absolute.black} fillRule="evenodd" />
    </Svg>
  );
}
