import axios from 'axios';
import { postToOffice, type OfficeSettings } from '../office-client';
import type { OfficePath, OfficeReply, OfficeRequest, OfficeTicket } from '../office-contract';
import { parseOfficeReply } from '../office-reply';

/** Ends a check, with what the office did wrong. The message never quotes a barcode or an address. */
export function assertOfficeContract(condition: unknown, failure: string): asserts condition {
  if (!condition) throw new Error(failure);
}

/** Calls an office as the backend does, and explains each failure where the backend would only log it. */
export class OfficeProbe {
  /** Every field that broke the contract so far, after the path of its call. */
  readonly invalidFields = new Set<string>();

  constructor(private readonly settings: OfficeSettings) {}

  async request<P extends OfficePath>(path: P, body: OfficeRequest<P>): Promise<OfficeReply<P>> {
    const sent = await postToOffice(this.settings, path, body).catch((error: unknown) => {
      throw new Error(`${path} ${this.describeFailure(error)}.`);
    });
    const { value, invalidFields } = parseOfficeReply(path, sent);
    for (const field of invalidFields) this.invalidFields.add(`${path} ${field}`);
    assertOfficeContract(
      value,
      `The reply to ${path} cannot be read. Invalid fields: ${invalidFields.join(', ')}.`,
    );
    return value;
  }

  /** One ticket, and the office's time when it was read. */
  async readTicket(operatorTicketId: string): Promise<{ ticket: OfficeTicket; officeMs: number }> {
    const { tickets, asOf } = await this.request('/tickets/status', {
      operatorTicketIds: [operatorTicketId],
    });
    const ticket = tickets.find((each) => each.operatorTicketId === operatorTicketId);
    assertOfficeContract(ticket, `/tickets/status left out ticket ${operatorTicketId}.`);
    return { ticket, officeMs: Date.parse(asOf) };
  }

  async activate(operatorTicketId: string, deadlineMs: number): Promise<OfficeTicket> {
    const deadline = new Date(deadlineMs).toISOString();
    const { tickets } = await this.request('/tickets/activate', { operatorTicketId, deadline });
    const ticket = tickets.find((each) => each.operatorTicketId === operatorTicketId);
    assertOfficeContract(
      ticket,
      `The reply to /tickets/activate left out ticket ${operatorTicketId}.`,
    );
    return ticket;
  }

  async ensureRefusesKey(key: string | undefined): Promise<void> {
    const status = await postToOffice(
      { ...this.settings, TICKET_OFFICE_KEY: key },
      '/tickets/status',
      { operatorTicketIds: [] },
    ).then(
      () => 200,
      (error: unknown) => (axios.isAxiosError(error) ? error.status : undefined),
    );
    assertOfficeContract(
      status === 401 || status === 403,
      `A call with ${key ? 'a wrong' : 'no'} key got ${status ?? 'no answer'}, not 401 or 403.`,
    );
  }

  private describeFailure(error: unknown): string {
    const { status, code } = Object(error) as { status?: number; code?: string };
    if (status) return `answered ${status}, but every answer must be a 200, a refusal included`;
    if (axios.isCancel(error))
      return `did not answer within ${this.settings.TICKET_OFFICE_TIMEOUT_MS} ms`;
    return `could not be reached (${code})`;
  }
}
