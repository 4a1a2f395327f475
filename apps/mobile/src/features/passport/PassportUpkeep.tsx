import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import { useStoredTickets } from '@/features/tickets/storedTickets';
import { CallFailure } from '@/services/failure';
import { useRailway } from '@/services/railway';
import { tripQuery } from '@/services/trips';
import { ticketRide, type Riding } from './model/entry';
import { addRides, followRide, passportLedger, useRiding } from './passportBook';

/** A write that fails is made again at the next refresh, or at the next launch. */
const later = (): void => {};

function RideWatch({ id, tripId }: Pick<Riding, 'id' | 'tripId'>): null {
  const { data, error, dataUpdatedAt } = useQuery(tripQuery(tripId));
  useEffect(() => {
    const word = error instanceof CallFailure && error.status === 404 ? 'forgotten' : data;
    if (word) followRide(id, word).catch(later);
  }, [id, data, error, dataUpdatedAt]);
  return null;
}

function TicketWatch(): null {
  const { tickets } = useStoredTickets();
  const { railway } = useRailway();
  const unread = passportLedger.useUnread();
  useEffect(() => {
    if (railway && !unread)
      addRides(tickets.flatMap((held) => ticketRide(held, railway.stations) ?? [])).catch(later);
  }, [tickets, railway, unread]);
  return null;
}

/** Tickets are noted only for a subscriber, since nobody else could see or delete the entries. */
export function PassportUpkeep(): ReactElement {
  const riding = useRiding();
  useEffect(() => void passportLedger.open(), []);
  return (
    <>
      {riding && <RideWatch id={riding.id} tripId={riding.tripId} />}
      {useUnlocked('passport') && <TicketWatch />}
    </>
  );
}
