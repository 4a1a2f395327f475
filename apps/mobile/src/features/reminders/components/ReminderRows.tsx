import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/Panel';
import { openExactAlarmSettings } from '@/services/exactAlarms';
import { usePreferences } from '@/services/preferences';
import { space } from '@/theme/scales';
import { LeadChoices } from './LeadChoices';
import { ExactAlarmRow, ReminderList } from './ReminderList';

/** The part of Settings for reminders. It stays open after a lapse, so that they can be cancelled. */
export function ReminderRows(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <>
      <RowGroup title={t('title')}>
        <View style={styles.lead}>
          <LeadChoices
            label={t('defaultLead')}
            chosen={usePreferences(({ reminderLeadMin }) => reminderLeadMin)}
            onChoose={(reminderLeadMin) => usePreferences.setState({ reminderLeadMin })}
          />
        </View>
        {openExactAlarmSettings && <ExactAlarmRow />}
      </RowGroup>
      <ReminderList />
    </>
  );
}

const styles = StyleSheet.create({ lead: { gap: space.sm, padding: space.lg } });
