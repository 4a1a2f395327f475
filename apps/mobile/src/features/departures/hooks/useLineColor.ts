import type { Line } from '@rail/shared/calls/stations';
import { contrastOf } from '@/theme/contrast';
import { useRoles } from '@/theme/roles';

const LEAST_CONTRAST = 1.2;

/** The operator's colour, or grey where it would vanish into the card, as GTFS's default white does. */
export function useLineColor(line: Line | undefined): string {
  const { card, outline } = useRoles();
  return line && contrastOf(line.color, card) >= LEAST_CONTRAST ? line.color : outline;
}
