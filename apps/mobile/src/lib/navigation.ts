import { router } from 'expo-router';

/** Goes back, or to the first tab when this page was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TripLink {
  tripId: string;
  /** The rider's station, at which the detail opens. */
  stationId?: string;
  /** Which stop, where the train visits that station twice. */
  seq?: number;
}

export function openTrip({ tripId, stationId, seq }: TripLink, toId?: string): void {
  router.push({ pathname: '/trip/[tripId]', params: { tripId, stationId, seq, toId } });
}

export function openStationPicker(end: 'from' | 'to'): void {
  router.push({ pathname: '/stations', params: { end } });
}

/** Closes any page that covers the tabs, and shows the Passport. */
export function openPassport(): void {
  if (router.canDismiss()) router.dismissTo('/passport');
  else router.navigate('/passport');
}

// `navigate`, so that a double tap opens one screen.

export function openConnection(id: string): void {
  router.navigate({ pathname: '/connection', params: { id } });
}

export function openTicket(id: string): void {
  router.navigate(`/ticket/${id}`);
}

export function openActivation(ids: string[]): void {
  router.navigate({ pathname: '/activate', params: { ids: ids.join(',') } });
}
