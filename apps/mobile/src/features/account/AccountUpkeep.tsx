import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { checkEntitlement } from '@/features/paywall/hooks/useUnlocked';
import { useTicketOnShow } from '@/features/tickets/ticketOnShow';
import { sessionToken, useSession } from '@/services/session';
import { useRevocations } from './revocations';

/** Keeps the session and the subscription current, and leads to sign-in when the session ends. */
export function AccountUpkeep(): null {
  useQuery({
    queryKey: ['standing'],
    // Run on each return to the app too, which retries a keychain that was locked.
    queryFn: () => Promise.all([checkEntitlement(), sessionToken()]).then(() => null),
    refetchInterval: 60_000,
  });
  useRevocations();

  const lapsed = useSession((session) => session.lapsed);
  const ticketOpen = useTicketOnShow((ticket) => ticket.open);
  const led = useRef(false);
  useEffect(() => {
    if (!lapsed) led.current = false;
    else if (!ticketOpen && !led.current) {
      led.current = true;
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/settings');
    }
  }, [lapsed, ticketOpen]);
  return null;
}
