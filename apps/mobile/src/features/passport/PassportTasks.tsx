import { useEffect, type ReactElement } from 'react';
import { useIsFeatureUnlocked } from '@/features/paywall';
import { useStoredTickets } from '@/features/tickets';
import { useStations } from '@/api/stations';
import { moveToMyTrain, passportStore, syncTicketRides, usePassportEntries } from './passportStore';

/** A write that fails is made again at the next refresh, or at the next launch. */
const ignoreError = (): void => {};

function TicketRideRecorder(): null {
  const { tickets } = useStoredTickets();
  const { stationIndex } = useStations();
  const readFailed = passportStore.useReadFailed();
  useEffect(() => {
    if (stationIndex && !readFailed)
      syncTicketRides(tickets, stationIndex.stations).catch(ignoreError);
  }, [tickets, stationIndex, readFailed]);
  return null;
}

/** Tickets are recorded only for a subscriber, since nobody else could see or delete the entries. */
export function PassportTasks(): ReactElement | null {
  const olderRide = usePassportEntries().find((entry) => entry.state === 'riding');
  useEffect(() => void passportStore.load(), []);
  useEffect(() => {
    if (olderRide) moveToMyTrain(olderRide).catch(ignoreError);
  }, [olderRide]);
  return useIsFeatureUnlocked('passport') ? <TicketRideRecorder /> : null;
}
