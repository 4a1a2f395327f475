import i18next from 'i18next';

/**
 * - `unreachable`: no reply came, so the request may or may not have arrived.
 * - `unavailable`: a 5xx, or a reply that is not the API's.
 * - `refused`: the API said no, and changed nothing.
 */
type RequestErrorKind = 'unreachable' | 'unavailable' | 'refused';

/** How a call failed. It holds nothing of the request, so it is safe to keep or show. */
export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    readonly status?: number,
    /** The API's own error, when it sent one. */
    readonly reason?: { code: string; message: string },
  ) {
    super(reason?.code ?? kind);
  }
}

/** A sentence for the rider that names the cause. */
export function errorText(error: unknown): string {
  if (!(error instanceof RequestError)) return i18next.t('failure.unexpected');
  if (error.reason) return error.reason.message;
  return i18next.t(error.kind === 'unreachable' ? 'failure.unreachable' : 'failure.unavailable');
}

/** The API's code for why it said no, when `error` is such a refusal. */
export function serverErrorCodeOf(error: unknown): string | undefined {
  return error instanceof RequestError && error.kind === 'refused' ? error.reason?.code : undefined;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof RequestError && error.status === 404;
}
