import { NO_INDEX, type PackedTimetable } from '../timetable/packed';
import type { Timetable } from '../timetable/timetable';
import { SEARCH_FORWARD, type SearchDirection } from './hops';
import { stopIndexAt, type SearchRun } from './search-run';
import { stopIndexOf } from './stop-index';

/** The seconds that a forbidden change takes: more than any search spans. */
export const FORBIDDEN_TRANSFER_SECONDS = 100_000_000;

/** GTFS `transfer_type`. */
const TIMED = 1;
const NOT_POSSIBLE = 3;
const IN_SEAT = 4;

/** Leads from a station to one where a rider can change to: itself, or another by a walk. */
export interface StationLink {
  station: number;
  /** After this many seconds, every change over the link can be made, whatever the two trains. */
  longestChange: number;
  /** The walk in seconds for a rider who starts or ends there, or `NO_INDEX` if only some trains are joined. */
  walk: number;
}

/** By station. Its link to itself comes first. */
export type TransferLinksByStation = readonly (readonly StationLink[])[];

/** What a change of trains takes, by `transfers.txt` or else by default. It holds for every date. */
export class TransferRules {
  private readonly rows: PackedTimetable['transfers'];
  private readonly stationOfStop: Int32Array;
  /** Linked lists of rows. A row is in the first of the three that it has a value for. */
  private readonly firstByFromTrip: Int32Array;
  private readonly firstByToTrip: Int32Array;
  private readonly firstByFromStop: Int32Array;
  private readonly nextRow: Int32Array;
  private readonly linksOut: StationLink[][];
  private readonly linksIn: StationLink[][];

  constructor(
    timetable: Timetable,
    private readonly defaultSeconds: number,
  ) {
    const { transfers, trips, stops } = timetable.packed;
    const ownLinks = (): StationLink[][] =>
      timetable.stations.map((_, station) => [{ station, longestChange: defaultSeconds, walk: 0 }]);
    this.rows = transfers;
    this.stationOfStop = stopIndexOf(timetable).stationOfStop;
    this.firstByFromTrip = new Int32Array(trips.route.length).fill(NO_INDEX);
    this.firstByToTrip = new Int32Array(trips.route.length).fill(NO_INDEX);
    this.firstByFromStop = new Int32Array(stops.length).fill(NO_INDEX);
    this.nextRow = new Int32Array(transfers.type.length);
    this.linksOut = ownLinks();
    this.linksIn = ownLinks();
    for (let row = 0; row < transfers.type.length; row += 1) this.addRow(row);
  }

  links(direction: SearchDirection): TransferLinksByStation {
    return direction === SEARCH_FORWARD ? this.linksOut : this.linksIn;
  }

  stationAt(run: SearchRun, index: number): number {
    return this.stationOfStop[stopIndexAt(run, index)] ?? NO_INDEX;
  }

  /** The least time from one run's arrival at a stop to another's departure, or `FORBIDDEN_TRANSFER_SECONDS`. */
  secondsToChange(from: SearchRun, fromIndex: number, to: SearchRun, toIndex: number): number {
    const fromStop = stopIndexAt(from, fromIndex);
    const toStop = stopIndexAt(to, toIndex);
    const row = this.findRow(from, fromStop, to, toStop);
    if (row !== NO_INDEX) return this.secondsOf(row);
    return this.stationOfStop[fromStop] === this.stationOfStop[toStop]
      ? this.defaultSeconds
      : FORBIDDEN_TRANSFER_SECONDS;
  }

  isTimed(from: SearchRun, fromIndex: number, to: SearchRun, toIndex: number): boolean {
    const row = this.findRow(from, stopIndexAt(from, fromIndex), to, stopIndexAt(to, toIndex));
    return row !== NO_INDEX && this.isTimedRow(row);
  }

  /** Through trains are joined on loading. An in-seat row that is left is a train that divides. */
  private isTimedRow(row: number): boolean {
    return this.rows.type[row] === TIMED || this.rows.type[row] === IN_SEAT;
  }

  private secondsOf(row: number): number {
    if (this.rows.type[row] === NOT_POSSIBLE) return FORBIDDEN_TRANSFER_SECONDS;
    if (this.isTimedRow(row)) return 0;
    return this.rows.minSeconds[row] === NO_INDEX
      ? this.defaultSeconds
      : this.rows.minSeconds[row]!;
  }

  /** GTFS's order: two trips, a trip and a route, one trip, two routes, one route, stops alone. */
  private specificityOf(row: number): number {
    const { fromTrip, toTrip, fromRoute, toRoute } = this.rows;
    const from = fromTrip[row] !== NO_INDEX ? 3 : Number(fromRoute[row] !== NO_INDEX);
    return from + (toTrip[row] !== NO_INDEX ? 3 : Number(toRoute[row] !== NO_INDEX));
  }

  /** The most specific row that applies, and of equals the strictest. */
  private findRow(from: SearchRun, fromStop: number, to: SearchRun, toStop: number): number {
    const { rows } = this;
    const byFromTrip = from.trip === NO_INDEX ? NO_INDEX : this.firstByFromTrip[from.trip]!;
    const byToTrip = to.trip === NO_INDEX ? NO_INDEX : this.firstByToTrip[to.trip]!;
    const byStop = this.firstByFromStop[fromStop] ?? NO_INDEX;
    if (byFromTrip === NO_INDEX && byToTrip === NO_INDEX && byStop === NO_INDEX) return NO_INDEX;
    let best = NO_INDEX;
    for (const first of [byFromTrip, byToTrip, byStop]) {
      for (let row = first; row !== NO_INDEX; row = this.nextRow[row]!) {
        const applies =
          rows.fromStop[row] === fromStop &&
          rows.toStop[row] === toStop &&
          matchesRun(rows.fromTrip[row]!, rows.fromRoute[row]!, from) &&
          matchesRun(rows.toTrip[row]!, rows.toRoute[row]!, to);
        if (applies && (best === NO_INDEX || this.compareRows(row, best) > 0)) best = row;
      }
    }
    return best;
  }

  private compareRows(a: number, b: number): number {
    return this.specificityOf(a) - this.specificityOf(b) || this.secondsOf(a) - this.secondsOf(b);
  }

  private addRow(row: number): void {
    const { fromTrip, toTrip, fromStop, toStop } = this.rows;
    if (fromTrip[row] !== NO_INDEX) this.prepend(this.firstByFromTrip, fromTrip[row]!, row);
    else if (toTrip[row] !== NO_INDEX) this.prepend(this.firstByToTrip, toTrip[row]!, row);
    else this.prepend(this.firstByFromStop, fromStop[row]!, row);

    const from = this.stationOfStop[fromStop[row]!]!;
    const to = this.stationOfStop[toStop[row]!]!;
    if (from === NO_INDEX || to === NO_INDEX) return;
    this.addLink(this.linksOut[from]!, to, row);
    this.addLink(this.linksIn[to]!, from, row);
  }

  private prepend(firstRows: Int32Array, key: number, row: number): void {
    this.nextRow[row] = firstRows[key]!;
    firstRows[key] = row;
  }

  private addLink(links: StationLink[], station: number, row: number): void {
    const seconds = this.secondsOf(row);
    let link = links.find((one) => one.station === station);
    // Between two stations, a change that no row names is forbidden.
    if (!link)
      links.push((link = { station, longestChange: FORBIDDEN_TRANSFER_SECONDS, walk: NO_INDEX }));
    link.longestChange = Math.max(link.longestChange, seconds);
    const isWalk =
      link !== links[0] && seconds !== FORBIDDEN_TRANSFER_SECONDS && this.specificityOf(row) === 0;
    if (isWalk) link.walk = Math.max(link.walk, seconds);
  }
}

/** Where a row names both a trip and a route, the trip decides. */
function matchesRun(trip: number, route: number, run: SearchRun): boolean {
  return trip === NO_INDEX ? route === NO_INDEX || route === run.route : trip === run.trip;
}
