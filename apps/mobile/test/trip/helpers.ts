import { at, stopTime } from '../departures/samples';
import { openApp } from '../phone';
import { subscribe } from '../rider';

/** A train that is due at A, B, C… every ten minutes from 08:00, and has left A. */
export function sampleTrip({ late = 0, passed = 1, changes = {}, ...rest } = {}) {
  const stops = [...'ABCDE'].map((stationId, index) => ({
    ...stopTime({ stationId, seq: index + 1, due: index * 10, late, passed: index < passed }),
    arrivesAt: at(index * 10 + (late ?? 0)),
    ...(late && { scheduledArrivalAt: at(index * 10) }),
    basis: late === null ? 'Timetable' : 'Reported',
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

/** The same train, cancelled at every stop that it had not left. */
export function cancelledTrip(options) {
  const trip = sampleTrip({ ...options, status: 'Cancelled' });
  return {
    ...trip,
    stops: trip.stops.map((stop) =>
      stop.passed ? stop : { ...stop, status: 'Cancelled', estimatedAt: null, delayMin: 0 },
    ),
  };
}

/** It reaches B 8 minutes late, and a timetabled wait lets it leave there on time. */
export function lateIntoWait() {
  return sampleTrip({ changes: { B: { scheduledArrivalAt: at(1), arrivesAt: at(9) } } });
}

export const SKIPPED = { skipped: true, status: 'Cancelled', estimatedAt: null };

const NAMES = { A: 'Alder', B: 'Birch', C: 'Cedar', D: 'Damson', E: 'Elm', X: 'Oak' };

/** Look-ups for the sample stations. `fields` adds to a station, or gives an old id a new one. */
export function sampleStations(fields = {}) {
  const station = (id) =>
    (NAMES[id] || fields[id]) && { id, name: NAMES[id], lineIds: ['R'], ...fields[id] };
  return { station, stationName: (id) => station(id)?.name ?? id };
}

/** Opens a train's detail as a subscriber, and waits for the map. */
export async function openTripDetail({ url }, { tripId }, stationId = '') {
  const app = openApp(url, `/trip/${tripId}?stationId=${stationId}`);
  await subscribe();
  await app.screen.findByLabelText(/^Map of the route/);
  return app;
}

/** Markers on the map are hidden from a screen reader, which has the list instead. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };
