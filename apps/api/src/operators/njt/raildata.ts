import type { Clock } from '../../common/clock';
import { postForm } from '../../common/read-source';
import { localDate } from '../../domain/timetable/time-zone';
import type { RailDataQuota } from './raildata-quota';
import {
  errorReply,
  RAILDATA_REPLY_SCHEMAS,
  tokenReply,
  type RailDataMethod,
  type RailDataReply,
} from './replies';
import { EASTERN_TIME_ZONE } from './times';
import { canRequestToken, TOKENS_PER_DAY } from './usage';

export interface RailDataCredentials {
  url: string;
  username: string;
  password: string;
}

const LIMITS = { maxBytes: 2_000_000, timeoutMs: 5000 };

class InvalidTokenError extends Error {}
class DailyLimitError extends Error {}

/** Calls RailData within its daily limits. No failure's message holds the token or the password. */
export class RailDataClient {
  private token?: Promise<string>;
  private refusedToken?: string;
  /** The day on which a method was refused. It is not known whether methods share one limit. */
  private readonly refusedOn = new Map<RailDataMethod, string>();

  constructor(
    private readonly credentials: RailDataCredentials,
    private readonly quota: RailDataQuota,
    private readonly clock: Clock,
  ) {}

  async request<M extends RailDataMethod>(
    method: M,
    fields: Record<string, string>,
    signal: AbortSignal,
  ): Promise<RailDataReply<M>> {
    const send = (): Promise<unknown> => this.send(method, fields, signal);
    const reply = await send().catch((error: unknown) => {
      if (error instanceof InvalidTokenError) return send();
      throw error;
    });
    const { data } = RAILDATA_REPLY_SCHEMAS[method].safeParse(reply);
    if (!data) throw new Error(`RailData's ${method} sent a reply of an unknown form.`);
    return data as RailDataReply<M>;
  }

  private async send(
    method: RailDataMethod,
    fields: Record<string, string>,
    signal: AbortSignal,
  ): Promise<unknown> {
    const today = localDate(this.clock.now(), EASTERN_TIME_ZONE);
    const pending = (this.token ??= this.findToken());
    const clearToken = (): void => void (this.token === pending && (this.token = undefined));
    const token = await pending.catch((error: unknown) => {
      clearToken();
      throw error;
    });
    if (this.refusedOn.get(method) === today || !(await this.quota.takeRequest())) {
      throw new DailyLimitError(`RailData's ${method} is used up until midnight.`);
    }
    try {
      return await this.post(method, { token, ...fields }, signal);
    } catch (error) {
      if (error instanceof DailyLimitError) this.refusedOn.set(method, today);
      if (error instanceof InvalidTokenError && this.token === pending) {
        this.refusedToken = token;
        clearToken();
      }
      throw error;
    }
  }

  /** The stored token, or a new one. The request is counted first, so only one backend asks. */
  private async findToken(): Promise<string> {
    const now = this.clock.now();
    const { before, after } = await this.quota.update((usage) =>
      (usage.token && usage.token !== this.refusedToken) || !canRequestToken(usage, now)
        ? usage
        : { ...usage, token: null, tokens: usage.tokens + 1, askedAt: now },
    );
    if (after.token && after.token !== this.refusedToken) return after.token;
    if (after.tokens === before.tokens) {
      throw new Error(
        `Waiting to ask RailData for a token: ${after.tokens} of today's ${TOKENS_PER_DAY} are used.`,
      );
    }

    const { username, password } = this.credentials;
    // Not tied to the poll's signal: a token that is asked for is spent, so it is worth waiting for.
    const reply = await this.post('getToken', { username, password }).catch(async (error) => {
      if (error instanceof DailyLimitError) {
        await this.quota.update((usage) => ({ ...usage, tokens: TOKENS_PER_DAY }));
      }
      throw error;
    });
    const token = tokenReply.safeParse(reply).data?.UserToken;
    if (!token) throw new Error('RailData refused NJT_USERNAME and NJT_PASSWORD.');
    this.refusedToken = undefined;
    await this.quota.update((usage) => ({ ...usage, token }));
    return token;
  }

  /** An error can come with any status, so the body is checked first. */
  private async post(
    method: string,
    fields: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<unknown> {
    const url = `${this.credentials.url.replace(/\/$/, '')}/${method}`;
    const { status, body } = await postForm(url, fields, { ...LIMITS, signal });
    const reply = parseJson(body);
    const errorMessage = errorReply.safeParse(reply).data?.errorMessage;
    if (/invalid token/i.test(errorMessage ?? ''))
      throw new InvalidTokenError('RailData refused the token.');
    if (/usage limit/i.test(errorMessage ?? '')) {
      throw new DailyLimitError(`RailData's daily limit for ${method} is reached.`);
    }
    if (errorMessage || status !== 200 || reply === null) {
      const what = errorMessage ? 'an error message' : 'no data';
      throw new Error(`RailData's ${method} answered HTTP ${status} with ${what}.`);
    }
    return reply;
  }
}

/** Null for an empty body, for RailData's `Null`, and for anything else that is not JSON. */
function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}
