import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { leavePage, Page } from '@/components/Page';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { useConnectivity } from '@/services/connectivity';
import { useSession } from '@/services/session';
import { ActivationQuestion } from '../components/ActivationQuestion';
import { ActivationResults } from '../components/ActivationResults';
import { OfflineNotice } from '../components/OfflineNotice';
import { useActivation, type ActivationStep } from '../hooks/useActivation';

/** Confirm appears where Activate was, so the second half of a double tap must not reach it. */
const ARMING_MS = 500;

function AfterActivation({ steps }: { steps: ActivationStep[] }): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const active = steps.filter(({ judged }) => judged.standing === 'Active');
  if (steps.some(({ attempt }) => !attempt)) return <Button busy label={t('activate.sending')} />;
  return (
    <>
      {active[0] && (
        <Button
          icon="qr-code"
          label={t('activate.show', { count: active.length })}
          onPress={() => router.dismissTo(`/ticket/${active[0]!.judged.ticket.id}`)}
        />
      )}
      <Button kind="tinted" label={t('common:done')} onPress={leavePage} />
    </>
  );
}

export function ActivateScreen(): ReactElement {
  const { t } = useTranslation('tickets');
  const { ids = '' } = useLocalSearchParams();
  const activation = useActivation(String(ids).split(','));
  const offline = useConnectivity((state) => state.offline);
  const signedOut = useSession(({ token }) => token === null);
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);
  const title = t('activate.title');

  if (activation.kind === 'confirmed') {
    return (
      <Page title={title} footer={<AfterActivation steps={activation.steps} />}>
        <ActivationResults steps={activation.steps} />
      </Page>
    );
  }

  if (activation.kind === 'opening' || activation.ready.length === 0) {
    return (
      <Page title={title}>
        {activation.kind === 'opening' ? (
          <Waiting label={t('opening')} />
        ) : (
          <Vacancy icon="ticket-outline" title={t('activate.none')} text={t('activate.noneText')}>
            <Button label={t('show.all')} onPress={() => router.dismissTo('/tickets')} />
          </Vacancy>
        )}
      </Page>
    );
  }

  const { ready, all, confirm } = activation;
  return (
    <Page
      title={title}
      footer={
        <Button
          label={signedOut ? t('activate.signIn') : t('activate.confirm', { count: ready.length })}
          disabled={offline || !armed}
          onPress={signedOut ? () => router.navigate('/sign-in') : confirm}
        />
      }
    >
      {offline && <OfflineNotice />}
      <ActivationQuestion ready={ready} all={all} />
    </Page>
  );
}
