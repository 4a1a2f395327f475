import type { Score, ScorecardReply } from '@rail/shared/schemas/history';
import type { TrackScore, TrackScores } from '../../domain/history/track-score';

/** Rows by name, for `console.table`. */
type Table = Record<string, object>;

export const percent = (part: number, whole: number): string =>
  whole === 0 ? 'n/a' : `${((100 * part) / whole).toFixed(1)}%`;

export const trackRow = ({ stops, predicted, right }: TrackScore): object => ({
  stops,
  predicted,
  right,
  coverage: percent(predicted, stops),
  'hit rate': percent(right, predicted),
});

export function trackTable(scores: TrackScores, nameOf: (stationId: string) => string): Table {
  const stations = [...scores.byStation].sort(([, a], [, b]) => b.stops - a.stops);
  const rows = stations.map(([id, score]) => [nameOf(id), trackRow(score)]);
  return Object.fromEntries([...rows, ['All stations', trackRow(scores.total())]]);
}

export function scorecardTable({ hints, tracks }: ScorecardReply): Table {
  const row = ({ right, total }: Score): object => ({
    total,
    right,
    'hit rate': percent(right, total),
  });
  return Object.fromEntries([
    ...hints.flatMap(({ kind, strong, weak }) => [
      [`${kind}, strong`, row(strong)],
      [`${kind}, weak`, row(weak)],
    ]),
    ['Predicted tracks', row(tracks)],
  ]);
}
