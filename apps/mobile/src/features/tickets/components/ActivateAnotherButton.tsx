import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useTicketViews } from '../hooks/useTicketViews';
import { findReplacementTicket } from '../model/activationPlan';
import type { StoredTicket } from '../model/storedTicket';
import { openBuyScreen } from '../navigation';

interface ActivateAnotherButtonProps {
  /** The ticket that turned out to be activated already. */
  ticket: StoredTicket;
  onChoose: (ids: string[]) => void;
}

/** Leads to Confirm for another ticket for the same trip, or to Buy when there is none. */
export function ActivateAnotherButton({
  ticket,
  onChoose,
}: ActivateAnotherButtonProps): ReactElement {
  const { t } = useTranslation('tickets');
  const another = useTicketViews(({ views }) => findReplacementTicket(ticket, views ?? []));
  return another ? (
    <Button label={t('activate.another')} onPress={() => onChoose([another.ticket.id])} />
  ) : (
    <Button label={t('buyAgain')} onPress={() => openBuyScreen(ticket)} />
  );
}
