import { NO_INDEX } from '../timetable/packed';
import type { HopIndex } from './hop-index';
import {
  DirectedRunReader,
  HOP_FIELD,
  HOP_FIELD_COUNT,
  HOUR_SECONDS,
  runIndexesInHourBefore,
  SEARCH_FORWARD,
  type HourOfHops,
  type SearchDirection,
} from './hops';
import {
  hasLaterStart,
  LABELS_PER_ROW,
  LabelStore,
  LabelTable,
  MAX_CHANGES,
  type Label,
} from './labels';
import type { ItineraryRide, SearchRun } from './search-run';
import { stopIndexOf } from './stop-index';
import type { StationLink, TransferLinksByStation, TransferRules } from './transfer-rules';

/**
 * A profile variant of the Connection Scan Algorithm, from one place to every station. It reads
 * hops in the order of time, and keeps for each run and station the latest start that reaches it
 * with each number of changes. It reads only as far as it is asked to, and can go on later.
 *
 * Times are seconds from `firstTime`. Going backward, "start", "later" and "get off" are mirrored.
 */
export class ProfileScan {
  readonly labels = new LabelStore();
  /** Every hop that leaves before this has been read. */
  scannedUntil = 0;
  private readonly reader: DirectedRunReader;
  private readonly links: TransferLinksByStation;
  private readonly runs: SearchRun[] = [];
  /** By run: riders who are on it. */
  private readonly aboard = new LabelTable(256);
  /** By station: riders who can get on any train from now on. */
  private readonly ready: LabelTable;
  /** By station, as lists: riders who are still to arrive, or for whom it depends on the train. */
  private readonly waiting: Int32Array;
  /** By station, as lists: every rider who gets off there. */
  private readonly arrivals: Int32Array;
  /** By station: the walk to it from where the scan starts, or `NO_INDEX`. */
  private readonly firstWalks: Int32Array;
  /** The hour being read, with its runs' positions in `runs` and the first hop still to read. */
  private hour?: { number: number; content: HourOfHops; runs: number[]; next: number };

  /** `firstTime` is counted from 1970, and is negative going backward. */
  constructor(
    private readonly network: HopIndex,
    private readonly rules: TransferRules,
    direction: SearchDirection,
    readonly firstTime: number,
    origins: readonly StationLink[],
  ) {
    const { stations, stationOfStop } = stopIndexOf(network.timetable);
    this.reader = new DirectedRunReader(direction, stationOfStop);
    this.links = rules.links(direction);
    this.ready = new LabelTable(stations.size).growTo(stations.size);
    this.waiting = new Int32Array(stations.size).fill(NO_INDEX);
    this.arrivals = this.waiting.slice();
    this.firstWalks = this.waiting.slice();
    for (const { station, walk } of origins) this.firstWalks[station] = walk;
  }

  /** About how much memory it holds. */
  get byteLength(): number {
    const { labels, aboard, ready } = this;
    return labels.byteLength + 3 * (aboard.starts.byteLength + ready.starts.byteLength);
  }

  /** Starts a rider on a train, and not at a station. */
  addRideUnderWay({ run, from, to }: ItineraryRide): void {
    this.getOffAt(this.labels.add(0, 0, this.runs.push(run) - 1, from, NO_INDEX), to);
  }

  scanUntil(until: number): void {
    while (this.scannedUntil < until) {
      const number = Math.floor((this.firstTime + this.scannedUntil) / HOUR_SECONDS);
      if (this.hour?.number !== number) this.enterHour(number);
      const hourStart = (number * HOUR_SECONDS - this.firstTime) | 0;
      this.scannedUntil = Math.min(until, hourStart + HOUR_SECONDS) | 0;
      this.scanHour(hourStart);
    }
  }

  /** The ways to a station so far, in the order found. A direct train counts from when it leaves. */
  arrivalsAt(station: number): Label[] {
    const found: Label[] = [];
    let label = this.arrivals[station]!;
    for (; label !== NO_INDEX; label = this.labels.nextArrival(label)) found.push(label);
    return found.reverse();
  }

  /** The rides that lead to an arrival, in the rider's order, and the walk at the scan's start. */
  ridesTo(arrival: Label): { rides: ItineraryRide[]; firstWalk: number } {
    const { labels, reader } = this;
    const rides: ItineraryRide[] = [];
    let firstWalk = 0;
    for (let off = arrival; off !== NO_INDEX; off = labels.previous(labels.previous(off))) {
      const run = this.runs[labels.run(off)]!;
      const [entry, exit] = [labels.index(labels.previous(off)), labels.index(off)];
      if (reader.direction === SEARCH_FORWARD) rides.unshift({ run, from: entry, to: exit });
      else rides.push({ run, from: exit, to: entry });
      firstWalk = Math.max(0, this.firstWalks[reader.entryAt(run, entry)] ?? 0);
    }
    return { rides, firstWalk };
  }

  private enterHour(number: number): void {
    const before = this.hour;
    const content = this.network.hopsOf(this.reader, number);
    const runs = runIndexesInHourBefore(content, before?.content).map((position, at) =>
      position === NO_INDEX ? this.runs.push(content.runs[at]!) - 1 : before!.runs[position]!,
    );
    this.aboard.growTo(this.runs.length);
    this.hour = { number, content, runs, next: 0 };
  }

  private scanHour(hourStart: number): void {
    const { waiting, firstWalks, links, scannedUntil } = this;
    const { content, runs, next } = this.hour!;
    const { hops } = content;
    const aboard = this.aboard.starts;
    const ready = this.ready.starts;
    let at = next;
    for (; at < hops.length; at += HOP_FIELD_COUNT) {
      const time = hourStart + hops[at + HOP_FIELD.leaves]!;
      if (time < 0) continue;
      if (time >= scannedUntil) break;
      const run = runs[hops[at + HOP_FIELD.run]!]!;
      const index = hops[at + HOP_FIELD.index]!;
      const ofRun = run * LABELS_PER_ROW;

      const from = hops[at + HOP_FIELD.from]!;
      if (from !== NO_INDEX) {
        if (firstWalks[from] !== NO_INDEX)
          this.boardFirstTrain(run, index, time - firstWalks[from]!);
        if (waiting[from] !== NO_INDEX) this.boardWaiting(from, run, index, time);
        if (hasLaterStart(ready, from * LABELS_PER_ROW, aboard, ofRun + 1))
          this.boardReady(from, run, index);
      }

      const to = hops[at + HOP_FIELD.to]!;
      if (to === NO_INDEX) continue;
      if (hasLaterStart(aboard, ofRun + 1, ready, to * LABELS_PER_ROW + 1) || links[to]!.length > 1)
        this.getOffAfterChange(run, index, to, hourStart + hops[at + HOP_FIELD.reaches]!);
    }
    this.hour!.next = at;
  }

  /** Its arrivals are added at once, so that no search stops before a slow direct train arrives. */
  private boardFirstTrain(run: number, index: number, start: number): void {
    if (start < 0) return;
    const label = this.board(start, 0, run, index, NO_INDEX);
    const [{ direction }, { stopCount }] = [this.reader, this.runs[run]!];
    for (let exit = index + direction; exit >= 0 && exit < stopCount; exit += direction)
      this.getOffAt(label, exit);
  }

  /** Also moves the riders who have now waited long enough for any train to `ready`. */
  private boardWaiting(station: number, run: number, index: number, time: number): void {
    const { labels } = this;
    let lastKept = NO_INDEX;
    for (let one = this.waiting[station]!; one !== NO_INDEX; one = labels.nextWaiting(one)) {
      const start = labels.start(one);
      const changes = labels.changes(one);
      if (labels.readyAt(one) <= time) {
        this.ready.add(station, one, start, changes);
        if (lastKept === NO_INDEX) this.waiting[station] = labels.nextWaiting(one);
        else labels.setNextWaiting(lastKept, labels.nextWaiting(one));
        continue;
      }
      lastKept = one;
      const waited = time - labels.time(one);
      const isBetter =
        waited >= 0 && changes < MAX_CHANGES && start > this.aboard.startAt(run, changes + 1);
      if (isBetter && waited >= this.secondsToChange(one, run, index))
        this.board(start, changes + 1, run, index, one);
    }
  }

  private boardReady(station: number, run: number, index: number): void {
    for (let changes = 0; changes < MAX_CHANGES; changes += 1) {
      const start = this.ready.startAt(station, changes);
      if (start > this.aboard.startAt(run, changes + 1))
        this.board(start, changes + 1, run, index, this.ready.labelAt(station, changes));
    }
  }

  private board(start: number, changes: number, run: number, index: number, from: Label): Label {
    const label = this.labels.add(start, changes, run, index, from);
    this.aboard.add(run, label, start, changes);
    return label;
  }

  private secondsToChange(label: Label, run: number, index: number): number {
    const { labels, runs, rules } = this;
    return this.reader.direction === SEARCH_FORWARD
      ? rules.secondsToChange(runs[labels.run(label)]!, labels.index(label), runs[run]!, index)
      : rules.secondsToChange(runs[run]!, index, runs[labels.run(label)]!, labels.index(label));
  }

  /** `index` is that of the stop before `station`. */
  private getOffAfterChange(run: number, index: number, station: number, time: number): void {
    for (let changes = 1; changes <= MAX_CHANGES; changes += 1) {
      if (this.aboard.startAt(run, changes) > this.aboard.startAt(run, changes - 1))
        this.getOff(
          this.aboard.labelAt(run, changes),
          index + this.reader.direction,
          station,
          time,
        );
    }
  }

  private getOffAt(boarded: Label, index: number): void {
    const run = this.runs[this.labels.run(boarded)]!;
    const station = this.reader.exitAt(run, index);
    const time = (this.reader.reachesAt(run, index) - this.firstTime) | 0;
    if (station !== NO_INDEX) this.getOff(boarded, index, station, time);
  }

  private getOff(boarded: Label, index: number, station: number, time: number): void {
    const { labels } = this;
    for (const link of this.links[station]!) {
      if (labels.start(boarded) <= this.ready.startAt(link.station, labels.changes(boarded)))
        continue;
      const label = labels.addExit(boarded, index, time);
      labels.setReadyAt(label, time + link.longestChange);
      labels.setNextWaiting(label, this.waiting[link.station]!);
      this.waiting[link.station] = label;
      if (link.station !== station) continue;
      labels.setNextArrival(label, this.arrivals[station]!);
      this.arrivals[station] = label;
    }
  }
}
