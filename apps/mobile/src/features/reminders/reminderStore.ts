import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { trainName } from '@/components/rail/trainLabels';
import { formatTime } from '@/lib/times';
import { createPersistedList } from '@/storage/persistedList';
import { arrivalNotifications } from '@/platform/scheduler';
import { clockRestored, serverNow } from '@/storage/serverClock';
import {
  applyReminderChange,
  reminderBlocker,
  reminderDueMs,
  isReminderExpired,
  reminderSchema,
  reminderChange,
  type Reminder,
} from './model/reminder';

const t = i18next.getFixedT(null, 'reminders');

export const reminderStore = createPersistedList('reminders', reminderSchema);

export const useReminders = reminderStore.useEntries;

function notificationFacts(reminder: Reminder): Record<'stop' | 'train' | 'time', string> {
  return {
    stop: reminder.stopName,
    train: trainName(reminder) ?? t('notification.unnumbered'),
    time: formatTime(reminder.arrivesAt),
  };
}

/** A reminder keeps one notification id for life, so scheduling it again can never add a second. */
async function scheduleNotification(reminder: Reminder): Promise<Reminder> {
  const facts = notificationFacts(reminder);
  await arrivalNotifications.schedule({
    id: reminder.notificationId,
    link: { tripId: reminder.tripId, stationId: reminder.stopStationId },
    ...(reminder.reason
      ? {
          title: t('notification.withdrawn', facts),
          body: t('notification.reason', { ...facts, reason: t(`blocked.${reminder.reason}`) }),
          inMs: 0,
        }
      : {
          title: t('notification.title', facts),
          body: t('notification.body', facts),
          inMs: reminderDueMs(reminder) - serverNow(),
        }),
  });
  return reminder;
}

const restoredNoticeId = ({ notificationId }: Reminder): string => `${notificationId}/restored`;

async function announceRestored(reminder: Reminder): Promise<void> {
  const facts = notificationFacts(reminder);
  await arrivalNotifications.schedule({
    id: restoredNoticeId(reminder),
    link: { tripId: reminder.tripId, stationId: reminder.stopStationId },
    title: t('notification.restored', facts),
    body: t('notification.restoredBody', facts),
    inMs: 0,
  });
}

async function applyChange(
  reminder: Reminder,
  trip?: TripReply,
  stationIndex?: StationIndex,
): Promise<Reminder> {
  const change = reminderChange(reminder, trip, serverNow(), stationIndex);
  const changed = applyReminderChange(reminder, change);
  if (change.kind === 'restore') await announceRestored(changed);
  if (['move', 'restore', 'withdraw'].includes(change.kind)) await scheduleNotification(changed);
  return changed;
}

/** Brings the reminders up to date with the clock, and with the latest reply on one train. */
export function updateReminders(trip?: TripReply, stationIndex?: StationIndex): Promise<void> {
  return reminderStore.update((all) =>
    Promise.all(all.map((reminder) => applyChange(reminder, trip, stationIndex))),
  );
}

/**
 * Makes the system's notifications match the saved reminders. Scheduling again also corrects for
 * a changed clock, and turns an alarm exact once Android allows it.
 */
export async function reconcileReminders(): Promise<void> {
  await clockRestored;
  await updateReminders();
  await reminderStore.update(async (all) => {
    const current = all.filter((reminder) => !isReminderExpired(reminder, serverNow()));
    const orphans = (await arrivalNotifications.pending()).filter((id) =>
      current.every(
        (reminder) => ![reminder.notificationId, restoredNoticeId(reminder)].includes(id),
      ),
    );
    await Promise.all(orphans.map(arrivalNotifications.cancel));
    const scheduled = current.filter(({ state }) => state === 'Scheduled');
    // Reminders can be restored to a new phone that has not been asked for the permission yet.
    if (
      scheduled.length > 0 &&
      (await arrivalNotifications.permission({ ask: false })) === 'granted'
    )
      await Promise.all(scheduled.map(scheduleNotification));
    return current;
  });
}

export interface ReminderInput {
  trip: TripReply;
  stop: TripStop;
  stopName: string;
  leadMin: number;
}

/** Sets a reminder, in place of any for the same stop. Nothing is saved unless the result is `set`. */
export async function setReminder({
  trip,
  stop,
  stopName,
  leadMin,
}: ReminderInput): Promise<'set' | 'denied' | 'blocked'> {
  if ((await arrivalNotifications.permission({ ask: true })) !== 'granted') return 'denied';
  // The system's question may have been open for a while.
  if (reminderBlocker(trip, stop, leadMin, serverNow())) return 'blocked';
  const { tripId, tripNumber } = trip;
  const notificationId = `${tripId}/${stop.seq}`;
  const added: Reminder = {
    id: randomUUID(),
    tripId,
    tripNumber,
    stopStationId: stop.stationId,
    stopSeq: stop.seq,
    stopName,
    leadMin,
    notificationId,
    state: 'Scheduled',
    arrivesAt: stop.arrivesAt,
  };
  try {
    await reminderStore.update(async (all) => [
      ...all.filter((reminder) => reminder.notificationId !== notificationId),
      await scheduleNotification(added),
    ]);
  } catch (failure) {
    await reconcileReminders();
    throw failure;
  }
  return 'set';
}

export function cancelReminder({ id, notificationId }: Reminder): Promise<void> {
  return reminderStore.update(async (all) => {
    await arrivalNotifications.cancel(notificationId);
    return all.map((reminder) =>
      reminder.id === id ? { ...reminder, state: 'Cancelled' } : reminder,
    );
  });
}
