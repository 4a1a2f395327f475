import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { azteccode, pdf417, qrcode, type DrawingContext } from 'bwip-js/generic';

/** A barcode as one SVG path, filled even-odd. A unit is the narrowest module. */
export interface BarcodeDrawing {
  width: number;
  height: number;
  path: string;
}

/** bwip-js draws a square module two units wide, and PDF417's one. */
const ENCODERS = {
  Aztec: { encode: azteccode, module: 2 },
  QR: { encode: qrcode, module: 2 },
  PDF417: { encode: pdf417, module: 1 },
};

/** Draws the bytes that `payload` holds in base64. Throws if the format cannot hold them. */
export function drawBarcode(
  format: IssuedTicket['barcodeFormat'],
  payload: string,
): BarcodeDrawing {
  const { encode, module } = ENCODERS[format];
  const drawing = { width: 0, height: 0, path: '' };
  // These symbologies draw nothing but filled polygons.
  const context: Partial<DrawingContext<BarcodeDrawing>> = {
    scale: () => null,
    init: (width, height) =>
      Object.assign(drawing, { width: width / module, height: height / module }),
    polygon: (points) => {
      drawing.path += `M${points.map(([x, y]) => `${x / module} ${y / module}`).join('L')}Z`;
    },
    fill: () => {},
    end: () => drawing,
  };
  // Without `binarytext`, each byte above 0x7F would be drawn as two bytes of UTF-8.
  const options = { bcid: format, text: atob(payload), binarytext: true, scale: 1 };
  return encode(options, context as DrawingContext<BarcodeDrawing>);
}
