import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/theme/scales';
import { ticketActivator } from '../activation/activatorInstance';
import { useActivationBatches, type ActivationBatchView } from '../hooks/useActivationBatches';

function needsNotice({ current, steps }: ActivationBatchView): boolean {
  if (steps.some(({ view }) => view.otherAccount)) return false;
  // Once a ticket of the batch has run out, its results no longer describe anything.
  return current >= 0 || !steps.some(({ view, sent }) => sent && view.displayStatus === 'Expired');
}

/** The progress and results of batches whose screen the rider left before they ended. */
export function ActivationNotices(): ReactElement[] {
  const { t } = useTranslation('tickets');
  const batches = useActivationBatches().filter(needsNotice);
  if (!useIsFocused()) return [];
  return batches.map(({ id, summary, current, waitingIds }) => (
    <Notice key={id} tone={summary.tone} icon={summary.icon} text={summary.label}>
      <View style={styles.actions}>
        <Button
          compact
          kind="outline"
          label={t(current < 0 ? 'activate.seeResults' : 'activate.seeProgress')}
          onPress={() => router.navigate({ pathname: '/activate', params: { batch: id } })}
        />
        {waitingIds.length > 0 && (
          <Button
            compact
            kind="outline"
            label={t('activate.stop', { count: waitingIds.length })}
            onPress={() => ticketActivator.stop(waitingIds)}
          />
        )}
        {current < 0 && (
          <Button
            compact
            kind="plain"
            label={t('notice.dismiss')}
            onPress={() => ticketActivator.batches.dismiss(id)}
          />
        )}
      </View>
    </Notice>
  ));
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
});
