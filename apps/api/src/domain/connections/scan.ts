import { NO_INDEX } from '../timetable/packed';
import {
  SEARCH_BACKWARD,
  SEARCH_FORWARD,
  HOP_FIELD,
  HOP_FIELD_COUNT,
  HOUR_SECONDS,
  runIndexesInHourBefore,
  DirectedRunReader,
} from './hops';
import type { SearchDirection, HourOfHops } from './hops';
import {
  SearchLabelTable,
  LABELS_PER_ROW,
  MAX_CHANGES,
  ParetoResults,
  hasLaterLabelStart,
  UNREACHED_START,
  type SearchLabel,
} from './labels';
import type { HopIndex } from './hop-index';
import type { Itinerary, ItineraryRide, SearchRun } from './search-run';
import { stopIndexOf } from './stop-index';
import type { TransferLinksByStation, TransferRules } from './transfer-rules';

export const MAX_JOURNEY_SECONDS = 24 * HOUR_SECONDS;

/** Times are seconds. Going backward, "start", "later" and "before" are all mirrored. */
export interface ItineraryScanQuery {
  fromStationId: string;
  toStationId: string;
  direction: SearchDirection;
  /** When to leave at or to arrive by, counted from 1970. */
  time: number;
  /** How many results are wanted. */
  count?: number;
  /** How long after `time` a result may start, and may end. */
  startWithin?: number;
  endWithin?: number;
  /** How long before `time` a result may start. Such a result is not counted. */
  overdue?: number;
  /** For a rider who is on a train, and not at the first station: the rides that they can finish. */
  ridesUnderWay?: ItineraryRide[];
}

/** Scans never overlap, so they all use the same tables, which are costly to allocate. */
const TABLES = { ready: new SearchLabelTable(), aboard: new SearchLabelTable() };

function boardingLabel(
  start: number,
  changes: number,
  run: SearchRun,
  index: number,
  previous: SearchLabel | null,
): SearchLabel {
  return { start, changes, run, index, time: 0, readyAt: 0, previous, next: null };
}

/**
 * A profile variant of the Connection Scan Algorithm. It reads every hop in the order of time,
 * and keeps for each run and station the latest start that reaches it with each number of changes.
 * Results therefore come in the order of arrival, and the scan stops as soon as it has enough.
 */
class Scan {
  private readonly reader: DirectedRunReader;
  private readonly results: ParetoResults;
  /** By station: riders who can get on any train from now on. */
  private readonly ready = TABLES.ready;
  /** By station: riders who are still to arrive, or for whom it depends on the train. */
  private readonly waiting: (SearchLabel | null)[];
  /** By run: riders who are on it. */
  private readonly aboard = TABLES.aboard;
  /** By station: the walk from where the scan starts, and to where it ends, or `NONE`. */
  private readonly walksFromStart: Int32Array;
  private readonly walksToEnd: Int32Array;
  private readonly links: TransferLinksByStation;
  /** The query's time in the scan's direction. Labels count from it. */
  private readonly zero: number;
  private readonly firstStart: number;
  private readonly lastTime: number;

  constructor(
    private readonly network: HopIndex,
    private readonly rules: TransferRules,
    query: ItineraryScanQuery,
  ) {
    const { direction, ridesUnderWay } = query;
    const { stations, stationOfStop } = stopIndexOf(network.timetable);
    const from = stations.get(query.fromStationId)!;
    const to = stations.get(query.toStationId)!;
    this.reader = new DirectedRunReader(direction, stationOfStop);
    this.results = new ParetoResults(query.count ?? Infinity, query.startWithin ?? Infinity);
    this.waiting = new Array(stations.size).fill(null);
    this.ready.addRows(stations.size);
    this.links = rules.links(direction);
    this.zero = direction * query.time;
    this.firstStart = 0 - (query.overdue ?? 0);
    this.lastTime = query.endWithin ?? MAX_JOURNEY_SECONDS;

    const walksBefore = this.walksAround(from, SEARCH_FORWARD);
    const walksAfter = this.walksAround(to, SEARCH_BACKWARD);
    // Nobody walks all the way, and takes a train as well.
    walksBefore[to] = walksAfter[from] = NO_INDEX;
    if (ridesUnderWay) walksBefore.fill(NO_INDEX);
    this.walksFromStart = direction === SEARCH_FORWARD ? walksBefore : walksAfter;
    this.walksToEnd = direction === SEARCH_FORWARD ? walksAfter : walksBefore;
    for (const ride of ridesUnderWay ?? []) {
      this.getOffAt(boardingLabel(0, 0, ride.run, ride.from, null), ride.to);
    }
  }

  run(): Itinerary[] {
    const lastHour = Math.floor((this.zero + this.lastTime) / HOUR_SECONDS);
    const firstHour = Math.floor((this.zero + this.firstStart) / HOUR_SECONDS);
    let previous: HourOfHops | undefined;
    let rows: number[] = [];
    for (let hour = firstHour; hour <= lastHour; hour += 1) {
      const current = this.network.hopsOf(this.reader, hour);
      rows = runIndexesInHourBefore(current, previous).map((position) =>
        position === NO_INDEX ? this.aboard.addRows(1) : rows[position]!,
      );
      // As a small integer, which the engine stores in a label without boxing it.
      if (this.scanHour(current, rows, (hour * HOUR_SECONDS - this.zero) | 0)) break;
      previous = current;
    }
    this.results.advanceTo(Infinity);
    return this.results.listed.map((label) => this.toItinerary(label));
  }

  /** `rows` gives each run's row in `aboard`. True once there are enough results. */
  private scanHour({ runs, hops }: HourOfHops, rows: number[], hourStart: number): boolean {
    const { results, waiting, walksFromStart, walksToEnd, links } = this;
    const [aboard, ready] = [this.aboard.starts, this.ready.starts];
    for (let at = 0; at < hops.length; at += HOP_FIELD_COUNT) {
      const time = hourStart + hops[at + HOP_FIELD.leaves]!;
      if (time < this.firstStart) continue;
      if (time > results.nextTime && results.advanceTo(time)) return true;
      const run = runs[hops[at + HOP_FIELD.run]!]!;
      const row = rows[hops[at + HOP_FIELD.run]!]!;
      const index = hops[at + HOP_FIELD.index]!;

      const from = hops[at + HOP_FIELD.from]!;
      if (from !== NO_INDEX) {
        if (walksFromStart[from] !== NO_INDEX)
          this.boardFirstTrain(row, run, index, time - walksFromStart[from]!);
        if (waiting[from] !== null) this.boardWaiting(from, row, run, index, time);
        if (hasLaterLabelStart(ready, from * LABELS_PER_ROW, aboard, row + 1))
          this.boardReady(from, row, run, index);
      }

      const to = hops[at + HOP_FIELD.to]!;
      if (to === NO_INDEX) continue;
      if (
        hasLaterLabelStart(aboard, row, ready, to * LABELS_PER_ROW) ||
        walksToEnd[to] !== NO_INDEX ||
        links[to]!.length > 1
      ) {
        const arrival = hourStart + hops[at + HOP_FIELD.reaches]!;
        for (
          let n = 0, earlier = UNREACHED_START;
          n < LABELS_PER_ROW;
          earlier = aboard[row + n++]!
        ) {
          if (aboard[row + n]! <= earlier) continue;
          this.getOff(this.aboard.labels[row + n]!, index + this.reader.direction, to, arrival);
        }
      }
    }
    return results.advanceTo(hourStart + HOUR_SECONDS);
  }

  private boardFirstTrain(row: number, run: SearchRun, index: number, start: number): void {
    if (start < this.firstStart) return;
    const label = boardingLabel(start, 0, run, index, null);
    this.aboard.add(row, label);
    // A direct train is made known at once, so that the scan does not stop before it arrives.
    const { direction } = this.reader;
    for (let exit = index + direction; exit >= 0 && exit < run.stopCount; exit += direction) {
      const station = this.reader.exitAt(run, exit);
      if (station !== NO_INDEX && this.walksToEnd[station] !== NO_INDEX) this.getOffAt(label, exit);
    }
  }

  /** Also moves the riders who have now waited long enough for any train to `ready`. */
  private boardWaiting(
    station: number,
    row: number,
    run: SearchRun,
    index: number,
    time: number,
  ): void {
    let lastKept: SearchLabel | null = null;
    for (let label = this.waiting[station] ?? null; label !== null; label = label.next) {
      const { start, changes } = label;
      if (label.readyAt <= time) this.ready.add(station * LABELS_PER_ROW, label);
      if (label.readyAt <= time || this.results.isBeaten(start, changes + 1)) {
        if (lastKept) lastKept.next = label.next;
        else this.waiting[station] = label.next;
        continue;
      }
      lastKept = label;
      const isBetter = start > this.aboard.starts[row + changes + 1]! && label.time <= time;
      if (isBetter && label.time + this.secondsToChange(label, run, index) <= time) {
        this.aboard.add(row, boardingLabel(start, changes + 1, run, index, label));
      }
    }
  }

  private boardReady(station: number, row: number, run: SearchRun, index: number): void {
    for (let changes = 0; changes < MAX_CHANGES; changes += 1) {
      const start = this.ready.starts[station * LABELS_PER_ROW + changes]!;
      if (start <= this.aboard.starts[row + changes + 1]!) continue;
      const label = this.ready.labels[station * LABELS_PER_ROW + changes]!;
      this.aboard.add(row, boardingLabel(start, changes + 1, run, index, label));
    }
  }

  private secondsToChange(label: SearchLabel, run: SearchRun, index: number): number {
    return this.reader.direction === SEARCH_FORWARD
      ? this.rules.secondsToChange(label.run, label.index, run, index)
      : this.rules.secondsToChange(run, index, label.run, label.index);
  }

  private getOffAt(label: SearchLabel, index: number): void {
    const station = this.reader.exitAt(label.run, index);
    const time = this.reader.reachesAt(label.run, index) - this.zero;
    if (station !== NO_INDEX) this.getOff(label, index, station, time);
  }

  private getOff(previous: SearchLabel, index: number, station: number, time: number): void {
    const { start, changes, run } = previous;
    const walk = this.walksToEnd[station]!;
    if (walk !== NO_INDEX && time + walk <= Math.min(this.lastTime, start + MAX_JOURNEY_SECONDS)) {
      this.results.add({
        start,
        changes,
        run,
        index,
        time: time + walk,
        readyAt: 0,
        previous,
        next: null,
      });
    }
    if (changes === MAX_CHANGES || this.results.isBeaten(start, changes + 1)) return;
    for (const link of this.links[station]!) {
      if (start <= this.ready.starts[link.station * LABELS_PER_ROW + changes]!) continue;
      const readyAt = time + link.longestChange;
      const next = this.waiting[link.station] ?? null;
      this.waiting[link.station] = { start, changes, run, index, time, readyAt, previous, next };
    }
  }

  private walksAround(station: number, direction: SearchDirection): Int32Array {
    const walks = new Int32Array(this.waiting.length).fill(NO_INDEX);
    for (const link of this.rules.links(direction)[station]!) walks[link.station] = link.walk;
    return walks;
  }

  private toItinerary(result: SearchLabel): Itinerary {
    const isForward = this.reader.direction === SEARCH_FORWARD;
    const rides: ItineraryRide[] = [];
    let on = result;
    for (let off: SearchLabel | null = result; off; off = on.previous) {
      on = off.previous!;
      if (isForward) rides.unshift({ run: on.run, from: on.index, to: off.index });
      else rides.push({ run: on.run, from: off.index, to: on.index });
    }
    const firstWalk = this.walksFromStart[this.reader.entryAt(on.run, on.index)] ?? NO_INDEX;
    const walks = [
      Math.max(0, firstWalk),
      this.walksToEnd[this.reader.exitAt(result.run, result.index)]!,
    ];
    if (!isForward) walks.reverse();
    return { rides, walkBefore: walks[0]!, walkAfter: walks[1]! };
  }
}

/** The unbeaten itineraries in the order of arrival, or going backward, the latest departure first. */
export function scanItineraries(
  network: HopIndex,
  rules: TransferRules,
  query: ItineraryScanQuery,
): Itinerary[] {
  try {
    return new Scan(network, rules, query).run();
  } finally {
    TABLES.ready.clear();
    TABLES.aboard.clear();
  }
}
