import type { RecordedStop, RunRecord } from '@rail/api/domain/history/run-record';
import type { ScoredPrediction } from '@rail/api/domain/history/scorecard';
import { TrackScores } from '@rail/api/domain/history/track-score';
import { groupBy } from '@rail/api/domain/group-by';
import { formatPercent, trackScoreRow } from '@rail/api/modules/history/score-tables';
import { isStrongHint } from '@rail/shared/rules/hints';
import type { HintKind } from '@rail/shared/schemas/history';
import Papa from 'papaparse';
import type { Edition } from './edition';

const BANDS = [0, 0.25, 0.5, 0.75];

const IS_CHANGE: Record<HintKind, (stop: RecordedStop) => boolean> = {
  MaySkip: ({ outcome }) => outcome === 'skipped',
  MayAdd: ({ listed }) => !listed,
};

const countRight = (predictions: ScoredPrediction[]): number =>
  predictions.filter(({ right }) => right).length;

const countStops = (records: RunRecord[], test: (stop: RecordedStop) => unknown): number =>
  records.reduce((count, { stops }) => count + stops.filter(test).length, 0);

const predictionsOf = (records: RunRecord[], kind: ScoredPrediction['kind']): ScoredPrediction[] =>
  records.flatMap(({ predictions }) => predictions?.filter((it) => it.kind === kind) ?? []);

function hintRows(records: RunRecord[], kind: HintKind): Record<'strong' | 'all' | 'rule', object> {
  const hints = predictionsOf(records, kind);
  const byRule = hints.filter((hint) => 'pattern' in hint && hint.pattern.includes(' rule'));
  const changes = countStops(records, IS_CHANGE[kind]);
  const caughtByRule = countRight(byRule);
  const row = (some: ScoredPrediction[]): object => ({
    hints: some.length,
    right: countRight(some),
    'hit rate': formatPercent(countRight(some), some.length),
    'changes caught': formatPercent(countRight(some), changes),
    'times the rule': caughtByRule ? Number((countRight(some) / caughtByRule).toFixed(2)) : 'n/a',
  });
  return { strong: row(hints.filter(isStrongHint)), all: row(hints), rule: row(byRule) };
}

function reportHints(records: RunRecord[], kind: HintKind): void {
  const hints = predictionsOf(records, kind);
  if (hints.length === 0) return console.log('There were no hints.');
  const { strong, all, rule } = hintRows(records, kind);
  const months = [...groupBy(records, ({ serviceDate }) => serviceDate.slice(0, 7))];
  console.table({
    'Strong hints': strong,
    ...Object.fromEntries(
      months.map(([month, runs]) => [`  in ${month}`, hintRows(runs, kind).strong]),
    ),
    'All hints': all,
    'The 3-of-5 rule alone': rule,
  });

  const bands = BANDS.map((from) => {
    const band = hints.filter(({ confidence }) => confidence >= from && confidence < from + 0.25);
    const expected = band.reduce((sum, { confidence }) => sum + confidence, 0);
    return [
      `Confidence ${from} to ${from + 0.25}`,
      {
        hints: band.length,
        'mean confidence': formatPercent(expected, band.length),
        'hit rate': formatPercent(countRight(band), band.length),
      },
    ];
  });
  console.table(Object.fromEntries(bands));
}

function reportTracks(records: RunRecord[]): void {
  const byRule = new TrackScores();
  for (const ofTrain of groupBy(records, ({ train }) => train).values())
    byRule.add(ofTrain.reverse());
  const shown = predictionsOf(records, 'Track');
  const { stops } = byRule.total();
  console.table({
    'Predictions shown': trackScoreRow({
      stops,
      predicted: shown.length,
      right: countRight(shown),
    }),
    'The rule, with none withheld': trackScoreRow(byRule.total()),
    'The planned track': trackScoreRow({
      stops,
      predicted: countStops(records, ({ track, plannedTrack }) => track && plannedTrack),
      right: countStops(records, ({ track, plannedTrack }) => track === plannedTrack),
    }),
  });
}

/** `records` are in order of date. */
export function reportRuns(records: RunRecord[], edition: Edition): void {
  const listed = countStops(records, (stop) => stop.listed);
  console.log(`${records.length} runs with ${listed} listed stops, under the ${edition} edition.`);
  console.log('Each hint is the one that stood 30 minutes before its stop. The file does not say');
  console.log('when a change was announced, so some of those caught were already public.');
  console.log(`\nSkips: ${countStops(records, IS_CHANGE.MaySkip)}`);
  reportHints(records, 'MaySkip');
  console.log(`\nAdditions: ${countStops(records, IS_CHANGE.MayAdd)}`);
  reportHints(records, 'MayAdd');
  console.log('\nTracks');
  reportTracks(records);
}

export function hintsAsCsv(records: RunRecord[]): string {
  const rows = records.flatMap(({ serviceDate, number, predictions }) =>
    (predictions ?? [])
      .filter(({ kind }) => kind !== 'Track')
      .map(({ stationId, kind, confidence }) => [serviceDate, number, stationId, kind, confidence]),
  );
  const header = ['date', 'train', 'station', 'kind', 'confidence'];
  return `${Papa.unparse([header, ...rows], { newline: '\n' })}\n`;
}
