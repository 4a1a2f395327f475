import { useEffect, type ReactElement } from 'react';
import { useUnlocked } from '@/features/paywall';
import { useStoredTickets } from '@/features/tickets';
import { useStations } from '@/api/stations';
import { moveToMyTrain, passportStore, syncTicketRides, usePassportEntries } from './passportStore';

/** A write that fails is made again at the next refresh, or at the next launch. */
const ignoreError = (): void => {};

function TicketRideRecorder(): null {
  const { tickets } = useStoredTickets();
  const { railway } = useStations();
  const readFailed = passportStore.useReadFailed();
  useEffect(() => {
    if (railway && !readFailed) syncTicketRides(tickets, railway.stations).catch(ignoreError);
  }, [tickets, railway, readFailed]);
  return null;
}

/** Tickets are recorded only for a subscriber, since nobody else could see or delete the entries. */
export function PassportTasks(): ReactElement | null {
  const olderRide = usePassportEntries().find((entry) => entry.state === 'riding');
  useEffect(() => void passportStore.load(), []);
  useEffect(() => {
    if (olderRide) moveToMyTrain(olderRide).catch(ignoreError);
  }, [olderRide]);
  return useUnlocked('passport') ? <TicketRideRecorder /> : null;
}
