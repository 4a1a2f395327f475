import type { Departure } from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import type { StoredTicket } from './storedTicket';
import { canActivate, ticketFilterOf, isPass, type TicketView } from './ticketView';

type StationRef = Pick<Station, 'id' | 'name'>;

export interface PlannedTrip {
  from: StationRef;
  to: StationRef;
  departsMs: number;
  /** Null when the operator does not say whether the train is peak. */
  peak: boolean | null;
}

/** A trip is peak if any of its trains is, and off-peak only if all are known to be. */
export function isPeakTrip(trains: Pick<Departure, 'peak'>[]): PlannedTrip['peak'] {
  if (trains.some(({ peak }) => peak)) return true;
  return trains.every(({ peak }) => peak === false) ? false : null;
}

/** An office and a timetable may differ in case, accents and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s.,'’–-]/g, '')
    .toLowerCase();
}

export function matchesTicketStation(
  ticket: StoredTicket,
  end: 'origin' | 'destination',
  station: StationRef,
): boolean {
  return (
    ticket[`${end}Id`] === station.id || normalizeName(ticket[end]) === normalizeName(station.name)
  );
}

function runsBetween(ticket: StoredTicket, from: StationRef, to: StationRef): boolean {
  return (
    matchesTicketStation(ticket, 'origin', from) && matchesTicketStation(ticket, 'destination', to)
  );
}

/**
 * The Ready ticket to spend on a trip, unless one for it is in use already. Where the office does
 * not say that a ticket is good in either direction, the doubt counts against spending one.
 */
export function findTicketToOffer(
  all: TicketView[],
  { from, to, departsMs, peak }: PlannedTrip,
): TicketView | undefined {
  const fits = (ticket: StoredTicket, ifUnsaid: boolean): boolean =>
    runsBetween(ticket, from, to) ||
    ((ticket.eitherDirection ?? ifUnsaid) && runsBetween(ticket, to, from));
  const validAtDeparture = all.filter(
    ({ endsMs, otherAccount }) => endsMs > departsMs && !otherAccount,
  );
  const inUse = validAtDeparture.filter(
    (view) => ticketFilterOf(view) === 'Active' || view.displayStatus === 'Waiting',
  );
  const wrongFare = ({ farePeriod }: StoredTicket): boolean =>
    peak === true && farePeriod === 'OffPeak';
  if (inUse.some(({ ticket }) => fits(ticket, true) && !(isPass(ticket) && wrongFare(ticket))))
    return undefined;

  // An off-peak ticket suits only a train that is known to be off-peak, where it saves a dearer one.
  const suits = ({ farePeriod }: StoredTicket): boolean =>
    (farePeriod === 'OffPeak') === (peak === false);
  return validAtDeparture
    .filter((view) => canActivate(view) && fits(view.ticket, false))
    .sort(
      (one, other) =>
        Number(wrongFare(one.ticket)) - Number(wrongFare(other.ticket)) ||
        Number(isPass(other.ticket)) - Number(isPass(one.ticket)) ||
        Number(suits(other.ticket)) - Number(suits(one.ticket)) ||
        one.endsMs - other.endsMs,
    )[0];
}

/** Whether the trip lies between the pass's two stations, along the stops of the trip's trains. */
export function passSpansTrip(
  pass: StoredTicket,
  { from, to, peak }: PlannedTrip,
  stops: StationRef[],
): boolean {
  if (peak && pass.farePeriod === 'OffPeak') return false;
  const [boardAt, leaveAt] = [from, to].map(({ id }) =>
    stops.findIndex((stop) => stop.id === id),
  ) as [number, number];
  if (boardAt < 0 || leaveAt < 0) return false;
  const spans = (first: 'origin' | 'destination', last: 'origin' | 'destination'): boolean =>
    stops.slice(0, boardAt + 1).some((stop) => matchesTicketStation(pass, first, stop)) &&
    stops.slice(leaveAt).some((stop) => matchesTicketStation(pass, last, stop));
  return (
    spans('origin', 'destination') ||
    (pass.eitherDirection !== false && spans('destination', 'origin'))
  );
}
