import i18next from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { TicketDisplayStatus, TicketView } from './ticketView';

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
  Waiting: { tone: 'warning', icon: 'hourglass-outline' },
  Upcoming: { tone: 'neutral', icon: 'calendar-outline' },
  Expired: { tone: 'neutral', icon: 'close-circle' },
  Used: { tone: 'neutral', icon: 'checkmark-done' },
  Refunded: { tone: 'neutral', icon: 'return-down-back' },
};

/** A ticket's status as shown to the rider. */
export function ticketAppearanceOf({ displayStatus, warning }: TicketView): TicketAppearance {
  const name = warning === 'endUnconfirmed' ? 'Unconfirmed' : displayStatus;
  return { ...APPEARANCES[name], label: i18next.t(`tickets:status.${name}`) };
}
