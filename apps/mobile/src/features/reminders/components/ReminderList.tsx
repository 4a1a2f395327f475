import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { UnreadLedger } from '@/components/UnreadLedger';
import { Words } from '@/components/Words';
import { openExactAlarmSettings } from '@/services/exactAlarms';
import { failureText } from '@/services/failure';
import { openSystemSettings } from '@/services/permission';
import { scheduler } from '@/services/scheduler';
import { dueText, type Reminder } from '../model/reminder';
import { cancelReminder, reminderLedger, useReminders } from '../reminderBook';

function ReminderRow({ held }: { held: Reminder }): ReactElement {
  const { t } = useTranslation('reminders');
  const { mutate, error } = useMutation({ mutationFn: cancelReminder });
  const { stopName: stop, tripNumber: number, leadMin: count, reason } = held;
  const waiting = held.state === 'Scheduled';
  const state = reason
    ? t('row.Stale', { reason: t(`barred.${reason}`) })
    : t(waiting ? 'row.Scheduled' : 'row.Fired', { time: dueText(held), count });
  return (
    <Row
      icon={reason ? 'notifications-off' : 'notifications'}
      tone={reason ? 'danger' : waiting ? 'accent' : 'neutral'}
      title={t('row.title', { stop, number })}
      caption={error ? failureText(error) : state}
      trailing={
        <GlyphButton
          icon="close"
          label={t(waiting ? 'row.cancel' : 'row.dismiss', { stop })}
          onPress={() => mutate(held)}
        />
      }
    />
  );
}

/** The reminders of one train, or all of them, with whatever could keep them from coming in time. */
export function ReminderList({ tripId }: { tripId?: string }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const listed = useReminders().filter(
    (held) => held.state !== 'Cancelled' && held.tripId === (tripId ?? held.tripId),
  );
  const waiting = listed.some(({ state }) => state === 'Scheduled');
  const { data: permission } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => scheduler.permission({ ask: false }),
    enabled: waiting,
  });
  if (reminderLedger.useUnread())
    return <UnreadLedger ledger={reminderLedger} title={t('unread')} />;
  if (listed.length === 0) return null;
  return (
    <>
      <RowGroup>
        {listed.map((held) => (
          <ReminderRow key={held.id} held={held} />
        ))}
        {waiting && permission && permission !== 'granted' && (
          <Row
            icon="warning"
            tone="warning"
            title={t('denied.title')}
            caption={t('denied.row')}
            onPress={openSystemSettings}
          />
        )}
        {waiting && tripId && openExactAlarmSettings && <ExactAlarmRow />}
      </RowGroup>
      {waiting && (
        <Words preset="caption" soft>
          {t('whileOpen')}
        </Words>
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
