import type { ReactElement } from 'react';
import { Words } from '@/components/Words';
import { useServerNow } from '@/services/serverClock';
import type { Preset } from '@/theme/presets';
import type { JudgedTicket } from '../model/standing';
import { countdownOf } from '../model/wording';

interface CountdownProps {
  judged: JudgedTicket;
  preset: Preset;
  color: string;
}

/** The only part of a ticket that is drawn again each second. */
export function Countdown({ judged, preset, color }: CountdownProps): ReactElement {
  const { text, spoken } = countdownOf(judged, useServerNow(1000));
  return (
    <Words role="timer" aria-label={spoken} preset={preset} color={color} figures>
      {text}
    </Words>
  );
}
