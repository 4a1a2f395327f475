import type {
  HintKind,
  HintReason,
  PredictionScore,
  StopChangeHint,
  StopOutcome,
} from '@rail/shared/schemas/history';
import { shiftDate } from '../timetable/time-zone';

export const EVIDENCE_RUN_COUNT = 5;
const RUNS_NEEDED = 3;
export const EVIDENCE_TRAIN_COUNT = 4;
export const EVIDENCE_OPPOSITE_TRAIN_COUNT = 2;
/** A weekly train's last run is still recent. */
const RECENT_DAYS = 7;

/** What another train of the line did at the station. */
export interface TrainOutcome {
  tripNumber: string;
  /** In milliseconds since 1970. */
  scheduled: number;
  outcome: StopOutcome;
}

/** All that is known for and against one change to one run. Each list is newest first. */
export interface HintEvidence {
  kind: HintKind;
  runs: StopChangeHint['runs'];
  trains: TrainOutcome[];
  oppositeTrains: TrainOutcome[];
}

/** Evidence reduced to the four facts by which hints are counted. */
export interface EvidencePattern {
  /** How many trains in a row have just shown the change. Null when none has been reported. */
  trains: number | null;
  oppositeTrains: number;
  /** At least 3 of the train's last 5 runs show it. */
  runsRule: boolean;
  /** Its latest run with a known outcome shows it, and is recent. */
  latestRun: boolean;
}

export const SUPPORTING_OUTCOME = { MaySkip: 'Skipped', MayAdd: 'Served' } as const;

export function countSupportingRuns(kind: HintKind, runs: HintEvidence['runs']): number {
  return runs.filter(({ outcome }) => outcome === SUPPORTING_OUTCOME[kind]).length;
}

export function hasEnoughSupportingRuns(kind: HintKind, runs: HintEvidence['runs']): boolean {
  return countSupportingRuns(kind, runs) >= RUNS_NEEDED;
}

export function evidencePatternOf(evidence: HintEvidence, serviceDate: string): EvidencePattern {
  const { kind, runs, trains, oppositeTrains } = evidence;
  const inARow = (list: TrainOutcome[]): number => {
    const end = list.findIndex(({ outcome }) => outcome !== SUPPORTING_OUTCOME[kind]);
    return end < 0 ? list.length : end;
  };
  const latest = runs.find(({ outcome }) => outcome !== 'Unknown');
  return {
    trains: trains.length === 0 ? null : inARow(trains),
    oppositeTrains: inARow(oppositeTrains),
    runsRule: hasEnoughSupportingRuns(kind, runs),
    latestRun:
      latest?.outcome === SUPPORTING_OUTCOME[kind] &&
      latest.date >= shiftDate(serviceDate, -RECENT_DAYS),
  };
}

/** One train that skips a stop is usually making up time, so it needs a second sign. */
export function raisesHint({ trains, runsRule, latestRun }: EvidencePattern): boolean {
  return runsRule || (trains ?? 0) >= (latestRun ? 1 : 2);
}

/** Such as `trains=4 opposite=2 rule latest`. The scorecard is stored under these keys. */
export function evidencePatternKey(pattern: EvidencePattern): string {
  const { trains, oppositeTrains, runsRule, latestRun } = pattern;
  const own = `${runsRule ? ' rule' : ''}${latestRun ? ' latest' : ''}`;
  return `trains=${trains ?? 'none'} opposite=${oppositeTrains}${own}`;
}

/** The odds that a hint comes true are the product of these, before any outcome is counted. */
const PRIOR_ODDS = {
  noTrains: 0.25,
  trains: [0.04, 0.12, 0.2, 0.35, 1.05],
  oppositeTrains: [1, 1.5, 2.5],
  runsRule: 3,
  latestRun: 2.5,
  /** Trains skip stops to make up time, but one makes an extra stop only when there is a plan. */
  additionSeenToday: 20,
};
/**
 * The prior counts as this many outcomes. It takes more to move it for hints from today's trains
 * alone, since one closure gives dozens of those that all end alike.
 */
const PRIOR_WEIGHT = { runsRule: 20, todayAlone: 50 };

/** The share of hints with this pattern that came true, starting from the prior. Never 0 or 1. */
export function hintConfidenceOf(
  kind: HintKind,
  pattern: EvidencePattern,
  { right, total }: PredictionScore,
): number {
  const seenToday = (pattern.trains ?? 0) + pattern.oppositeTrains > 0;
  const odds =
    (pattern.trains === null ? PRIOR_ODDS.noTrains : PRIOR_ODDS.trains[pattern.trains]!) *
    PRIOR_ODDS.oppositeTrains[pattern.oppositeTrains]! *
    (pattern.runsRule ? PRIOR_ODDS.runsRule : 1) *
    (pattern.latestRun ? PRIOR_ODDS.latestRun : 1) *
    (kind === 'MayAdd' && seenToday ? PRIOR_ODDS.additionSeenToday : 1);
  const weight = pattern.runsRule ? PRIOR_WEIGHT.runsRule : PRIOR_WEIGHT.todayAlone;
  const chance = (right + (weight * odds) / (1 + odds)) / (total + weight);
  // Rounding down keeps a chance just under a half from becoming a strong hint.
  return Math.max(1, Math.floor(100 * chance)) / 100;
}

export function hintReasonOf({ kind, runs }: HintEvidence, pattern: EvidencePattern): HintReason {
  const trains = pattern.trains ?? 0;
  return pattern.runsRule && trains < EVIDENCE_TRAIN_COUNT
    ? { basis: 'Runs', count: countSupportingRuns(kind, runs), total: runs.length }
    : { basis: 'Trains', count: trains, total: trains };
}
