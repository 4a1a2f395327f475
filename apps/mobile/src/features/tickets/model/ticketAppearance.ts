import i18next from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { TicketView, TicketDisplayStatus } from './ticketView';

export interface TicketAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const APPEARANCES: Record<TicketDisplayStatus | 'Unconfirmed', Omit<TicketAppearance, 'label'>> = {
  Active: { tone: 'accent', icon: 'checkmark-circle' },
  Unconfirmed: { tone: 'warning', icon: 'help-circle' },
  Ready: { tone: 'neutral', icon: 'ticket-outline' },
  Checking: { tone: 'warning', icon: 'hourglass-outline' },
  Expired: { tone: 'neutral', icon: 'close-circle' },
  Used: { tone: 'neutral', icon: 'checkmark-done' },
  Refunded: { tone: 'neutral', icon: 'return-down-back' },
};

/** Active, with no sign that its time is up. Only such a ticket is teal and counts down. */
export function isCountingDown({ displayStatus, warning }: TicketView): boolean {
  return displayStatus === 'Active' && warning !== 'maybeOver';
}

/** A ticket's status as the rider is told it. One that may be over is never called just Active. */
export function appearanceOf(view: TicketView): TicketAppearance {
  const name =
    view.displayStatus === 'Active' && !isCountingDown(view) ? 'Unconfirmed' : view.displayStatus;
  return { ...APPEARANCES[name], label: i18next.t(`tickets:standing.${name}`) };
}
