import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { openTrip } from '@/lib/navigation';
import { PassportTasks } from '@/features/passport';
import { useIsForeground } from '@/lib/useIsForeground';
import { scheduler } from '@/platform/scheduler';
import { tripQuery } from '@/api/trips';
import { reconcileReminders, updateReminders, useReminders } from './reminderStore';

/** Polls one train, and reviews the reminders after every try, answered or not. */
function ReminderPoller({ tripId }: { tripId: string }): null {
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery(tripQuery(tripId));
  useEffect(() => {
    // What fails now is tried again at the next refresh.
    updateReminders(data).catch(() => {});
  }, [data, dataUpdatedAt, errorUpdatedAt]);
  return null;
}

/** Follows the trains that have a reminder or a rider. A lapsed subscription does not end this. */
export function ReminderTasks(): ReactElement {
  const inForeground = useIsForeground();
  const waiting = useReminders().filter(({ state }) => state === 'Scheduled');
  useEffect(() => scheduler.onOpened((link) => openTrip(link)), []);
  useEffect(() => {
    if (inForeground) reconcileReminders().catch(() => {});
  }, [inForeground]);
  return (
    <>
      {[...new Set(waiting.map(({ tripId }) => tripId))].map((tripId) => (
        <ReminderPoller key={tripId} tripId={tripId} />
      ))}
      <PassportTasks />
    </>
  );
}
