import { errorReply, SERVER_TIME_HEADER } from '@rail/shared/schemas/envelope';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import i18next from 'i18next';
import type { ZodType } from 'zod';
import { REPLY_LAG_MS } from '@/lib/clockSync';
import { reportResponse, reportNoResponse } from '@/platform/connectivity';
import { recordRequest } from '@/storage/diagnostics';
import { RequestError } from './errors';
import { SERVER_URL } from '@/platform/serverAddress';
import { recordServerTime } from '@/storage/serverClock';
import { endSession, sessionToken, useSession } from '@/storage/session';

/** The one axios instance, and the only way out of the app. */
export const httpClient = axios.create({
  baseURL: SERVER_URL,
  timeout: 10_000,
  validateStatus: null,
});

interface RequestConfig extends AxiosRequestConfig {
  /** Sends the session token. Public calls never carry it. */
  signedIn?: boolean;
  /** The account that a signed-in request is for. It is not sent under any other session. */
  accountId?: string;
}

/** For a call that reaches the ticket office. It outwaits the backend, whose answer says more. */
export const OFFICE_REQUEST_OPTIONS = { signedIn: true, timeout: 12_000 };

let clockCheck: Promise<unknown> | undefined;

/** Gets the server's time from a reply that no cache may keep. */
function checkClock(): void {
  clockCheck ??= sendRequest({ url: '/health' })
    .catch(Boolean)
    .then(() => (clockCheck = undefined));
}

/** Makes a call and gives its successful response, or rejects with a `RequestError`. */
export async function sendRequest({
  signedIn,
  accountId,
  ...config
}: RequestConfig): Promise<AxiosResponse> {
  const token = signedIn ? await sessionToken() : null;
  if (accountId && accountId !== useSession.getState().accountId)
    throw new RequestError('refused', 401, {
      code: 'signed_out',
      message: i18next.t('account:changed'),
    });
  const headers = token ? { Authorization: `Bearer ${token}` } : config.headers;
  const sentAt = Date.now();
  const started = performance.now();
  const response = await httpClient.request({ ...config, headers }).catch(() => null);
  recordRequest(config, response?.status ?? null, performance.now() - started);
  if (!response) {
    reportNoResponse();
    throw new RequestError('unreachable');
  }

  const { status } = response;
  const serverMs = Date.parse(response.headers[SERVER_TIME_HEADER]);
  // A station's Wi-Fi sign-in page answers too, but without the server's clock.
  if (Number.isNaN(serverMs)) throw new RequestError('unavailable', status);
  // A reply is also old if the phone slept while it was on its way.
  const current =
    String(response.headers['cache-control']).includes('no-store') &&
    Date.now() - sentAt < REPLY_LAG_MS;
  const ageMs = Number(response.headers.age ?? 0) * 1000;
  if (recordServerTime(serverMs + ageMs, { current })) checkClock();
  reportResponse();
  if (status < 300) return response;

  // A late 401 for an old token must not end a newer session.
  if (status === 401 && token && token === useSession.getState().token)
    // A token that cannot be removed is dead all the same, and the caller must hear of the 401.
    await endSession({ lapsed: true }).catch(() => {});
  const reason = errorReply.safeParse(response.data).data?.error;
  throw new RequestError(status < 500 ? 'refused' : 'unavailable', status, reason);
}

/** Makes a call and gives its `data`, checked against the call's schema. */
export async function request<Reply>(
  schema: ZodType<Reply>,
  config: RequestConfig,
): Promise<Reply> {
  const { data, status } = await sendRequest(config);
  const reply = schema.safeParse(data?.data);
  if (!reply.success) throw new RequestError('unavailable', status);
  return reply.data;
}
