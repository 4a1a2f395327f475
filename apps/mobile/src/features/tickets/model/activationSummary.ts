import i18next from 'i18next';
import type { TicketAppearance } from './ticketAppearance';
import type { TicketDisplayStatus } from './ticketView';

const t = i18next.getFixedT(null, 'tickets', 'activate');

/** A ticket's status, or that it had been activated before this batch reached it. */
type StepOutcome = TicketDisplayStatus | 'AlreadyActivated';

/** A batch in one line. `current` is the index of the ticket being sent, or -1 after the last. */
export function activationSummaryOf(statuses: StepOutcome[], current: number): TicketAppearance {
  const count = statuses.length;
  const active = statuses.filter((displayStatus) => displayStatus === 'Active').length;
  const checking = statuses.filter((displayStatus) => displayStatus === 'Checking').length;
  if (current >= 0)
    return {
      icon: 'hourglass',
      tone: 'neutral',
      label: t('working', { position: current + 1, count }),
    };
  if (checking > 0)
    return {
      icon: 'hourglass',
      tone: 'warning',
      label: t('checking', { active, checking, count }),
    };
  const already = statuses.filter((status) => status === 'AlreadyActivated').length;
  if (already > 0)
    return { icon: 'alert', tone: 'warning', label: t('someAlready', { active, already, count }) };
  if (active === count) return { icon: 'checkmark', tone: 'accent', label: t('all', { count }) };
  if (active === 0) return { icon: 'close', tone: 'danger', label: t('notOne', { count }) };
  return { icon: 'alert', tone: 'warning', label: t('some', { active, count }) };
}
