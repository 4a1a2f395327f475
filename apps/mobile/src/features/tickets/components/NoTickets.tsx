import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Vacancy } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { useSession } from '@/services/session';
import { useTicketing } from '@/services/ticketing';
import type { Filter } from '../model/standing';

/** An empty list. On a new phone, signing in is all it takes to fill it. */
export function NoTickets({ filter }: { filter: Filter }): ReactElement {
  const { t } = useTranslation('tickets');
  const signedOut = useSession(({ token }) => token === null);
  const connected = useTicketing()?.connected ?? true;
  return (
    <Vacancy
      icon="ticket-outline"
      title={t(connected ? `empty.${filter}` : 'empty.notConnected')}
      text={t(connected ? `empty.${filter}Text` : 'empty.notConnectedText')}
    >
      {filter === 'All' && signedOut && connected && (
        <>
          <Words soft centered>
            {t('empty.newPhone')}
          </Words>
          <Button
            compact
            kind="tinted"
            label={t('signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </>
      )}
    </Vacancy>
  );
}
