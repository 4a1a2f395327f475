import type { TripReply, TripStop } from '@rail/shared/calls/trips';
import { clockText } from '@rail/shared/rules/wall-clock';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { openLedger } from '@/services/ledger';
import { scheduler } from '@/services/scheduler';
import { clockRestored, serverNow } from '@/services/serverClock';
import { barAt, dueMs, outlived, reminder, review, type Reminder } from './model/reminder';

const t = i18next.getFixedT(null, 'reminders');

export const reminderLedger = openLedger('reminders', reminder);

export const useReminders = reminderLedger.useEntries;

/** A reminder keeps one notification id for life, so scheduling it again can never add a second. */
async function notified(held: Reminder): Promise<Reminder> {
  const facts = { stop: held.stopName, number: held.tripNumber, time: clockText(held.arrivesAt) };
  await scheduler.schedule({
    id: held.notificationId,
    link: { tripId: held.tripId, stationId: held.stopStationId },
    ...(held.reason
      ? {
          title: t('notification.withdrawn', facts),
          body: t('notification.reason', { ...facts, reason: t(`barred.${held.reason}`) }),
          inMs: 0,
        }
      : {
          title: t('notification.title', facts),
          body: t('notification.body', facts),
          inMs: dueMs(held) - serverNow(),
        }),
  });
  return held;
}

async function reviewed(held: Reminder, trip: TripReply | undefined): Promise<Reminder> {
  const verdict = review(held, trip, serverNow());
  switch (verdict.kind) {
    case 'keep':
      return held;
    case 'fired':
      return { ...held, state: 'Fired' };
    case 'move':
      return notified({ ...held, arrivesAt: verdict.arrivesAt });
    case 'withdraw':
      return notified({ ...held, state: 'Stale', reason: verdict.reason });
  }
}

/** Brings the reminders up to date with the clock, and with the latest word on one train. */
export function reviewReminders(trip?: TripReply): Promise<void> {
  return reminderLedger.change((all) => Promise.all(all.map((held) => reviewed(held, trip))));
}

/**
 * Makes the system's notifications match the saved reminders. Scheduling again also corrects for
 * a changed clock, and turns an alarm exact once Android allows it.
 */
export async function reconcileReminders(): Promise<void> {
  await clockRestored;
  await reviewReminders();
  await reminderLedger.change(async (all) => {
    const kept = all.filter((held) => !outlived(held, serverNow()));
    const orphans = (await scheduler.pending()).filter((id) =>
      kept.every(({ notificationId }) => notificationId !== id),
    );
    await Promise.all(orphans.map(scheduler.cancel));
    await Promise.all(kept.filter(({ state }) => state === 'Scheduled').map(notified));
    return kept;
  });
}

export interface Wish {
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
}: Wish): Promise<'set' | 'denied' | 'barred'> {
  if ((await scheduler.permission({ ask: true })) !== 'granted') return 'denied';
  // The system's question may have been open for a while.
  if (barAt(trip, stop, leadMin, serverNow())) return 'barred';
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
    await reminderLedger.change(async (all) => [
      ...all.filter((held) => held.notificationId !== notificationId),
      await notified(added),
    ]);
  } catch (failure) {
    await reconcileReminders();
    throw failure;
  }
  return 'set';
}

export function cancelReminder({ id, notificationId }: Reminder): Promise<void> {
  return reminderLedger.change(async (all) => {
    await scheduler.cancel(notificationId);
    return all.map((held) => (held.id === id ? { ...held, state: 'Cancelled' } : held));
  });
}
