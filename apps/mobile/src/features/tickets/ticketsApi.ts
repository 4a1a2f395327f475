import { SERVER_TIME_HEADER } from '@rail/shared/schemas/envelope';
import { ticketListReply, ticketReply, type TicketListReply } from '@rail/shared/schemas/tickets';
import type { ZodType } from 'zod';
import { requireAccountId } from '@/api/account';
import { OFFICE_REQUEST_OPTIONS, sendRequest } from '@/api/client';
import { RequestError } from '@/api/errors';
import type { TicketStatusResult } from './storage/ticketStore';

const singleTicketAsList = ticketReply.transform((ticket) => ({ tickets: [ticket] }));

async function fetchStatus(
  schema: ZodType<TicketListReply>,
  request: Parameters<typeof sendRequest>[0],
): Promise<TicketStatusResult> {
  const accountId = request.accountId ?? (await requireAccountId());
  const { data, headers, status } = await sendRequest({
    ...request,
    ...OFFICE_REQUEST_OPTIONS,
    accountId,
  });
  const reply = schema.safeParse(data?.data);
  if (!reply.success) throw new RequestError('unavailable', status);
  return { ...reply.data, accountId, readAt: Date.parse(headers[SERVER_TIME_HEADER]) };
}

/** The requests that give a ticket's status, each with the server's time of that very reply. */
export const ticketsApi = {
  async readAll(): Promise<TicketStatusResult> {
    const result = await fetchStatus(ticketListReply, {
      url: '/v1/tickets',
      params: { partial: true },
    });
    return { ...result, complete: !result.withheld };
  },
  readOne: (id: string, accountId?: string) =>
    fetchStatus(singleTicketAsList, { url: `/v1/tickets/${id}`, accountId }),
  activate: (id: string, deadlineMs: number, accountId: string) =>
    fetchStatus(singleTicketAsList, {
      method: 'POST',
      url: `/v1/tickets/${id}/activate`,
      data: { deadline: new Date(deadlineMs).toISOString() },
      accountId,
    }),
};
