import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { fixedColors } from '@/theme/colors';
import type { BarcodeDrawing } from './drawBarcode';

export interface BarcodeSvgProps extends BarcodeDrawing {
  /** The side of one module, in points. */
  moduleSize: number;
}

export function BarcodeSvg({ width, height, path, moduleSize }: BarcodeSvgProps): ReactElement {
  return (
    <Svg width={width * moduleSize} height={height * moduleSize} viewBox={`0 0 ${width} ${height}`}>
      <Path d={path} fill={fixedColors.black} fillRule="evenodd" />
    </Svg>
  );
}
