import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { openTicket } from '@/lib/navigation';
import { ticketExpiryNotifications } from '@/platform/scheduler';
import { zustandStorage } from '@/storage/persistence';
import { serverNow } from '@/storage/serverClock';
import { useTicketViews } from '../hooks/useTicketViews';
import { planExpiryNotices } from './expiryNotices';

/** Whether the rider has turned the notices on. */
export const useExpiryNoticeSetting = create<{ on: boolean }>()(
  persist(() => ({ on: false as boolean }), {
    name: 'ticket-notices',
    version: 1,
    storage: zustandStorage(),
  }),
);

const mutex = new Mutex();

/** Makes the system's notifications match the tickets. After a failure, the next change tries again. */
export async function syncExpiryNotices(): Promise<void> {
  await mutex
    .runExclusive(async () => {
      const views = useExpiryNoticeSetting.getState().on ? useTicketViews.getState().views : [];
      if (!views) return;
      const notices = planExpiryNotices(views, serverNow());
      for (const id of await ticketExpiryNotifications.pending())
        if (!notices.some((notice) => notice.id === id)) await ticketExpiryNotifications.cancel(id);
      for (const { atMs, ...notice } of notices)
        await ticketExpiryNotifications.schedule({ ...notice, inMs: atMs - serverNow() });
    })
    .catch(Boolean);
}

/** While the notices are on, keeps them current and opens the ticket of one that is tapped. */
export function useExpiryNotices(): void {
  const { on } = useExpiryNoticeSetting();
  useEffect(() => {
    if (!on) return;
    void syncExpiryNotices();
    const subscriptions = [
      useTicketViews.subscribe(() => void syncExpiryNotices()),
      ticketExpiryNotifications.onOpened(({ ticketId }) => openTicket(ticketId)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [on]);
}
