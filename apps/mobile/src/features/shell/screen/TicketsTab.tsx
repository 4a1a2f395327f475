import type { ReactElement } from 'react';
import { PendingOrderNotice } from '@/features/checkout/components/PendingOrderNotice';
import { TicketsScreen } from '@/features/tickets/screen/TicketsScreen';

/** Joined here because checkout imports the ticket store, and so tickets cannot import checkout. */
export function TicketsTab(): ReactElement {
  return <TicketsScreen notices={<PendingOrderNotice />} />;
}
