import i18next from 'i18next';
import type { TicketAppearance } from './ticketAppearance';
import type { TicketDisplayStatus } from './ticketView';

const t = i18next.getFixedT(null, 'tickets', 'activate');

/** A batch in one line. `current` is the index of the ticket being sent, or -1 after the last. */
export function activationSummaryOf(
  statuses: TicketDisplayStatus[],
  current: number,
): TicketAppearance {
  const count = statuses.length;
  const active = statuses.filter((displayStatus) => displayStatus === 'Active').length;
  const checking = statuses.filter((displayStatus) => displayStatus === 'Checking').length;
  if (current >= 0)
    return {
      icon: 'hourglass',
      tone: 'neutral',
      label: t('working', { place: current + 1, count }),
    };
  if (checking > 0)
    return {
      icon: 'hourglass',
      tone: 'warning',
      label: t('unsettled', { active, checking, count }),
    };
  if (active === count) return { icon: 'checkmark', tone: 'accent', label: t('all', { count }) };
  if (active === 0) return { icon: 'close', tone: 'danger', label: t('notOne', { count }) };
  return { icon: 'alert', tone: 'warning', label: t('some', { active, count }) };
}
