import type { TicketReply } from '@rail/shared/schemas/tickets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { EmptyState } from '@/components/ui/EmptyState';
import { joinWithDots } from '@/lib/labels';
import { serverNow } from '@/storage/serverClock';
import { groupImportedTickets } from '../model/importedGroups';

const MAX_LISTED = 10;

interface ImportedTicketsProps {
  tickets: TicketReply[];
  /** How many of them were new to this phone. */
  added: number;
  children: ReactNode;
}

export function ImportedTickets({ tickets, added, children }: ImportedTicketsProps): ReactElement {
  const { t } = useTranslation(['recovery', 'tickets']);
  const alreadyStored = tickets.length - added;
  const groups = groupImportedTickets(tickets, serverNow());
  const unlisted = groups.slice(MAX_LISTED).reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <EmptyState
        icon="checkmark"
        title={added > 0 ? t('imported.title', { count: added }) : t('imported.nothingNew')}
        text={
          alreadyStored > 0
            ? t('imported.alreadyStored', { count: alreadyStored })
            : t('imported.offline')
        }
      >
        {children}
      </EmptyState>
      <RowGroup>
        {groups.slice(0, MAX_LISTED).map(({ id, origin, destination, product, status, count }) => (
          <Row
            key={id}
            icon="ticket"
            tone={status === 'Ready' || status === 'Active' ? 'accent' : 'neutral'}
            title={t('tickets:route', { origin, destination })}
            caption={joinWithDots(
              product,
              count > 1 && t('tickets:count', { count }),
              t(`tickets:status.${status}`),
            )}
          />
        ))}
        {unlisted > 0 && <Row title={t('imported.more', { count: unlisted })} />}
      </RowGroup>
    </>
  );
}
