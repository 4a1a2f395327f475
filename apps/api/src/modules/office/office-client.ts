import { Inject, Injectable } from '@nestjs/common';
import axios from 'axios';
import { HttpError } from '../../common/http/http-error';
import { errorFields, Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import type { OfficePath, OfficeReply, OfficeRequest } from './office-contract';
import { parseOfficeReply } from './office-reply';

const MAX_REPLY_BYTES = 16 * 2 ** 20;

/** The office gave no usable answer, so whether it acted is not known. */
export class OfficeUnavailableError extends HttpError {
  constructor() {
    super(503, 'office_unavailable', 'The operator’s ticket service is not answering.');
  }
}

export type OfficeSettings = Pick<
  Settings,
  'TICKET_OFFICE_URL' | 'TICKET_OFFICE_KEY' | 'TICKET_OFFICE_TIMEOUT_MS'
>;

/** Gives the unchecked body of the office's reply, and rejects if there is no successful one. */
export async function postToOffice<P extends OfficePath>(
  { TICKET_OFFICE_URL, TICKET_OFFICE_KEY, TICKET_OFFICE_TIMEOUT_MS }: OfficeSettings,
  path: P,
  body: OfficeRequest<P>,
): Promise<unknown> {
  const { data } = await axios.post<unknown>(path, body, {
    baseURL: TICKET_OFFICE_URL,
    headers: { authorization: TICKET_OFFICE_KEY && `Bearer ${TICKET_OFFICE_KEY}` },
    signal: AbortSignal.timeout(TICKET_OFFICE_TIMEOUT_MS),
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
  });
  return data;
}

@Injectable()
export class OfficeClient {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  get connected(): boolean {
    return this.settings.TICKET_OFFICE_URL !== undefined;
  }

  requireConnected(): void {
    if (this.connected) return;
    throw new HttpError(
      409,
      'tickets_not_connected',
      'Tickets are not connected for this railway.',
    );
  }

  /** Sends one request and never repeats it. */
  async request<P extends OfficePath>(path: P, body: OfficeRequest<P>): Promise<OfficeReply<P>> {
    this.requireConnected();
    const sent = await postToOffice(this.settings, path, body).catch((error: unknown) => {
      const status = axios.isAxiosError(error) ? error.status : undefined;
      this.log.write('warn', 'office_failed', { route: path, status, ...errorFields(error) });
      throw new OfficeUnavailableError();
    });
    const { value, invalidFields } = parseOfficeReply(path, sent);
    if (invalidFields.length > 0) {
      const reason = `Invalid fields: ${invalidFields.join(', ')}`;
      this.log.write('warn', value ? 'office_field_invalid' : 'office_failed', {
        route: path,
        reason,
      });
    }
    if (!value) throw new OfficeUnavailableError();
    return value;
  }
}
