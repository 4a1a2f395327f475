import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { checkEntitlement } from '@/features/paywall';
import { useTicketScreenOpenStore } from '@/storage/ticketScreenOpenStore';
import { sessionToken, useSession } from '@/storage/session';
import { useSessionRevocationRetry } from './revocations';

/** Keeps the session and the subscription current, and leads to sign-in when the session ends. */
export function AccountTasks(): null {
  useQuery({
    queryKey: ['session-and-entitlement'],
    // Run on each return to the app too, which retries a keychain that was locked.
    queryFn: () => Promise.all([checkEntitlement(), sessionToken()]).then(() => null),
    refetchInterval: 60_000,
  });
  useSessionRevocationRetry();

  const lapsed = useSession((session) => session.lapsed);
  const ticketOpen = useTicketScreenOpenStore((ticket) => ticket.open);
  const redirected = useRef(false);
  useEffect(() => {
    if (!lapsed) redirected.current = false;
    else if (!ticketOpen && !redirected.current) {
      redirected.current = true;
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/settings');
    }
  }, [lapsed, ticketOpen]);
  return null;
}
