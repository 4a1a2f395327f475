import type { HintKind } from '@rail/shared/schemas/history';
import { MINUTE_MS } from '../runs/freshness';
import { expectedDeparture, isPassengerStop } from '../runs/progress';
import type { Run, StopTime } from '../runs/run';
import { evidencePatternOf, raisesHint, type HintEvidence, type EvidencePattern } from './evidence';
import type { HistoryIndex } from './history-index';
import type { UnlistedStopGap } from './line-history';
import type { PastRun, PastStop } from './past-run';
import { matchesStationId } from './run-record';

/** A change that a run may make to its official stops. */
export interface PossibleStopChange {
  stationId: string;
  /** A skipped stop's own, or that of the official stop before an added one. */
  seq: number;
  /** About when the run reaches the station. */
  around: number;
  evidence: HintEvidence;
  pattern: EvidencePattern;
}

/** Limits the search to stops with certain scheduled times. */
type TimeFilter = (scheduled: number) => boolean;

const ANY_TIME: TimeFilter = () => true;

const isOfficial = (stopTime: StopTime): boolean => stopTime.listed && isPassengerStop(stopTime);

const actualMinute = (stop: PastStop): number =>
  stop.scheduledMin + (stop.leftMin ?? stop.arrivedMin ?? 0);

/** The operator has not settled it, and the train is neither at the station nor past it. */
function maySkip({ skipped, passed, arrived, announcement }: StopTime): boolean {
  return !skipped && !passed && !arrived && announcement === null;
}

export function findPossibleSkips(
  run: Run,
  history: HistoryIndex,
  isWanted: TimeFilter,
): PossibleStopChange[] {
  if (run.cancelled || run.extra) return [];
  const kind: HintKind = 'MaySkip';
  const found: PossibleStopChange[] = [];
  for (const stopTime of run.stopTimes) {
    const { stationId, seq } = stopTime;
    if (!isWanted(stopTime.departure) || !isOfficial(stopTime) || !maySkip(stopTime)) continue;
    const [train, line] = [history.historyBefore(run), history.lineHistory(run.lineId)];
    if (!line.hasSkipped(stationId) && !train.repeatedChanges.skips.includes(stationId)) continue;
    if (found.some(matchesStationId(stationId))) continue;
    const runs = train.outcomesAt(stationId, kind);
    const evidence = { kind, runs, ...line.trainsAtStop(run, stopTime) };
    const pattern = evidencePatternOf(evidence, run.serviceDate);
    if (!raisesHint(pattern)) continue;
    found.push({ stationId, seq, around: expectedDeparture(stopTime), evidence, pattern });
  }
  return found;
}

/** Puts an added stop where `example` made it, timed from the nearest stop that it served. */
function placeAddition(
  official: StopTime[],
  stationId: string,
  { stops }: PastRun,
): (UnlistedStopGap & { around: number }) | undefined {
  const at = stops.findIndex(matchesStationId(stationId));
  const todayAt = (stop: PastStop): StopTime | undefined =>
    official.find(matchesStationId(stop.stationId));
  const isTimed = (stop: PastStop): boolean => stop.outcome === 'served' && Boolean(todayAt(stop));
  const [earlier, later] = [stops.slice(0, at), stops.slice(at + 1)];
  const before = earlier.findLast(todayAt);
  const anchor = earlier.findLast(isTimed) ?? later.find(isTimed) ?? before ?? later.find(todayAt);
  if (!anchor) return undefined;

  const previous = before && todayAt(before);
  const offsetMs = (actualMinute(stops[at]!) - actualMinute(anchor)) * MINUTE_MS;
  return {
    previous,
    next: official[previous ? official.indexOf(previous) + 1 : 0],
    scheduled: todayAt(anchor)!.departure + offsetMs,
    around: expectedDeparture(todayAt(anchor)!) + offsetMs,
  };
}

export function findPossibleExtraStops(
  run: Run,
  history: HistoryIndex,
  isWanted = ANY_TIME,
): PossibleStopChange[] {
  if (run.cancelled || run.extra) return [];
  const [train, line] = [history.historyBefore(run), history.lineHistory(run.lineId)];
  const kind: HintKind = 'MayAdd';
  const own = train.repeatedChanges.additions;
  const others = line.additionsFor(run).filter((it) => !own.some(matchesStationId(it.stationId)));
  if (own.length + others.length === 0) return [];

  const official = run.stopTimes.filter(isOfficial);
  return [...own, ...others].flatMap(({ stationId, example }) => {
    if (run.stopTimes.some(matchesStationId(stationId))) return [];
    const gap = placeAddition(official, stationId, example);
    if (!gap || !isWanted(gap.scheduled) || gap.next?.passed || gap.next?.arrived) return [];
    const runs = train.outcomesAt(stationId, kind);
    const evidence = { kind, runs, ...line.trainsInGap(run, stationId, gap) };
    const pattern = evidencePatternOf(evidence, run.serviceDate);
    const seq = gap.previous?.seq ?? official[0]!.seq - 1;
    return raisesHint(pattern) ? { stationId, seq, around: gap.around, evidence, pattern } : [];
  });
}

/** The changes with enough evidence for a hint, in the order of travel. */
export function findPossibleStopChanges(
  run: Run,
  history: HistoryIndex,
  isWanted = ANY_TIME,
): PossibleStopChange[] {
  return findPossibleSkips(run, history, isWanted)
    .concat(findPossibleExtraStops(run, history, isWanted))
    .sort((a, b) => a.seq - b.seq || a.around - b.around);
}
