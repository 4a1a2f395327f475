import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { openTrip } from '@/features/departures/openTrip';
import { PassportUpkeep } from '@/features/passport/PassportUpkeep';
import { useInFront } from '@/services/inFront';
import { scheduler } from '@/services/scheduler';
import { tripQuery } from '@/services/trips';
import { reconcileReminders, reviewReminders, useReminders } from './reminderBook';

/** Polls one train, and reviews the reminders after every try, answered or not. */
function ReminderWatch({ tripId }: { tripId: string }): null {
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery(tripQuery(tripId));
  useEffect(() => {
    // What fails now is tried again at the next refresh.
    reviewReminders(data).catch(() => {});
  }, [data, dataUpdatedAt, errorUpdatedAt]);
  return null;
}

/** Follows the trains that have a reminder or a rider. A lapsed subscription does not end this. */
export function JourneyUpkeep(): ReactElement {
  const inFront = useInFront();
  const waiting = useReminders().filter(({ state }) => state === 'Scheduled');
  useEffect(() => scheduler.onOpened((link) => openTrip(link)), []);
  useEffect(() => {
    if (inFront) reconcileReminders().catch(() => {});
  }, [inFront]);
  return (
    <>
      {[...new Set(waiting.map(({ tripId }) => tripId))].map((tripId) => (
        <ReminderWatch key={tripId} tripId={tripId} />
      ))}
      <PassportUpkeep />
    </>
  );
}
