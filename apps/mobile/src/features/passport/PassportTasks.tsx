import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useUnlocked } from '@/features/paywall';
import { useStoredTickets } from '@/features/tickets';
import { RequestError } from '@/api/errors';
import { useStations } from '@/api/stations';
import { tripQuery } from '@/api/trips';
import { ticketRide, type TrackedRide } from './model/entry';
import { addRides, updateRide, passportStore, useTrackedRide } from './passportStore';

/** A write that fails is made again at the next refresh, or at the next launch. */
const ignoreError = (): void => {};

function RidePoller({ id, tripId }: Pick<TrackedRide, 'id' | 'tripId'>): null {
  const { data, error, dataUpdatedAt } = useQuery(tripQuery(tripId));
  useEffect(() => {
    const latest = error instanceof RequestError && error.status === 404 ? 'forgotten' : data;
    if (latest) updateRide(id, latest).catch(ignoreError);
  }, [id, data, error, dataUpdatedAt]);
  return null;
}

function TicketRideRecorder(): null {
  const { tickets } = useStoredTickets();
  const { railway } = useStations();
  const readFailed = passportStore.useReadFailed();
  useEffect(() => {
    if (railway && !readFailed)
      addRides(tickets.flatMap((ticket) => ticketRide(ticket, railway.stations) ?? [])).catch(
        ignoreError,
      );
  }, [tickets, railway, readFailed]);
  return null;
}

/** Tickets are noted only for a subscriber, since nobody else could see or delete the entries. */
export function PassportTasks(): ReactElement {
  const trackedRide = useTrackedRide();
  useEffect(() => void passportStore.load(), []);
  return (
    <>
      {trackedRide && <RidePoller id={trackedRide.id} tripId={trackedRide.tripId} />}
      {useUnlocked('passport') && <TicketRideRecorder />}
    </>
  );
}
