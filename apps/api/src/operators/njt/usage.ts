import { localDate } from '../../domain/timetable/time-zone';
import { EASTERN_TIME_ZONE } from './times';

/** Of RailData's 40,000, these are left for its count differing from ours, and for an outage. */
export const QUOTA_MARGIN_REQUESTS = 500;
export const REQUESTS_PER_DAY = 40_000 - QUOTA_MARGIN_REQUESTS;
export const TOKENS_PER_DAY = 10;

const FIRST_TOKEN_GAP_MS = 60_000;

/** An account's token, and what it has used of one day's limits. */
export interface RailDataUsage {
  day: string;
  calls: number;
  tokens: number;
  token: string | null;
  /** When a token was last asked for. */
  askedAt: number;
}

export const EMPTY_USAGE: RailDataUsage = { day: '', calls: 0, tokens: 0, token: null, askedAt: 0 };

/** The counts start again at Eastern midnight. The token lives on. */
export function resetUsageIfNewDay(usage: RailDataUsage, now: number): RailDataUsage {
  const day = localDate(now, EASTERN_TIME_ZONE);
  return day > usage.day ? { ...usage, day, calls: 0, tokens: 0 } : usage;
}

/** Joins two views of one day, such as the stored one and one kept while the database was down. */
export function mergeUsage(a: RailDataUsage, b: RailDataUsage): RailDataUsage {
  const [older, newer] = a.askedAt <= b.askedAt ? [a, b] : [b, a];
  return {
    ...newer,
    calls: Math.max(a.calls, b.calls),
    tokens: Math.max(a.tokens, b.tokens),
    token: newer.token ?? (older.askedAt === newer.askedAt ? older.token : null),
  };
}

/** The gap doubles each time, so that a wrong password cannot use up the day's tokens in minutes. */
export function canRequestToken({ tokens, askedAt }: RailDataUsage, now: number): boolean {
  const gapMs = FIRST_TOKEN_GAP_MS * 2 ** Math.max(0, tokens - 1);
  return tokens < TOKENS_PER_DAY && Math.abs(now - askedAt) >= gapMs;
}
