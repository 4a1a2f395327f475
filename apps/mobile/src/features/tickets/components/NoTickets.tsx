import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/storage/session';
import { useTicketing } from '@/api/ticketing';
import type { TicketFilter } from '../model/ticketView';

/** An empty list. On a new phone, signing in is all it takes to fill it. */
export function NoTickets({ filter }: { filter: TicketFilter }): ReactElement {
  const { t } = useTranslation('tickets');
  const signedOut = useSession(({ token }) => token === null);
  const connected = useTicketing()?.connected ?? true;
  return (
    <EmptyState
      icon="ticket-outline"
      title={t(connected ? `empty.${filter}` : 'empty.notConnected')}
      text={t(connected ? `empty.${filter}Text` : 'empty.notConnectedText')}
    >
      {filter === 'All' && signedOut && connected && (
        <>
          <Text secondary centered>
            {t('empty.newPhone')}
          </Text>
          <Button
            compact
            kind="tinted"
            label={t('signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </>
      )}
    </EmptyState>
  );
}
