import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { openExactAlarmSettings } from '@/platform/exactAlarms';
import { usePreferences } from '@/storage/preferences';
import { space } from '@/theme/scales';
import { LeadTimePicker } from './LeadTimePicker';
import { ExactAlarmRow, ReminderList } from './ReminderList';

/** The part of Settings for reminders. It stays open after a lapse, so that they can be cancelled. */
export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <>
      <RowGroup title={t('title')}>
        <View style={styles.lead}>
          <LeadTimePicker
            label={t('defaultLead')}
            selected={usePreferences(({ reminderLeadMin }) => reminderLeadMin)}
            onSelect={(reminderLeadMin) => usePreferences.setState({ reminderLeadMin })}
          />
        </View>
        {openExactAlarmSettings && <ExactAlarmRow />}
      </RowGroup>
      <ReminderList />
    </>
  );
}

const styles = StyleSheet.create({ lead: { gap: space.sm, padding: space.lg } });
