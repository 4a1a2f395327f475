import { ticketingReply, type TicketingReply } from '@rail/shared/schemas/tickets';
import { useQuery } from '@tanstack/react-query';
import { request } from './client';

/** What this deployment can do with tickets. Undefined until the server has said. */
export function useTicketing(): TicketingReply | undefined {
  return useQuery({
    queryKey: ['ticketing'],
    queryFn: () => request(ticketingReply, { url: '/v1/ticketing' }),
    staleTime: 3_600_000,
  }).data;
}
