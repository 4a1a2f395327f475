import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { errorText } from '@/api/errors';
import type { TicketListNotice } from '../hooks/useTicketList';
import { syncTickets } from '../hooks/useTicketSync';
import { ticketStore } from '../storedTickets';
import { RefetchTicketsButton } from './RefetchTicketsButton';
import { OfflineNotice } from './OfflineNotice';

/** One thing that the rider should know about the tickets as a whole. */
export function TicketsNotice({ notice }: { notice: TicketListNotice }): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  switch (notice.kind) {
    case 'offline':
      return <OfflineNotice />;
    case 'notConnected':
      return <Notice text={t('notice.notConnected')} />;
    case 'syncFailed':
      return (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('notice.syncFailed')}
          text={t('notice.syncFailedText', { reason: errorText(notice.error) })}
        />
      );
    case 'signedOut':
      return (
        <Notice icon="person-circle" text={t('notice.signedOut')}>
          <Button
            compact
            kind="outline"
            label={t('signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </Notice>
      );
    case 'unreadable':
      return (
        <Notice tone="danger" icon="alert-circle" text={t('notice.unreadable')}>
          <Button compact label={t('common:tryAgain')} onPress={syncTickets} />
        </Notice>
      );
    case 'startedOver':
      return (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('notice.startedOver')}
          text={t('notice.startedOverText')}
        >
          <Button
            compact
            kind="outline"
            label={t('notice.dismiss')}
            onPress={() => ticketStore.dismissResetNotice()}
          />
        </Notice>
      );
    case 'damaged':
      return (
        <Notice tone="danger" icon="alert-circle" text={t('notice.damaged', notice)}>
          <RefetchTicketsButton />
        </Notice>
      );
    case 'expiring':
      return <Notice tone="warning" icon="time" text={t('notice.expiring', notice)} />;
  }
}
