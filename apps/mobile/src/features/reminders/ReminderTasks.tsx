import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { openTrip } from '@/lib/navigation';
import { useStations } from '@/api/stations';
import { serverNow } from '@/storage/serverClock';
import { useIsForeground } from '@/lib/useIsForeground';
import { arrivalNotifications } from '@/platform/scheduler';
import { tripQuery } from '@/api/trips';
import { canReminderStillChange } from './model/reminder';
import { reconcileReminders, updateReminders, useReminders } from './reminderStore';

/** Polls one train, and updates the reminders after every try, answered or not. */
function ReminderPoller({ tripId }: { tripId: string }): null {
  const { stationIndex } = useStations();
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery(tripQuery(tripId));
  useEffect(() => {
    // A regrouped train answers under a new id. What fails now is tried at the next refresh.
    if (stationIndex) updateReminders(data && { ...data, tripId }, stationIndex).catch(() => {});
  }, [data, dataUpdatedAt, errorUpdatedAt, tripId, stationIndex]);
  return null;
}

/** Follows the trains that have a reminder. A lapsed subscription does not end this. */
export function ReminderTasks(): ReactElement {
  const inForeground = useIsForeground();
  const followed = useReminders().filter((reminder) =>
    canReminderStillChange(reminder, serverNow()),
  );
  useEffect(
    () => arrivalNotifications.onOpened(({ tripId, stationId }) => openTrip({ tripId }, stationId)),
    [],
  );
  useEffect(() => {
    if (inForeground) reconcileReminders().catch(() => {});
  }, [inForeground]);
  return (
    <>
      {[...new Set(followed.map(({ tripId }) => tripId))].map((tripId) => (
        <ReminderPoller key={tripId} tripId={tripId} />
      ))}
    </>
  );
}
