import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';

import { Page } from '@/components/ui/Page';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useConnectivity } from '@/platform/connectivity';
import { serverNow } from '@/storage/serverClock';
import { useSession } from '@/storage/session';
import { space } from '@/theme/scales';
import { ActivationPreview } from '../components/ActivationPreview';
import { ActivationResultList } from '../components/ActivationResultList';
import { OfflineNotice } from '../components/OfflineNotice';
import { ActivateAnotherButton } from '../components/ActivateAnotherButton';
import { ActivationResultActions } from '../components/ActivationResultActions';
import { OtherAccountActions } from '../components/OtherAccountActions';
import { PeakWarning } from '../components/PeakWarning';
import { RiderCount } from '../components/RiderCount';
import { useActivation } from '../hooks/useActivation';
import { alreadyActivatedText } from '../model/ticketText';
import { wasActivated } from '../model/ticketView';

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

interface ActivationFlowProps {
  ids: string[];
  /** A batch that was confirmed earlier, whose results are to be shown. */
  batchId?: number;
  onChoose: (ids: string[]) => void;
}

function ActivationFlow({ ids, batchId, onChoose }: ActivationFlowProps): ReactElement {
  const { t } = useTranslation('tickets');
  const activation = useActivation(ids, batchId);
  const offline = useConnectivity((state) => state.offline);
  const title = t('activate.title');

  if (activation.kind === 'opening')
    return (
      <Page title={title}>
        <Spinner label={t('opening')} />
      </Page>
    );

  if (activation.kind === 'confirmed') {
    return (
      <Page
        key="results"
        title={title}
        footer={<ActivationResultActions batch={activation.batch} onChoose={onChoose} />}
      >
        <ActivationResultList batch={activation.batch} />
      </Page>
    );
  }

  const { ready, all, choices, confirm } = activation;
  if (ready.length === 0) {
    const notOwned = all.filter((view) => view.otherAccount && ids.includes(view.ticket.id));
    if (notOwned.length > 0) {
      return (
        <Page title={title}>
          <EmptyState icon="person-outline" title={t('otherAccount.group')} />
          <OtherAccountActions tickets={notOwned.map(({ ticket }) => ticket)} />
        </Page>
      );
    }
    const activated = all.find(
      ({ ticket }) => ids.includes(ticket.id) && wasActivated(ticket),
    )?.ticket;
    return (
      <Page title={title}>
        <EmptyState
          icon="ticket-outline"
          title={activated ? alreadyActivatedText(activated, serverNow()) : t('activate.none')}
          text={t(activated ? 'activate.alreadyText' : 'activate.noneText')}
        >
          {activated && <ActivateAnotherButton ticket={activated} onChoose={onChoose} />}
          <Button
            kind={activated ? 'plain' : 'filled'}
            label={t('show.all')}
            onPress={() => router.dismissTo('/tickets')}
          />
        </EmptyState>
      </Page>
    );
  }

  const offPeak = ready.find(({ ticket }) => ticket.farePeriod === 'OffPeak');
  return (
    <Page title={title} footer={<ConfirmButton count={ready.length} confirm={confirm} />}>
      {offline && <OfflineNotice />}
      {offPeak && <PeakWarning ticket={offPeak.ticket} />}
      {choices.map(
        (choice) =>
          choice.stack.views.length > 1 && <RiderCount key={choice.stack.key} {...choice} />,
      )}
      <ActivationPreview ready={ready} all={all} />
    </Page>
  );
}

export function ActivateScreen(): ReactElement {
  const { ids = '', batch } = useLocalSearchParams();
  // "Try again" and "Activate another" start over on this screen, so Back still leaves it.
  const [restart, setRestart] = useState<{ ids: string[]; count: number }>();
  return (
    <ActivationFlow
      key={restart?.count}
      ids={restart?.ids ?? String(ids).split(',')}
      batchId={restart ? undefined : Number(batch)}
      onChoose={(chosen) => setRestart({ ids: chosen, count: (restart?.count ?? 0) + 1 })}
    />
  );
}

const styles = StyleSheet.create({ confirm: { gap: space.sm, paddingTop: space.xs } });
