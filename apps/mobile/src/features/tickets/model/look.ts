import i18next from 'i18next';
import type { GlyphName } from '@/components/Glyph';
import type { Tone } from '@/theme/roles';
import type { JudgedTicket, Standing } from './standing';

export interface Look {
  label: string;
  tone: Tone;
  icon: GlyphName;
}

const LOOKS: Record<Standing | 'Unconfirmed', Omit<Look, 'label'>> = {
  Active: { tone: 'accent', icon: 'checkmark-circle' },
  Unconfirmed: { tone: 'warning', icon: 'help-circle' },
  Ready: { tone: 'neutral', icon: 'ticket-outline' },
  Checking: { tone: 'warning', icon: 'hourglass-outline' },
  Expired: { tone: 'neutral', icon: 'close-circle' },
  Used: { tone: 'neutral', icon: 'checkmark-done' },
  Refunded: { tone: 'neutral', icon: 'return-down-back' },
};

/** Active, with no sign that its time is up. Only such a ticket is teal and counts down. */
export function isRunning({ standing, caveat }: JudgedTicket): boolean {
  return standing === 'Active' && caveat !== 'maybeOver';
}

/** A ticket's status as the rider is told it. One that may be over is never called just Active. */
export function lookOf(judged: JudgedTicket): Look {
  const name = judged.standing === 'Active' && !isRunning(judged) ? 'Unconfirmed' : judged.standing;
  return { ...LOOKS[name], label: i18next.t(`tickets:standing.${name}`) };
}
