import { serviceDatesAround } from '../../domain/runs/day-index';
import { MINUTE_MS } from '../../domain/runs/freshness';
import { expectedDeparture, unreportedRun } from '../../domain/runs/progress';
import type { Run, Snapshot } from '../../domain/runs/run';
import type { Timetable } from '../../domain/timetable/timetable';
import { localDate, wallClockToInstant, shiftDate } from '../../domain/timetable/time-zone';
import { EASTERN_TIME_ZONE } from './times';

/** How often each thing is asked for. Each is just short of a round figure, to catch that poll. */
export const POLL_INTERVAL_MS = {
  vehicles: 25_000,
  messages: 115_000,
  stationList: 24 * 60 * MINUTE_MS,
  /** Runs with no report for five minutes are not trusted as history. */
  stopList: 265_000,
  /** A stop list whose train is cancelled on a board, or whose delay has moved. */
  changedStopList: 55_000,
  terminalBoard: 25_000,
  junctionBoard: 115_000,
  /** Live claims are dropped after ten minutes. */
  board: 535_000,
};

/** Tracks are posted late at these, and boarding announcements last only minutes. */
const TERMINALS = ['new-york-penn', 'hoboken'];
const JUNCTIONS = ['newark-penn', 'secaucus-junction', 'trenton'];

/** How long before a train leaves that its stop list, and that station's board, are read. */
const LEAD_MS = 12 * MINUTE_MS;
/** How long after its end a run is still worth reading, as after a restart. */
const CATCH_UP_MS = 30 * MINUTE_MS;
/** For trains that run late, and for trains that the timetable lacks. */
const LATENESS_MS = 15 * MINUTE_MS;
const SPARE_REQUESTS = 500;

export function runEndTime({ stopTimes }: Run): number {
  return stopTimes.at(-1)!.liveArrival ?? stopTimes.at(-1)!.arrival;
}

/** The runs that are about to start, are under way or have just ended. */
export function activeRuns({ timetable, liveRuns }: Snapshot, now: number): Run[] {
  const withoutLiveData = serviceDatesAround(timetable, now)
    .flatMap((date) => timetable.runsOn(date))
    .filter(
      ({ id, stopTimes }) => !liveRuns.has(id) && now < stopTimes.at(-1)!.arrival + CATCH_UP_MS,
    );
  return [
    ...[...liveRuns.values()].filter((run) => now < runEndTime(run) + CATCH_UP_MS),
    ...withoutLiveData
      .filter(({ stopTimes }) => stopTimes[0]!.departure < now + LEAD_MS)
      .map(unreportedRun),
  ].filter(({ stopTimes }) => stopTimes[0]!.departure < now + LEAD_MS);
}

/** The stations that a train is about to leave, each with how often its board is read. */
export function boardPollIntervals(runs: Run[], now: number): Map<string, number> {
  const intervals = new Map<string, number>();
  for (const stopTime of runs.flatMap(({ stopTimes }) => stopTimes.slice(0, -1))) {
    const wait = expectedDeparture(stopTime) - now;
    if (stopTime.passed || wait > LEAD_MS || (wait < -MINUTE_MS && !stopTime.held)) continue;
    const { stationId } = stopTime;
    const intervalMs = JUNCTIONS.includes(stationId)
      ? POLL_INTERVAL_MS.junctionBoard
      : POLL_INTERVAL_MS.board;
    intervals.set(
      stationId,
      TERMINALS.includes(stationId) ? POLL_INTERVAL_MS.terminalBoard : intervalMs,
    );
  }
  return intervals;
}

/** The requests that recording every run will take until midnight. Boards get only what is left. */
export function requestsToReserve(timetable: Timetable, now: number): number {
  const midnight = wallClockToInstant(
    Date.parse(shiftDate(localDate(now, EASTERN_TIME_ZONE), 1)),
    EASTERN_TIME_ZONE,
  );
  let lists = 0;
  for (const { stopTimes } of serviceDatesAround(timetable, now).flatMap((date) =>
    timetable.runsOn(date),
  )) {
    const from = Math.max(now, stopTimes[0]!.departure - LEAD_MS);
    const until = Math.min(midnight, stopTimes.at(-1)!.arrival + LATENESS_MS);
    lists += Math.max(0, Math.ceil((until - from) / POLL_INTERVAL_MS.stopList));
  }
  return (
    SPARE_REQUESTS +
    lists +
    (midnight - now) / POLL_INTERVAL_MS.vehicles +
    (midnight - now) / POLL_INTERVAL_MS.messages
  );
}
