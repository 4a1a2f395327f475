import type { PredictionScore, ScorecardReply } from '@rail/shared/schemas/history';
import type { TrackScore, TrackScores } from '../../domain/history/track-score';

/** Rows by name, for `console.table`. */
type Table = Record<string, object>;

export const formatPercent = (part: number, whole: number): string =>
  whole === 0 ? 'n/a' : `${((100 * part) / whole).toFixed(1)}%`;

export const trackScoreRow = ({ stops, predicted, right }: TrackScore): object => ({
  stops,
  predicted,
  right,
  coverage: formatPercent(predicted, stops),
  'hit rate': formatPercent(right, predicted),
});

export function trackScoreTable(scores: TrackScores, nameOf: (stationId: string) => string): Table {
  const stations = [...scores.byStation].sort(([, a], [, b]) => b.stops - a.stops);
  const rows = stations.map(([id, score]) => [nameOf(id), trackScoreRow(score)]);
  return Object.fromEntries([...rows, ['All stations', trackScoreRow(scores.total())]]);
}

export function scorecardTable({ hints, tracks }: ScorecardReply): Table {
  const row = ({ right, total }: PredictionScore): object => ({
    total,
    right,
    'hit rate': formatPercent(right, total),
  });
  return Object.fromEntries([
    ...hints.flatMap(({ kind, strong, weak }) => [
      [`${kind}, strong`, row(strong)],
      [`${kind}, weak`, row(weak)],
    ]),
    ['Predicted tracks', row(tracks)],
  ]);
}
