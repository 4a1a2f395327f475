import { useDeferredValue, type ReactElement } from 'react';
import { AccountTasks } from '@/features/account';
import { MapPreloader } from '@/features/maps';
import { MyTrainTasks } from '@/features/myTrain';
import { PassportTasks } from '@/features/passport';
import { ReminderTasks } from '@/features/reminders';
import { TicketBackgroundTasks } from '@/features/tickets';
import { PurchaseBackgroundTasks } from './PurchaseBackgroundTasks';

/** The background work. Only the tickets' is needed for the first frame. */
export function BackgroundTasks(): ReactElement {
  const pastFirstFrame = useDeferredValue(true, false);
  return (
    <>
      <TicketBackgroundTasks />
      {pastFirstFrame && (
        <>
          <AccountTasks />
          <PurchaseBackgroundTasks />
          <ReminderTasks />
          <MyTrainTasks />
          <PassportTasks />
          <MapPreloader />
        </>
      )}
    </>
  );
}
