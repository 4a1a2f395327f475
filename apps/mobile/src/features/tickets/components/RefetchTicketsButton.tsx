import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/storage/session';
import { syncTickets, useIsSyncingTickets } from '../hooks/useTicketSync';

/** Gets tickets from the server again, by way of sign-in if need be. */
export function RefetchTicketsButton(): ReactElement {
  const { t } = useTranslation('tickets');
  const signedOut = useSession(({ token }) => token === null);
  return (
    <Button
      compact
      label={t('fetchAgain')}
      busy={useIsSyncingTickets()}
      onPress={signedOut ? () => router.push('/sign-in') : syncTickets}
    />
  );
}
