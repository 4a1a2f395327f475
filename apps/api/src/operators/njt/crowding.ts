import type { Crowding } from '@rail/shared/schemas/departures';
import { MINUTE_MS } from '../../domain/runs/freshness';
import type { TrainCrowding } from '../../domain/runs/run';
import type { RailDataCapacity } from './replies';
import { parseTrainTime } from './times';

/** An older count can be from several stops back, or from the train's previous run. */
const MAX_AGE_MS = 30 * MINUTE_MS;
const POSITIONS = ['Front', 'Middle', 'Back'] as const;

/** The colours of NJ TRANSIT's own boards. */
const LEVEL_BY_COLOR = new Map<string, Crowding>([
  ['#0B6623', 'Light'],
  ['#FFD300', 'Moderate'],
]);

function levelOf({
  CUR_CAPACITY_COLOR: color,
}: {
  CUR_CAPACITY_COLOR: string;
}): Crowding | undefined {
  // The boards' third colour is red, in a shade that no recording shows.
  const isRed = /^#[89a-f].[0-5].[0-5].$/i.test(color);
  return LEVEL_BY_COLOR.get(color.toUpperCase()) ?? (isRed ? 'Heavy' : undefined);
}

/** Undefined where RailData gives no recent count. */
export function readCrowding([capacity]: RailDataCapacity, now: number): TrainCrowding | undefined {
  const crowding = capacity && levelOf(capacity);
  if (!crowding || now - (parseTrainTime(capacity.CREATED_TIME, now) ?? now) > MAX_AGE_MS)
    return undefined;
  const crowdingBySection = POSITIONS.flatMap((position) => {
    const section = capacity.SECTIONS.find((one) => one.SECTION_POSITION === position);
    const level = section && levelOf(section);
    return level ? { position, crowding: level } : [];
  });
  return { crowding, ...(crowdingBySection.length > 0 && { crowdingBySection }) };
}
