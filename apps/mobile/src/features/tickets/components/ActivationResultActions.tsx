import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/lib/navigation';
import { space } from '@/theme/scales';
import { ticketActivator } from '../activation/activatorInstance';
import type { ActivationBatchView } from '../hooks/useActivationBatches';
import { canActivate } from '../model/ticketView';
import { ActivateAnotherButton } from './ActivateAnotherButton';

interface ActivationResultActionsProps {
  batch: ActivationBatchView;
  /** Returns to Confirm, for these tickets. */
  onChoose: (ids: string[]) => void;
}

export function ActivationResultActions({
  batch,
  onChoose,
}: ActivationResultActionsProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { steps, current, waitingIds } = batch;
  if (current >= 0) {
    // The busy button takes Confirm's place, so that a double tap cannot reach Stop.
    return (
      <View style={styles.column}>
        {waitingIds.length > 0 && (
          <Button
            compact
            kind="outline"
            label={t('activate.stop', { count: waitingIds.length })}
            onPress={() => ticketActivator.stop(waitingIds)}
          />
        )}
        <Button busy label={t('activate.sending')} />
      </View>
    );
  }

  const active = steps.filter(({ view }) => view.displayStatus === 'Active');
  const already = steps.find(({ attempt }) => attempt?.kind === 'alreadyActivated');
  const retryIds = steps.filter(({ view }) => canActivate(view)).map(({ ticketId }) => ticketId);
  return (
    <View style={styles.column}>
      {already && <ActivateAnotherButton ticket={already.view.ticket} onChoose={onChoose} />}
      {active[0] && (
        <Button
          icon="qr-code"
          kind={already ? 'tinted' : 'filled'}
          compact={Boolean(already)}
          label={t('activate.show', { count: active.length })}
          onPress={() => router.dismissTo(`/ticket/${active[0]!.ticketId}`)}
        />
      )}
      <View style={styles.row}>
        {retryIds.length > 0 && (
          <Button
            compact
            kind={active[0] ? 'tinted' : 'filled'}
            label={t('common:tryAgain')}
            onPress={() => onChoose(retryIds)}
            style={styles.grow}
          />
        )}
        <Button
          compact
          kind="tinted"
          label={t('common:done')}
          onPress={goBack}
          style={styles.grow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});
