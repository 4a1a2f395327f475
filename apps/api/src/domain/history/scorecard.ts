import { isStrongHint } from '@rail/shared/rules/hints';
import {
  hintKind,
  type HintKind,
  type PredictionScore,
  type ScorecardReply,
} from '@rail/shared/schemas/history';

/** A hint or a predicted track, as it stood 30 minutes before its stop. */
export type Prediction = { stationId: string; confidence: number } & (
  { kind: HintKind; pattern: string } | { kind: 'Track'; track: string }
);

export type ScoredPrediction = Prediction & { right: boolean };

export interface ScoreRow extends PredictionScore {
  kind: Prediction['kind'];
  /** Empty for tracks. */
  pattern: string;
  strongRight: number;
  strongTotal: number;
  /** `right`, with each outcome multiplied by `SCORE_DECAY_FACTOR` for every one that came after it. */
  recentRight: number;
}

/** About the last 700 outcomes of a pattern set its confidence, so that it can follow a change. */
export const SCORE_DECAY_FACTOR = 1 - 1 / 700;

const NO_OUTCOMES = { right: 0, total: 0, strongRight: 0, strongTotal: 0, recentRight: 0 };

const rowKey = (kind: string, pattern: string): string => `${kind} ${pattern}`;

function sum(scores: PredictionScore[]): PredictionScore {
  return {
    right: scores.reduce((count, { right }) => count + right, 0),
    total: scores.reduce((count, { total }) => count + total, 0),
  };
}

/** How many predictions came true, by kind and pattern of evidence. */
export class Scorecard {
  private readonly byKey: Map<string, ScoreRow>;

  constructor(rows: ScoreRow[] = []) {
    this.byKey = new Map(rows.map((row) => [rowKey(row.kind, row.pattern), row]));
  }

  get rows(): ScoreRow[] {
    return [...this.byKey.values()];
  }

  add(predictions: readonly ScoredPrediction[]): void {
    for (const prediction of predictions) {
      const { kind } = prediction;
      const pattern = kind === 'Track' ? '' : prediction.pattern;
      const row = this.byKey.get(rowKey(kind, pattern)) ?? { kind, pattern, ...NO_OUTCOMES };
      const [right, strong] = [Number(prediction.right), Number(isStrongHint(prediction))];
      row.right += right;
      row.total += 1;
      row.strongRight += right * strong;
      row.strongTotal += strong;
      row.recentRight = row.recentRight * SCORE_DECAY_FACTOR + right;
      this.byKey.set(rowKey(kind, pattern), row);
    }
  }

  scoreOf(kind: HintKind, pattern: string): PredictionScore {
    const { right, total } = this.byKey.get(rowKey(kind, pattern)) ?? NO_OUTCOMES;
    return { right, total };
  }

  /** The same, with older outcomes counting for less. */
  recentScoreOf(kind: HintKind, pattern: string): PredictionScore {
    const { recentRight, total } = this.byKey.get(rowKey(kind, pattern)) ?? NO_OUTCOMES;
    return {
      right: recentRight,
      total: (1 - SCORE_DECAY_FACTOR ** total) / (1 - SCORE_DECAY_FACTOR),
    };
  }

  toReply(): ScorecardReply {
    const ofKind = (kind: string): ScoreRow[] => this.rows.filter((row) => row.kind === kind);
    return {
      hints: hintKind.options.map((kind) => {
        const rows = ofKind(kind).sort((a, b) => (a.pattern < b.pattern ? -1 : 1));
        const all = sum(rows);
        const strong = sum(rows.map((row) => ({ right: row.strongRight, total: row.strongTotal })));
        return {
          kind,
          strong,
          weak: { right: all.right - strong.right, total: all.total - strong.total },
          patterns: rows.map(({ pattern, right, total }) => ({ pattern, right, total })),
        };
      }),
      tracks: sum(ofKind('Track')),
    };
  }
}
