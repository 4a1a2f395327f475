import { NONE } from '../timetable/packed';
import { BACKWARD, FORWARD, HOP, HOP_SIZE, HOUR_SECONDS, RunReader } from './hops';
import type { Direction, HourOfHops } from './hops';
import { addLabel, MAX_CHANGES, noLabels, Results, type BestLabels, type Label } from './labels';
import type { Network } from './network';
import type { Itinerary, Ride, SearchRun } from './search-run';
import { stopIndexOf } from './stop-index';
import type { TransferRules } from './transfer-rules';

export const MAX_JOURNEY_SECONDS = 24 * HOUR_SECONDS;

/** Times are seconds. Going backward, "start", "later" and "before" are all mirrored. */
export interface ScanQuery {
  fromStationId: string;
  toStationId: string;
  direction: Direction;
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
  ridesUnderWay?: Ride[];
}

interface StationState {
  /** Riders who can get on any train from now on. */
  ready: BestLabels;
  /** Riders who are still to arrive, or for whom it depends on the train. */
  waiting: Label[];
}

/**
 * A profile variant of the Connection Scan Algorithm. It reads every hop in the order of time,
 * and keeps for each run and station the latest start that reaches it with each number of changes.
 * Results therefore come in the order of arrival, and the scan stops as soon as it has enough.
 */
class Scan {
  private readonly reader: RunReader;
  private readonly results: Results;
  private readonly stations: (StationState | undefined)[];
  private readonly aboardByRun = new Map<number, BestLabels>();
  /** By station: the walk from where the scan starts, and to where it ends, or `NONE`. */
  private readonly walksFromStart: Int32Array;
  private readonly walksToEnd: Int32Array;
  /** The query's time in the scan's direction. Labels count from it. */
  private readonly zero: number;
  private readonly firstStart: number;
  private readonly lastTime: number;

  constructor(
    private readonly network: Network,
    private readonly rules: TransferRules,
    query: ScanQuery,
  ) {
    const { direction, ridesUnderWay } = query;
    const { stations, stationOfStop } = stopIndexOf(network.timetable);
    const from = stations.get(query.fromStationId)!;
    const to = stations.get(query.toStationId)!;
    this.reader = new RunReader(direction, stationOfStop);
    this.results = new Results(query.count ?? Infinity, query.startWithin ?? Infinity);
    this.stations = new Array(stations.size);
    this.zero = direction * query.time;
    this.firstStart = 0 - (query.overdue ?? 0);
    this.lastTime = query.endWithin ?? MAX_JOURNEY_SECONDS;

    const walksBefore = this.walksAround(from, FORWARD);
    const walksAfter = this.walksAround(to, BACKWARD);
    // Nobody walks all the way, and takes a train as well.
    walksBefore[to] = walksAfter[from] = NONE;
    if (ridesUnderWay) walksBefore.fill(NONE);
    this.walksFromStart = direction === FORWARD ? walksBefore : walksAfter;
    this.walksToEnd = direction === FORWARD ? walksAfter : walksBefore;
    for (const ride of ridesUnderWay ?? []) {
      this.getOffAt(this.getOn(0, 0, ride.run, ride.from, null), ride.to);
    }
  }

  run(): Itinerary[] {
    const lastHour = Math.floor((this.zero + this.lastTime) / HOUR_SECONDS);
    let hour = Math.floor((this.zero + this.firstStart) / HOUR_SECONDS);
    for (let done = false; !done && hour <= lastHour; hour += 1) {
      done = this.scanHour(this.network.hopsOf(this.reader, hour), hour * HOUR_SECONDS - this.zero);
    }
    this.results.advanceTo(Infinity);
    return this.results.listed.map((label) => this.toItinerary(label));
  }

  /** True once there are enough results. */
  private scanHour({ runs, hops }: HourOfHops, hourStart: number): boolean {
    const { results, stations, walksFromStart } = this;
    const aboardRuns = runs.map((run) => this.aboardByRun.get(run.key));
    for (let at = 0; at < hops.length; at += HOP_SIZE) {
      const time = hourStart + hops[at + HOP.leaves]!;
      if (time < this.firstStart) continue;
      if (time > results.nextTime && results.advanceTo(time)) return true;
      const from = hops[at + HOP.from]!;
      const position = hops[at + HOP.run]!;
      const index = hops[at + HOP.index]!;
      let aboard = aboardRuns[position];

      if (from !== NONE && (stations[from] || walksFromStart[from] !== NONE)) {
        const run = runs[position]!;
        if (!aboard) this.aboardByRun.set(run.key, (aboard = aboardRuns[position] = noLabels()));
        if (walksFromStart[from] !== NONE)
          this.setOut(aboard, run, index, time - walksFromStart[from]!);
        if (stations[from]) this.changeTrains(stations[from], aboard, run, index, time);
      }

      const to = hops[at + HOP.to]!;
      if (!aboard || to === NONE) continue;
      for (let changes = 0; changes <= MAX_CHANGES; changes += 1) {
        const label = aboard[changes]!;
        if (label.changes !== changes || label.start <= results.best[changes]!.start) continue;
        this.getOff(label, index + this.reader.direction, to, hourStart + hops[at + HOP.reaches]!);
      }
    }
    return results.advanceTo(hourStart + HOUR_SECONDS);
  }

  private getOn(
    start: number,
    changes: number,
    run: SearchRun,
    index: number,
    previous: Label | null,
  ): Label {
    return { start, changes, run, index, time: 0, readyAt: 0, previous };
  }

  private setOut(aboard: BestLabels, run: SearchRun, index: number, start: number): void {
    if (start < this.firstStart) return;
    const label = this.getOn(start, 0, run, index, null);
    addLabel(aboard, label);
    // A direct train is made known at once, so that the scan does not stop before it arrives.
    const { direction } = this.reader;
    for (let exit = index + direction; exit >= 0 && exit < run.stopCount; exit += direction) {
      const station = this.reader.exitAt(run, exit);
      if (station !== NONE && this.walksToEnd[station] !== NONE) this.getOffAt(label, exit);
    }
  }

  private changeTrains(
    { ready, waiting }: StationState,
    aboard: BestLabels,
    run: SearchRun,
    index: number,
    time: number,
  ): void {
    for (let at = waiting.length - 1; at >= 0; at -= 1) {
      const label = waiting[at]!;
      const { start, changes } = label;
      if (label.readyAt <= time || start <= this.results.best[changes]!.start) {
        if (label.readyAt <= time) addLabel(ready, label);
        waiting[at] = waiting[waiting.length - 1]!;
        waiting.pop();
      } else if (
        label.time <= time &&
        start > aboard[changes + 1]!.start &&
        label.time + this.secondsToChange(label, run, index) <= time
      ) {
        addLabel(aboard, this.getOn(start, changes + 1, run, index, label));
      }
    }
    for (let changes = 0; changes < MAX_CHANGES; changes += 1) {
      const label = ready[changes]!;
      if (label.start > aboard[changes + 1]!.start) {
        addLabel(aboard, this.getOn(label.start, changes + 1, run, index, label));
      }
    }
  }

  private secondsToChange(label: Label, run: SearchRun, index: number): number {
    return this.reader.direction === FORWARD
      ? this.rules.secondsToChange(label.run, label.index, run, index)
      : this.rules.secondsToChange(run, index, label.run, label.index);
  }

  private getOffAt(label: Label, index: number): void {
    const station = this.reader.exitAt(label.run, index);
    const time = this.reader.reachesAt(label.run, index) - this.zero;
    if (station !== NONE) this.getOff(label, index, station, time);
  }

  private getOff(previous: Label, index: number, station: number, time: number): void {
    const { start, changes, run } = previous;
    const walk = this.walksToEnd[station]!;
    if (walk !== NONE && time + walk <= Math.min(this.lastTime, start + MAX_JOURNEY_SECONDS)) {
      this.results.add({ start, changes, run, index, time: time + walk, readyAt: 0, previous });
    }
    if (changes === MAX_CHANGES || start <= this.results.best[changes + 1]!.start) return;
    for (const link of this.rules.linksOf(station, this.reader.direction)) {
      const state = (this.stations[link.station] ??= { ready: noLabels(), waiting: [] });
      if (start <= state.ready[changes]!.start) continue;
      const readyAt = time + link.longestChange;
      state.waiting.push({ start, changes, run, index, time, readyAt, previous });
    }
  }

  private walksAround(station: number, direction: Direction): Int32Array {
    const walks = new Int32Array(this.stations.length).fill(NONE);
    for (const link of this.rules.linksOf(station, direction)) walks[link.station] = link.walk;
    return walks;
  }

  private toItinerary(result: Label): Itinerary {
    const isForward = this.reader.direction === FORWARD;
    const rides: Ride[] = [];
    let on = result;
    for (let off: Label | null = result; off; off = on.previous) {
      on = off.previous!;
      if (isForward) rides.unshift({ run: on.run, from: on.index, to: off.index });
      else rides.push({ run: on.run, from: off.index, to: on.index });
    }
    const firstWalk = this.walksFromStart[this.reader.entryAt(on.run, on.index)] ?? NONE;
    const walks = [
      Math.max(0, firstWalk),
      this.walksToEnd[this.reader.exitAt(result.run, result.index)]!,
    ];
    if (!isForward) walks.reverse();
    return { rides, walkBefore: walks[0]!, walkAfter: walks[1]! };
  }
}

/** The unbeaten itineraries in the order of arrival, or going backward, the latest departure first. */
export function scan(network: Network, rules: TransferRules, query: ScanQuery): Itinerary[] {
  return new Scan(network, rules, query).run();
}
