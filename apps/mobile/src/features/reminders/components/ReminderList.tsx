import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { Text } from '@/components/ui/Text';
import { openExactAlarmSettings } from '@/platform/exactAlarms';
import { errorText } from '@/api/errors';
import { openSystemSettings } from '@/platform/permission';
import { trainName } from '@/components/rail/trainLabels';
import { joinWithCommas } from '@/lib/labels';
import { arrivalNotifications } from '@/platform/scheduler';
import { formatDueTime, type Reminder } from '../model/reminder';
import { cancelReminder, reconcileReminders, reminderStore, useReminders } from '../reminderStore';

function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation('reminders');
  const { mutate, error } = useMutation({ mutationFn: cancelReminder });
  const { stopName: stop, leadMin: count, reason } = reminder;
  const waiting = reminder.state === 'Scheduled';
  const state = reason
    ? t('row.Stale', { reason: t(`blocked.${reason}`) })
    : t(waiting ? 'row.Scheduled' : 'row.Fired', { time: formatDueTime(reminder), count });
  return (
    <Row
      icon={reason ? 'notifications-off' : 'notifications'}
      tone={reason ? 'danger' : waiting ? 'accent' : 'neutral'}
      title={joinWithCommas(stop, trainName(reminder))}
      caption={error ? errorText(error) : state}
      trailing={
        <IconButton
          icon="close"
          label={t(waiting ? 'row.cancel' : 'row.dismiss', { stop })}
          onPress={() => mutate(reminder)}
        />
      }
    />
  );
}

/** The reminders of one train, or all of them, with whatever could keep them from coming in time. */
export function ReminderList({ tripId }: { tripId?: string }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const listed = useReminders().filter(
    (reminder) => reminder.state !== 'Cancelled' && reminder.tripId === (tripId ?? reminder.tripId),
  );
  const waiting = listed.some(({ state }) => state === 'Scheduled');
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => arrivalNotifications.permission({ ask: false }),
    enabled: waiting,
  });
  const { mutate: askPermission } = useMutation({
    mutationFn: () => arrivalNotifications.permission({ ask: true }).then(reconcileReminders),
    onSettled: () => refetch(),
  });
  if (reminderStore.useReadFailed())
    return <StorageErrorNotice store={reminderStore} title={t('unread')} />;
  if (listed.length === 0) return null;
  return (
    <>
      <RowGroup>
        {listed.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        {waiting && permission && permission !== 'granted' && (
          <Row
            icon="warning"
            tone="warning"
            title={t('denied.title')}
            caption={t(permission === 'unasked' ? 'denied.ask' : 'denied.row')}
            // Until the app has asked, iOS has no switch for it in the system settings.
            onPress={permission === 'unasked' ? () => askPermission() : openSystemSettings}
          />
        )}
        {waiting && tripId && openExactAlarmSettings && <ExactAlarmRow />}
      </RowGroup>
      {waiting && (
        <Text preset="caption" secondary>
          {t('whileOpen')}
        </Text>
      )}
    </>
  );
}

export function ExactAlarmRow(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Row
      icon="alarm"
      title={t('exact.title')}
      caption={t('exact.text')}
      onPress={openExactAlarmSettings}
    />
  );
}
