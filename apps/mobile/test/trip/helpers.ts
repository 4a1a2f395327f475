import { at, stopTime } from '../departures/samples';
import { openApp } from '../phone';
import { subscribe } from '../rider';

/** A train that is due at A, B, C… every ten minutes from 08:00, and has left A. */
export function sampleTrip({ late = 0, passed = 1, changes = {}, ...rest } = {}) {
  const stops = [...'ABCDE'].map((stationId, index) => ({
    ...stopTime({ stationId, seq: index + 1, due: index * 10, late, passed: index < passed }),
    arrivesAt: at(index * 10 + (late ?? 0)),
    official: true,
    pickUp: true,
    setDown: true,
    ...changes[stationId],
  }));
  const train = { tripId: 'run', tripNumber: '101', lineId: 'R', destination: 'E' };
  return {
    ...train,
    status: 'OnTime',
    delayMin: 0,
    feed: 'Live',
    hints: [],
    alerts: [],
    stops,
    ...rest,
  };
}

/** Opens a train's detail as a subscriber, and waits for the map. */
export async function openTripDetail({ url }, { tripId }, stationId = '') {
  const app = openApp(url, `/trip/${tripId}?stationId=${stationId}`);
  await subscribe();
  await app.screen.findByLabelText(/^Map of the route/);
  return app;
}

/** Marks on the map are hidden from a screen reader, which has the list instead. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };
