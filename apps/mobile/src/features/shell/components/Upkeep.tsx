import { useDeferredValue, type ReactElement } from 'react';
import { AccountUpkeep } from '@/features/account/AccountUpkeep';
import { JourneyUpkeep } from '@/features/reminders/JourneyUpkeep';
import { TicketUpkeep } from '@/features/tickets/TicketUpkeep';
import { PurchaseUpkeep } from './PurchaseUpkeep';

/** The background work. Only the tickets' is needed for the first frame. */
export function Upkeep(): ReactElement {
  const pastFirstFrame = useDeferredValue(true, false);
  return (
    <>
      <TicketUpkeep />
      {pastFirstFrame && (
        <>
          <AccountUpkeep />
          <PurchaseUpkeep />
          <JourneyUpkeep />
        </>
      )}
    </>
  );
}
