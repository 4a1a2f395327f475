import { router } from 'expo-router';

interface TripLink {
  tripId: string;
  /** The rider's station, at which the detail opens. */
  stationId?: string;
  /** Which call, where the train visits that station twice. */
  seq?: number;
}

export function openTrip({ tripId, stationId, seq }: TripLink, toId?: string): void {
  router.push({ pathname: '/trip/[tripId]', params: { tripId, stationId, seq, toId } });
}
