import { SERVER_TIME_HEADER } from '@rail/shared/calls/envelope';
import { ticketListReply, ticketReply, type TicketListReply } from '@rail/shared/calls/tickets';
import type { ZodType } from 'zod';
import { OFFICE_CALL, send } from '@/services/backend';
import { CallFailure } from '@/services/failure';
import type { StatusReading } from './storage/ticketStore';

const oneTicket = ticketReply.transform((ticket) => ({ tickets: [ticket] }));

async function read(
  schema: ZodType<TicketListReply>,
  request: Parameters<typeof send>[0],
): Promise<StatusReading> {
  const { data, headers, status } = await send({ ...request, ...OFFICE_CALL });
  const reply = schema.safeParse(data?.data);
  if (!reply.success) throw new CallFailure('unavailable', status);
  return { ...reply.data, readAt: Date.parse(headers[SERVER_TIME_HEADER]) };
}

/** The calls that give a ticket's status, each with the server's time of that very reply. */
export const ticketCalls = {
  readAll: () => read(ticketListReply, { url: '/v1/tickets', params: { partial: true } }),
  readOne: (id: string) => read(oneTicket, { url: `/v1/tickets/${id}` }),
  activate: (id: string, deadlineMs: number) =>
    read(oneTicket, {
      method: 'POST',
      url: `/v1/tickets/${id}/activate`,
      data: { deadline: new Date(deadlineMs).toISOString() },
    }),
};
