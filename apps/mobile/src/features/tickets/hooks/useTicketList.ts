import { useLocalSearchParams, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useConnectivity } from '@/platform/connectivity';
import { useSession } from '@/storage/session';
import { useTicketing } from '@/api/ticketing';
import { ticketActivator } from '../activation/activatorInstance';
import { stackTickets, type TicketStack } from '../model/ticketStacks';
import {
  canActivate,
  isUnused,
  ticketFilterOf,
  TICKET_FILTERS,
  type TicketFilter,
  type TicketView,
} from '../model/ticketView';
import { useStoredTickets } from '../storedTickets';
import { useTicketViews } from './useTicketViews';
import { useTicketSync } from './useTicketSync';

export type TicketListNotice =
  | { kind: 'offline' | 'notConnected' | 'signedOut' | 'unreadable' | 'startedOver' }
  | { kind: 'syncFailed'; error: unknown }
  | { kind: 'damaged' | 'expiring'; count: number };

export interface TicketList {
  /** Null while there may be tickets that have not been read yet. */
  all: TicketView[] | null;
  shown: TicketStack[];
  filter: TicketFilter;
  setFilter: (filter: TicketFilter) => void;
  /** Ids of the selected tickets that are in view and still Ready, in display order. */
  selected: string[];
  toggle: (id: string) => void;
  clearSelection: () => void;
  offline: boolean;
  notices: TicketListNotice[];
}

function countExpiring(views: TicketView[]): number {
  return views.filter(({ warning }) => warning === 'expiresSoon').length;
}

export function useTicketList(): TicketList {
  const all = useTicketViews(({ views }) => views);
  const { phase, damaged, startedOver } = useStoredTickets();
  const offline = useConnectivity((state) => state.offline);
  const signedOut = useSession(({ token }) => token === null);
  const connected = useTicketing()?.connected ?? true;
  const { error, isPending, refetch } = useTicketSync();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const { show } = useLocalSearchParams<{ show?: string }>();
  const [filter, setFilter] = useState<TicketFilter>('All');
  useEffect(() => setFilter(TICKET_FILTERS.find((name) => name === show) ?? 'All'), [show]);
  const stacks = useMemo(() => stackTickets(all ?? [], isUnused), [all]);
  const shown = stacks.filter(
    ({ views }) => filter === 'All' || ticketFilterOf(views[0]!) === filter,
  );

  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggle = useCallback(
    (id: string) =>
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    [],
  );

  // The selection outlasts Back from Confirm, and ends once the rider has confirmed.
  useEffect(
    () =>
      ticketActivator.batches.state.subscribe(({ batches }, before) => {
        if (batches.length > before.batches.length) setSelectedIds([]);
      }),
    [],
  );

  const usable =
    all?.filter((view) => ticketFilterOf(view) !== 'Expired' && !view.otherAccount) ?? [];
  const expiring = countExpiring(usable);
  const notices: TicketListNotice[] = [];
  if (phase === 'unreadable') notices.push({ kind: 'unreadable' });
  if (startedOver) notices.push({ kind: 'startedOver' });
  if (damaged > 0) notices.push({ kind: 'damaged', count: damaged });
  if (offline) notices.push({ kind: 'offline' });
  else if (!connected && all?.length) notices.push({ kind: 'notConnected' });
  else if (signedOut && usable.length > 0) notices.push({ kind: 'signedOut' });
  else if (error && !signedOut && connected) notices.push({ kind: 'syncFailed', error });
  // The top card gives its own warning.
  if (expiring > countExpiring(shown[0]?.views ?? []))
    notices.push({ kind: 'expiring', count: expiring });

  return {
    all: all?.length === 0 && isPending && !offline ? null : all,
    shown,
    filter,
    setFilter,
    selected: shown
      .map(({ views }) => views[0]!)
      .filter((view) => canActivate(view) && selectedIds.includes(view.ticket.id))
      .map(({ ticket }) => ticket.id),
    toggle,
    clearSelection: () => setSelectedIds([]),
    offline,
    notices,
  };
}
