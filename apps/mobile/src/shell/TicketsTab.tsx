import type { ReactElement } from 'react';
import { PendingOrderNotice } from '@/features/checkout';
import { PendingRecoveryNotice } from '@/features/recovery';
import { TicketsScreen } from '@/features/tickets/screen/TicketsScreen';

/** Joined here because checkout and recovery import the ticket store, so tickets cannot import them. */
export function TicketsTab(): ReactElement {
  return (
    <TicketsScreen
      notices={
        <>
          <PendingOrderNotice />
          <PendingRecoveryNotice />
        </>
      }
    />
  );
}
