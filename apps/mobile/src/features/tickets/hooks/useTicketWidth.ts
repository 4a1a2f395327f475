import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, space } from '@/theme/scales';

/** A card's width, known before layout so that a barcode is right in the first frame. */
export function useTicketWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * space.xl;
}
