import { failureReply, SERVER_TIME_HEADER } from '@rail/shared/calls/envelope';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { noteAnswer, noteSilence } from './connectivity';
import { noteCall } from './diagnostics';
import { CallFailure } from './failure';
import { SERVER_URL } from './serverAddress';
import { noteServerTime } from './serverClock';
import { endSession, sessionToken, useSession } from './session';

/** The one axios instance, and the only way out of the app. */
export const backend = axios.create({ baseURL: SERVER_URL, timeout: 10_000, validateStatus: null });

interface BackendRequest extends AxiosRequestConfig {
  /** Sends the session token. Public calls never carry it. */
  signedIn?: boolean;
}

/** For a call that reaches the ticket office. It outwaits the backend, whose answer says more. */
export const OFFICE_CALL = { signedIn: true, timeout: 12_000 };

/** Makes a call and gives its successful response, or rejects with a `CallFailure`. */
export async function send({ signedIn, ...request }: BackendRequest): Promise<AxiosResponse> {
  const token = signedIn ? await sessionToken() : null;
  const headers = token ? { Authorization: `Bearer ${token}` } : request.headers;
  const started = performance.now();
  const response = await backend.request({ ...request, headers }).catch(() => null);
  noteCall(request, response?.status ?? null, performance.now() - started);
  if (!response) {
    noteSilence();
    throw new CallFailure('unreachable');
  }

  const { status } = response;
  const serverMs = Date.parse(response.headers[SERVER_TIME_HEADER]);
  // A station's Wi-Fi sign-in page answers too, but without the server's clock.
  if (Number.isNaN(serverMs)) throw new CallFailure('unavailable', status);
  noteServerTime(serverMs + Number(response.headers.age ?? 0) * 1000);
  noteAnswer();
  if (status < 300) return response;

  // A late 401 for an old token must not end a newer session.
  if (status === 401 && token && token === useSession.getState().token)
    // A token that cannot be removed is dead all the same, and the caller must hear of the 401.
    await endSession({ lapsed: true }).catch(() => {});
  const reason = failureReply.safeParse(response.data).data?.error;
  throw new CallFailure(status < 500 ? 'refused' : 'unavailable', status, reason);
}

/** Makes a call and gives its `data`, checked against the call's schema. */
export async function ask<Reply>(schema: ZodType<Reply>, request: BackendRequest): Promise<Reply> {
  const { data, status } = await send(request);
  const reply = schema.safeParse(data?.data);
  if (!reply.success) throw new CallFailure('unavailable', status);
  return reply.data;
}
