import { useDeferredValue, type ReactElement } from 'react';
import { AccountTasks } from '@/features/account/AccountTasks';
import { ReminderTasks } from '@/features/reminders/ReminderTasks';
import { TicketBackgroundTasks } from '@/features/tickets/TicketBackgroundTasks';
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
        </>
      )}
    </>
  );
}
