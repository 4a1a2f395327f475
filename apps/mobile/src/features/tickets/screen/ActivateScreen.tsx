import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/lib/navigation';
import { Page } from '@/components/ui/Page';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useConnectivity } from '@/platform/connectivity';
import { useSession } from '@/storage/session';
import { space } from '@/theme/scales';
import { ActivationPreview } from '../components/ActivationPreview';
import { ActivationResults } from '../components/ActivationResults';
import { OfflineNotice } from '../components/OfflineNotice';
import { useActivation, type ConfirmedActivation } from '../hooks/useActivation';

/** Confirm appears where Activate was, so the second half of a double tap must not reach it. */
const CONFIRM_DELAY_MS = 500;

/** The warning goes with the button, so that no text size can push it out of view. */
function ConfirmButton({ count, confirm }: { count: number; confirm: () => void }): ReactElement {
  const { t } = useTranslation('tickets');
  const offline = useConnectivity((state) => state.offline);
  const signedOut = useSession(({ token }) => token === null);
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setEnabled(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.confirm}>
      <Text preset="captionStrong" centered>
        {t('activate.irreversible')}
      </Text>
      <Button
        label={signedOut ? t('activate.signIn') : t('activate.confirm', { count })}
        disabled={offline || !enabled}
        onPress={signedOut ? () => router.navigate('/sign-in') : confirm}
      />
    </View>
  );
}

function ResultActions({ steps, retry }: ConfirmedActivation): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  if (steps.some(({ attempt }) => !attempt)) return <Button busy label={t('activate.sending')} />;
  const active = steps.filter(({ view }) => view.displayStatus === 'Active');
  const canRetry = steps.some(({ view }) => view.displayStatus === 'Ready');
  return (
    <View style={styles.actions}>
      {active[0] && (
        <Button
          icon="qr-code"
          label={t('activate.show', { count: active.length })}
          onPress={() => router.dismissTo(`/ticket/${active[0]!.view.ticket.id}`)}
          style={styles.whole}
        />
      )}
      {canRetry && (
        <Button
          compact
          kind={active[0] ? 'tinted' : 'filled'}
          label={t('common:tryAgain')}
          onPress={retry}
          style={styles.share}
        />
      )}
      <Button
        compact
        kind="tinted"
        label={t('common:done')}
        onPress={goBack}
        style={styles.share}
      />
    </View>
  );
}

export function ActivateScreen(): ReactElement {
  const { t } = useTranslation('tickets');
  const { ids = '' } = useLocalSearchParams();
  const activation = useActivation(String(ids).split(','));
  const offline = useConnectivity((state) => state.offline);
  const title = t('activate.title');

  if (activation.kind === 'confirmed') {
    return (
      <Page key="results" title={title} footer={<ResultActions {...activation} />}>
        <ActivationResults steps={activation.steps} />
      </Page>
    );
  }

  if (activation.kind === 'opening' || activation.ready.length === 0) {
    return (
      <Page title={title}>
        {activation.kind === 'opening' ? (
          <Spinner label={t('opening')} />
        ) : (
          <EmptyState
            icon="ticket-outline"
            title={t('activate.none')}
            text={t('activate.noneText')}
          >
            <Button label={t('show.all')} onPress={() => router.dismissTo('/tickets')} />
          </EmptyState>
        )}
      </Page>
    );
  }

  const { ready, all, confirm } = activation;
  return (
    <Page title={title} footer={<ConfirmButton count={ready.length} confirm={confirm} />}>
      {offline && <OfflineNotice />}
      <ActivationPreview ready={ready} all={all} />
    </Page>
  );
}

const styles = StyleSheet.create({
  confirm: { gap: space.sm, paddingTop: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { width: '100%' },
  share: { flexGrow: 1 },
});
