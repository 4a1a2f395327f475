import type { TicketReply } from '@rail/shared/calls/tickets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Vacancy } from '@/components/Vacancy';

const LISTED = 10;

interface ImportedTicketsProps {
  tickets: TicketReply[];
  /** How many of them were new to this phone. */
  added: number;
  children: ReactNode;
}

export function ImportedTickets({ tickets, added, children }: ImportedTicketsProps): ReactElement {
  const { t } = useTranslation(['recovery', 'tickets']);
  const held = tickets.length - added;
  return (
    <>
      <Vacancy
        icon="checkmark"
        title={added > 0 ? t('imported.title', { count: added }) : t('imported.nothingNew')}
        text={held > 0 ? t('imported.held', { count: held }) : t('imported.offline')}
      >
        {children}
      </Vacancy>
      <RowGroup>
        {tickets.slice(0, LISTED).map(({ id, origin, destination, product, status }) => (
          <Row
            key={id}
            icon="ticket"
            tone={status === 'Ready' || status === 'Active' ? 'accent' : 'neutral'}
            title={t('tickets:route', { origin, destination })}
            caption={`${product} · ${t(`tickets:standing.${status}`)}`}
          />
        ))}
        {tickets.length > LISTED && (
          <Row title={t('imported.more', { count: tickets.length - LISTED })} />
        )}
      </RowGroup>
    </>
  );
}
